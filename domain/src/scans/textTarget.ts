import {decodePercentEscapes, splitOnce} from './parsers/escapes';
import {getFirstValue} from './parsers/fields';
import {parseQuery} from './parsers/messages';
import {findTextLink} from './parsers/url';
import type {ScanContent, WebLink} from './scanContent';
import {isSignInSecret} from './signInSecret';

export interface LocationTarget {
  kind: 'location';
  /** `latitude,longitude` in degrees. Absent if the code has only a `query`. */
  coordinates?: string;
  /** An address or the name of a place. */
  query?: string;
}

export interface SecretTarget {
  kind: 'authenticator' | 'passkey' | 'secret';
  /** Absent for `secret`: opening a stranger's device-linking code would hand over the user's account. */
  url?: string;
  issuer?: string;
  account?: string;
}

/** What a code of content type `text` refers to. */
export type TextTarget =
  ({kind: 'link'} & WebLink) | LocationTarget | SecretTarget;

function parseLocation(value: string): LocationTarget | null {
  const [path, queryString] = splitOnce(value, /\?/);
  const match =
    /^geo:(?:\/\/)? ?([+-]?\d+(?:\.\d+)?), ?([+-]?\d+(?:\.\d+)?)(?:[,;]|$)/i.exec(
      path,
    );
  const [latitude, longitude] = [Number(match?.[1]), Number(match?.[2])];
  if (!match || Math.abs(latitude) > 90 || Math.abs(longitude) > 180) {
    return null;
  }
  const query = getFirstValue(parseQuery(queryString.replace(/\+/g, ' ')), 'Q');
  const isSearch = query && latitude === 0 && longitude === 0;
  return {
    kind: 'location',
    coordinates: isSearch ? undefined : `${latitude},${longitude}`,
    query,
  };
}

function parseSecret(value: string): SecretTarget {
  if (/^fido:\/\d+$/i.test(value)) {
    return {kind: 'passkey', url: value};
  }
  const match = /^((?:apple-)?otpauth(?:-migration)?):(\/\/.*)$/i.exec(value);
  if (!match) {
    return {kind: 'secret'};
  }
  const [, scheme = '', address = ''] = match;
  const [path, query] = splitOnce(address, /\?/);
  const labelParts = decodePercentEscapes(
    path.split('/').slice(3).join('/'),
  ).split(':');
  const account = labelParts.pop()?.trim() || undefined;
  return {
    kind: 'authenticator',
    url: `${scheme.toLowerCase()}:${address.replace(/ /g, '%20')}`,
    issuer: getFirstValue(parseQuery(query), 'ISSUER') ?? labelParts[0],
    // Without its `?`, a malformed code has the key in its label.
    account: /secret=/i.test(path) ? undefined : account,
  };
}

export function findTextTarget(content: ScanContent): TextTarget | null {
  if (content.contentType !== 'text') {
    return null;
  }
  const value = content.text.trim().replace(/^url:\s*/i, '');
  if (isSignInSecret(value)) {
    return parseSecret(value);
  }
  const link = findTextLink(value);
  return parseLocation(value) ?? (link && {kind: 'link', ...link});
}

/** Returns the web page that a link, a GS1 Digital Link or a text refers to. */
export function findScanLink(content: ScanContent): WebLink | undefined {
  if (content.contentType === 'url') {
    return content;
  }
  if (content.contentType === 'product') {
    return content.link;
  }
  const target = findTextTarget(content);
  return target?.kind === 'link' ? target : undefined;
}
