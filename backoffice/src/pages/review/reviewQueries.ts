import {
  getReceiptCorrection,
  MINUTE_MS,
  type ReceiptCorrection,
  type Retailer,
  type ReviewEdits,
  type ReviewEvidence,
  type StaffReceipt,
} from '@cartpenny/domain';
import {
  keepPreviousData,
  queryOptions,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {api} from '../../api';

/** The prefix of every query that a decision or a credit can outdate. */
export const REVIEW_QUERY_KEY = ['review'];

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
