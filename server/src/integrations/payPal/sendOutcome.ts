import {
  batchResponseSchema,
  errorResponseSchema,
  type ErrorResponse,
} from './payPalSchemas';

/**
 * What one attempt to create a payout established:
 * - `accepted`: PayPal has the batch, from this attempt or an earlier one. It is not yet paid.
 * - `refused`: this attempt created nothing.
 * - `unknown`: this attempt may have created the batch.
 * - `duplicate`: PayPal has the batch and did not give its id.
 */
export type SendOutcome =
  | {kind: 'accepted'; batchId: string}
  | {kind: 'refused' | 'unknown' | 'duplicate'; reason: string};

const INCONCLUSIVE_STATUSES = [408, 409, 429];
const INCONCLUSIVE_ERROR_NAMES = [
  'INTERNAL_ERROR',
  'PREVIOUS_REQUEST_IN_PROGRESS',
  'REQUEST_TIMEOUT_EXCEEDED',
];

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
    return {kind: 'accepted', batchId: batch.batch_header.payout_batch_id};
  }
  const error = errorResponseSchema.safeParse(body).data;
  const linkedBatchId = error && findLinkedBatchId(error);
  if (linkedBatchId) {
    return {kind: 'accepted', batchId: linkedBatchId};
  }
  if (error && isDuplicateError(error)) {
    return {kind: 'duplicate', reason: 'DUPLICATE_WITHOUT_LINK'};
  }
  const reason = error?.name ?? `HTTP_${status}`;
  const isRefusal =
    status >= 400 &&
    status < 500 &&
    !INCONCLUSIVE_STATUSES.includes(status) &&
    !INCONCLUSIVE_ERROR_NAMES.includes(reason);
  return {kind: isRefusal ? 'refused' : 'unknown', reason};
}
