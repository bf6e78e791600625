const TEXT_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&nbsp;': ' ',
  '&#160;': ' ',
  '&shy;': '',
  '&quot;': '"',
  '&apos;': "'",
  '&rsquo;': "'",
  '&#39;': "'",
  '&#039;': "'",
  '&#58;': ':',
  '&lt;': '<',
  '&gt;': '>',
};
/** Another tag or attribute can hold text, as in `<img alt="peanuts">`, and is read as words. */
const TAG_PATTERN =
  /<\/?(?:b|i|u|em|strong|span|br|p|div|ul|li)(?: class="[\w -]{0,40}")? ?\/?>/;
const BLOCK_TAG_PATTERN = /^<\/?(br|p|div|ul|li)\b/i;

/** Matches the HTML that stands for no letter. */
export const MARKUP_PATTERN = new RegExp(
  [TAG_PATTERN.source, ...Object.keys(TEXT_BY_ENTITY)].join('|'),
  'gi',
);
export const LETTER_ENTITY_PATTERN =
  /&(?:[a-z](?:acute|grave|circ|uml|tilde|cedil)|oelig);/gi;

/** Replaces tags and entities with the text that they display, without accents. */
export function decodeMarkup(text: string): string {
  return /[<&]/.test(text)
    ? text
        .replace(LETTER_ENTITY_PATTERN, entity =>
          /^&oelig/i.test(entity) ? 'oe' : entity.charAt(1),
        )
        .replace(
          MARKUP_PATTERN,
          markup =>
            TEXT_BY_ENTITY[markup.toLowerCase()] ??
            (BLOCK_TAG_PATTERN.test(markup) ? '\n' : ''),
        )
    : text;
}
