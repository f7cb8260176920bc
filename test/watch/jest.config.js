const { projects, testTimeout } = require('../../jest.config.mjs').default;

// These tests need the Swift build, so they are apart from those of `npm test`.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'unit'),
  displayName: 'watch',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/watch/*.test.ts'],
  testTimeout,
};
