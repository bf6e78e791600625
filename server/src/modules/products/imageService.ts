import {
  ApiError,
  buildRoutePath,
  createNotFoundError,
  MINUTE_MS,
  routeTable,
  type Product,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {RateLimit} from '../../security/rateLimiter';
import {
  getCacheFilePath,
  getImageKey,
  hasCacheFile,
  writeCacheFile,
} from './imageCache';
import {findProducts} from './productRepository';

/** Per IP address, because an image view sends no session token. */
export const IMAGE_DOWNLOAD_LIMIT: RateLimit = {
  name: 'product-image-download',
  maxCount: 120,
  windowMs: MINUTE_MS,
};

function findSourceUrl(
  {openFoodFacts}: ServerContext,
  product: Product | undefined,
): string | null {
  return product?.imageUrl && openFoodFacts.isImageUrlAllowed(product.imageUrl)
    ? product.imageUrl
    : null;
}

/** Returns the URL of the product's photo on this server, so that the provider does not learn who scanned what. */
export function createPublicImageUrl(
  context: ServerContext,
  product: Product,
): string | null {
  const sourceUrl = findSourceUrl(context, product);
  return (
    sourceUrl &&
    `${context.config.PUBLIC_URL}${buildRoutePath(routeTable.products.getProductImage, product)}?version=${getImageKey(sourceUrl)}`
  );
}

/** Returns the path of a cached product's photo, and downloads it at the first request. */
export async function loadProductImage(
  context: ServerContext,
  gtin: string,
  ipAddress: string,
): Promise<string> {
  const {config, database, openFoodFacts, rateLimiter} = context;
  const [product] = await findProducts(database, [gtin]);
  const sourceUrl = findSourceUrl(context, product);
  if (!sourceUrl) {
    throw createNotFoundError('product image', gtin);
  }
  const filePath = getCacheFilePath(config.MEDIA_DIRECTORY, sourceUrl);
  if (!(await hasCacheFile(filePath))) {
    await rateLimiter.consumeQuota(IMAGE_DOWNLOAD_LIMIT, ipAddress);
    const bytes = await openFoodFacts
      .fetchImage(sourceUrl)
      .catch((error: unknown) => {
        throw new ApiError(
          503,
          'product_image_unavailable',
          `Open Food Facts image request failed with ${error}`,
        );
      });
    await writeCacheFile(filePath, bytes).catch(
      ({code}: NodeJS.ErrnoException) => {
        throw new ApiError(
          503,
          'storage_unavailable',
          `writing to MEDIA_DIRECTORY failed with ${code}`,
        );
      },
    );
  }
  return filePath;
}
