import { fileURLToPath } from 'node:url';

// The workers inherit both. Node reads LC_ALL at startup, so it has no effect with `--runInBand`.
process.env.LC_ALL = 'en_US.UTF-8';
process.env.TZ = 'UTC';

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
    // The package exports this entry under the `import` condition only, and Jest uses `require`.
    '^bwip-js/generic$': fileURLToPath(import.meta.resolve('bwip-js/generic')),
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dev/public', '<rootDir>/.build'],
  // In Jest's sandbox, each read of a global calls an interceptor, which dominates a numeric loop.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object'],
};

function createPlatformProject(platform, screenTestDirectory) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      `<rootDir>/${screenTestDirectory}/**/*.test.tsx`,
      '<rootDir>/test/device/**/*.test.ts',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    // In this order, the cleanups run before Testing Library's own.
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpCleanups.ts',
      '<rootDir>/test/support/setUpScreenTests.ts',
    ],
  };
}

export default {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // With a limit, Jest also runs a single file in a worker, where LC_ALL applies.
  workerIdleMemoryLimit: '1500MB',
  testSequencer: './test/support/coldCacheSequencer.js',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpCleanups.ts'],
    },
    createPlatformProject('ios', 'test/screens'),
    createPlatformProject('android', 'test/screens/platform'),
  ],
};
