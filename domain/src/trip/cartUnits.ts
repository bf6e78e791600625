import {DAY_MS, getCalendarDate} from '../common';
import {compareWithOffer} from '../groceries';
import {getCheckTime, type ListItem} from '../lists';
import type {Offer} from '../offers';
import {isLimitedToBarcodes, type TripContext} from './offerRules';

/** An item that was checked longer ago belongs to an earlier trip. */
const MAX_TRIP_DURATION_MS = DAY_MS;

/** One of an item's `quantity` units. */
export interface ItemUnit {
  item: ListItem;
  isScanned: boolean;
}

/** True if `item` is still to buy, or in the cart. */
export function isTripItem(item: ListItem, now: Date): boolean {
  return (
    !item.checked ||
    now.getTime() - Date.parse(getCheckTime(item)) <= MAX_TRIP_DURATION_MS
  );
}

/** Returns the receipts that can be for the store and the day on which `item` was checked. */
function listTripReceipts(
  item: ListItem,
  {receipts, retailerId, timeZone}: TripContext,
): TripContext['receipts'] {
  const storeReceipts = receipts.filter(
    receipt =>
      item.checked && (receipt.retailerId ?? retailerId) === retailerId,
  );
  if (storeReceipts.length === 0) {
    return [];
  }
  const checkDate = getCalendarDate(new Date(getCheckTime(item)), timeZone);
  return storeReceipts.filter(({purchaseDate}) => purchaseDate >= checkDate);
}

/** True if the receipt of the cart that held `item` was sent. */
export function isPaidItem(item: ListItem, context: TripContext): boolean {
  // This filter comes first, because it usually saves formatting a date.
  const receipts = context.receipts.filter(
    ({submittedAt}) => item.checked && submittedAt >= getCheckTime(item),
  );
  return listTripReceipts(item, {...context, receipts}).length > 0;
}

/** Returns no units for an item of another store or an earlier trip. */
export function listTripUnits(
  item: ListItem,
  context: TripContext,
): ItemUnit[] {
  const {checked, quantity, scanCount, retailerId} = item;
  const isExcluded =
    (retailerId ?? context.retailerId) !== context.retailerId ||
    !isTripItem(item, context.now) ||
    (checked && isPaidItem(item, context));
  return Array.from({length: isExcluded ? 0 : quantity}, (_value, index) => ({
    item,
    isScanned: checked && index < scanCount,
  }));
}

/** Returns null if only the shopper can tell. A barcode from an earlier trip proves nothing. */
export function isQualifyingUnit(
  offer: Offer,
  {item, isScanned}: ItemUnit,
  context: TripContext,
): boolean | null {
  if (isScanned && offer.productBarcodes.includes(item.barcode ?? '')) {
    return true;
  }
  if (isLimitedToBarcodes(offer)) {
    return isScanned ? false : null;
  }
  // A number in the title or terms is usually a size, which an item's text does not prove.
  const hasSize = /\d|gallon|quart|pint|dozen/i.test(offer.title + offer.terms);
  const isProvedByText =
    !hasSize &&
    compareWithOffer(item.text, offer) === 'same' &&
    // An item that is checked after the day's receipt was probably on it.
    listTripReceipts(item, context).length === 0;
  return isProvedByText ? true : null;
}
