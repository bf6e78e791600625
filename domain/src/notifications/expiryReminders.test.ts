import fc from 'fast-check';
import {getDayEndInstant} from '../catalog/offerDates';
import {HOUR_MS} from '../common';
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
  const activations = cases.map(({redeemedCount = 0}, index) => ({
    offerId: `${index}`,
    activatedAt: NOW.toISOString(),
    amountCents: 150,
    redeemedCount,
  }));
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
