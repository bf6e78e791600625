import type {DuplicateBasis, ReceiptStatus} from '@cartpenny/domain';
import {sql, type Insertable, type RawBuilder} from 'kysely';
import type {Database, Tables} from '../../../database/schema';
import type {StoredReceipt} from '../receiptRepository';
import type {PurchaseFingerprint} from '../receiptTables';
import type {FingerprintSource} from './createFingerprint';

const MAX_DUPLICATE_COUNT = 10;
/** A line has one hash for its description and one for its price. */
const HASH_COUNT_PER_LINE = 2;
/** Three lines with one edit. Shorter baskets agree by chance. */
const MIN_SHARED_HASH_COUNT = 3 * HASH_COUNT_PER_LINE - 1;
/** A Dice coefficient that allows for OCR errors, edits and a cropped end. */
const MIN_LINE_SIMILARITY = 0.7;

export function listFingerprintSources(
  database: Database,
  receiptIds: string[],
): Promise<FingerprintSource[]> {
  return database
    .selectFrom('receipts')
    .selectAll()
    .select([
      // Two orders can share a page of boilerplate, so a page stands for its whole document.
      sql<
        string[]
      >`array(select distinct coalesce(document_hash, content_hash) from media where key = any(image_keys))`.as(
        'contentHashes',
      ),
      sql<
        string | null
      >`(select id from retailers where lower(name) = lower(extraction->>'retailerName'))`.as(
        'extractedRetailerId',
      ),
    ])
    .where(sql<boolean>`id = any(${receiptIds})`)
    .execute();
}

/** A receipt keeps the hashes of its earlier values, so that no correction removes one. */
export async function upsertFingerprints(
  transaction: Database,
  fingerprints: Insertable<Tables['purchaseFingerprints']>[],
): Promise<void> {
  const mergeHashes = (column: string): RawBuilder<string[]> =>
    sql`array(select distinct unnest(purchase_fingerprints.${sql.ref(column)} || excluded.${sql.ref(column)}))`;
  if (fingerprints.length > 0) {
    await transaction
      .insertInto('purchaseFingerprints')
      .values(fingerprints)
      .onConflict(conflict =>
        conflict.column('receiptId').doUpdateSet(({ref}) => ({
          orderHashes: mergeHashes('orderHashes'),
          valueHashes: mergeHashes('valueHashes'),
          dayHashes: mergeHashes('dayHashes'),
          lineHashes: ref('excluded.lineHashes'),
          timeHash: ref('excluded.timeHash'),
          transactionNumberHash: ref('excluded.transactionNumberHash'),
          isCredited: ref('excluded.isCredited'),
        })),
      )
      .execute();
  }
}

/** Waits for a concurrent process's batch, so that an empty result means that every receipt has its fingerprint. */
export async function takeUnfingerprintedReceiptIds(
  transaction: Database,
  limit: number,
): Promise<string[]> {
  const rows = await transaction
    .deleteFrom('unfingerprintedReceipts')
    .where(
      sql<boolean>`receipt_id = any(array(
        select receipt_id from unfingerprinted_receipts order by receipt_id limit ${limit} for update))`,
    )
    .returning('receiptId')
    .execute();
  return rows.map(({receiptId}) => receiptId);
}

export async function lockOrderKey(
  transaction: Database,
  orderKey: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('order_number'), hashtext(${orderKey}))`.execute(
    transaction,
  );
}

export interface FingerprintMatch {
  id: string;
  /** Null if the receipt has been deleted. */
  receiptId: string | null;
  status: ReceiptStatus | null;
  basis: DuplicateBasis;
  isCredited: boolean;
  isSameShopper: boolean;
}

/**
 * Lists the other receipts of any account, deleted ones included, that are probably the purchase of
 * `fingerprint`. Credited orders and the shopper's own credited ones come first, because the duplicate rule must see them.
 */
export async function listFingerprintMatches(
  database: Database,
  receipt: Pick<StoredReceipt, 'id' | 'userId'>,
  fingerprint: PurchaseFingerprint,
): Promise<FingerprintMatch[]> {
  const {lineHashes, timeHash, transactionNumberHash} = fingerprint;
  const hasSameOrder = sql`order_hashes && ${fingerprint.orderHashes}`;
  const hasSameImage = sql`image_hashes && ${fingerprint.imageHashes}`;
  const hasSameValues = sql`value_hashes && ${fingerprint.valueHashes}`;
  const isSameDay = sql`day_hashes && ${fingerprint.dayHashes}`;
  // has_same_time and has_same_number are null unless both receipts show that value.
  const isOtherPurchase = sql`(not is_same_shopper and has_same_time is false
    and coalesce(not has_same_number, shared_count <= ${HASH_COUNT_PER_LINE}))`;
  const hasSimilarLines = sql`(shared_count >= ${MIN_SHARED_HASH_COUNT}
    and 2.0 * shared_count >= ${MIN_LINE_SIMILARITY}::numeric * (hash_count + ${lineHashes.length}))`;
  const isShortCopy = sql`(coalesce(has_same_time, has_same_number)
    and shared_count >= greatest(hash_count, ${lineHashes.length}, ${HASH_COUNT_PER_LINE}) - 1)`;
  const {rows} = await sql<FingerprintMatch>`
    with comparisons as materialized (
      select id, receipt_id, is_credited,
        ${hasSameOrder} as has_same_order,
        ${hasSameImage} as has_same_image,
        ${hasSameValues} as has_same_values,
        ${isSameDay} as is_same_day,
        time_hash = ${timeHash} as has_same_time,
        transaction_number_hash = ${transactionNumberHash} as has_same_number,
        cardinality(line_hashes) as hash_count,
        (select count(*) from unnest(line_hashes) as hash where hash = any(${lineHashes})) as shared_count
      from purchase_fingerprints
      where (${hasSameOrder} or ${hasSameImage} or ${hasSameValues} or ${isSameDay})
        and receipt_id is distinct from ${receipt.id}
    )
    select comparisons.id, receipt_id, status, basis, is_credited, is_same_shopper
    from comparisons
    left join receipts on receipts.id = receipt_id,
    lateral (select user_id is not distinct from ${receipt.userId} as is_same_shopper) as owners,
    lateral (select case
      when has_same_order then 'order'
      when has_same_image then 'image'
      when has_same_time and has_same_number then 'transaction'
      when has_same_values and not ${isOtherPurchase} then 'values'
      when is_same_day and (${hasSimilarLines} or ${isShortCopy}) then 'lines'
    end as basis) as bases
    where basis is not null
      -- Implied by basis, and applied before the join.
      and (has_same_order or has_same_image or has_same_values or has_same_time or has_same_number
        or ${hasSimilarLines})
      and not (is_same_shopper and status = 'spending_only' and not is_late and not is_withdrawn)
    order by (is_same_shopper or has_same_order) and is_credited desc, is_credited desc,
      is_same_shopper and status = 'rejected', submitted_at, comparisons.id
    limit ${MAX_DUPLICATE_COUNT}`.execute(database);
  return rows;
}
