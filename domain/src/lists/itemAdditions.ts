import {clamp} from 'es-toolkit/math/clamp';
import {pick} from 'es-toolkit/object/pick';
import {normalizeGtin} from '../common';
import {getItemKey, hasMeasure} from '../groceries';
import {joinNotes} from './itemNotes';
import {
  DEFAULT_ITEM_FIELDS,
  fitItemText,
  ITEM_DETAIL_FIELDS,
  ITEM_FIELDS,
  MAX_ITEM_POSITION,
  MAX_ITEM_QUANTITY,
  type ItemDetails,
  type ItemFields,
} from './list';
import {diffItemFields} from './mergeItem';
import type {ItemEdit} from './operation';

/** A missing or null detail takes the value that the product had last time. */
export interface NewListItem extends Partial<ItemDetails> {
  text: string;
  /** Defaults to 1. */
  quantity?: number;
  /** A GTIN of any length. Any other value is dropped. */
  barcode?: string | null;
}

type IdentifiedItem = ItemFields & {id: string};

export interface ItemAddition {
  /** `increased`: the amount joined an unchecked item. `restored`: a checked item came back. */
  outcome: 'added' | 'increased' | 'restored';
  item: IdentifiedItem;
  previousItem: IdentifiedItem | null;
}

interface AdditionContext {
  sortedItems: readonly IdentifiedItem[];
  /** Oldest first. Adding one of them again keeps its id. */
  deletedItems: readonly IdentifiedItem[];
  findDetails(text: string): ItemDetails | undefined;
  generateId(): string;
}

/** A measure such as "2 cups" is not a unit to count. */
function getUnitCount({quantity = 1, note = null}: NewListItem): number {
  return quantity === 1 && hasMeasure(note) ? 0 : quantity;
}

/** Adds `newItem` to `item`. A quantity of 0 means that `item` has no amount yet, and a note from last time. */
function addAmount(item: IdentifiedItem, newItem: NewListItem): void {
  const unitCount = getUnitCount(item) + getUnitCount(newItem);
  if (newItem.note) {
    item.note = joinNotes(item.quantity > 0 ? item.note : null, newItem.note);
  }
  item.quantity = clamp(unitCount, 1, MAX_ITEM_QUANTITY);
  item.retailerId = newItem.retailerId ?? item.retailerId;
  item.priceCents = newItem.priceCents ?? item.priceCents;
  item.aisleId = newItem.aisleId ?? item.aisleId;
}

function createItemEdits(
  {outcome, item, previousItem}: ItemAddition,
  deletedItem: IdentifiedItem | undefined,
): ItemEdit[] {
  const {id: itemId, checked, position} = item;
  const edits: ItemEdit[] = previousItem
    ? []
    : [{kind: 'addItem', itemId, fields: pick(item, ITEM_FIELDS)}];
  const storedItem = previousItem ?? deletedItem;
  if (storedItem) {
    const fields = {
      ...diffItemFields(storedItem, item),
      ...(outcome !== 'increased' && {checked, position}),
    };
    edits.push({kind: 'updateItem', itemId, fields});
  }
  return edits;
}

/** Plans additions without duplicate rows. Two items are the same if their barcodes or their keys are equal. */
export function planItemAdditions(
  newItems: readonly NewListItem[],
  {sortedItems, deletedItems, findDetails, generateId}: AdditionContext,
): {additions: ItemAddition[]; edits: ItemEdit[]} {
  const deletedItemsByKey = new Map(
    deletedItems.map(item => [getItemKey(item.text), item]),
  );
  const itemsByKey = new Map<string, IdentifiedItem>();
  const itemsByBarcode = new Map<string | null, IdentifiedItem>();
  const indexItem = (item: IdentifiedItem, barcode = item.barcode): void => {
    itemsByKey.set(getItemKey(item.text), item);
    if (barcode) {
      itemsByBarcode.set(barcode, item);
    }
  };
  // Unchecked items are indexed last, so that they take precedence.
  [...sortedItems]
    .sort((left, right) => Number(right.checked) - Number(left.checked))
    .forEach(item => indexItem(item));
  let position = sortedItems[sortedItems.length - 1]?.position ?? 0;

  function createItem(text: string): Omit<IdentifiedItem, 'position'> {
    const deletedItem = deletedItemsByKey.get(getItemKey(text));
    const details = deletedItem ?? findDetails(text) ?? DEFAULT_ITEM_FIELDS;
    return {
      ...DEFAULT_ITEM_FIELDS,
      ...pick(details, ITEM_DETAIL_FIELDS),
      id: deletedItem?.id ?? generateId(),
      text,
    };
  }

  function createAddition(
    text: string,
    barcode: string | null,
    match: IdentifiedItem | undefined,
  ): ItemAddition {
    if (match?.checked === false) {
      return {outcome: 'increased', item: {...match}, previousItem: match};
    }
    position = Math.min(Math.floor(position) + 1, MAX_ITEM_POSITION);
    return {
      outcome: match ? 'restored' : 'added',
      item: {
        ...(match ?? createItem(text)),
        barcode: barcode ?? match?.barcode ?? null,
        quantity: 0,
        checked: false,
        scanCount: 0,
        position,
      },
      previousItem: match ?? null,
    };
  }

  const additionsByMatch = new Map<IdentifiedItem, ItemAddition>();
  for (const newItem of newItems) {
    const text = fitItemText(newItem.text);
    const barcode = normalizeGtin(newItem.barcode ?? '');
    const barcodeMatch = itemsByBarcode.get(barcode);
    const keyMatch = itemsByKey.get(getItemKey(text));
    const match =
      [barcodeMatch, keyMatch].find(item => item?.checked === false) ??
      barcodeMatch ??
      keyMatch;
    const addition =
      (match && additionsByMatch.get(match)) ??
      createAddition(text, barcode, match);
    const {item} = addition;
    item.barcode ??= barcode;
    addAmount(item, newItem);
    additionsByMatch.set(match ?? item, addition);
    indexItem(match ?? item, item.barcode);
  }
  const additions = [...additionsByMatch.values()];
  return {
    additions,
    edits: additions.flatMap(addition =>
      createItemEdits(
        addition,
        deletedItemsByKey.get(getItemKey(addition.item.text)),
      ),
    ),
  };
}

/** Leaves the same product on the list if another member has added it too. */
export function planAdditionUndo({item, previousItem}: ItemAddition): ItemEdit {
  const itemId = item.id;
  return previousItem
    ? {kind: 'updateItem', itemId, fields: diffItemFields(item, previousItem)}
    : {kind: 'deleteItem', itemId, duplicateIds: []};
}
