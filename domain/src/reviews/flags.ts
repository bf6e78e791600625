import {uniqBy} from 'es-toolkit/array/uniqBy';
import {
  DAY_MS,
  formatCents,
  formatCount,
  formatDate,
  formatShortDate,
  getCalendarDate,
  HOUR_MS,
  MINUTE_MS,
} from '../common';
import type {NonPurchaseReason, ReceiptLine} from '../receipts';
import type {
  OfferReopening,
  ReceiptCorrection,
  ReviewDecision,
} from './decision';
import {listDuplicateFlags} from './duplicateFlags';
import type {ReviewFlag} from './flagKinds';
import {listPriceFlags} from './priceFlags';
import type {StaffReceipt} from './staffReceipt';

/** A shorter delay is latency or a device's clock error. */
const MIN_ACTIVATION_DELAY_MS = 10 * MINUTE_MS;
const RECENT_REGION_CHANGE_MS = 30 * DAY_MS;
/** A shorter order number, such as a pickup ticket's, repeats across a retailer's stores and days. */
export const MIN_ORDER_NUMBER_LENGTH = 6;

export const NON_PURCHASE_LABELS: Record<NonPurchaseReason, string> = {
  return: 'a return',
  voided: 'a voided sale',
  suspended: 'a suspended sale',
  unpaid: 'an unpaid sale',
};

/** Returns a duration in its largest whole unit, such as "3 hours". */
export function formatElapsedTime(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) {
    return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  }
  if (durationMs >= HOUR_MS) {
    return formatCount(Math.floor(durationMs / HOUR_MS), 'hour');
  }
  return durationMs >= MINUTE_MS
    ? formatCount(Math.floor(durationMs / MINUTE_MS), 'minute')
    : 'under a minute';
}

export function sumLineAmounts(lines: ReceiptLine[]): number {
  return lines.reduce((sumCents, line) => sumCents + line.amountCents, 0);
}

function listExtractionFlags(receipt: StaffReceipt): ReviewFlag[] {
  const {extraction} = receipt;
  if (!extraction) {
    const cause = receipt.isExtracting
      ? 'OCR is still reading this receipt'
      : "OCR couldn't read this receipt";
    const message = `${cause}. Check the values and offers against the photo.`;
    return [{id: 'no_extraction', isSerious: true, message}];
  }
  const compareValues = <Value>(
    field: 'retailer' | 'date' | 'total',
    enteredValue: Value | null,
    extractedValue: Value | null,
    describe: (entered: Value, extracted: Value) => string,
  ): ReviewFlag[] => {
    if (enteredValue === null || enteredValue === extractedValue) {
      return [];
    }
    if (extractedValue === null) {
      const message = `The shopper entered a ${field === 'retailer' ? 'store' : field} that OCR didn't read. Find it on the photo.`;
      return [{id: `${field}_unread`, isSerious: true, message}];
    }
    const message = describe(enteredValue, extractedValue);
    return [{id: `${field}_differs`, isSerious: true, message}];
  };
  return [
    ...compareValues(
      'retailer',
      receipt.retailerId,
      extraction.retailerId,
      () =>
        `The shopper chose another store; OCR read ${extraction.retailerName}.`,
    ),
    ...compareValues(
      'date',
      receipt.purchaseDate,
      extraction.purchaseDate,
      (entered, extracted) =>
        `The shopper entered ${formatDate(entered)}; OCR read ${formatDate(extracted)}.`,
    ),
    ...compareValues(
      'total',
      receipt.totalCents,
      extraction.totalCents,
      (entered, extracted) =>
        `The shopper entered ${formatCents(entered)}; OCR read ${formatCents(extracted)}.`,
    ),
  ];
}

/** One order has many differently laid out copies, which only a printed number identifies. */
function listOrderFlags({extraction}: StaffReceipt): ReviewFlag[] {
  const {
    sourceType = 'paper',
    orderNumber,
    purchaseTime,
    transactionNumber,
  } = extraction ?? {};
  if (
    sourceType === 'paper' ||
    (orderNumber ?? '').length >= MIN_ORDER_NUMBER_LENGTH ||
    (purchaseTime && transactionNumber)
  ) {
    return [];
  }
  const message =
    "OCR found no full order number, so a copy of this order could already be paid. Compare it with the shopper's other receipts.";
  return [{id: 'order_unread', isSerious: true, message}];
}

function listNonPurchaseFlags({extraction}: StaffReceipt): ReviewFlag[] {
  if (extraction?.isPurchase !== false) {
    return [];
  }
  const message = `OCR read this as ${NON_PURCHASE_LABELS[extraction.nonPurchaseReason ?? 'return']}, which earns nothing.`;
  return [{id: 'not_a_purchase', isSerious: true, message}];
}

function listArithmeticFlags(
  {extraction}: StaffReceipt,
  {lines, totalCents}: ReceiptCorrection,
): ReviewFlag[] {
  if (!extraction || totalCents === null) {
    return [];
  }
  const sumCents = sumLineAmounts(lines) + extraction.adjustmentCents;
  const subject = extraction.adjustmentCents
    ? 'Lines, tax and discounts'
    : 'Lines';
  const message = `${subject} add up to ${formatCents(sumCents)}, but the total is ${formatCents(totalCents)}.`;
  // Without any line, no offer was suggested, so a reflex approval would omit every unclaimed one.
  const isSerious = lines.length === 0;
  return sumCents === totalCents
    ? []
    : [{id: 'unreconciled_total', isSerious, message}];
}

function listActivationFlags(
  {offers, timeZone}: StaffReceipt,
  {approvedOffers, purchaseDate}: ReviewDecision,
): ReviewFlag[] {
  return offers.flatMap(({id, title, activation}): ReviewFlag[] => {
    if (!activation || !approvedOffers.some(({offerId}) => offerId === id)) {
      return [];
    }
    const delayMs =
      Date.parse(activation.receivedAt) - Date.parse(activation.activatedAt);
    // The offer then qualifies only by the time that the device reported.
    const isSerious =
      getCalendarDate(activation.receivedAt, timeZone) > purchaseDate;
    const message = `The activation of ${title} arrived ${formatElapsedTime(delayMs)} late${isSerious ? ', after the purchase date' : ''}.`;
    return isSerious || delayMs >= MIN_ACTIVATION_DELAY_MS
      ? [{id: `delayed_activation:${id}`, isSerious, message}]
      : [];
  });
}

function listRegionFlags({
  shopper: {region, regionChangedAt},
  submittedAt,
  timeZone,
}: StaffReceipt): ReviewFlag[] {
  if (
    regionChangedAt === null ||
    Date.parse(submittedAt) - Date.parse(regionChangedAt) >
      RECENT_REGION_CHANGE_MS
  ) {
    return [];
  }
  const date = formatShortDate(getCalendarDate(regionChangedAt, timeZone));
  const message = `The shopper changed their region to ${region} on ${date}.`;
  return [{id: 'region_change', isSerious: true, message}];
}

/** Lists what a reviewer should check before making `decision`, serious flags first. */
export function listReviewFlags(
  receipt: StaffReceipt,
  decision: ReviewDecision,
): ReviewFlag[] {
  return [
    ...listNonPurchaseFlags(receipt),
    ...listDuplicateFlags(receipt.evidence),
    ...listExtractionFlags(receipt),
    ...listOrderFlags(receipt),
    ...listPriceFlags(receipt, decision),
    ...listRegionFlags(receipt),
    ...listActivationFlags(receipt, decision),
    ...listArithmeticFlags(receipt, decision),
  ].sort((left, right) => Number(right.isSerious) - Number(left.isSerious));
}

function listCorrectionFlags(receipt: StaffReceipt): ReviewFlag[] {
  const {retailerId, purchaseDate, totalCents} =
    receipt.originalPurchase ?? receipt;
  const changes = [
    ['retailer_differs', retailerId !== receipt.retailerId, 'store'],
    [
      'date_differs',
      purchaseDate !== receipt.purchaseDate,
      `date from ${formatDate(purchaseDate)}`,
    ],
    [
      'total_differs',
      totalCents !== receipt.totalCents,
      totalCents === null ? 'total' : `total from ${formatCents(totalCents)}`,
    ],
  ] as const;
  return changes
    .filter(([, isChanged]) => isChanged)
    .map(([id, , subject]) => ({
      id,
      isSerious: true,
      message: `The shopper later changed the ${subject}. Check it against the photo.`,
    }));
}

/** A reviewer has already checked a decided receipt's values, so only what a new credit can get wrong is flagged. Nobody has checked one that was kept for spending. */
export function listReopeningFlags(
  receipt: StaffReceipt,
  {
    offerId,
    countedQuantity,
    totalCents,
  }: Omit<OfferReopening, 'acknowledgedFlagIds'>,
): ReviewFlag[] {
  const isUnchecked = receipt.decidedAt === null || receipt.isExtracting;
  const flags = [
    ...listNonPurchaseFlags(receipt),
    ...listDuplicateFlags(receipt.evidence),
    ...listCorrectionFlags(receipt),
    ...(isUnchecked ? listExtractionFlags(receipt) : []),
    ...listOrderFlags(receipt),
    ...listPriceFlags(receipt, {
      lines: receipt.lines,
      totalCents,
      approvedOffers: [{offerId, countedQuantity, lineIndexes: []}],
    }),
  ];
  return uniqBy(flags, ({id}) => id);
}

export function hasUnacknowledgedFlag(
  flags: ReviewFlag[],
  acknowledgedFlagIds: string[],
): boolean {
  return flags.some(
    ({id, isSerious}) => isSerious && !acknowledgedFlagIds.includes(id),
  );
}
