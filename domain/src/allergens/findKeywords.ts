import {takeWhile} from 'es-toolkit/array/takeWhile';
import {createSteppedGetter, type Steps} from '../common';
import {ALLERGENS, type AllergenId} from './allergen';
import {isIngredientWord, type Item, splitItems} from './items';
import {
  createPhraseIndex,
  findPhrases,
  type PhraseIndex,
  type PhraseMatch,
  splitList,
} from './phraseIndex';
import {countSublistItems} from './sublists';
import {continuesPhrase, type Token, type TokenSpan} from './tokenize';
import {VOCABULARIES} from './vocabulary';

const PHRASE_KINDS = [
  'keywords',
  'possibleKeywords',
  'dishes',
  'ambiguousWords',
  'exclusions',
] as const;
/** The number of listed ingredients that replaces a match of each kind. */
const MIN_SUBLIST_ITEM_COUNTS: Partial<Record<PhraseMeaning['kind'], number>> =
  {dishes: 2, ambiguousWords: 1};
const COMPLEMENT_WORDS = ['of', 'de', 'd', 'sans', 'sin'];

interface PhraseMeaning {
  allergenId: AllergenId;
  kind: (typeof PHRASE_KINDS)[number];
}

interface KeywordIndex {
  phrases: PhraseIndex<PhraseMeaning>;
  roots: {root: string; value: PhraseMeaning}[];
}

export interface KeywordMatch extends TokenSpan {
  allergenId: AllergenId;
  isCertain: boolean;
  /** True if the match only prevents `none_listed`. */
  isAmbiguous: boolean;
}

export const getKeywordIndex = createSteppedGetter(
  function* (): Steps<KeywordIndex> {
    return {
      phrases: yield* createPhraseIndex(
        ALLERGENS.flatMap(({id}) =>
          PHRASE_KINDS.map((kind): [string | undefined, PhraseMeaning] => [
            VOCABULARIES[id][kind],
            {allergenId: id, kind},
          ]),
        ),
      ),
      roots: ALLERGENS.flatMap(({id}) =>
        splitList(VOCABULARIES[id].roots).map(root => ({
          root,
          value: {allergenId: id, kind: 'keywords'},
        })),
      ),
    };
  },
);

function hasSublist(
  tokens: Token[],
  {value, endIndex}: PhraseMatch<PhraseMeaning>,
): boolean {
  const minItemCount = MIN_SUBLIST_ITEM_COUNTS[value.kind];
  return (
    minItemCount !== undefined &&
    countSublistItems(tokens, endIndex) >= minItemCount
  );
}

function containsSpan(outer: TokenSpan, inner: TokenSpan): boolean {
  return (
    outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex
  );
}

/** Returns whether the words of `span` can be separate ingredients that lack commas, as in "Coconut Milk Sugar". */
function isInUnpunctuatedList(span: TokenSpan, items: Item[]): boolean {
  const item = items.find(candidate => containsSpan(candidate, span));
  if (!item || span.endIndex - span.startIndex === 1) {
    return false;
  }
  const {words, startIndex} = item;
  return (
    takeWhile(
      words.slice(span.endIndex - startIndex),
      word => !COMPLEMENT_WORDS.includes(word),
    ).some(isIngredientWord) ||
    words.slice(0, span.startIndex - startIndex).filter(isIngredientWord)
      .length > 1
  );
}

/** Returns the vocabulary matches that lie inside no exclusion of the same allergen. */
export function findKeywords(tokens: Token[]): KeywordMatch[] {
  const {phrases, roots} = getKeywordIndex();
  const rootMatches = tokens.flatMap(({word, misspelling = word}, index) =>
    roots
      .filter(({root}) => word.includes(root) || misspelling.includes(root))
      .map(({root, value}) => ({
        startIndex: index,
        endIndex: index + 1,
        value,
        isGuess: !misspelling.includes(root),
      })),
  );
  const phraseMatches = findPhrases(tokens, phrases).map(match => ({
    ...match,
    isGuess: tokens
      .slice(match.startIndex, match.endIndex)
      .some(({misspelling}) => misspelling),
  }));
  const matches = [...phraseMatches, ...rootMatches];
  // "Coconut" and "milk" on separate lines can be two ingredients.
  const exclusions = matches.filter(
    ({value, startIndex, endIndex}) =>
      value.kind === 'exclusions' &&
      tokens.slice(startIndex + 1, endIndex).every(continuesPhrase),
  );
  const items = splitItems(tokens);
  return matches.flatMap(match => {
    const {
      value: {allergenId, kind},
      startIndex,
      endIndex,
      isGuess,
    } = match;
    if (kind === 'exclusions' || hasSublist(tokens, match)) {
      return [];
    }
    const exclusion = exclusions.find(
      candidate =>
        candidate.value.allergenId === allergenId &&
        containsSpan(candidate, match),
    );
    if (
      exclusion &&
      (kind !== 'keywords' || !isInUnpunctuatedList(exclusion, items))
    ) {
      return [];
    }
    const isAmbiguous = kind === 'ambiguousWords' || exclusion !== undefined;
    return {
      allergenId,
      isCertain: kind === 'keywords' && !isGuess && !isAmbiguous,
      isAmbiguous,
      startIndex,
      endIndex,
    };
  });
}
