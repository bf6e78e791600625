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
import type {ReceiptLine} from '../receipts';
import type {ReceiptCorrection, ReviewDecision} from './decision';
import type {StaffReceipt, SuspectedDuplicate} from './staffReceipt';

/** A shorter delay is latency or a device's clock error. */
const MIN_ACTIVATION_DELAY_MS = 10 * MINUTE_MS;
const RECENT_REGION_CHANGE_MS = 30 * DAY_MS;

export interface ReviewFlag {
  /** The kind, then `:` and the offer or receipt if the kind can repeat. */
  id: string;
  /** An approval must acknowledge each serious flag by id. */
  isSerious: boolean;
  /** Text for the reviewer. */
  message: string;
}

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

export function createDuplicateFlag(duplicate: SuspectedDuplicate): ReviewFlag {
  const {isSameShopper, hasSameImage, status} = duplicate;
  const isRetake = isSameShopper && !hasSameImage && status === 'rejected';
  const sharedPart = hasSameImage ? 'photo' : 'store, date and total';
  const source = isSameShopper
    ? 'another receipt from this shopper'
    : `a receipt from another account, ${duplicate.shopperEmail}`;
  return {
    id: `duplicate:${duplicate.id}`,
    isSerious: !isRetake,
    message: isRetake
      ? 'Another photo of this purchase was rejected.'
      : `Same ${sharedPart} as ${source}.`,
  };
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
    id: string,
    enteredValue: Value | null,
    extractedValue: Value | null,
    describe: (entered: Value, extracted: Value) => string,
  ): ReviewFlag[] =>
    enteredValue !== null &&
    extractedValue !== null &&
    enteredValue !== extractedValue
      ? [{id, isSerious: true, message: describe(enteredValue, extractedValue)}]
      : [];
  return [
    ...compareValues(
      'retailer_differs',
      receipt.retailerId,
      extraction.retailerId,
      () =>
        `The shopper chose another store; OCR read ${extraction.retailerName}.`,
    ),
    ...compareValues(
      'date_differs',
      receipt.purchaseDate,
      extraction.purchaseDate,
      (entered, extracted) =>
        `The shopper entered ${formatDate(entered)}; OCR read ${formatDate(extracted)}.`,
    ),
    ...compareValues(
      'total_differs',
      receipt.totalCents,
      extraction.totalCents,
      (entered, extracted) =>
        `The shopper entered ${formatCents(entered)}; OCR read ${formatCents(extracted)}.`,
    ),
  ];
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
  return offers.flatMap(({id, title, activation}) => {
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
    ...receipt.evidence.duplicates.map(createDuplicateFlag),
    ...listExtractionFlags(receipt),
    ...listRegionFlags(receipt),
    ...listActivationFlags(receipt, decision),
    ...listArithmeticFlags(receipt, decision),
  ].sort((left, right) => Number(right.isSerious) - Number(left.isSerious));
}

export function hasUnacknowledgedFlag(
  flags: ReviewFlag[],
  acknowledgedFlagIds: string[],
): boolean {
  return flags.some(
    ({id, isSerious}) => isSerious && !acknowledgedFlagIds.includes(id),
  );
}
