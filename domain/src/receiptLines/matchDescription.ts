import type {ProductType} from '../groceries/taxonomy/taxonomy';
import {areRelatedTypes} from './brandTypes';
import {compareBrand, type LineBrands} from './compareBrand';
import {compareType} from './compareType';
import {compareVariety} from './compareVariety';
import {MAX_LIKELY_COST} from './expandWords';
import type {Candidate, MatchAmbiguity} from './offerMatch';
import type {OfferTerms} from './offerTerms';
import {readProduct, type ProductReading} from './readProduct';
import type {LineReading} from './readReceiptLine';
import {compareSizes, isInRange} from './sizes';
import {hasWordEvidence} from './wordEvidence';

/** How a line shows the offer's product: by its type, by a broader type, or only by other words of the title. */
interface ProductEvidence {
  kind: 'same' | 'broader' | 'words';
  /** The type whose names the line need not spell out. */
  sharedType: ProductType | undefined;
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
    return {kind: 'same', sharedType: same.offerType};
  }
  // "BEEF" or "SAUCE" says too little unless a national brand narrows it.
  const isNarrowed = terms.brand !== null && terms.brand.kind !== 'store';
  // "Tyson Chicken, any variety" may include its nuggets.
  const derived = pairs.find(
    ({lineType, offerType}) =>
      offerType.isGeneric && lineType.stems[0] === offerType.stems[0],
  );
  if (derived && isNarrowed && terms.isAnyVariety) {
    return {kind: 'words', sharedType: derived.offerType};
  }
  const broader = pairs.find(
    ({result, lineType}) =>
      result === 'broader' && (isNarrowed || !lineType.isGeneric),
  );
  return broader
    ? {
        kind: 'broader',
        sharedType: broader.offerType.ancestors[0] ?? broader.lineType,
      }
    : null;
}

/** True if only the offer suggests `product`, as in "GRN GRAPES" read as granola, or "SB WALNUTS" as Scotch-Brite. */
function isForcedReading(
  line: LineReading,
  {head, words, types}: ProductReading,
  {needsProductName}: LineBrands,
  terms: OfferTerms,
): boolean {
  const freeHead = line.product.head;
  const namesOtherProduct =
    freeHead !== null &&
    !line.product.types.some(type =>
      types.some(other => areRelatedTypes(type, other)),
    );
  if (!head) {
    const freeTexts =
      freeHead?.wordIndexes.map(index => line.product.words[index]!.text) ?? [];
    return (
      needsProductName &&
      (!words.some(({isExpected, text}) => isExpected && text.length > 2) ||
        (namesOtherProduct &&
          words.some(
            ({isExpected, text}) => !isExpected && freeTexts.includes(text),
          )))
    );
  }
  return (
    namesOtherProduct &&
    head.cost > freeHead.cost + (terms.brand ? MAX_LIKELY_COST : 0)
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
      ? {kind: 'words', sharedType: terms.types[0]}
      : null);
  const isUnsupported =
    isForcedReading(line, product, lineBrands, terms) ||
    (product.confidence === 'low' &&
      evidence?.kind !== 'words' &&
      (terms.brand?.kind ?? 'store') === 'store');
  if (!evidence || isUnsupported || isExcluded(line, stems, terms)) {
    return null;
  }
  const variety = compareVariety(
    {product, brands, stems, sharedType: evidence.sharedType},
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
    (brand !== null && !lineBrands.isEstablished && !product.head) ||
    (terms.types.length > 0 &&
      (evidence.kind === 'words' ||
        (product.confidence !== 'high' &&
          (terms.isTypeNamed || product.words.length > 0))));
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
