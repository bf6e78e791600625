import {findUnpatchedSources} from './findUnpatchedSources';

const SOURCE = '/app/node_modules/charts/src/common/Gradient.tsx';

test.each([
  [['dist/common/Gradient.js'], [SOURCE]],
  [['dist/common/Gradient.js', 'src/common/Gradient.tsx'], []],
  [['android/src/common/Gradient.java'], []],
])('a patch of %j misses %j', (filePaths, expectedSources) => {
  const sources = [
    SOURCE,
    '/app/node_modules/charts/src/index.tsx',
    '/app/node_modules/maps/src/common/Gradient.tsx',
    '/app/src/common/Gradient.tsx',
  ];
  const patchText = filePaths
    .map(filePath => `+++ b/node_modules/charts/${filePath}\n`)
    .join('');
  expect(findUnpatchedSources(sources, patchText)).toEqual(expectedSources);
});
