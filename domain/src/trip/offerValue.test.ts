import fc from 'fast-check';
import {runSteps} from '../common';
import {calculateOfferValue} from './offerValue';

const createItem = (id, quantity = 1, retailerId = null) => ({
  id,
  quantity,
  retailerId,
});

/** Each of `offers` is `[amountCents, items, minQuantity, remainingCount]`. */
const calculateCents = offers =>
  runSteps(
    calculateOfferValue(
      offers.map(
        ([amountCents, items, minQuantity = 1, remainingCount = 1], index) => ({
          offer: {id: String(index), minQuantity},
          amountCents,
          remainingCount,
          items,
        }),
      ),
    ),
  );

test.each([
  [1, 150],
  [2, 150 + 100],
  [3, 150 + 200],
  [9, 150 + 100 + 200],
])(
  '%i units with competing offers earn %i cents',
  (quantity, expectedCents) => {
    const items = [createItem('yogurt', quantity)];
    expect(
      calculateCents([
        [100, items],
        [200, items, 2],
        [150, items],
      ]),
    ).toBe(expectedCents);
  },
);

test.each([
  ['A', 2, 1, 100],
  [null, 2, 1, 100],
  ['B', 2, 1, 0],
  ['A', 1, 2, 100],
  ['B', 1, 1, 100],
  ['B', 1, 2, 200],
])(
  'items at A and %s, with minQuantity %i and remainingCount %i, earn %i cents',
  (retailerId, minQuantity, remainingCount, expectedCents) => {
    const items = [
      createItem('penne', 1, 'A'),
      createItem('orzo', 1, retailerId),
    ];
    expect(calculateCents([[100, items, minQuantity, remainingCount]])).toBe(
      expectedCents,
    );
  },
);

test('3,000 offers on one item do not hide the small offer of another', () => {
  const [cheese, brie] = [createItem('cheese', 2), createItem('brie')];
  const offers = Array.from({length: 3000}, (_value, index) => [
    100 + index,
    [cheese],
  ]);
  expect(calculateCents([...offers, [25, [cheese, brie]]])).toBe(
    3099 + 3098 + 25,
  );
});

/** Tries every offer, and none, for each unit. */
function calculateByBruteForce(offers, [unit, ...otherUnits], unitCounts) {
  if (!unit) {
    return offers.reduce(
      (sum, [cents, , minQuantity], index) =>
        sum + (unitCounts[index] >= minQuantity ? cents : 0),
      0,
    );
  }
  return Math.max(
    ...offers.map(([, items], index) =>
      calculateByBruteForce(
        offers,
        otherUnits,
        unitCounts.with(
          index,
          unitCounts[index] + Number(items.includes(unit)),
        ),
      ),
    ),
  );
}

test('the value equals that of brute force', () => {
  const items = [createItem('a', 2), createItem('b'), createItem('c', 2)];
  const units = items.flatMap(item => Array(item.quantity).fill(item));
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(
          fc.integer({min: 25, max: 400}),
          fc.subarray(items, {minLength: 1}),
          fc.integer({min: 1, max: 3}),
        ),
        {minLength: 1, maxLength: 5},
      ),
      offers => {
        expect(calculateCents(offers)).toBe(
          calculateByBruteForce(
            offers,
            units,
            offers.map(() => 0),
          ),
        );
      },
    ),
    {seed: 22, numRuns: 200},
  );
});
