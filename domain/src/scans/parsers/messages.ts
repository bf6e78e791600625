import type {EmailContent, PhoneContent, SmsContent} from '../scanContent';
import {decodePercentEscapes, splitOnce} from './escapes';
import {type Field, getFirstValue, getValues, rejectEmpty} from './fields';

/** The local part excludes `:`, `/`, `?` and `#`, so that no URL matches. */
const ADDRESS_PATTERN =
  /^[\w\u00c0-\u024f.!$%&'*+=^`{|}~-]+@(?:[a-z\d\u00c0-\u024f-]+\.)+[a-z][a-z\d-]+$/i;

export function parseQuery(query: string): Field[] {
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
  return payload
    ? {contentType: 'phone', number: decodePercentEscapes(payload)}
    : null;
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

/**
 * Parses `sms:` and `SMSTO:` alike, because generators mix their layouts. The recipients end at a
 * colon, before a literal body, or at the first parameter.
 */
export function parseSms(payload: string): SmsContent | null {
  const [path, remainder] = splitOnce(payload, /[:?&]|;(?=[a-z-]+=)/i);
  const hasLiteralBody = payload[path.length] === ':';
  const fields = hasLiteralBody
    ? [{name: 'BODY', value: remainder}]
    : parseQuery(`&${remainder}`.replace(/[&;?](?=body=)/i, '&'));
  // iOS writes several recipients as `sms://open?addresses=…`.
  const recipients = decodePercentEscapes(path).replace(
    /^\/+(open$)?|\/$/gi,
    '',
  );
  return rejectEmpty({
    contentType: 'sms',
    numbers: splitRecipients([
      ...recipients.split(';'),
      ...getValues(fields, 'ADDRESSES'),
    ]),
    body: getFirstValue(fields, 'BODY'),
  });
}
