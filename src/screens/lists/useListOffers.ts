import type {ShoppingList} from '@cartpenny/domain';
import {useCallback} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useOfferMatcher} from '../../hooks/useOfferMatcher';
import {useSlicedResult} from '../../hooks/useSlicedResult';
import {matchListOffers, type ListOffers} from './listMatches';
import {useTripContext} from './trip/useTripContext';
import {useUnpaidItems} from './trip/useUnpaidItems';
import {useItemRetailerTest} from './useRetailerFilter';

/** Matches a list's offers after the render. Returns undefined until the first result. */
export function useListOffers(list: ShoppingList): ListOffers | undefined {
  const items = useUnpaidItems(list);
  const context = useTripContext(list.id);
  const offerMatcher = useOfferMatcher();
  const offersById = useAppStore('offers', state => state.offersById);
  const isItemRetailer = useItemRetailerTest(list.id);
  return useSlicedResult(
    useCallback(
      () =>
        matchListOffers(
          items,
          {offerMatcher, offersById},
          context,
          isItemRetailer,
        ),
      [context, isItemRetailer, items, offerMatcher, offersById],
    ),
  );
}
