import type {ShoppingList} from '@cartpenny/domain';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppStore, useServices} from '../../context/RuntimeContext';

/** Returns a list, and receives other members' changes while the screen is in front. */
export function useList(listId: string): ShoppingList | undefined {
  const watchList = useAppStore('lists', state => state.watchList);
  const canPoll = useAppStore(
    'sync',
    state => state.isForeground && state.isConnected,
  );
  useFocusEffect(
    useCallback(
      () => (canPoll ? watchList(listId) : undefined),
      [canPoll, listId, watchList],
    ),
  );
  // A deep link can set `listId` to the name of an Object.prototype member.
  return useAppStore('lists', state =>
    state.lists.find(({id}) => id === listId),
  );
}

/** Returns the id that the current user's lists and edits carry, also for a guest. */
export function useCurrentUserId(): string {
  return useServices().userId;
}
