import {compareWithOffer} from '../groceries';
import type {ListItem} from '../lists';
import type {Offer} from '../offers';
import {
  findTripRefusal,
  getPromisedCents,
  isLimitedToBarcodes,
  type TripContext,
} from './offerRules';

export interface CheckoutLine {
  offer: Offer;
  amountCents: number;
  isActivated: boolean;
  /**
   * `in_cart`: enough qualifying units are checked. `unconfirmed`: enough are checked, but they may be
   * another brand or size. `unchecked`: the list has enough. `below_minimum`: it has too few.
   */
  status: 'in_cart' | 'unconfirmed' | 'unchecked' | 'below_minimum';
  /** Never empty. Items that are known to qualify come first. */
  items: ListItem[];
  /** How many units the list lacks. */
  missingCount: number;
}

export interface Checkout {
  /** The offers that can pay today at the store, largest first. */
  lines: CheckoutLine[];
  /** Activated cash back with status `in_cart`. */
  readyCents: number;
}

/** Identifies the shopper's statement that `item` qualifies. Any later edit of the item voids it. */
export function getConfirmationKey(offer: Offer, item: ListItem): string {
  return [offer.id, item.id, item.updatedAt].join(' ');
}

/** Returns null if only the shopper can tell. */
function isQualifyingItem(
  offer: Offer,
  {text, barcode}: ListItem,
): boolean | null {
  if (barcode && offer.productBarcodes.includes(barcode)) {
    return true;
  }
  if (isLimitedToBarcodes(offer)) {
    return barcode ? false : null;
  }
  // A number in the title or terms is usually a size, which an item's text does not prove.
  const hasSize = /\d|gallon|quart|pint|dozen/i.test(offer.title + offer.terms);
  return !hasSize && compareWithOffer(text, offer) === 'same' ? true : null;
}

export function countUnits(items: ListItem[]): number {
  return items.reduce((sum, {quantity}) => sum + quantity, 0);
}

export function sumLineCents(lines: readonly CheckoutLine[]): number {
  return lines.reduce((sum, {amountCents}) => sum + amountCents, 0);
}

function createLine(
  offer: Offer,
  matchedItems: ListItem[],
  confirmationKeys: readonly string[],
  context: TripContext,
): CheckoutLine | null {
  const qualifyingItems: ListItem[] = [];
  const possibleItems: ListItem[] = [];
  for (const item of matchedItems) {
    const isQualifying = isQualifyingItem(offer, item);
    if (
      isQualifying ??
      confirmationKeys.includes(getConfirmationKey(offer, item))
    ) {
      qualifyingItems.push(item);
    } else if (isQualifying === null || !item.checked) {
      possibleItems.push(item);
    }
  }
  const items = [...qualifyingItems, ...possibleItems];
  if (items.length === 0 || findTripRefusal(offer, context)) {
    return null;
  }
  const candidates: [CheckoutLine['status'], ListItem[]][] = [
    ['in_cart', qualifyingItems.filter(item => item.checked)],
    ['unconfirmed', items.filter(item => item.checked)],
    ['unchecked', items],
  ];
  return {
    offer,
    amountCents: getPromisedCents(offer, context),
    isActivated: offer.id in context.activationsByOfferId,
    status:
      candidates.find(
        ([, countedItems]) => countUnits(countedItems) >= offer.minQuantity,
      )?.[0] ?? 'below_minimum',
    items,
    missingCount: Math.max(0, offer.minQuantity - countUnits(items)),
  };
}

/** Says what each of a list's offers still needs. Checked items are the cart. */
export function summarizeCheckout(
  matches: readonly {offer: Offer; items: ListItem[]}[],
  confirmationKeys: readonly string[],
  context: TripContext & {retailerId: string},
): Checkout {
  const lines = matches
    .flatMap(
      ({offer, items}) =>
        createLine(offer, items, confirmationKeys, context) ?? [],
    )
    .sort((left, right) => right.amountCents - left.amountCents);
  return {
    lines,
    readyCents: sumLineCents(
      lines.filter(
        ({offer, status, isActivated}) =>
          offer.cashBack && isActivated && status === 'in_cart',
      ),
    ),
  };
}
