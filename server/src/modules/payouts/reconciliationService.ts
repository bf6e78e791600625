import {
  idSchema,
  instantSchema,
  payoutSchema,
  type User,
} from '@cartpenny/domain';
import {keyBy, sortBy} from 'es-toolkit';
import {z} from 'zod';
import type {DatabaseContext, ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {readPayoutHistory} from '../../integrations/payPal/payoutHistory';
import {defineJob} from '../../jobs/job';
import {recordAuditEntry} from '../audit';
import {lockUser} from '../auth';
import {forfeitBalance} from '../ledger';
import {findPayouts} from './payoutRepository';
import {getFinalTransition, getWaitingTransition} from './payoutTransitions';
import {
  assignUnconfirmedPayouts,
  findAccountedPayout,
  insertReconciliation,
  listOpenReconciliations,
  updateOpenReconciliation,
  type ReconciliationRow,
} from './reconciliationRepository';
import {recoverPayout} from './recoveryService';
import {insertPayoutWithDebit} from './transitionService';

export const readHistoryJob = defineJob('read_payout_history', {
  maxAttemptCount: 1,
  priority: -2,
});

/** What the worker logs before it calls PayPal. */
export const loggedPayoutSchema = payoutSchema
  .pick({method: true, amountCents: true})
  .extend({
    payoutId: idSchema,
    userId: idSchema,
    idempotencyKey: idSchema,
    senderItemId: z.string().optional(),
    createdAt: instantSchema,
  });
export type LoggedPayout = z.infer<typeof loggedPayoutSchema>;

/** Returns false if the ledger already has the payout. */
async function recreateLoggedPayout(
  transaction: Database,
  {payoutId, senderItemId = payoutId, ...payout}: LoggedPayout,
  now: Date,
): Promise<boolean> {
  const user = await lockUser(transaction, payout.userId);
  const [existingPayout] = await findPayouts(transaction, [payoutId]);
  if (
    existingPayout ??
    (await findAccountedPayout(transaction, senderItemId))
  ) {
    return false;
  }
  await insertPayoutWithDebit(
    transaction,
    {
      ...payout,
      id: payoutId,
      senderItemId,
      isRecovered: true,
      needsStaff: true,
    },
    now,
  );
  if (!user) {
    await forfeitBalance(transaction, payout.userId, now);
  }
  return true;
}

/**
 * Makes a restored database safe to pay from. It schedules the comparison with PayPal's history, debits any
 * `loggedPayouts` that the backup lacks, and stops sending the payouts whose attempts it may have lost.
 */
export function reconcilePayouts(
  {database, clock}: DatabaseContext,
  loggedPayouts: LoggedPayout[],
): Promise<{recreatedCount: number; assignedCount: number}> {
  return database.transaction().execute(async transaction => {
    const now = clock.now();
    await insertReconciliation(transaction, now);
    await readHistoryJob.enqueue(transaction, {}, {key: 'restore'});
    let recreatedCount = 0;
    // Debits enter the ledger in their original order, whichever worker's log came first.
    const latestLines = Object.values(
      keyBy(loggedPayouts, ({payoutId}) => payoutId),
    );
    for (const payout of sortBy(latestLines, ['createdAt'])) {
      recreatedCount += Number(
        await recreateLoggedPayout(transaction, payout, now),
      );
    }
    const assignedPayouts = await assignUnconfirmedPayouts(transaction);
    for (const {id} of assignedPayouts) {
      await recordAuditEntry(transaction, {
        staffUserId: null,
        action: 'payout.reconcile',
        subjectId: id,
        createdAt: now,
      });
    }
    return {recreatedCount, assignedCount: assignedPayouts.length};
  });
}

async function compareWithHistory(
  context: ServerContext,
  {id, backupAt, restoredAt}: ReconciliationRow,
): Promise<void> {
  const {database, payPal, clock} = context;
  const {transactions, completeUntilMs} = await readPayoutHistory(
    payPal,
    new Date(backupAt),
    clock.now(),
  );
  const unmatchedTransactionIds: string[] = [];
  for (const {transactionId, isPaid, ...reportedPayout} of transactions) {
    const changes = {
      externalTransactionId: transactionId,
      providerStatus: isPaid ? 'SUCCESS' : 'PENDING',
    };
    const transition = isPaid
      ? getFinalTransition('sent', changes)
      : getWaitingTransition(null, changes);
    if (
      !(await recoverPayout(context, reportedPayout, transition)) &&
      !(await findAccountedPayout(database, reportedPayout.senderItemId))
    ) {
      unmatchedTransactionIds.push(transactionId);
    }
  }
  if (completeUntilMs >= Date.parse(restoredAt)) {
    await updateOpenReconciliation(database, id, {
      unmatchedTransactionIds,
      completedAt: unmatchedTransactionIds.length === 0 ? clock.now() : null,
    });
  }
}

/** Recovers the payouts that PayPal made since each restored backup, until its history reaches the restore. */
export async function recoverPayoutsFromHistory(
  context: ServerContext,
): Promise<void> {
  for (const reconciliation of await listOpenReconciliations(
    context.database,
  )) {
    if (reconciliation.unmatchedTransactionIds === null) {
      await compareWithHistory(context, reconciliation);
    }
  }
}

export function completeReconciliations(
  {database, clock}: DatabaseContext,
  admin: User,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const now = clock.now();
    for (const {id} of await listOpenReconciliations(transaction)) {
      if (await updateOpenReconciliation(transaction, id, {completedAt: now})) {
        await recordAuditEntry(transaction, {
          staffUserId: admin.id,
          action: 'payout_reconciliation.complete',
          subjectId: id,
          createdAt: now,
        });
      }
    }
  });
}
