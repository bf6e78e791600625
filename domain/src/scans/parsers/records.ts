import type {
  ContactContent,
  EmailContent,
  ProductContent,
  UrlContent,
  WifiContent,
} from '../scanContent';
import {normalizeLineBreaks, splitOnce, splitUnescaped} from './escapes';
import {
  type Field,
  getFirstValue,
  getValues,
  joinParts,
  rejectEmpty,
} from './fields';
import {splitRecipients} from './messages';
import {parseUrl} from './url';

function removeEscapes(value: string): string {
  return value.replace(/\\([\s\S])/g, '$1');
}

function decodeText(value: string): string {
  return normalizeLineBreaks(removeEscapes(value));
}

/** Parses `KEY:value;` fields. */
function parseRecord(
  payload: string,
  decodeValue: (value: string) => string = decodeText,
): Field[] {
  return splitUnescaped(payload, ';').map(field => {
    const [name, value] = splitOnce(field, /:/);
    return {name: name.trim().toUpperCase(), value: decodeValue(value)};
  });
}

/** Reads the undecoded N field, since only an unescaped comma separates `Family,Given`. */
function parseMecardName(payload: string): string | undefined {
  const escapedName = getFirstValue(
    parseRecord(payload, value => value),
    'N',
  );
  if (!escapedName) {
    return undefined;
  }
  const [familyName, ...givenNames] = splitUnescaped(escapedName, ',').map(
    decodeText,
  );
  return givenNames.length > 0
    ? joinParts([...givenNames, familyName], ' ')
    : familyName;
}

export function parseMecard(payload: string): ContactContent | null {
  const fields = parseRecord(payload);
  return rejectEmpty({
    contentType: 'contact',
    name: parseMecardName(payload),
    organization: getFirstValue(fields, 'ORG'),
    jobTitle: getFirstValue(fields, 'TITLE'),
    phones: getValues(fields, 'TEL'),
    emails: getValues(fields, 'EMAIL'),
    addresses: getValues(fields, 'ADR'),
    urls: getValues(fields, 'URL'),
    note: getValues(fields, 'NOTE').join('\n') || undefined,
  });
}

export function parseBizcard(payload: string): ContactContent | null {
  const fields = parseRecord(payload);
  return rejectEmpty({
    contentType: 'contact',
    name: joinParts(
      [getFirstValue(fields, 'N'), getFirstValue(fields, 'X')],
      ' ',
    ),
    organization: getFirstValue(fields, 'C'),
    jobTitle: getFirstValue(fields, 'T'),
    phones: getValues(fields, 'B', 'M', 'F'),
    emails: getValues(fields, 'E'),
    addresses: getValues(fields, 'A'),
    urls: [],
  });
}

export function parseMatmsg(payload: string): EmailContent | null {
  const fields = parseRecord(payload);
  return rejectEmpty({
    contentType: 'email',
    to: splitRecipients(getValues(fields, 'TO')),
    cc: [],
    bcc: [],
    subject: getFirstValue(fields, 'SUB'),
    body: getFirstValue(fields, 'BODY'),
  });
}

export function parseMebkm(
  payload: string,
): UrlContent | ProductContent | null {
  return parseUrl(getFirstValue(parseRecord(payload), 'URL')?.trim() ?? '');
}

export function parseWifi(payload: string): WifiContent | null {
  const fields = parseRecord(payload, removeEscapes);
  const ssid = getFirstValue(fields, 'S');
  if (!ssid) {
    return null;
  }
  return {
    contentType: 'wifi',
    ssid,
    password: getFirstValue(fields, 'P'),
    security: getFirstValue(fields, 'T') ?? 'nopass',
    hidden: getFirstValue(fields, 'H')?.toLowerCase() === 'true',
  };
}
