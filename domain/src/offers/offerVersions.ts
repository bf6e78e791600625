import {uniq} from 'es-toolkit/array/uniq';
import {normalizeSearchText} from '../common';
import type {Offer} from './offer';

/** The fields that an activation keeps. */
export type OfferTerms = Omit<Offer, 'id' | 'imageKey' | 'reviewMode'>;

type OfferProduct = Pick<
  Offer,
  'title' | 'brand' | 'category' | 'productBarcodes'
>;

/** Words that the titles of unrelated products share. */
const GENERIC_WORD_PATTERN =
  /^(any|and|for|the|with|brand|size|variety|larger|(pack|count|ounce|pound|lb|gallon|bag|box|can|bottle)(e?s)?)$/;

function listProductWords({title, brand}: OfferProduct): string[] {
  const words = normalizeSearchText(title)
    .replace(normalizeSearchText(brand ?? ''), '')
    .match(/[a-z]{3,}/g);
  return (words ?? []).filter(word => !GENERIC_WORD_PATTERN.test(word));
}

/**
 * Tells a correction of an offer from its reuse for another product. Two versions are of one product
 * if they share a barcode or their title, or a word that names the product and their brand or category.
 * Brand and category suffice if no barcodes contradict them, which covers a misspelled title.
 */
export function isSameProduct(
  left: OfferProduct,
  right: OfferProduct,
): boolean {
  if (
    normalizeSearchText(left.title) === normalizeSearchText(right.title) ||
    left.productBarcodes.some(gtin => right.productBarcodes.includes(gtin))
  ) {
    return true;
  }
  const rightWords = listProductWords(right);
  const isSameBrand =
    left.brand !== null &&
    normalizeSearchText(left.brand) === normalizeSearchText(right.brand ?? '');
  const isSameCategory = left.category === right.category;
  if (listProductWords(left).some(word => rightWords.includes(word))) {
    return isSameBrand || isSameCategory;
  }
  return (
    isSameBrand &&
    isSameCategory &&
    (left.productBarcodes.length === 0 || right.productBarcodes.length === 0)
  );
}

/**
 * Returns the terms of an activation: those of `activatedVersion`, with every barcode, retailer, region
 * and day that `laterVersions` added. An addition stays when a still later version removes it, because
 * a purchase can have relied on it. A version for another product adds nothing.
 */
export function mergeOfferVersions<Version extends OfferTerms>(
  activatedVersion: Version,
  laterVersions: readonly OfferTerms[],
): Version {
  const versions = [
    activatedVersion,
    ...laterVersions.filter(version =>
      isSameProduct(activatedVersion, version),
    ),
  ];
  return {
    ...activatedVersion,
    productBarcodes: uniq(
      versions.flatMap(({productBarcodes}) => productBarcodes),
    ),
    retailerIds: uniq(versions.flatMap(({retailerIds}) => retailerIds)),
    regions: uniq(versions.flatMap(({regions}) => regions)),
    startsAt: versions.map(({startsAt}) => startsAt).sort()[0]!,
    endsAt: versions.map(({endsAt}) => endsAt).sort()[versions.length - 1]!,
  };
}
