import {formatCount, type ShoppingList} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import ActionPill from '../../../components/ActionPill';
import {useUndoToast} from '../../../components/lists/useUndoToast';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';

export default function CheckedItemActions({
  list,
}: {
  list: ShoppingList;
}): ReactElement {
  const showUndoToast = useUndoToast();
  const setItemsChecked = useAppStore('lists', state => state.setItemsChecked);
  const clearCheckedItems = useAppStore(
    'lists',
    state => state.clearCheckedItems,
  );
  const checkedIds = list.items.filter(item => item.checked).map(({id}) => id);
  const countText = formatCount(checkedIds.length, 'item');

  const handleUncheckAll = useAction(async () =>
    showUndoToast(
      `Unchecked ${countText}`,
      await setItemsChecked(list.id, checkedIds, false),
    ),
  );
  const handleClear = useAction(async () =>
    showUndoToast(
      `Cleared ${countText}`,
      await clearCheckedItems(list.id, checkedIds),
    ),
  );

  return (
    <>
      <ActionPill
        icon="replay"
        title="Uncheck all"
        onPress={handleUncheckAll}
      />
      <ActionPill
        icon="delete-sweep"
        title="Clear"
        label="Clear checked"
        onPress={handleClear}
      />
    </>
  );
}
