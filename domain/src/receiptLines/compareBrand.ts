import {MAX_CERTAIN_BRAND_COST} from './brandCost';
import type {Brand} from './brands';
import {isListedType} from './brandTypes';
import {isCommonWord} from './expandWords';
import {findBrand, MAX_LISTED_COST, type BrandMatch} from './findBrand';
import type {OfferTerms} from './offerTerms';
import type {LineReading} from './readReceiptLine';

export interface LineBrands {
  /** The offer's brands that the line shows, the most specific last. */
  brands: Brand[];
  productTokens: string[];
  isCertain: boolean;
  /** True if the letters suggest the brand only together with a name of its product. */
  needsProductName: boolean;
  /** True if they identify it whatever the product. */
  isEstablished: boolean;
}

const MAX_STANDALONE_COST = 1.9;

/** Returns the brands under which a receipt can print the offer's product. */
export function listPrintedBrands({brand, productLines}: OfferTerms): Brand[] {
  // The brand is sought again after its maker's prefix.
  return brand
    ? [
        brand,
        ...brand.makers.flatMap(maker => [maker, brand]),
        ...productLines,
        ...brand.productLines,
      ]
    : [];
}

/** True if the line starts with another brand, which explains it better than `match`. */
function hasRivalBrand(
  {brandMatches: [rival, productLine]}: LineReading,
  match: BrandMatch,
  terms: OfferTerms,
): boolean {
  const printedBrands = listPrintedBrands(terms);
  if (!rival?.isLeading) {
    return false;
  }
  if (printedBrands.includes(rival.brand)) {
    // "F/LAY RUFFLES" is another line of the maker of Lay's.
    return (
      rival.brand !== terms.brand &&
      productLine !== undefined &&
      !printedBrands.includes(productLine.brand)
    );
  }
  const {kind, keys} = rival.brand;
  const sellsType = terms.types.some(type => isListedType(type, rival.brand));
  if (!match.isLeading) {
    // A maker can precede the brand. In "BREYERS OREO" the second brand is a flavor.
    return kind === 'store' || (kind === 'specialized' && !sellsType);
  }
  if (rival.letterCount > match.letterCount && rival.cost <= match.cost) {
    // "Kraft Singles" extends Kraft, whereas Marie Callender's is not Marie's.
    const isExtension =
      keys[0]!.startsWith(match.brand.keys[0]!) &&
      rival.brand.types.some(
        type =>
          match.brand.kind === 'unlisted' || isListedType(type, match.brand),
      );
    return !isExtension;
  }
  return (
    // Many brands share two initials.
    rival.letterCount >= Math.max(3, match.letterCount) &&
    rival.cost + 0.5 < match.cost &&
    !match.brand.keys[0]!.startsWith(keys[0]!) &&
    (kind === 'store' || sellsType || rival.cost === 0)
  );
}

/** True if the letters identify the brand whatever the product: not so for "KS" as Kisses. */
function isSelfEvident(
  {brand, cost, letterCount, isLeading}: BrandMatch,
  {brandMatches, isBrandUnique}: LineReading,
): boolean {
  if (brandMatches.some(other => other.brand === brand)) {
    return isBrandUnique || brandMatches.length > 1;
  }
  if (cost === 0) {
    return letterCount > 2;
  }
  return (
    isLeading &&
    letterCount > 3 &&
    cost <= MAX_STANDALONE_COST &&
    brandMatches.every(
      other => other.cost > cost || other.letterCount < letterCount,
    )
  );
}

/** Finds the offer's brand or product line on a line. Returns null if the line has neither. */
export function compareBrand(
  line: LineReading,
  terms: OfferTerms,
): LineBrands | null {
  const {brand, productLines} = terms;
  if (!brand) {
    return {
      brands: line.brandMatches.map(match => match.brand),
      productTokens: line.productTokens,
      isCertain: true,
      needsProductName: false,
      isEstablished: line.isBrandUnique,
    };
  }
  const matches: BrandMatch[] = [];
  let productTokens = line.tokens;
  for (const candidate of listPrintedBrands(terms)) {
    const isNamed = candidate === brand || productLines.includes(candidate);
    const match = matches.some(other => other.brand === candidate)
      ? null
      : findBrand(productTokens, candidate);
    if (match && (isNamed || match.cost <= MAX_CERTAIN_BRAND_COST)) {
      matches.push(match);
      productTokens = match.remainingTokens;
    }
  }
  const ownMatches = matches.filter(
    match => !brand.makers.includes(match.brand),
  );
  const [firstMatch] = ownMatches;
  const isOtherProductLine =
    productLines.length > 0 &&
    ownMatches.some(match => match.brand !== brand) &&
    !ownMatches.some(match => productLines.includes(match.brand));
  if (
    !firstMatch ||
    isOtherProductLine ||
    hasRivalBrand(line, firstMatch, terms)
  ) {
    return null;
  }
  const isEstablished = ownMatches.some(match => isSelfEvident(match, line));
  return {
    brands: ownMatches.map(match => match.brand),
    productTokens,
    needsProductName:
      !isEstablished &&
      !(
        line.brand === null &&
        firstMatch.cost <= MAX_LISTED_COST &&
        !isCommonWord(line.tokens[0]!)
      ),
    isEstablished,
    isCertain: ownMatches.some(
      ({cost, letterCount}) =>
        cost <= (letterCount > 3 ? MAX_CERTAIN_BRAND_COST : MAX_LISTED_COST),
    ),
  };
}
