import {takeWhile} from 'es-toolkit/array/takeWhile';
import {createSteppedGetter, type Steps} from '../common';
import {ALLERGENS, type AllergenId} from './allergen';
import {listElidedPhrases} from './elidedPhrases';
import {isIngredientWord, type Item, splitItems} from './items';
import {
  createPhraseIndex,
  findPhrases,
  type PhraseIndex,
  type PhraseMatch,
  splitList,
} from './phraseIndex';
import {findParentItem, hasOnlyAdditions, listSublistItems} from './sublists';
import {continuesPhrase, type Token, type TokenSpan} from './tokenize';
import {VOCABULARIES} from './vocabulary';

const PHRASE_KINDS = [
  'keywords',
  'possibleKeywords',
  'dishes',
  'ambiguousWords',
  'colorNames',
  'bareWords',
  'exclusions',
] as const;
/** The number of listed ingredients that replaces a match of each kind. */
const MIN_SUBLIST_ITEM_COUNTS: Partial<Record<PhraseMeaning['kind'], number>> =
  {dishes: 2, ambiguousWords: 1, colorNames: 1};
const AMBIGUOUS_KINDS: PhraseMeaning['kind'][] = [
  'ambiguousWords',
  'colorNames',
  'bareWords',
];
const COMPLEMENT_WORDS = ['of', 'de', 'd', 'sans', 'sin'];
/** The functional class, and the E number of caramel color. */
const COLOR_PATTERN = /^(colou?r(ing|ante?|ation)?s?|couleur|150)$/;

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
  if (minItemCount === undefined) {
    return false;
  }
  const items = listSublistItems(tokens, endIndex);
  return items.length >= minItemCount && !hasOnlyAdditions(items);
}

/** Returns whether the label declares `span` as a color, as in "colors (annatto, caramel)" and "caramel (E150d)". */
function isDeclaredColor(
  tokens: Token[],
  items: Item[],
  {startIndex, endIndex}: TokenSpan,
): boolean {
  const parentItem = findParentItem(tokens, items, startIndex);
  const qualifierItem = /^[\s*]*[([]/.test(tokens[endIndex]?.separator ?? '')
    ? items.find(item => item.startIndex === endIndex)
    : undefined;
  return [parentItem, qualifierItem].some(item =>
    item?.words.some(word => COLOR_PATTERN.test(word)),
  );
}

/** Returns whether `span` ends a balsamic vinegar's list, where caramel is permitted only as a color. */
function endsBalsamicList(
  tokens: Token[],
  items: Item[],
  {startIndex, endIndex}: TokenSpan,
): boolean {
  const previousItems = items
    .filter(item => item.endIndex <= startIndex)
    .slice(-2);
  return (
    /^,\s*$/.test(tokens[startIndex]!.separator) &&
    (endIndex === tokens.length ||
      /[.)\]]/.test(tokens[endIndex]!.separator)) &&
    ['must', 'vinegar'].every(word =>
      previousItems.some(({words}) => words.includes(word)),
    )
  );
}

/** Returns whether `span` is a whole item after a comma, with no bracket, colon or E number that specifies it. */
function isBareItem(
  tokens: Token[],
  {startIndex, endIndex}: TokenSpan,
): boolean {
  const [nextToken, secondToken] = tokens.slice(endIndex, endIndex + 2);
  return (
    /^[^([]*,\s*$/.test(tokens[startIndex]!.separator) &&
    (!nextToken ||
      (/^[,.]\s*$/.test(nextToken.separator) &&
        !/^e?\d{3}/.test(nextToken.word + (secondToken?.word ?? ''))))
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

/** Returns the items that form a phrase with an elided noun, as "pea" does in "nuts (pea, cashew)". */
function findElidedKeywords(tokens: Token[], items: Item[]): KeywordMatch[] {
  return listElidedPhrases(tokens, items).flatMap(
    ({item, phrase, isAmbiguous}) =>
      findPhrases(phrase, getKeywordIndex().phrases)
        .filter(
          ({value: {kind}, startIndex, endIndex}) =>
            (kind === 'keywords' || kind === 'possibleKeywords') &&
            startIndex < item.words.length &&
            endIndex > item.words.length,
        )
        .map(({value: {allergenId}}) => ({
          allergenId,
          isCertain: false,
          isAmbiguous,
          startIndex: item.startIndex,
          endIndex: item.endIndex,
        })),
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
  const keywords = matches.flatMap(match => {
    const {
      value: {allergenId, kind},
      startIndex,
      endIndex,
      isGuess,
    } = match;
    if (
      kind === 'exclusions' ||
      hasSublist(tokens, match) ||
      (kind === 'colorNames' &&
        (isDeclaredColor(tokens, items, match) ||
          endsBalsamicList(tokens, items, match))) ||
      (kind === 'bareWords' && !isBareItem(tokens, match))
    ) {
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
    const isAmbiguous =
      AMBIGUOUS_KINDS.includes(kind) || exclusion !== undefined;
    return {
      allergenId,
      isCertain: kind === 'keywords' && !isGuess && !isAmbiguous,
      isAmbiguous,
      startIndex,
      endIndex,
    };
  });
  return [...keywords, ...findElidedKeywords(tokens, items)];
}
