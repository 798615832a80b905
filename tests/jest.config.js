// The slow suites that `npm test` leaves out: `npm run test:data` and `npm run test:release`.
const { projects } = require('../jest.config');

const nodeProject = projects.find(project => project.displayName === 'node');

module.exports = {
  // A test may build a continental network or a release bundle.
  testTimeout: 900_000,
  projects: ['data', 'release'].map(name => ({
    ...nodeProject,
    displayName: name,
    rootDir: `${__dirname}/..`,
    testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
  })),
};
