import type {DealLookup} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useRetailerScope} from '../retailers/useRetailers';

/** Returns a lookup among the saved deals of the retailers in scope. */
export function useDealLookup(): DealLookup {
  const dealIndex = useAppStore('circulars', state => state.dealIndex);
  const scope = useRetailerScope();
  return useMemo(
    () =>
      scope
        ? dealIndex.filterDeals(({retailerId}) => scope.has(retailerId))
        : dealIndex,
    [dealIndex, scope],
  );
}
