import {memoizeByKey} from './collections';
import {hasAllKeywords} from './itemQuery';
import type {MatchableOffer} from './offerMatcher';
import {
  createProductProfile,
  hasStatedBrand,
  type ProductProfile,
} from './productProfile';

const getTextProfile = memoizeByKey(text =>
  createProductProfile(text, null, null),
);
const profilesByOffer = new WeakMap<MatchableOffer, ProductProfile>();

/** Compares a product's name, with its brand, to an offer's title. Sizes are ignored. */
export function compareWithOffer(
  productText: string,
  offer: MatchableOffer,
): 'same' | 'other_brand' | 'other_variety' {
  if (offer.brand && !hasStatedBrand(productText, offer.brand)) {
    return 'other_brand';
  }
  const product = getTextProfile(productText);
  const profile =
    profilesByOffer.get(offer) ??
    createProductProfile(offer.title, offer.brand, offer.category);
  profilesByOffer.set(offer, profile);
  const {namedTypes, modifiers, isAnyVariety} = profile;
  const hasType =
    namedTypes.length === 0 ||
    namedTypes.some(type => product.types.includes(type));
  return hasType && (isAnyVariety || hasAllKeywords(product, modifiers))
    ? 'same'
    : 'other_variety';
}
