import {median} from 'es-toolkit/math/median';
import {formatCount, type CalendarDate, type Steps} from '../common';
import {getItemKey, isGenericItem} from '../groceries';
import {isSameOrSubtype} from '../groceries/taxonomy/taxonomy';
import {MAX_ITEM_QUANTITY} from '../lists';
import {getItemIdentity} from './productIdentity';
import {getDayNumber, type PurchaseHistory} from './purchaseHistories';

const MIN_PURCHASE_COUNT = 3;
const RECENT_PURCHASE_COUNT = 8;
/** A list is written shortly before the product runs out. */
const DUE_INTERVAL_SHARE = 0.85;
/** A product that was not bought for this many intervals, and a week, is no longer a habit. */
const MAX_MISSED_INTERVAL_COUNT = 3;

export interface DueProduct extends Pick<PurchaseHistory, 'text' | 'keys'> {
  /** The usual number of units. */
  quantity: number;
  intervalDays: number;
  elapsedDays: number;
}

function findDueProduct(
  {text, keys, quantitiesByDay}: PurchaseHistory,
  today: number,
): DueProduct | null {
  if (quantitiesByDay.size < MIN_PURCHASE_COUNT) {
    return null;
  }
  const days = [...quantitiesByDay.keys()]
    .sort((left, right) => right - left)
    .slice(0, RECENT_PURCHASE_COUNT);
  const intervals = days.slice(1).map((day, index) => days[index]! - day);
  const intervalDays = Math.round(median(intervals));
  const elapsedDays = today - days[0]!;
  const regularCount = intervals.filter(
    interval => interval >= intervalDays / 2 && interval <= intervalDays * 2,
  ).length;
  const isDue =
    regularCount > intervals.length / 2 &&
    elapsedDays >= Math.round(DUE_INTERVAL_SHARE * intervalDays) &&
    elapsedDays <= MAX_MISSED_INTERVAL_COUNT * intervalDays + 7;
  const quantity = Math.min(
    Math.floor(median(days.map(day => quantitiesByDay.get(day)!))),
    MAX_ITEM_QUANTITY,
  );
  return isDue ? {text, keys, quantity, intervalDays, elapsedDays} : null;
}

/** True if buying one would make a reminder of the other redundant, as with "milk" and "whole milk". */
function isSameNeed(leftText: string, rightText: string): boolean {
  const left = getItemIdentity(leftText);
  const right = getItemIdentity(rightText);
  if (!left.primaryType || !right.primaryType) {
    return getItemKey(leftText) === getItemKey(rightText);
  }
  return (
    left.form === right.form &&
    (left.primaryType === right.primaryType ||
      (isSameOrSubtype(left.primaryType, right.primaryType) &&
        !isGenericItem(rightText)) ||
      (isSameOrSubtype(right.primaryType, left.primaryType) &&
        !isGenericItem(leftText)))
  );
}

/** Returns the products that are bought at regular intervals, are due and are not among `listedTexts`, most overdue first. */
export function* findDueProducts(
  histories: readonly PurchaseHistory[],
  listedTexts: readonly string[],
  today: CalendarDate,
): Steps<DueProduct[]> {
  let products: DueProduct[] = [];
  for (const history of histories) {
    const product = findDueProduct(history, getDayNumber(today));
    if (product) {
      products.push(product);
      getItemIdentity(product.text);
    }
    yield;
  }
  for (const listedText of products.length > 0 ? listedTexts : []) {
    products = products.filter(({text}) => !isSameNeed(text, listedText));
    yield;
  }
  return products.sort(
    (left, right) =>
      right.elapsedDays / right.intervalDays -
      left.elapsedDays / left.intervalDays,
  );
}

/** Returns "About every 7 days, last bought 9 days ago". */
export function describeDueProduct({
  intervalDays,
  elapsedDays,
}: DueProduct): string {
  const intervalText =
    intervalDays === 1 ? 'day' : formatCount(intervalDays, 'day');
  const elapsedText =
    elapsedDays === 1 ? 'yesterday' : `${formatCount(elapsedDays, 'day')} ago`;
  return `About every ${intervalText}, last bought ${elapsedText}`;
}
