import {distance} from 'fastest-levenshtein';
import {appendToIndex, createLazyGetter, memoizeByKey} from './collections';
import {findSpans} from './phraseSpans';
import {getTaxonomy} from './taxonomy/taxonomy';
import {getWordClasses} from './taxonomy/wordClasses';
import {createToken, type Token} from './tokens';

const MIN_CORRECTED_LENGTH = 4;
const MIN_SUBSTITUTION_LENGTH = 7;
const MIN_TWO_EDIT_LENGTH = 9;

function isKnownWord(token: Token): boolean {
  const {typeWords, brandWords, phrasesByKey} = getTaxonomy();
  return (
    token.isDescriptor ||
    [typeWords, brandWords, phrasesByKey, getWordClasses().dietary].some(
      words => words.has(token.stem),
    )
  );
}

/** Merges the letters that misspellings confuse: vowels, doubled letters and like consonants. */
function getPhoneticKey(stem: string): string {
  return stem
    .replace(/ph/g, 'f')
    .replace(/([cg])h/g, '$1')
    .replace(/[kqsz]/g, 'c')
    .replace(/[aeiouy]/g, 'a')
    .replace(/(.)\1+/g, '$1');
}

function sortLetters(stem: string): string {
  return [...stem].sort().join('');
}

/** Returns a cost for reading `typedStem` as `stem`, or Infinity if it is more likely another word. */
function calculateTypoCost(typedStem: string, stem: string): number {
  const editCount =
    Math.abs(typedStem.length - stem.length) > 2
      ? Infinity
      : distance(typedStem, stem);
  if (editCount > 3) {
    return Infinity;
  }
  const length = Math.max(typedStem.length, stem.length);
  if (editCount === 2 && sortLetters(typedStem) === sortLetters(stem)) {
    return 1;
  }
  if (
    editCount * 3 <= length &&
    getPhoneticKey(typedStem) === getPhoneticKey(stem)
  ) {
    return editCount;
  }
  const isPlausible =
    editCount === 1
      ? stem.length > typedStem.length ||
        typedStem === `${stem}e` ||
        length >= MIN_SUBSTITUTION_LENGTH
      : editCount === 2 && length >= MIN_TWO_EDIT_LENGTH;
  return isPlausible ? editCount + 0.5 : Infinity;
}

/** Creates a function that returns the `stems` of which its argument is a plausible misspelling, closest first. */
export function createCorrectionFinder(
  stems: ReadonlySet<string>,
): (typedStem: string) => string[] {
  // The first letter is never corrected.
  const stemsByInitial = new Map<string, string[]>();
  stems.forEach(stem => appendToIndex(stemsByInitial, stem.charAt(0), stem));
  return memoizeByKey(typedStem =>
    (stemsByInitial.get(typedStem.charAt(0)) ?? [])
      .filter(stem => calculateTypoCost(typedStem, stem) < Infinity)
      .sort(
        (left, right) =>
          calculateTypoCost(typedStem, left) -
          calculateTypoCost(typedStem, right),
      ),
  );
}

export const getTaxonomyCorrectionFinder = createLazyGetter(() => {
  const {typeWords, brandWords, phrasesByKey} = getTaxonomy();
  return createCorrectionFinder(
    new Set([
      ...typeWords.keys(),
      ...getWordClasses().dietary,
      ...brandWords.keys(),
      ...phrasesByKey.keys(),
    ]),
  );
});

/** Returns the length of the phrase that covers `tokens[index]` once it is replaced, or 0. */
function measurePhraseLength(
  tokens: Token[],
  index: number,
  replacement: Token,
): number {
  const span = findSpans(
    tokens.map((token, tokenIndex) =>
      tokenIndex === index ? replacement : token,
    ),
  ).find(({startIndex, endIndex}) => startIndex <= index && index < endIndex);
  return span ? span.endIndex - span.startIndex : 0;
}

/** Replaces each unknown word with the close taxonomy word that completes the longest phrase. */
export function correctSpelling(
  tokens: Token[],
  isProtected: (stem: string) => boolean,
): Token[] {
  return tokens.map((token, index) => {
    if (
      token.stem.length < MIN_CORRECTED_LENGTH ||
      isKnownWord(token) ||
      isProtected(token.stem) ||
      measurePhraseLength(tokens, index, token) > 0
    ) {
      return token;
    }
    const [correction] = getTaxonomyCorrectionFinder()(token.stem)
      .map(stem => createToken(token.word, stem))
      .sort(
        (left, right) =>
          measurePhraseLength(tokens, index, right) -
          measurePhraseLength(tokens, index, left),
      );
    return correction ?? token;
  });
}
