import {countDaysBetween, getCalendarDate, type CalendarDate} from '../common';
import {
  addCalendarMonths,
  getCalendarMonth,
  SPENDING_MONTH_COUNT,
} from './spending';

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

/** Returns false for a date before the months that spending covers. */
export function canKeepForSpending(
  purchaseDate: CalendarDate,
  now: Date,
  timeZone: string,
): boolean {
  const month = getCalendarMonth(now, timeZone);
  return (
    purchaseDate >= `${addCalendarMonths(month, -SPENDING_MONTH_COUNT)}-01`
  );
}

export function findPurchaseDateRefusal(
  purchaseDate: CalendarDate,
  submittedAt: Date,
  timeZone: string,
  isSpendingOnly: boolean = false,
): PurchaseDateRefusal | null {
  const daysLeft = countSubmissionDaysLeft(purchaseDate, submittedAt, timeZone);
  if (daysLeft > RECEIPT_WINDOW_DAYS) {
    return 'purchase_date_in_future';
  }
  const isRecent = isSpendingOnly
    ? canKeepForSpending(purchaseDate, submittedAt, timeZone)
    : daysLeft >= 0;
  return isRecent ? null : 'purchase_date_too_old';
}
