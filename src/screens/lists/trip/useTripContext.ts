import type {TripContext} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {useToday} from '../../../hooks/useToday';
import {usePendingOfferIds} from '../../../queries/planning';
import {useTripRetailer} from '../useRetailerFilter';

/** Describes a purchase made today, at the retailer chosen for the list. `now` advances when another value or the date changes. */
export function useTripContext(listId: string): TripContext {
  const {clock, locale} = useDevice();
  const region = useAppStore('session', state => state.region);
  const retailerId = useTripRetailer(listId)?.id ?? null;
  const today = useToday();
  const pendingOfferIds = usePendingOfferIds();
  const receiptList = useAppStore('receipts', state => state.receiptList);
  const unsentReceipts = useAppStore('receipts', state => state.unsentReceipts);
  const activationsByOfferId = useAppStore(
    'offers',
    state => state.activationsByOfferId,
  );
  return useMemo(
    () => ({
      retailerId,
      today,
      region,
      now: clock.now(),
      timeZone: locale.getTimeZone(),
      activationsByOfferId,
      pendingOfferIds,
      receipts: [
        ...unsentReceipts.flatMap(({submission, createdAt}) =>
          submission ? {...submission, submittedAt: createdAt} : [],
        ),
        ...(receiptList?.receipts ?? []),
      ],
    }),
    [
      activationsByOfferId,
      clock,
      locale,
      pendingOfferIds,
      receiptList,
      region,
      retailerId,
      today,
      unsentReceipts,
    ],
  );
}
