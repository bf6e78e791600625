import {isAwaitingDecision, type TripContext} from '@cartpenny/domain';
import {useEffect, useMemo} from 'react';
import {
  useAppStore,
  useDevice,
  useServices,
} from '../../../context/RuntimeContext';
import {ACTIVATION_TASK_NAME} from '../../../stores/offerStore';
import {useTripRetailer} from '../useRetailerFilter';

/** Returns one offer id per undecided claim. These count against an offer's limit before they are credited. */
function usePendingOfferIds(): string[] {
  const receiptList = useAppStore('receipts', state => state.receiptList);
  const receiptsById = useAppStore('receipts', state => state.receiptsById);
  const unsentReceipts = useAppStore('receipts', state => state.unsentReceipts);
  const {receiptHistory, sync} = useServices();
  // A refresh replaces receiptList, so the effect depends on a value that it leaves equal.
  const joinedReceiptIds = (receiptList?.receipts ?? [])
    .filter(({status}) => isAwaitingDecision(status))
    .map(({id}) => id)
    .join();
  const receiptIds = useMemo(
    () => joinedReceiptIds.split(',').filter(Boolean),
    [joinedReceiptIds],
  );

  useEffect(() => {
    // Offline, each call publishes the cached receipt before it rejects.
    void Promise.allSettled(
      receiptIds.map(id => receiptHistory.refreshReceipt(id)),
    );
    // A claim that is no longer pending may have raised redeemedCount.
    void sync.runTask(ACTIVATION_TASK_NAME);
  }, [receiptHistory, receiptIds, sync]);

  return useMemo(
    () => [
      ...unsentReceipts.flatMap(({submission}) => submission?.offerIds ?? []),
      ...receiptIds
        .flatMap(id => receiptsById[id]?.claims ?? [])
        .map(({offerId}) => offerId),
    ],
    [receiptIds, receiptsById, unsentReceipts],
  );
}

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
