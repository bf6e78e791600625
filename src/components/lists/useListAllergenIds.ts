import {selectAllergenIds, type AllergenId} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useAllergenIds} from '../allergens/useAllergenIds';

/** Returns the shopper's own allergens and those of one list, or of all their lists. */
export function useListAllergenIds(listId?: string): AllergenId[] {
  const personalIds = useAllergenIds();
  const joinedIds = useAppStore('lists', state =>
    state.lists
      .flatMap(({id, allergenIds}) =>
        !listId || id === listId ? allergenIds : [],
      )
      .join(),
  );
  return useMemo(
    () => selectAllergenIds([...personalIds, ...joinedIds.split(',')]),
    [joinedIds, personalIds],
  );
}
