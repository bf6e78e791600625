/** A package publishes one module under several of these directories. */
const MODULE_PATH =
  /(node_modules\/(?:@[^/]+\/)?[^/]+)\/(?:(?:src|dist|lib|build|commonjs|module|cjs|esm)\/)*((?!.*node_modules\/).+)\.[cm]?[jt]sx?$/;

function getModuleKey(filePath: string): string | undefined {
  return MODULE_PATH.exec(filePath)?.slice(1).join('/');
}

/**
 * Returns those of a source map's `sources` that are another build of a module in `patchText`.
 * Metro prefers a package's `react-native` entry, so it can bundle other files than Jest and Vite load.
 */
export function findUnpatchedSources(
  sources: string[],
  patchText: string,
): string[] {
  const patchedPaths = Array.from(
    patchText.matchAll(/^\+\+\+ b\/(.+)$/gm),
    match => match[1]!,
  );
  const patchedKeys = patchedPaths.flatMap(path => getModuleKey(path) ?? []);
  return sources
    .map(source => source.replaceAll('\\', '/'))
    .filter(
      source =>
        patchedKeys.includes(getModuleKey(source) ?? '') &&
        !patchedPaths.some(path => source.endsWith(path)),
    );
}
