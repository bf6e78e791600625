import {isIPv4} from 'node:net';

const MAX_DOMAIN_LENGTH = 253;

/** Returns `url.hostname` without leading, trailing and repeated dots. */
export function getCanonicalHost(url: URL): string {
  const hostname = url.hostname.toLowerCase();
  if (!/^\.|\.\.|\.$/.test(hostname)) {
    return hostname;
  }
  const host = hostname.split('.').filter(Boolean).join('.');
  // Without the extra dots, the host can be a decimal or hexadecimal IPv4 address.
  return URL.parse(`http://${host}`)?.hostname ?? host;
}

/** Returns a domain and its parent domains, or an IP address alone. */
export function listHostSuffixes(host: string): string[] {
  if (isIPv4(host)) {
    return [host];
  }
  const suffixes: string[] = [];
  let index = 0;
  do {
    if (host.length - index <= MAX_DOMAIN_LENGTH) {
      suffixes.push(host.slice(index));
    }
    index = host.indexOf('.', index) + 1;
  } while (index > 0);
  return suffixes;
}

/** Percent-decodes to a fixed point in one pass, giving one character per byte. */
function decodeRepeatedly(path: string): string {
  const characters: string[] = [];
  for (const character of Buffer.from(path).toString('latin1')) {
    characters.push(character);
    while (characters.at(-3) === '%') {
      const hexDigits = characters.slice(-2).join('');
      if (!/^[\da-f]{2}$/i.test(hexDigits)) {
        break;
      }
      characters.splice(-3, 3, String.fromCharCode(parseInt(hexDigits, 16)));
    }
  }
  return characters.join('');
}

function resolveDotSegments(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '.') {
      segments.push(segment);
    }
  }
  return `/${segments.join('/')}${/\/\.\.?$/.test(path) ? '/' : ''}`;
}

export function collapseSlashes(path: string): string {
  return path.replace(/\/{2,}/g, '/');
}

/** Returns the form in which plain entries and URLs compare their paths. */
export function canonicalizePath(path: string): string {
  return /%|\/[./]|[^ -~]/.test(path)
    ? collapseSlashes(resolveDotSegments(decodeRepeatedly(path)))
    : path;
}
