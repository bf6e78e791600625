import {sumBy} from 'es-toolkit';
import assert from 'node:assert/strict';
import {mkdir, readdir, readFile, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {
  checkNativeProjects,
  PLATFORMS,
  type Platform,
} from './phone/checkNativeProjects';
import {findDevelopmentSources} from './phone/findDevelopmentSources';
import {findUnpatchedSources} from './phone/findUnpatchedSources';
import {runCommand, runReactNativeCli} from './phone/runCommand';

const OUTPUT_DIRECTORY = path.resolve('build/phone');
const PATCH_DIRECTORY = path.resolve('patches');
const MAX_BYTECODE_BYTES = 8_300_000;

const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

async function formatFileSize(...filePaths: string[]): Promise<string> {
  const fileStats = await Promise.all(
    filePaths.map(filePath => stat(filePath)),
  );
  return `${(sumBy(fileStats, ({size}) => size) / 1e6).toFixed(2)} MB`;
}

/** Pictures are files beside the bytecode. */
async function describePictures(directory: string): Promise<string> {
  const picturePaths = (await readdir(directory, {recursive: true}))
    .filter(fileName => /\.(png|jpe?g|webp)$/.test(fileName))
    .map(fileName => path.join(directory, fileName));
  return `${await formatFileSize(...picturePaths)} in ${picturePaths.length} pictures`;
}

async function checkSources(sourceMapPath: string): Promise<void> {
  const {sources} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, process.cwd());
  assert(
    developmentSources.length === 0,
    `${sourceMapPath} lists development modules: ${developmentSources.join(', ')}`,
  );
  for (const fileName of await readdir(PATCH_DIRECTORY)) {
    const unpatchedSources = findUnpatchedSources(
      sources,
      await readFile(path.join(PATCH_DIRECTORY, fileName), 'utf8'),
    );
    assert(
      unpatchedSources.length === 0,
      `${fileName} must also patch the bundled ${unpatchedSources.join(', ')}`,
    );
  }
}

/** Returns a description of the result. */
async function compileBytecode(bundlePath: string): Promise<string> {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_PATHS[host]) {
    return `no bytecode, because hermesc is not published for ${host}`;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_PATHS[host]}`,
  );
  await runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    // As in both release builds, this moves the debug information out of the bytecode.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const {size} = await stat(bytecodePath);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `${bytecodePath} must be at most ${MAX_BYTECODE_BYTES} bytes, received ${size}`,
  );
  return `${await formatFileSize(bytecodePath)} of Hermes bytecode`;
}

async function buildBundle(platform: Platform): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  await mkdir(directory, {recursive: true});
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  ]);
  await checkSources(sourceMapPath);
  const bytecodeDescription = await compileBytecode(bundlePath);
  console.log(
    `${platform}: ${await formatFileSize(bundlePath)} of JavaScript, ${bytecodeDescription}, ${await describePictures(directory)}`,
  );
}

async function buildBundles(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await checkNativeProjects(OUTPUT_DIRECTORY);
  for (const platform of PLATFORMS) {
    await buildBundle(platform);
  }
}

buildBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
