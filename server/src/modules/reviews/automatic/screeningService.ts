import {
  APPROVAL_PERIOD_DAYS,
  createReviewDraft,
  DAY_MS,
  getFlagKind,
  isAwaitingDecision,
  listQueueReasons,
  type ApprovalSettings,
  type ReviewDraft,
  type StaffReceipt,
} from '@cartpenny/domain';
import {uniq} from 'es-toolkit';
import {randomInt} from 'node:crypto';
import type {ServerContext} from '../../../context';
import {recordAuditEntry} from '../../audit';
import {hasReversal} from '../../ledger';
import {lockMailbox} from '../../offers';
import {enqueueScreening, updateReceipt} from '../../receipts';
import {settleReceipt} from '../creditService';
import {hasTiedProduct} from '../matchService';
import {lockShopperAndReceipt, type LockedReceipt} from '../receiptLock';
import {hasDecision} from '../reviewRepository';
import {getStaffReceipt} from '../staffReceiptService';
import {
  getApprovalHistory,
  getApprovalSettings,
  saveApprovalSettings,
  saveSampleResult,
} from './approvalRepository';

/**
 * The mailbox's lock keeps its concurrent receipts within the period's limit. A fingerprint commits
 * before its receipt's screening starts, so of two accounts' concurrent copies at least one sees the other.
 */
async function approveOrQueueReceipt(
  context: ServerContext,
  locked: LockedReceipt,
  receipt: StaffReceipt,
  draft: ReviewDraft,
): Promise<void> {
  const {transaction, shopper} = locked;
  await lockMailbox(context.config, transaction, shopper);
  const settings = await getApprovalSettings(transaction);
  const periodStart = new Date(
    context.clock.now().getTime() - APPROVAL_PERIOD_DAYS * DAY_MS,
  );
  const evidence = {
    ...(await getApprovalHistory(transaction, shopper.id, periodStart)),
    hasTiedProduct: await hasTiedProduct(transaction, draft, receipt.timeZone),
    hasReversal: await hasReversal(transaction, shopper.id),
  };
  const queueReasons = listQueueReasons(receipt, draft, evidence, settings);
  await updateReceipt(transaction, receipt.id, {queueReasons});
  // A reviewer's decision, even an undone one, leaves the receipt to reviewers.
  if (queueReasons.length > 0 || (await hasDecision(transaction, receipt.id))) {
    return;
  }
  await settleReceipt(context, locked, receipt, draft.decision, null);
  if (randomInt(100) < settings.samplePercent) {
    await saveSampleResult(transaction, receipt.id, 'unchecked');
  }
}

/** Stores a waiting receipt's flags for the queue's filter and, if `isScreening` is set, approves or queues it. It never rejects. */
export function screenReceipt(
  context: ServerContext,
  receiptId: string,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const locked = await lockShopperAndReceipt(transaction, receiptId);
    if (
      !locked ||
      locked.receipt.isExtracting ||
      !isAwaitingDecision(locked.receipt.status)
    ) {
      return;
    }
    const receipt = await getStaffReceipt(
      context.config,
      transaction,
      receiptId,
    );
    const draft = createReviewDraft(receipt);
    await updateReceipt(transaction, receiptId, {
      isScreening: false,
      flagKinds: uniq(draft.flags.map(getFlagKind)),
    });
    if (receipt.isScreening) {
      for (const {id, status} of receipt.evidence.duplicates) {
        if (isAwaitingDecision(status)) {
          await enqueueScreening(transaction, id);
        }
      }
      await approveOrQueueReceipt(context, locked, receipt, draft);
    }
  });
}

/** Applies to receipts that are screened from now on. Queued ones stay with reviewers. */
export function updateApprovalSettings(
  {database, clock}: ServerContext,
  staffUserId: string,
  settings: ApprovalSettings,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const previousSettings = await getApprovalSettings(transaction);
    await saveApprovalSettings(transaction, settings);
    await recordAuditEntry(transaction, {
      staffUserId,
      action: 'approval_settings.update',
      subjectId: 'approval_settings',
      details: {previousSettings, settings},
      createdAt: clock.now(),
    });
  });
}
