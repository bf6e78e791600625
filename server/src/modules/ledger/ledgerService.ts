import {
  calculateBalance,
  CLEARING_PERIOD_MS,
  findClaimRefusal,
  type Balance,
  type ClaimedPurchase,
  type ClaimRefusal,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {calculateHmac} from '../../security/secrets';
import type {StoredUser} from '../auth';
import {
  findShopperOffers,
  incrementRedeemedCount,
  lockMailbox,
} from '../offers';
import {insertEntry, sumLedgerAmounts} from './ledgerRepository';

/** A receipt whose retailer, date and total are all known. */
interface CreditableReceipt extends ClaimedPurchase {
  id: string;
  retailerId: string;
  totalCents: number;
}

export type CreditResult =
  | {refusal: ClaimRefusal}
  | {refusal: null; amountCents: number; availableAt: Date};

/**
 * Credits the amount promised at activation, if the offer's rules allow it.
 * `lockedUser` must come from `lockUser` in `transaction`: it precedes the
 * mailbox lock, which keeps concurrent approvals within `maxPerUser`.
 */
export async function creditOffer(
  {config, clock}: ServerContext,
  transaction: Database,
  lockedUser: StoredUser,
  receipt: CreditableReceipt,
  offerId: string,
): Promise<CreditResult> {
  const mailboxSubject = await lockMailbox(config, transaction, lockedUser);
  const [offer] = await findShopperOffers(transaction, lockedUser.id, [
    offerId,
  ]);
  if (!offer?.activation) {
    return {refusal: 'not_activated'};
  }
  const refusal = findClaimRefusal(offer, offer.activation, receipt);
  if (refusal) {
    return {refusal};
  }
  const now = clock.now();
  const credit = {
    amountCents: offer.amountCents,
    availableAt: new Date(now.getTime() + CLEARING_PERIOD_MS),
  };
  const isInserted = await insertEntry(transaction, {
    ...credit,
    userId: lockedUser.id,
    receiptId: receipt.id,
    offerId,
    purchaseFingerprint: calculateHmac(
      config.HMAC_SECRET,
      'purchase',
      lockedUser.authSubject,
      receipt.retailerId,
      receipt.purchaseDate,
      receipt.totalCents,
    ),
    createdAt: now,
  });
  if (!isInserted) {
    return {refusal: 'already_credited'};
  }
  await incrementRedeemedCount(transaction, mailboxSubject, offerId);
  return {refusal: null, ...credit};
}

export async function getBalance(
  database: Database,
  userId: string,
  now: Date,
): Promise<Balance> {
  return calculateBalance(await sumLedgerAmounts(database, userId, now), now);
}
