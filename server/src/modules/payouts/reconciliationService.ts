import {idSchema, instantSchema, payoutSchema} from '@cartpenny/domain';
import {z} from 'zod';
import type {DatabaseContext} from '../../context';
import {recordAuditEntry} from '../audit';
import {assignUnconfirmedPayouts, findPayouts} from './payoutRepository';
import {insertPayoutWithDebit} from './payoutService';

/** What the worker logs before it calls PayPal. */
export const loggedPayoutSchema = payoutSchema
  .pick({method: true, amountCents: true})
  .extend({
    payoutId: idSchema,
    userId: idSchema,
    idempotencyKey: idSchema,
    createdAt: instantSchema,
  });
export type LoggedPayout = z.infer<typeof loggedPayoutSchema>;

/**
 * Makes a restored database safe to pay from. It debits the logged payouts that the backup lacks, and stops
 * sending those whose attempts it may have lost. An admin then settles each from PayPal's records.
 */
export function reconcilePayouts(
  {database, clock}: DatabaseContext,
  loggedPayouts: LoggedPayout[],
): Promise<{recreatedCount: number; assignedCount: number}> {
  return database.transaction().execute(async transaction => {
    let recreatedCount = 0;
    // Debits enter the ledger in their original order, whichever worker's log came first.
    for (const {payoutId, ...payout} of loggedPayouts.toSorted(
      (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
    )) {
      const [existingPayout] = await findPayouts(transaction, [payoutId]);
      if (!existingPayout) {
        await insertPayoutWithDebit(transaction, {
          ...payout,
          id: payoutId,
          // Logs hold no addresses.
          destination: null,
          needsStaff: true,
        });
        recreatedCount++;
      }
    }
    const assignedPayouts = await assignUnconfirmedPayouts(transaction);
    for (const {id} of assignedPayouts) {
      await recordAuditEntry(transaction, {
        staffUserId: null,
        action: 'payout.reconcile',
        subjectId: id,
        createdAt: clock.now(),
      });
    }
    return {recreatedCount, assignedCount: assignedPayouts.length};
  });
}
