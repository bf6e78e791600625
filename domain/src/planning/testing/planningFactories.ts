import {createDealIndex, type CircularDeal} from '../../circulars';
import {addCalendarDays} from '../../common';
import {createOfferMatcher} from '../../groceries';
import type {Offer} from '../../offers';
import type {PurchasedLine} from '../../receipts';
import {identifyProduct} from '../../spending';
import type {PriceSources} from '../priceItems';
import type {PlannedItem} from '../quotes';

export const TODAY = '2027-03-10';

export function createItem(
  text: string,
  fields: Partial<PlannedItem> = {},
): PlannedItem {
  return {
    id: text,
    text,
    barcode: null,
    quantity: 1,
    note: null,
    retailerId: null,
    priceCents: null,
    ...fields,
  };
}

export function createDeal(
  retailerId: string,
  title: string,
  priceText: string,
): CircularDeal {
  return {
    id: `${retailerId} ${title}`,
    retailerId,
    title,
    priceText,
    weekStart: '2027-03-08',
    weekEnd: '2027-03-14',
  };
}

/** `ageDays` has the age of each purchase, newest first. */
export function createLine(
  retailerId: string,
  description: string,
  unitCents: number,
  {
    ageDays = [7],
    quantity = 1,
    weightPounds = null,
    itemCode = null,
  }: {
    ageDays?: number[];
    quantity?: number;
    weightPounds?: number | null;
    itemCode?: string | null;
  } = {},
): PurchasedLine {
  const {productKey, productName} = identifyProduct(description);
  const purchases = ageDays.map(dayCount => ({
    purchaseDate: addCalendarDays(TODAY, -dayCount),
    quantity,
    paidCents: unitCents * quantity,
    weightPounds,
  }));
  const {purchaseDate} = purchases[0]!;
  return {
    description,
    itemCode,
    productKey,
    productName,
    unitCents,
    retailerId,
    retailerName: retailerId,
    purchaseDate,
    purchases,
  };
}

/** The title's first word is the brand, unless `fields` has one. */
export function createOffer(
  title: string,
  amountCents: number,
  fields: Partial<Offer> = {},
): Offer {
  return {
    id: `${title} ${amountCents}`,
    title,
    brand: title.split(' ')[0]!,
    category: 'dairy',
    imageKey: null,
    productBarcodes: [],
    amountCents,
    minQuantity: 1,
    maxPerUser: 1,
    retailerIds: ['A', 'B', 'C'],
    regions: ['US'],
    cashBack: true,
    reviewMode: 'manual',
    terms: '',
    startsAt: '2027-03-01T00:00:00.000Z',
    endsAt: '2027-03-31T00:00:00.000Z',
    ...fields,
  };
}

export function createSources({
  deals = [],
  offers = [],
  ...fields
}: Partial<PriceSources> & {
  deals?: CircularDeal[];
  offers?: Offer[];
}): PriceSources {
  return {
    today: TODAY,
    now: new Date(`${TODAY}T15:00:00Z`),
    timeZone: 'America/Chicago',
    region: 'US',
    dealLookup: createDealIndex(deals),
    offerMatcher: createOfferMatcher(offers),
    offersById: Object.fromEntries(offers.map(offer => [offer.id, offer])),
    activationsByOfferId: {},
    pendingOfferIds: [],
    purchasedLines: [],
    ...fields,
  };
}
