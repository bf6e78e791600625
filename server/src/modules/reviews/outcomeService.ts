import {
  CLEARING_PERIOD_HOURS,
  formatCents,
  type PurchaseCorrection,
  type PurchaseValues,
  type ReceiptClaim,
  type ReceiptStatus,
} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import type {ServerContext} from '../../context';
import {recordAuditEntry} from '../audit';
import {scheduleClearingNotification} from '../ledger';
import {createNotification} from '../notifications';
import {
  enforceClaimBudgets,
  listClaims,
  saveFingerprints,
  updateReceipt,
} from '../receipts';
import type {LockedReceipt} from './receiptLock';
import {mailRejectionJob} from './rejectionMail';
import {insertOutcome} from './reviewRepository';

export interface OfferCredit {
  offerId: string;
  amountCents: number;
  availableAt: Date;
}

interface ReviewOutcome {
  /** Null for an automatic approval. */
  reviewerId: string | null;
  action:
    | 'receipt.approve'
    | 'receipt.approve_automatically'
    | 'receipt.reject'
    | 'receipt.reopen';
  purchase: PurchaseCorrection;
  rejectReason: string | null;
  /** The credits that this action made. */
  credits: OfferCredit[];
  auditDetails: Record<string, unknown>;
}

function pickPurchaseValues({
  retailerId,
  purchaseDate,
  totalCents,
}: PurchaseValues): PurchaseValues {
  return {retailerId, purchaseDate, totalCents};
}

function deriveResult(
  claims: ReceiptClaim[],
  receiptRejectReason: string | null,
): {status: ReceiptStatus; rejectReason: string | null} {
  const rejectedClaim = claims.find(({result}) => result === 'rejected');
  if (claims.some(({result}) => result === 'credited')) {
    const status = rejectedClaim ? 'partially_approved' : 'approved';
    return {status, rejectReason: null};
  }
  const rejectReason =
    receiptRejectReason ?? rejectedClaim?.rejectReason ?? null;
  return {status: rejectReason ? 'rejected' : 'spending_only', rejectReason};
}

function describeOutcome(
  {action, rejectReason}: ReviewOutcome,
  status: ReceiptStatus,
  amount: string,
): {title: string; body: string} {
  const creditText = `You earned ${amount}. It will be available in ${CLEARING_PERIOD_HOURS} hours.`;
  if (rejectReason) {
    return {title: 'Receipt rejected', body: rejectReason};
  }
  if (status === 'spending_only') {
    return {
      title: 'Receipt checked',
      body: 'None of your offers were on it. It still counts in your spending.',
    };
  }
  if (action === 'receipt.reopen') {
    return {title: 'We took another look at your receipt', body: creditText};
  }
  return status === 'approved'
    ? {title: 'Receipt approved', body: creditText}
    : {title: 'Receipt partly approved', body: creditText};
}

function sumCredits({credits}: ReviewOutcome): number {
  return sumBy(credits, ({amountCents}) => amountCents);
}

async function notifyShopper(
  {transaction, shopper, receipt}: LockedReceipt,
  outcome: ReviewOutcome,
  status: ReceiptStatus,
  now: Date,
): Promise<void> {
  const amount = formatCents(sumCredits(outcome));
  await createNotification(transaction, {
    userId: shopper.id,
    ...describeOutcome(outcome, status, amount),
    url: `cartpenny://receipts/${receipt.id}`,
    deliverAt: now,
  });
  if (status === 'rejected') {
    await mailRejectionJob.enqueue(transaction, {receiptId: receipt.id});
  }
  const lastCredit = outcome.credits.at(-1);
  if (lastCredit) {
    await scheduleClearingNotification(
      transaction,
      shopper.id,
      sumCredits(outcome),
      lastCredit.availableAt,
    );
  }
}

/** Derives the receipt's status from its settled claims, writes the audit entry and notifies the shopper. */
export async function recordOutcome(
  {config, clock}: ServerContext,
  locked: LockedReceipt,
  outcome: ReviewOutcome,
): Promise<void> {
  const now = clock.now();
  const {isPurchaseConfirmed} = outcome.purchase;
  const {transaction, receipt} = locked;
  const claims = await listClaims(transaction, receipt);
  const {status, rejectReason} = deriveResult(claims, outcome.rejectReason);
  const purchase = pickPurchaseValues(outcome.purchase);
  await updateReceipt(transaction, receipt.id, {
    ...purchase,
    status,
    rejectReason,
    reviewerId: outcome.reviewerId,
    decidedAt: now,
    isScreening: false,
    ...(isPurchaseConfirmed && {isPurchaseConfirmed}),
    ...(outcome.credits.length > 0 && receipt.isReturn && {isReturn: false}),
  });
  await saveFingerprints(config, transaction, [receipt.id]);
  if (outcome.action !== 'receipt.reopen') {
    await insertOutcome(transaction, {
      receiptId: receipt.id,
      isAutomatic: outcome.reviewerId === null,
      reviewerId: outcome.reviewerId,
      status,
      creditedCents: sumCredits(outcome),
      submittedAt: receipt.submittedAt,
      decidedAt: now,
    });
  }
  await recordAuditEntry(transaction, {
    staffUserId: outcome.reviewerId,
    action: outcome.action,
    subjectId: receipt.id,
    details: {
      ...outcome.auditDetails,
      status,
      previousPurchase: pickPurchaseValues(receipt),
      purchase,
      isPurchaseConfirmed,
      credits: outcome.credits.map(({offerId, amountCents}) => ({
        offerId,
        amountCents,
      })),
      rejectedOfferIds: claims
        .filter(({result}) => result === 'rejected')
        .map(({offerId}) => offerId),
    },
    createdAt: now,
  });
  await notifyShopper(locked, {...outcome, rejectReason}, status, now);
  await enforceClaimBudgets(transaction, [receipt.id], now);
}
