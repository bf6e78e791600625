import {
  MAX_SKIPPED_RECEIPT_COUNT,
  MINUTE_MS,
  REVIEW_LEASE_COUNT,
  SECOND_MS,
  type FlagFilter,
  type ReviewQueue,
  type StaffReceipt,
} from '@cartpenny/domain';
import {useQueries, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {api, useSessionStore} from '../../api';
import {createMediaQuery} from '../../mediaQuery';
import {queryClient} from '../../queryClient';
import {showToast} from '../../toast';
import {REVIEW_QUERY_KEY} from './reviewQueries';
import {useIsIdle} from './useIsIdle';

const queryKey = [...REVIEW_QUERY_KEY, 'queue'];
const RENEWAL_INTERVAL_MS = 10 * SECOND_MS;
/** Applies while the queue is empty or the server is still reading or screening the receipt. */
const SHORT_RENEWAL_INTERVAL_MS = 2 * SECOND_MS;
/** An unattended page stops renewing, so that its receipts return to the queue. */
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

export interface QueueState extends ReviewQueue {
  skippedReceiptIds: string[];
  flagFilter: FlagFilter | undefined;
  /** True from a local change until the server's reply. */
  isProvisional: boolean;
}

let lastLeaseRequest: Promise<unknown> = Promise.resolve();

/** Each request replaces all leases, so an earlier one must not reach the server later. */
function sendInOrder<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const request = lastLeaseRequest.then(sendRequest);
  lastLeaseRequest = request.catch(() => {});
  return request;
}

async function renewLeases(signal: AbortSignal): Promise<QueueState> {
  signal.throwIfAborted();
  const {
    receipts = [],
    skippedReceiptIds = [],
    flagFilter,
  } = queryClient.getQueryData<QueueState>(queryKey) ?? {};
  const receiptIds = receipts.map(({id}) => id);
  const queue = await api.reviews.leaseReceipts({
    body: {receiptIds, skippedReceiptIds, flagFilter},
  });
  const isReplaced = receiptIds[0] && receiptIds[0] !== queue.receipts[0]?.id;
  if (isReplaced && !signal.aborted && !queryClient.isMutating()) {
    showToast(
      'The receipt you had open was decided or passed to another reviewer.',
      'error',
    );
  }
  return {...queue, skippedReceiptIds, flagFilter, isProvisional: false};
}

/** Shows a change at once, then lets the server fill the queue again. */
async function updateQueue(
  getChanges: (queue: QueueState) => Partial<QueueState>,
): Promise<void> {
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData<QueueState>(
    queryKey,
    queue => queue && {...queue, ...getChanges(queue), isProvisional: true},
  );
  void queryClient.invalidateQueries({queryKey});
}

function omitReceipt(queue: QueueState, receiptId: string): StaffReceipt[] {
  return queue.receipts.filter(({id}) => id !== receiptId);
}

export function removeReceipt(receiptId: string): Promise<void> {
  return updateQueue(queue => ({receipts: omitReceipt(queue, receiptId)}));
}

export function restoreReceipt(receipt: StaffReceipt): Promise<void> {
  return updateQueue(queue => ({
    receipts: [receipt, ...omitReceipt(queue, receipt.id)].slice(
      0,
      REVIEW_LEASE_COUNT,
    ),
  }));
}

export function skipReceipt(receiptId: string): Promise<void> {
  return updateQueue(queue => ({
    receipts: omitReceipt(queue, receiptId),
    skippedReceiptIds: [...queue.skippedReceiptIds, receiptId].slice(
      -MAX_SKIPPED_RECEIPT_COUNT,
    ),
  }));
}

export function restoreSkippedReceipts(): Promise<void> {
  return updateQueue(() => ({skippedReceiptIds: []}));
}

export function filterQueue(flagFilter: FlagFilter | undefined): Promise<void> {
  return updateQueue(() => ({receipts: [], flagFilter}));
}

/** A failure is ignored, because the leases then expire. */
function releaseReceipts(): void {
  if (useSessionStore.getState().token) {
    sendInOrder(() => api.reviews.releaseReceipts()).catch(() => {});
  }
}

/** Holds the current and the next receipt, with their images, while the caller is mounted. */
export function useReviewQueue(): {
  query: UseQueryResult<QueueState>;
  isIdle: boolean;
} {
  const isIdle = useIsIdle(IDLE_TIMEOUT_MS);
  const query = useQuery({
    queryKey,
    queryFn: ({signal}) => sendInOrder(() => renewLeases(signal)),
    enabled: !isIdle,
    gcTime: 0,
    refetchInterval({state}) {
      // With no data, a refetch would replace the error and its Retry with a spinner.
      if (!state.data) {
        return false;
      }
      const [receipt] = state.data.receipts;
      return !receipt || receipt.isExtracting || receipt.isScreening
        ? SHORT_RENEWAL_INTERVAL_MS
        : RENEWAL_INTERVAL_MS;
    },
  });
  const imageKeys = query.data?.receipts
    .flatMap(receipt => [receipt, ...receipt.evidence.duplicates.slice(0, 1)])
    .flatMap(({images}) => images.map(({key}) => key));
  useQueries({queries: [...new Set(imageKeys)].map(createMediaQuery)});
  useEffect(() => releaseReceipts, []);
  return {query, isIdle};
}
