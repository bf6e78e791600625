import type {ShoppingList} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useOfferMatcher} from '../../hooks/useOfferMatcher';
import {matchListOffers, type ListOffers} from './listMatches';
import {useItemRetailerTest} from './useRetailerFilter';

export function useListOffers({id: listId, items}: ShoppingList): ListOffers {
  const offerMatcher = useOfferMatcher();
  const region = useAppStore('session', state => state.region);
  const offersById = useAppStore('offers', state => state.offersById);
  const activationsByOfferId = useAppStore(
    'offers',
    state => state.activationsByOfferId,
  );
  const isItemRetailer = useItemRetailerTest(listId);
  return useMemo(
    () =>
      matchListOffers(
        items,
        {offerMatcher, offersById, activationsByOfferId, region},
        isItemRetailer,
      ),
    [
      activationsByOfferId,
      isItemRetailer,
      items,
      offerMatcher,
      offersById,
      region,
    ],
  );
}
