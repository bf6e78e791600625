import {isIP} from 'node:net';
import {normalizeLiteral, parseAdblockRule} from './adblockRule';
import {getCanonicalHost} from './canonicalUrl';

export type EntryResult = {entry: string} | {skipReason: string};

export const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
/** Prose, or an adblock pattern without the `||` anchor. */
const NON_HOST_PATTERN = /^[/-]|[\s^*|]/;
const DOMAIN_PATTERN = /^([\w-]+\.)+[a-z][a-z\d-]+$/;
const LOCAL_HOST_PATTERN =
  /^(localhost\.localdomain|0\.0\.0\.0|127\.[\d.]+|\[::1?\])$/;
/** Excludes image names such as `logo@2x.png`. */
const EMAIL_ADDRESS_PATTERN =
  /\w(@|%(25)*40)(?!\dx\.)[a-z\d-]+(\.[a-z\d-]+)*\.[a-z]{2}/i;
const UNRECOGNIZED: EntryResult = {skipReason: 'not a host, URL or ||rule'};

function createEntry(entry: string): EntryResult {
  // Such a link is personalised for one victim, whose address must not be redistributed.
  return EMAIL_ADDRESS_PATTERN.test(entry)
    ? {skipReason: 'contains an e-mail address'}
    : {entry};
}

function convertAdblockRule(value: string): EntryResult {
  const rule = parseAdblockRule(value);
  return rule
    ? createEntry(`||${rule.pattern}`)
    : {
        skipReason:
          'adblock rule that is malformed or does not block navigation',
      };
}

function convertUrl(value: string): EntryResult {
  const hasScheme = SCHEME_PATTERN.test(value);
  const address = isIP(value) === 6 ? `[${value}]` : value.replace(/^\*\./, '');
  const url = URL.parse(hasScheme ? value : `http://${address}`);
  if (
    !url ||
    (!hasScheme && (url.username || NON_HOST_PATTERN.test(address)))
  ) {
    return UNRECOGNIZED;
  }
  if (!/^https?:$/.test(url.protocol)) {
    return {skipReason: 'scheme is not http or https'};
  }
  const host = getCanonicalHost(url);
  // The URL parser also reads a bare number, such as 2027 or 1.5, as an IPv4 address.
  const isAddress =
    isIP(host.replace(/[[\]]/g, '')) !== 0 &&
    (hasScheme || /^(\[|(\d+\.){3}\d)/.test(address));
  if (!isAddress && !DOMAIN_PATTERN.test(host)) {
    return UNRECOGNIZED;
  }
  if (LOCAL_HOST_PATTERN.test(host)) {
    return {skipReason: 'local host'};
  }
  if (url.search) {
    // A plain entry ignores the query, and would block every `/download?id=…` of a shared host.
    return createEntry(
      `||${host}${normalizeLiteral(url.pathname + url.search)}^`,
    );
  }
  if (/[^/]/.test(url.pathname)) {
    return createEntry(host + url.pathname);
  }
  return url.hash
    ? {skipReason: 'only a fragment distinguishes it from the whole host'}
    : createEntry(host);
}

/** Converts one host, URL or adblock rule of a feed to a blocklist entry. */
export function convertFeedValue(value: string): EntryResult {
  if (value.startsWith('||')) {
    return convertAdblockRule(value);
  }
  if (/^@@|^[^/\s#]*#[@?$%]*#/.test(value)) {
    return {skipReason: 'adblock exception or cosmetic rule'};
  }
  // Threat reports write hxxp and [.] so that a link cannot be opened by accident.
  return convertUrl(
    value.replace(/^hxxp(?=s?:)/i, 'http').replaceAll('[.]', '.'),
  );
}
