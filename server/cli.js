// Runs the operator commands from source in a checkout, and from the build once dev dependencies are pruned.
function isInstalled(packageName) {
  try {
    return Boolean(require.resolve(packageName));
  } catch {
    return false;
  }
}

if (isInstalled('tsx/cjs')) {
  require('tsx/cjs');
  require('./src/cli/main.ts');
} else {
  require('./dist/cli.js');
}
