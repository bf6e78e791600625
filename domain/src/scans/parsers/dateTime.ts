import {DAY_MS} from '../../common';
import type {ContactContent} from '../scanContent';

/** Apple writes this leap year for a birthday without one. */
const OMITTED_YEAR = '1604';

export interface DateTimeValue {
  /** The written date and time, as epoch milliseconds if it were UTC. */
  wallClockMs: number;
  isDate: boolean;
  isUtc: boolean;
}

export interface Duration {
  /** Weeks and days, which keep the time of day across an offset change. */
  wallClockMs: number;
  elapsedMs: number;
}

/** Parses an iCalendar DATE or DATE-TIME. Returns null if it is malformed or does not exist. */
export function parseDateTime(value: string): DateTimeValue | null {
  const match = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)?(Z)?)?$/i.exec(
    value.trim(),
  );
  if (!match) {
    return null;
  }
  const [, year, month, day, hour, minute = '00', second = '00', utcMarker] =
    match;
  const isoText = `${year}-${month}-${day}T${hour ?? '00'}:${minute}:${second}.000Z`;
  const date = new Date(isoText);
  // Date rolls 30 February over to March, which the round trip detects.
  return date.toJSON() === isoText
    ? {wallClockMs: date.getTime(), isDate: !hour, isUtc: Boolean(utcMarker)}
    : null;
}

export function convertTimeToMs(
  hours: string = '0',
  minutes: string = '0',
  seconds: string = '0',
): number {
  return ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000;
}

/** Parses a non-negative iCalendar DURATION. The digit limits keep sums within the range of Date. */
export function parseDuration(value: string): Duration | null {
  const match =
    /^\+?P(?:(\d{1,6})W)?(?:(\d{1,6})D)?(?:T(?:(\d{1,8})H)?(?:(\d{1,9})M)?(?:(\d{1,10})S)?)?$/i.exec(
      value.trim(),
    );
  if (!match) {
    return null;
  }
  const [, weeks = '0', days = '0', hours, minutes, seconds] = match;
  return {
    wallClockMs: (Number(weeks) * 7 + Number(days)) * DAY_MS,
    elapsedMs: convertTimeToMs(hours, minutes, seconds),
  };
}

/** Parses `YYYY-MM-DD` or `--MM-DD`. Hyphens are optional, and a time is ignored. */
export function parseBirthday(value: string = ''): ContactContent['birthday'] {
  const [, year = OMITTED_YEAR, month, day] =
    /^(?:(\d{4})[-/.]?|--)(\d\d)[-/.]?(\d\d)(?:T|$)/.exec(value.trim()) ?? [];
  return parseDateTime(`${year}${month}${day}`)
    ? {
        ...(year !== OMITTED_YEAR && {year: Number(year)}),
        month: Number(month),
        day: Number(day),
      }
    : undefined;
}
