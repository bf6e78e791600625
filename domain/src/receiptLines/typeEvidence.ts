import {isFood} from '../groceries/departments';
import {getTaxonomy, type ProductType} from '../groceries/taxonomy/taxonomy';
import type {Brand} from './brands';
import {areRelatedTypes} from './brandTypes';
import {compareType, type TypeComparison} from './compareType';
import {sumProbabilities} from './estimateTypes';
import {isNumeric, isPlural} from './lineText';
import {
  findListedStems,
  isCompleteWord,
  type LineWord,
  lookUpToken,
  MAX_CLEAR_COST,
} from './lookUpWord';
import type {ProductFeatures} from './matchWeights';
import {
  isPluralMention,
  type ProductReading,
  type RankedMention,
} from './readProduct';
import {listCloseMentions} from './typeCertainty';
import {findUnexplainedWords} from './unexplainedWords';
import {getVocabulary, listNameStems, listUsualStems} from './vocabulary';

/** Bounds the log-odds of a probability. */
const SMOOTHING_PROBABILITY = 0.002;
/** So few letters abbreviate some type by chance. */
const MAX_GUESSED_LENGTH = 5;
const MIN_USUAL_PROBABILITY = 0.75;
const MIN_UNUSUAL_PROBABILITY = 0.95;

/** Halved, so that it has the range of the other features. */
function calculateLogOdds(probability: number): number {
  return (
    0.5 *
    Math.log(
      (probability + SMOOTHING_PROBABILITY) /
        (1 - probability + SMOOTHING_PROBABILITY),
    )
  );
}

/** Returns the `candidates`, by default the words outside the title, that other products of the line's type lack. */
export function findUnusualWords(
  {words, head, types}: ProductReading,
  candidates: readonly LineWord[] = words.filter(word => !word.isExpected),
): LineWord[] {
  const {neutralWords, origins} = getVocabulary();
  const usualStems = types
    .flatMap(listUsualStems)
    .concat(types.flatMap(listNameStems));
  const headWords = head?.wordIndexes.map(index => words[index]) ?? [];
  return candidates
    .filter(word => !headWords.includes(word))
    .filter(
      ({text, stems}) =>
        text.length > 2 &&
        !isNumeric(text) &&
        !stems.some(
          stem =>
            neutralWords.has(stem) ||
            origins.has(stem) ||
            usualStems.includes(stem),
        ),
    );
}

/** The odds of `offerTypes` against all other types. `ownProduct` is the line as read without the title. */
export function getProbabilityFeatures(
  product: ProductReading,
  ownProduct: ProductReading,
  offerTypes: readonly ProductType[],
  relation: TypeComparison,
): ProductFeatures {
  if (offerTypes.length === 0) {
    return {};
  }
  const [logOdds, ownLogOdds] = [product, ownProduct].map(({estimate}) => {
    const {same, broader} = sumProbabilities(estimate, offerTypes);
    return calculateLogOdds(same + (relation === 'different' ? 0 : broader));
  }) as [number, number];
  return relation === 'different'
    ? {
        isOtherType: true,
        otherTypeLogOdds: logOdds,
      }
    : {
        typeSurplus: Math.max(0, logOdds),
        typeShortfall: Math.max(0, -logOdds),
        suggestedLogOdds: logOdds - ownLogOdds,
        unusualWordCount: product.head
          ? Math.min(2, findUnusualWords(product).length)
          : 0,
      };
}

/** True if the odds of `getProbabilityFeatures` are high enough to pay with no person. */
export function isTypeLikely({
  typeSurplus,
  unusualWordCount,
}: ProductFeatures): boolean {
  return (
    Number(typeSurplus) >=
    calculateLogOdds(
      unusualWordCount ? MIN_UNUSUAL_PROBABILITY : MIN_USUAL_PROBABILITY,
    )
  );
}

/** Returns the mentions of other types than the product's and `offerTypes`, without fragments and the title's words. */
function findCompetitorMentions(
  {mentions, types, words}: ProductReading,
  offerTypes: readonly ProductType[],
): RankedMention[] {
  return mentions.filter(
    ({types: [type], wordIndexes}) =>
      type &&
      (isFood(type) ||
        !isFood(types[0]!) ||
        wordIndexes.includes(words.length - 1)) &&
      compareType(types[0]!, new Set(), type) === 'different' &&
      offerTypes.every(
        offerType => compareType(type, new Set(), offerType) !== 'same',
      ) &&
      wordIndexes.every(index => words[index]!.text.length > 2) &&
      wordIndexes.some(index => !words[index]!.isExpected),
  );
}

/** True if the letters of `head` name an unrelated type as readily: "BEEF STK" is steak, stock or sticks. */
function hasCompetitorReading(
  head: RankedMention,
  {words}: ProductReading,
): boolean {
  return head.wordIndexes.some((wordIndex, stemIndex) =>
    lookUpToken(words[wordIndex]!.text).stems.some(competitorStem => {
      const phrase = getTaxonomy().phrasesByKey.get(
        head.stems
          .map((stem, index) => (index === stemIndex ? competitorStem : stem))
          .join(''),
      );
      return (
        competitorStem !== head.stems[stemIndex] &&
        phrase?.kind === 'type' &&
        !phrase.isWeak &&
        phrase.type &&
        !areRelatedTypes(phrase.type, head.type)
      );
    }),
  );
}

/** True if a word is the usual abbreviation of another stem than the title's, as "ORG" is not of "orange". */
export function isOtherAbbreviation({
  text,
  isExpected,
  expansions,
}: LineWord): boolean {
  const {stemsByAbbreviation, phrasesByAbbreviation} = getVocabulary();
  return (
    isExpected &&
    (stemsByAbbreviation.has(text) || phrasesByAbbreviation.has(text)) &&
    expansions.every(
      ({isExpected: isTitleStem, spellingCost, stem}) =>
        !isTitleStem ||
        (spellingCost > 0 &&
          !findListedStems(text).some(
            listedStem =>
              stem.startsWith(listedStem) || listedStem.startsWith(stem),
          )),
    )
  );
}

/** The doubts about `head` on a line whose brand does not limit its type. */
export function getOpenRangeFeatures(
  head: RankedMention,
  product: ProductReading,
  offerTypes: readonly ProductType[],
): ProductFeatures {
  const {words} = product;
  const lastIndex = Math.max(...head.wordIndexes);
  const competitors = findCompetitorMentions(product, offerTypes);
  const closeCompetitors = listCloseMentions(head, product).filter(mention =>
    competitors.includes(mention),
  );
  const unusualWords = findUnusualWords(product);
  // A singular name before a longer one, or before a final product, likely describes it: "CARAMEL APPLE DIP".
  const isModifier = (mention: RankedMention): boolean =>
    Math.max(...mention.wordIndexes) < lastIndex &&
    !isPluralMention(mention, words) &&
    ((head.stems.length > mention.stems.length &&
      (head.type.role === 'product' || mention.type.role !== 'product')) ||
      ((head.type.role === 'product' ||
        (mention.type.role !== 'product' &&
          mention.wordIndexes.every(
            index => !unusualWords.includes(words[index]!),
          ))) &&
        head.spellingCost === 0 &&
        lastIndex === words.length - 1));
  const otherHeads = closeCompetitors.filter(mention => !isModifier(mention));
  const otherIndexes = [
    ...competitors
      .filter(({rank, isWeak}) => rank > 0 && !isWeak)
      .flatMap(({wordIndexes}) => wordIndexes),
    ...findUnexplainedWords(product).map(word => words.indexOf(word)),
  ];
  return {
    hasCloseCompetitor: otherHeads.length > 0,
    isCompetitorGuessed:
      otherHeads.length > 0 &&
      otherHeads.every(
        ({spellingCost, wordIndexes}) =>
          spellingCost > 0 &&
          words[wordIndexes[0]!]!.text.length <= MAX_GUESSED_LENGTH,
      ),
    // A flavor is written in the singular: "XMAS EGG".
    isSingularBesideOther:
      otherIndexes.length > 0 &&
      head.stems.length === 1 &&
      head.spellingCost === 0 &&
      !isPluralMention(head, words) &&
      (head.type.role === 'flavor' ||
        (head.type.role === 'ingredient' && isPlural(head.type.name))),
    // The printer cut off a later word: "BLUBRY M".
    precedesFragment:
      head.type.role !== 'product' &&
      !isPluralMention(head, words) &&
      lastIndex === words.length - 2 &&
      /^[a-z]{1,2}$/.test(words[lastIndex + 1]!.text) &&
      !words[lastIndex + 1]!.isExpected &&
      !words[lastIndex + 1]!.stems.some(stem =>
        getVocabulary().adjectives.has(stem),
      ),
    // In "GARLIC BULBS" and "MANGO CUPS", the last word is the form of the first.
    isFormOfOther:
      (head.isWeak || head.isShorthand) &&
      head.stems.length === 1 &&
      !isFood(head.type) &&
      product.mentions.some(
        ({type, wordIndexes}) =>
          isFood(type) && wordIndexes.includes(lastIndex - 1),
      ),
    // "SANDWICH CHEESE" is cheese, and "SANDWICH HAM CHEESE" is a sandwich.
    followsDishNoun:
      head.type.role !== 'product' &&
      words
        .slice(0, lastIndex)
        .some(
          ({stems: [stem], spellingCost, isExpected}, index) =>
            !isExpected &&
            spellingCost <= MAX_CLEAR_COST &&
            getVocabulary().dishNouns.has(stem!) &&
            (competitors.some(({type}) => type.role === 'ingredient') ||
              !(
                head.wordIndexes.includes(index) ||
                listUsualStems(head.type).includes(stem!)
              )),
        ),
    hasCompetitorReading: hasCompetitorReading(head, product),
    precedesOtherWord:
      !isPluralMention(head, words) &&
      otherIndexes.some(index => index > lastIndex),
  };
}

/** The doubts about a type that only `brand` implies. */
export function getImpliedTypeFeatures(
  product: ProductReading,
  brand: Brand | null,
): ProductFeatures {
  const {words, mentions, types} = product;
  const otherMentions = mentions.filter(
    ({wordIndexes, isWeak, type}) =>
      !isWeak &&
      type.role !== 'flavor' &&
      wordIndexes.some(index => !words[index]!.isExpected),
  );
  const usualStems = listUsualStems(types[0]!);
  const otherTypes =
    brand?.types.filter(type => !areRelatedTypes(type, types[0]!)) ?? [];
  const lastWord = words[words.length - 1];
  const lastType = getTaxonomy().phrasesByKey.get(
    lastWord?.stems[0] ?? '',
  )?.type;
  const endsInFlavor =
    lastType &&
    (lastType.aisleId === 'produce' ||
      (lastType.role !== 'product' && types[0]!.role === 'product'));
  const otherTypeStems = otherTypes.flatMap(({stems}) => stems);
  return {
    hasDroppedProduct: otherMentions.some(
      ({type, wordIndexes, stems}) =>
        type.role === 'product' &&
        wordIndexes.every(index =>
          stems.length > 1
            ? words[index]!.spellingCost === 0
            : isCompleteWord(words[index]!.text),
        ) &&
        !(
          brand?.types.length === 1 &&
          stems.every(stem => getVocabulary().flavors.has(stem))
        ),
    ),
    hasDroppedPlural: otherMentions.some(mention =>
      isPluralMention(mention, words),
    ),
    // "STRIPS" is no word of a mouthwash, whereas any fruit can be its flavor.
    endsInOtherNoun:
      lastWord?.spellingCost === 0 &&
      lastWord.stems.length === 1 &&
      getVocabulary().namesByLastStem.has(lastWord.stems[0]!) &&
      !getVocabulary().adjectives.has(lastWord.stems[0]!) &&
      !endsInFlavor &&
      findUnusualWords(product).includes(lastWord),
    mayBeOtherListedType:
      brand !== null &&
      otherTypes.length > 0 &&
      !words.some(
        ({isExpected, stems}) =>
          isExpected || stems.some(stem => usualStems.includes(stem)),
      ) &&
      ((words.length === 0 && brand.types.length > 2) ||
        otherMentions.length > 0 ||
        words.some(({stems}) => otherTypeStems.includes(stems[0]!)) ||
        findUnexplainedWords(product).length > 0),
  };
}

/** Weighs the words that describe only certain types for or against `offerTypes`. */
export function getCueFeatures(
  {words, head}: ProductReading,
  offerTypes: readonly ProductType[],
  isOtherType: boolean,
  isOpenRange: boolean,
): ProductFeatures {
  const {typeCues, processedWords} = getVocabulary();
  const clearWords = words.filter(
    ({text, spellingCost}) =>
      spellingCost <= (text.length > 3 ? MAX_CLEAR_COST : 0),
  );
  const otherWords = clearWords.filter(
    word =>
      !word.isExpected && !head?.wordIndexes.includes(words.indexOf(word)),
  );
  const otherStems = otherWords.flatMap(({stems}) =>
    new Set(stems).size === 1 ? stems : [],
  );
  const cueStems = isOtherType
    ? clearWords.flatMap(({stems}) => stems)
    : otherStems;
  const cues = typeCues.filter(({stems}) =>
    stems.every(stem => cueStems.includes(stem)),
  );
  const hasOwnCue = cues.some(({types}) =>
    (isOtherType ? types.slice(0, 1) : types).some(type =>
      offerTypes.some(offerType => areRelatedTypes(type, offerType)),
    ),
  );
  return isOtherType
    ? {hasOwnCue: hasOwnCue && (head?.rank ?? 0) < 1}
    : {
        isConfirmedByCue: hasOwnCue,
        hasOtherCue: cues.length > 0 && !hasOwnCue,
        isProcessedIngredient:
          isOpenRange &&
          offerTypes.every(
            ({aisleId, role}) =>
              (aisleId === 'produce' && role !== 'product') ||
              (role === 'flavor' && ['baking', 'spices'].includes(aisleId)),
          ) &&
          otherStems.some(stem => processedWords.has(stem)),
      };
}

/** True if a line spells one of `types` first, and then only its flavors and varieties, as some chains do: "SOUP TOMATO BASIL". */
export function startsWithType(
  {mentions, words}: ProductReading,
  types: readonly ProductType[],
): boolean {
  const [first, ...others] = mentions;
  if (!first) {
    return false;
  }
  const {type, wordIndexes} = first;
  const isPluralName = isPluralMention(first, words);
  return (
    words
      .slice(0, Math.min(...wordIndexes))
      .every(({stems}) => getVocabulary().markers.has(stems[0]!)) &&
    wordIndexes.every(index => isCompleteWord(words[index]!.text)) &&
    (type.role === 'product' || isPluralName) &&
    words.length > Math.max(...wordIndexes) + 2 &&
    types.some(other => compareType(type, new Set(), other) === 'same') &&
    others.every(
      other =>
        other.type.role !== 'product' ||
        other.type.aisleId === type.aisleId ||
        (isPluralName && !isPluralMention(other, words)),
    )
  );
}
