import fc from 'fast-check';
import {buildOffer} from '../../../dev/seed/offerFactory';
import {getDayEndInstant, getDayStartInstant} from '../catalog';
import {addCalendarDays, getCalendarDate, MINUTE_MS} from '../common';
import {findClaimRefusal} from '../receipts';
import {findActivationRefusal} from './activationRules';
import {createPhaseGetter, formatOfferPeriod} from './offerPhase';

const CHICAGO = 'America/Chicago';

const createOffer = (firstDay, lastDay) =>
  buildOffer({
    startsAt: getDayStartInstant(firstDay),
    endsAt: getDayEndInstant(lastDay),
  });

function describePeriod(offer, time, isActivated = false) {
  const now = new Date(time);
  return formatOfferPeriod(
    offer,
    createPhaseGetter(now, CHICAGO)(offer, isActivated),
    getCalendarDate(now, CHICAGO),
    CHICAGO,
  );
}

test('an offer shows, activates and counts on the same local days', () => {
  fc.assert(
    fc.property(
      fc.nat(365),
      fc.nat(2),
      fc.integer({min: -48, max: 4 * 48}),
      fc.constantFrom(
        'America/St_Johns',
        CHICAGO,
        'America/Anchorage',
        'Pacific/Honolulu',
      ),
      (dayIndex, dayCount, halfHourCount, timeZone) => {
        const firstDay = addCalendarDays('2027-01-01', dayIndex);
        const offer = createOffer(
          firstDay,
          addCalendarDays(firstDay, dayCount),
        );
        const now = new Date(
          Date.parse(firstDay) + halfHourCount * 30 * MINUTE_MS,
        );
        const isCounted = !findClaimRefusal(
          offer,
          {activatedAt: '2020-01-01T00:00:00.000Z', redeemedCount: 0},
          {
            retailerId: null,
            purchaseDate: getCalendarDate(now, timeZone),
            timeZone,
          },
        );
        const isShown = [undefined, timeZone].every(
          zone => createPhaseGetter(now, zone)(offer) === 'live',
        );
        expect([
          isShown,
          !findActivationRefusal(offer, 'US', now, timeZone),
        ]).toEqual([isCounted, isCounted]);
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});

test.each([
  ['2027-03-01T20:45-06:00', 'Starts tomorrow'],
  ['2027-03-02T00:00-06:00', 'Expires Mar 4'],
  ['2027-03-03T23:59-06:00', 'Expires tomorrow'],
  ['2027-03-04T23:59-06:00', 'Expires today'],
  ['2027-03-05T00:30-06:00', 'Expired Mar 4'],
])('at %s, an offer of March 2 to 4 says "%s"', (time, expectedText) => {
  expect(describePeriod(createOffer('2027-03-02', '2027-03-04'), time)).toBe(
    expectedText,
  );
});

test('an offer that ends at noon lasts until midnight for its activators only', () => {
  const offer = buildOffer({endsAt: '2027-03-04T18:00:00.000Z'});
  expect([
    describePeriod(offer, '2027-03-04T23:00-06:00'),
    describePeriod(offer, '2027-03-04T23:00-06:00', true),
    describePeriod(offer, '2027-03-05T00:00-06:00', true),
  ]).toEqual(['Expired Mar 4', 'Expires today', 'Expired Mar 4']);
});
