import type {EmailContent, PhoneContent, SmsContent} from '../scanContent';
import {decodePercentEscapes, splitOnce} from './escapes';
import {type Field, getFirstValue, getValues, rejectEmpty} from './fields';

/** The local part excludes `:`, `/`, `?` and `#`, so that no URL matches. */
const ADDRESS_PATTERN =
  /^[\w\u00c0-\u024f.!$%&'*+=^`{|}~-]+@(?:[a-z\d\u00c0-\u024f-]+\.)+[a-z][a-z\d-]+$/i;

function parseQuery(query: string): Field[] {
  return query.split('&').map(parameter => {
    const [name, value] = splitOnce(parameter, /[=]/);
    return {
      name: decodePercentEscapes(name).toUpperCase(),
      value: decodePercentEscapes(value),
    };
  });
}

export function splitRecipients(lists: string[]): string[] {
  return lists
    .flatMap(list => list.split(','))
    .map(recipient => recipient.trim())
    .filter(Boolean);
}

export function parseTel(payload: string): PhoneContent | null {
  return payload ? {contentType: 'phone', number: payload} : null;
}

export function parseBareAddress(value: string): EmailContent | null {
  return ADDRESS_PATTERN.test(value)
    ? {contentType: 'email', to: [value], cc: [], bcc: []}
    : null;
}

export function parseMailto(payload: string): EmailContent | null {
  // `&` is valid in an address, so it starts the query only before a known header.
  const [path, query] = splitOnce(
    payload,
    /\?|&(?=(?:to|b?cc|subject|body)=)/i,
  );
  const fields = parseQuery(query);
  return rejectEmpty({
    contentType: 'email',
    to: splitRecipients([
      decodePercentEscapes(path),
      ...getValues(fields, 'TO'),
    ]),
    cc: splitRecipients(getValues(fields, 'CC')),
    bcc: splitRecipients(getValues(fields, 'BCC')),
    subject: getFirstValue(fields, 'SUBJECT'),
    body: getFirstValue(fields, 'BODY'),
  });
}

export function parseSmsTo(payload: string): SmsContent | null {
  const [number, body] = splitOnce(payload, /:/);
  return rejectEmpty({
    contentType: 'sms',
    numbers: number ? [number] : [],
    body: body || undefined,
  });
}

export function parseSms(payload: string): SmsContent | null {
  const [path, query] = splitOnce(payload, /[?&]/);
  // Some generators write the SMSTO layout after `sms:`.
  if (path.includes(':')) {
    return parseSmsTo(payload);
  }
  return rejectEmpty({
    contentType: 'sms',
    numbers: splitRecipients([decodePercentEscapes(path)]),
    body: getFirstValue(parseQuery(query), 'BODY'),
  });
}
