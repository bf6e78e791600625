import dayjs from 'dayjs';
import {pickBy} from 'es-toolkit/object/pickBy';
import type {CalendarEventWritable} from 'react-native-calendar-events';
import type {CalendarEventInput} from '../actions';

interface EventDates {
  startDate: string;
  endDate: string;
  timeZone?: string;
  endTimeZone?: string;
}

/** Converts an event's range to the instants that the platform's calendar store expects. */
export function convertEventDates(
  {start, end, allDay}: CalendarEventInput,
  platform: string,
): EventDates {
  // Android stores an all-day event from UTC midnight to an exclusive UTC midnight.
  if (allDay && platform === 'android') {
    return {
      startDate: `${start}T00:00:00.000Z`,
      endDate: `${end}T00:00:00.000Z`,
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    };
  }
  // EventKit includes the day that contains endDate.
  const endTime = allDay ? dayjs(end).subtract(1, 'second') : dayjs(end);
  return {
    startDate: dayjs(start).toISOString(),
    endDate: endTime.toISOString(),
  };
}

/** Adds an event's recurrence to its dates. */
export function convertEventSchedule(
  event: CalendarEventInput,
  platform: string,
): CalendarEventWritable {
  const {endDate, ...dates} = convertEventDates(event, platform);
  const {allDay, recurrence, timeZone} = event;
  if (!recurrence) {
    return {...dates, endDate};
  }
  const isAndroid = platform === 'android';
  const endTime = dayjs(endDate);
  // The library's types omit three of these keys and require the others. Android throws on a key without a value.
  const recurrenceRule = pickBy(
    {
      frequency: recurrence.frequency,
      interval: recurrence.interval,
      occurrence: recurrence.count,
      endDate:
        recurrence.until &&
        dayjs(
          recurrence.until + (allDay && isAndroid ? 'Z' : ''),
        ).toISOString(),
      daysOfWeek: recurrence.weekdays,
      weekPositionInMonth: recurrence.position,
      duration: allDay
        ? `P${Math.round(endTime.diff(dates.startDate, 'day', true))}D`
        : `PT${endTime.diff(dates.startDate, 'second')}S`,
    },
    value => value !== undefined,
  ) as CalendarEventWritable['recurrenceRule'];
  // Android refuses a recurring event that has both an end and a duration.
  return {
    ...dates,
    ...(timeZone && {timeZone}),
    ...(!isAndroid && {endDate}),
    recurrenceRule,
  };
}
