import type {Steps} from '../common';
import {
  getGtinReadings,
  getItemKey,
  type ItemMatcher,
  type MatchableItem,
} from '../groceries';
import {appendToIndex, memoizeByKey} from '../groceries/collections';
import {expandTypes} from '../groceries/productProfile';
import {findTypeByName, type ProductType} from '../groceries/taxonomy/taxonomy';
import {
  prepareLineReading,
  readReceiptLine,
} from '../receiptLines/readReceiptLine';
import type {PurchasedLine} from '../receipts';
import {findLastPurchases} from '../trip';
import {getItemIdentity, hasItemVariety} from './productIdentity';

/** The indexes of lines by type, stem, barcode and text. The key null has the lines that the server did not identify. */
type LineIndex = Map<ProductType | string | null, number[]>;

const indexesByLines = new WeakMap<readonly PurchasedLine[], LineIndex>();

/** Returns the type with this name, followed by its supertypes. */
export const listProductTypes = memoizeByKey(productName => {
  const type = findTypeByName(productName);
  return type ? expandTypes([type], []) : [];
});

/** Reading a description takes milliseconds on a phone, so the server's identification selects which to read. */
function* getLineIndex(lines: readonly PurchasedLine[]): Steps<LineIndex> {
  const cachedIndex = indexesByLines.get(lines);
  if (cachedIndex) {
    return cachedIndex;
  }
  if (lines.length > 0) {
    yield* prepareLineReading();
  }
  const index: LineIndex = new Map();
  for (const [lineIndex, line] of lines.entries()) {
    [
      ...listProductTypes(line.productName ?? ''),
      ...(line.productKey?.split(' ') ?? [null]),
      ...getGtinReadings(line.itemCode ?? ''),
      getItemKey(line.description),
    ].forEach(key => appendToIndex(index, key, lineIndex));
    yield;
  }
  indexesByLines.set(lines, index);
  return index;
}

function listItemKeys({
  text,
  barcode,
}: MatchableItem): (ProductType | string | null)[] {
  const {types, brandKeys, modifiers} = getItemIdentity(text);
  // "CHOBANI GRK" is identified as yogurt, and satisfies "Greek yogurt".
  const parentTypes = types
    .flatMap(({ancestors}) => ancestors.slice(0, 1))
    .filter(({isGeneric}) => !isGeneric);
  return [
    null,
    barcode,
    getItemKey(text),
    ...(types.length > 0
      ? [...types, ...parentTypes]
      : [...brandKeys, ...modifiers]),
  ];
}

/** Returns the item's latest purchase at each retailer, newest first. `lines` must be newest first. */
export function* findItemPurchases(
  item: MatchableItem,
  matcher: ItemMatcher,
  lines: readonly PurchasedLine[],
): Steps<PurchasedLine[]> {
  const index = yield* getLineIndex(lines);
  const lineIndexes = new Set(
    listItemKeys(item).flatMap(key => index.get(key) ?? []),
  );
  const linesByRetailerId = new Map<string | null, PurchasedLine[]>();
  for (const lineIndex of [...lineIndexes].sort(
    (left, right) => left - right,
  )) {
    const line = lines[lineIndex]!;
    const latestLine = linesByRetailerId.get(line.retailerId)?.[0] ?? line;
    if (line.purchaseDate !== latestLine.purchaseDate || line.unitCents <= 0) {
      continue;
    }
    yield;
    // Reading takes milliseconds, and the matcher finds its result cached.
    readReceiptLine(line.description);
    yield;
    if (
      matcher.findExactItemIds(line).includes(item.id) ||
      (matcher.findPricedItemIds(line).includes(item.id) &&
        hasItemVariety(line.description, item.text))
    ) {
      appendToIndex(linesByRetailerId, line.retailerId, line);
    }
  }
  return [...linesByRetailerId.values()].flatMap(
    retailerLines =>
      findLastPurchases(retailerLines, [item], matcher).get(item.id) ?? [],
  );
}
