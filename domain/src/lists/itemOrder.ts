import {MAX_ITEM_POSITION, type ListItem} from './list';
import type {ItemEdit} from './operation';

/** About eight times the spacing of doubles at MAX_ITEM_POSITION. */
const MIN_POSITION_GAP = 1e-6;
/** Leaves room for ten more moves into any renumbered gap. */
const MIN_RENUMBERED_GAP = MIN_POSITION_GAP * 2 ** 10;

type PositionedItem = Pick<ListItem, 'id' | 'position'>;

export function compareItemOrder(
  left: PositionedItem,
  right: PositionedItem,
): number {
  return left.position - right.position || (left.id < right.id ? -1 : 1);
}

function spreadPositions(
  items: readonly PositionedItem[],
  lowerBound: number,
  gap: number,
): ItemEdit[] {
  return items.map(({id}, index) => ({
    kind: 'updateItem',
    itemId: id,
    fields: {position: lowerBound + gap * (index + 1)},
  }));
}

/**
 * Returns the edits that put `itemId` directly after `previousItemId`, or first if that is null.
 * If the gap is too narrow, only the nearest items are renumbered, so that concurrent moves elsewhere survive.
 */
export function planItemMove(
  sortedItems: readonly PositionedItem[],
  itemId: string,
  previousItemId: string | null,
): ItemEdit[] {
  const movedItem = sortedItems.find(({id}) => id === itemId);
  const items = sortedItems.filter(({id}) => id !== itemId);
  const targetIndex = items.findIndex(({id}) => id === previousItemId) + 1;
  if (!movedItem || (previousItemId !== null && targetIndex === 0)) {
    return [];
  }
  items.splice(targetIndex, 0, movedItem);

  for (let radius = 0; radius < items.length; radius++) {
    const startIndex = Math.max(0, targetIndex - radius);
    const range = items.slice(startIndex, targetIndex + radius + 1);
    const gapCount = range.length + 1;
    const nextPosition = items[targetIndex + radius + 1]?.position;
    const lowerBound =
      items[startIndex - 1]?.position ??
      Math.max((nextPosition ?? gapCount) - gapCount, -MAX_ITEM_POSITION);
    const upperBound =
      nextPosition ?? Math.min(lowerBound + gapCount, MAX_ITEM_POSITION);
    const gap = (upperBound - lowerBound) / gapCount;
    if (gap >= (radius === 0 ? MIN_POSITION_GAP : MIN_RENUMBERED_GAP)) {
      return spreadPositions(range, lowerBound, gap);
    }
  }
  return spreadPositions(items, 0, 1);
}
