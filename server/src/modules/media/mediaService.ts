import {createNotFoundError, hasStaffRole, type User} from '@cartpenny/domain';
import {hash, randomUUID} from 'node:crypto';
import type {ServerContext} from '../../context';
import {findMedia, insertMedia} from './mediaRepository';

/** Stores an image and returns its key. The file is written first, so that no row lacks its file. */
export async function storeImage(
  {database, mediaStorage, clock}: ServerContext,
  userId: string | null,
  uploadedBytes: Buffer,
): Promise<string> {
  const key = randomUUID();
  const size = await mediaStorage.saveImage(key, uploadedBytes);
  await insertMedia(database, {
    key,
    userId,
    contentHash: hash('sha256', uploadedBytes),
    ...size,
    createdAt: clock.now(),
  });
  return key;
}

export async function getReadableImagePath(
  {database, mediaStorage}: ServerContext,
  user: User,
  key: string,
): Promise<string> {
  const media = await findMedia(database, key);
  if (
    !media ||
    (media.userId !== user.id && !hasStaffRole(user.staffRoles, 'staff'))
  ) {
    throw createNotFoundError('image', key);
  }
  return mediaStorage.getImagePath(key);
}
