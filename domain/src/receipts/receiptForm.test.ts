import dayjs from 'dayjs';
import fc from 'fast-check';
import {addCalendarDays, calendarDateSchema} from '../common';
import {createReceiptFormSchema, isFarFromReadTotal} from './receiptForm';
import {parseTypedDate} from './typedDate';

const TODAY = '2027-01-07';

describe('parseTypedDate', () => {
  test.each([
    [' 1/5 ', '2027-01-05'],
    ['12/30', '2026-12-30'],
    ['1/9', '2027-01-09'],
    ['30/12/2026', '2026-12-30'],
    ['Jan. 3rd', '2027-01-03'],
    ['1st of January', '2027-01-01'],
    ['Sept 4 2026', '2026-09-04'],
    ['05JAN27', '2027-01-05'],
    ['01/05/27 7:45 PM', '2027-01-05'],
    ['１/５', '2027-01-05'],
    ['', null],
    ['5', null],
    ['2/30/2027', null],
    ['13/13', null],
    ['1/5/202', null],
    ['1/5/27/3', null],
    ['ju 5', null],
  ])('parses %j as %s', (input, expectedDate) => {
    expect(parseTypedDate(input, TODAY)).toBe(expectedDate);
  });

  test('parses every spelling of a recent date', () => {
    const formats = [
      'M/D',
      'MM/DD/YYYY',
      'M-D-YY',
      'M.D.YYYY',
      'M D YY',
      'YYYY-MM-DD',
      'YYYYMMDD',
      'MMDDYY',
      'MMDDYYYY',
      'MMM D',
      'D MMMM YYYY',
      'dddd, MMMM D, YYYY',
    ];
    fc.assert(
      fc.property(
        fc.nat(1500),
        fc.nat(60),
        fc.constantFrom(...formats),
        (dayOffset, ageDays, format) => {
          const today = addCalendarDays(TODAY, dayOffset);
          const date = addCalendarDays(today, -ageDays);
          expect(parseTypedDate(dayjs(date).format(format), today)).toBe(date);
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });

  test('returns a valid date or null for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.stringMatching(/^[\d/ .-]{0,10}$/)),
        input =>
          calendarDateSchema.nullable().safeParse(parseTypedDate(input, TODAY))
            .success,
      ),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('createReceiptFormSchema', () => {
  const schema = createReceiptFormSchema(
    new Date('2027-01-08T03:00:00Z'),
    'America/Los_Angeles',
  );

  test.each([
    ['', null],
    ['54', 5400],
    [' $54.2 ', 5420],
    ['54,20', 5420],
    ['1,054.20', 105_420],
  ])(
    'accepts the total %j on the last day of the window',
    (total, totalCents) => {
      expect(schema.parse({purchaseDate: '12/24', total})).toEqual({
        purchaseDate: '2026-12-24',
        totalCents,
      });
    },
  );

  test.each([
    ['', '', 'purchaseDate', /Choose the date/],
    ['soon', '', 'purchaseDate', /month\/day\/year/],
    ['1/8', '', 'purchaseDate', /future/],
    ['12/23', '', 'purchaseDate', /14 days/],
    ['1/7', '5.123', 'total', /dollars and cents/],
  ])('refuses %j and %j at %s', (purchaseDate, total, fieldName, pattern) => {
    expect(schema.safeParse({purchaseDate, total}).error?.issues).toMatchObject(
      [{path: [fieldName], message: expect.stringMatching(pattern)}],
    );
  });
});

test.each([
  [542_000, 5420, true],
  [542, 5420, true],
  [8420, 5420, true],
  [6220, 5420, false],
  [299, 199, false],
])('%i cents typed for %i read is far: %s', (typedCents, readCents, isFar) => {
  expect(isFarFromReadTotal(typedCents, readCents)).toBe(isFar);
});

test.each(['-14.00', '-$14', '$-14', '14.00-', '(14.00)'])(
  'the total %s gets advice on returns',
  total => {
    const schema = createReceiptFormSchema(new Date(TODAY), 'UTC');
    expect(
      schema.safeParse({purchaseDate: TODAY, total}).error.issues[0].message,
    ).toContain('choose Return');
  },
);
