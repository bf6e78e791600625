import dayjs from 'dayjs';
import {z} from 'zod';
import {
  addCalendarDays,
  calendarDateSchema,
  type CalendarDate,
} from '../common';

export const CSV_DOWNLOAD = {
  download: {contentType: 'text/csv'},
  response: 'file',
} as const;

export const reportIntervalSchema = z.enum(['day', 'month']);
export type ReportInterval = z.infer<typeof reportIntervalSchema>;

export const MAX_REPORT_DAY_COUNTS: Record<ReportInterval, number> = {
  day: 366,
  month: 3660,
};

/** Both dates are inclusive, in the reporting time zone. */
export const dateRangeQuerySchema = z.object({
  startDate: calendarDateSchema.optional(),
  endDate: calendarDateSchema.optional(),
});
export type DateRangeQuery = z.infer<typeof dateRangeQuerySchema>;
export type DateRange = Required<DateRangeQuery>;

export const reportRangeSchema = dateRangeQuerySchema
  .required()
  .extend({timeZone: z.string()});
export type ReportRange = z.infer<typeof reportRangeSchema>;

export const reportMonthSchema = z
  .string()
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be a month as YYYY-MM');

export function getMonthRange(month: string): DateRange {
  const startDate = `${month}-01`;
  return {startDate, endDate: `${month}-${dayjs(startDate).daysInMonth()}`};
}

/** Returns the month, as `YYYY-MM`, that lies `monthCount` months before that of `date`. */
export function getEarlierMonth(
  date: CalendarDate,
  monthCount: number,
): string {
  return dayjs(date).subtract(monthCount, 'month').format('YYYY-MM');
}

/** Returns the first day of the 30 days or 12 months that end with `endDate`. */
export function getDefaultStartDate(
  endDate: CalendarDate,
  interval: ReportInterval,
): CalendarDate {
  return interval === 'day'
    ? addCalendarDays(endDate, -29)
    : `${getEarlierMonth(endDate, 11)}-01`;
}

export function completeDateRange(
  query: DateRangeQuery,
  today: CalendarDate,
  interval: ReportInterval = 'day',
): DateRange {
  const {endDate = today, startDate = getDefaultStartDate(endDate, interval)} =
    query;
  return {startDate, endDate};
}

/** Lists the first date of each day or month within the range. */
export function listPeriodStartDates(
  {startDate, endDate}: DateRange,
  interval: ReportInterval,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (
    let date = startDate;
    date <= endDate;
    date = dayjs(date).startOf(interval).add(1, interval).format('YYYY-MM-DD')
  ) {
    dates.push(date);
  }
  return dates;
}

/** Returns `YYYY-MM-DD` for a day and `YYYY-MM` for a month. */
export function getPeriodId(
  date: CalendarDate,
  interval: ReportInterval,
): string {
  return interval === 'day' ? date : date.slice(0, 7);
}
