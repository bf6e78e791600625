import {chunk} from 'es-toolkit';
import {sql} from 'kysely';
import {setImmediate} from 'node:timers/promises';
import type {Database} from '../../../database/schema';
import {listFingerprintSources} from '../fingerprints/fingerprintRepository';
import {createDigest} from './createDigest';
import type {DigestTable, ReceiptItem} from './digestTable';

/** Increment this when a release reads lines differently, so that stored digests are computed again. */
const DIGEST_FORMAT = 1;
const BATCH_SIZE = 50;

/** PostgreSQL changes `xmin` with each update of the row, so no writer has to invalidate a digest. */
const currentVersion = sql<string>`(${`${DIGEST_FORMAT}:`} || receipts.xmin::text)`;

/** Computes the user's missing and outdated digests from `minDate` on. A version is read before its receipt, so a concurrent update is never hidden. */
export async function refreshDigests(
  database: Database,
  userId: string,
  minDate?: string,
): Promise<void> {
  const outdatedRows = await database
    .selectFrom('receipts')
    .leftJoin('receiptDigests as digests', 'digests.receiptId', 'receipts.id')
    .select(['id', currentVersion.as('version')])
    .where('userId', '=', userId)
    .$if(minDate !== undefined, query =>
      query.where('purchaseDate', '>=', minDate!),
    )
    .where('digests.version', 'is distinct from', currentVersion)
    .execute();
  const versionsById = new Map(
    outdatedRows.map(({id, version}) => [id, version]),
  );
  for (const receiptIds of chunk([...versionsById.keys()], BATCH_SIZE)) {
    const digests: DigestTable[] = [];
    for (const source of await listFingerprintSources(database, receiptIds)) {
      digests.push({
        ...createDigest(source),
        receiptId: source.id,
        version: versionsById.get(source.id)!,
      });
      await setImmediate();
    }
    // A receipt that is being deleted is skipped. The order prevents a deadlock with a concurrent refresh.
    await sql`
      insert into receipt_digests (receipt_id, version, reading, items, search_texts)
      select digests.* from jsonb_to_recordset(${JSON.stringify(digests)})
        as digests("receiptId" uuid, version text, reading jsonb, items jsonb, "searchTexts" text[])
      join receipts on receipts.id = "receiptId"
      order by receipts.id
      for key share of receipts skip locked
      on conflict (receipt_id) do update set (version, reading, items, search_texts) =
        (excluded.version, excluded.reading, excluded.items, excluded.search_texts)`.execute(
      database,
    );
  }
}

/** Adds its items to each receipt. `refreshDigests` must have run. */
export async function attachItems<Row extends {id: string}>(
  database: Database,
  receipts: Row[],
): Promise<(Row & {items: ReceiptItem[]})[]> {
  const rows = await database
    .selectFrom('receiptDigests')
    .select(['receiptId', 'items'])
    .where(sql<boolean>`receipt_id = any(${receipts.map(({id}) => id)})`)
    .execute();
  const itemsById = new Map(rows.map(row => [row.receiptId, row.items]));
  return receipts.map(receipt => ({
    ...receipt,
    items: itemsById.get(receipt.id) ?? [],
  }));
}
