import {memoizeByKey} from '../groceries/collections';
import {
  isNumeric,
  LINE_CACHE_SIZE,
  listTokens,
  type TextRange,
} from './lineText';
import {
  createExpansion,
  createWord,
  findListedStems,
  isCommonWord,
  isCompleteWord,
  isPluralWord,
  lookUpToken,
  lookUpWord,
  MAX_CLEAR_COST,
  type Expansion,
  type LineWord,
} from './lookUpWord';
import {
  addShortTextCost,
  alignPattern,
  calculateUnknownCost,
  countLetters,
  getMaxErrorCount,
  JOIN_COST,
  normalizeLetters,
  SPLIT_COST,
} from './spellingCost';
import {getVocabulary} from './vocabulary';

export interface Segmentation {
  words: LineWord[];
  cost: number;
}

/** One reading of a part of the text. */
type Segment = TextRange & Segmentation;

/** The cost of a stem that the offer's title has. */
const EXPECTED_STEM_COST = 2.2;
/** The cost of an abbreviation that happens to spell another word. */
export const COMPLETE_WORD_COST = 4.5;
const TRUNCATED_WORD_COST = 2.5;
const MIN_TRUNCATED_COUNT = 3;
const LAST_LETTER_COST = 3;
const PHRASE_COST = 7;
/** Below the cost of one stem, so that "ZERO" reads as the whole of an expected "zero sugar". */
const EXPECTED_PHRASE_COST = EXPECTED_STEM_COST - 0.1;
const INITIALS_COST = 6.2;
/** "RR", or "F G" where the line had an ampersand. */
const INITIALS_PATTERN = /\b(?:[a-z] [a-z]|[a-z]{2,4})\b/g;
const MAX_PART_COST = 3.2;
const MIN_JOINED_LENGTH = 5;
const MIN_COMPOSITE_LENGTH = 8;
const MAX_PREFIX_LENGTH = 4;

function createSegment(startIndex: number, word: LineWord): Segment {
  return {
    startIndex,
    endIndex: startIndex + word.text.length,
    words: [word],
    cost: word.cost,
  };
}

/** Returns the readings of `token` and, unless it is clearly one word, those of its parts. */
const getTokenSegments = memoizeByKey((token): Segment[] => {
  const word = lookUpToken(token);
  const segments = [createSegment(0, word)];
  if (token.length < MIN_JOINED_LENGTH || word.spellingCost <= MAX_CLEAR_COST) {
    return segments;
  }
  const startIndexes = new Set([0]);
  const addSegment = (startIndex: number, endIndex?: number): void => {
    segments.push(
      createSegment(startIndex, lookUpWord(token.slice(startIndex, endIndex))),
    );
  };
  // A long token can start with an unknown brand and end in a cut-off word.
  const hasUnknownParts =
    token.length >= MIN_COMPOSITE_LENGTH && word.stems.length === 0;
  for (let index = 1; index <= MAX_PREFIX_LENGTH && hasUnknownParts; index++) {
    addSegment(0, index);
    startIndexes.add(index);
  }
  for (let startIndex = 0; startIndex < token.length; startIndex++) {
    if (hasUnknownParts && startIndexes.has(startIndex)) {
      addSegment(startIndex);
    }
    for (
      let endIndex = startIndex + 2;
      endIndex <= token.length && startIndexes.has(startIndex);
      endIndex++
    ) {
      const text = token.slice(startIndex, endIndex);
      if (hasUnknownParts && getVocabulary().phrasesByAbbreviation.has(text)) {
        segments.push(...listPhraseSegments(text, {startIndex, endIndex}, []));
        startIndexes.add(endIndex);
      }
      if (text.length === 2 && findListedStems(text).length === 0) {
        continue;
      }
      const part = lookUpWord(text);
      if (part.spellingCost <= MAX_PART_COST) {
        addSegment(startIndex, endIndex);
        startIndexes.add(endIndex);
      } else if (part.expansions.length === 0) {
        break;
      }
    }
  }
  return segments;
});

function listTokenSegments(token: string, offset: number): Segment[] {
  return token === ''
    ? []
    : getTokenSegments(token).map(segment => ({
        ...segment,
        startIndex: segment.startIndex + offset,
        endIndex: segment.endIndex + offset,
      }));
}

function createExpectedExpansion(
  stem: string,
  spellingCost: number,
): Expansion {
  return {
    stem,
    spellingCost,
    cost: spellingCost + EXPECTED_STEM_COST,
    isExpected: true,
  };
}

/** Reads a token such as "pb" as the words of its phrase. */
function listPhraseSegments(
  token: string,
  range: TextRange,
  expectedStems: readonly string[],
): Segment[] {
  return (getVocabulary().phrasesByAbbreviation.get(token) ?? []).map(stems => {
    const isExpected = stems.every(stem => expectedStems.includes(stem));
    return {
      ...range,
      cost: isExpected ? EXPECTED_PHRASE_COST : PHRASE_COST,
      words: stems.map(stem => ({
        ...createWord(stem, [
          (expectedStems.includes(stem)
            ? createExpectedExpansion
            : createExpansion)(stem, 0),
        ]),
        text: token,
      })),
    };
  });
}

/** Reads a token as the initials of consecutive `expectedStems`: "RR" for "Ready Rice". */
function listInitialSegments(
  text: string,
  expectedStems: readonly string[],
): Segment[] {
  const initials = expectedStems.map(stem => stem.charAt(0)).join('');
  return [...text.matchAll(INITIALS_PATTERN)].flatMap(match => {
    const token = match[0].replace(' ', '');
    const range = {
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    };
    const index = initials.indexOf(normalizeLetters(token));
    return index < 0
      ? []
      : {
          ...range,
          cost: INITIALS_COST,
          words: expectedStems
            .slice(index, index + token.length)
            .map(stem =>
              createWord(token, [
                createExpectedExpansion(stem, LAST_LETTER_COST),
              ]),
            ),
        };
  });
}

function listVocabularySegments(
  text: string,
  expectedStems: readonly string[],
): Segment[] {
  return listTokens(text).flatMap(({token, ...range}, index, tokens) => {
    const segments = [
      ...listTokenSegments(token, range.startIndex),
      ...listPhraseSegments(token, range, expectedStems),
    ];
    // The halves of one word: "oat meal", "garl c".
    const next = tokens[index + 1];
    if (!next || isNumeric(token) || isNumeric(next.token)) {
      return segments;
    }
    const joinedText = token + next.token;
    const joinedRange = {...range, endIndex: next.endIndex};
    if (joinedText.length >= MIN_JOINED_LENGTH) {
      const word = lookUpWord(joinedText);
      if (word.spellingCost <= MAX_CLEAR_COST) {
        segments.push({
          ...joinedRange,
          words: [word],
          cost: word.cost + SPLIT_COST,
        });
      }
    } else if (next.token.length === 1) {
      segments.push(
        ...listPhraseSegments(joinedText, joinedRange, expectedStems),
      );
    }
    return segments;
  });
}

const getOwnSegments = memoizeByKey(
  text => listVocabularySegments(text, []),
  LINE_CACHE_SIZE,
);

/** Returns the indexes of `text` at which a word can start or end, which are not inside a number or a listed word. */
export function findBoundaries(text: string): Set<number> {
  const boundaries = new Set<number>();
  for (const {token, startIndex, endIndex} of listTokens(text)) {
    const isAtomic =
      token.length < 4 || isNumeric(token) || findListedStems(token).length > 0;
    const step = isAtomic ? token.length : 1;
    for (let index = startIndex; index <= endIndex; index += step) {
      boundaries.add(index);
    }
  }
  return boundaries;
}

/** Returns the cost of `text`, an abbreviation of `stem`, spelling another word. */
function getOtherWordCost(text: string, stem: string): number {
  if (!isCompleteWord(text)) {
    return 0;
  }
  // "CHAR" can be cut from "chardonnay", whereas "GRAPE" is a part of "grapefruit".
  const isTruncation =
    stem.startsWith(text) &&
    stem.length >= text.length + MIN_TRUNCATED_COUNT &&
    !stem.endsWith('less') &&
    !isCommonWord(stem.slice(text.length));
  return isTruncation ? TRUNCATED_WORD_COST : COMPLETE_WORD_COST;
}

/** Returns the parts of `text` that can stand for `stem`. */
function findStemRanges(
  text: string,
  stem: string,
): (TextRange & {spellingCost: number})[] {
  const letters = normalizeLetters(text);
  const boundaries = findBoundaries(text);
  const ranges = getOwnSegments(text).flatMap(
    ({startIndex, endIndex, words}) =>
      words.length === 1
        ? words[0]!.expansions
            .filter(expansion => expansion.stem === stem)
            .map(({spellingCost}) => ({startIndex, endIndex, spellingCost}))
        : [],
  );
  for (const startIndex of isNumeric(stem) ? [] : boundaries) {
    alignPattern(letters, startIndex, stem, getMaxErrorCount(stem)).forEach(
      (cost, endIndex) => {
        const part = text.slice(startIndex, endIndex);
        const letterCount = countLetters(part);
        // A single letter is a word only where the printer cut the line off.
        if (
          boundaries.has(endIndex) &&
          (letterCount > 1 || endIndex === text.length)
        ) {
          const spellingCost =
            addShortTextCost(cost, letterCount) +
            (cost > 0
              ? getOtherWordCost(
                  cost > SPLIT_COST
                    ? part.slice(part.lastIndexOf(' ') + 1)
                    : part,
                  stem,
                )
              : 0);
          if (spellingCost + EXPECTED_STEM_COST < calculateUnknownCost(part)) {
            ranges.push({startIndex, endIndex, spellingCost});
          }
        }
      },
    );
  }
  return ranges;
}

/** Keyed by a stem, a space and a text. Returns the stem's segments, and those of the rest of their tokens. */
const getExpectedSegments = memoizeByKey((key): Segment[] => {
  const stem = key.slice(0, key.indexOf(' '));
  const text = key.slice(stem.length + 1);
  return findStemRanges(text, stem).flatMap(
    ({startIndex, endIndex, spellingCost}) => {
      const part = text.slice(startIndex, endIndex).replace(/ /g, '');
      const word = createWord(part, [
        createExpectedExpansion(stem, spellingCost),
        ...lookUpWord(part).expansions.filter(other => other.stem !== stem),
      ]);
      const prefix = /\S*$/.exec(text.slice(0, startIndex))![0];
      return word.isExpected
        ? [
            {startIndex, endIndex, words: [word], cost: word.cost},
            ...listTokenSegments(prefix, startIndex - prefix.length),
            ...listTokenSegments(
              /\S*/.exec(text.slice(endIndex))![0],
              endIndex,
            ),
          ]
        : [];
    },
  );
});

/** Reads a final letter as the stem that follows the previous word's in `expectedStems`: "LOBSTER T". */
function expandLastLetter(
  words: LineWord[],
  expectedStems: readonly string[],
): LineWord[] {
  const [previous, last] = words.slice(-2);
  if (
    !previous?.isExpected ||
    last?.text.length !== 1 ||
    last.stems.length > 0 ||
    isPluralWord(previous)
  ) {
    return words;
  }
  const stem =
    expectedStems[
      expectedStems.findIndex(other => previous.stems.includes(other)) + 1
    ];
  return stem?.startsWith(normalizeLetters(last.text))
    ? [
        ...words.slice(0, -1),
        createWord(last.text, [
          createExpectedExpansion(stem, LAST_LETTER_COST),
        ]),
      ]
    : words;
}

/**
 * Returns the cheapest reading of `text` as words, which can run together or be split.
 * `expectedStems` are likelier than other stems, so they are recognized in a poorer spelling.
 */
export function segmentWords(
  text: string,
  expectedStems: readonly string[] = [],
): Segmentation {
  const segments = [
    ...expectedStems.flatMap(stem => getExpectedSegments(`${stem} ${text}`)),
    ...(expectedStems.length > 0
      ? [
          ...listInitialSegments(text, expectedStems),
          ...listVocabularySegments(text, expectedStems),
        ]
      : getOwnSegments(text)),
  ].sort((left, right) => left.startIndex - right.startIndex);
  const bestByEndIndex = new Map<number, Segmentation>([
    [0, {words: [], cost: 0}],
  ]);
  for (const {startIndex, endIndex, words, cost} of segments) {
    const hasSpace = text[startIndex - 1] === ' ';
    const previous = bestByEndIndex.get(startIndex - Number(hasSpace));
    const totalCost =
      (previous?.cost ?? Infinity) +
      cost +
      (hasSpace || startIndex === 0 ? 0 : JOIN_COST);
    if (totalCost < (bestByEndIndex.get(endIndex)?.cost ?? Infinity)) {
      bestByEndIndex.set(endIndex, {
        words: previous!.words.concat(words),
        cost: totalCost,
      });
    }
  }
  const {words, cost} = bestByEndIndex.get(text.length)!;
  return {words: expandLastLetter(words, expectedStems), cost};
}
