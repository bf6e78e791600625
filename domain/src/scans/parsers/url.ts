import {normalizeGtin} from '../../common';
import {parseWebUrl} from '../../links/webUrl';
import type {ProductContent, UrlContent} from '../scanContent';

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
  return gtin
    ? {contentType: 'product', gtin}
    : {contentType: 'url', url: url.href, host: url.hostname};
}

/** Parses an undelimited URL. With whitespace, `value` is a sentence that starts with a link. */
export function parseBareUrl(
  value: string,
): UrlContent | ProductContent | null {
  return /\s/.test(value) ? null : parseUrl(value);
}
