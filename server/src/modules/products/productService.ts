import {
  ApiError,
  HOUR_MS,
  isProductFresh,
  isStoreLabel,
  MINUTE_MS,
  normalizeGtin,
  SECOND_MS,
  type Product,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {publishChange} from '../../database/changeFeed';
import {REQUEST_TIMEOUT_MS} from '../../integrations/openFoodFacts/openFoodFactsClient';
import {deleteProduct, findProducts, saveProducts} from './productRepository';
import {
  deleteRequestsBefore,
  findLatestRequest,
  insertRequest,
  listRequestsSince,
  lockRequests,
  updateRequestStatus,
  type ProductRequest,
} from './productRequestRepository';

/** Open Food Facts allows this many reads a minute per IP address. */
const MAX_REQUEST_COUNT = 15;
/** Refreshing and prefetching stop earlier, leaving the other reads to scans of products with no data. */
const MAX_REFRESH_REQUEST_COUNT = 8;
/** A request can arrive as late as its timeout, so the sliding window is that much longer than a minute. */
const RATE_WINDOW_MS = MINUTE_MS + REQUEST_TIMEOUT_MS;
const LEASE_DURATION_MS = REQUEST_TIMEOUT_MS + 2 * SECOND_MS;
const MISS_TTL_MS = HOUR_MS;

/** How long a request answers later lookups of its barcode. */
const REUSE_DURATIONS_MS: Record<ProductRequest['status'], number> = {
  pending: LEASE_DURATION_MS,
  found: LEASE_DURATION_MS,
  not_found: MISS_TTL_MS,
  throttled: 0,
  failed: 0,
};

function getTopic(gtin: string): string {
  return `product:${gtin}`;
}

/** Returns a new request that the caller must send, `reused` if another request answers, or `limited`. */
function reserveRequest(
  {database, clock}: ServerContext,
  gtin: string,
  maxRequestCount: number,
): Promise<ProductRequest | 'reused' | 'limited'> {
  return database.transaction().execute(async transaction => {
    await lockRequests(transaction);
    const nowMs = clock.now().getTime();
    const latest = await findLatestRequest(transaction, gtin);
    if (
      latest &&
      Math.max(0, nowMs - Date.parse(latest.requestedAt)) <
        REUSE_DURATIONS_MS[latest.status]
    ) {
      return 'reused';
    }
    const recentRequests = await listRequestsSince(
      transaction,
      new Date(nowMs - RATE_WINDOW_MS),
    );
    if (
      recentRequests.length >= maxRequestCount ||
      recentRequests.some(({status}) => status === 'throttled')
    ) {
      return 'limited';
    }
    await deleteRequestsBefore(transaction, new Date(nowMs - MISS_TTL_MS));
    return insertRequest(transaction, gtin, new Date(nowMs));
  });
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

async function refreshProduct(
  context: ServerContext,
  gtin: string,
  maxRequestCount: number,
): Promise<ProductRequest['status']> {
  const reservation = await reserveRequest(context, gtin, maxRequestCount);
  if (reservation === 'limited') {
    return 'throttled';
  }
  if (reservation !== 'reused') {
    return sendRequest(context, reservation);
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

export async function lookUpProduct(
  context: ServerContext,
  gtin: string,
): Promise<Product> {
  if (isStoreLabel(gtin)) {
    throw new ApiError(
      404,
      'store_label',
      `barcode ${gtin} has a meaning only within one retailer`,
    );
  }
  const [cachedProduct] = await findProducts(context.database, [gtin]);
  if (cachedProduct && isProductFresh(cachedProduct, context.clock.now())) {
    return cachedProduct;
  }
  const status = await refreshProduct(
    context,
    gtin,
    cachedProduct ? MAX_REFRESH_REQUEST_COUNT : MAX_REQUEST_COUNT,
  );
  // After a failure, this is the stale product.
  const [product] = await findProducts(context.database, [gtin]);
  if (product) {
    return product;
  }
  throw status === 'not_found'
    ? new ApiError(
        404,
        'product_not_found',
        `Open Food Facts has no data for barcode ${gtin}`,
      )
    : new ApiError(
        503,
        'product_lookup_failed',
        `Open Food Facts lookup ended with status ${status}`,
      );
}

/** Returns the cached products among `gtins`, stale or not, after reading a few of the others. */
export async function prefetchProducts(
  context: ServerContext,
  requestedGtins: string[],
): Promise<{products: Product[]; pendingGtins: string[]}> {
  const {database, clock} = context;
  const gtins = [...new Set(requestedGtins)].filter(
    gtin => !isStoreLabel(gtin),
  );
  async function readCache(): ReturnType<typeof prefetchProducts> {
    const products = await findProducts(database, gtins);
    const requests = await listRequestsSince(
      database,
      new Date(clock.now().getTime() - MISS_TTL_MS),
    );
    const resolvedGtins = new Set([
      ...products.map(({barcode}) => normalizeGtin(barcode)),
      ...requests.flatMap(({gtin, status}) =>
        status === 'not_found' ? gtin : [],
      ),
    ]);
    return {
      products,
      pendingGtins: gtins.filter(gtin => !resolvedGtins.has(gtin)),
    };
  }

  const result = await readCache();
  if (result.pendingGtins.length === 0) {
    return result;
  }
  await Promise.all(
    result.pendingGtins
      .slice(0, MAX_REFRESH_REQUEST_COUNT)
      .map(gtin => refreshProduct(context, gtin, MAX_REFRESH_REQUEST_COUNT)),
  );
  return readCache();
}
