import {ALLERGENS, type AllergenId} from './allergen';
import {
  createPhraseIndex,
  findPhrases,
  type PhraseIndex,
  splitList,
} from './phraseIndex';
import {continuesPhrase, type Token, type TokenSpan} from './tokenize';
import {VOCABULARIES} from './vocabulary';

const PHRASE_KINDS = ['keywords', 'possibleKeywords', 'exclusions'] as const;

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

let keywordIndex: KeywordIndex | undefined;

function getKeywordIndex(): KeywordIndex {
  keywordIndex ??= {
    phrases: createPhraseIndex(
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
  return keywordIndex;
}

/** Returns the vocabulary matches that lie inside no exclusion of the same allergen. */
export function findKeywords(tokens: Token[]): KeywordMatch[] {
  const {phrases, roots} = getKeywordIndex();
  const rootMatches = tokens.flatMap(({word}, index) =>
    roots
      .filter(({root}) => word.includes(root))
      .map(({value}) => ({startIndex: index, endIndex: index + 1, value})),
  );
  const matches = [...findPhrases(tokens, phrases), ...rootMatches];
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
        !exclusions.some(
          exclusion =>
            exclusion.value.allergenId === value.allergenId &&
            exclusion.startIndex <= startIndex &&
            exclusion.endIndex >= endIndex,
        ),
    )
    .map(({value, startIndex, endIndex}) => ({
      allergenId: value.allergenId,
      isCertain: value.kind === 'keywords',
      startIndex,
      endIndex,
    }));
}
