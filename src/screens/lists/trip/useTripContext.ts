import type {TripContext} from '@cartpenny/domain';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {usePendingOfferIds} from '../../../queries/planning';
import {useTripRetailer} from '../useRetailerFilter';

/** Describes a purchase made now, at the retailer chosen for the list. */
export function useTripContext(listId: string): TripContext {
  const {clock, locale} = useDevice();
  const region = useAppStore('session', state => state.region);
  const retailer = useTripRetailer(listId);
  const receiptList = useAppStore('receipts', state => state.receiptList);
  const unsentReceipts = useAppStore('receipts', state => state.unsentReceipts);
  const activationsByOfferId = useAppStore(
    'offers',
    state => state.activationsByOfferId,
  );
  return {
    retailerId: retailer?.id ?? null,
    region,
    now: clock.now(),
    timeZone: locale.getTimeZone(),
    activationsByOfferId,
    pendingOfferIds: usePendingOfferIds(),
    receipts: [
      ...unsentReceipts.flatMap(({submission, createdAt}) =>
        submission ? {...submission, submittedAt: createdAt} : [],
      ),
      ...(receiptList?.receipts ?? []),
    ],
  };
}
