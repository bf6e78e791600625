import {
  createNotFoundError,
  DAY_MS,
  hasStaffRole,
  HOUR_MS,
} from '@cartpenny/domain';
import {hash, randomUUID} from 'node:crypto';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import type {Caller} from '../../http/routeHandler';
import type {ImageSize} from '../../integrations/media/imageLimits';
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
 * Stores a file under a new key, which it returns. The file is written before its row, so that no row lacks its
 * file, and counts as orphaned until then, so that a crash or an account deletion in between leaves no file.
 */
export async function saveMediaFile<Metadata>(
  {database, clock}: ServerContext,
  writeFile: (key: string) => Promise<Metadata>,
  insertRow: (
    transaction: Database,
    key: string,
    metadata: Metadata,
  ) => Promise<void>,
): Promise<string> {
  const key = randomUUID();
  await insertOrphanedFile(
    database,
    key,
    new Date(clock.now().getTime() + MAX_UPLOAD_DURATION_MS),
  );
  const metadata = await writeFile(key);
  await database.transaction().execute(async transaction => {
    await insertRow(transaction, key, metadata);
    await deleteOrphanedFile(transaction, key);
  });
  return key;
}

type ImageOrigin = Partial<
  Pick<MediaRow, 'userId' | 'ticketId' | 'documentType' | 'documentHash'>
>;

function saveImageFile(
  context: ServerContext,
  origin: ImageOrigin,
  bytes: Buffer,
  writeFile: (key: string) => Promise<ImageSize>,
): Promise<string> {
  const contentHash = hash('sha256', bytes);
  const createdAt = context.clock.now();
  return saveMediaFile(context, writeFile, (transaction, key, size) =>
    insertMedia(transaction, {key, ...origin, contentHash, ...size, createdAt}),
  );
}

/** Stores an uploaded image and returns its key. */
export function saveImage(
  context: ServerContext,
  userId: string | null,
  uploadedBytes: Buffer,
  ticketId: string | null = null,
): Promise<string> {
  return saveImageFile(context, {userId, ticketId}, uploadedBytes, key =>
    context.mediaStorage.saveImage(key, uploadedBytes),
  );
}

/** Stores a document's rendered page and returns its key. */
export function savePage(
  context: ServerContext,
  origin: ImageOrigin,
  page: Buffer,
): Promise<string> {
  return saveImageFile(context, origin, page, key =>
    context.mediaStorage.savePage(key, page),
  );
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
    await mediaStorage.removeFile(key);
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
