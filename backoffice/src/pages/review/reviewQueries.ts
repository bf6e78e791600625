import {
  getReceiptCorrection,
  MINUTE_MS,
  SECOND_MS,
  type ReceiptCorrection,
  type Retailer,
  type ReviewEdits,
  type ReviewEvidence,
  type SamplePage,
  type StaffReceipt,
} from '@cartpenny/domain';
import {
  keepPreviousData,
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {api} from '../../api';

/** The prefix of every query that a decision or a credit can outdate. */
export const REVIEW_QUERY_KEY = ['review'];

/** Other staff and the server decide receipts too. */
const REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export function getReceiptPath(receiptId: string): string {
  return `/receipts/decided/${receiptId}`;
}

export function useReceiptQuery(
  receiptId: string,
): UseQueryResult<StaffReceipt> {
  return useQuery({
    queryKey: [...REVIEW_QUERY_KEY, 'receipt', receiptId],
    queryFn: () => api.reviews.getReceipt({params: {receiptId}}),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useSamplesQuery(): UseQueryResult<SamplePage> {
  return useQuery({
    queryKey: [...REVIEW_QUERY_KEY, 'samples'],
    queryFn: () => api.reviews.listSamples(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useRetailers(): Retailer[] {
  const {data} = useQuery({
    queryKey: ['reviewRetailers'],
    queryFn: () => api.offers.listRetailers(),
    staleTime: MINUTE_MS,
  });
  return data?.retailers ?? [];
}

export function createEvidenceQuery(
  receipt: StaffReceipt,
  correction: ReceiptCorrection,
): UseQueryOptions<ReviewEvidence> {
  return queryOptions<ReviewEvidence>({
    // The whole receipt is in the key, so that a late OCR result or a new duplicate repeats the query.
    queryKey: [...REVIEW_QUERY_KEY, 'evidence', receipt, correction],
    queryFn: () =>
      api.reviews.findEvidence({
        params: {receiptId: receipt.id},
        body: correction,
      }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Returns `receipt` with the evidence of `correction`. The previous evidence stays until that arrives. */
export function useCorrectedEvidence(
  receipt: StaffReceipt,
  correction: ReviewEdits['correction'],
): StaffReceipt {
  const {data: evidence = receipt.evidence} = useQuery({
    ...createEvidenceQuery(
      receipt,
      getReceiptCorrection(receipt, {correction}),
    ),
    enabled: correction !== undefined,
    placeholderData: keepPreviousData,
  });
  return {...receipt, evidence};
}
