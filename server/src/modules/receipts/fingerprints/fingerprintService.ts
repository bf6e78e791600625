import {isCreditedStatus, type PurchaseValues} from '@cartpenny/domain';
import type {Config} from '../../../config';
import type {Database} from '../../../database/schema';
import type {StoredReceipt} from '../receiptRepository';
import {createFingerprint, getOrderKey} from './createFingerprint';
import {
  listFingerprintMatches,
  listFingerprintSources,
  lockOrderKey,
  takeUnfingerprintedReceiptIds,
  upsertFingerprints,
  type FingerprintMatch,
} from './fingerprintRepository';

const BACKFILL_BATCH_SIZE = 500;

/** Stores the fingerprints of the receipts' current values. Call it in every transaction that changes them. */
export async function saveFingerprints(
  {HMAC_SECRET}: Config,
  transaction: Database,
  receiptIds: string[],
): Promise<void> {
  const sources = await listFingerprintSources(transaction, receiptIds);
  await upsertFingerprints(
    transaction,
    sources.map(source => ({
      ...createFingerprint(HMAC_SECRET, source, 'storage'),
      receiptId: source.id,
      isCredited: isCreditedStatus(source.status),
    })),
  );
}

/** Lists the suspected duplicates of a receipt, with `correction` in place of its entered values. */
export async function findDuplicates(
  {HMAC_SECRET}: Config,
  database: Database,
  receiptId: string,
  correction?: PurchaseValues,
): Promise<FingerprintMatch[]> {
  const [source] = await listFingerprintSources(database, [receiptId]);
  return source
    ? listFingerprintMatches(
        database,
        source,
        createFingerprint(HMAC_SECRET, {...source, ...correction}, 'lookup'),
      )
    : [];
}

/** Serializes all accounts' transactions on the order of `receipt`, so that the second sees the first one's credit. */
export async function lockOrder(
  transaction: Database,
  receipt: StoredReceipt,
): Promise<void> {
  const orderKey = getOrderKey(receipt);
  if (orderKey) {
    await lockOrderKey(transaction, orderKey);
  }
}

/** Fingerprints the receipts stored before 2.0.0. It must end before a request can delete one or submit its copy. */
export async function backfillFingerprints({
  config,
  database,
}: {
  config: Config;
  database: Database;
}): Promise<void> {
  let batchSize: number;
  do {
    batchSize = await database.transaction().execute(async transaction => {
      const receiptIds = await takeUnfingerprintedReceiptIds(
        transaction,
        BACKFILL_BATCH_SIZE,
      );
      await saveFingerprints(config, transaction, receiptIds);
      return receiptIds.length;
    });
  } while (batchSize > 0);
}
