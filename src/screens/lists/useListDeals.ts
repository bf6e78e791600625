import type {ShoppingList} from '@cartpenny/domain';
import {useCallback} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useSlicedResult} from '../../hooks/useSlicedResult';
import {matchListDeals, type DealMatch} from './listMatches';
import {usePlannedItems} from './planning/useListPlan';
import {useItemRetailerTest} from './useRetailerFilter';

export function useListDeals(list: ShoppingList): DealMatch[] {
  const items = usePlannedItems(list.items);
  const dealIndex = useAppStore('circulars', state => state.dealIndex);
  const isItemRetailer = useItemRetailerTest(list.id);
  return (
    useSlicedResult(
      useCallback(
        () => matchListDeals(items, dealIndex, isItemRetailer),
        [dealIndex, isItemRetailer, items],
      ),
    ) ?? []
  );
}
