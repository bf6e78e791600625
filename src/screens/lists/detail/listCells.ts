import {getItemAisle, type ListItem} from '@cartpenny/domain';

interface ItemCellData {
  kind: 'item';
  key: string;
  item: ListItem;
  isFirst: boolean;
  isLast: boolean;
  isMovable: boolean;
}

export type ListCell =
  | ItemCellData
  | {kind: 'checkout'; key: string}
  | {kind: 'aisleHeading' | 'checkedHeading'; key: string; title: string};

const CHECKOUT_CELL: ListCell = {kind: 'checkout', key: 'checkout'};

function createItemCells(items: ListItem[], isMovable: boolean): ListCell[] {
  return items.map((item, index) => ({
    kind: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
    isMovable,
  }));
}

function createSection(
  kind: 'aisleHeading' | 'checkedHeading',
  key: string,
  title: string,
  items: ListItem[],
): ListCell[] {
  return items.length > 0
    ? [{kind, key, title}, ...createItemCells(items, false)]
    : [];
}

/** Returns the unchecked items, in the user's order or grouped by `aisles`, then the checkout card and the checked items. */
export function buildListCells(
  items: ListItem[],
  aisles: {id: string; label: string}[] | null,
): ListCell[] {
  const uncheckedItems = items.filter(item => !item.checked);
  const checkedItems = items.filter(item => item.checked);
  const aisleIds = aisles && uncheckedItems.map(item => getItemAisle(item).id);
  return [
    ...(aisles && aisleIds
      ? aisles.flatMap(({id, label}) =>
          createSection(
            'aisleHeading',
            id,
            label,
            uncheckedItems.filter((_item, index) => aisleIds[index] === id),
          ),
        )
      : createItemCells(uncheckedItems, true)),
    ...(items.length > 0 ? [CHECKOUT_CELL] : []),
    ...createSection(
      'checkedHeading',
      'checked',
      `Checked (${checkedItems.length})`,
      checkedItems,
    ),
  ];
}

export function listMovableIds(cells: ListCell[]): string[] {
  return cells
    .filter(cell => cell.kind === 'item' && cell.isMovable)
    .map(({key}) => key);
}

/** Returns the movable item that precedes `itemId` once it is at `targetIndex`, or null if none does. */
export function findPreviousItemId(
  cells: ListCell[],
  itemId: string,
  targetIndex: number,
): string | null {
  return (
    listMovableIds(cells)
      .filter(id => id !== itemId)
      .slice(0, Math.max(targetIndex, 0))
      .pop() ?? null
  );
}
