import type {CodeFormat} from '../common';
import {parseComponents} from './parsers/contentLines';
import {parseEvent} from './parsers/event';
import {
  parseBareAddress,
  parseMailto,
  parseSms,
  parseTel,
} from './parsers/messages';
import {parseProduct} from './parsers/product';
import {
  parseBizcard,
  parseMatmsg,
  parseMebkm,
  parseMecard,
  parseWifi,
} from './parsers/records';
import {parseBareUrl} from './parsers/url';
import {parseVcard} from './parsers/vcard';
import type {ScanContent} from './scanContent';

/** In UTF-16 code units. The largest QR code holds 7,089 characters. */
export const MAX_SCAN_LENGTH = 8192;

/** Each parser receives the text after `PREFIX:` and returns null if it is invalid. */
const PARSERS_BY_PREFIX: Record<
  string,
  (payload: string) => ScanContent | null
> = {
  BIZCARD: parseBizcard,
  MAILTO: parseMailto,
  MATMSG: parseMatmsg,
  MEBKM: parseMebkm,
  MECARD: parseMecard,
  SMS: parseSms,
  SMSTO: parseSms,
  TEL: parseTel,
  URL: payload => parseBareUrl(payload.trim()),
  WIFI: parseWifi,
};

function parseStructuredContent(
  value: string,
  format: CodeFormat,
): ScanContent | null {
  const prefix = /^([a-z]+):/i.exec(value)?.[1] ?? '';
  const parsePayload = PARSERS_BY_PREFIX[prefix.toUpperCase()];
  if (parsePayload) {
    return parsePayload(value.slice(prefix.length + 1));
  }
  if (/^BEGIN:VCARD\s/i.test(value)) {
    return parseVcard(parseComponents(value));
  }
  if (/^BEGIN:(VCALENDAR|VEVENT|VTIMEZONE)\s/i.test(value)) {
    return parseEvent(parseComponents(value));
  }
  return (
    parseProduct(value, format) ??
    parseBareAddress(value) ??
    parseBareUrl(value)
  );
}

/**
 * Classifies a decoded code, in linear time and without throwing. A `rawValue` that is
 * unrecognized, invalid or longer than `MAX_SCAN_LENGTH` is returned unchanged as text.
 */
export function parseScanContent(
  rawValue: string,
  format: CodeFormat,
): ScanContent {
  // trim() also removes a byte order mark.
  const content =
    rawValue.length <= MAX_SCAN_LENGTH
      ? parseStructuredContent(rawValue.trim(), format)
      : null;
  return content ?? {contentType: 'text', text: rawValue};
}
