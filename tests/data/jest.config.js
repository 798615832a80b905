const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'node'),
  displayName: 'data',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/data/**/*.test.ts'],
  // A test may build a continental network.
  testTimeout: 600_000,
};
