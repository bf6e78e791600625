import type {ShoppingList} from '@cartpenny/domain';
import {useCallback} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useSlicedResult} from '../../hooks/useSlicedResult';
import {matchListDeals, type DealMatch} from './listMatches';
import {useUnpaidItems} from './trip/useUnpaidItems';
import {useItemRetailerTest} from './useRetailerFilter';

/** Matches a list's deals after the render. Returns undefined until the first result. */
export function useListDeals(list: ShoppingList): DealMatch[] | undefined {
  const items = useUnpaidItems(list);
  const dealIndex = useAppStore('circulars', state => state.dealIndex);
  const isItemRetailer = useItemRetailerTest(list.id);
  return useSlicedResult(
    useCallback(
      () => matchListDeals(items, dealIndex, isItemRetailer),
      [dealIndex, isItemRetailer, items],
    ),
  );
}
