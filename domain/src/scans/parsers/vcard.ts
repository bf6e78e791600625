import type {ContactContent} from '../scanContent';
import {type Component, getStructuredTexts, getTexts} from './contentLines';
import {joinParts, rejectEmpty} from './fields';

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

export function parseVcard(components: Component[]): ContactContent | null {
  const card = components.find(({name}) => name === 'VCARD');
  if (!card) {
    return null;
  }
  return rejectEmpty({
    contentType: 'contact',
    name: getTexts(card, 'FN')[0] ?? formatStructuredName(card),
    organization: getJoinedTexts(card, 'ORG')[0],
    jobTitle: getTexts(card, 'TITLE')[0],
    phones: getTexts(card, 'TEL')
      .map(phone => phone.replace(/^tel:/i, ''))
      .filter(Boolean),
    emails: getTexts(card, 'EMAIL'),
    addresses: getJoinedTexts(card, 'ADR'),
    urls: getTexts(card, 'URL'),
    note: getTexts(card, 'NOTE').join('\n') || undefined,
  });
}
