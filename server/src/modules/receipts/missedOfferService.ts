import {ApiError, createNotFoundError} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {assertCashBackRegion, lockUser} from '../auth';
import {assertNotSuspended} from '../suspensions';
import {enforceClaimBudgets, listEligibleOffers} from './claimService';
import {applyExtraction} from './extractionService';
import {lockReceipt, updateReceipt} from './receiptRepository';
import {assertNotDuplicate} from './submissionService';

/** Matches a receipt again once one of its missed offers has become eligible. Repeating the request changes nothing. */
export function claimMissedOffers(
  context: ServerContext,
  userId: string,
  receiptId: string,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const user = await lockUser(transaction, userId);
    const receipt = await lockReceipt(transaction, receiptId);
    if (!user || receipt?.userId !== userId) {
      throw createNotFoundError('receipt', receiptId);
    }
    const offers = await listEligibleOffers(transaction, userId, receipt);
    const missedOfferIds = receipt.missedOffers.map(({offerId}) => offerId);
    if (
      receipt.originalPurchase ||
      receipt.isWithdrawn ||
      !offers.some(({id}) => missedOfferIds.includes(id))
    ) {
      return;
    }
    const {status, decidedAt, leaseExpiresAt} = receipt;
    if (decidedAt || (status === 'in_review' && leaseExpiresAt === null)) {
      const message = `receipt ${receiptId} already has a decision`;
      throw new ApiError(409, 'already_decided', message);
    }
    assertCashBackRegion(user);
    await assertNotSuspended(transaction, user);
    await assertNotDuplicate(transaction, userId, receipt, true);
    const changes = {
      status: status === 'spending_only' ? ('submitted' as const) : status,
      shouldMatchOffers: true,
    };
    await updateReceipt(transaction, receiptId, changes);
    await applyExtraction(
      context,
      transaction,
      {...receipt, ...changes},
      receipt.extraction,
    );
    await enforceClaimBudgets(transaction, [receiptId], context.clock.now());
  });
}
