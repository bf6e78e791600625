import {getDayEndInstant, getDayStartInstant} from '../catalog/offerDates';
import {findClaimRefusal} from './claimRules';

const offer = {
  cashBack: true,
  startsAt: getDayStartInstant('2027-03-01'),
  endsAt: getDayEndInstant('2027-03-31'),
  retailerIds: [],
  maxPerUser: 1,
};
const activation = {activatedAt: offer.startsAt, redeemedCount: 0};

test.each(['America/New_York', 'America/Los_Angeles', 'Pacific/Honolulu'])(
  'an offer entered by date covers exactly those dates in %s',
  timeZone => {
    const refusals = [
      '2027-02-28',
      '2027-03-01',
      '2027-03-31',
      '2027-04-01',
    ].map(purchaseDate =>
      findClaimRefusal(offer, activation, {
        retailerId: null,
        purchaseDate,
        timeZone,
      }),
    );
    expect(refusals).toEqual([
      'outside_offer_period',
      null,
      null,
      'outside_offer_period',
    ]);
  },
);
