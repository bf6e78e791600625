import {
  createNotFoundError,
  RECEIPT_PAGE_SIZE,
  type Receipt,
  type ReceiptPage,
} from '@cartpenny/domain';
import type {Config} from '../../config';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {findDuplicates} from './fingerprints/fingerprintService';
import {listMonthPurchases} from './history/purchaseService';
import {findReceiptView, listReceiptSummaries} from './historyRepository';
import {findLatestRetakeId, listClaims} from './receiptRepository';

async function findOtherReceiptId(
  config: Config,
  database: Database,
  receiptId: string,
): Promise<string | null> {
  const duplicate = (await findDuplicates(config, database, receiptId)).find(
    ({isSameShopper, status}) => isSameShopper && status !== 'rejected',
  );
  return (
    duplicate?.receiptId ??
    (await findLatestRetakeId(database, receiptId)) ??
    null
  );
}

/** Reads from one snapshot, so that the status and the claims agree during a concurrent decision. */
export function getOwnReceipt(
  {config, database, clock}: ServerContext,
  userId: string,
  receiptId: string,
): Promise<Receipt> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const scope = {userId, now: clock.now()};
      const receipt = await findReceiptView(transaction, scope, receiptId);
      if (!receipt) {
        throw createNotFoundError('receipt', receiptId);
      }
      const claims = await listClaims(transaction, {id: receiptId, userId});
      return {
        ...receipt,
        claims,
        missedOffers: receipt.missedOffers.filter(missed =>
          claims.every(({offerId}) => offerId !== missed.offerId),
        ),
        otherReceiptId:
          receipt.status === 'rejected'
            ? await findOtherReceiptId(config, transaction, receiptId)
            : null,
      };
    });
}

/** `rows` must have one more than a page if another page follows. */
export function createReceiptPage<Row extends {id: string}>(
  rows: Row[],
): {receipts: Row[]; nextCursor: string | null} {
  const receipts = rows.slice(0, RECEIPT_PAGE_SIZE);
  return {
    receipts,
    nextCursor: rows.length > RECEIPT_PAGE_SIZE ? receipts.at(-1)!.id : null,
  };
}

export async function listOwnReceipts(
  context: ServerContext,
  userId: string,
  {cursor, spendingMonth}: {cursor?: string; spendingMonth?: string},
): Promise<ReceiptPage> {
  if (spendingMonth) {
    const purchases = await listMonthPurchases(context, userId, spendingMonth);
    return createReceiptPage(
      purchases.slice(purchases.findIndex(({id}) => id === cursor) + 1),
    );
  }
  const scope = {userId, now: context.clock.now()};
  return createReceiptPage(
    await listReceiptSummaries(
      context.database,
      scope,
      cursor,
      RECEIPT_PAGE_SIZE + 1,
    ),
  );
}
