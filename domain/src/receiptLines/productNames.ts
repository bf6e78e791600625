import {sumBy} from 'es-toolkit/math/sumBy';
import {isNumeric} from './lineText';
import type {LineWord} from './lookUpWord';
import {getVocabulary} from './vocabulary';

const MAX_COST_PER_LETTER = 0.6;
export const MIN_NAME_LENGTH = 3;

/** Returns 1 for a stem outside the vocabulary, 0.5 for one that neither names nor describes a type, and 0 for any other. */
export function getDistinctiveness(stem: string): number {
  const {allWords, adjectives, nameStems, frequentWords, origins, otherNouns} =
    getVocabulary();
  if (
    isNumeric(stem) ||
    [adjectives, nameStems, frequentWords, origins, otherNouns].some(stems =>
      stems.has(stem),
    )
  ) {
    return 0;
  }
  return allWords.has(stem) ? 0.5 : 1;
}

/** Sums the distinctiveness of the title's stems that `words` spell clearly. The result is 1 for the name of a product line, and no higher. */
export function scoreSharedName(words: readonly LineWord[]): number {
  return Math.min(
    1,
    sumBy(words, ({text, expansions}) => {
      const expansion = expansions.find(({isExpected}) => isExpected);
      return expansion &&
        text.length >= MIN_NAME_LENGTH &&
        expansion.spellingCost <= MAX_COST_PER_LETTER * text.length
        ? getDistinctiveness(expansion.stem)
        : 0;
    }),
  );
}
