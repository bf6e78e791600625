// The trailing slash selects the npm package over Node's deprecated module.
import punycode from 'punycode/';

export interface WebUrl {
  /** The WHATWG serialization, with an ASCII host. */
  href: string;
  hostname: string;
  pathname: string;
}

/** The longest DNS name plus a port. The limit also bounds Punycode's quadratic time. */
const MAX_HOST_LENGTH = 260;
/** Captures the scheme with the userinfo, then the host with the port. */
const AUTHORITY_PATTERN = /^(https?:[/\\]*(?:[^/\\?#]*@)?)([^/\\?#]*)/i;
const IDNA_IGNORED_PATTERN =
  /[\u00ad\u200b\u2060\u2064\ufeff]|\u034f|[\u180b-\u180d]|[\ufe00-\ufe0f]/g;

/** Approximates IDNA's ToASCII for the phone's URL polyfill, which leaves hosts in Unicode. */
export function encodeHost(host: string): string {
  return punycode.toASCII(
    // Lowercasing each code point avoids the final-sigma rule, which IDNA does not apply.
    Array.from(host.replace(IDNA_IGNORED_PATTERN, '').normalize('NFKC'))
      .map(character => character.toLowerCase())
      .join(''),
  );
}

function createAsciiUrl(value: string): URL | null {
  const url = new URL(value);
  if (!/[^!-~]|[A-Z]/.test(url.hostname)) {
    return url;
  }
  const hostname = encodeHost(url.hostname);
  // NFKC can produce a delimiter, such as `/` from U+FF0F, which would move the host boundary.
  if (!hostname || /[/\\?#@:%]/.test(hostname)) {
    return null;
  }
  return new URL(
    url.href.replace(
      AUTHORITY_PATTERN,
      (_match, prefix: string) => `${prefix}${hostname}:${url.port}`,
    ),
  );
}

/** Parses an absolute http or https URL as a browser does. Returns null for any other `value`. */
export function parseWebUrl(value: string): WebUrl | null {
  const host = AUTHORITY_PATTERN.exec(value)?.[2];
  if (!host || host.length > MAX_HOST_LENGTH) {
    return null;
  }
  try {
    const url = createAsciiUrl(value);
    return (
      url && {href: url.href, hostname: url.hostname, pathname: url.pathname}
    );
  } catch {
    return null;
  }
}
