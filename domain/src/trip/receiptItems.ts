import {
  isGenericItem,
  type ItemMatcher,
  type MatchableItem,
  type MatchableLine,
} from '../groceries';
import {appendToIndex} from '../groceries/collections';
import type {ListItem} from '../lists';
import type {PurchasedLine} from '../receipts';

export interface ReceiptComparison {
  /** The items that the receipt has, checked or not. */
  purchasedItems: ListItem[];
  /** The unchecked items that it lacks. */
  missingItems: ListItem[];
}

/** Each distinct line accounts for one item, so one carton does not check off both "milk" and "whole milk". */
export function compareReceiptWithList(
  lines: readonly MatchableLine[],
  items: readonly ListItem[],
  matcher: ItemMatcher,
): ReceiptComparison {
  const distinctLines = new Map(
    lines.map(line => [`${line.itemCode} ${line.description}`, line]),
  );
  const purchasedIds = new Set<string | undefined>();
  // A line with few candidates is assigned first, so that a line with alternatives cannot take its item.
  Array.from(distinctLines.values(), line =>
    matcher.findItemIdsForReceiptLine(line),
  )
    .sort((left, right) => left.length - right.length)
    .forEach(ids => purchasedIds.add(ids.find(id => !purchasedIds.has(id))));
  return {
    purchasedItems: items.filter(({id}) => purchasedIds.has(id)),
    missingItems: items.filter(
      ({id, checked}) => !checked && !purchasedIds.has(id),
    ),
  };
}

/**
 * Returns the latest purchase of each item, by item id. `lines` must be newest first. Of several
 * lines of that day and store, the item takes one that fits no other item better, then the cheapest.
 */
export function findLastPurchases(
  lines: readonly PurchasedLine[],
  items: readonly MatchableItem[],
  matcher: ItemMatcher,
): Map<string, PurchasedLine> {
  const linesByItemId = new Map<string, PurchasedLine[]>();
  for (const line of lines) {
    for (const id of matcher.findPricedItemIds(line)) {
      const latestLine = linesByItemId.get(id)?.[0] ?? line;
      if (
        line.purchaseDate === latestLine.purchaseDate &&
        line.retailerId === latestLine.retailerId
      ) {
        appendToIndex(linesByItemId, id, line);
      }
    }
  }
  const purchasesByItemId = new Map<string, PurchasedLine>();
  for (const {id, text} of items) {
    const itemLines = linesByItemId.get(id);
    if (!itemLines) {
      continue;
    }
    const exactLines = itemLines.filter(line =>
      matcher.findExactItemIds(line).includes(id),
    );
    const getRank = (line: PurchasedLine): number =>
      matcher.findPricedItemIds(line).indexOf(id);
    const [line] = (
      exactLines.length > 0 || isGenericItem(text) ? exactLines : itemLines
    ).sort(
      (left, right) =>
        getRank(left) - getRank(right) || left.unitCents - right.unitCents,
    );
    if (line) {
      purchasesByItemId.set(id, line);
    }
  }
  return purchasesByItemId;
}
