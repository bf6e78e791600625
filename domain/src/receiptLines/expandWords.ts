import {createLazyGetter, memoizeByKey} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {
  createSpellingScorer,
  getShortTextCost,
  indexByLetterPairs,
  MAX_COST,
} from './abbreviationCost';
import {isNumeric, MAX_TOKEN_COUNT} from './lineText';
import {getVocabulary} from './vocabulary';

/** A word of a line, with the stems that it can stand for. */
export interface LineWord {
  text: string;
  costsByStem: ReadonlyMap<string, number>;
  /** The cost of the first of `stems`; Infinity if no stem fits. */
  cost: number;
  /** The likely stems, best first; empty for an unknown word. */
  stems: string[];
  /** True if `stems` are among the expected stems. */
  isExpected: boolean;
}

export const MAX_LIKELY_COST = 1.3;
/** How much costlier than the best reading of a word one may be that its context supports. */
export const CONTEXT_MARGIN = 1.2;
/** The margin of an expected stem, by the length of the word: the shorter it is, the more it can mean. */
const EXPECTATION_MARGINS = [0, 0, 2, CONTEXT_MARGIN];
const MIN_EXPECTATION_MARGIN = 0.6;
const LIKELY_MARGIN = 0.25;
const MAX_PART_COST = 0.9;
const MAX_JOINED_COST = 0.6;
const SPLIT_COST = 0.5;
const PARTS_COST_PER_LETTER = 0.22;
const EXPECTED_PARTS_COST_PER_LETTER = 0.55;
const MAX_PART_COUNT = 4;
const INFLECTION_PATTERN = /^.?(?:ed|ing)$|^[di]$/;

const getStemsByPrefix = createLazyGetter(() =>
  indexByLetterPairs(getVocabulary().allWords, stem => [stem]),
);

function findListedStems(text: string): string[] {
  const {stemsByAbbreviation, allWords} = getVocabulary();
  const stem = stemWord(text);
  const isWord = allWords.has(stem) && (stem.length > 2 || text !== `${stem}s`);
  return [
    ...(stemsByAbbreviation.get(text) ??
      (text.length > 3
        ? stemsByAbbreviation.get(text.replace(/s$/, ''))
        : null) ??
      []),
    ...(isWord ? [stem] : []),
  ];
}

/** True for an adjective, a product's noun or a listed abbreviation. */
export function isCommonWord(text: string): boolean {
  const {adjectives, namesByLastStem, stemsByAbbreviation} = getVocabulary();
  return (
    stemsByAbbreviation.has(text) ||
    findListedStems(text).some(stem => {
      const names = namesByLastStem.get(stem) ?? [];
      return (
        adjectives.has(stem) || names.length > 1 || names[0]?.stems.length === 1
      );
    })
  );
}

/** A complete word stands only for itself and its inflections: "corn" is not "cornbread". */
const getScorer = memoizeByKey((text): ((stem: string) => number) => {
  const textStem = stemWord(text);
  const listedStems = findListedStems(text);
  const isComplete =
    isNumeric(text) || (text.length > 2 && listedStems.includes(textStem));
  const scoreSpelling = createSpellingScorer(text);
  return stem => {
    if (stem === textStem || listedStems.includes(stem)) {
      return 0;
    }
    if (!isComplete) {
      return scoreSpelling(stem) + getShortTextCost(text.length);
    }
    return stem.startsWith(textStem) &&
      INFLECTION_PATTERN.test(stem.slice(textStem.length))
      ? 2 * LIKELY_MARGIN
      : Infinity;
  };
});

function selectBestStems(
  costsByStem: ReadonlyMap<string, number>,
  maxCost: number,
): {cost: number; stems: string[]} {
  const entries = [...costsByStem].sort((left, right) => left[1] - right[1]);
  const cost = entries[0]?.[1] ?? Infinity;
  return {
    cost,
    stems: entries
      .filter(entry => entry[1] <= Math.min(maxCost, cost + LIKELY_MARGIN))
      .map(([stem]) => stem),
  };
}

const lookUpWord = memoizeByKey((text): LineWord => {
  const scoreStem = getScorer(text);
  const costsByStem = new Map(findListedStems(text).map(stem => [stem, 0]));
  getStemsByPrefix()
    .get(text.slice(0, 2).replace(/y/g, 'i'))
    ?.forEach(stem => {
      const cost = scoreStem(stem);
      if (cost <= MAX_COST && stem.length > 2) {
        costsByStem.set(stem, cost);
      }
    });
  return {
    text,
    costsByStem,
    ...selectBestStems(costsByStem, MAX_LIKELY_COST),
    isExpected: false,
  };
});

export function expandWord(
  text: string,
  expectedStems: readonly string[] = [],
): LineWord {
  const word = lookUpWord(text);
  const scoreStem = getScorer(text);
  const maxCost = Math.min(
    MAX_COST,
    word.cost +
      (EXPECTATION_MARGINS[text.length] ??
        Math.max(MIN_EXPECTATION_MARGIN, 1.5 * word.cost)),
  );
  const fittingStems = expectedStems.filter(stem => scoreStem(stem) <= maxCost);
  if (fittingStems.length === 0) {
    return word;
  }
  const costsByStem = new Map(
    fittingStems.map(stem => [stem, scoreStem(stem)]),
  );
  return {
    text,
    costsByStem: new Map([...word.costsByStem, ...costsByStem]),
    ...selectBestStems(costsByStem, maxCost),
    isExpected: true,
  };
}

function sumCosts(words: readonly LineWord[]): number {
  return words.reduce((sum, {cost}) => sum + cost + SPLIT_COST, 0);
}

/** Returns the cheapest reading of `text` as at most `maxPartCount` words, or null. */
function findParts(
  text: string,
  expectedStems: readonly string[],
  maxPartCount: number,
): LineWord[] | null {
  let bestParts: LineWord[] | null = null;
  for (
    let length = text.length;
    length >= (maxPartCount > 1 ? 2 : text.length);
    length--
  ) {
    if (length === text.length - 1) {
      continue;
    }
    const part = expandWord(text.slice(0, length), expectedStems);
    const isPlausible =
      length > 2
        ? part.cost <= (part.isExpected ? MAX_LIKELY_COST : MAX_PART_COST)
        : part.isExpected ||
          (getVocabulary().stemsByAbbreviation.has(part.text) &&
            part.stems.length === 1);
    const otherParts =
      isPlausible &&
      (length === text.length
        ? []
        : findParts(text.slice(length), expectedStems, maxPartCount - 1));
    if (
      otherParts &&
      (!bestParts || sumCosts([part, ...otherParts]) < sumCosts(bestParts))
    ) {
      bestParts = [part, ...otherParts];
    }
  }
  return bestParts;
}

/** Reads a token as one word, as a listed phrase such as "pb", or as words that run together. */
export function expandToken(
  text: string,
  expectedStems: readonly string[] = [],
): LineWord[] {
  const word = expandWord(text, expectedStems);
  const phrase = getVocabulary().phrasesByAbbreviation.get(text);
  if (phrase) {
    const words = phrase
      .split(' ')
      .map(part => expandWord(part, expectedStems));
    return word.isExpected &&
      word.cost <= MAX_LIKELY_COST + LIKELY_MARGIN &&
      !words.some(({isExpected}) => isExpected)
      ? [word]
      : words;
  }
  if (text.length < 5 || word.cost <= MAX_JOINED_COST || isNumeric(text)) {
    return [word];
  }
  const parts = findParts(text, expectedStems, MAX_PART_COUNT);
  // Any unknown name splits into short, inexact parts, so the limit grows with the length.
  const maxCost = Math.min(
    word.cost + SPLIT_COST,
    text.length *
      (parts?.every(part => part.isExpected)
        ? EXPECTED_PARTS_COST_PER_LETTER
        : PARTS_COST_PER_LETTER),
  );
  return parts && sumCosts(parts) < maxCost ? parts : [word];
}

/** True for the halves of one word: "oat meal", "blk bry", "garl c", "b/s". */
function isSplitWord(
  left: string,
  right: string,
  expectedStems: readonly string[],
): boolean {
  const text = left + right;
  if (isNumeric(left) || isNumeric(right)) {
    return false;
  }
  if (text.length < 5) {
    return (
      right.length === 1 && getVocabulary().phrasesByAbbreviation.has(text)
    );
  }
  const {cost, stems} = expandWord(text, expectedStems);
  return (
    cost <= (text.length > 5 ? MAX_JOINED_COST : LIKELY_MARGIN) &&
    // "choc lt" is not "chocolate".
    !(cost > 0 && findListedStems(left).includes(stems[0]!))
  );
}

/** Reads a final letter, as in "APPLE J", as the expected stem that follows the previous word's. */
function completeLastWord(
  words: LineWord[],
  expectedStems: readonly string[],
): LineWord[] {
  const [previousWord, lastWord] = words.slice(-2);
  const stem =
    previousWord?.isExpected &&
    expectedStems[expectedStems.indexOf(previousWord.stems[0]!) + 1];
  return stem && lastWord && !lastWord.isExpected && stem[0] === lastWord.text
    ? [
        ...words.slice(0, -1),
        {
          ...lastWord,
          costsByStem: new Map([[stem, MAX_COST]]),
          cost: MAX_COST,
          stems: [stem],
          isExpected: true,
        },
      ]
    : words;
}

/** Expands the tokens of a line. An abbreviation is read as one of `expectedStems` where it can be. */
export function expandWords(
  tokens: readonly string[],
  expectedStems: readonly string[],
): LineWord[] {
  const words: LineWord[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    const nextToken = tokens[index + 1];
    if (nextToken && isSplitWord(token, nextToken, expectedStems)) {
      words.push(...expandToken(token + nextToken, expectedStems));
      index++;
    } else {
      words.push(...expandToken(token, expectedStems));
    }
  }
  return completeLastWord(words.slice(0, MAX_TOKEN_COUNT), expectedStems);
}
