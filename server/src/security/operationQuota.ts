import {MINUTE_MS} from '@cartpenny/domain';
import type {RateLimiter} from './rateLimiter';

export const MAX_OPERATIONS_PER_MINUTE = 20_000;
/** A request's transaction costs about as much as this many operations. */
const MIN_REQUEST_OPERATION_COUNT = 20;

/** Counts a batch of outbox operations against the user's rate limit for `resourceName`. */
export function consumeOperationQuota(
  rateLimiter: RateLimiter,
  resourceName: string,
  userId: string,
  operationCount: number,
): Promise<void> {
  return rateLimiter.consumeQuota(
    {
      name: `${resourceName}-operations`,
      maxCount: MAX_OPERATIONS_PER_MINUTE,
      windowMs: MINUTE_MS,
    },
    userId,
    Math.max(operationCount, MIN_REQUEST_OPERATION_COUNT),
  );
}
