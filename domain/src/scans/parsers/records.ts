import type {
  ContactContent,
  EmailContent,
  PhoneType,
  ProductContent,
  UrlContent,
  WifiContent,
} from '../scanContent';
import {parseBirthday} from './dateTime';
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

const BIZCARD_PHONE_TYPES = new Map<string, PhoneType>([
  ['B', 'work'],
  ['M', 'mobile'],
  ['F', 'work fax'],
]);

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

/** Takes the undecoded N field, since only an unescaped comma separates `Family,Given`. */
function parseMecardName(escapedName: string | undefined): string | undefined {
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

/** An ADR field is free text, or comma-separated components of which some are empty. */
function parseMecardAddress(escapedAddress: string): string | undefined {
  const components = splitUnescaped(escapedAddress, ',').map(decodeText);
  return components.every(component => component.trim())
    ? components.join()
    : joinParts(components, ', ');
}

export function parseMecard(payload: string): ContactContent | null {
  const fields = parseRecord(payload);
  const escapedFields = parseRecord(payload, value => value);
  const phones = getValues(fields, 'TEL');
  return rejectEmpty({
    contentType: 'contact',
    name: parseMecardName(getFirstValue(escapedFields, 'N')),
    organization: getFirstValue(fields, 'ORG'),
    jobTitle: getFirstValue(fields, 'TITLE'),
    phones,
    phoneTypes: phones.map(() => null),
    emails: getValues(fields, 'EMAIL'),
    addresses: getValues(escapedFields, 'ADR').flatMap(
      address => parseMecardAddress(address) ?? [],
    ),
    urls: getValues(fields, 'URL'),
    note: getValues(fields, 'NOTE').join('\n') || undefined,
    birthday: parseBirthday(getFirstValue(fields, 'BDAY')),
  });
}

export function parseBizcard(payload: string): ContactContent | null {
  const fields = parseRecord(payload);
  const phoneFields = fields.filter(
    ({name, value}) => value && BIZCARD_PHONE_TYPES.has(name),
  );
  return rejectEmpty({
    contentType: 'contact',
    name: joinParts(
      [getFirstValue(fields, 'N'), getFirstValue(fields, 'X')],
      ' ',
    ),
    organization: getFirstValue(fields, 'C'),
    jobTitle: getFirstValue(fields, 'T'),
    phones: phoneFields.map(({value}) => value),
    phoneTypes: phoneFields.map(({name}) => BIZCARD_PHONE_TYPES.get(name)!),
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
