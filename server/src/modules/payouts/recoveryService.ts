import {
  parseSenderItemId,
  type PayoutMethod,
  type SenderItemReference,
} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {recordAuditEntry} from '../audit';
import {findPayoutAccount} from './payoutAccountRepository';
import {
  listUnsentPayouts,
  updatePayout,
  type PayoutRow,
} from './payoutRepository';
import {getWaitingTransition, type PayoutTransition} from './payoutTransitions';
import {
  findAccountedPayout,
  listUnconfirmedPayouts,
} from './reconciliationRepository';
import {
  insertPayoutWithDebit,
  saveTransition,
  withLockedUser,
} from './transitionService';

/** A payout as PayPal reports it. Its transaction history has neither the method nor the destination. */
interface ReportedPayout {
  senderItemId: string;
  amountCents: number;
  method?: PayoutMethod;
  destination?: string;
}

/** Returns the payout if the backup has it as unsent, and otherwise debits it again. */
async function findOrRecreatePayout(
  transaction: Database,
  reportedPayout: ReportedPayout,
  {userId, payoutIdPrefix}: SenderItemReference,
  now: Date,
): Promise<PayoutRow> {
  const unsentPayouts = await listUnsentPayouts(transaction, userId);
  return (
    unsentPayouts.find(({id}) => id.startsWith(payoutIdPrefix)) ??
    insertPayoutWithDebit(
      transaction,
      {
        method:
          (await findPayoutAccount(transaction, userId))?.method ?? 'paypal',
        ...reportedPayout,
        userId,
        idempotencyKey: randomUUID(),
        needsStaff: true,
        createdAt: now,
      },
      now,
    )
  );
}

/** Restarts each other payout that is trying the batch id of `senderItemId`, which PayPal will not accept from it. */
async function restartCollidingPayouts(
  transaction: Database,
  senderItemId: string,
  {userId, batchOrdinal}: SenderItemReference,
  now: Date,
): Promise<void> {
  for (const payout of await listUnconfirmedPayouts(
    transaction,
    userId,
    batchOrdinal,
  )) {
    if (payout.senderItemId !== senderItemId) {
      const transition = getWaitingTransition(0, {
        senderItemId: null,
        batchOrdinal: null,
        firstSentAt: null,
        providerStatus: null,
        attemptCount: payout.attemptCount + 1,
      });
      await saveTransition(transaction, payout, transition, now);
    }
  }
}

/**
 * Makes the ledger account, once, for a payout that PayPal has in the state of `transition`. The user was notified
 * before the restore. Returns false if the sender item id names no user.
 */
export async function recoverPayout(
  context: ServerContext,
  reportedPayout: ReportedPayout,
  transition: PayoutTransition,
): Promise<boolean> {
  const {senderItemId} = reportedPayout;
  const reference = parseSenderItemId(senderItemId);
  if (!reference) {
    return false;
  }
  const {userId, batchOrdinal} = reference;
  await withLockedUser(context, userId, async transaction => {
    const now = context.clock.now();
    // Only a duplicate reply proves a collision: PayPal accepts a batch id again after 30 days.
    if (transition.changes.externalId) {
      await restartCollidingPayouts(transaction, senderItemId, reference, now);
    }
    const accountedPayout = await findAccountedPayout(
      transaction,
      senderItemId,
    );
    if (
      accountedPayout &&
      !(accountedPayout.needsStaff && accountedPayout.externalId === null)
    ) {
      await updatePayout(transaction, accountedPayout.id, {batchOrdinal});
      return;
    }
    const payout =
      accountedPayout ??
      (await findOrRecreatePayout(transaction, reportedPayout, reference, now));
    const changes = {
      ...transition.changes,
      senderItemId,
      batchOrdinal,
      firstSentAt: payout.firstSentAt ?? now,
      isRecovered: true,
    };
    await saveTransition(transaction, payout, {...transition, changes}, now);
    if (!accountedPayout) {
      await recordAuditEntry(transaction, {
        staffUserId: null,
        action: 'payout.recover',
        subjectId: payout.id,
        createdAt: now,
      });
    }
  });
  return true;
}
