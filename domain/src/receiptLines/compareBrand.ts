import type {Brand} from './brands';
import {isListedType} from './brandTypes';
import {findBrand, MAX_CERTAIN_BRAND_COST, type BrandMatch} from './findBrand';
import type {OfferTerms} from './offerTerms';
import type {LineReading} from './readReceiptLine';

export interface LineBrands {
  /** The offer's brands that the line shows, the most specific last. */
  brands: Brand[];
  productTokens: string[];
  isCertain: boolean;
}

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
    return kind === 'store' || !keys[0]!.startsWith(match.brand.keys[0]!);
  }
  return (
    rival.letterCount >= match.letterCount &&
    rival.cost + 0.5 < match.cost &&
    !match.brand.keys[0]!.startsWith(keys[0]!) &&
    (kind === 'store' || sellsType || rival.cost === 0)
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
  return {
    brands: ownMatches.map(match => match.brand),
    productTokens,
    isCertain: ownMatches.some(({cost}) => cost <= MAX_CERTAIN_BRAND_COST),
  };
}
