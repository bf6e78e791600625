/** Returns `text` in lower case, without accents and with whitespace collapsed. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `normalizeText(text)` without apostrophes, so that "joes" matches "Joe's". */
export function normalizeSearchText(text: string): string {
  return normalizeText(text).replace(/['\u2019]/g, '');
}

/** Splits a search query into words. A record matches if its search text contains every word. */
export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Returns "1 offer" or "2 offers". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Excludes spaces, controls, lone combining marks, zero-width characters, fillers and the blank Braille pattern. */
const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

export function hasVisibleText(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}
