import type {CalendarDate} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';

/** The instant at which `date` begins in an IANA time zone. */
export function selectDayStart(
  date: CalendarDate,
  timeZone: string,
): RawBuilder<string> {
  return sql`(${date}::timestamp at time zone ${timeZone})`;
}
