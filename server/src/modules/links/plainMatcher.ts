import {canonicalizePath} from './canonicalUrl';
import {getOrCreate, type UrlMatcher} from './matcher';

/** Matches `host` (every path), `host/directory/` (a path prefix) and `host/file` (one path). */
export function createPlainMatcher(entries: string[]): UrlMatcher {
  const pathsByHost = new Map<string, Set<string>>();
  let maxPathLength = 0;
  for (const entry of entries) {
    const [host = ''] = entry.split('/', 1);
    const path = canonicalizePath(entry.slice(host.length) || '/');
    getOrCreate(pathsByHost, host, () => new Set()).add(path);
    maxPathLength = Math.max(maxPathLength, path.length);
  }

  function containsPath(listedPaths: Set<string>, path: string): boolean {
    // Without maxPathLength, a URL with thousands of segments takes quadratic time.
    for (
      let index = 0;
      index >= 0 && index < maxPathLength;
      index = path.indexOf('/', index + 1)
    ) {
      if (listedPaths.has(path.slice(0, index + 1))) {
        return true;
      }
    }
    return listedPaths.has(path);
  }

  return (url, hostSuffixes) =>
    hostSuffixes.some(host => {
      const listedPaths = pathsByHost.get(host);
      return (
        listedPaths &&
        containsPath(listedPaths, canonicalizePath(url.pathname || '/'))
      );
    });
}
