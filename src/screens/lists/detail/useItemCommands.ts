import type {ListItem} from '@cartpenny/domain';
import {useMemo, useRef} from 'react';
import {useUndoToast} from '../../../components/lists/useUndoToast';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {findPreviousItemId, listMovableIds, type ListCell} from './listCells';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

export interface ItemCommands {
  /** Ignores the second press of a double tap at `pageY`, which lands on the row that has moved there. */
  toggleItem(item: ListItem, pageY?: number): void;
  editItem(item: ListItem): void;
  deleteItem(item: ListItem): void;
  shiftItem(item: ListItem, offset: number): void;
}

/** Returns one object whose identity never changes, so that it re-renders no row. */
export function useItemCommands(
  listId: string,
  cells: ListCell[],
  onEdit: (item: ListItem) => void,
): ItemCommands {
  const {clock, haptics} = useDevice();
  const showUndoToast = useUndoToast();
  const setItemsChecked = useAppStore('lists', state => state.setItemsChecked);
  const deleteItems = useAppStore('lists', state => state.deleteItems);
  const moveItem = useAppStore('lists', state => state.moveItem);

  const lastPressRef = useRef({timeMs: 0, pageY: NaN});

  const toggleItem = useAction(
    ({id, checked}: ListItem, pageY: number = NaN) => {
      const timeMs = clock.now().getTime();
      const lastPress = lastPressRef.current;
      if (
        Math.abs(timeMs - lastPress.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
        Math.abs(pageY - lastPress.pageY) < DOUBLE_TAP_DISTANCE
      ) {
        return undefined;
      }
      lastPressRef.current = {timeMs, pageY};
      haptics.triggerFeedback('selection');
      return setItemsChecked(listId, [id], !checked);
    },
  );
  const editItem = useAction(onEdit);
  const deleteItem = useAction(async ({id, text}: ListItem) =>
    showUndoToast(`Deleted ${text}`, await deleteItems(listId, [id])),
  );
  const shiftItem = useAction(({id}: ListItem, offset: number) =>
    moveItem(
      listId,
      id,
      findPreviousItemId(cells, id, listMovableIds(cells).indexOf(id) + offset),
    ),
  );
  return useMemo(
    () => ({toggleItem, editItem, deleteItem, shiftItem}),
    [deleteItem, editItem, shiftItem, toggleItem],
  );
}
