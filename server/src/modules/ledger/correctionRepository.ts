import type {Reversal} from '@cartpenny/domain';
import {sql, type Insertable, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import {selectMailboxUserIds} from '../offers';

const MAX_RECENT_REVERSAL_COUNT = 3;

export type CorrectionRow = Selectable<Tables['corrections']>;

/** One credit, or a receipt's credits: all of them, or those of `offerIds`. */
export type CreditSelector =
  {entryId: string} | {receiptId: string; offerIds?: string[]};

export async function insertCorrection(
  transaction: Database,
  correction: Insertable<Tables['corrections']>,
): Promise<void> {
  await transaction.insertInto('corrections').values(correction).execute();
}

export function findCorrection(
  database: Database,
  correctionId: string,
): Promise<(CorrectionRow & {amountCents: number | null}) | undefined> {
  return database
    .selectFrom('corrections')
    .leftJoin('rewardEntries', 'rewardEntries.id', 'corrections.entryId')
    .selectAll('corrections')
    .select('amountCents')
    .where('corrections.id', '=', correctionId)
    .executeTakeFirst();
}

/** The activity lists a reversal at its credit's date, which can be many pages back. */
export function listRecentReversals(
  database: Database,
  userId: string,
  createdAfter: Date,
): Promise<Reversal[]> {
  return database
    .selectFrom('corrections')
    .innerJoin('rewardEntries', 'rewardEntries.id', 'corrections.entryId')
    .select([
      sql<string>`reason`.as('reason'),
      sql<number>`sum(amount_cents)`.as('amountCents'),
      sql<string>`max(corrections.created_at)`.as('reversedAt'),
    ])
    .where('corrections.userId', '=', userId)
    .where('kind', '=', 'reversal')
    .where('corrections.createdAt', '>', createdAfter.toISOString())
    .groupBy('reason')
    .orderBy(sql`max(corrections.created_at)`, 'desc')
    .limit(MAX_RECENT_REVERSAL_COUNT)
    .execute();
}

/** Returns the credits that this call reversed. */
export function markCreditsReversed(
  transaction: Database,
  userId: string,
  selector: CreditSelector,
  now: Date,
): Promise<{id: string; amountCents: number}[]> {
  return (
    transaction
      .updateTable('rewardEntries')
      // Clock skew between processes must not date a reversal before an entry that preceded it.
      .set({
        reversedAt: sql`(select greatest(max(created_at), ${now}) from reward_entries where user_id = ${userId})`,
      })
      .where('userId', '=', userId)
      .where('amountCents', '>', 0)
      .where('reversedAt', 'is', null)
      .where(
        'entryId' in selector
          ? sql<boolean>`id = ${selector.entryId}`
          : sql<boolean>`receipt_id = ${selector.receiptId} and ${selector.offerIds ? sql`offer_id = any(${selector.offerIds})` : sql`true`}`,
      )
      .returning(['id', 'amountCents'])
      .execute()
  );
}

export async function findCreditOwnerId(
  database: Database,
  entryId: string,
): Promise<string | undefined> {
  const credit = await database
    .selectFrom('rewardEntries')
    .select('userId')
    .where('id', '=', entryId)
    .where('amountCents', '>', 0)
    .executeTakeFirst();
  return credit?.userId;
}

/** Considers the whole mailbox, and offer credits only: withdrawn goodwill says nothing about the user's receipts. */
export async function hasReversal(
  database: Database,
  userId: string,
): Promise<boolean> {
  const credit = await database
    .selectFrom('rewardEntries')
    .select('id')
    .where('userId', 'in', selectMailboxUserIds(userId))
    .where('offerId', 'is not', null)
    .where('reversedAt', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return credit !== undefined;
}

export async function sumGoodwillCents(
  database: Database,
  userId: string,
  createdAfter: Date,
): Promise<number> {
  const {amountCents} = await database
    .selectFrom('rewardEntries')
    .select(sql<number>`coalesce(sum(amount_cents), 0)`.as('amountCents'))
    .where('userId', '=', userId)
    .where('amountCents', '>', 0)
    .where('offerId', 'is', null)
    .where('reversedAt', 'is', null)
    .where('createdAt', '>', createdAfter.toISOString())
    .executeTakeFirstOrThrow();
  return amountCents;
}

/** Removes the balance of a deleted account from the liability. The caller holds the user lock. */
export async function forfeitBalance(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('rewardEntries')
    .set({forfeitedAt: sql`greatest(created_at, ${now})`})
    .where('userId', '=', userId)
    .where('forfeitedAt', 'is', null)
    .where('reversedAt', 'is', null)
    .execute();
}
