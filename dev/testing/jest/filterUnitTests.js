const {difference} = require('es-toolkit');
const {execFileSync} = require('node:child_process');

/** Keeps the test files that do not import, directly or transitively, the module that creates databases. */
module.exports = function filterUnitTests(testPaths) {
  const databaseTestPaths = JSON.parse(
    execFileSync(process.execPath, [
      require.resolve('jest/bin/jest'),
      '--listTests',
      '--json',
      '--findRelatedTests',
      require.resolve('../../server/databaseSetup.ts'),
    ]),
  );
  return {
    filtered: difference(testPaths, databaseTestPaths).map(test => ({test})),
  };
};
