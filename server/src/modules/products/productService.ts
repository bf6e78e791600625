import {
  ApiError,
  isProductFresh,
  isStoreLabel,
  normalizeGtin,
  type Product,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {createPublicImageUrl} from './imageService';
import {findProducts} from './productRepository';
import {listRequestsSince} from './productRequestRepository';
import {
  MISS_TTL_MS,
  refreshProduct,
  type RefreshResult,
} from './refreshService';
import {MAX_REQUEST_COUNTS, type QuotaSubject} from './requestQuota';

/** Returns the cached products among `gtins` in the form that clients receive. */
export async function listCachedProducts(
  context: ServerContext,
  gtins: string[],
): Promise<Product[]> {
  const products = await findProducts(context.database, gtins);
  return products.map(product => ({
    ...product,
    imageUrl: createPublicImageUrl(context, product),
  }));
}

function createLookupError(gtin: string, result: RefreshResult): ApiError {
  if (result === 'not_found') {
    return new ApiError(
      404,
      'product_not_found',
      `Open Food Facts has no data for barcode ${gtin}`,
    );
  }
  if (typeof result === 'string') {
    return new ApiError(
      503,
      'product_lookup_failed',
      `Open Food Facts lookup ended with status ${result}`,
    );
  }
  const {isShareExceeded, ...details} = result;
  return isShareExceeded
    ? new ApiError(
        429,
        'rate_limited',
        'the caller has used its share of lookups of uncached products',
        details,
      )
    : new ApiError(
        503,
        'product_lookup_failed',
        "the server has reached Open Food Facts' rate limit",
        details,
      );
}

export async function lookUpProduct(
  context: ServerContext,
  gtin: string,
  caller: QuotaSubject,
): Promise<Product> {
  if (isStoreLabel(gtin)) {
    throw new ApiError(
      404,
      'store_label',
      `barcode ${gtin} has a meaning only within one retailer`,
    );
  }
  const [cachedProduct] = await listCachedProducts(context, [gtin]);
  if (cachedProduct && isProductFresh(cachedProduct, context.clock.now())) {
    return cachedProduct;
  }
  const result = await refreshProduct(
    context,
    gtin,
    caller,
    cachedProduct ? 'background' : 'foreground',
  );
  // After a failure or a refusal, this is the stale product.
  const [product] = await listCachedProducts(context, [gtin]);
  if (!product) {
    throw createLookupError(gtin, result);
  }
  return product;
}

/** Returns the cached products among `requestedGtins`, stale or not, after reading a few of the others. */
export async function prefetchProducts(
  context: ServerContext,
  requestedGtins: string[],
  caller: QuotaSubject,
): Promise<{products: Product[]; pendingGtins: string[]}> {
  const {database, clock} = context;
  const gtins = [...new Set(requestedGtins)].filter(
    gtin => !isStoreLabel(gtin),
  );
  async function readCache(): ReturnType<typeof prefetchProducts> {
    const products = await listCachedProducts(context, gtins);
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
      .slice(0, MAX_REQUEST_COUNTS.background)
      .map(gtin => refreshProduct(context, gtin, caller, 'background')),
  );
  return readCache();
}
