import {createSteppedGetter, type Steps} from '../common';
import {ALLERGENS, type AllergenId} from './allergen';
import {
  createPhraseIndex,
  findPhrases,
  type PhraseIndex,
  splitList,
} from './phraseIndex';
import {continuesPhrase, type Token, type TokenSpan} from './tokenize';
import {VOCABULARIES} from './vocabulary';

const PHRASE_KINDS = [
  'keywords',
  'possibleKeywords',
  'dishes',
  'exclusions',
] as const;
const SUBLIST_LOOKAHEAD_TOKEN_COUNT = 16;
const MAX_SUBLIST_LOOKAHEAD_LENGTH = 200;
/** The rest of a dish's name and its percentage, then a bracket or colon and two ingredients. */
const SUBLIST_PATTERN =
  /^([^,;([:]|,(?=\d)|\([\d\s.,%]+\))*[([:][^)\]]*[a-z][^)\]]*,/;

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

function hasSublist(tokens: Token[], endIndex: number): boolean {
  return SUBLIST_PATTERN.test(
    tokens
      .slice(endIndex, endIndex + SUBLIST_LOOKAHEAD_TOKEN_COUNT)
      .map(({separator, word}) => separator + word)
      .join('')
      .slice(0, MAX_SUBLIST_LOOKAHEAD_LENGTH),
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
  return matches
    .filter(
      ({value, startIndex, endIndex}) =>
        value.kind !== 'exclusions' &&
        !(value.kind === 'dishes' && hasSublist(tokens, endIndex)) &&
        !exclusions.some(
          exclusion =>
            exclusion.value.allergenId === value.allergenId &&
            exclusion.startIndex <= startIndex &&
            exclusion.endIndex >= endIndex,
        ),
    )
    .map(({value, startIndex, endIndex, isGuess}) => ({
      allergenId: value.allergenId,
      isCertain: value.kind === 'keywords' && !isGuess,
      startIndex,
      endIndex,
    }));
}
