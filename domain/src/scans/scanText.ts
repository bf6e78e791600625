import dayjs from 'dayjs';
import {formatGtin, normalizeSearchText} from '../common';
import type {EventContent, ScanContent} from './scanContent';

const MAX_TITLE_LENGTH = 120;
const DATE_FORMAT = 'ddd, MMM D, YYYY';
export const TIME_FORMAT = 'h:mm\u00a0A';

/** Replaces lone surrogates, and control characters other than tabs and line breaks, with U+FFFD. */
export function replaceUnprintableCharacters(text: string): string {
  return text.replace(
    /[\ud800-\udbff][\udc00-\udfff]|[^\t\n\r -~\u00a0-\ud7ff\ue000-\uffff]/g,
    match => (match.length === 2 ? match : '\ufffd'),
  );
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
      return content.text;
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

/** Returns the text that a history search matches: every field but a Wi-Fi password. */
export function createScanSearchText(
  content: ScanContent,
  rawValue: string,
): string {
  const values = Object.entries(content)
    .filter(([key]) => key !== 'contentType' && key !== 'password')
    .flatMap(([, value]: [string, unknown]) => value)
    .filter(value => typeof value === 'string');
  // The printed digits of a UPC-E are not a substring of its GTIN.
  const text = [
    ...values,
    content.contentType === 'product' ? rawValue : '',
  ].join(' ');
  return normalizeSearchText(replaceUnprintableCharacters(text));
}

/** Returns an event's range in the device's time zone. */
export function formatEventTime({start, end, allDay}: EventContent): string {
  const startTime = dayjs(start);
  const endTime = allDay ? dayjs(end).subtract(1, 'day') : dayjs(end);
  const format = allDay ? DATE_FORMAT : `${DATE_FORMAT}, ${TIME_FORMAT}`;
  const endText = endTime.format(
    endTime.isSame(startTime, 'day') ? TIME_FORMAT : format,
  );
  const range =
    startTime.format(format) +
    (endTime.isAfter(startTime) ? ` – ${endText}` : '');
  return allDay ? `${range} (all day)` : range;
}
