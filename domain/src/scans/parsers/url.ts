import {normalizeGtin} from '../../common';
import {parseWebUrl} from '../../links/webUrl';
import type {ProductContent, UrlContent, WebLink} from '../scanContent';

/** Without a path, only a common top-level domain tells a host from "report.pdf" or "J.Smith". */
const BARE_HOST_PATTERN =
  /^([a-z\d\u00c0-\u024f-]+\.)+([a-z]{2,24}(:\d+)?\/|(com|org|net|edu|gov|info|biz|io|co|app|dev|shop|store|us|ca|mx|uk|eu|de|fr|es|au)([?#]|$))/i;
const EXPLICIT_LINK_PATTERN = /^(https?:\/\/|www\.\w)/i;
const MAX_SPACED_LINK_WORD_COUNT = 3;

function findDigitalLinkGtin(pathname: string): string | null {
  const segments = pathname.split('/');
  return (
    segments
      .filter((_segment, index) => segments[index - 1] === '01')
      .map(normalizeGtin)
      .find(Boolean) ?? null
  );
}

/** Parses an http, https or `www.` URL. A GS1 Digital Link is a product. */
export function parseUrl(value: string): UrlContent | ProductContent | null {
  const url = parseWebUrl(
    /^www\.[^./\\?#:]/i.test(value) ? `https://${value}` : value,
  );
  if (!url) {
    return null;
  }
  const gtin = findDigitalLinkGtin(url.pathname);
  const link = {url: url.href, host: url.hostname};
  return gtin
    ? {contentType: 'product', gtin, link}
    : {contentType: 'url', ...link};
}

/** Parses an undelimited URL. With whitespace, `value` is a sentence that starts with a link. */
export function parseBareUrl(
  value: string,
): UrlContent | ProductContent | null {
  return /\s/.test(value) ? null : parseUrl(value);
}

/** Returns whether the `words` of `text` are one address with spaces, and not a sentence that starts with one. */
function isSpacedLink(text: string, words: string[]): boolean {
  const [firstWord = '', ...otherWords] = words;
  return (
    !/[\r\n]/.test(text) &&
    /[^/:][/?][^/]/.test(firstWord) &&
    !otherWords.some(word => EXPLICIT_LINK_PATTERN.test(word)) &&
    (words.length <= MAX_SPACED_LINK_WORD_COUNT ||
      firstWord.includes('=') ||
      /[/=]|\.\w{2,4}$/.test(words.at(-1)!))
  );
}

/** Finds the address in a text: one without a scheme, one with spaces, or the first in a sentence. */
export function findTextLink(text: string): WebLink | null {
  const words = text.split(/\s+/);
  const isWholeText =
    (EXPLICIT_LINK_PATTERN.test(text) || BARE_HOST_PATTERN.test(text)) &&
    (words.length === 1 || isSpacedLink(text, words));
  const address = isWholeText
    ? text
    : words
        .find(word => EXPLICIT_LINK_PATTERN.test(word))
        ?.replace(/[.,;:!?]$/, '');
  const url =
    address && parseWebUrl(address.replace(/^(?!https?:)/i, 'https://'));
  return url ? {url: url.href, host: url.hostname} : null;
}
