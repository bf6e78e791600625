import fc from 'fast-check';
import {formatCents} from '../common';
import {createDealIndex} from './dealSearch';
import {parseUnitPrice} from './unitPrice';

test.each([
  ['$2.99 ea.', 299, 'item'],
  ['2 for $5', 250, 'item'],
  ['10/$10 with card', 100, 'item'],
  ['$3.49, limit 2', 349, 'item'],
  ['99¢', 99, 'item'],
  ['3,49 $', 349, 'item'],
  ['$1.99/LB', 199, 'pound'],
  ['88¢ per lb.', 88, 'pound'],
  ['3 lbs for $6', 200, 'pound'],
  ['$4.41/kg', 200, 'pound'],
  ['$2.20/100 g', 998, 'pound'],
])('%s is %d cents per %s', (priceText, expectedCents, unit) => {
  expect(parseUnitPrice(priceText)).toEqual({
    cents: expect.closeTo(expectedCents, 0),
    unit,
  });
});

test.each(['', '$1 off', 'Save $2', '25% off', 'Buy 1, get 1 free', '$2-$4'])(
  '%j states no price',
  priceText => {
    expect(parseUnitPrice(priceText)).toBeNull();
  },
);

test('a multi-buy price is its total divided by its quantity', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 99}),
      fc.integer({min: 1, max: 500_000}),
      (quantity, totalCents) => {
        expect(
          parseUnitPrice(`${quantity} for ${formatCents(totalCents)}`).cents,
        ).toBe(totalCents / quantity);
      },
    ),
    {seed: 1},
  );
});

describe('createDealIndex', () => {
  const deals = [
    ['Whole Milk', 'Buy 1, get 1 free'],
    ['Whole Milk', '$2.99'],
    ['WHOLE MILK', '2 for $5'],
    ['Milk Chocolate Bar', '$1.00'],
    ['Gruyère', '$9.99/lb'],
  ].map(([title, priceText], index) => ({id: String(index), title, priceText}));
  const dealIndex = createDealIndex(deals);

  test('search finds titles and product types, cheapest first', () => {
    expect(dealIndex.searchDeals('milk')).toEqual([
      deals[3],
      deals[2],
      deals[1],
      deals[0],
    ]);
    expect(dealIndex.searchDeals('gruye')).toEqual([deals[4]]);
    expect(dealIndex.searchDeals('cheese')).toEqual([deals[4]]);
  });

  test('a list item matches only its product', () => {
    expect(dealIndex.matchDeals('milk')).toEqual([
      deals[2],
      deals[1],
      deals[0],
    ]);
  });

  test('a price is lowest only beside a higher one for the same title', () => {
    expect(deals.filter(dealIndex.hasLowestPrice)).toEqual([deals[2]]);
  });
});
