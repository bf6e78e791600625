import {convertEventDates, convertEventSchedule} from './eventDates';

const allDayEvent = {start: '2027-03-13', end: '2027-03-15', allDay: true};

test('an all-day event spans UTC midnights on Android', () => {
  expect(convertEventDates(allDayEvent, 'android')).toMatchObject({
    startDate: '2027-03-13T00:00:00.000Z',
    endDate: '2027-03-15T00:00:00.000Z',
    timeZone: 'UTC',
  });
});

test('an all-day event ends within its last local day on iOS', () => {
  expect(convertEventDates(allDayEvent, 'ios')).toEqual({
    startDate: new Date(2027, 2, 13).toISOString(),
    endDate: new Date(2027, 2, 14, 23, 59, 59).toISOString(),
  });
});

test('a time is local unless it ends with Z', () => {
  const event = {
    start: '2027-03-13T09:30:00',
    end: '2027-03-14T18:00:00Z',
    allDay: false,
  };
  expect(convertEventDates(event, 'android')).toEqual({
    startDate: new Date(2027, 2, 13, 9, 30).toISOString(),
    endDate: '2027-03-14T18:00:00.000Z',
  });
});

test('a recurring event keeps its zone, and on Android has a duration instead of an end', () => {
  const event = {
    start: '2027-07-06T14:00:00Z',
    end: '2027-07-06T15:30:00Z',
    allDay: false,
    timeZone: 'America/Chicago',
    recurrence: {
      frequency: 'monthly',
      interval: 1,
      weekdays: ['TU'],
      position: 1,
      count: undefined,
    },
  };
  expect(convertEventSchedule(event, 'android')).toStrictEqual({
    startDate: '2027-07-06T14:00:00.000Z',
    timeZone: 'America/Chicago',
    recurrenceRule: {
      frequency: 'monthly',
      interval: 1,
      daysOfWeek: ['TU'],
      weekPositionInMonth: 1,
      duration: 'PT5400S',
    },
  });
  expect(convertEventSchedule(event, 'ios').endDate).toBe(
    '2027-07-06T15:30:00.000Z',
  );
});

test('an all-day series on Android lasts whole days and ends in UTC', () => {
  const recurrence = {
    frequency: 'daily',
    interval: 1,
    until: '2027-03-20T23:59:59',
  };
  expect(
    convertEventSchedule(
      {start: '2027-03-14', end: '2027-03-15', allDay: true, recurrence},
      'android',
    ).recurrenceRule,
  ).toMatchObject({duration: 'P1D', endDate: '2027-03-20T23:59:59.000Z'});
});
