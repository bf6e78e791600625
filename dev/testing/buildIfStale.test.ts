import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../server/devEnvironment';
import {buildIfStale} from './buildIfStale';

const directory = mkdtempSync(path.join(tmpdir(), 'cartpenny-build-'));
afterAll(() => rmSync(directory, {recursive: true}));

test('concurrent callers share one build, and a changed input or a failure causes another', async () => {
  const inputPath = path.join(directory, 'input.ts');
  const runBuild = jest.fn();
  const definition = {
    inputPaths: [path.relative(PROJECT_DIRECTORY, inputPath)],
    outputDirectory: directory,
    runBuild,
  };
  writeFileSync(inputPath, 'first');
  await Promise.all([buildIfStale(definition), buildIfStale(definition)]);
  expect(runBuild).toHaveBeenCalledTimes(1);

  writeFileSync(inputPath, 'second');
  runBuild.mockRejectedValueOnce(new Error('syntax error'));
  await expect(buildIfStale(definition)).rejects.toThrow('syntax error');
  await buildIfStale(definition);
  expect(runBuild).toHaveBeenCalledTimes(3);
});
