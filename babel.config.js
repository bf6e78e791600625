const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the version, Babel assumes 7.0 and copies newer helpers into every module.
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
  ],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
