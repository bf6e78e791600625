import type {PriceSources} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useAppStore, useDevice} from '../../context/RuntimeContext';
import {useOfferMatcher} from '../../hooks/useOfferMatcher';
import {useToday} from '../../hooks/useToday';
import {usePendingOfferIds} from '../../queries/planning';

/** Returns the saved deals, offers and purchases. The result's identity changes with any of them. */
export function usePriceSources(): PriceSources {
  const {clock, locale} = useDevice();
  const today = useToday();
  const offerMatcher = useOfferMatcher();
  const pendingOfferIds = usePendingOfferIds();
  const region = useAppStore('session', state => state.region);
  const dealLookup = useAppStore('circulars', state => state.dealIndex);
  const purchasedLines = useAppStore('receipts', state => state.purchasedLines);
  const offers = useAppStore(
    'offers',
    useShallow(({offersById, activationsByOfferId}) => ({
      offersById,
      activationsByOfferId,
    })),
  );
  return useMemo(
    () => ({
      ...offers,
      now: clock.now(),
      timeZone: locale.getTimeZone(),
      today,
      region,
      dealLookup,
      offerMatcher,
      pendingOfferIds,
      purchasedLines,
    }),
    [
      clock,
      dealLookup,
      locale,
      offerMatcher,
      offers,
      pendingOfferIds,
      purchasedLines,
      region,
      today,
    ],
  );
}
