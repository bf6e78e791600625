import {
  countDaysBetween,
  getCalendarDate,
  isCreditedStatus,
  RECEIPT_REFUSAL_MESSAGES,
  RECEIPT_WINDOW_DAYS,
  type Receipt,
  type ReceiptSummary,
} from '@cartpenny/domain';
import {groupBy, orderBy, sumBy} from 'es-toolkit';
import type {ReceiptReading} from './digestTable';

export interface HistoryReceipt
  extends
    ReceiptSummary,
    Pick<Receipt, 'rejectReason' | 'decidedAt' | 'sourceType'> {
  timeZone: string;
  retakenReceiptId: string | null;
  /** True for a voided, suspended or unpaid sale, unless its shopper or a reviewer says otherwise. */
  isIncompleteSale: boolean;
  reading: ReceiptReading;
}

/** The receipt that stands for a purchase or a return. */
export interface Purchase extends HistoryReceipt {
  /** Negative for a return, and zero without a total. */
  spentCents: number;
  /** The unreversed credits of all its receipts. */
  creditedCents: number;
  discountCents: number;
}

/** These also match a reviewer's own wording. */
const DUPLICATE_REASON_PATTERN =
  /duplicate|already (?:been )?(?:sent|submitted)/i;
const PHOTO_REASON_PATTERN = /photo|blurr|legible|readable|\bread\b|cut off/i;

/** A receipt without a total is not part of spending, but its lines still give prices. */
export function hasTotal({totalCents}: HistoryReceipt): boolean {
  return totalCents !== null && totalCents >= 0;
}

/** Lists the values of which one suffices to make two receipts one purchase. Entered and OCR values both count. */
function listPurchaseKeys(receipt: HistoryReceipt): string[] {
  const {reading, retailerId, purchaseDate, totalCents, isReturn} = receipt;
  const keys = [...reading.identityKeys];
  if (reading.orderKey) {
    // An order can have several refunds.
    keys.push(`order ${reading.orderKey} ${isReturn ? totalCents : ''}`);
  }
  if (totalCents !== null) {
    keys.push(`values ${retailerId} ${purchaseDate} ${totalCents}`);
  }
  if (reading.totalCents !== null) {
    keys.push(
      `values ${reading.retailerId ?? retailerId} ${reading.purchaseDate ?? purchaseDate} ${reading.totalCents}`,
    );
  }
  return keys.map(key => `${isReturn} ${key}`);
}

/**
 * True if `other` shows the purchase of `rejected` with another date or total, although nothing links them, as
 * before 2.0.0. A value that OCR confirms on the rejected receipt was no mistake, so `other` is then a second purchase.
 */
function isUnlinkedCopy(
  rejected: HistoryReceipt,
  other: HistoryReceipt,
): boolean {
  const {reading, decidedAt} = rejected;
  const reason = rejected.rejectReason ?? '';
  const hasSameTotal = other.totalCents === rejected.totalCents;
  const isDifferent = (left: string | null, right: string | null): boolean =>
    left !== null && right !== null && left !== right;
  if (
    other === rejected ||
    !(hasSameTotal || other.purchaseDate === rejected.purchaseDate) ||
    other.isReturn !== rejected.isReturn ||
    isDifferent(other.retailerId, rejected.retailerId) ||
    isDifferent(other.reading.purchaseTime, reading.purchaseTime) ||
    isDifferent(other.reading.orderKey, reading.orderKey)
  ) {
    return false;
  }
  if (DUPLICATE_REASON_PATTERN.test(reason)) {
    return (
      hasSameTotal &&
      other.submittedAt <= rejected.submittedAt &&
      Math.abs(countDaysBetween(other.purchaseDate, rejected.purchaseDate)) <=
        RECEIPT_WINDOW_DAYS
    );
  }
  const isValueConfirmed = hasSameTotal
    ? reading.purchaseDate === rejected.purchaseDate
    : reading.totalCents === rejected.totalCents;
  const isLegible = reading.isReconciled || !PHOTO_REASON_PATTERN.test(reason);
  return (
    !(isValueConfirmed && isLegible) &&
    other.retakenReceiptId === null &&
    decidedAt !== null &&
    other.submittedAt >= decidedAt &&
    other.purchaseDate <=
      getCalendarDate(rejected.submittedAt, rejected.timeZone)
  );
}

/** Groups the receipts, oldest first, by purchase with a disjoint-set forest. */
function groupByPurchase(receipts: HistoryReceipt[]): HistoryReceipt[][] {
  const parentsByKey = new Map<string, string>();
  const findRoot = (key: string): string => {
    let root = key;
    while (parentsByKey.has(root)) {
      root = parentsByKey.get(root)!;
    }
    return root;
  };
  const mergeSets = (id: string, key: string | null | undefined): void => {
    if (key && findRoot(id) !== findRoot(key)) {
      parentsByKey.set(findRoot(id), findRoot(key));
    }
  };
  const receiptsByDate = groupBy(receipts, receipt => receipt.purchaseDate);
  for (const receipt of receipts) {
    const {id, totalCents, isReturn} = receipt;
    listPurchaseKeys(receipt).forEach(key => mergeSets(id, key));
    mergeSets(id, receipt.retakenReceiptId);
    if (receipt.retailerId === null && totalCents !== null) {
      const sameReceipt = receiptsByDate[receipt.purchaseDate]!.find(
        other =>
          other.retailerId !== null &&
          other.totalCents === totalCents &&
          other.isReturn === isReturn,
      );
      mergeSets(id, sameReceipt?.id);
    }
  }
  const listGroups = (): HistoryReceipt[][] =>
    Object.values(groupBy(receipts, ({id}) => findRoot(id)));
  // Only a purchase that has no other result is matched by inference, so that no inference joins two accepted ones.
  for (const group of listGroups()) {
    const rejected = group.at(-1)!;
    if (
      rejected.totalCents !== null &&
      group.every(({status}) => status === 'rejected')
    ) {
      mergeSets(
        rejected.id,
        receipts.find(other => isUnlinkedCopy(rejected, other))?.id,
      );
    }
  }
  return listGroups();
}

/** The credited receipt stands for a purchase, else the latest that was not rejected, else the latest. */
function createPurchase(receipts: HistoryReceipt[]): Purchase[] {
  const [receipt] = orderBy(
    receipts.filter(
      ({isIncompleteSale, rejectReason}) =>
        !isIncompleteSale &&
        rejectReason !== RECEIPT_REFUSAL_MESSAGES.duplicate_receipt,
    ),
    [
      ({status}) => isCreditedStatus(status),
      hasTotal,
      ({id}) => receipts.every(other => other.retakenReceiptId !== id),
      ({status}) => status !== 'rejected',
      ({retailerId}) => retailerId !== null,
      'submittedAt',
    ],
    ['desc'],
  );
  if (!receipt) {
    return [];
  }
  const totalCents = hasTotal(receipt) ? receipt.totalCents! : 0;
  return [
    {
      ...receipt,
      spentCents: receipt.isReturn ? -totalCents : totalCents,
      creditedCents: sumBy(receipts, ({status, cashBackCents}) =>
        isCreditedStatus(status) ? cashBackCents : 0,
      ),
      discountCents: receipt.isReturn ? 0 : receipt.reading.savingsCents,
    },
  ];
}

/** Returns each purchase of one shopper's `receipts` once, newest first. `receipts` must be in the order of submission. */
export function findDistinctPurchases(receipts: HistoryReceipt[]): Purchase[] {
  return orderBy(
    groupByPurchase(receipts).flatMap(createPurchase),
    ['purchaseDate', 'submittedAt', 'id'],
    ['desc'],
  );
}
