import {
  formatCents,
  formatCount,
  formatDate,
  formatStoreAddress,
  getOfferEndDate,
  getOfferStartDate,
  getRegionName,
  type DealInput,
  type OfferInput,
  type PreviewRow,
  type RetailerInput,
  type StoreInput,
} from '@cartpenny/domain';

export type RecordDescription = Pick<PreviewRow, 'title' | 'description'>;

export type RetailerNames = Map<string, string>;

export function mapRetailerNames(
  retailers: {id: string; name: string}[],
): RetailerNames {
  return new Map(retailers.map(({id, name}) => [id, name]));
}

function joinParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeRetailer({
  name,
  regions,
  aliases,
  color,
}: RetailerInput): RecordDescription {
  return {
    title: name,
    description: joinParts(regions.join(', '), aliases.join(', '), color),
  };
}

export function describeOffer(
  offer: OfferInput,
  retailerNames: RetailerNames,
): RecordDescription {
  return {
    title: offer.title,
    description: joinParts(
      offer.externalId,
      `${formatCents(offer.amountCents)} ${offer.cashBack ? 'back' : 'off'}`,
      offer.retailerIds.map(id => retailerNames.get(id)).join(', '),
      `${formatDate(getOfferStartDate(offer.startsAt, 'UTC'))} – ${formatDate(getOfferEndDate(offer.endsAt, 'UTC'))}`,
    ),
  };
}

export function describeStore(
  store: StoreInput,
  retailerNames: RetailerNames,
): RecordDescription {
  return {
    title: store.name,
    description: joinParts(
      retailerNames.get(store.retailerId),
      store.externalId && `Store ${store.externalId}`,
      formatStoreAddress(store),
      `${store.lat}, ${store.lng}`,
    ),
  };
}

export function describeDeal(
  deal: DealInput,
  retailerNames: RetailerNames,
): RecordDescription {
  return {
    title: deal.title,
    description: joinParts(
      deal.priceText,
      retailerNames.get(deal.retailerId),
      `${formatDate(deal.weekStart)} – ${formatDate(deal.weekEnd)}`,
    ),
  };
}

export function formatDescription({
  title,
  description,
}: RecordDescription): string {
  return `“${title}” (${description})`;
}

/** Returns the warning for a retailer that leaves a region in which it has stores, or null. */
export function describeRemovedRegions(
  stored: {regions: string[]; storeCountsByRegion: Record<string, number>},
  {regions}: RetailerInput,
): string | null {
  const storeTexts = Object.entries(stored.storeCountsByRegion)
    .filter(
      ([region]) =>
        stored.regions.includes(region) && !regions.includes(region),
    )
    .map(
      ([region, count]) =>
        `${getRegionName(region)} hides ${formatCount(count, 'store')}`,
    );
  return storeTexts.length > 0
    ? `Removing ${storeTexts.join(', and ')} from shoppers there, with this retailer's circular. Nothing is deleted: adding the region again brings them back.`
    : null;
}
