import {sql} from 'kysely';
import type {TestServer} from '../../../../../dev/testing';

/** Gives a user without scans a history of `scanCount` distinct values of `valueLength` digits. */
export async function insertTestScans(
  {database}: TestServer,
  userId: string,
  scanCount: number,
  valueLength: number,
): Promise<void> {
  await database
    .insertInto('scanHistories')
    .values({userId, revision: scanCount, clearedRevision: 0})
    .execute();
  await sql`
    insert into scans
    select ${userId}, lpad(revision::text, 32, '0')::uuid, lpad(revision::text, ${valueLength}, '0'), 'qr', null, false,
      now(), now(), revision, revision
    from generate_series(1, ${scanCount}) as revision`.execute(database);
}
