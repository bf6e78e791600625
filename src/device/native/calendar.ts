import {Platform} from 'react-native';
import type {Calendar} from 'react-native-calendar-events';
import type {CalendarService} from '../actions';
import {convertEventSchedule} from './eventDates';

/** Android has no default calendar, and the library's fallback id may be read-only or absent. */
function findWritableCalendarId(allCalendars: Calendar[]): string {
  const calendars = allCalendars.filter(
    ({allowsModifications}) => allowsModifications,
  );
  const target = calendars.find(({isPrimary}) => isPrimary) ?? calendars[0];
  if (!target) {
    throw new Error('The device has no writable calendar');
  }
  return target.id;
}

export const calendar: CalendarService = {
  async addEvent(event) {
    // Load after the permission is granted: an EKEventStore created earlier sees no calendars.
    const {default: CalendarEvents} =
      await import('react-native-calendar-events');
    const {title = '', location = '', allDay} = event;
    // The library ignores `url` on Android, and on iOS encodes its `%` and `#` again.
    const description = [event.description, event.url, event.customSchedule]
      .filter(Boolean)
      .join('\n\n');
    await CalendarEvents.saveEvent(title, {
      ...convertEventSchedule(event, Platform.OS),
      allDay,
      location,
      ...(Platform.OS === 'android'
        ? {
            description,
            calendarId: findWritableCalendarId(
              await CalendarEvents.findCalendars(),
            ),
          }
        : {notes: description}),
    });
  },
};
