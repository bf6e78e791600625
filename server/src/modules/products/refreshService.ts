import {HOUR_MS, SECOND_MS} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {publishChange} from '../../database/changeFeed';
import type {Database} from '../../database/schema';
import {REQUEST_TIMEOUT_MS} from '../../integrations/openFoodFacts/openFoodFactsClient';
import {deleteProduct, saveProducts} from './productRepository';
import {
  countAddressRequests,
  deleteRequestsBefore,
  findLatestRequest,
  insertRequest,
  listRequestsSince,
  lockRequests,
  updateRequestStatus,
  type ProductRequest,
} from './productRequestRepository';
import {
  createQuotaKeys,
  findQuotaRefusal,
  HEAVY_ADDRESS_REQUEST_COUNT,
  RATE_WINDOW_MS,
  type QuotaSubject,
  type QuotaRefusal,
  type RequestPriority,
} from './requestQuota';

export const MISS_TTL_MS = HOUR_MS;
const LEASE_DURATION_MS = REQUEST_TIMEOUT_MS + 2 * SECOND_MS;

/** How long a request answers later lookups of its barcode. */
const REUSE_DURATIONS_MS: Record<ProductRequest['status'], number> = {
  pending: LEASE_DURATION_MS,
  found: LEASE_DURATION_MS,
  not_found: MISS_TTL_MS,
  throttled: 0,
  overloaded: 0,
  failed: 0,
};

export type RefreshResult = ProductRequest['status'] | QuotaRefusal;

function getTopic(gtin: string): string {
  return `product:${gtin}`;
}

/** Returns a new request that the caller must send, `reused` if another request answers, or a refusal. */
async function reserveRequest(
  {database, clock, config}: ServerContext,
  gtin: string,
  caller: QuotaSubject,
  priority: RequestPriority,
): Promise<ProductRequest | 'reused' | QuotaRefusal> {
  const keys = createQuotaKeys(config.HMAC_SECRET, caller, priority);
  const addressRequestCount = await countAddressRequests(
    database,
    keys.addressKey,
    new Date(clock.now().getTime() - HOUR_MS),
  );
  const quotaPriority =
    addressRequestCount < HEAVY_ADDRESS_REQUEST_COUNT ? priority : 'background';

  async function checkRequestLog(
    executor: Database,
    nowMs: number,
  ): Promise<'reused' | QuotaRefusal | null> {
    // In this order, a concurrent request for `gtin` cannot count against the quota without being reused.
    const recentRequests = await listRequestsSince(
      executor,
      new Date(nowMs - RATE_WINDOW_MS),
    );
    const latest = await findLatestRequest(executor, gtin);
    return latest &&
      Math.max(0, nowMs - Date.parse(latest.requestedAt)) <
        REUSE_DURATIONS_MS[latest.status]
      ? 'reused'
      : findQuotaRefusal(recentRequests, keys, quotaPriority, nowMs);
  }

  // The first check takes no lock, so that refused callers do not delay the others.
  return (
    (await checkRequestLog(database, clock.now().getTime())) ??
    database.transaction().execute(async transaction => {
      await lockRequests(transaction);
      const nowMs = clock.now().getTime();
      await deleteRequestsBefore(transaction, new Date(nowMs - MISS_TTL_MS));
      return (
        (await checkRequestLog(transaction, nowMs)) ??
        insertRequest(transaction, {
          gtin,
          requestedAt: new Date(nowMs),
          ...keys,
        })
      );
    })
  );
}

async function sendRequest(
  {database, clock, logger, openFoodFacts}: ServerContext,
  {id, gtin}: ProductRequest,
): Promise<ProductRequest['status']> {
  const reply = await openFoodFacts.fetchProduct(gtin);
  if ('reason' in reply) {
    logger.warn({reason: reply.reason}, 'Open Food Facts request failed');
  }
  await database.transaction().execute(async transaction => {
    if (reply.status === 'found') {
      await saveProducts(
        transaction,
        new Map([[gtin, reply.facts]]),
        'open_food_facts_api',
        clock.now(),
      );
    } else if (reply.status === 'not_found') {
      await deleteProduct(transaction, gtin);
    }
    await updateRequestStatus(transaction, id, reply.status);
    await publishChange(transaction, getTopic(gtin));
  });
  return reply.status;
}

/** Reads `gtin` from Open Food Facts into the product cache, or waits for the request that already does. */
export async function refreshProduct(
  context: ServerContext,
  gtin: string,
  caller: QuotaSubject,
  priority: RequestPriority,
): Promise<RefreshResult> {
  const reservation = await reserveRequest(context, gtin, caller, priority);
  if (reservation !== 'reused') {
    return 'id' in reservation
      ? sendRequest(context, reservation)
      : reservation;
  }
  return context.changeFeed.pollForChanges({
    topic: getTopic(gtin),
    timeoutMs: LEASE_DURATION_MS,
    signal: new AbortController().signal,
    readResult: async () =>
      (await findLatestRequest(context.database, gtin))?.status ?? 'failed',
    hasChanges: status => status !== 'pending',
  });
}
