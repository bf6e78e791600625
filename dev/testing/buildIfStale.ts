import {hash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {
  acquireSessionLock,
  withMaintenanceClient,
} from '../server/databaseSetup';
import {PROJECT_DIRECTORY, readDevEnvironment} from '../server/devEnvironment';

const COMMON_INPUT_PATHS = [
  'domain',
  'package-lock.json',
  'patches',
  'scripts',
  'tsconfig.base.json',
];
const IGNORED_NAME_PATTERN = /^(node_modules|dist|test|testing)$|\.test\.tsx?$/;

interface BuildDefinition {
  /** Files and directories relative to the project, besides `COMMON_INPUT_PATHS`. */
  inputPaths: string[];
  outputDirectory: string;
  runBuild(): Promise<void>;
}

function listFileVersions(filePath: string): string[] {
  const stats = statSync(filePath);
  return stats.isDirectory()
    ? readdirSync(filePath)
        .filter(name => !IGNORED_NAME_PATTERN.test(name))
        .flatMap(name => listFileVersions(path.join(filePath, name)))
    : [`${filePath} ${stats.size} ${stats.mtimeMs}`];
}

/** Calls `runBuild` unless `outputDirectory` holds a build of the current inputs. Concurrent processes wait for one build. */
export function buildIfStale({
  inputPaths,
  outputDirectory,
  runBuild,
}: BuildDefinition): Promise<void> {
  const {DATABASE_URL} = readDevEnvironment();
  const hashPath = path.join(outputDirectory, '.input-hash');
  return withMaintenanceClient(DATABASE_URL, async client => {
    await acquireSessionLock(client, outputDirectory);
    const fileVersions = [...COMMON_INPUT_PATHS, ...inputPaths].flatMap(
      inputPath => listFileVersions(path.join(PROJECT_DIRECTORY, inputPath)),
    );
    const inputHash = hash('sha256', fileVersions.join('\n'));
    if (!existsSync(hashPath) || readFileSync(hashPath, 'utf8') !== inputHash) {
      rmSync(hashPath, {force: true});
      await runBuild();
      writeFileSync(hashPath, inputHash);
    }
  });
}
