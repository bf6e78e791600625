import {runSteps} from '../common';
import {findBestDealOffer, findOfferDeals} from './netPrices';
import {
  createDeal,
  createOffer,
  createSources,
} from './testing/planningFactories';

test.each([
  ['$3.99', 1, {unitCount: 1, cents: 399, netCents: 249}],
  ['$3.99', 2, {unitCount: 2, cents: 798, netCents: 648}],
  ['2 for $5', 1, {unitCount: 2, cents: 500, netCents: 350}],
  ['2 for $5', 3, {unitCount: 4, cents: 1000, netCents: 850}],
  ['99¢', 1, {unitCount: 1, cents: 99, netCents: 0}],
  ['$3.99, limit 1', 2, null],
  ['Buy 1 get 1 free', 1, null],
])(
  '"%s" with an offer on %i gives %j',
  (priceText, minQuantity, expectedPurchase) => {
    const deal = createDeal('A', 'Meadowbell Greek Yogurt, 32 oz', priceText);
    const offers = [
      createOffer('Meadowbell Yogurt', 150, {minQuantity}),
      createOffer('Meadowbell Yogurt', 25),
      createOffer('Chobani Yogurt', 300),
    ];
    const {offer, purchase} = runSteps(
      findBestDealOffer(deal, createSources({offers})),
    );
    expect(offer).toBe(offers[0]);
    expect(purchase).toEqual(
      expectedPurchase && {...expectedPurchase, weight: null},
    );
  },
);

test("an offer's sales are those of its product at its retailers, cheapest first", () => {
  const offer = createOffer('Meadowbell Greek Yogurt, 32 oz', 150);
  const deals = [
    createDeal('A', offer.title, '$4.99'),
    createDeal('B', offer.title, '2 for $8'),
    createDeal('C', 'Greek Yogurt, 32 oz', '$2'),
    createDeal('C', 'Meadowbell Sour Cream, 32 oz', '$2'),
    createDeal('D', offer.title, '$2'),
  ];
  const results = runSteps(
    findOfferDeals(offer, createSources({deals, offers: [offer]})),
  );
  expect(results.map(({deal}) => deal)).toEqual([deals[1], deals[0]]);
});
