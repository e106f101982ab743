const reactNativePreset = require('@react-native/jest-preset');

const { plugins } = require('./babel.config');

const aliasPlugin = plugins.find(([pluginName]) => pluginName === 'module-resolver');

// Packages that publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'nanoid',
  'react-native[^/]*',
  'react-redux',
  'redux[^/]*',
  'reselect',
  'standard-navigation',
  'uuid',
];

function createProject(displayName, directories) {
  return {
    displayName,
    modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/(dev/)?functions/lib/'],
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

const nodeProject = {
  ...createProject('node', [
    '{admin,dev,domain,functions,scripts}',
    'test/{admin,browser,functions,release,rules}',
  ]),
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpCommon.ts'],
  testEnvironment: 'node',
  transform: {
    '\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [aliasPlugin],
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

const reactNativeProject = {
  ...createProject('react-native', ['src', 'test/{acceptance,app,faults}']),
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/support/jest/resolveModule.js',
  setupFilesAfterEnv: [
    '<rootDir>/test/support/jest/setUpCommon.ts',
    '<rootDir>/test/support/jest/setUpReactNative.ts',
  ],
  transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
};

module.exports = {
  // The tests mostly wait for the emulators, whose four function workers limit the concurrency.
  maxWorkers: 3,
  projects: [nodeProject, reactNativeProject],
  testSequencer: '<rootDir>/test/support/jest/sequenceTests.js',
  testTimeout: 60_000,
};
