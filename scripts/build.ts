import {build as buildWithEsbuild} from 'esbuild';
import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import domainPackage from '../domain/package.json';
import serverPackage from '../server/package.json';
import {exitWithError} from '../server/src/startupError';
import {buildBackOffice} from './buildBackOffice';

const SOURCE_DIRECTORY = path.join(__dirname, '../server/src');
const OUTPUT_DIRECTORY = path.join(__dirname, '../server/dist');

async function buildServer(): Promise<void> {
  const threadPaths = readdirSync(SOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).filter(filePath => filePath.endsWith('Thread.ts'));
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await buildWithEsbuild({
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: [
      {in: 'main.ts', out: 'main'},
      {in: 'cli/main.ts', out: 'cli'},
      ...threadPaths.map(filePath => ({
        in: filePath,
        out: path.basename(filePath, '.ts'),
      })),
    ],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    // The domain workspace is TypeScript, so it is the only bundled package.
    external: [
      ...Object.keys({
        ...domainPackage.dependencies,
        ...serverPackage.dependencies,
      }).filter(name => name !== domainPackage.name),
      '@cartpenny/server',
      '@cartpenny/backoffice',
    ],
    logLevel: 'info',
  });
}

Promise.all([buildServer(), buildBackOffice()]).catch(exitWithError);
