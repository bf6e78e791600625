import {ApiError, MAX_RECEIPT_IMAGE_COUNT} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {findExtraction} from './extractionRepository';
import {lockOwnedImageKeys} from './receiptRepository';

/** A dropped image and another user's give the same error. `details.imageKeys` tells the client which to upload again. */
export async function assertUsableImages(
  database: Database,
  userId: string,
  imageKeys: string[],
): Promise<void> {
  const ownedKeys = await lockOwnedImageKeys(database, userId, imageKeys);
  const missingKeys = imageKeys.filter(key => !ownedKeys.includes(key));
  const details = {imageKeys: missingKeys};
  if (
    imageKeys.length > MAX_RECEIPT_IMAGE_COUNT &&
    !(await findExtraction(database, {userId, imageKeys}))?.isDocument
  ) {
    throw new ApiError(
      400,
      'invalid_request',
      `imageKeys must be at most ${MAX_RECEIPT_IMAGE_COUNT} images or the pages of one document, received ${imageKeys.length}`,
      details,
    );
  }
  if (missingKeys.length > 0) {
    throw new ApiError(
      422,
      'image_not_found',
      `imageKeys ${missingKeys.join(', ')} do not exist or are not accessible`,
      details,
    );
  }
}
