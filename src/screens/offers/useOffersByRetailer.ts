import {sortOffers, type Offer} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useAppStore} from '../../context/RuntimeContext';

/** Returns the offers of each retailer of the region that has any, highest value first. */
export function useOffersByRetailer(): Record<string, Offer[]> {
  const offers = useAppStore('offers', state => state.offers);
  const retailersById = useAppStore('offers', state => state.retailersById);
  const region = useAppStore('session', state => state.region);
  return useMemo(() => {
    const offersByRetailerId: Record<string, Offer[]> = {};
    for (const offer of sortOffers(offers, 'value')) {
      for (const retailerId of offer.retailerIds) {
        if (retailersById[retailerId]?.regions.includes(region)) {
          (offersByRetailerId[retailerId] ??= []).push(offer);
        }
      }
    }
    return offersByRetailerId;
  }, [offers, region, retailersById]);
}
