import {getDayEndInstant} from '../catalog/offerDates';
import {runSteps} from '../common';
import {createOfferMatcher} from '../groceries';
import {selectOfferHighlights} from './offerHighlights';

const createOffer = (title, amountCents, endDate = '2027-02-01') => ({
  id: `${title} ${amountCents}`,
  title,
  brand: null,
  category: null,
  amountCents,
  endsAt: getDayEndInstant(endDate),
});

function selectIds(offers, input) {
  const steps = selectOfferHighlights({
    matcher: createOfferMatcher(offers),
    offers,
    offersById: Object.fromEntries(offers.map(offer => [offer.id, offer])),
    purchasedProducts: [],
    today: '2027-01-08',
    isEligible: () => true,
    ...input,
  });
  return Object.values(runSteps(steps)).map(section =>
    section.map(({offer}) => offer.id),
  );
}

test('an eligible offer is in the first section that it fits', () => {
  const offers = [
    createOffer('milk', 50, '2027-01-08'),
    createOffer('milk', 99, '2027-01-08'),
    createOffer('eggs', 50, '2027-01-08'),
    createOffer('soap', 90, '2027-01-13'),
    createOffer('rice', 10, '2027-01-09'),
    createOffer('tea', 90, '2027-01-14'),
  ];
  expect(
    selectIds(offers, {
      listedProducts: [{text: 'milk'}],
      purchasedProducts: [{text: 'milk'}, {text: 'eggs'}],
      isEligible: ({id}) => id !== 'milk 99',
    }),
  ).toEqual([['milk 50'], ['eggs 50'], ['rice 10', 'soap 90']]);
});

test('a product with many offers shows its best ones and leaves room for other products', () => {
  const milkOffers = Array.from({length: 31}, (_, index) =>
    createOffer('milk', (index * 7) % 31),
  );
  const [listedIds] = selectIds([...milkOffers, createOffer('eggs', 5)], {
    listedProducts: [{text: 'milk'}, {text: 'eggs'}],
  });
  expect(listedIds).toEqual([
    'milk 30',
    'eggs 5',
    ...[29, 28, 27, 26, 25, 24, 23, 22].map(amount => `milk ${amount}`),
  ]);
});
