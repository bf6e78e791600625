import {HEAD_RANKS} from '../groceries/clauses';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import {isDerivedName, isListedType, mayBeBrandFlavor} from './brandTypes';
import {compareType, type TypeComparison} from './compareType';
import {isNumeric, isPlural} from './lineText';
import {isCompleteWord, MAX_CLEAR_COST, type LineWord} from './lookUpWord';
import type {ProductFeatures} from './matchWeights';
import type {OfferTerms} from './offerTerms';
import {getOmittedNounFeatures} from './titleEvidence';
import {scoreSharedName} from './productNames';
import {isPluralMention, type ProductReading} from './readProduct';
import type {BrandedReading} from './readReceiptLine';
import {countLetters} from './spellingCost';
import {
  findUnusualWords,
  getCueFeatures,
  getImpliedTypeFeatures,
  getOpenRangeFeatures,
  getProbabilityFeatures,
  isOtherAbbreviation,
  isTypeLikely,
  startsWithType,
} from './typeEvidence';
import {findUnexplainedWords, namesOtherProduct} from './unexplainedWords';
import {getVocabulary} from './vocabulary';

export interface ProductComparison {
  relation: TypeComparison;
  /** The type whose names the line need not spell out. */
  sharedType: ProductType | undefined;
  /** False if the product is only guessed from other words. */
  isShown: boolean;
  features: ProductFeatures;
}

const MIN_CUT_OFF_LENGTH = 7;
/** A few letters, or consonants only. */
const UNKNOWN_BRAND_PATTERN = /^(?:[a-z]{2,4}|[b-df-hj-np-tv-z]{5,})$/;

function compareTypes(
  lineTypes: readonly ProductType[],
  lineStems: ReadonlySet<string>,
  {types, brand, isAnyVariety}: OfferTerms,
): Pick<ProductComparison, 'relation' | 'sharedType'> {
  const pairs = lineTypes.flatMap(lineType =>
    types.map(offerType => ({
      lineType,
      offerType,
      relation: compareType(lineType, lineStems, offerType),
    })),
  );
  const same = pairs.find(({relation}) => relation === 'same');
  if (same) {
    return {relation: 'same', sharedType: same.offerType};
  }
  // "Tyson Chicken, any variety" may include its nuggets.
  const derived = pairs.find(
    ({lineType, offerType}) =>
      (offerType.isGeneric || lineType === brand?.types[0]) &&
      offerType.stems.every((stem, index) => lineType.stems[index] === stem),
  );
  if (derived && isAnyVariety && brand && brand.kind !== 'store') {
    return {relation: 'broader', sharedType: derived.offerType};
  }
  const broader = pairs.find(({relation}) => relation === 'broader');
  return broader
    ? {
        relation: 'broader',
        sharedType: broader.offerType.ancestors[0] ?? broader.lineType,
      }
    : {relation: 'different', sharedType: types[0]};
}

function isContentStem(stem: string): boolean {
  return !isNumeric(stem) && !getVocabulary().neutralWords.has(stem);
}

/** The doubts about a line that names the offer's type or a broader one. */
function getNamedTypeFeatures(
  product: ProductReading,
  {brand}: BrandedReading,
  terms: OfferTerms,
  isBroader: boolean,
  isOpenRange: boolean,
): ProductFeatures {
  const {head, words, types} = product;
  const laterWords = findUnexplainedWords(product).filter(
    word => head && words.indexOf(word) > Math.max(...head.wordIndexes),
  );
  const isUnlimited = isOpenRange && !isListedType(types[0]!, brand);
  const isModifier =
    head !== null &&
    head.type.role !== 'product' &&
    (head.stems.length === 1 || head.type.role === 'flavor') &&
    !isPluralMention(head, words);
  const sharedNameScore = scoreSharedName(words);
  return {
    ...(head ? {} : getImpliedTypeFeatures(product, brand)),
    ...(head && isUnlimited
      ? getOpenRangeFeatures(head, product, terms.types)
      : {}),
    sharedNameScore,
    lacksMarkedType:
      isBroader &&
      sharedNameScore < 1 &&
      terms.types.every(
        type =>
          getVocabulary().markedTypes.has(type) && type !== brand?.types[0],
      ),
    isUnlistedOfAnyBrand:
      !terms.brand &&
      brand?.kind === 'specialized' &&
      !isListedType(types[0]!, brand) &&
      // A dairy sells more dairy products than are listed for it.
      ![types[0]!, brand.types[0]!].every(
        ({aisleId}) => aisleId === 'dairy' && brand.impliedStems.length === 0,
      ),
    // Fresh produce is printed before its variety, origin or grade: "PLUM SANTA ROSA".
    isLeadingProduce:
      head?.wordIndexes[0] === 0 &&
      types[0]!.aisleId === 'produce' &&
      product.mentions.length === 1 &&
      laterWords.length > 0 &&
      laterWords.every(({stems}) => stems.length === 0),
    hasSeveralUnknownWords:
      isUnlimited &&
      isModifier &&
      words.filter(({text, stems}) => text.length > 2 && stems.length === 0)
        .length > 1,
    isBroaderOfMainType:
      isBroader &&
      brand?.kind === 'specialized' &&
      terms.types.includes(brand.types[0]!),
    isBroader: isBroader && !terms.isDefaultType,
    precedesUnknownPlural:
      isUnlimited &&
      head !== null &&
      !isPluralMention(head, words) &&
      laterWords.some(({text}) => text.length > 3 && isPlural(text)),
    // After an unknown abbreviation, which can be a brand of pizza, "CHEESE" can be a flavor.
    followsUnknownBrand:
      !brand &&
      head?.stems.length === 1 &&
      isModifier &&
      findUnusualWords(product).some(word =>
        word === words[0]
          ? word.spellingCost > 0 && UNKNOWN_BRAND_PATTERN.test(word.text)
          : word === words[head.wordIndexes[0]! - 1] &&
            word.stems.length === 0 &&
            !isCompleteWord(words[head.wordIndexes[0]!]!.text),
      ),
    // "EGG DYE" describes a product that the taxonomy lacks.
    isModifierOfUnknown:
      isUnlimited && isModifier && laterWords.some(({text}) => text.length > 3),
  };
}

/** The doubts about a line that names no type or another one, and its agreement with the title's words. */
function getOtherTypeFeatures(
  product: ProductReading,
  reading: BrandedReading,
  terms: OfferTerms,
  isOpenRange: boolean,
): ProductFeatures {
  const {brand, productText} = reading;
  const {head, words, types} = product;
  const isHeadInTitle =
    head?.wordIndexes.every(index => words[index]!.isExpected) ?? false;
  const isOtherHead = head !== null && !isHeadInTitle;
  const isSold =
    head !== null && (isOpenRange || isListedType(types[0]!, brand));
  const titleWords = words.filter(
    ({isExpected}, index) =>
      isExpected &&
      !(
        head?.wordIndexes.includes(index) &&
        (isOtherHead || (isSold && head.stems.length > 1))
      ),
  );
  const expectedWords = titleWords.filter(({stems}) =>
    stems.some(isContentStem),
  );
  const impliesOtherType = !head && types.length > 0 && terms.types.length > 0;
  const nouns = terms.types.map(({stems}) => stems[stems.length - 1]!);
  return {
    ...getOmittedNounFeatures(product, reading, terms, isSold),
    isUnnamed: !head,
    isUnnamedOfOpenRange: !head && isOpenRange,
    isUnnamedBesideOther:
      !head &&
      titleWords.length === 0 &&
      words.some(({text}) => /^[a-z]{3}/.test(text)),
    // In "TEXAS DIPPERS", another word stands where "Texas Toast" has its noun.
    replacesTitleNoun:
      titleWords.length > 0 &&
      nouns.length > 0 &&
      !words.some(({stems}) => stems.some(stem => nouns.includes(stem))) &&
      words
        .slice(words.indexOf(titleWords[titleWords.length - 1]!) + 1)
        .some(({text, isExpected}) => !isExpected && /^[a-z]{3}/.test(text)),
    impliesOtherType,
    // The title can use another name for the brand's only product.
    impliesOnlyType:
      impliesOtherType && brand === terms.brand && brand?.types.length === 1,
    isTitleModifier: isHeadInTitle && isSold,
    // "KROGER MILK" is complete, whereas "KROGER ALMOND" can be cut from "almond milk".
    isTitleNoun:
      head !== null &&
      isSold &&
      !head.isWeak &&
      nouns.includes(head.stems[head.stems.length - 1]!),
    // The printer cut off the rest of the title.
    isCutOff:
      isHeadInTitle &&
      (words[words.length - 1]!.spellingCost > 0 ||
        words[words.length - 1]!.text.length < 3) &&
      words[words.length - 1]!.isExpected &&
      countLetters(productText) >= MIN_CUT_OFF_LENGTH,
    isOtherHead,
    isDerivedHead: isOtherHead && isDerivedName(head.stems, terms.types),
    otherHeadRank: isOtherHead ? Math.max(0, head.rank) : 0,
    isOtherTypeOfAnyBrand: !terms.brand,
    isTitleUntyped: terms.types.length === 0,
    titleWordCount: Math.min(3, expectedWords.length),
    titleAdjectiveCount: Math.min(2, titleWords.length - expectedWords.length),
  };
}

function countHeadLetters({head, words}: ProductReading): number {
  return [...new Set(head?.wordIndexes.map(index => words[index]!.text))].join(
    '',
  ).length;
}

/** True if `words` are `stems` one for one. The last of three or more can be cut short. */
function spellsStems(
  words: readonly LineWord[],
  stems: readonly string[],
): boolean {
  return (
    stems.length > 1 &&
    stems.length === words.length &&
    words.every(
      (word, index) =>
        word.stems.includes(stems[index]!) &&
        (word.spellingCost <= MAX_CLEAR_COST ||
          (index > 1 && index === stems.length - 1)),
    )
  );
}

/** Compares `product`, which is `reading.product` as read with the title in mind, with the offer's product. */
export function compareProduct(
  product: ProductReading,
  reading: BrandedReading,
  lineStems: ReadonlySet<string>,
  terms: OfferTerms,
): ProductComparison {
  if (terms.isAnyProduct) {
    // A product that the brand is not known to sell suggests a brand with a similar name.
    const isUnlisted =
      product.head !== null &&
      Boolean(reading.brand?.types.length) &&
      !isListedType(product.types[0]!, reading.brand);
    return {
      relation: 'same',
      sharedType: undefined,
      isShown: !isUnlisted,
      features: {isUnlistedOfAnyProduct: isUnlisted},
    };
  }
  const {relation, sharedType} = compareTypes(product.types, lineStems, terms);
  // With any brand or a store brand, the line can be any product at all.
  const isOpenRange = (terms.brand?.kind ?? 'store') === 'store';
  const hasWholeTitle =
    relation !== 'same' &&
    terms.alternatives.some(
      stems =>
        stems.filter(stem => lineStems.has(stem)).length >
          Math.sign(terms.types.length) &&
        stems.every(stem => lineStems.has(stem) || !isContentStem(stem)),
    );
  const isMainType =
    reading.brand?.kind === 'specialized' &&
    product.types[0] === reading.brand.types[0];
  const ownRelation = compareTypes(
    reading.product.types,
    new Set(),
    terms,
  ).relation;
  const isSuggested = relation !== 'different' && ownRelation === 'different';
  const hasOtherReading =
    isSuggested &&
    isOpenRange &&
    (reading.product.head?.rank ?? 0) > HEAD_RANKS.flavor;
  // "PRIME TENDER" need not be chicken.
  const isWeakName =
    isOpenRange &&
    product.head !== null &&
    product.head.rank < HEAD_RANKS.flavor / 2;
  // In "PRINGLES SOUR CREAM", the title of an offer for any brand is a flavor.
  const isBrandFlavor =
    !terms.brand &&
    (relation === 'different'
      ? Boolean(reading.brand?.types.length)
      : mayBeBrandFlavor(product.types[0]!, reading.brand));
  const isLiteralTitle =
    !isBrandFlavor &&
    terms.alternatives.some(stems => spellsStems(product.words, stems));
  const probabilityFeatures = getProbabilityFeatures(
    product,
    reading.product,
    // An offer for any variety can cover a derived type.
    relation === 'broader' && terms.isAnyVariety
      ? [...terms.types, ...product.types.slice(0, 1)]
      : terms.types,
    relation,
  );
  return {
    relation,
    sharedType,
    isShown:
      relation === 'different'
        ? hasWholeTitle && (isLiteralTitle || !product.head || !isOpenRange)
        : (countHeadLetters(product) > 2 || isMainType || isLiteralTitle) &&
          (isLiteralTitle ||
            (!hasOtherReading &&
              !isWeakName &&
              isTypeLikely(probabilityFeatures))),
    features: {
      ...(relation === 'different'
        ? getOtherTypeFeatures(product, reading, terms, isOpenRange)
        : getNamedTypeFeatures(
            product,
            reading,
            terms,
            relation === 'broader',
            isOpenRange,
          )),
      ...getCueFeatures(
        product,
        terms.types,
        relation === 'different',
        isOpenRange,
      ),
      ...(isLiteralTitle ? {} : probabilityFeatures),
      startsWithOfferType: startsWithType(product, terms.types),
      hasWholeUntypedTitle:
        hasWholeTitle && !isOpenRange && !terms.stems.some(isContentStem),
      endsInInitial:
        !isLiteralTitle &&
        ownRelation !== 'same' &&
        product.words
          .slice(-1)
          .some(
            ({text, isExpected, spellingCost}) =>
              isExpected && text.length === 1 && spellingCost > 0,
          ),
      sharesStoreBrand: terms.brand?.kind === 'store' && relation !== 'broader',
      isBrandFlavor: isBrandFlavor && relation !== 'different',
      isLiteralTitle,
      isWithinTitle:
        relation !== 'different' &&
        product.words.length > 1 &&
        product.words.every(
          ({isExpected, text}) => isExpected || text.length < 3,
        ) &&
        product.words.filter(({isExpected}) => !isExpected).length <= 2 &&
        product.words.filter(({isExpected}) => isExpected).length > 1,
      hasOtherAbbreviation: product.words.some(isOtherAbbreviation),
      isHeadOtherAbbreviation:
        relation !== 'different' &&
        !isMainType &&
        product.head !== null &&
        product.head.wordIndexes.some(index =>
          isOtherAbbreviation(product.words[index]!),
        ),
      namesOtherProduct: namesOtherProduct(product),
    },
  };
}
