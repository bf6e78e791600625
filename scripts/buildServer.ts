import {build} from 'esbuild';
import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import domainPackage from '../domain/package.json';
import serverPackage from '../server/package.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../server/src');

/** Bundles the server, the CLI, their threads and child processes. `outputDirectory` must be inside the project, to resolve its packages. */
export async function buildServer(outputDirectory: string): Promise<void> {
  const threadPaths = readdirSync(SOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).filter(filePath => /(?:Thread|Process)\.ts$/.test(filePath));
  rmSync(outputDirectory, {recursive: true, force: true});
  await build({
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: [
      {in: 'main.ts', out: 'main'},
      {in: 'cli/main.ts', out: 'cli'},
      ...threadPaths.map(filePath => ({
        in: filePath,
        out: path.basename(filePath, '.ts'),
      })),
    ],
    outdir: outputDirectory,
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
  });
}
