const { default: Sequencer } = require('@jest/test-sequencer');

const getProjectName = (test) => test.context.config.displayName.name;

/**
 * Orders the files as one screen test of each platform, the unit tests, and then the rest. On a
 * cold cache, workers that start a platform's files together would each transform all of React
 * Native, which takes about a minute.
 */
module.exports = class ColdCacheSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter((test) => test.path.endsWith('.tsx'));
    const firstScreenTests = ['ios', 'android'].flatMap(
      (platform) => screenTests.find((test) => getProjectName(test) === platform) ?? [],
    );
    const unitTests = sortedTests.filter((test) => getProjectName(test) === 'unit');
    return [...new Set([...firstScreenTests, ...unitTests, ...sortedTests])];
  }
};
