import {
  ApiError,
  createNotFoundError,
  findPurchaseDateRefusal,
  isAwaitingDecision,
  isEditableStatus,
  SPENDING_MONTH_COUNT,
  type ReceiptEdit,
} from '@cartpenny/domain';
import {pick} from 'es-toolkit';
import type {ServerContext} from '../../../context';
import type {Database} from '../../../database/schema';
import {lockUser} from '../../auth';
import {deleteMediaIfUnreferenced, removeOrphanedFilesJob} from '../../media';
import {assertRetailerExists} from '../../offers';
import {saveFingerprints} from '../fingerprints/fingerprintService';
import {
  lockReceipt,
  updateReceipt,
  type StoredReceipt,
} from '../receiptRepository';
import {deleteClaims, deleteReceiptRow} from './editRepository';

/** Takes the locks of a decision and of a screening, in their order, so that `action` runs wholly before or after each. */
function withOwnReceipt(
  {database}: ServerContext,
  userId: string,
  receiptId: string,
  action: (transaction: Database, receipt: StoredReceipt) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    const receipt = await lockReceipt(transaction, receiptId);
    if (receipt?.userId !== userId) {
      throw createNotFoundError('receipt', receiptId);
    }
    await action(transaction, receipt);
  });
}

function assertEditable({id, status}: StoredReceipt): void {
  if (!isEditableStatus(status)) {
    const message = `receipt ${id} must be rejected or spending_only, but is ${status}`;
    throw new ApiError(409, 'receipt_not_editable', message);
  }
}

/** A corrected receipt never returns to the review queue, and a reviewer who reopens it is shown its original values. */
export function correctReceipt(
  context: ServerContext,
  userId: string,
  receiptId: string,
  edit: ReceiptEdit,
): Promise<void> {
  return withOwnReceipt(
    context,
    userId,
    receiptId,
    async (transaction, receipt) => {
      assertEditable(receipt);
      const dateRefusal = findPurchaseDateRefusal(
        edit.purchaseDate,
        new Date(receipt.submittedAt),
        receipt.timeZone,
        true,
      );
      if (dateRefusal) {
        const message = `purchaseDate must be within the ${SPENDING_MONTH_COUNT} months up to the submission, received ${edit.purchaseDate}`;
        throw new ApiError(422, dateRefusal, message);
      }
      await assertRetailerExists(transaction, edit);
      await updateReceipt(transaction, receiptId, {
        ...edit,
        originalPurchase: JSON.stringify(
          receipt.originalPurchase ??
            pick(receipt, ['retailerId', 'purchaseDate', 'totalCents']),
        ),
      });
      await saveFingerprints(context.config, transaction, [receiptId]);
    },
  );
}

/**
 * Deleting the pending claims releases their share of each offer's budget. A later copy is flagged as a duplicate, so that
 * nobody can retry a receipt unseen until it is approved automatically. Repeating the request changes nothing.
 */
export function withdrawReceipt(
  context: ServerContext,
  userId: string,
  receiptId: string,
): Promise<void> {
  return withOwnReceipt(
    context,
    userId,
    receiptId,
    async (transaction, {status, leaseExpiresAt}) => {
      if (status === 'spending_only') {
        return;
      }
      // A receipt in review without a lease has a decision in its undo window.
      if (
        !isAwaitingDecision(status) ||
        (status === 'in_review' && leaseExpiresAt === null)
      ) {
        const message = `receipt ${receiptId} already has a decision`;
        throw new ApiError(409, 'receipt_not_withdrawable', message);
      }
      await deleteClaims(transaction, receiptId);
      await updateReceipt(transaction, receiptId, {
        status: 'spending_only',
        isWithdrawn: true,
        shouldMatchOffers: false,
        isScreening: false,
        reviewerId: null,
        leaseExpiresAt: null,
      });
    },
  );
}

/** The fingerprint and the review outcome stay, so a copy is still recognised. */
export function deleteReceipt(
  context: ServerContext,
  userId: string,
  receiptId: string,
): Promise<void> {
  return withOwnReceipt(
    context,
    userId,
    receiptId,
    async (transaction, receipt) => {
      assertEditable(receipt);
      await deleteReceiptRow(transaction, receipt);
      for (const key of receipt.imageKeys) {
        await deleteMediaIfUnreferenced(transaction, key);
      }
      await removeOrphanedFilesJob.enqueue(transaction, {});
    },
  );
}
