import dayjs from 'dayjs';

/** Returns "Aug 31, 2027" for a calendar date, or for an instant in the device's time zone. */
export function formatDate(dateOrInstant: string): string {
  return dayjs(dateOrInstant).format('MMM D, YYYY');
}

export function formatShortDate(dateOrInstant: string): string {
  return dayjs(dateOrInstant).format('MMM D');
}

export function formatDateTime(instant: string): string {
  return dayjs(instant).format('MMM D [at] h:mm A');
}
