import {
  formatSenderItemId,
  isEmailDestination,
  MIN_PAYOUT_CENTS,
} from '@cartpenny/domain';
import {randomBytes, randomUUID} from 'node:crypto';
import type {ServerContext} from '../../../server/src/context';
import {getBalance} from '../../../server/src/modules/ledger';
import {requestPayout} from '../../../server/src/modules/payouts/payoutService';
import {
  saveTransition,
  withLockedPayout,
} from '../../../server/src/modules/payouts/transitionService';

function createPayPalId(): string {
  return randomBytes(7).toString('hex').toUpperCase();
}

/** Cashes out the available balance, if it is enough, and records PayPal's result unless the payout is held. */
export async function insertPastPayout(
  context: ServerContext,
  userId: string,
  destination: string,
  status: 'sent' | 'failed' = 'sent',
): Promise<string | undefined> {
  const now = context.clock.now();
  const {availableCents} = await getBalance(context.database, userId, now);
  if (availableCents < MIN_PAYOUT_CENTS) {
    return undefined;
  }
  const {id, isHeld} = await requestPayout(context, userId, {
    method: isEmailDestination(destination) ? 'paypal' : 'venmo',
    destination,
    amountCents: availableCents,
    idempotencyKey: randomUUID(),
  });
  if (!isHeld) {
    await withLockedPayout(context, id, async (transaction, payout) => {
      const {length: batchOrdinal} = await transaction
        .selectFrom('payouts')
        .select('id')
        .where('userId', '=', userId)
        .execute();
      const changes = {
        batchOrdinal,
        senderItemId: formatSenderItemId(payout, batchOrdinal),
        firstSentAt: now,
        attemptCount: 1,
        externalId: createPayPalId(),
        externalItemId: createPayPalId(),
        ...(status === 'sent'
          ? {providerStatus: 'SUCCESS', externalTransactionId: createPayPalId()}
          : {
              providerStatus: 'FAILED',
              providerReason: 'RECEIVER_ACCOUNT_LOCKED',
            }),
      };
      await saveTransition(
        transaction,
        payout,
        {status, changes, nextAttemptDelayMs: null},
        now,
      );
    });
  }
  return id;
}
