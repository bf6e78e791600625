import {createDealIndex} from './dealSearch';
import {formatUnitPrice} from './unitPrice';

function createDeals(rows: [title: string, priceText: string][]) {
  return rows.map(([title, priceText], index) => ({
    id: String(index),
    title,
    priceText,
  }));
}

function describeUnitPrice(title: string, priceText: string, region = 'US') {
  const deals = createDeals([[title, priceText]]);
  const price = createDealIndex(deals).getUnitPrice(deals[0]);
  return price && formatUnitPrice(price, region);
}

test.each([
  ['Crackers, 10 oz', '$2.99 ea.', '29.9¢/oz'],
  ['Crackers, 10 oz', '2 for $5', '25.0¢/oz'],
  ['Crackers, 10 oz', '10/$10 with card', '10.0¢/oz'],
  ['Crackers (10-oz. box)', '$3.49, limit 2', '34.9¢/oz'],
  ['CRACKERS 10OZ', '99¢', '9.9¢/oz'],
  ['Crackers, 10 oz, selected varieties', '3,49 $', '34.9¢/oz'],
  ['Ground Beef, 3 lb', '$1.60/LB', '10.0¢/oz'],
  ['Apples', '88¢ per lb.', '5.5¢/oz'],
  ['Apples', '3 lbs for $6', '12.5¢/oz'],
  ['Apples', '$4.41/kg', '12.5¢/oz'],
  ['Ham', '$4.40/100 g', '$1.25/oz'],
  ['5 lb bag Potatoes', '$4', '5.0¢/oz'],
  ['2% Milk, gallon', '$3.84', '3.0¢/fl oz'],
  ['Half & Half, half gallon', '$3.84', '6.0¢/fl oz'],
  ['Milk, ½ gal', '$3.84', '6.0¢/fl oz'],
  ['Cola, 12 x 12 fl. oz', '$7.20', '5.0¢/fl oz'],
  ['Large Eggs, dozen', '$3', '25.0¢ each'],
  ['Trash Bags, 40 ct', '$8', '20.0¢ each'],
])('%s at %s costs %s', (title, priceText, expectedText) => {
  expect(describeUnitPrice(title, priceText)).toBe(expectedText);
});

test('unit prices are metric in Canada', () => {
  expect(describeUnitPrice('Milk, 4 L', '$6', 'CA')).toBe('15.0¢/100 mL');
  expect(describeUnitPrice('Ham', '$4.99/lb', 'CA')).toBe('$1.10/100 g');
});

test.each(['', '$1 off', 'Save $2', '25% off', 'Buy 1, get 1 free', '$2-$4'])(
  '%j states no price',
  priceText => {
    expect(describeUnitPrice('Milk, 1 gal', priceText)).toBeNull();
  },
);

test.each([
  'Whole Milk',
  'Cereal, 10-12 oz',
  'Cereal, 12 oz or larger',
  'Cola, 12 pack, 12 fl oz',
  'Cola, 12 oz cans',
  'Ketchup Twin Pack, 32 oz',
  'Yogurt, 12/8 oz',
  'Juice, 1,5 L',
  'Ham, 1 1/2 lb',
  'Trash Bags, 13 gal',
  'Snack Bar, 20 g protein',
  'Soda, 0 g',
])('%j states no certain size', title => {
  expect(describeUnitPrice(title, '$2')).toBeNull();
});

describe('createDealIndex', () => {
  const deals = createDeals([
    ['Whole Milk', '$0.99'],
    ['Whole Milk', '$1.09'],
    ['Whole Milk, 1/2 gal', '$2.49'],
    ['WHOLE MILK (1 gal)', '2 for $7'],
    ['Milk Chocolate Bar, 4 oz', '$1.00'],
    ['Gruyère', '$9.99/lb'],
    ['Strawberries, 48 oz', '$8.97'],
    ['Strawberries', '$2.99/lb'],
  ]);
  const [unsized, otherUnsized, halfGallon, gallon, chocolate, cheese] = deals;
  const dealIndex = createDealIndex(deals);

  test('search finds titles and product types, by unit price', () => {
    expect(dealIndex.searchDeals('milk')).toEqual([
      gallon,
      halfGallon,
      chocolate,
      unsized,
      otherUnsized,
    ]);
    expect(dealIndex.searchDeals('gruye')).toEqual([cheese]);
    expect(dealIndex.searchDeals('cheese')).toEqual([cheese]);
  });

  test('a list item matches only its product', () => {
    expect(dealIndex.matchDeals('milk')).toEqual([
      gallon,
      halfGallon,
      unsized,
      otherUnsized,
    ]);
  });

  test('a unit price is lowest only beside a higher one for the same product', () => {
    expect(deals.filter(dealIndex.hasLowestUnitPrice)).toEqual([gallon]);
  });
});
