import {sumBy} from 'es-toolkit/math/sumBy';
import {parseDealPrice, type CircularDeal} from '../circulars';
import type {Quantity} from '../circulars/packageSize';
import {memoizeByKey} from '../groceries/collections';
import type {ListItem} from '../lists';
import type {PurchasedLine} from '../receipts';
import type {AvailableOffer} from '../trip';
import {
  divideAmounts,
  getLineSize,
  getStatedAmount,
  getTitleSize,
  multiplyAmount,
  POUND,
  sumAmounts,
} from './amounts';
import {getItemIdentity} from './productIdentity';

/** From this quantity on, "eggs ×6" or "apples ×6" counts pieces. */
const MIN_PIECE_COUNT = 4;
const MIN_PRODUCE_BAG_POUNDS = 2;

export type PlannedItem = Pick<
  ListItem,
  'id' | 'text' | 'barcode' | 'quantity' | 'note' | 'retailerId' | 'priceCents'
>;

/** The units of an item that one deal or one past purchase prices. */
export interface QuotePart {
  source:
    {kind: 'deal'; deal: CircularDeal} | {kind: 'receipt'; line: PurchasedLine};
  /** A weighed amount is one unit. */
  unitCount: number;
  /** For all units, before offers. */
  cents: number;
  /** Of all units; null if their size is unknown. */
  amount: Quantity | null;
  /** Where a weighed `amount` comes from; null for packages. A `nominal` weight serves only to compare unit prices. */
  weightBasis: 'stated' | 'last_bought' | 'nominal' | null;
  /** The offers that the product qualifies for, whatever its quantity. */
  offers: AvailableOffer[];
}

/** The price of an item's whole quantity at one retailer. */
export interface Quote {
  retailerId: string;
  /** A second part has the units that a deal leaves over. */
  parts: [QuotePart, ...QuotePart[]];
  cents: number;
  amount: Quantity | null;
}

/** How much of a product an item asks for. */
export interface Demand {
  quantity: number;
  statedAmount: Quantity | null;
  isProduce: boolean;
  /** The amount of a weighed product that the shopper last bought. */
  usualWeight: Quantity | null;
}

interface DemandedWeight extends Pick<QuotePart, 'weightBasis'> {
  weight: Quantity;
}

export const getDealPrice = memoizeByKey(priceText => {
  const price = parseDealPrice(priceText);
  return price && price.cents > 0 && !price.needsOtherPurchase ? price : null;
});

export function getLineWeight({
  purchases: [purchase],
}: PurchasedLine): Quantity | null {
  return purchase?.weightPounds
    ? multiplyAmount(POUND, purchase.weightPounds / purchase.quantity)
    : null;
}

/** `purchases` must be newest first. */
export function createDemand(
  item: PlannedItem,
  purchases: PurchasedLine[],
): Demand {
  const {primaryType, form} = getItemIdentity(item.text);
  return {
    quantity: item.quantity,
    statedAmount: getStatedAmount(item),
    isProduce: primaryType?.aisleId === 'produce' && form === null,
    usualWeight: purchases.map(getLineWeight).find(Boolean) ?? null,
  };
}

function countPackages(
  {quantity, statedAmount, isProduce}: Demand,
  size: Quantity | null,
): number {
  const statedCount = divideAmounts(statedAmount, size);
  if (statedCount !== null || !size) {
    return Math.ceil(statedCount ?? quantity);
  }
  const isPieceCount = quantity >= MIN_PIECE_COUNT;
  if (size.dimension === 'count') {
    return isProduce || (isPieceCount && 2 * quantity >= size.amount)
      ? Math.ceil(quantity / size.amount)
      : quantity;
  }
  return isProduce &&
    isPieceCount &&
    divideAmounts(size, POUND)! >= MIN_PRODUCE_BAG_POUNDS
    ? 1
    : quantity;
}

/** The quantity of produce counts pieces, so only that of other products multiplies a weight. */
function getDemandedWeight({
  quantity,
  statedAmount,
  isProduce,
  usualWeight,
}: Demand): DemandedWeight {
  return statedAmount?.dimension === 'weight'
    ? {weight: statedAmount, weightBasis: 'stated'}
    : {
        weight: multiplyAmount(usualWeight ?? POUND, isProduce ? 1 : quantity),
        weightBasis: usualWeight ? 'last_bought' : 'nominal',
      };
}

/** True if `quote` is a price by weight for an item whose weight is unknown. */
export function isWeightUnknown(quote: Quote | undefined): boolean {
  return quote?.parts[0].weightBasis === 'nominal';
}

function createWeighedPart(
  source: QuotePart['source'],
  {weight, weightBasis}: DemandedWeight,
  cents: number,
): QuotePart {
  return {
    source,
    unitCount: 1,
    cents: Math.max(1, Math.round(cents)),
    amount: weight,
    weightBasis,
    offers: [],
  };
}

function createPackagedPart(
  source: QuotePart['source'],
  unitCount: number,
  size: Quantity | null,
  cents: number,
): QuotePart {
  return {
    source,
    unitCount,
    cents,
    amount: size && multiplyAmount(size, unitCount),
    weightBasis: null,
    offers: [],
  };
}

function createLinePart(line: PurchasedLine, unitCount: number): QuotePart {
  return createPackagedPart(
    {kind: 'receipt', line},
    unitCount,
    getLineSize(line.description),
    unitCount * line.unitCents,
  );
}

function createQuote(retailerId: string, ...parts: Quote['parts']): Quote {
  return {
    retailerId,
    parts,
    cents: sumBy(parts, ({cents}) => cents),
    amount: sumAmounts(parts.map(({amount}) => amount)),
  };
}

/** Returns the price of one pound, or null if the line's latest purchase was not weighed. */
export function getPoundCents({
  purchases: [purchase],
}: PurchasedLine): number | null {
  return purchase?.weightPounds
    ? Math.round(purchase.paidCents / purchase.weightPounds)
    : null;
}

export function createReceiptQuote(
  line: PurchasedLine,
  retailerId: string,
  demand: Demand,
): Quote {
  const poundCents = getPoundCents(line);
  const demandedWeight = getDemandedWeight(demand);
  return createQuote(
    retailerId,
    poundCents === null
      ? createLinePart(
          line,
          countPackages(demand, getLineSize(line.description)),
        )
      : createWeighedPart(
          {kind: 'receipt', line},
          demandedWeight,
          (poundCents * demandedWeight.weight.amount) / POUND.amount,
        ),
  );
}

/**
 * Prices as many units at `deal` as its multiple, minimum and limit allow, and the rest at `lastLine`.
 * Returns null if the deal covers none, or if the rest has no price.
 */
export function createDealQuote(
  deal: CircularDeal,
  lastLine: PurchasedLine | undefined,
  demand: Demand,
): Quote | null {
  const price = getDealPrice(deal.priceText);
  if (!price) {
    return null;
  }
  const {cents, unitCount, unitWeight, minCount, maxCount} = price;
  const source = {kind: 'deal', deal} as const;
  if (unitWeight) {
    const demandedWeight = getDemandedWeight(demand);
    const {weight} = demandedWeight;
    const nominalCount = Math.max(1, divideAmounts(weight, unitWeight)!);
    return nominalCount < minCount || nominalCount > maxCount
      ? null
      : createQuote(
          deal.retailerId,
          createWeighedPart(
            source,
            demandedWeight,
            (cents * weight.amount) / unitWeight.amount / unitCount,
          ),
        );
  }
  const size = getTitleSize(deal.title);
  const packageCount = countPackages(demand, size);
  const multipleCount = Math.floor(
    Math.min(packageCount, maxCount) / unitCount,
  );
  const saleCount = multipleCount * unitCount;
  if (saleCount < minCount) {
    return null;
  }
  const part = createPackagedPart(
    source,
    saleCount,
    size,
    multipleCount * cents,
  );
  if (saleCount === packageCount) {
    return createQuote(deal.retailerId, part);
  }
  const isSamePackage =
    lastLine &&
    !getLineWeight(lastLine) &&
    (divideAmounts(getLineSize(lastLine.description), size) ?? 1) === 1;
  return isSamePackage
    ? createQuote(
        deal.retailerId,
        part,
        createLinePart(lastLine, packageCount - saleCount),
      )
    : null;
}
