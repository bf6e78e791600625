import type {Cue} from './cues';
import {splitList} from './phraseIndex';
import {
  continuesPhrase,
  isSentenceBoundary,
  type Token,
  type TokenSpan,
} from './tokenize';

/** Maps a token index to the `endIndex` of the longest allergen keyword that starts there. */
type KeywordEndIndexes = Map<number, number>;

const DISJUNCTIONS = ['or', 'nor', 'ou', 'ni', 'o'];
const CONJUNCTIONS = [...DISJUNCTIONS, 'and', 'et', 'y'];
const PARTITIVES = ['de', 'd'];
const CONTRAST_WORDS = splitList(
  'but, except, than, with, only, just, mais, sauf, avec, pero, excepto, con',
);
const SUBJECT_WORDS = splitList(
  'this, product, it, is, does, doesn, ce, produit, ne, este, producto',
);
/** As in "eggs free range" and "milk free from hormones". */
const WORDS_BOUND_TO_FREE = splitList(
  'range, ranging, run, running, roaming, trade, flow, flowing, fatty, amino, from, of',
);

/** Returns whether "free" at `index` negates the keyword before it. */
function isFreeSuffix(tokens: Token[], index: number): boolean {
  const nextToken = tokens[index + 1];
  return (
    tokens[index]?.word === 'free' &&
    continuesPhrase(tokens[index]) &&
    !(
      continuesPhrase(nextToken) &&
      WORDS_BOUND_TO_FREE.includes(nextToken?.word ?? '')
    )
  );
}

/** Returns whether `tokens[index]` starts its sentence, apart from a subject such as "this product". */
function startsStatement(tokens: Token[], index: number): boolean {
  let startIndex = index;
  while (
    !isSentenceBoundary(tokens, startIndex) &&
    SUBJECT_WORDS.includes(tokens[startIndex - 1]?.word ?? '')
  ) {
    startIndex--;
  }
  return isSentenceBoundary(tokens, startIndex);
}

/** Splits the list in `span`, which ends with its sentence or with the item after a conjunction. */
function parseList(
  tokens: Token[],
  span: TokenSpan,
): {items: TokenSpan[]; conjunction?: string} {
  const items: TokenSpan[] = [];
  let conjunction: string | undefined;
  let item: TokenSpan | undefined;
  for (const [offset, {word, separator}] of tokens
    .slice(span.startIndex, span.endIndex)
    .entries()) {
    const index = span.startIndex + offset;
    const isAfterComma = separator.includes(',');
    if (
      isSentenceBoundary(tokens, index) ||
      /[;()[\]\n]/.test(separator) ||
      (offset > 0 && separator.includes(':')) ||
      CONTRAST_WORDS.includes(word)
    ) {
      break;
    }
    if (CONJUNCTIONS.includes(word)) {
      conjunction ??= word;
      item = undefined;
    } else if (conjunction && isAfterComma) {
      break;
    } else if (item && !isAfterComma && !/[&/]/.test(separator)) {
      item.endIndex = index + 1;
    } else if (PARTITIVES.includes(word)) {
      item = undefined;
    } else {
      item = {startIndex: index, endIndex: index + 1};
      items.push(item);
    }
  }
  return {items, conjunction};
}

/**
 * Returns the keywords that `cue` negates. Ingredients are also separated by commas, so a negation
 * extends over a list only where the wording rules out a list of ingredients.
 */
function findCueScope(
  tokens: Token[],
  cue: Cue,
  limitIndex: number,
  keywordEndIndexes: KeywordEndIndexes,
): TokenSpan[] {
  const {items, conjunction = ''} = parseList(tokens, {
    startIndex: cue.endIndex,
    endIndex: limitIndex,
  });
  const keywordItems = items.filter(
    item => keywordEndIndexes.get(item.startIndex) === item.endIndex,
  );
  const hasOnlyKeywords = keywordItems.length === items.length;
  const isDisjunction = DISJUNCTIONS.includes(conjunction);
  const isStatement =
    cue.value === 'listNegation' && startsStatement(tokens, cue.startIndex);
  const isListNegated = isStatement
    ? hasOnlyKeywords || isDisjunction
    : hasOnlyKeywords && isDisjunction;

  const adjacentEndIndex =
    continuesPhrase(tokens[cue.endIndex]) &&
    keywordEndIndexes.get(cue.endIndex);
  return [
    ...(adjacentEndIndex
      ? [{startIndex: cue.endIndex, endIndex: adjacentEndIndex}]
      : []),
    ...(isListNegated ? keywordItems : []),
  ];
}

/** Returns, per token, whether it belongs to a keyword that the text declares absent. */
export function markNegatedTokens(
  tokens: Token[],
  keywords: TokenSpan[],
  cues: Cue[],
): boolean[] {
  const keywordEndIndexes: KeywordEndIndexes = new Map();
  for (const {startIndex, endIndex} of keywords) {
    keywordEndIndexes.set(
      startIndex,
      Math.max(endIndex, keywordEndIndexes.get(startIndex) ?? 0),
    );
  }
  const negatedSpans = [
    ...keywords.filter(({endIndex}) => isFreeSuffix(tokens, endIndex)),
    ...cues.flatMap((cue, cueIndex) =>
      cue.value === 'negation' || cue.value === 'listNegation'
        ? findCueScope(
            tokens,
            cue,
            cues[cueIndex + 1]?.startIndex ?? tokens.length,
            keywordEndIndexes,
          )
        : [],
    ),
  ];
  const isNegated = tokens.map(() => false);
  negatedSpans.forEach(({startIndex, endIndex}) =>
    isNegated.fill(true, startIndex, endIndex),
  );
  return isNegated;
}
