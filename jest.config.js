const ignoredPaths = ['/node_modules/', '/dist/', '<rootDir>/.cache/'];

// Test data need not survive a crash of PostgreSQL, so commits do not wait for the disk.
process.env.PGOPTIONS ??= '-c synchronous_commit=off';

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/dev/testing/jest/sequencer.js',
  projects: [
    {
      // Domain rules, the server on PostgreSQL, and the app's services and stores.
      displayName: 'node',
      testEnvironment: '<rootDir>/dev/testing/jest/environment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ignoredPaths,
      transform: {
        '\\.tsx?$': [
          '@swc/jest',
          {jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}}},
        ],
      },
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      testPathIgnorePatterns: ignoredPaths,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native[^/]*|@react-navigation|@rneui|gifted-charts-core)/)',
      ],
    },
  ],
};
