import dayjs from 'dayjs';
import {formatCount} from '../common';
import {WEEKDAYS} from './parsers/recurrence';
import type {EventContent, Recurrence} from './scanContent';

const DATE_FORMAT = 'ddd, MMM D, YYYY';
export const TIME_FORMAT = 'h:mm\u00a0A';
const UNITS_BY_FREQUENCY = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};
const POSITION_NAMES = ['first', 'second', 'third', 'fourth', 'fifth'];

/** Returns an event's range in the device's time zone. */
export function formatEventTime({start, end, allDay}: EventContent): string {
  const startTime = dayjs(start);
  const endTime = allDay ? dayjs(end).subtract(1, 'day') : dayjs(end);
  const format = allDay ? DATE_FORMAT : `${DATE_FORMAT}, ${TIME_FORMAT}`;
  const endText = endTime.format(
    endTime.isSame(startTime, 'day') ? TIME_FORMAT : format,
  );
  const range =
    startTime.format(format) +
    (endTime.isAfter(startTime) ? ` – ${endText}` : '');
  return allDay ? `${range} (all day)` : range;
}

/** Returns text such as "Every 2 weeks on Tuesday, 10 times". */
export function formatRecurrence({
  frequency,
  interval,
  weekdays,
  position,
  count,
  until,
}: Recurrence): string {
  const unit = UNITS_BY_FREQUENCY[frequency];
  const dayNames = weekdays
    ?.map(weekday => dayjs().day(WEEKDAYS.indexOf(weekday)).format('dddd'))
    .join(', ');
  return [
    `Every ${interval === 1 ? unit : formatCount(interval, unit)}`,
    dayNames && ' on ',
    position && `the ${POSITION_NAMES[position - 1] ?? 'last'} `,
    dayNames,
    count && `, ${formatCount(count, 'time')}`,
    until && `, until ${dayjs(until).format('MMM D, YYYY')}`,
  ]
    .filter(Boolean)
    .join('');
}
