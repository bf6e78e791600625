import {
  createNotFoundError,
  DAY_MS,
  hasStaffRole,
  HOUR_MS,
} from '@cartpenny/domain';
import {hash, randomUUID} from 'node:crypto';
import type {ServerContext} from '../../context';
import type {Caller} from '../../http/routeHandler';
import {defineJob} from '../../jobs/job';
import {
  deleteMediaIfUnreferenced,
  deleteOrphanedFile,
  findMedia,
  insertMedia,
  insertOrphanedFile,
  listOrphanedFileKeys,
  listUnreferencedMediaKeys,
  type MediaRow,
} from './mediaRepository';

export const UNREFERENCED_MEDIA_LIFETIME_MS = 7 * DAY_MS;
const MAX_UPLOAD_DURATION_MS = HOUR_MS;

export const removeOrphanedFilesJob = defineJob<object>(
  'remove_orphaned_media_files',
);

/**
 * Stores an image and returns its key. The file is written before its row, so that no row lacks its file,
 * and counts as orphaned until then, so that a crash or an account deletion in between leaves no file.
 */
export async function saveImage(
  {database, mediaStorage, clock}: ServerContext,
  userId: string | null,
  uploadedBytes: Buffer,
  ticketId: string | null = null,
): Promise<string> {
  const key = randomUUID();
  const createdAt = clock.now();
  await insertOrphanedFile(
    database,
    key,
    new Date(createdAt.getTime() + MAX_UPLOAD_DURATION_MS),
  );
  const size = await mediaStorage.saveImage(key, uploadedBytes);
  const contentHash = hash('sha256', uploadedBytes);
  await database.transaction().execute(async transaction => {
    await insertMedia(transaction, {
      key,
      userId,
      ticketId,
      contentHash,
      ...size,
      createdAt,
    });
    await deleteOrphanedFile(transaction, key);
  });
  return key;
}

export function isUploadedBy(
  media: MediaRow,
  userId: string | undefined,
  ticketId: string | undefined,
): boolean {
  return media.userId === userId || media.ticketId === ticketId;
}

export async function getReadableImagePath(
  {database, mediaStorage}: ServerContext,
  {user, guestTicketId}: Caller,
  key: string,
): Promise<string> {
  const media = await findMedia(database, key);
  const isStaff = hasStaffRole(user?.staffRoles ?? [], 'staff');
  if (!media || !(isStaff || isUploadedBy(media, user?.id, guestTicketId))) {
    throw createNotFoundError('image', key);
  }
  return mediaStorage.getImagePath(key);
}

export async function removeOrphanedFiles({
  database,
  mediaStorage,
  clock,
}: ServerContext): Promise<void> {
  for (const key of await listOrphanedFileKeys(database, clock.now())) {
    await mediaStorage.removeImage(key);
    await deleteOrphanedFile(database, key);
  }
}

export async function deleteAbandonedUploads(
  context: ServerContext,
): Promise<void> {
  const {database, clock} = context;
  const cutoff = new Date(
    clock.now().getTime() - UNREFERENCED_MEDIA_LIFETIME_MS,
  );
  for (const key of await listUnreferencedMediaKeys(database, cutoff)) {
    await database
      .transaction()
      .execute(transaction => deleteMediaIfUnreferenced(transaction, key));
  }
  await removeOrphanedFiles(context);
}
