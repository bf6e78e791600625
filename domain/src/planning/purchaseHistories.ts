import {upperFirst} from 'es-toolkit/string/upperFirst';
import {
  DAY_MS,
  getCalendarDate,
  type CalendarDate,
  type Steps,
} from '../common';
import {getItemKey, isGenericItem, prepareMatching} from '../groceries';
import {appendToIndex} from '../groceries/collections';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import {fitLine} from '../lists';
import type {PurchasedLine} from '../receipts';
import {MAX_PRODUCT_KEY_LENGTH} from '../spending';
import {listProductTypes} from './lastPurchases';
import {findPreservedForm, getItemIdentity} from './productIdentity';

/** An item is often checked off a day or two after the trip, when its receipt is read. */
const MAX_TRIP_OFFSET_DAYS = 2;

/** A list item that went into the cart. */
export interface CheckedItem {
  text: string;
  quantity: number;
  checkedAt: string;
}

export interface PurchaseHistory {
  text: string;
  /** The key of `text`, and then those of the receipt products that it stands for. */
  keys: string[];
  /** The units bought, by `getDayNumber`. */
  quantitiesByDay: Map<number, number>;
}

/** Returns the days since 1970-01-01. */
export function getDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

function getHistoryKey(text: string): string {
  return fitLine(getItemKey(text), MAX_PRODUCT_KEY_LENGTH);
}

function getOrCreateHistory(
  historiesByKey: Map<string, PurchaseHistory>,
  text: string,
): PurchaseHistory {
  const key = getHistoryKey(text);
  const history = historiesByKey.get(key) ?? {
    text,
    keys: [key],
    quantitiesByDay: new Map(),
  };
  historiesByKey.set(key, history);
  return history;
}

/** Returns the product's name, and the most specific item text that the line satisfies. */
function nameLine(
  {description, productName, productKey}: PurchasedLine,
  textsByType: Map<ProductType, string[]>,
): {name: string; itemText: string | undefined} | null {
  const types = listProductTypes(productName ?? '');
  const [type] = types;
  if (!type || type.isForm) {
    return null;
  }
  const stems = productKey?.split(' ') ?? [];
  const form = findPreservedForm(description, type, stems);
  const listWords = (text: string): string[] => {
    const {modifiers, brandKeys, adjectives} = getItemIdentity(text);
    return [...modifiers, ...brandKeys, ...adjectives];
  };
  const [itemText] = types.flatMap(supertype =>
    (textsByType.get(supertype) ?? [])
      .filter(
        text =>
          (supertype === type || !isGenericItem(text)) &&
          getItemIdentity(text).form === form &&
          listWords(text).every(word =>
            stems.some(stem => stem.startsWith(word)),
          ),
      )
      .sort((left, right) => listWords(right).length - listWords(left).length),
  );
  return {name: upperFirst(`${form ?? ''} ${type.name}`.trim()), itemText};
}

/**
 * Joins receipts and checked items into one history for each product, named in the shopper's own words
 * where there are any. A trip that left both counts once. `checkedItems` must be latest first.
 */
export function* listPurchaseHistories(
  lines: readonly PurchasedLine[],
  checkedItems: readonly CheckedItem[],
  timeZone: string,
): Steps<PurchaseHistory[]> {
  yield* prepareMatching();
  const historiesByKey = new Map<string, PurchaseHistory>();
  const textsByType = new Map<ProductType, string[]>();
  for (const text of new Set(checkedItems.map(item => item.text))) {
    const {primaryType} = getItemIdentity(text);
    if (getOrCreateHistory(historiesByKey, text).text === text && primaryType) {
      appendToIndex(textsByType, primaryType, text);
    }
    yield;
  }
  for (const line of lines) {
    const names = nameLine(line, textsByType);
    if (names) {
      const history = getOrCreateHistory(
        historiesByKey,
        names.itemText ?? names.name,
      );
      history.keys = [...new Set([...history.keys, getHistoryKey(names.name)])];
      for (const {purchaseDate, quantity} of line.purchases) {
        const day = getDayNumber(purchaseDate);
        history.quantitiesByDay.set(
          day,
          (history.quantitiesByDay.get(day) ?? 0) + quantity,
        );
      }
    }
    yield;
  }
  const receiptDaysByHistory = new Map<PurchaseHistory, number[]>();
  for (const {text, quantity, checkedAt} of checkedItems) {
    const history = getOrCreateHistory(historiesByKey, text);
    const receiptDays = receiptDaysByHistory.get(history) ?? [
      ...history.quantitiesByDay.keys(),
    ];
    receiptDaysByHistory.set(history, receiptDays);
    const day = getDayNumber(getCalendarDate(checkedAt, timeZone));
    if (
      receiptDays.every(
        receiptDay => Math.abs(receiptDay - day) > MAX_TRIP_OFFSET_DAYS,
      )
    ) {
      history.quantitiesByDay.set(day, quantity);
    }
    yield;
  }
  return [...historiesByKey.values()];
}
