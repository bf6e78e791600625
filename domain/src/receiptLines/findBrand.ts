import {createLazyGetter} from '../groceries/collections';
import {indexByLetterPairs, MAX_COST} from './abbreviationCost';
import {
  calculateBrandCost,
  countFittingLetters,
  findJoinedBrand,
  MAX_INNER_COST,
} from './brandCost';
import {getBrandRegistry, type Brand} from './brands';
import {expandWord, isCommonWord} from './expandWords';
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

/** With no offer to suggest a brand, its spelling must be close at the start of a line, and listed elsewhere. */
const MAX_UNEXPECTED_COST = 1.1;
export const MAX_LISTED_COST = 0.35;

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

function selectBestMatch(matches: BrandMatch[]): BrandMatch | null {
  return matches.reduce<BrandMatch | null>(
    (best, match) =>
      match && (!best || scoreBrandMatch(match) > scoreBrandMatch(best))
        ? match
        : best,
    null,
  );
}

function isMarkerToken(token: string): boolean {
  return (
    isNumeric(token) ||
    token.length === 1 ||
    (token.length === 2 &&
      expandWord(token).stems.every(stem =>
        getVocabulary().neutralWords.has(stem),
      ))
  );
}

/** Creates a function that returns the matches of a brand that start at `tokens[startIndex]`. */
function createPositionMatcher(
  tokens: readonly string[],
  startIndex: number,
): (brand: Brand) => BrandMatch[] {
  const token = tokens[startIndex]!;
  const text = tokens.slice(startIndex).join('');
  const previousTokens = tokens.slice(0, startIndex);
  const isLeading = previousTokens.every(isPrefixToken);
  // After an adjective, two or three letters more likely abbreviate the product: "ORG PB".
  const isFirst = isLeading && previousTokens.every(isMarkerToken);
  const mayBeJoined =
    isFirst && token.length > 4 && expandWord(token).cost > MAX_INNER_COST;
  return brand => {
    const maxLetterCount = countFittingLetters(text, brand);
    const matches: BrandMatch[] = [];
    let letterCount = token.length;
    for (
      let endIndex = startIndex + 1;
      letterCount <= maxLetterCount;
      endIndex++
    ) {
      const cost = calculateBrandCost(
        tokens.slice(startIndex, endIndex),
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
      letterCount += tokens[endIndex]?.length ?? Infinity;
    }
    const joined = mayBeJoined
      ? findJoinedBrand(token, brand, maxLetterCount)
      : null;
    if (joined) {
      matches.push({
        brand,
        cost: joined.cost,
        letterCount: joined.letterCount,
        isLeading,
        remainingTokens: [
          ...previousTokens,
          token.slice(joined.letterCount),
          ...tokens.slice(startIndex + 1),
        ],
      });
    }
    return matches;
  };
}

/** Finds `brand` in `tokens`. Initials and loose abbreviations count only at the start of a line. */
export function findBrand(
  tokens: readonly string[],
  brand: Brand,
): BrandMatch | null {
  return selectBestMatch(
    tokens.flatMap((token, index) =>
      brand.keys.some(key => key[0] === token[0])
        ? createPositionMatcher(tokens, index)(brand)
        : [],
    ),
  );
}

/** Creates a function that returns every match of `brands` on a line. */
export function createBrandFinder(
  brands: Iterable<Brand>,
): (tokens: readonly string[]) => BrandMatch[] {
  const brandsByPrefix = indexByLetterPairs(brands, brand => brand.keys);
  return tokens =>
    tokens.flatMap(
      (token, index) =>
        brandsByPrefix
          .get((token + (tokens[index + 1] ?? '')).slice(0, 2))
          ?.flatMap(createPositionMatcher(tokens, index)) ?? [],
    );
}

const getKnownBrandFinder = createLazyGetter(() =>
  createBrandFinder(getBrandRegistry().brands),
);

/** Returns the known brand that `tokens` most likely have, and the others that share its abbreviation. */
export function findKnownBrands(tokens: readonly string[]): BrandMatch[] {
  const matches = getKnownBrandFinder()(tokens).filter(
    ({cost, isLeading, letterCount}) =>
      cost <=
      (isLeading && letterCount > 3 ? MAX_UNEXPECTED_COST : MAX_LISTED_COST),
  );
  const leadingMatches = matches.filter(({isLeading}) => isLeading);
  const best = selectBestMatch(
    leadingMatches.length > 0 ? leadingMatches : matches,
  );
  return matches.filter(
    match => best && scoreBrandMatch(match) === scoreBrandMatch(best),
  );
}
