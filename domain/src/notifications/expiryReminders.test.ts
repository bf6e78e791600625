import fc from 'fast-check';
import {getDayEndInstant} from '../catalog/offerDates';
import {DAY_MS, HOUR_MS} from '../common';
import {planExpiryReminders} from './expiryReminders';

const NOW = new Date('2027-03-01T08:00');

/** Each case's times are in the local time zone. */
function planReminders(cases, now = NOW) {
  const offers = cases.map(({endsAt, maxPerUser = 1}, index) => ({
    id: `${index}`,
    title: `Offer ${index}`,
    endsAt: new Date(endsAt).toISOString(),
    maxPerUser,
  }));
  const activations = cases.map(
    ({redeemedCount = 0, activatedAt = NOW}, index) => ({
      offerId: `${index}`,
      activatedAt: new Date(activatedAt).toISOString(),
      amountCents: 150,
      redeemedCount,
    }),
  );
  return planExpiryReminders(
    activations,
    {...offers},
    now,
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
}

test.each([
  ['2027-03-10T23:59', '2027-03-09T10:00', 'tomorrow'],
  [getDayEndInstant('2027-03-10'), '2027-03-09T10:00', 'tomorrow'],
  ['2027-03-01T23:59', '2027-03-01T10:00', 'today'],
])(
  'an offer that ends at %s has a reminder at %s',
  (endsAt, showAt, dayName) => {
    expect(planReminders([{endsAt}])).toMatchObject([
      {
        showAt: new Date(showAt),
        title: `Your $1.50 offer expires ${dayName}`,
        url: 'cartpenny://offers/0',
      },
    ]);
  },
);

test('offers that end on one day share a reminder, which omits a used-up offer', () => {
  expect(
    planReminders([
      {endsAt: '2027-03-10T12:00'},
      {endsAt: '2027-03-10T23:59', redeemedCount: 1, maxPerUser: 2},
      {endsAt: '2027-03-10T23:59', redeemedCount: 1},
    ]),
  ).toMatchObject([
    {title: '2 offers worth $3.00 expire soon', url: 'cartpenny://offers'},
  ]);
});

test('a reminder falls between activation and expiry, and none follows it', () => {
  fc.assert(
    fc.property(fc.integer({min: 3, max: 24 * 400}), hourCount => {
      const cases = [{endsAt: NOW.getTime() + hourCount * HOUR_MS}];
      const [reminder] = planReminders(cases);
      const showAtMs = reminder.showAt.getTime();
      expect(showAtMs).toBeGreaterThan(NOW.getTime());
      expect(showAtMs).toBeLessThan(cases[0].endsAt);
      expect(planReminders(cases, new Date(showAtMs + 1))).toEqual([reminder]);
    }),
    {seed: 1},
  );
});

test('27 offers that end on different days of six weeks give one reminder a week, however often they are planned', () => {
  const cases = Array.from({length: 27}, (_value, index) => ({
    endsAt: NOW.getTime() + (2 + ((index * 11) % 43)) * DAY_MS,
  }));
  const ids = Array.from({length: 50}, (_value, dayIndex) =>
    planReminders(cases, new Date(NOW.getTime() + dayIndex * DAY_MS)).map(
      ({id}) => id,
    ),
  );
  expect(new Set(ids.flat()).size).toBe(6);
});

test("using a week's first offer does not move the reminder of the others", () => {
  expect(
    planReminders([
      {endsAt: '2027-03-09T23:59', redeemedCount: 1},
      {endsAt: '2027-03-12T23:59'},
    ]),
  ).toMatchObject([
    {
      showAt: new Date('2027-03-08T10:00'),
      title: 'Your $1.50 offer expires on Mar 12',
    },
  ]);
});

test("an offer activated after its week's reminder gets its own", () => {
  expect(
    planReminders([
      {endsAt: '2027-03-09T23:59'},
      {endsAt: '2027-03-12T23:59', activatedAt: '2027-03-08T12:00'},
    ]).map(({showAt}) => showAt),
  ).toEqual([new Date('2027-03-08T10:00'), new Date('2027-03-11T10:00')]);
});
