import {distance} from 'fastest-levenshtein';
import {memoizeByKey} from '../groceries/collections';
import {
  createTolerantScorer,
  getShortTextCost,
  MAX_COST,
} from './abbreviationCost';
import {getBrandKey, type Brand} from './brands';
import {expandToken, expandWord, isCommonWord} from './expandWords';
import {getVocabulary} from './vocabulary';

/** Above this cost the letters fit many brands. */
export const MAX_CERTAIN_BRAND_COST = 1.4;
export const MAX_INNER_COST = 0.9;
export const LISTED_ABBREVIATION_COST = 0.1;
const INITIAL_COST = 0.6;
const OMITTED_WORD_COST = 0.8;
const OMITTED_GENERIC_WORD_COST = 0.05;
const COMMON_WORD_MARGIN = 0.7;

const getSpellingScorer = memoizeByKey(createTolerantScorer);

/** Returns the cost of reading `text` as `stems` from `index` on. A part of `text` contains no space. */
function alignStems(
  text: string,
  stems: readonly string[],
  index: number,
): number {
  const stem = stems[index];
  if (stem === undefined) {
    return text === '' ? 0 : Infinity;
  }
  const isGeneric = getVocabulary().genericBrandWords.has(stem);
  let bestCost =
    index > 0 && (isGeneric || text === '')
      ? (isGeneric ? OMITTED_GENERIC_WORD_COST : OMITTED_WORD_COST) +
        alignStems(text, stems, index + 1)
      : Infinity;
  if (text.charAt(0).replace('y', 'i') !== stem.charAt(0).replace('y', 'i')) {
    return bestCost;
  }
  for (
    let length = 1;
    length <= Math.min(text.length, stem.length + 2) &&
    text[length - 1] !== ' ';
    length++
  ) {
    const remainingCost = alignStems(
      text.slice(length).trimStart(),
      stems,
      index + 1,
    );
    if (remainingCost < bestCost) {
      const partCost =
        length === 1 && stem.length > 1
          ? INITIAL_COST
          : getSpellingScorer(text.slice(0, length))(stem);
      bestCost = Math.min(bestCost, partCost + remainingCost);
    }
  }
  return bestCost;
}

/** Returns the cost of reading all of `tokens` as `brand`. */
export function calculateBrandCost(
  tokens: string[],
  brand: Brand,
  isLeading: boolean,
): number {
  const letterCount = tokens.join('').length;
  const keyIndex = brand.keys.indexOf(getBrandKey(tokens));
  if (keyIndex >= 0) {
    const isCommon = tokens.length === 1 && isCommonWord(tokens[0]!);
    // "FRENCH" is not French's, nor "TOM" Tom's.
    const lacksPossessive =
      isCommon &&
      keyIndex === 0 &&
      brand.name.endsWith('s') &&
      !tokens[0]!.endsWith('s');
    const isDistinct = !isCommon && letterCount > (keyIndex === 0 ? 2 : 3);
    return !lacksPossessive && (isLeading || isDistinct)
      ? Math.sign(keyIndex) *
          LISTED_ABBREVIATION_COST *
          (tokens.length > 1 && brand.name.includes('&') ? 0.5 : 1)
      : Infinity;
  }
  const spellingCost = alignStems(tokens.join(' '), brand.stems, 0);
  // Each letter beyond five makes a chance fit less likely.
  const cost = Math.max(
    spellingCost / 2,
    spellingCost +
      getShortTextCost(letterCount) -
      0.15 * Math.max(0, letterCount - 5),
  );
  if (cost > (isLeading ? MAX_COST : MAX_INNER_COST)) {
    return Infinity;
  }
  const isComplete = spellingCost <= 2 * OMITTED_GENERIC_WORD_COST && isLeading;
  const wordCount = brand.stems.filter(
    stem => !getVocabulary().genericBrandWords.has(stem),
  ).length;
  const isPartial = tokens.length === 1 || tokens.length < wordCount;
  const isOtherWord = tokens.every(
    token =>
      isCommonWord(token) ||
      (token.length > 2 && expandWord(token).cost + COMMON_WORD_MARGIN < cost),
  );
  if (!isPartial || !isOtherWord || isComplete) {
    return cost;
  }
  // A common word can be most of a one-word brand: "TWIN" is Twinings, but "GOLD" is not Goldfish.
  const key = brand.keys[0]!;
  const isTruncation =
    isLeading &&
    brand.stems.length === 1 &&
    key.startsWith(tokens[0]!) &&
    letterCount > Math.max(3, key.length / 2);
  const isInitials = isLeading && letterCount === wordCount;
  return isTruncation || isInitials ? MAX_COST : Infinity;
}

/** Finds `brand` at the start of a token in which it runs into the product: "KRFTPARMESN". */
export function findJoinedBrand(
  token: string,
  brand: Brand,
  maxLetterCount: number,
): {cost: number; letterCount: number} | null {
  let best: {cost: number; letterCount: number; totalCost: number} | null =
    null;
  for (
    let letterCount = Math.min(token.length - 2, maxLetterCount);
    letterCount >= 2;
    letterCount--
  ) {
    const prefix = token.slice(0, letterCount);
    const cost =
      letterCount > 3 || brand.keys.includes(prefix)
        ? calculateBrandCost([prefix], brand, true)
        : Infinity;
    if (cost > MAX_INNER_COST) {
      continue;
    }
    const suffix = token.slice(letterCount);
    const suffixCost =
      suffix.length > 2
        ? Math.max(...expandToken(suffix).map(word => word.cost))
        : Infinity;
    const totalCost = cost + Math.min(suffixCost, MAX_COST);
    const isPlausible =
      (cost === 0 && letterCount > 5) ||
      suffixCost <= (letterCount > 3 ? MAX_CERTAIN_BRAND_COST : INITIAL_COST);
    if (isPlausible && (!best || totalCost < best.totalCost)) {
      best = {
        cost: cost + 2 * LISTED_ABBREVIATION_COST,
        letterCount,
        totalCost,
      };
    }
  }
  return best;
}

/**
 * Returns how many leading letters of `text` occur in order in a key of `brand`, with
 * an "s" and one misread letter to spare. No longer text needs its cost calculated.
 */
export function countFittingLetters(text: string, {keys}: Brand): number {
  let maxCount = 0;
  for (const key of keys) {
    let keyIndex = 0;
    let strayCount = 0;
    let count = 0;
    for (; count < text.length; count++) {
      const index = key.indexOf(text.charAt(count), keyIndex);
      if (index >= 0) {
        keyIndex = index + 1;
      } else if (text[count] !== 's' && ++strayCount > 1) {
        break;
      }
    }
    maxCount = Math.max(
      maxCount,
      count,
      text[key.length - 1] === key[key.length - 1] &&
        distance(text.slice(0, key.length), key) <= 1
        ? key.length + 1
        : 0,
    );
  }
  return maxCount;
}
