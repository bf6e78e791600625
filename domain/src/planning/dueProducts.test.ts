import {addCalendarDays, runSteps} from '../common';
import {describeDueProduct, findDueProducts} from './dueProducts';
import {listPurchaseHistories} from './purchaseHistories';
import {createLine, TODAY} from './testing/planningFactories';

const createChecks = (text, ageDays) =>
  ageDays.map(dayCount => ({
    text,
    quantity: 1,
    checkedAt: `${addCalendarDays(TODAY, -dayCount)}T21:00:00-06:00`,
  }));

const findProducts = (lines, checkedItems = [], listedTexts = []) =>
  runSteps(
    findDueProducts(
      runSteps(listPurchaseHistories(lines, checkedItems, 'America/Chicago')),
      listedTexts,
      TODAY,
    ),
  );

const describeProducts = products =>
  products.map(product => `${product.text}: ${describeDueProduct(product)}`);

test.each([
  ['weekly and overdue', [9, 16, 23], true],
  ['weekly with a holiday', [6, 13, 41, 48, 55], true],
  ['bought recently', [3, 10, 17], false],
  ['bought only twice', [9, 16], false],
  ['bought at no regular interval', [40, 42, 100], false],
  ['given up', [60, 67, 74], false],
])(
  'a product that is %s (%j days ago) is due: %s',
  (_title, ageDays, isDue) => {
    expect(
      findProducts([createLine('A', 'WHOLE MILK', 379, {ageDays})]),
    ).toHaveLength(Number(isDue));
    expect(
      findProducts([], createChecks('kombucha starter', ageDays)),
    ).toHaveLength(Number(isDue));
  },
);

test('spellings and stores form one history, and frozen stays apart from fresh', () => {
  const products = findProducts([
    createLine('A', 'GV WHL MLK 1GAL', 379, {ageDays: [9, 23], quantity: 2}),
    createLine('B', 'WHOLE MILK', 399, {ageDays: [16]}),
    createLine('A', 'BABY SPINACH', 299, {ageDays: [1]}),
    createLine('A', 'FRZ SPINACH', 129, {ageDays: [14, 28, 42]}),
  ]);
  expect(describeProducts(products)).toEqual([
    'Whole milk: About every 7 days, last bought 9 days ago',
    'Frozen spinach: About every 14 days, last bought 14 days ago',
  ]);
  expect(products[0].quantity).toBe(2);
});

test("a trip with a receipt and a cleared item is one purchase, in the shopper's words", () => {
  const lines = [createLine('A', 'WHOLE MILK', 379, {ageDays: [16, 23]})];
  expect(findProducts(lines, createChecks('milk', [15, 23]))).toEqual([]);
  const products = findProducts(lines, createChecks('milk', [9, 9, 15, 23]));
  expect(describeProducts(products)).toEqual([
    'milk: About every 7 days, last bought 9 days ago',
  ]);
  // A dismissal then also holds on a phone that has only the receipts.
  expect(products[0].keys).toEqual(['milk', 'wholemilk']);
});

test('a receipt ends the need for an item that is usually cleared', () => {
  expect(
    findProducts(
      [createLine('A', 'LG EGGS', 299, {ageDays: [1]})],
      createChecks('eggs', [8, 15, 22]),
    ),
  ).toEqual([]);
});

test.each([
  ['milk', 0],
  ['Horizon whole milk', 0],
  ['skim milk', 1],
  ['chocolate milk', 1],
])(
  'with "%s" on the list, whole milk is suggested %i times',
  (text, expectedCount) => {
    expect(
      findProducts(
        [createLine('A', 'WHOLE MILK', 379, {ageDays: [9, 16, 23]})],
        [],
        [text],
      ),
    ).toHaveLength(expectedCount);
  },
);
