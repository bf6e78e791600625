import fc from 'fast-check';
import {formatRecurrence} from '../eventText';
import {parseScanContent} from '../parseScanContent';

const createBlock = (name, ...lines) =>
  [`BEGIN:${name}`, ...lines, `END:${name}`].join('\n');
const createObservance = (name, start, offsetFrom, offsetTo, ...lines) =>
  createBlock(
    name,
    `DTSTART:${start}`,
    `TZOFFSETFROM:${offsetFrom}`,
    `TZOFFSETTO:${offsetTo}`,
    ...lines,
  );
const parseCalendar = (eventLines, observances = []) =>
  parseScanContent(
    createBlock(
      'VCALENDAR',
      createBlock('VEVENT', eventLines),
      createBlock('VTIMEZONE', 'TZID:(UTC) A\\, B: C', ...observances),
    ),
    'qr',
  );
const parseEmbeddedStart = (localTime, observances) =>
  parseCalendar(`DTSTART;TZID="(UTC) A, B: C":${localTime}`, observances).start;

test.each([
  [
    'DTSTART;TZID=America/New_York:20270314T023000',
    '2027-03-14T07:30:00Z',
    '2027-03-14T07:30:00Z',
  ],
  [
    'dtstart;tzid=Australia/Sydney:20270404T023000\nduration:PT1H',
    '2027-04-03T15:30:00Z',
    '2027-04-03T16:30:00Z',
  ],
  [
    'DTSTART;TZID=America/Denver:20270313T000000\nDURATION:P1DT3H5S',
    '2027-03-13T07:00:00Z',
    '2027-03-14T10:00:05Z',
  ],
  [
    'DTSTART;TZID=America/Denver:20270313T090000\nDURATION:PT24H',
    '2027-03-13T16:00:00Z',
    '2027-03-14T16:00:00Z',
  ],
  [
    'DTSTART:20270313T090000\nDURATION:P1W',
    '2027-03-13T09:00:00',
    '2027-03-20T09:00:00',
  ],
  ['DTSTART;TZID=Asia/Tokyo:20280229', '2028-02-29', '2028-03-01'],
  ['DTSTART:20270313\nDTEND:20270313', '2027-03-13', '2027-03-14'],
  [
    'DTSTART:20270313T090000Z\nDTEND:20270313T080000Z',
    '2027-03-13T09:00:00Z',
    '2027-03-13T09:00:00Z',
  ],
  [
    'DTSTART:20270313\nEND:VEVENT\nBEGIN:VEVENT\nDTEND:20270320',
    '2027-03-13',
    '2027-03-14',
  ],
])('%j lasts from %s to %s', (eventLines, start, end) => {
  expect(parseCalendar(eventLines)).toMatchObject({start, end});
});

test.each([
  'SUMMARY:No start',
  'DTSTART:20270229',
  'DTSTART:20271301',
  'DTSTART:20270101T250000',
  'DTSTART:99991231',
  'DTSTART;TZID=Unknown/Zone:20270101T100000',
  'DTSTART;TZID=Asia/Tokyo:99990101T100000\nDURATION:P999999W999999DT99999999H',
])('%j makes the payload text', eventLines => {
  expect(parseCalendar(eventLines).contentType).toBe('text');
});

test.each([
  [
    'America/New_York',
    [
      createObservance(
        'DAYLIGHT',
        '19870405T020000',
        '-0500',
        '-0400',
        'RRULE:FREQ=YEARLY;BYMONTH=4;BYDAY=1SU;COUNT=20',
      ),
      createObservance(
        'STANDARD',
        '19671029T020000',
        '-0400',
        '-0500',
        'RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU;UNTIL=20061029T060000Z',
      ),
      createObservance(
        'DAYLIGHT',
        '20070311T020000',
        '-0500',
        '-0400',
        'RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=SU;BYMONTHDAY=8,9,10,11,12,13,14',
      ),
      createObservance(
        'STANDARD',
        '20071104T020000',
        '-0400',
        '-0500',
        'RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU',
      ),
    ],
  ],
  [
    'Europe/Berlin',
    [
      createObservance(
        'STANDARD',
        '16010101T030000',
        '+0200',
        '+0100',
        'RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=-1SU;BYMONTH=10',
      ),
      createObservance(
        'DAYLIGHT',
        '16010101T020000',
        '+0100',
        '+0200',
        'RRULE:FREQ=YEARLY;BYDAY=SU;BYSETPOS=-1;BYMONTH=3',
      ),
    ],
  ],
])(
  'an embedded definition of %s agrees with the IANA database on Sunday nights',
  (name, observances) => {
    fc.assert(
      fc.property(
        fc.nat(30 * 52),
        fc.integer({min: 2, max: 7}),
        (weekIndex, halfHourIndex) => {
          const localTime = new Date(
            Date.UTC(2000, 0, 2 + weekIndex * 7, 0, halfHourIndex * 30),
          )
            .toISOString()
            .replace(/[-:]|\..*/g, '');
          expect(
            parseCalendar(`DTSTART;TZID=${name}:${localTime}`),
          ).toMatchObject({
            contentType: 'event',
            start: parseEmbeddedStart(localTime, observances),
          });
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  },
);

test.each([
  ['20250101T120000', '2025-01-01T08:30:00Z'],
  ['20270101T120000', '2027-01-01T08:30:00Z'],
  ['20280601T120000', '2028-06-01T07:30:00Z'],
])('RDATE transitions convert %s to %s', (localTime, expectedStart) => {
  expect(
    parseEmbeddedStart(localTime, [
      createObservance(
        'DAYLIGHT',
        '20260322T000000',
        '+0330',
        '+0430',
        'RDATE:20270322T000000,20280321T000000',
      ),
      createObservance(
        'STANDARD',
        '20260922T000000',
        '+0430',
        '+0330',
        'RRULE:FREQ=YEARLY',
      ),
    ]),
  ).toBe(expectedStart);
});

test.each([
  ['FREQ=SECONDLY', undefined],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', '9000-01-01T11:00:00Z'],
  ['FREQ=YEARLY;BYMONTH=1e99;COUNT=x', '9000-01-01T11:00:00Z'],
])('the zone rule %s is not expanded', (rule, expectedStart) => {
  const observance = createObservance(
    'STANDARD',
    '16010101T000000',
    '+0100',
    '+0100',
    `RRULE:${rule}`,
  );
  expect(parseEmbeddedStart('90000101T120000', [observance])).toBe(
    expectedStart,
  );
});

test.each([
  ['Eastern Standard Time', '13:00'],
  ['"(UTC-08:00) Pacific Time (US & Canada)"', '16:00'],
  ['US Mountain Standard Time', '16:00'],
  ['Central Standard Time (Mexico)', '15:00'],
  ['GMT Standard Time', '08:00'],
  ['W. Europe Standard Time', '07:00'],
  ['/mozilla.org/20050126_1/America/Chicago', '14:00'],
])('9:00 in July in the zone %s is %s UTC', (timeZoneId, expectedTime) => {
  expect(
    parseCalendar(`DTSTART;TZID=${timeZoneId}:20270706T090000`).start,
  ).toBe(`2027-07-06T${expectedTime}:00Z`);
});

const parseRule = rule =>
  parseCalendar(`DTSTART:20270706T090000\nRRULE:${rule}`);

test.each([
  ['FREQ=DAILY;COUNT=3;', 'Every day, 3 times'],
  [
    'freq=weekly;interval=2;byday=tu,th;wkst=su',
    'Every 2 weeks on Tuesday, Thursday',
  ],
  ['FREQ=DAILY;BYDAY=MO,TU', 'Every week on Monday, Tuesday'],
  [
    'FREQ=MONTHLY;BYDAY=1TU;UNTIL=20271207',
    'Every month on the first Tuesday, until Dec 7, 2027',
  ],
  ['FREQ=MONTHLY;BYDAY=TU;BYSETPOS=-1', 'Every month on the last Tuesday'],
  ['FREQ=YEARLY;BYMONTH=7;BYMONTHDAY=6', 'Every year'],
])('the rule %s reads %j', (rule, expectedText) => {
  expect(formatRecurrence(parseRule(rule).recurrence)).toBe(expectedText);
});

test.each([
  'FREQ=HOURLY',
  'FREQ=MONTHLY;BYMONTHDAY=6,20',
  'FREQ=MONTHLY;BYDAY=1TU,3TU',
  'FREQ=YEARLY;BYMONTH=7;BYDAY=1TU',
  'FREQ=WEEKLY;BYDAY=XX',
  'FREQ=WEEKLY;UNTIL=soon',
  'FREQ=WEEKLY\nEXDATE:20270713T090000',
])('the schedule %j is kept as written', rule => {
  const {recurrence, customSchedule} = parseRule(rule);
  expect([recurrence, customSchedule]).toEqual([undefined, `RRULE:${rule}`]);
});

test("an event keeps its URL, the zone of its recurrence and the code's other events", () => {
  expect(
    parseCalendar(
      'DTSTART;TZID=Central Standard Time:20270706T090000\nRRULE:FREQ=WEEKLY;UNTIL=20270727\nURL:https://market.example/\nEND:VEVENT\nBEGIN:VEVENT\nDTSTART:20270801',
    ),
  ).toMatchObject({
    url: 'https://market.example/',
    timeZone: 'America/Chicago',
    recurrence: {until: '2027-07-28T04:59:59Z'},
    otherEntries: [{start: '2027-08-01'}],
  });
});
