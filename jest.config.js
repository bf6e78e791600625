const {availableParallelism} = require('node:os');

/** Each worker's server opens up to a dozen of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 6;
const ignoredPaths = ['/node_modules/', '/dist/', '<rootDir>/.cache/'];

// Test data need not survive a crash of PostgreSQL, so commits do not wait for the disk.
process.env.PGOPTIONS ??= '-c synchronous_commit=off';
// Tests get a copy of process.env, which ONNX Runtime's native code does not read.
process.env.ORT_DISABLE_TELEMETRY = '1';

module.exports = {
  // The property and bad-input tests take up to a minute on a busy machine.
  testTimeout: 180_000,
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker grows with each file, and Jest allows it only 500 ms to free its memory and exit.
  workerIdleMemoryLimit: '700MB',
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
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/dev/fakes/device/setupJestModal.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setupScreenTests.js'],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native[^/]*|@react-navigation|@rneui|gifted-charts-core)/)',
      ],
    },
  ],
};
