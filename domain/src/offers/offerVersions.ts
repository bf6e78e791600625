import {sortBy} from 'es-toolkit/array/sortBy';
import {uniq} from 'es-toolkit/array/uniq';
import {normalizeSearchText} from '../common';
import type {Offer} from './offer';
import type {OfferPeriod} from './offerPhase';

/** The fields that an activation keeps. */
export type OfferTerms = Omit<
  Offer,
  'id' | 'imageKey' | 'reviewMode' | 'periods'
>;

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

/** Returns the union of the versions' dates, in order. It skips a later version that was ended before its start. */
function mergePeriods(versions: OfferPeriod[]): OfferPeriod[] {
  const periods: OfferPeriod[] = [];
  const datedVersions = versions.filter(
    ({startsAt, endsAt}, index) => index === 0 || startsAt <= endsAt,
  );
  for (const {startsAt, endsAt} of sortBy(datedVersions, ['startsAt'])) {
    const lastPeriod = periods[periods.length - 1];
    if (!lastPeriod || startsAt > lastPeriod.endsAt) {
      periods.push({startsAt, endsAt});
    } else if (endsAt > lastPeriod.endsAt) {
      lastPeriod.endsAt = endsAt;
    }
  }
  return periods;
}

/**
 * Returns the terms of an activation: those of `activatedVersion`, with every barcode, retailer, region
 * and day that `laterVersions` added. An addition stays when a still later version removes it, because
 * a purchase can have relied on it. A version for another product adds nothing.
 */
export function mergeOfferVersions<Version extends OfferTerms>(
  activatedVersion: Version,
  laterVersions: readonly OfferTerms[],
): Version & OfferPeriod {
  const versions = [
    activatedVersion,
    ...laterVersions.filter(version =>
      isSameProduct(activatedVersion, version),
    ),
  ];
  const periods = mergePeriods(versions);
  return {
    ...activatedVersion,
    productBarcodes: uniq(
      versions.flatMap(({productBarcodes}) => productBarcodes),
    ),
    retailerIds: uniq(versions.flatMap(({retailerIds}) => retailerIds)),
    regions: uniq(versions.flatMap(({regions}) => regions)),
    startsAt: periods[0]!.startsAt,
    endsAt: periods[periods.length - 1]!.endsAt,
    ...(periods.length > 1 && {periods}),
  };
}
