import {createItemMatcher, createOfferMatcher} from '../groceries';
import {compareReceiptWithList, findLastPurchases} from './receiptItems';

const createItems = texts =>
  texts.map(text => ({id: text, text, barcode: null, checked: false}));

function findPrices(centsByDescription, texts) {
  const items = createItems(texts);
  const lines = Object.entries(centsByDescription).map(
    ([description, unitCents]) => ({
      description,
      unitCents,
      itemCode: null,
      retailerId: 'store',
      purchaseDate: '2027-03-09',
    }),
  );
  return Object.fromEntries(
    Array.from(
      findLastPurchases(lines, items, createItemMatcher(items)),
      ([id, {unitCents}]) => [id, unitCents],
    ),
  );
}

test.each([
  ['MORNING TALLY OAT CEREAL', 'cereal'],
  ['COBBLE VALE BUTTER', 'butter'],
  ['UNSALTED BUTTER QTRS', 'butter'],
  ['FROSTVALE SWEET PEAS', 'frozen peas'],
  ['YASSO COFFEE', 'ice cream bars'],
])('%s accounts for %s and not for coffee', (description, text) => {
  const items = createItems([text, 'coffee']);
  expect(
    compareReceiptWithList(
      [{description, itemCode: null}],
      items,
      createItemMatcher(items),
    ).missingItems,
  ).toEqual([items[1]]);
});

test('fresh and frozen produce have separate prices', () => {
  const texts = ['spinach', 'frozen spinach'];
  expect(findPrices({'BABY SPINACH': 349}, texts)).toEqual({spinach: 349});
  expect(findPrices({'FRZ SPINACH': 129}, texts)).toEqual({
    'frozen spinach': 129,
  });
});

test('an item keeps a price when two kinds were bought on one day', () => {
  expect(findPrices({'WHOLE MILK': 379, '2% MILK': 349}, ['milk'])).toEqual({
    milk: 349,
  });
});

test('frozen vegetables are offered no fresh ones', () => {
  const matcher = createOfferMatcher([
    {
      id: 'fresh',
      title: 'Leafwick Baby Spinach',
      brand: 'Leafwick',
      category: 'produce',
    },
    {
      id: 'frozen',
      title: 'Frostvale Sweet Peas',
      brand: 'Frostvale',
      category: 'frozen',
    },
  ]);
  expect(matcher.findOfferIds('frozen vegetables')).toEqual(['frozen']);
  expect(matcher.findOfferIds('vegetables')).toEqual(['fresh', 'frozen']);
});
