import {memoizeByKey} from '../groceries/collections';
import {stemWord} from '../groceries/stemWord';
import {LISTED_ABBREVIATION_COST} from './brandCost';
import type {Brand} from './brands';
import {isListedType} from './brandTypes';
import {isCommonWord} from './expandWords';
import {findKnownBrands, type BrandMatch} from './findBrand';
import {normalizeProductText, splitTokens} from './lineText';
import {readProduct, type ProductReading} from './readProduct';
import {extractLineSizes, type SizeRange} from './sizes';
import {getVocabulary} from './vocabulary';

/** A line's description, read with no offer in mind. */
export interface LineReading {
  /** All tokens but the sizes; empty for a deposit, fee or coupon. */
  tokens: string[];
  sizes: SizeRange[];
  /** The known brand, then its product line. */
  brandMatches: BrandMatch[];
  /** False if another brand shares the printed letters. */
  isBrandUnique: boolean;
  /** The most specific brand of `brandMatches`. */
  brand: Brand | null;
  /** The tokens outside `brandMatches`. */
  productTokens: string[];
  product: ProductReading;
}

type BrandedReading = Omit<LineReading, 'tokens' | 'sizes' | 'isBrandUnique'>;

function readWithBrands(
  tokens: string[],
  brandMatches: BrandMatch[],
): BrandedReading {
  const lastMatch = brandMatches[brandMatches.length - 1];
  const brand = lastMatch?.brand ?? null;
  const productTokens = lastMatch?.remainingTokens ?? tokens;
  return {
    brandMatches,
    brand,
    productTokens,
    product: readProduct(productTokens, brand),
  };
}

/** Appends the brand that follows a maker's prefix: "GM CHEERIOS". */
function appendProductLine(match: BrandMatch): BrandMatch[] {
  const {brand, remainingTokens} = match;
  const lineMatch =
    brand.productLines.length > 0 || brand.kind === 'diversified'
      ? findKnownBrands(remainingTokens).find(
          other =>
            brand.productLines.includes(other.brand) ||
            (brand.kind === 'diversified' &&
              other.letterCount > 3 &&
              other.brand.kind === 'specialized' &&
              isListedType(other.brand.types[0]!, brand)),
        )
      : undefined;
  return lineMatch ? [match, lineMatch] : [match];
}

/** True unless the brand is a common word or a few letters that the product does not bear out. */
function isPlausible(
  {brandMatches, brand, product}: BrandedReading,
  tokens: string[],
  unbranded: ProductReading,
): boolean {
  const {
    letterCount,
    remainingTokens,
    brand: firstBrand,
    cost,
  } = brandMatches[0]!;
  const brandTokens = tokens.filter(token => !remainingTokens.includes(token));
  const {head, words} = unbranded;
  // "SR CREAM" is not ShopRite's cream.
  const isInTypeName =
    head !== null &&
    head.cost <= cost &&
    (brandTokens.every(isCommonWord) || cost > 0) &&
    (brandTokens.every(token =>
      head.wordIndexes.some(index => words[index]!.text === token),
    ) ||
      (head.wordIndexes.includes(0) && words[0]!.text !== tokens[0]));
  if (firstBrand.kind === 'store') {
    return !isInTypeName;
  }
  // An inexact spelling does not turn a clearly named product into a flavor: "MORNING TALLY CEREAL".
  const isOtherProduct =
    head !== null &&
    !product.head &&
    (head.type.role === 'product' ||
      words[Math.max(...head.wordIndexes)]!.text.endsWith('s'));
  const isDistinct =
    (cost <= LISTED_ABBREVIATION_COST || !isOtherProduct) &&
    (letterCount > 3 || cost === 0 || brandTokens.length > 1) &&
    (brandTokens.length > 1 || !brandTokens.some(isCommonWord));
  return (
    brandMatches.length > 1 ||
    (isDistinct && !isInTypeName) ||
    (product.head
      ? isListedType(product.types[0]!, brand) && !isInTypeName
      : head === null || (letterCount === 3 && !brandTokens.some(isCommonWord)))
  );
}

/** Reads a description into brand, product type, variety words and sizes. */
export const readReceiptLine = memoizeByKey((description): LineReading => {
  const {text, sizes} = extractLineSizes(normalizeProductText(description));
  const allTokens = splitTokens(text);
  const tokens = allTokens.some(token =>
    getVocabulary().nonProductWords.has(stemWord(token)),
  )
    ? []
    : allTokens;
  const unbranded = readWithBrands(tokens, []);
  const readings = findKnownBrands(tokens)
    .map(match => readWithBrands(tokens, appendProductLine(match)))
    .filter(reading => isPlausible(reading, tokens, unbranded.product));
  return {
    tokens,
    sizes,
    isBrandUnique: readings.length === 1,
    ...(readings.find(({brandMatches}) => brandMatches.length > 1) ??
      readings[0] ??
      unbranded),
  };
});
