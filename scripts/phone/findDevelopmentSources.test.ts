import {findDevelopmentSources} from './findDevelopmentSources';

test('finds development files even if the project is inside a dev directory', () => {
  const expectedSources = [
    'dev/fakes/device/index.ts',
    'src/testing/render.tsx',
  ];
  const sources = [
    'src/device/index.ts',
    'node_modules/library/testing/index.js',
    ...expectedSources,
  ].map(source => `/home/dev/cartpenny/${source}`);
  expect(findDevelopmentSources(sources, '/home/dev/cartpenny')).toEqual(
    expectedSources,
  );
});
