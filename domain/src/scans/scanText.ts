import {formatGtin, normalizeSearchText} from '../common';
import {joinParts} from './parsers/fields';
import type {ScanContent, ScanContentType, TextContent} from './scanContent';
import {findTextTarget, type TextTarget} from './textTarget';

/** A content type, refined by what a text refers to. */
export type ScanKind = ScanContentType | TextTarget['kind'];

const MAX_TITLE_LENGTH = 120;
const SEARCH_WORDS_BY_KIND: Record<ScanKind, string> = {
  url: 'links url website',
  link: 'links url website text',
  contact: 'contacts vcard',
  phone: 'phone number',
  email: 'emails e-mail',
  sms: 'sms text message',
  event: 'events calendar',
  wifi: 'wifi wi-fi network',
  text: 'text',
  product: 'products barcode',
  location: 'location map',
  authenticator: 'authenticator setup 2fa',
  passkey: 'passkey sign-in',
  secret: 'sign-in code',
};
const UNSEARCHED_FIELDS = [
  'contentType',
  'password',
  'phoneTypes',
  'recurrence',
  'timeZone',
];

export function getScanKind(content: ScanContent): ScanKind {
  return findTextTarget(content)?.kind ?? content.contentType;
}

/** Replaces lone surrogates, and control characters other than tabs and line breaks, with U+FFFD. */
export function replaceUnprintableCharacters(text: string): string {
  return text.replace(
    /[\ud800-\udbff][\udc00-\udfff]|[^\t\n\r -~\u00a0-\ud7ff\ue000-\uffff]/g,
    match => (match.length === 2 ? match : '\ufffd'),
  );
}

/** Returns a text without its sign-in secret, since a title can become a shared list item. */
function describeText(content: TextContent): string {
  const target = findTextTarget(content);
  if (!target || target.kind === 'link') {
    return content.text;
  }
  return target.kind === 'location'
    ? (target.query ?? target.coordinates ?? '')
    : (joinParts([target.issuer, target.account], ': ') ?? 'Sign-in code');
}

function findTitle(content: ScanContent): string | undefined {
  switch (content.contentType) {
    case 'url':
      return content.host;
    case 'contact':
      return (
        content.name ||
        content.organization ||
        content.phones[0] ||
        content.emails[0]
      );
    case 'phone':
      return content.number;
    case 'email':
      return content.to.join(', ') || content.subject;
    case 'sms':
      return content.numbers.join(', ') || content.body;
    case 'event':
      return content.title;
    case 'wifi':
      return content.ssid;
    case 'text':
      return describeText(content);
    case 'product':
      return formatGtin(content.gtin);
  }
}

/** Returns one printable line that identifies `content` and fits a list item. */
export function getScanTitle(content: ScanContent): string {
  const title = (findTitle(content) ?? '').replace(/\s+/g, ' ').trim();
  if (title.length <= MAX_TITLE_LENGTH) {
    return replaceUnprintableCharacters(title) || 'Untitled';
  }
  // The end of a host names its owner.
  return replaceUnprintableCharacters(
    content.contentType === 'url'
      ? `…${title.slice(1 - MAX_TITLE_LENGTH)}`
      : `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`,
  );
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') {
    return [value];
  }
  return Object.entries(value ?? {}).flatMap(([key, field]) =>
    UNSEARCHED_FIELDS.includes(key) ? [] : listStrings(field),
  );
}

/** Returns the digits of each phone number in `text`. Ten digits gain the US country code, so that either form matches. */
function listPhoneDigits(text: string): string[] {
  return (text.match(/\d[\d ().-]{5,}\d/g) ?? []).map(number =>
    number.replace(/\D/g, '').replace(/^\d{10}$/, '1$&'),
  );
}

/** Returns the text that a history search matches: the kind of code, and every field but passwords and secrets. */
export function createScanSearchText(
  content: ScanContent,
  rawValue: string,
): string {
  const values =
    content.contentType === 'text'
      ? [describeText(content)]
      : listStrings(content);
  const text = [
    SEARCH_WORDS_BY_KIND[getScanKind(content)],
    ...values,
    // The printed digits of a UPC-E are not a substring of its GTIN.
    ...(content.contentType === 'product'
      ? [rawValue]
      : values.flatMap(listPhoneDigits)),
  ].join(' ');
  return normalizeSearchText(replaceUnprintableCharacters(text));
}
