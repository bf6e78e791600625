import {
  ApiError,
  CLEARING_PERIOD_MS,
  createNotFoundError,
  formatCents,
  getGoodwillLimitCents,
  GOODWILL_PERIOD_MS,
  type Balance,
  type GoodwillRequest,
  type User,
} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import type {DatabaseContext} from '../../context';
import type {Database} from '../../database/schema';
import {recordAuditEntry} from '../audit';
import {
  findCreditOwnerId,
  getBalance,
  insertCorrection,
  insertEntry,
  reverseCredits,
  sumGoodwillCents,
} from '../ledger';
import {createNotification} from '../notifications';
import {isAlreadyApplied, withLockedShopper} from './correctionGuards';

export async function reverseCredit(
  {database, clock}: DatabaseContext,
  staffUser: User,
  entryId: string,
  reason: string,
): Promise<Balance> {
  const userId = await findCreditOwnerId(database, entryId);
  if (!userId) {
    throw createNotFoundError('credit', entryId);
  }
  return withLockedShopper(
    database,
    staffUser,
    userId,
    async (transaction, shopper) => {
      const now = clock.now();
      const amountCents = await reverseCredits(
        transaction,
        shopper,
        {entryId},
        reason,
        now,
      );
      if (amountCents > 0) {
        await recordAuditEntry(transaction, {
          staffUserId: staffUser.id,
          action: 'credit.reverse',
          subjectId: userId,
          details: {entryId, amountCents},
          createdAt: now,
        });
      }
      return getBalance(transaction, userId, now);
    },
  );
}

async function assertWithinGoodwillLimit(
  transaction: Database,
  staffUser: User,
  userId: string,
  amountCents: number,
  now: Date,
): Promise<void> {
  const limitCents = getGoodwillLimitCents(staffUser.staffRoles);
  const grantedCents = await sumGoodwillCents(
    transaction,
    userId,
    new Date(now.getTime() - GOODWILL_PERIOD_MS),
  );
  if (grantedCents + amountCents > limitCents) {
    throw new ApiError(
      422,
      'goodwill_limit_exceeded',
      `amountCents ${amountCents} and the ${grantedCents} granted in the past 24 hours exceed the caller's limit of ${limitCents}`,
      {limitCents, remainingCents: Math.max(0, limitCents - grantedCents)},
    );
  }
}

/** The credit is pending like any other, so that a mistake can be reversed before it is cashed out. */
export function grantGoodwill(
  {database, clock}: DatabaseContext,
  staffUser: User,
  userId: string,
  {idempotencyKey: id, amountCents, reason}: GoodwillRequest,
): Promise<Balance> {
  return withLockedShopper(database, staffUser, userId, async transaction => {
    const now = clock.now();
    const request = {id, userId, kind: 'goodwill', reason} as const;
    if (await isAlreadyApplied(transaction, {...request, amountCents})) {
      return getBalance(transaction, userId, now);
    }
    await assertWithinGoodwillLimit(
      transaction,
      staffUser,
      userId,
      amountCents,
      now,
    );
    const entryId = randomUUID();
    await insertEntry(transaction, {
      id: entryId,
      userId,
      amountCents,
      availableAt: new Date(now.getTime() + CLEARING_PERIOD_MS),
      createdAt: now,
    });
    await insertCorrection(transaction, {...request, entryId, createdAt: now});
    await recordAuditEntry(transaction, {
      staffUserId: staffUser.id,
      action: 'credit.grant',
      subjectId: userId,
      details: {entryId, amountCents},
      createdAt: now,
    });
    await createNotification(transaction, {
      userId,
      title: `We added ${formatCents(amountCents)} to your pending balance`,
      body: reason,
      url: 'cartpenny://rewards',
      deliverAt: now,
    });
    return getBalance(transaction, userId, now);
  });
}
