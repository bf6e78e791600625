import {
  addCalendarDays,
  ApiError,
  completeDateRange,
  countDaysBetween,
  getCalendarDate,
  MAX_REPORT_DAY_COUNTS,
  type CalendarDate,
  type DateRangeQuery,
  type ReportInterval,
  type ReportRange,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {ServerContext} from '../../context';
import {selectDayStart} from '../../database/dayStart';

export function getReportingDate({clock, config}: ServerContext): CalendarDate {
  return getCalendarDate(clock.now(), config.REPORTING_TIME_ZONE);
}

/** Fills in the missing dates. A report with no `interval` covers 30 days by default, and can be as long as one by month. */
export function resolveRange(
  context: ServerContext,
  query: DateRangeQuery,
  interval?: ReportInterval,
): ReportRange {
  const {startDate, endDate} = completeDateRange(
    query,
    getReportingDate(context),
    interval,
  );
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const maxDayCount = MAX_REPORT_DAY_COUNTS[interval ?? 'month'];
  if (dayCount < 1 || dayCount > maxDayCount) {
    throw new ApiError(
      422,
      dayCount < 1 ? 'date_range_reversed' : 'date_range_too_long',
      `startDate to endDate must cover 1 to ${maxDayCount} days, received ${startDate} to ${endDate}`,
      {maxDayCount},
    );
  }
  return {startDate, endDate, timeZone: context.config.REPORTING_TIME_ZONE};
}

export function selectIsInRange(
  column: string,
  {startDate, endDate, timeZone}: ReportRange,
): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} >= ${selectDayStart(startDate, timeZone)}
    and ${sql.ref(column)} < ${selectDayStart(addCalendarDays(endDate, 1), timeZone)})`;
}

/** The index in `startDates` of the period that holds `column`. It avoids a time zone conversion for each row. */
export function selectPeriodIndex(
  column: string,
  startDates: CalendarDate[],
  timeZone: string,
): RawBuilder<number> {
  return sql`width_bucket(${sql.ref(column)},
    array(select unnest(${startDates}::timestamp[]) at time zone ${timeZone})) - 1`;
}
