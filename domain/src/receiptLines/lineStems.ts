import {stemWord} from '../groceries/stemWord';
import {isSameOrSubtype} from '../groceries/taxonomy/taxonomy';
import type {Brand} from './brands';
import type {BrandComparison} from './compareBrand';
import type {OfferTerms} from './offerTerms';
import type {ProductReading} from './readProduct';
import type {SizeRange} from './sizes';
import {getType, getVocabulary} from './vocabulary';

const MIN_DRY_FOOD_OUNCES = 32;

/** Returns the stem of the way in which a product is preserved, if its brand, words or size imply one. */
function findPreservationStem(
  {words, types: [type]}: ProductReading,
  brand: Brand | null,
  sizes: readonly SizeRange[],
): string | null {
  const {frozenWords, groupsByType} = getVocabulary();
  const ounces = sizes.find(({dimension}) => dimension === 'measure')?.min;
  if (type && ounces && isSameOrSubtype(type, getType('pet food'))) {
    return stemWord(ounces >= MIN_DRY_FOOD_OUNCES ? 'dry' : 'wet');
  }
  if (brand?.isFrozen || words.some(({stems}) => frozenWords.has(stems[0]!))) {
    return 'frozen';
  }
  // Sardines are seafood, and neither fresh nor frozen.
  return brand?.isCanned ||
    (type?.aisleId === 'canned' && groupsByType.has(type))
    ? 'canned'
    : null;
}

/** Returns the stems that a line prints or implies, spelled as the title of `terms` spells them. */
export function collectLineStems(
  product: ProductReading,
  {brand, brands}: BrandComparison,
  sizes: readonly SizeRange[],
  terms: OfferTerms,
): Set<string> {
  const {words, mentions} = product;
  const preservationStem = findPreservationStem(product, brand, sizes);
  return new Set([
    ...words.flatMap(word => word.stems),
    // A title can join two words: "lowfat".
    ...words
      .slice(1)
      .map((word, index) => `${words[index]!.stems[0]}${word.stems[0]}`),
    // It can also split one: "corn starch".
    ...terms.stems.slice(1).flatMap((stem, index) => {
      const parts = [terms.stems[index]!, stem];
      return words.some(word => word.stems.includes(parts.join('')))
        ? parts
        : [];
    }),
    ...mentions.flatMap(mention => mention.stems),
    ...brands.flatMap(other =>
      other === terms.brand || !terms.brand
        ? other.stems.filter(stem => stem === 'organic')
        : other.stems,
    ),
    ...(preservationStem ? [preservationStem] : []),
  ]);
}
