import {forEachInSteps, sortOffers, type Offer} from '@cartpenny/domain';
import {useCallback} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useSlicedResult} from '../../hooks/useSlicedResult';

/** Returns the offers of each retailer of the region that has any, highest value first. */
export function useOffersByRetailer(): Record<string, Offer[]> {
  const offers = useAppStore('offers', state => state.offers);
  const retailersById = useAppStore('offers', state => state.retailersById);
  const region = useAppStore('session', state => state.region);
  const groupOffers = useCallback(
    function* () {
      const offersByRetailerId: Record<string, Offer[]> = {};
      yield* forEachInSteps(yield* sortOffers(offers, 'value'), offer => {
        for (const retailerId of offer.retailerIds) {
          if (retailersById[retailerId]?.regions.includes(region)) {
            (offersByRetailerId[retailerId] ??= []).push(offer);
          }
        }
      });
      return offersByRetailerId;
    },
    [offers, region, retailersById],
  );
  return useSlicedResult(groupOffers) ?? {};
}
