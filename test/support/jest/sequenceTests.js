const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * With an empty cache, workers that start together each transform all of React Native. One file
 * that renders the app therefore fills the cache, while the other workers run the Node project.
 */
module.exports = class extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstAppTest = sortedTests.find(({ path }) => path.endsWith('.tsx'));
    const getRank = (test) => {
      if (test === firstAppTest) {
        return 0;
      }
      return test.context.config.displayName.name === 'node' ? 1 : 2;
    };
    return sortedTests.sort((left, right) => getRank(left) - getRank(right));
  }
};
