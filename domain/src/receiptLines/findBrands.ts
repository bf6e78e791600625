import {forEachInSteps, type Steps} from '../common/steps';
import {appendToIndex} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {getBrandKey, type Brand} from './brands';
import {isNumeric, listTokens} from './lineText';
import {findListedStems, isCommonWord} from './lookUpWord';
import {buildPatternIndex} from './patternIndex';
import {COMPLETE_WORD_COST, findBoundaries} from './segmentWords';
import {
  addShortTextCost,
  alignPattern,
  calculateUnknownCost,
  countLetters,
  JOIN_COST,
  listMisreadings,
  normalizeLetters,
} from './spellingCost';
import {getDistinctiveness} from './productNames';
import {getVocabulary} from './vocabulary';

export interface BrandMatch {
  brand: Brand;
  /** The letters that stand for the brand. */
  text: string;
  spellingCost: number;
  /** `spellingCost` plus the cost of the position. */
  cost: number;
  /** True if only numbers and markers precede the brand. */
  isLeading: boolean;
  remainingText: string;
}

interface PatternEntry {
  pattern: string;
  brand: Brand;
}

interface BrandIndex {
  brandsByKey: Map<string, Brand[]>;
  findPatterns: (prefix: string, maxErrorCount: number) => PatternEntry[];
  maxErrorCount: number;
}

/** An index of `text` at which a brand can start. */
interface Position {
  text: string;
  startIndex: number;
  endIndexes: number[];
  isLeading: boolean;
}

const INNER_POSITION_COST = 2.5;
/** The cost of initials that are not listed as the brand's usual abbreviation. */
const GUESSED_KEY_COST = 2.5;
const MAX_COST_PER_LETTER = 2.2;
/** A match must be this much cheaper than an unknown word. */
const MIN_GAIN = 3.3;
const MAX_KEY_LENGTH = 32;
const MIN_JOINED_LENGTH = 7;
const SYLLABLE_START_PATTERN = /[^aeiou\d](?=[hlr]?[aeiou].)/g;
const PREFIX_LENGTH = 3;

function isMarker(token: string): boolean {
  return (
    isNumeric(token) ||
    token.length === 1 ||
    findListedStems(token).some(stem => getVocabulary().markers.has(stem))
  );
}

/** Returns how much likelier the letters of a match are as its brand than as an unknown word. */
export function calculateGain({text, cost}: BrandMatch): number {
  return calculateUnknownCost(text) - cost;
}

/** Counts the tokens of `text` that are common words, and not those of `brand`: "GOLD" is not Goldfish, nor "FRENCH" French's. */
function countOtherWords(text: string, brand: Brand): number {
  const tokens = text.split(' ');
  const isName =
    tokens.length > 1 || brand.patterns.includes(normalizeLetters(text));
  return tokens.filter(
    token =>
      isCommonWord(token) && !(isName && brand.stems.includes(stemWord(token))),
  ).length;
}

/** Returns the initials of a brand's words or, for a name such as "Darigold", of its first and another syllable. */
export function listInitials({patterns: [pattern = '']}: Brand): string[] {
  return pattern.includes(' ')
    ? [pattern.replace(/(\S)\S* ?/g, '$1')]
    : (pattern.slice(2).match(SYLLABLE_START_PATTERN) ?? []).map(
        letter => pattern.charAt(0) + letter,
      );
}

/** Returns the brand's initials, a surname such as "Scudder" and, since a store brand is on many lines, the misreadings of its usual ones. */
function listGuessedKeys(brand: Brand): string[] {
  const {
    patterns: [pattern = ''],
    keys,
    kind,
  } = brand;
  return [
    ...listInitials(brand),
    ...pattern
      .split(' ')
      .slice(1)
      .filter(
        word =>
          word.length > 4 &&
          getDistinctiveness(stemWord(word)) > 0 &&
          !getVocabulary().genericBrandWords.has(stemWord(word)),
      )
      .map(word => getBrandKey([word])),
    ...keys
      .filter(key => kind === 'store' && key.length <= 3)
      .flatMap(listMisreadings),
  ];
}

function createMatch(
  {text, startIndex, isLeading}: Position,
  endIndex: number,
  brand: Brand,
  spellingCost: number,
): BrandMatch {
  const brandText = text.slice(startIndex, endIndex);
  // Inside a line, two or three letters more likely abbreviate the product.
  const positionCost =
    brandText.length > 3
      ? Math.min(INNER_POSITION_COST, 1 + spellingCost)
      : 2 * INNER_POSITION_COST;
  return {
    brand,
    text: brandText,
    spellingCost,
    cost:
      spellingCost +
      (isLeading ? 0 : positionCost) +
      ((text[endIndex] ?? ' ') === ' ' ? 0 : JOIN_COST),
    isLeading,
    remainingText:
      `${text.slice(0, startIndex).trim()} ${text.slice(endIndex).trim()}`.trim(),
  };
}

function getKeyCost(text: string, key: string, brand: Brand): number {
  // Separate letters had an ampersand between them: "M&M" is not Member's Mark.
  if (
    !brand.keys.includes(key) ||
    (/^\D \D$/.test(text) && !brand.name.includes('&'))
  ) {
    return GUESSED_KEY_COST;
  }
  return key === brand.keys[0] && !text.includes(' ')
    ? COMPLETE_WORD_COST * countOtherWords(text, brand)
    : 0;
}

/** Finds the brands whose name or usual abbreviation is at `position`. */
function findKeyMatches(
  position: Position,
  {brandsByKey}: BrandIndex,
): BrandMatch[] {
  return position.endIndexes.flatMap(endIndex => {
    const text = position.text.slice(position.startIndex, endIndex);
    const key = getBrandKey(text.split(' '));
    return (brandsByKey.get(key) ?? []).map(brand =>
      createMatch(position, endIndex, brand, getKeyCost(text, key, brand)),
    );
  });
}

/** True if each word of a longer name is spelled out or has its usual abbreviation: "BUD LT". */
function isUsualAbbreviation(text: string, {stems}: Brand): boolean {
  const tokens = text.split(' ');
  return (
    stems.length > 1 &&
    tokens.length === stems.length &&
    tokens.every((token, index) =>
      [stemWord(token), ...findListedStems(token)].includes(stems[index]!),
    )
  );
}

/** Finds the brands of which any other abbreviation is at `position`. */
function findPatternMatches(
  position: Position,
  {findPatterns, maxErrorCount}: BrandIndex,
): BrandMatch[] {
  const {startIndex, endIndexes} = position;
  const letters = normalizeLetters(position.text);
  const prefixErrorCount = Math.sign(maxErrorCount);
  const prefix = letters
    .slice(
      startIndex,
      Math.max(
        endIndexes[0] ?? 0,
        startIndex + PREFIX_LENGTH + prefixErrorCount,
      ),
    )
    .replace(/ /g, '');
  const matches: BrandMatch[] = [];
  for (const {pattern, brand} of findPatterns(prefix, prefixErrorCount)) {
    alignPattern(letters, startIndex, pattern, maxErrorCount).forEach(
      (cost, endIndex) => {
        if (
          endIndexes.includes(endIndex) &&
          cost <= MAX_COST_PER_LETTER * (endIndex - startIndex)
        ) {
          const text = position.text.slice(startIndex, endIndex);
          const spellingCost =
            addShortTextCost(
              isUsualAbbreviation(text, brand) ? Math.min(cost, 1) : cost,
              countLetters(text),
            ) +
            COMPLETE_WORD_COST * countOtherWords(text, brand);
          matches.push(createMatch(position, endIndex, brand, spellingCost));
        }
      },
    );
  }
  return matches;
}

function listPositions(text: string, mayBeMisread: boolean): Position[] {
  const tokens = listTokens(text);
  const boundaries = [...findBoundaries(text)].filter(
    index => text[index - 1] !== ' ',
  );
  const firstWordIndex = tokens.findIndex(({token}) => !isMarker(token));
  return tokens.flatMap(({token, startIndex}, tokenIndex) => {
    const isLeading = firstWordIndex < 0 || tokenIndex <= firstWordIndex;
    const createPosition = (index: number, minLength: number): Position => ({
      text,
      startIndex: index,
      isLeading,
      endIndexes: boundaries.filter(
        endIndex =>
          endIndex >= index + minLength &&
          endIndex <= index + MAX_KEY_LENGTH &&
          (isLeading || (text[endIndex] ?? ' ') === ' '),
      ),
    });
    // OCR joins a tax letter or a margin mark to the first word.
    const mayHaveStrayLetter =
      isLeading &&
      mayBeMisread &&
      token.length > 1 &&
      boundaries.includes(startIndex + 1);
    // A long name can be joined to its variety: "MULTICHEERIO".
    const innerIndexes = boundaries.filter(
      index =>
        index > startIndex + 2 &&
        index <= startIndex + token.length - MIN_JOINED_LENGTH,
    );
    return [
      createPosition(startIndex, 2),
      ...innerIndexes.map(index => ({
        text,
        startIndex: index,
        isLeading: false,
        endIndexes: [startIndex + token.length],
      })),
      ...(mayHaveStrayLetter ? [createPosition(startIndex + 1, 5)] : []),
    ];
  });
}

/**
 * Builds a function that returns the ways in which a text can name one of `brands`, likeliest first.
 * A positive `maxErrorCount` suits only expected brands: among all known ones, some would fit by chance.
 */
export function* buildBrandFinder(
  brands: readonly Brand[],
  maxErrorCount: number,
): Steps<(text: string) => BrandMatch[]> {
  const isTolerant = maxErrorCount > 0;
  const entries: PatternEntry[] = [];
  const brandsByKey = new Map<string, Brand[]>();
  yield* forEachInSteps(brands, brand => {
    brand.patterns.forEach(pattern => entries.push({pattern, brand}));
    new Set(
      brand.keys.concat(isTolerant ? listGuessedKeys(brand) : []),
    ).forEach(key => appendToIndex(brandsByKey, key, brand));
  });
  const index = {
    brandsByKey,
    maxErrorCount,
    findPatterns: yield* buildPatternIndex(entries),
  };
  return text =>
    listPositions(text, isTolerant)
      .flatMap(position => [
        ...findKeyMatches(position, index),
        ...(position.isLeading || isTolerant
          ? findPatternMatches(position, index)
          : []),
      ])
      .map(match => ({match, gain: calculateGain(match)}))
      .filter(({gain}) => gain >= MIN_GAIN)
      .sort((left, right) => right.gain - left.gain)
      .map(({match}) => match);
}
