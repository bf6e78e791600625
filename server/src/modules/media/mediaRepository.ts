import {sql, type Insertable, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type MediaRow = Selectable<Tables['media']>;

export async function insertMedia(
  database: Database,
  media: Insertable<Tables['media']>,
): Promise<void> {
  await database.insertInto('media').values(media).execute();
}

export function findMedia(
  database: Database,
  key: string,
): Promise<MediaRow | undefined> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
}

/** Returns the type of a document that has one of these images, or an uploaded copy of one, as its page. */
export async function findDocumentType(
  database: Database,
  keys: string[],
): Promise<MediaRow['documentType']> {
  const page = await database
    .selectFrom('media')
    .innerJoin('media as pages', 'pages.contentHash', 'media.contentHash')
    .select('pages.documentType')
    .where('media.key', 'in', keys)
    .where('pages.documentType', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return page?.documentType ?? null;
}

/** Every column that stores a media key must be listed here, or its images are deleted as abandoned. */
const isUnreferenced = sql<boolean>`
  not exists (select from receipts where receipts.image_keys @> array[media.key])
  and not exists (select from tickets where tickets.attachment_key = media.key)
  and not exists (select from retailers where retailers.logo_key = media.key)
  and not exists (select from circular_deals where circular_deals.image_key = media.key)
  and not exists (select from offers where offers.image_key = media.key)`;

export async function listUnreferencedMediaKeys(
  database: Database,
  createdBefore: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('media')
    .select('key')
    .where('createdAt', '<', createdBefore.toISOString())
    .where(isUnreferenced)
    .execute();
  return rows.map(({key}) => key);
}

export async function deleteMediaIfUnreferenced(
  transaction: Database,
  key: string,
): Promise<void> {
  // A transaction that adds a reference holds a shared lock on the row. Wait for it, so that the delete sees the reference.
  await transaction
    .selectFrom('media')
    .select('key')
    .where('key', '=', key)
    .forUpdate()
    .execute();
  await transaction
    .deleteFrom('media')
    .where('key', '=', key)
    .where(isUnreferenced)
    .execute();
}

export async function transferTicketMedia(
  transaction: Database,
  ticketIds: string[],
  userId: string,
): Promise<void> {
  if (ticketIds.length > 0) {
    await transaction
      .updateTable('media')
      .set({userId, ticketId: null})
      .where('ticketId', 'in', ticketIds)
      .execute();
  }
}

export async function insertOrphanedFile(
  database: Database,
  key: string,
  removeAfter: Date,
): Promise<void> {
  await database
    .insertInto('orphanedMediaFiles')
    .values({key, removeAfter})
    .execute();
}

export async function listOrphanedFileKeys(
  database: Database,
  now: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('orphanedMediaFiles')
    .select('key')
    .where('removeAfter', '<=', now.toISOString())
    .execute();
  return rows.map(({key}) => key);
}

export async function deleteOrphanedFile(
  database: Database,
  key: string,
): Promise<void> {
  await database
    .deleteFrom('orphanedMediaFiles')
    .where('key', '=', key)
    .execute();
}
