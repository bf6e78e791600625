import dayjs from 'dayjs';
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
