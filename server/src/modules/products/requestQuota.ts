import {MINUTE_MS, SECOND_MS} from '@cartpenny/domain';
import {REQUEST_TIMEOUT_MS} from '../../integrations/openFoodFacts/openFoodFactsClient';
import {calculateHmac} from '../../security/secrets';
import type {ProductRequest} from './productRequestRepository';

/** A request can arrive as late as its timeout, so the sliding window is that much longer than a minute. */
export const RATE_WINDOW_MS = MINUTE_MS + REQUEST_TIMEOUT_MS;

export const MAX_REQUEST_COUNTS = {
  /** A lookup of an uncached product. Open Food Facts allows this many reads a minute per IP address. */
  foreground: 15,
  /** A refresh or a prefetch, which leaves the other reads to lookups. */
  background: 8,
};
export type RequestPriority = keyof typeof MAX_REQUEST_COUNTS;

/** A caller may read while its own reads are fewer than this multiple of the unused ones, so its share shrinks under contention. */
const SHARE_FACTORS = [
  ['clientKey', 2],
  ['addressKey', 4],
] as const;

/** A single 503 is usually transient. */
const MAX_OVERLOAD_REPLY_COUNT = 1;
/** An address with this many reads in an hour gets the background limit, which leaves the other reads to lighter users. */
export const HEAVY_ADDRESS_REQUEST_COUNT = 40;

export interface QuotaSubject {
  user: {id: string} | null;
  ipAddress: string;
}

export interface QuotaKeys {
  /** The account, or a guest's address. It differs by priority, so that a prefetch does not use up the client's lookups. */
  clientKey: string;
  /** Bounds the accounts of one address together. */
  addressKey: string;
}

export interface QuotaRefusal {
  /** False if the server's own reads are exhausted. */
  isShareExceeded: boolean;
  retryAfterSeconds: number;
}

export function createQuotaKeys(
  hmacSecret: string,
  {user, ipAddress}: QuotaSubject,
  priority: RequestPriority,
): QuotaKeys {
  const createKey = (...values: string[]): string =>
    calculateHmac(hmacSecret, 'product-request', ...values);
  return {
    clientKey: createKey(user?.id ?? ipAddress, priority),
    addressKey: createKey(ipAddress),
  };
}

/** Returns null if the caller may read now. `recentRequests` are those within `RATE_WINDOW_MS`, oldest first. */
export function findQuotaRefusal(
  recentRequests: ProductRequest[],
  keys: QuotaKeys,
  priority: RequestPriority,
  nowMs: number,
): QuotaRefusal | null {
  function findExceededLimit(
    requests: ProductRequest[],
  ): 'server' | 'share' | null {
    const unusedCount = MAX_REQUEST_COUNTS[priority] - requests.length;
    if (
      unusedCount <= 0 ||
      requests.some(({status}) => status === 'throttled') ||
      requests.filter(({status}) => status === 'overloaded').length >
        MAX_OVERLOAD_REPLY_COUNT
    ) {
      return 'server';
    }
    const isShareExceeded = SHARE_FACTORS.some(
      ([keyName, factor]) =>
        requests.filter(request => request[keyName] === keys[keyName]).length >=
        factor * unusedCount,
    );
    return isShareExceeded ? 'share' : null;
  }

  // The caller can read once this request has left the window.
  const blockingRequest = recentRequests.findLast((_request, index) =>
    findExceededLimit(recentRequests.slice(index)),
  );
  return blockingRequest
    ? {
        isShareExceeded: findExceededLimit(recentRequests) === 'share',
        retryAfterSeconds: Math.ceil(
          (Date.parse(blockingRequest.requestedAt) + RATE_WINDOW_MS - nowMs) /
            SECOND_MS,
        ),
      }
    : null;
}
