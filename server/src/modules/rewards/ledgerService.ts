import {
  calculateBalance,
  CLEARING_PERIOD_MS,
  findClaimRefusal,
  getRewardState,
  REWARD_PAGE_SIZE,
  type Balance,
  type ClaimedPurchase,
  type ClaimRefusal,
  type RewardEntry,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {calculateHmac} from '../../security/secrets';
import type {StoredUser} from '../auth/userRepository';
import {findActivation} from '../offers/activationRepository';
import {findOffers} from '../offers/offerRepository';
import {findPayouts} from '../payouts/payoutRepository';
import {
  incrementRedeemedCount,
  insertEntry,
  listEntries,
  sumLedgerAmounts,
} from './ledgerRepository';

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
 * `lockedUser` must come from `lockUser` in `transaction`: that lock keeps
 * concurrent approvals within `maxPerUser`.
 */
export async function creditOffer(
  {config, clock}: ServerContext,
  transaction: Database,
  lockedUser: StoredUser,
  receipt: CreditableReceipt,
  offerId: string,
): Promise<CreditResult> {
  const [offer] = await findOffers(transaction, [offerId]);
  const activation = await findActivation(transaction, lockedUser, offerId);
  if (!offer || !activation) {
    return {refusal: 'not_activated'};
  }
  const refusal = findClaimRefusal(offer, activation, receipt);
  if (refusal) {
    return {refusal};
  }
  const now = clock.now();
  const credit = {
    amountCents: activation.amountCents,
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
  await incrementRedeemedCount(transaction, lockedUser.authSubject, offerId);
  return {refusal: null, ...credit};
}

export async function getBalance(
  database: Database,
  userId: string,
  now: Date,
): Promise<Balance> {
  return calculateBalance(await sumLedgerAmounts(database, {userId, now}), now);
}

export async function listRewardEntries(
  {database, clock}: ServerContext,
  userId: string,
  cursor?: number,
): Promise<{entries: RewardEntry[]; nextCursor: number | null}> {
  const rows = await listEntries(database, userId, cursor, REWARD_PAGE_SIZE);
  const payouts = await findPayouts(
    database,
    rows.flatMap(({payoutId}) => payoutId ?? []),
  );
  const now = clock.now();
  return {
    entries: rows.map(row => ({
      ...row,
      state: getRewardState(row, now),
      payout: payouts.find(({id}) => id === row.payoutId) ?? null,
    })),
    nextCursor: rows[REWARD_PAGE_SIZE - 1]?.sequenceNumber ?? null,
  };
}
