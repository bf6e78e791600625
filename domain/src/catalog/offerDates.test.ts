import fc from 'fast-check';
import {addCalendarDays, getCalendarDate} from '../common';
import {
  getDayEndInstant,
  getDayStartInstant,
  getOfferEndDate,
  getOfferStartDate,
} from './offerDates';

test("an offer's date covers the whole local day and reads back unchanged", () => {
  fc.assert(
    fc.property(
      fc.nat(730),
      fc.constantFrom(
        'America/St_Johns',
        'America/New_York',
        'America/Los_Angeles',
        'Pacific/Honolulu',
      ),
      (dayCount, timeZone) => {
        const date = addCalendarDays('2027-01-01', dayCount);
        const startsAt = getDayStartInstant(date);
        const endsAt = getDayEndInstant(date);
        expect(
          getCalendarDate(new Date(Date.parse(startsAt) - 1), timeZone),
        ).toBe(addCalendarDays(date, -1));
        expect(
          getCalendarDate(new Date(Date.parse(endsAt) + 1), timeZone),
        ).toBe(addCalendarDays(date, 1));
        expect(getOfferStartDate(startsAt, timeZone)).toBe(date);
        expect(getOfferEndDate(endsAt, timeZone)).toBe(date);
      },
    ),
    {seed: 1},
  );
});
