import {
  getItemKey,
  MAX_ITEM_QUANTITY,
  type ItemAddition,
  type ListItem,
} from '@cartpenny/domain';
import type {ItemActions, UndoableEdit} from '../lists/itemActions';

/** `cart` checks items off in the store. `list` adds what is still to buy. */
export type ScanTarget = 'cart' | 'list';

export interface ScanEdit extends UndoableEdit {
  outcome:
    | ItemAddition['outcome']
    | 'checked'
    | 'counted'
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

/** Records the barcode and one scanned unit on the item, so that every member's checkout knows the exact product. */
export async function checkScannedItem(
  actions: ItemActions,
  listId: string,
  item: ScanEdit['item'],
  barcode: string | null,
): Promise<ScanEdit> {
  const previousCount = item.barcode === barcode ? item.scanCount : 0;
  const scanCount = barcode ? Math.min(previousCount + 1, item.quantity) : 0;
  const fields = {barcode, checked: true, scanCount};
  const {undo} = await actions.updateItem(listId, item.id, fields);
  const repeatOutcome =
    scanCount > item.scanCount ? 'counted' : 'already_checked';
  return {
    outcome: item.checked ? repeatOutcome : 'checked',
    item: {...item, ...fields},
    undo,
  };
}

/** `matchedItems` are the items that the product satisfies, best first. */
export async function commitScanEdit(
  actions: ItemActions,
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
  const check = await checkScannedItem(actions, listId, item, barcode);
  return {
    outcome: 'added_checked',
    item: check.item,
    replaceableItem: outcome === 'added' ? matchedItems[0] : undefined,
    undo,
  };
}

/** Returns `edit` extended by a change of quantity, so that one undo reverts both. Only a repeated scan proves an added unit. */
export async function increaseQuantity(
  actions: ItemActions,
  listId: string,
  edit: ScanEdit,
  unitCount: number,
): Promise<ScanEdit> {
  const {item, outcome} = edit;
  const isRepeated = outcome === 'already_checked';
  const quantity = Math.min(item.quantity + unitCount, MAX_ITEM_QUANTITY);
  const scanCount = Math.min(
    item.scanCount + Number(isRepeated && item.barcode !== null),
    quantity,
  );
  const increase = await actions.updateItem(listId, item.id, {
    quantity,
    scanCount,
  });
  return {
    ...edit,
    outcome: isRepeated ? 'counted' : outcome,
    item: {...item, quantity, scanCount},
    async undo() {
      await increase.undo();
      await edit.undo();
    },
  };
}
