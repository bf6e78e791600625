import {ApiError} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {lockOwnedImageKeys} from './receiptRepository';

/** A dropped image and another user's give the same error. `details.imageKeys` tells the client which to upload again. */
export async function assertImagesOwned(
  database: Database,
  userId: string,
  imageKeys: string[],
): Promise<void> {
  const ownedKeys = await lockOwnedImageKeys(database, userId, imageKeys);
  const missingKeys = imageKeys.filter(key => !ownedKeys.includes(key));
  if (missingKeys.length > 0) {
    throw new ApiError(
      422,
      'image_not_found',
      `imageKeys ${missingKeys.join(', ')} do not exist or are not accessible`,
      {imageKeys: missingKeys},
    );
  }
}
