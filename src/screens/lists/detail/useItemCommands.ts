import type {ListItem} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useUndoToast} from '../../../components/lists/useUndoToast';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {findPreviousItemId, listMovableIds, type ListCell} from './listCells';

export interface ItemCommands {
  /** Does nothing unless `acceptPress` accepts `pageY`. */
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
  acceptPress: (pageY?: number) => boolean,
): ItemCommands {
  const {haptics} = useDevice();
  const showUndoToast = useUndoToast();
  const setItemsChecked = useAppStore('lists', state => state.setItemsChecked);
  const deleteItems = useAppStore('lists', state => state.deleteItems);
  const moveItem = useAppStore('lists', state => state.moveItem);

  const toggleItem = useAction(
    async ({id, checked}: ListItem, pageY?: number) => {
      if (acceptPress(pageY)) {
        haptics.triggerFeedback('selection');
        await setItemsChecked(listId, [id], !checked);
      }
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
