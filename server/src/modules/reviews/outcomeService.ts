import {
  CLEARING_PERIOD_HOURS,
  formatCents,
  type PurchaseValues,
  type ReceiptClaim,
  type ReceiptStatus,
} from '@cartpenny/domain';
import {recordAuditEntry} from '../audit';
import {createNotification} from '../notifications';
import {listClaims, updateReceipt} from '../receipts';
import type {LockedReceipt} from './receiptLock';

export interface OfferCredit {
  offerId: string;
  amountCents: number;
  availableAt: Date;
}

interface ReviewOutcome {
  reviewerId: string;
  action: 'receipt.approve' | 'receipt.reject' | 'receipt.reopen';
  purchase: PurchaseValues;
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

async function notifyShopper(
  {transaction, shopper, receipt}: LockedReceipt,
  outcome: ReviewOutcome,
  status: ReceiptStatus,
  now: Date,
): Promise<void> {
  const amount = formatCents(
    outcome.credits.reduce((sum, {amountCents}) => sum + amountCents, 0),
  );
  await createNotification(transaction, {
    userId: shopper.id,
    ...describeOutcome(outcome, status, amount),
    url: `cartpenny://receipts/${receipt.id}`,
    deliverAt: now,
  });
  const lastCredit = outcome.credits.at(-1);
  if (lastCredit) {
    await createNotification(transaction, {
      userId: shopper.id,
      title: 'Cash back available',
      body: `${amount} is now in your available balance.`,
      url: 'cartpenny://rewards',
      deliverAt: lastCredit.availableAt,
    });
  }
}

/** Derives the receipt's status from its settled claims, writes the audit entry and notifies the shopper. */
export async function recordOutcome(
  locked: LockedReceipt,
  outcome: ReviewOutcome,
  now: Date,
): Promise<void> {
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
  });
  await recordAuditEntry(transaction, {
    staffUserId: outcome.reviewerId,
    action: outcome.action,
    subjectId: receipt.id,
    details: {
      ...outcome.auditDetails,
      status,
      previousPurchase: pickPurchaseValues(receipt),
      purchase,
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
}
