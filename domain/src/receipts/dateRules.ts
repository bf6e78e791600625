import {countDaysBetween, getCalendarDate, type CalendarDate} from '../common';

export const RECEIPT_WINDOW_DAYS = 14;

export type PurchaseDateRefusal =
  'purchase_date_in_future' | 'purchase_date_too_old';

/** Returns how many days after today a receipt can still be submitted: 0 on the last day, then negative. */
export function countSubmissionDaysLeft(
  purchaseDate: CalendarDate,
  now: Date,
  timeZone: string,
): number {
  return (
    RECEIPT_WINDOW_DAYS -
    countDaysBetween(purchaseDate, getCalendarDate(now, timeZone))
  );
}

export function findPurchaseDateRefusal(
  purchaseDate: CalendarDate,
  submittedAt: Date,
  timeZone: string,
): PurchaseDateRefusal | null {
  const daysLeft = countSubmissionDaysLeft(purchaseDate, submittedAt, timeZone);
  if (daysLeft > RECEIPT_WINDOW_DAYS) {
    return 'purchase_date_in_future';
  }
  return daysLeft < 0 ? 'purchase_date_too_old' : null;
}
