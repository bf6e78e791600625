import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

const VITE_PATH = path.join(
  path.dirname(require.resolve('vite/package.json')),
  'bin/vite.js',
);

/** Runs `vite build` in a child process, because Vite's API changes the caller's NODE_ENV. */
export async function runViteBuild(
  configPath: string,
  ...buildArguments: string[]
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [VITE_PATH, 'build', '--config', configPath, ...buildArguments],
    {
      cwd: path.join(__dirname, '..'),
      env: {...process.env, NODE_ENV: 'production'},
    },
  );
}

export function buildBackOffice(): Promise<void> {
  return runViteBuild('backoffice/vite.config.mts');
}
