import {getDayEndInstant} from '../catalog/offerDates';
import {selectOfferHighlights} from './offerHighlights';

const createOffer = (id, amountCents, endDate = '2027-02-01') => ({
  id,
  amountCents,
  endsAt: getDayEndInstant(endDate),
});

function selectIds(offers, input) {
  const sections = selectOfferHighlights({
    offers,
    offersById: Object.fromEntries(offers.map(offer => [offer.id, offer])),
    listedProducts: [],
    purchasedProducts: [],
    today: '2027-01-08',
    isEligible: () => true,
    ...input,
  });
  return Object.values(sections).map(section =>
    section.map(({offer}) => offer.id),
  );
}

test('an eligible offer is in the first section that it fits', () => {
  const offers = [
    createOffer('milk', 50, '2027-01-08'),
    createOffer('eggs', 50, '2027-01-08'),
    createOffer('soap', 90, '2027-01-13'),
    createOffer('rice', 10, '2027-01-09'),
    createOffer('later', 90, '2027-01-14'),
    createOffer('redeemed', 90, '2027-01-08'),
  ];
  expect(
    selectIds(offers, {
      listedProducts: [{text: '', offerIds: ['milk', 'redeemed', 'removed']}],
      purchasedProducts: [{text: '', offerIds: ['milk', 'eggs']}],
      isEligible: ({id}) => id !== 'redeemed',
    }),
  ).toEqual([['milk'], ['eggs'], ['rice', 'soap']]);
});

test('a product with many offers shows its best ones and leaves room for other products', () => {
  const milkOffers = Array.from({length: 31}, (_, index) =>
    createOffer(`milk${(index * 7) % 31}`, 100 + ((index * 7) % 31)),
  );
  const [listedIds] = selectIds([...milkOffers, createOffer('eggs', 5)], {
    listedProducts: [
      {text: 'milk', offerIds: milkOffers.map(({id}) => id)},
      {text: 'eggs', offerIds: ['eggs']},
    ],
  });
  expect(listedIds).toEqual([
    'milk30',
    'eggs',
    ...[29, 28, 27, 26, 25, 24, 23, 22].map(amount => `milk${amount}`),
  ]);
});
