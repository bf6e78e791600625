import {getOfferEndDate} from '../catalog/offerDates';
import {countDaysBetween, formatShortDate, getCalendarDate} from '../common';

export function formatExpiry(
  endsAt: string,
  now: Date,
  timeZone: string,
): string {
  const endDate = getOfferEndDate(endsAt, timeZone);
  const daysLeft = countDaysBetween(getCalendarDate(now, timeZone), endDate);
  if (daysLeft < 0 || new Date(endsAt) < now) {
    return `Expired ${formatShortDate(endDate)}`;
  }
  return `Expires ${['today', 'tomorrow'][daysLeft] ?? formatShortDate(endDate)}`;
}
