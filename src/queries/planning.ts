import {isAwaitingDecision, MINUTE_MS} from '@cartpenny/domain';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useAppStore, useServices} from '../context/RuntimeContext';
import {ACTIVATION_TASK_NAME} from '../stores/offerStore';

/** Returns one offer id per undecided claim. These count against an offer's limit before they are credited. */
export function usePendingOfferIds(): string[] {
  const {receiptHistory, sync} = useServices();
  const receiptsById = useAppStore('receipts', state => state.receiptsById);
  const unsentReceipts = useAppStore('receipts', state => state.unsentReceipts);
  const receiptIds = useAppStore(
    'receipts',
    useShallow(state =>
      (state.receiptList?.receipts ?? [])
        .filter(({status}) => isAwaitingDecision(status))
        .map(({id}) => id),
    ),
  );

  // The query lets every mounted caller share one refresh.
  useQuery({
    queryKey: ['pending-claims', receiptIds],
    queryFn: () =>
      Promise.allSettled([
        // Offline, each call publishes the cached receipt before it rejects.
        ...receiptIds.map(id => receiptHistory.refreshReceipt(id)),
        // A claim that is no longer pending may have raised redeemedCount.
        sync.runTask(ACTIVATION_TASK_NAME),
      ]),
    staleTime: MINUTE_MS,
    notifyOnChangeProps: [],
  });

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
