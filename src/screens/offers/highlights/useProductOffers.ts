import type {ProductOffers} from '@cartpenny/domain';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppStore} from '../../../context/RuntimeContext';
import {
  getOfferMatcher,
  indexOffersInBatches,
} from '../../../services/trip/matchers';
import {forEachSlice} from '../../../utils/forEachSlice';

const MAX_PRODUCT_COUNT = 150;
const LOOKUP_SLICE_SIZE = 25;

interface ProductQuery {
  text: string;
  barcode?: string | null;
}

/** Matches `products` with the feed in short tasks, while the screen is focused. The previous result stays meanwhile. */
export function useProductOffers(products: ProductQuery[]): ProductOffers[] {
  const offers = useAppStore('offers', state => state.offers);
  const isFocused = useIsFocused();
  const [matches, setMatches] = useState<ProductOffers[]>([]);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    async function matchProducts(): Promise<void> {
      if (products.length > 0) {
        await indexOffersInBatches(offers, signal);
      }
      const nextMatches: ProductOffers[] = [];
      await forEachSlice(
        uniqBy(products, ({text}) => text).slice(0, MAX_PRODUCT_COUNT),
        LOOKUP_SLICE_SIZE,
        slice => {
          // After an abort, a lookup would build the rest of the index in one task.
          for (const {text, barcode} of signal.aborted ? [] : slice) {
            const offerIds = getOfferMatcher(offers).findOfferIds(
              text,
              barcode,
            );
            nextMatches.push({text, offerIds});
          }
        },
      );
      if (!signal.aborted) {
        setMatches(nextMatches);
      }
    }
    if (isFocused) {
      void matchProducts();
    }
    return () => controller.abort();
  }, [isFocused, offers, products]);

  return matches;
}
