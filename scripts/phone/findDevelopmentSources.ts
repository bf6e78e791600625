import path from 'node:path';

const DEVELOPMENT_PATH = /^(dev|e2e|bench)\/|(^|\/)testing\/|\.test\.tsx?$/;

/** Returns the project's development and test files among a source map's `sources`. */
export function findDevelopmentSources(
  sources: string[],
  projectDirectory: string,
): string[] {
  return sources
    .map(source =>
      path
        .relative(projectDirectory, path.resolve(projectDirectory, source))
        .replaceAll(path.sep, '/'),
    )
    .filter(
      source =>
        !source.includes('node_modules/') && DEVELOPMENT_PATH.test(source),
    );
}
