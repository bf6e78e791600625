import {pick} from 'es-toolkit/object/pick';
import {normalizeGtin} from '../common';
import {getItemKey} from '../groceries';
import {
  DEFAULT_ITEM_FIELDS,
  fitItemText,
  ITEM_FIELDS,
  MAX_ITEM_POSITION,
  MAX_ITEM_QUANTITY,
  type ItemFields,
} from './list';
import type {ItemEdit} from './operation';

export interface NewListItem {
  text: string;
  /** Defaults to 1. */
  quantity?: number;
  /** A GTIN of any length. Any other value is dropped. */
  barcode?: string | null;
}

type IdentifiedItem = ItemFields & {id: string};

export interface ItemAddition {
  /** `increased`: an unchecked item's quantity rose. `restored`: a checked item came back. */
  outcome: 'added' | 'increased' | 'restored';
  item: IdentifiedItem;
  previousItem: IdentifiedItem | null;
}

function createItemEdits({item, previousItem}: ItemAddition): ItemEdit[] {
  const {id: itemId, barcode, quantity} = item;
  if (previousItem?.id === itemId) {
    const fields = {
      quantity,
      ...(barcode !== previousItem.barcode && {barcode}),
    };
    return [{kind: 'updateItem', itemId, fields}];
  }
  const fields = pick(item, ITEM_FIELDS);
  const addition: ItemEdit = {kind: 'addItem', itemId, fields};
  return previousItem
    ? [{kind: 'deleteItem', itemId: previousItem.id}, addition]
    : [addition];
}

/** Plans additions without duplicate rows. Two items are the same if their barcodes or their keys are equal. */
export function planItemAdditions(
  sortedItems: readonly IdentifiedItem[],
  newItems: readonly NewListItem[],
  generateId: () => string,
): {additions: ItemAddition[]; edits: ItemEdit[]} {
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

  const additionsByMatch = new Map<IdentifiedItem, ItemAddition>();
  let position = sortedItems[sortedItems.length - 1]?.position ?? 0;
  for (const newItem of newItems) {
    const text = fitItemText(newItem.text);
    const barcode = normalizeGtin(newItem.barcode ?? '');
    const barcodeMatch = itemsByBarcode.get(barcode);
    const keyMatch = itemsByKey.get(getItemKey(text));
    const match =
      [barcodeMatch, keyMatch].find(item => item?.checked === false) ??
      barcodeMatch ??
      keyMatch;

    let addition = match && additionsByMatch.get(match);
    if (!addition && match?.checked === false) {
      addition = {outcome: 'increased', item: {...match}, previousItem: match};
    } else if (!addition) {
      position = Math.min(Math.floor(position) + 1, MAX_ITEM_POSITION);
      addition = {
        outcome: match ? 'restored' : 'added',
        // A restored item has a new id, so that another member's queued "Clear checked" cannot delete it.
        item: {
          ...(match
            ? pick(match, ITEM_FIELDS)
            : {...DEFAULT_ITEM_FIELDS, text}),
          id: generateId(),
          barcode: barcode ?? match?.barcode ?? null,
          quantity: 0,
          checked: false,
          position,
        },
        previousItem: match ?? null,
      };
    }
    const {item} = addition;
    item.barcode ??= barcode;
    item.quantity = Math.min(
      item.quantity + (newItem.quantity ?? 1),
      MAX_ITEM_QUANTITY,
    );
    additionsByMatch.set(match ?? item, addition);
    indexItem(match ?? item, item.barcode);
  }
  const additions = [...additionsByMatch.values()];
  return {additions, edits: additions.flatMap(createItemEdits)};
}

export function planAdditionUndo({item, previousItem}: ItemAddition): ItemEdit {
  if (!previousItem) {
    return {kind: 'deleteItem', itemId: item.id};
  }
  const {quantity, barcode, checked, position} = previousItem;
  return {
    kind: 'updateItem',
    itemId: item.id,
    fields: {
      quantity,
      ...(barcode !== item.barcode && {barcode}),
      ...(checked && {checked, position}),
    },
  };
}
