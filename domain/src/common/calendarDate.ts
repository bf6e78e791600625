import dayjs from 'dayjs';
import {z} from 'zod';

/** A date with no time zone, as `YYYY-MM-DD`. Values compare correctly as strings. */
export type CalendarDate = string;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  const formatter =
    formattersByTimeZone.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formattersByTimeZone.set(cacheKey, formatter);
  return formatter;
}

/** Returns the date of `instant` in an IANA time zone. dayjs's timezone plugin is incorrect on Hermes. */
export function getCalendarDate(
  instant: Date | string,
  timeZone: string,
): CalendarDate {
  const [month, day, year] = getDateFormatter(timeZone)
    .format(new Date(instant))
    .split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns the days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return Math.round(dayjs(endDate).diff(startDate, 'day', true));
}

function isValidTimeZone(timeZone: string): boolean {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isValidTimeZone, 'must be an IANA time zone name');
