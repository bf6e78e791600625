import type {ShoppingList} from '@cartpenny/domain';
import type {SwipeAction} from '../../components/SwipeableRow';
import {useDialogs} from '../../context/DialogContext';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import {useCurrentUserId} from './useList';

/** Returns a function that gives a list's removal action: Delete for its owner and Leave for a member. */
export function useListRemoval(
  onRemoved?: () => void,
): (list: ShoppingList) => SwipeAction {
  const {requestConfirmation} = useDialogs();
  const userId = useCurrentUserId();
  const deleteList = useAppStore('lists', state => state.deleteList);
  const leaveList = useAppStore('lists', state => state.leaveList);

  const [removeList] = useExclusiveAction(async (list: ShoppingList) => {
    const isOwner = list.ownerId === userId;
    const confirmLabel = isOwner ? 'Delete' : 'Leave';
    const isConfirmed = await requestConfirmation({
      title: `${confirmLabel} ${list.name}?`,
      message: isOwner
        ? `The list and its items will be deleted${list.members.length > 1 ? ' for every member' : ''}. This can't be undone.`
        : "You'll need a new invite to see this list again.",
      confirmLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      await (isOwner ? deleteList : leaveList)(list.id);
      onRemoved?.();
    }
  });

  return list => ({
    ...(list.ownerId === userId
      ? {label: 'Delete list', icon: 'delete'}
      : {label: 'Leave list', icon: 'logout'}),
    isDestructive: true,
    onPress: () => removeList(list),
  });
}
