import type {EmailContent, PhoneContent, SmsContent} from './scanContent';
import type {LocationTarget} from './textTarget';

/** Percent-encodes `value`, except for `literalCharacters`. */
function encodeComponent(
  value: string,
  literalCharacters: string = '',
): string {
  return Array.from(value, character => {
    if (literalCharacters.includes(character)) {
      return character;
    }
    // encodeURIComponent throws on a lone surrogate.
    return encodeURIComponent(
      /^[\ud800-\udfff]$/.test(character) ? '\ufffd' : character,
    );
  }).join('');
}

function encodePhoneNumber(number: string, literalCharacters: string): string {
  return encodeComponent(number.replace(/[\s/]/g, ''), literalCharacters);
}

/** A line break in a header value could inject another header. */
function encodeHeader(value: string, literalCharacters?: string): string {
  return encodeComponent(value.replace(/[\r\n]+/g, ' '), literalCharacters);
}

function encodeAddresses(addresses: string[]): string {
  return addresses.map(address => encodeHeader(address, '@')).join(',');
}

function formatQuery(encodedValues: Record<string, string>): string {
  const query = Object.entries(encodedValues)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return query && `?${query}`;
}

/**
 * Returns the `tel:`, `mailto:` or `sms:` URL for Call, Compose or Message. It is built from
 * the parsed fields, so unknown parameters of the code, such as `attach`, never reach another app.
 */
export function createActionUrl(
  content: PhoneContent | EmailContent | SmsContent,
): string {
  switch (content.contentType) {
    case 'phone':
      return `tel:${encodePhoneNumber(content.number, '+,;=')}`;
    case 'email':
      return `mailto:${encodeAddresses(content.to)}${formatQuery({
        cc: encodeAddresses(content.cc),
        bcc: encodeAddresses(content.bcc),
        subject: encodeHeader(content.subject ?? ''),
        // RFC 6068 requires CRLF line breaks in the body.
        body: encodeComponent(
          (content.body ?? '').replace(/\r\n?|\n/g, '\r\n'),
        ),
      })}`;
    case 'sms': {
      const numbers = content.numbers.map(number =>
        encodePhoneNumber(number, '+'),
      );
      const query = formatQuery({body: encodeComponent(content.body ?? '')});
      return `sms:${numbers.join(',')}${query}`;
    }
  }
}

/** Returns the URL that opens the maps app. iOS does not handle `geo:`. */
export function createMapUrl(
  {coordinates = '', query = ''}: LocationTarget,
  platform: string,
): string {
  // Without a query, neither app shows a pin.
  const q = encodeComponent(query || coordinates, ',');
  return platform === 'ios'
    ? `https://maps.apple.com/${formatQuery({ll: coordinates, q})}`
    : `geo:${coordinates || '0,0'}${formatQuery({q})}`;
}
