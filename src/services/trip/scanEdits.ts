import {
  getItemKey,
  MAX_ITEM_QUANTITY,
  type ItemAddition,
  type ListItem,
} from '@cartpenny/domain';
import type {ListActions, UndoableEdit} from '../lists/listActions';

/** `cart` checks items off in the store. `list` adds what is still to buy. */
export type ScanTarget = 'cart' | 'list';

export interface ScanEdit extends UndoableEdit {
  outcome:
    | ItemAddition['outcome']
    | 'checked'
    | 'already_checked'
    | 'added_checked'
    | 'replaced';
  /** The item after the edit. */
  item: ItemAddition['item'];
  /** A checked item of the same kind with another barcode, which this product can replace. */
  replaceableItem?: ListItem;
}

interface ScannedItem {
  text: string;
  /** Null for a store label, whose digits include a weight or price. */
  barcode: string | null;
}

/** Records the barcode on the item, so that every member's checkout knows the exact product. */
export async function checkScannedItem(
  actions: ListActions,
  listId: string,
  item: ListItem,
  barcode: string | null,
): Promise<ScanEdit> {
  const fields = {barcode, checked: true};
  await actions.updateItem(listId, item.id, fields);
  return {
    outcome: item.checked ? 'already_checked' : 'checked',
    item: {...item, ...fields},
    undo: () =>
      actions.updateItem(listId, item.id, {
        barcode: item.barcode,
        checked: item.checked,
      }),
  };
}

/** `matchedItems` are the items that the product satisfies, best first. */
export async function commitScanEdit(
  actions: ListActions,
  listId: string,
  target: ScanTarget,
  {text, barcode}: ScannedItem,
  matchedItems: ListItem[],
): Promise<ScanEdit> {
  const cartItem =
    matchedItems.find(item => barcode !== null && item.barcode === barcode) ??
    matchedItems.find(item => !item.checked) ??
    // A list holds one item per text, so a product with the same name cannot be added beside it.
    matchedItems.find(
      item =>
        item.barcode === null || getItemKey(item.text) === getItemKey(text),
    );
  if (target === 'cart' && cartItem) {
    return checkScannedItem(actions, listId, cartItem, barcode);
  }
  const {additions, undo} = await actions.addItems(listId, [
    {text: cartItem?.text ?? text, barcode},
  ]);
  const {outcome, item} = additions[0]!;
  if (target === 'list') {
    return {outcome, item, undo};
  }
  await actions.setItemsChecked(listId, [item.id], true);
  return {
    outcome: 'added_checked',
    item: {...item, checked: true},
    replaceableItem: outcome === 'added' ? matchedItems[0] : undefined,
    undo,
  };
}

/** Returns `edit` extended by a change of quantity, so that one undo reverts both. */
export async function increaseQuantity(
  actions: ListActions,
  listId: string,
  edit: ScanEdit,
  unitCount: number,
): Promise<ScanEdit> {
  const {id, quantity: previousQuantity} = edit.item;
  const quantity = Math.min(previousQuantity + unitCount, MAX_ITEM_QUANTITY);
  await actions.updateItem(listId, id, {quantity});
  return {
    ...edit,
    item: {...edit.item, quantity},
    async undo() {
      await actions.updateItem(listId, id, {quantity: previousQuantity});
      await edit.undo();
    },
  };
}
