import {distance} from 'fastest-levenshtein';

/** Returns `text` in upper case without spaces or punctuation, which OCR reads unreliably. */
export function getTextKey(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
}

/** Returns the Levenshtein similarity of two texts' keys, from 0 to 1. */
export function calculateSimilarity(
  firstText: string,
  secondText: string,
): number {
  const firstKey = getTextKey(firstText);
  const secondKey = getTextKey(secondText);
  return (
    1 -
    distance(firstKey, secondKey) /
      Math.max(1, firstKey.length, secondKey.length)
  );
}
