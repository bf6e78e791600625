import {convertEventDates} from './eventDates';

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
