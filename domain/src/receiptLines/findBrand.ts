import {createLazyGetter, memoizeByKey} from '../groceries/collections';
import {
  createSpellingScorer,
  getShortTextCost,
  indexByLetterPairs,
  MAX_COST,
} from './abbreviationCost';
import {getBrandKey, getBrandRegistry, type Brand} from './brands';
import {expandToken, expandWord, isCommonWord} from './expandWords';
import {isNumeric} from './lineText';
import {getVocabulary} from './vocabulary';

export interface BrandMatch {
  brand: Brand;
  cost: number;
  letterCount: number;
  /** True if only numbers, markers and adjectives precede the brand. */
  isLeading: boolean;
  remainingTokens: string[];
}

/** Above this cost the letters fit many brands. */
export const MAX_CERTAIN_BRAND_COST = 1.4;
const MAX_INNER_COST = 0.9;
const LISTED_ABBREVIATION_COST = 0.1;
const INITIAL_COST = 0.6;
const OMITTED_WORD_COST = 0.8;
const OMITTED_GENERIC_WORD_COST = 0.05;
const COMMON_WORD_MARGIN = 0.7;

const getSpellingScorer = memoizeByKey(createSpellingScorer);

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
function calculateBrandCost(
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
      ? Math.sign(keyIndex) * LISTED_ABBREVIATION_COST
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
  const isPartial = tokens.length === 1 || tokens.length < brand.stems.length;
  const isOtherWord = tokens.every(
    token =>
      isCommonWord(token) || expandWord(token).cost + COMMON_WORD_MARGIN < cost,
  );
  return isPartial && isOtherWord && !isComplete ? Infinity : cost;
}

/** Finds `brand` at the start of a token in which it runs into the product: "KRFTPARMESN". */
function findJoinedBrand(
  token: string,
  brand: Brand,
): {cost: number; letterCount: number} | null {
  if (token.length < 6 || expandWord(token).cost <= MAX_INNER_COST) {
    return null;
  }
  for (
    let letterCount = Math.min(token.length - 2, brand.keys[0]!.length + 1);
    letterCount >= 2;
    letterCount--
  ) {
    const cost = calculateBrandCost([token.slice(0, letterCount)], brand, true);
    const suffix = token.slice(letterCount);
    const maxSuffixCost =
      letterCount > 3 ? MAX_CERTAIN_BRAND_COST : INITIAL_COST;
    if (
      cost <= MAX_INNER_COST &&
      ((cost === 0 && letterCount > 5) ||
        (suffix.length > 2 &&
          expandToken(suffix).every(word => word.cost <= maxSuffixCost)))
    ) {
      return {cost: cost + 2 * LISTED_ABBREVIATION_COST, letterCount};
    }
  }
  return null;
}

function isPrefixToken(token: string): boolean {
  return (
    isNumeric(token) ||
    token.length === 1 ||
    (isCommonWord(token) &&
      expandWord(token).stems.some(stem =>
        getVocabulary().adjectives.has(stem),
      ))
  );
}

/** A longer match is better unless it costs much more. */
function scoreBrandMatch({letterCount, cost, isLeading}: BrandMatch): number {
  return 0.3 * letterCount - cost + Number(isLeading);
}

function selectBestMatch(matches: (BrandMatch | null)[]): BrandMatch | null {
  return matches.reduce(
    (best, match) =>
      match && (!best || scoreBrandMatch(match) > scoreBrandMatch(best))
        ? match
        : best,
    null,
  );
}

/** Finds `brand` in `tokens`. Initials and loose abbreviations count only at the start of a line. */
export function findBrand(
  tokens: readonly string[],
  brand: Brand,
): BrandMatch | null {
  const matches: BrandMatch[] = [];
  tokens.forEach((token, startIndex) => {
    if (!brand.keys.some(key => key[0] === token[0])) {
      return;
    }
    const previousTokens = tokens.slice(0, startIndex);
    const isLeading = previousTokens.every(isPrefixToken);
    // After an adjective, two or three letters more likely abbreviate the product: "ORG PB".
    const isFirst = previousTokens.every(
      text => isNumeric(text) || (text.length < 3 && isLeading),
    );
    const maxEndIndex = Math.min(
      tokens.length,
      startIndex + brand.stems.length + 2,
    );
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const nameTokens = tokens.slice(startIndex, endIndex);
      const letterCount = nameTokens.join('').length;
      const cost = calculateBrandCost(
        nameTokens,
        brand,
        isFirst || (isLeading && letterCount > 3 && !isCommonWord(token)),
      );
      if (cost <= MAX_COST) {
        matches.push({
          brand,
          cost,
          letterCount,
          isLeading,
          remainingTokens: [...previousTokens, ...tokens.slice(endIndex)],
        });
      }
    }
    const joinedMatch = isFirst ? findJoinedBrand(token, brand) : null;
    if (joinedMatch) {
      matches.push({
        ...joinedMatch,
        brand,
        isLeading,
        remainingTokens: [
          ...previousTokens,
          token.slice(joinedMatch.letterCount),
          ...tokens.slice(startIndex + 1),
        ],
      });
    }
  });
  return selectBestMatch(matches);
}

/** Creates a function that returns the match of each of `brands` that a line has. */
export function createBrandFinder(
  brands: Iterable<Brand>,
): (tokens: readonly string[]) => BrandMatch[] {
  const brandsByPrefix = indexByLetterPairs(brands, brand => brand.keys);
  return tokens => {
    const candidates = tokens.flatMap(
      (token, index) =>
        brandsByPrefix.get((token + (tokens[index + 1] ?? '')).slice(0, 2)) ??
        [],
    );
    return [...new Set(candidates)].flatMap(
      brand => findBrand(tokens, brand) ?? [],
    );
  };
}

const getKnownBrandFinder = createLazyGetter(() =>
  createBrandFinder(getBrandRegistry().brands),
);

/** Returns the known brand that `tokens` most likely have, and the others that share its abbreviation. */
export function findKnownBrands(tokens: readonly string[]): BrandMatch[] {
  const matches = getKnownBrandFinder()(tokens).filter(
    ({cost, isLeading, letterCount}) =>
      cost <=
      (isLeading && letterCount > 3
        ? MAX_CERTAIN_BRAND_COST - 0.3
        : INITIAL_COST / 2),
  );
  const leadingMatches = matches.filter(({isLeading}) => isLeading);
  const best = selectBestMatch(
    leadingMatches.length > 0 ? leadingMatches : matches,
  );
  return matches.filter(
    match => best && scoreBrandMatch(match) === scoreBrandMatch(best),
  );
}
