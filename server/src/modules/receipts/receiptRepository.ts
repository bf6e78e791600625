import type {CalendarDate, ReceiptClaim} from '@cartpenny/domain';
import {sql, type Insertable, type Selectable, type Updateable} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import {selectActivatedTitle} from '../offers';

export type StoredReceipt = Selectable<Tables['receipts']>;
export type NewClaim = Insertable<Tables['receiptClaims']>;

/** Tests the row `receipts` for a return. The shopper's choice comes before OCR. */
export const isReturnExpression = sql<boolean>`coalesce(receipts.is_return,
  receipts.extraction->>'nonPurchaseReason' = 'return' and not receipts.is_purchase_confirmed, false)`;

export function findReceipt(
  database: Database,
  receiptId: string,
): Promise<StoredReceipt | undefined> {
  return database
    .selectFrom('receipts')
    .selectAll()
    .where('id', '=', receiptId)
    .executeTakeFirst();
}

export function lockReceipt(
  transaction: Database,
  receiptId: string,
): Promise<StoredReceipt | undefined> {
  return transaction
    .selectFrom('receipts')
    .selectAll()
    .where('id', '=', receiptId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns undefined if the id is taken. */
export function insertReceipt(
  database: Database,
  receipt: Insertable<Tables['receipts']>,
): Promise<StoredReceipt | undefined> {
  return database
    .insertInto('receipts')
    .values(receipt)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updateReceipt(
  database: Database,
  receiptId: string,
  changes: Updateable<Tables['receipts']>,
): Promise<void> {
  await database
    .updateTable('receipts')
    .set(changes)
    .where('id', '=', receiptId)
    .execute();
}

export function lockExtractingReceipts(
  transaction: Database,
  {userId, imageKeys}: Pick<StoredReceipt, 'userId' | 'imageKeys'>,
): Promise<StoredReceipt[]> {
  return transaction
    .selectFrom('receipts')
    .selectAll()
    .where('userId', '=', userId)
    .where('isExtracting', '=', true)
    .where('imageKeys', '=', sql.val(imageKeys))
    .forNoKeyUpdate()
    .execute();
}

interface PurchaseIdentity {
  userId: string;
  retailerId: string;
  purchaseDate: CalendarDate;
  totalCents: number;
  isReturn: boolean;
}

/** Lists the user's receipts of one purchase, except rejected ones, which can be retaken. */
export function listDuplicateReceipts(
  database: Database,
  {isReturn, ...values}: PurchaseIdentity,
): Promise<Pick<StoredReceipt, 'id' | 'status'>[]> {
  return database
    .selectFrom('receipts')
    .select(['id', 'status'])
    .where(({and}) => and(values))
    .where(isReturnExpression, '=', isReturn)
    .where('status', '<>', 'rejected')
    .execute();
}

/** An existing claim keeps its result. */
export async function insertClaims(
  database: Database,
  claims: NewClaim[],
): Promise<void> {
  if (claims.length > 0) {
    await database
      .insertInto('receiptClaims')
      .values(claims)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export function listClaims(
  database: Database,
  receipt: Pick<StoredReceipt, 'id' | 'userId'>,
): Promise<(ReceiptClaim & {lineIndexes: number[]})[]> {
  return database
    .selectFrom('receiptClaims as claims')
    .innerJoin('offers', 'offers.id', 'claims.offerId')
    .leftJoin('activations', join =>
      join
        .onRef('activations.offerId', '=', 'claims.offerId')
        .on('activations.userId', '=', receipt.userId),
    )
    .leftJoin('rewardEntries as entries', join =>
      join
        .onRef('entries.offerId', '=', 'claims.offerId')
        .onRef('entries.receiptId', '=', 'claims.receiptId'),
    )
    .leftJoin('corrections as reversals', join =>
      join
        .onRef('reversals.entryId', '=', 'entries.id')
        .on('reversals.kind', '=', 'reversal'),
    )
    .select(({fn}) => [
      'claims.offerId',
      selectActivatedTitle(receipt.userId, 'claims.offerId').as('offerTitle'),
      fn
        .coalesce('activations.amountCents', 'offers.amountCents')
        .as('amountCents'),
      'claims.result',
      'claims.rejectReason',
      'claims.lineIndexes',
      'reversals.reason as reversalReason',
      sql<
        string | null
      >`case when entries.reversed_at is null then entries.available_at end`.as(
        'availableAt',
      ),
    ])
    .where('claims.receiptId', '=', receipt.id)
    .orderBy('claims.result')
    .orderBy('offers.title')
    .execute();
}

/** In a transaction, the row locks keep the cleanup of unused media from deleting these images. */
export async function lockOwnedImageKeys(
  database: Database,
  userId: string,
  imageKeys: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('media')
    .select('key')
    .where('userId', '=', userId)
    .where('key', 'in', imageKeys)
    .forShare()
    .execute();
  return rows.map(({key}) => key);
}

/** Lists the offers of the receipts' pending and credited claims. */
export async function listClaimedOfferIds(
  database: Database,
  receiptIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('receiptClaims')
    .select('offerId')
    .distinct()
    .where(sql<boolean>`receipt_id = any(${receiptIds})`)
    .where('result', '<>', 'rejected')
    .execute();
  return rows.map(({offerId}) => offerId);
}

export async function findLatestRetakeId(
  database: Database,
  receiptId: string,
): Promise<string | undefined> {
  const retake = await database
    .selectFrom('receipts')
    .select('id')
    .where('retakenReceiptId', '=', receiptId)
    .orderBy('submittedAt', 'desc')
    .executeTakeFirst();
  return retake?.id;
}
