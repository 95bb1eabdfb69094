const DefaultSequencer = require('@jest/test-sequencer').default;

/**
 * Starts one screen test, which compiles the app, and gives the other workers the Node tests
 * meanwhile. Screen tests that start together on an empty cache each compile the same files.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(({ path }) => path.endsWith('.tsx'));
    const nodeTests = sortedTests.filter(
      ({ context }) => context.config.displayName.name === 'node',
    );
    return [...new Set([...screenTests.slice(0, 1), ...nodeTests, ...sortedTests])];
  }
};
