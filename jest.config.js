const ignoredPaths = ['/node_modules/', '/dist/', '<rootDir>/.cache/'];

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      // Domain rules, the server on PostgreSQL, and the app's services and stores.
      displayName: 'node',
      testEnvironment: 'node',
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
