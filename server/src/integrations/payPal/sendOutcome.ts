import {
  batchResponseSchema,
  errorResponseSchema,
  type ErrorResponse,
} from './payPalSchemas';

/** What staff need to trace an error with PayPal. PayPal's free text is left out, since it can quote the receiver. */
export interface ErrorDetails {
  providerReason: string | null;
  providerDebugId: string | null;
}

/**
 * What one attempt to create a payout established:
 * - `accepted`: PayPal has a batch with this id, from an earlier request if `isDuplicate`. It is not yet paid.
 * - `refused`: this attempt created nothing.
 * - `unknown`: this attempt may have created the batch.
 * - `duplicate`: PayPal has the batch and did not give its id.
 */
export type SendOutcome =
  | {kind: 'accepted'; batchId: string; isDuplicate: boolean}
  | {
      kind: 'refused' | 'unknown' | 'duplicate';
      reason: string;
      details?: ErrorDetails;
    };

const INCONCLUSIVE_STATUSES = [408, 409, 429];
const INCONCLUSIVE_ERROR_NAMES = [
  'INTERNAL_ERROR',
  'PREVIOUS_REQUEST_IN_PROGRESS',
  'REQUEST_TIMEOUT_EXCEEDED',
];

export function getErrorDetails(error?: ErrorResponse | null): ErrorDetails {
  const fieldNames = error?.details
    .flatMap(({field}) => field || [])
    .join(', ');
  return {
    providerReason: error
      ? error.name + (fieldNames && ` (${fieldNames})`)
      : null,
    providerDebugId: error?.debug_id ?? null,
  };
}

function findLinkedBatchId({
  details,
  links,
}: ErrorResponse): string | undefined {
  return [
    ...details.flatMap(detail => [...detail.link, ...detail.links]),
    ...links,
  ]
    .map(({href}) => /\/v1\/payments\/payouts\/([\w-]+)/.exec(href)?.[1])
    .find(Boolean);
}

function isDuplicateError({name, details}: ErrorResponse): boolean {
  return (
    name.includes('DUPLICATE') ||
    details.some(({field, issue}) => /sender_batch_id/i.test(field + issue))
  );
}

export function classifySendResponse(
  status: number,
  body: unknown,
): SendOutcome {
  const batch = batchResponseSchema.safeParse(body).data;
  if (status < 300 && batch) {
    return {
      kind: 'accepted',
      batchId: batch.batch_header.payout_batch_id,
      isDuplicate: false,
    };
  }
  const error = errorResponseSchema.safeParse(body).data;
  const linkedBatchId = error && findLinkedBatchId(error);
  if (linkedBatchId) {
    return {kind: 'accepted', batchId: linkedBatchId, isDuplicate: true};
  }
  const details = getErrorDetails(error);
  if (error && isDuplicateError(error)) {
    return {kind: 'duplicate', reason: 'DUPLICATE_WITHOUT_LINK', details};
  }
  const reason = error?.name ?? `HTTP_${status}`;
  const isRefusal =
    status >= 400 &&
    status < 500 &&
    !INCONCLUSIVE_STATUSES.includes(status) &&
    !INCONCLUSIVE_ERROR_NAMES.includes(reason);
  return {kind: isRefusal ? 'refused' : 'unknown', reason, details};
}
