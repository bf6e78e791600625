import type {ProductType} from '../groceries/taxonomy/taxonomy';
import type {Brand} from './brands';
import {isListedType} from './brandTypes';
import {compareBrand} from './compareBrand';
import {compareType} from './compareType';
import {compareVariety} from './compareVariety';
import {isNumeric} from './lineText';
import type {Candidate, MatchAmbiguity} from './offerMatch';
import type {OfferTerms} from './offerTerms';
import {readProduct, type ProductReading} from './readProduct';
import type {LineReading} from './readReceiptLine';
import {compareSizes, isInRange} from './sizes';
import {getVocabulary, listNameStems} from './vocabulary';

/** How a line shows the offer's product: by its type, by a broader type, or only by other words of the title. */
interface ProductEvidence {
  kind: 'same' | 'broader' | 'words';
  /** The type whose names the line need not spell out. */
  impliedType: ProductType | undefined;
}

const BRAND_SCORE = 100;
const CONFIRMATION_SCORE = 10;

function findTypeEvidence(
  {types}: ProductReading,
  stems: ReadonlySet<string>,
  terms: OfferTerms,
): ProductEvidence | null {
  const pairs = types.flatMap(lineType =>
    terms.types.map(offerType => ({
      lineType,
      offerType,
      result: compareType(lineType, stems, offerType),
    })),
  );
  const same = pairs.find(({result}) => result === 'same');
  if (same) {
    return {kind: 'same', impliedType: same.offerType};
  }
  // "BEEF" or "SAUCE" says too little unless a national brand narrows it.
  const isNarrowed = terms.brand !== null && terms.brand.kind !== 'store';
  const broader = pairs.find(
    ({result, lineType}) =>
      result === 'broader' && (isNarrowed || !lineType.isGeneric),
  );
  return broader
    ? {
        kind: 'broader',
        impliedType: broader.offerType.ancestors[0] ?? broader.lineType,
      }
    : null;
}

/** True if a line that does not name the offer's type consists of other words of its title: "EMBERLINE DARK". */
function hasWordEvidence(
  {words, head, types}: ProductReading,
  brand: Brand | null,
  terms: OfferTerms,
): boolean {
  const {neutralWords} = getVocabulary();
  const isNeutral = (stem: string): boolean => neutralWords.has(stem);
  const expectedWords = words.filter(
    ({isExpected, text}) => isExpected && text.length > 1,
  );
  const otherWords = words.filter(
    ({isExpected, text, stems}) =>
      !isExpected &&
      text.length > 2 &&
      !isNumeric(text) &&
      !stems.some(isNeutral),
  );
  const isHeadExpected =
    head?.wordIndexes.every(index => words[index]!.isExpected) ?? true;
  if (terms.types.length === 0) {
    const isBrandOnly =
      terms.brand !== null &&
      terms.alternatives.some(stems => stems.every(isNeutral));
    return isBrandOnly || (expectedWords.length > 0 && isHeadExpected);
  }
  if (
    !terms.brand ||
    !isHeadExpected ||
    expectedWords.map(({text}) => text).join('').length < 4
  ) {
    return false;
  }
  if (!head) {
    const isOtherTypeImplied =
      types.length > 0 &&
      expectedWords.every(({stems}) =>
        stems.some(stem => getVocabulary().adjectives.has(stem)),
      );
    const unexpectedCount = words.filter(
      ({isExpected, text}) =>
        !isExpected && text.length > 2 && !isNumeric(text),
    ).length;
    return (
      !isOtherTypeImplied &&
      (brand?.kind === 'store'
        ? expectedWords.length > 2 * unexpectedCount
        : expectedWords.length >= otherWords.length)
    );
  }
  // "PUBLIX LT VANILLA" can be yogurt, whereas "KROGER MILK" is no almond milk.
  const isFlavor = head.type.role !== 'product' || head.isWeak;
  const isOfferNoun = terms.types.some(
    ({stems}) => stems[stems.length - 1] === head.stems[head.stems.length - 1],
  );
  const hasMoreWords = expectedWords.some(
    word =>
      !head.wordIndexes.includes(words.indexOf(word)) &&
      !word.stems.includes('organic') &&
      (head.type.role === 'flavor' || !word.stems.some(isNeutral)),
  );
  return (
    otherWords.length === 0 &&
    !isListedType(types[0]!, brand) &&
    (brand?.kind === 'store'
      ? isFlavor && hasMoreWords && !isOfferNoun
      : hasMoreWords ||
        head.type.role === 'flavor' ||
        (isOfferNoun && head.type.role === 'product'))
  );
}

function isExcluded(
  line: LineReading,
  stems: ReadonlySet<string>,
  {exclusions}: OfferTerms,
): boolean {
  return exclusions.some(
    exclusion =>
      (exclusion.stems.length > 0 &&
        exclusion.stems.every(stem => stems.has(stem))) ||
      exclusion.sizes.some(range =>
        line.sizes.some(size => isInRange(size, range)),
      ),
  );
}

/** Compares a line with an offer's brand, size, type and variety. Returns null if one of them differs. */
export function matchDescription(
  line: LineReading,
  terms: OfferTerms,
): Pick<Candidate, 'score' | 'ambiguities'> | null {
  const size = compareSizes(line.sizes, terms.sizes);
  const lineBrands = size === 'different' ? null : compareBrand(line, terms);
  if (!lineBrands) {
    return null;
  }
  const {brands, productTokens} = lineBrands;
  const brand = brands[brands.length - 1] ?? null;
  const product = readProduct(productTokens, brand, terms);
  const stems = new Set([
    ...product.words.flatMap(word => word.stems),
    ...brands.flatMap(other =>
      other === terms.brand || !terms.brand
        ? other.stems.filter(stem => stem === 'organic')
        : other.stems,
    ),
    ...(brand?.isFrozen ? ['frozen'] : []),
  ]);
  const evidence: ProductEvidence | null =
    findTypeEvidence(product, stems, terms) ??
    (hasWordEvidence(product, brand, terms)
      ? {kind: 'words', impliedType: terms.types[0]}
      : null);
  const isUnsupported = terms.brand
    ? !lineBrands.isCertain &&
      !product.head &&
      !product.words.some(word => word.isExpected)
    : product.confidence === 'low';
  if (!evidence || isUnsupported || isExcluded(line, stems, terms)) {
    return null;
  }
  const impliedStems = [
    ...(evidence.impliedType ? listNameStems(evidence.impliedType) : []),
    ...(terms.brand ? brands.flatMap(other => other.stems) : []),
  ];
  const variety = compareVariety(
    {words: product.words, stems, impliedStems},
    terms,
  );
  // The name of a brand with several products does not identify a particular one.
  const isBareBrand =
    product.words.length === 0 &&
    line.sizes.length === 0 &&
    product.confidence !== 'high' &&
    evidence.kind === 'broader' &&
    !terms.isAnyVariety;
  if (!variety || isBareBrand) {
    return null;
  }
  const isWeak =
    !lineBrands.isCertain ||
    (terms.types.length > 0 &&
      (evidence.kind === 'words' || product.confidence !== 'high'));
  const conditions: [MatchAmbiguity, boolean][] = [
    ['unconfirmed_size', size === 'unconfirmed'],
    [
      'unconfirmed_variety',
      !variety.isConfirmed || evidence.kind === 'broader',
    ],
    ['weak_description', isWeak],
  ];
  const ambiguities = conditions
    .filter(([, isMet]) => isMet)
    .map(([ambiguity]) => ambiguity);
  return {
    ambiguities,
    // An unconfirmed size costs nothing, so that offers which differ only in size tie.
    score:
      (terms.brand ? BRAND_SCORE : 0) -
      CONFIRMATION_SCORE *
        ambiguities.filter(ambiguity => ambiguity !== 'unconfirmed_size')
          .length +
      variety.sharedStemCount +
      Number(size === 'confirmed'),
  };
}
