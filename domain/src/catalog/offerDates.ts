import {getCalendarDate, type CalendarDate} from '../common/calendarDate';

// A day begins first in Newfoundland and ends last in Hawaii.
const DAY_START_TIME = 'T00:00:00.000-02:30';
const DAY_END_TIME = 'T23:59:59.999-10:00';

/** Returns an instant at or before the start of `date` in every state and province. */
export function getDayStartInstant(date: CalendarDate): string {
  return new Date(date + DAY_START_TIME).toISOString();
}

/** Returns an instant at or after the end of `date` in every state and province. */
export function getDayEndInstant(date: CalendarDate): string {
  return new Date(date + DAY_END_TIME).toISOString();
}

/** Returns the date that `startsAt` was entered as, or its date in `timeZone` if it was entered with a time. */
export function getOfferStartDate(
  startsAt: string,
  timeZone: string,
): CalendarDate {
  const date = getCalendarDate(startsAt, 'UTC');
  return getDayStartInstant(date) === startsAt
    ? date
    : getCalendarDate(startsAt, timeZone);
}

/** Returns the date that `endsAt` was entered as, or its date in `timeZone` if it was entered with a time. */
export function getOfferEndDate(
  endsAt: string,
  timeZone: string,
): CalendarDate {
  const date = getCalendarDate(endsAt, 'Pacific/Honolulu');
  return getDayEndInstant(date) === endsAt
    ? date
    : getCalendarDate(endsAt, timeZone);
}
