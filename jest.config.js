// Dependencies that ship only ES modules, or JSX and Flow, and so need Babel.
const NODE_ESM_PACKAGES = [
  'flatbush',
  'flatqueue',
  'delaunator',
  'lineclip',
  'robust-predicates',
  'clipper2-ts',
  '@kninnug/constrainautor',
  'suncalc',
];
const APP_ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@sentry',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
  'flatbush',
  'flatqueue',
  'kdbush',
  'standard-navigation',
  'supercluster',
  'suncalc',
];

const EMULATOR_TEST_PATTERN = '\\.emulator\\.test\\.ts$';

const GENERATED_PATHS = ['<rootDir>/functions/build/', '<rootDir>/build/', '<rootDir>/.cache/'];
const BACKEND_CHECK = '<rootDir>/tests/support/requireBackend.ts';

const nodeProject = {
  modulePathIgnorePatterns: GENERATED_PATHS,
  testEnvironment: 'node',
  transform: {
    '\\.(ts|m?js)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${NODE_ESM_PACKAGES.join('|')})/)`],
};

const appProject = {
  modulePathIgnorePatterns: GENERATED_PATHS,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${APP_ESM_PACKAGES.join('|')})/)`],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetupApp.ts'],
};

module.exports = {
  testTimeout: 120_000,
  // The emulators need the other cores.
  maxWorkers: '50%',
  // Restarts a worker that has grown, and keeps the tests out of Jest's own process even when there is one worker.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,functions,dev,bench,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', EMULATOR_TEST_PATTERN],
    },
    { ...appProject, displayName: 'app', testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'] },
    {
      ...nodeProject,
      displayName: 'backend',
      globalSetup: BACKEND_CHECK,
      testMatch: ['<rootDir>/{functions,dev}/**/*.emulator.test.ts', '<rootDir>/tests/firestore/**/*.test.ts'],
    },
    {
      ...appProject,
      displayName: 'acceptance',
      globalSetup: BACKEND_CHECK,
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.tsx'],
    },
  ],
};
