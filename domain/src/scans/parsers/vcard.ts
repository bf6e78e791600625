import type {ContactContent, PhoneType} from '../scanContent';
import {
  type Component,
  decodeText,
  getProperties,
  getStructuredTexts,
  getTexts,
  type Property,
} from './contentLines';
import {parseBirthday} from './dateTime';
import {combineEntries, joinParts, rejectEmpty} from './fields';

/** The first entry whose vCard types are all present applies. */
const PHONE_TYPES: [phoneType: PhoneType, ...vcardTypes: string[]][] = [
  ['home fax', 'FAX', 'HOME'],
  ['work fax', 'FAX'],
  ['pager', 'PAGER'],
  ['mobile', 'CELL'],
  ['mobile', 'MOBILE'],
  ['mobile', 'IPHONE'],
  ['work', 'WORK'],
  ['home', 'HOME'],
  ['main', 'MAIN'],
];

function findPhoneType({parameters}: Property): PhoneType | null {
  // vCard 2.1 writes types as parameters without a value.
  const types = [
    ...parameters.keys(),
    ...(parameters.get('TYPE') ?? '').toUpperCase().split(/\W+/),
  ];
  return (
    PHONE_TYPES.find(([, ...vcardTypes]) =>
      vcardTypes.every(type => types.includes(type)),
    )?.[0] ?? null
  );
}

function formatStructuredName(card: Component): string | undefined {
  const [family, given, middle, prefix, suffix] =
    getStructuredTexts(card, 'N')[0] ?? [];
  return joinParts([prefix, given, middle, family, suffix], ' ');
}

function getJoinedTexts(card: Component, name: string): string[] {
  return getStructuredTexts(card, name).flatMap(
    parts => joinParts(parts, ', ') ?? [],
  );
}

function parseCard(card: Component): ContactContent | null {
  const phones = getProperties(card, 'TEL')
    .map(property => ({
      number: decodeText(property.encodedValue, property).replace(/^tel:/i, ''),
      type: findPhoneType(property),
    }))
    .filter(({number}) => number.trim());
  return rejectEmpty({
    contentType: 'contact',
    name: getTexts(card, 'FN')[0] ?? formatStructuredName(card),
    organization: getJoinedTexts(card, 'ORG')[0],
    jobTitle: getTexts(card, 'TITLE')[0],
    phones: phones.map(({number}) => number),
    phoneTypes: phones.map(({type}) => type),
    emails: getTexts(card, 'EMAIL'),
    addresses: getJoinedTexts(card, 'ADR'),
    urls: getTexts(card, 'URL'),
    note: getTexts(card, 'NOTE').join('\n') || undefined,
    birthday: parseBirthday(getTexts(card, 'BDAY')[0]),
  });
}

export function parseVcard(components: Component[]): ContactContent | null {
  return combineEntries(
    components.filter(({name}) => name === 'VCARD').map(parseCard),
  );
}
