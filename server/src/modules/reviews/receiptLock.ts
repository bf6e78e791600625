import {ApiError, createNotFoundError, isOwnAccount} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {findUserEmail, lockUser, type StoredUser} from '../auth';
import {lockOrder, lockReceipt, type StoredReceipt} from '../receipts';
import {findReceiptOwner} from './reviewRepository';

/** A transaction that holds the locks of a shopper, of one of their receipts and of its order number. */
export interface LockedReceipt {
  transaction: Database;
  shopper: StoredUser;
  receipt: StoredReceipt;
}

/** Returns null if the receipt does not exist, as after the deletion of its account. */
export async function lockShopperAndReceipt(
  transaction: Database,
  receiptId: string,
): Promise<LockedReceipt | null> {
  const owner = await findReceiptOwner(transaction, receiptId);
  const shopper = owner && (await lockUser(transaction, owner.id));
  const receipt = shopper && (await lockReceipt(transaction, receiptId));
  if (!shopper || !receipt) {
    return null;
  }
  await lockOrder(transaction, receipt);
  return {transaction, shopper, receipt};
}

/** Runs a reviewer's `action` on a locked receipt that is not from their own mailbox. */
export function withReviewableReceipt<Result>(
  database: Database,
  reviewerId: string,
  receiptId: string,
  action: (locked: LockedReceipt) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const locked = await lockShopperAndReceipt(transaction, receiptId);
    if (!locked) {
      throw createNotFoundError('receipt', receiptId);
    }
    const email = await findUserEmail(transaction, reviewerId);
    if (email && isOwnAccount({email}, locked.shopper)) {
      throw new ApiError(
        403,
        'own_receipt',
        `receipt ${receiptId} belongs to the caller's mailbox; another reviewer must decide it`,
      );
    }
    return action(locked);
  });
}
