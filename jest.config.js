const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@exodus/bytes',
  '@expo',
  'standard-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'bwip-js',
  'image-dimensions',
  'immer',
  'react-redux',
];

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The package exports this entry for `import` only.
    '^bwip-js/generic$': '<rootDir>/node_modules/bwip-js/dist/bwip-js-gen.mjs',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dev/public', '<rootDir>/.build'],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx', '<rootDir>/test/device/**/*.test.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    // In this order, the cleanups run before Testing Library's own.
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpCleanups.ts',
      '<rootDir>/test/support/setUpScreenTests.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // RTK Query's cache timers outlive a screen test by a minute.
  forceExit: true,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpCleanups.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
