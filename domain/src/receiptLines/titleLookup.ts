import {createSteppedGetter, forEachInSteps, type Steps} from '../common/steps';
import {appendToIndex} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {tokenizeText} from '../groceries/tokens';
import type {Brand} from './brands';
import {isNumeric} from './lineText';
import type {ClaimableOffer} from './offerMatch';
import {buildPatternIndex} from './patternIndex';
import type {ProductReading} from './readProduct';
import {alignPattern, normalizeLetters} from './spellingCost';
import {findTitleRange} from './titleRanges';
import {listWordStems} from './titleWords';
import {getVocabulary, listNameStems} from './vocabulary';

export type TitleLookup = (
  product: ProductReading,
) => Steps<readonly ClaimableOffer[]>;

interface IndexedTitle {
  offer: ClaimableOffer;
  stemCount: number;
}

/** Bounds the work per line and brand. */
export const MAX_COMPARED_COUNT = 30;
/** So few offers are compared without an index. */
const MAX_UNINDEXED_COUNT = 8;
const MIN_TYPE_PROBABILITY = 0.05;

/** Returns the stems that describe a title's product, and the others that a matching line can have. */
function listTitleStems(
  title: string,
  brand: Brand | null,
): {stems: string[]; relatedStems: string[]} {
  const {neutralWords, namesByLastStem} = getVocabulary();
  const tokens = tokenizeText(title);
  const stems = [...new Set(listWordStems(tokens))].filter(
    stem =>
      !isNumeric(stem) &&
      (!neutralWords.has(stem) || namesByLastStem.has(stem)) &&
      !brand?.stems.includes(stem),
  );
  const rangeStems = (findTitleRange(tokens, brand)?.types ?? []).map(
    type => type.stems[type.stems.length - 1]!,
  );
  // A title can split a name: "Corn Starch".
  const joinedStems = stems
    .slice(1)
    .map((stem, index) => stems[index] + stem)
    .filter(stem => namesByLastStem.has(stem));
  return {stems, relatedStems: rangeStems.concat(joinedStems)};
}

/** Returns the stems that the title of a matching offer can share with `product`. */
function listLineStems({words, types, estimate}: ProductReading): string[] {
  const likelyTypes = [...estimate.probabilities].flatMap(([type, value]) =>
    value >= MIN_TYPE_PROBABILITY ? type : [],
  );
  return [
    ...words.flatMap(({text, stems, expansions}) => [
      stemWord(text),
      ...stems,
      ...expansions.slice(0, 3).map(({stem}) => stem),
    ]),
    ...[...new Set(types.concat(likelyTypes))]
      .flatMap(type => [type, ...type.ancestors])
      .flatMap(type => [
        type,
        ...type.groups,
        ...(getVocabulary().groupsByType.get(type) ?? []),
      ])
      .flatMap(listNameStems),
  ];
}

/**
 * Creates a function that returns all `offers` of `brand` or, if there are more than
 * MAX_UNINDEXED_COUNT, those whose titles have the most words in common with a product.
 */
export function createTitleLookup(
  offers: readonly ClaimableOffer[],
  brand: Brand | null,
): TitleLookup {
  const getIndex = createSteppedGetter(function* () {
    const titlesByStem = new Map<string, IndexedTitle[]>();
    yield* forEachInSteps(offers, offer => {
      const {stems, relatedStems} = listTitleStems(offer.title, brand);
      const title = {offer, stemCount: stems.length};
      // An offer for any product of the brand has the empty stem.
      new Set([...(stems.length > 0 ? stems : ['']), ...relatedStems]).forEach(
        stem => appendToIndex(titlesByStem, stem, title),
      );
    });
    const unlistedStems = [...titlesByStem.keys()].filter(
      stem => !getVocabulary().allWords.has(stem),
    );
    return {
      titlesByStem,
      findPatterns: yield* buildPatternIndex(
        unlistedStems.map(pattern => ({pattern})),
      ),
    };
  });
  return function* (product) {
    if (offers.length <= MAX_UNINDEXED_COUNT) {
      return offers;
    }
    const {titlesByStem, findPatterns} = yield* getIndex.prepare();
    const unlistedStems = product.words
      .filter(({text, spellingCost}) => text.length > 3 && spellingCost > 0)
      .map(({text}) => normalizeLetters(text))
      .flatMap(letters =>
        findPatterns(letters, 1)
          .map(({pattern}) => pattern)
          .filter(stem =>
            alignPattern(letters, 0, stem, 1).has(letters.length),
          ),
      );
    // The number of shared stems less the number of the title's other stems.
    const scores = new Map<ClaimableOffer, number>();
    new Set(['', ...listLineStems(product), ...unlistedStems]).forEach(stem =>
      titlesByStem
        .get(stem)
        ?.forEach(({offer, stemCount}) =>
          scores.set(offer, (scores.get(offer) ?? -stemCount) + 2),
        ),
    );
    return [...scores]
      .sort(
        ([left, leftScore], [right, rightScore]) =>
          rightScore - leftScore || (left.id < right.id ? -1 : 1),
      )
      .slice(0, MAX_COMPARED_COUNT)
      .map(([offer]) => offer);
  };
}
