import {runSteps} from '../common';
import {sumNetCents} from './allocateOffers';
import {formatAmount} from './amounts';
import {planList, sumEstimates} from './planList';
import {
  createDeal,
  createItem,
  createLine,
  createOffer,
  createSources,
} from './testing/planningFactories';

const createPlan = (items, sources, request = {}) =>
  runSteps(
    planList(
      {
        items,
        pastItems: [],
        retailerIds: ['A', 'B'],
        tripRetailerId: null,
        ...request,
      },
      createSources(sources),
    ),
  );

const listRanking = ({comparison}) =>
  comparison.totals.map(({retailerId, comparedCents}) => [
    retailerId,
    comparedCents,
  ]);

/** Returns the net price of `items` at retailer A, or null if none has a price. */
function calculateCents(items, sources) {
  const [{purchases}] = createPlan([items].flat(), sources, {
    retailerIds: ['A'],
  }).comparison.totals;
  return purchases.length > 0 ? sumNetCents(purchases) : null;
}

test('a list with mixed sizes, weights, multiples, offers and missing prices', () => {
  const items = [
    createItem('milk'),
    createItem('chicken breast', {note: '2 lb'}),
    createItem('marinara sauce', {quantity: 3}),
    createItem('penne', {quantity: 2}),
    createItem('coffee'),
    createItem('saffron'),
  ];
  const plan = createPlan(items, {
    deals: [
      createDeal('A', 'Whole Milk, 1 gal', '$3.98'),
      createDeal('A', 'Boneless Chicken Breast', '$2.49/lb'),
      createDeal('A', 'Marinara Sauce, 24 oz', '2 for $5'),
      createDeal('A', 'Ground Coffee, 12 oz', '$6.99'),
      createDeal('B', 'Whole Milk, half gallon', '$2.49'),
      createDeal('B', 'Marinara Sauce, 24 oz', '$1.79'),
      createDeal('B', 'Barilla Penne, 16 oz', '$1.50'),
    ],
    purchasedLines: [
      createLine('A', 'MARINARA SAUCE 24OZ', 329),
      createLine('A', 'PENNE PASTA', 139),
      createLine('B', 'CHKN BRST BNLS', 1347, {weightPounds: 3}),
    ],
    offers: [
      createOffer('Barilla Pasta, any shape', 100, {
        category: 'pantry',
        minQuantity: 2,
      }),
    ],
  });
  const {totals, comparedCount, split} = plan.comparison;
  expect(comparedCount).toBe(4);
  expect(listRanking(plan)).toEqual([
    ['A', 398 / 2 + 2 * 249 + (500 + 329) + 2 * 139],
    ['B', 249 + 2 * 449 + 3 * 179 + (2 * 150 - 100)],
  ]);
  expect(
    totals.map(({purchases}) => [purchases.length, sumNetCents(purchases)]),
  ).toEqual([
    [5, 398 + 498 + 829 + 278 + 699],
    [4, 1884],
  ]);
  expect(split.savedCents).toBe(829 - 537 + (278 - 200));
  expect(split.purchases.map(({quote}) => quote.retailerId)).toEqual([
    'A',
    'A',
    'B',
    'B',
  ]);
  expect(sumEstimates(items, plan)).toEqual({
    cents: 2702,
    unpricedCount: 1,
    unweighedCount: 0,
  });
  expect(sumEstimates(items.slice(5), plan)).toEqual({
    cents: null,
    unpricedCount: 1,
    unweighedCount: 0,
  });
});

test.each([
  [{}, null, null],
  [{quantity: 2}, null, null],
  [{note: '$4.00/lb'}, null, null],
  [{note: '$4.00 lb'}, null, null],
  [{note: '99¢ per lb'}, null, null],
  [{note: '$1.20/100 g'}, null, null],
  [{note: '2 cups'}, null, null],
  [{note: '3 lb'}, null, 1200],
  [{priceCents: 950}, null, 950],
  [{}, 1.5, 600],
])(
  'a weighed item with %j and a last weight of %s lb has an estimate of %s',
  (fields, weightPounds, expectedCents) => {
    const items = [createItem('ground beef', fields)];
    const plan = createPlan(
      items,
      {
        deals: [createDeal('A', 'Ground Beef', '$4.00/lb')],
        purchasedLines: [createLine('B', 'GROUND BEEF', 750, {weightPounds})],
      },
      {tripRetailerId: 'A'},
    );
    const omittedCount = Number(expectedCents === null);
    expect(sumEstimates(items, plan)).toEqual({
      cents: expectedCents,
      unpricedCount: omittedCount,
      unweighedCount: omittedCount,
    });
  },
);

test.each([
  ['2 for $5', 1, null, 329],
  ['2 for $5', 2, 500, 500],
  ['2/$5', 3, null, 829],
  ['3 for $10', 6, 2000, 2000],
  ['$1.99 when you buy 3', 2, null, 658],
  ['$1.99 when you buy three or more', 4, 796, 796],
  ['$1.99, limit 2', 3, null, 727],
  ['$1.99 with card, limit 2 per order', 2, 398, 398],
  ['99¢ with $25 purchase', 1, null, 329],
  ['Buy 1 get 1 free', 2, null, 658],
  ['$1 off', 1, null, 329],
  ['$3.99', 1, 399, 399],
])(
  '"%s" for %i costs %s, or %i with a last price',
  (priceText, quantity, saleCents, mixedCents) => {
    const item = createItem('salsa', {quantity});
    const deals = [createDeal('A', 'Salsa, 16 oz', priceText)];
    expect(calculateCents(item, {deals})).toBe(saleCents);
    expect(
      calculateCents(item, {
        deals,
        purchasedLines: [createLine('A', 'SALSA', 329)],
      }),
    ).toBe(mixedCents);
  },
);

test.each([
  ['ground beef', {note: '1 1/2 pounds'}, 'Ground Beef', '$4.00/lb', 600],
  ['ground beef', {note: '500 g'}, 'Ground Beef', '$1.20/100 g', 600],
  ['ground beef', {note: '3 lb'}, 'Ground Beef, 2 lb', '$8', 1600],
  ['ground beef', {note: '2 lb'}, 'Ground Beef', '3 lb for $9', null],
  ['milk', {note: '2 cups'}, 'Milk, 1 gal', '$3', 300],
  ['milk', {note: '2 gallons'}, 'Milk, 64 oz', '$2', 800],
  ['eggs', {quantity: 2}, 'Eggs, dozen', '$3', 600],
  ['eggs', {quantity: 12}, 'Eggs, dozen', '$3', 300],
  ['avocados', {quantity: 6}, 'Avocados, 4 ct', '$4', 800],
  ['apples', {quantity: 6}, 'Gala Apples, 3 lb bag', '$4', 400],
])(
  '%s %j as "%s" at %s costs %s',
  (text, fields, title, priceText, expectedCents) => {
    expect(
      calculateCents(createItem(text, fields), {
        deals: [createDeal('A', title, priceText)],
      }),
    ).toBe(expectedCents);
  },
);

test.each([
  ['spinach', 'Frozen Spinach, 10 oz', 'FRZ SPINACH', false],
  ['frozen spinach', 'Baby Spinach, 5 oz', 'BABY SPINACH', false],
  ['frozen spinach', 'Frozen Chopped Spinach', 'FRZ SPINACH', true],
  ['chicken breast', 'Frozen Chicken Breast, 3 lb', 'FRZ CHKN BRST', false],
  ['broccoli', 'Birds Eye Broccoli Florets', 'BIRDS EYE BROCCOLI', false],
  ['green beans', 'Green Beans, 14.5 oz can', 'CANNED GREEN BEANS', false],
  ['corn', 'Del Monte Corn, 15.25 oz', 'CORN 15.25OZ', false],
  ['milk (not skim)', 'Skim Milk', 'SKIM MILK', false],
  [
    '93% lean ground beef',
    'Ground Beef, 80% lean',
    '80% LEAN GRND BEEF',
    false,
  ],
  ['93% lean ground beef', 'Ground Beef, 93% lean', '93% LEAN GRND BEEF', true],
  ['almond milk', 'Unsweetened Almond Milk', 'UNSWT ALMOND MILK', true],
  ['pizza', 'Frozen Pepperoni Pizza', 'FRZ PIZZA', true],
  ['Chobani yogurt', 'Fage Greek Yogurt', 'FAGE GRK YOGURT', false],
  ['Chobani yogurt', 'Chobani Greek Yogurt', 'CHOBANI GRK YOGURT', true],
  ['Meadowbell yogurt', 'Yogurt, any flavor', 'GRK YOGURT', false],
  ['Tide', 'Tide Laundry Detergent', 'TIDE LAUNDRY DET', true],
  ['organic bananas', 'Bananas', 'BANANAS', false],
  ['whole milk', '2% Milk, 1 gal', '2% MILK', false],
  ['milk', 'Chocolate Milk', 'CHOC MILK', false],
  ['large eggs', 'Medium Eggs, dozen', 'MEDIUM EGGS', false],
  ['large eggs', 'Large Brown Eggs', 'LG EGGS', true],
  ['shredded cheddar', 'Cheddar Cheese Block', 'CHEDDAR BLOCK', false],
  ['chicken', 'Chicken Wings', 'CHICKEN WINGS', false],
  ['butter', 'Peanut Butter, 16 oz', 'PEANUT BUTTER', false],
])(
  '"%s" takes the price of "%s" and "%s": %s',
  (text, title, description, isMatch) => {
    const expectedCents = isMatch ? 300 : null;
    expect([
      calculateCents(createItem(text), {deals: [createDeal('A', title, '$3')]}),
      calculateCents(createItem(text), {
        purchasedLines: [createLine('A', description, 300)],
      }),
    ]).toEqual([expectedCents, expectedCents]);
  },
);

test('an ended sale and a special diet give way to the latest purchase', () => {
  expect(
    calculateCents(createItem('coffee'), {
      deals: [
        {...createDeal('A', 'Ground Coffee', '$1'), weekEnd: '2027-03-09'},
        createDeal('A', 'Decaf Coffee', '$2'),
      ],
      purchasedLines: [
        createLine('A', 'GROUND COFFEE', 799, {ageDays: [3]}),
        createLine('A', 'FOLGERS COFFEE', 599, {ageDays: [40]}),
      ],
    }),
  ).toBe(799);
});

describe('ranking', () => {
  test('a weighed item is compared at the weight last bought', () => {
    const plan = createPlan([createItem('bananas', {quantity: 6})], {
      deals: [createDeal('B', 'Bananas', '49¢/lb')],
      purchasedLines: [createLine('A', 'BANANAS', 138, {weightPounds: 2})],
    });
    expect(listRanking(plan)).toEqual([
      ['B', 98],
      ['A', 138],
    ]);
  });

  test('a larger package wins by unit price, for the smaller amount', () => {
    const plan = createPlan([createItem('rice')], {
      deals: [
        createDeal('A', 'White Rice, 2 lb', '$3'),
        createDeal('B', 'White Rice, 1 lb', '$2'),
        createDeal('B', 'White Rice, 10 lb', '$10'),
      ],
    });
    const {comparedAmount} = plan.comparison.items[0];
    expect(listRanking(plan)).toEqual([
      ['B', 200],
      ['A', 300],
    ]);
    expect(
      ['US', 'CA'].map(region => formatAmount(comparedAmount, region)),
    ).toEqual(['2 lb', '907 g']);
  });

  test.each([
    ['chicken breast', 'Chicken Breast', '$2.79/lb', 'CHICKEN BREAST', 584],
    ['avocados', 'Avocados, 4 ct', '$3.99', 'AVOCADO', 99],
    ['lemons', 'Lemons, 6 ct', '$3', 'LEMONS 2LB', 400],
  ])(
    '%s as "%s" at %s is not compared with "%s"',
    (text, title, priceText, description, cents) => {
      const {comparison} = createPlan([createItem(text)], {
        deals: [createDeal('A', title, priceText)],
        purchasedLines: [createLine('B', description, cents)],
      });
      expect(comparison.comparedCount).toBe(0);
      expect(comparison.totals.map(({purchases}) => purchases.length)).toEqual([
        1, 1,
      ]);
    },
  );

  test('a retailer with few prices is not ranked, and does not shrink the comparison', () => {
    const texts = ['milk', 'eggs', 'bread'];
    const deals = texts.flatMap(text => [
      createDeal('A', text, '$3'),
      createDeal('B', text, '$2'),
    ]);
    const plan = createPlan(
      texts.map(text => createItem(text)),
      {deals: [...deals, createDeal('C', 'milk', '$2')]},
      {retailerIds: ['D', 'C', 'A', 'B']},
    );
    expect(listRanking(plan)).toEqual([
      ['B', 600],
      ['A', 900],
      ['C', null],
      ['D', null],
    ]);
  });

  test.each([
    ['$7.99', undefined],
    ['$8', 300],
  ])(
    'with prices of $5 and %s, a split saves %s',
    (priceText, expectedCents) => {
      const deals = [
        createDeal('A', 'bacon', '$5'),
        createDeal('B', 'bacon', priceText),
        createDeal('A', 'coffee', priceText),
        createDeal('B', 'coffee', '$5'),
      ];
      expect(
        createPlan([createItem('bacon'), createItem('coffee')], {deals})
          .comparison.split?.savedCents,
      ).toBe(expectedCents);
    },
  );

  test("the estimate takes an item's own price, then its store, then the list's store", () => {
    const items = [
      createItem('milk', {priceCents: 410, quantity: 2}),
      createItem('eggs', {retailerId: 'C'}),
      createItem('bread'),
    ];
    const deals = items.flatMap(({text}) => [
      createDeal('A', text, '$2'),
      createDeal('B', text, '$3'),
      createDeal('C', text, '$4'),
    ]);
    const plan = createPlan(items, {deals}, {tripRetailerId: 'B'});
    expect(sumEstimates(items, plan).cents).toBe(820 + 400 + 300);
    expect(plan.comparison.items.map(({item}) => item.text)).toEqual([
      'milk',
      'bread',
    ]);
  });
});

describe('offers', () => {
  const offer = createOffer('Meadowbell Greek Yogurt, 32 oz or larger', 150, {
    terms: 'Any flavor. Excludes peach.',
    productBarcodes: ['00036000291452'],
  });
  const deals = [createDeal('A', 'Meadowbell Greek Yogurt, 32 oz', '$5')];
  const activate = fields => ({
    activationsByOfferId: {
      [offer.id]: {
        activatedAt: '2027-03-02T12:00:00Z',
        amountCents: 150,
        redeemedCount: 0,
        ...fields,
      },
    },
  });

  test.each([
    ['Meadowbell Greek Yogurt, 32 oz', 350],
    ['Meadowbell Vanilla Greek Yogurt, 48 oz', 350],
    ['Meadowbell Greek Yogurt, 5.3 oz', 500],
    ['Meadowbell Greek Yogurt', 500],
    ['Meadowbell Peach Greek Yogurt, 32 oz', 500],
    ['Greek Yogurt, 32 oz', 500],
    ['Chobani Greek Yogurt, 32 oz', 500],
  ])('"%s" at $5 costs %i', (title, expectedCents) => {
    expect(
      calculateCents(createItem('yogurt'), {
        offers: [offer],
        deals: [createDeal('A', title, '$5')],
      }),
    ).toBe(expectedCents);
  });

  test("a receipt line earns an offer by its barcode, and not by the item's name", () => {
    const prices = ['036000291452', null].map(itemCode =>
      calculateCents(createItem('yogurt'), {
        offers: [offer],
        purchasedLines: [createLine('A', 'GRK YOGURT', 500, {itemCode})],
      }),
    );
    expect(prices).toEqual([350, 500]);
  });

  test.each([
    ['of another retailer', {offers: [{...offer, retailerIds: ['B']}]}, 500],
    [
      'that has ended',
      {offers: [{...offer, endsAt: '2027-03-05T00:00:00.000Z'}]},
      500,
    ],
    [
      'of cash back in Canada',
      {offers: [{...offer, regions: ['CA']}], region: 'CA'},
      500,
    ],
    [
      'of a coupon in Canada',
      {offers: [{...offer, regions: ['CA'], cashBack: false}], region: 'CA'},
      350,
    ],
    ['activated in another region', {...activate(), region: 'CA'}, 500],
    ['at its limit', activate({redeemedCount: 1}), 500],
    [
      'with an undecided claim',
      {...activate(), pendingOfferIds: [offer.id]},
      500,
    ],
    ['activated at a higher amount', activate({amountCents: 200}), 300],
  ])('an offer %s', (_title, sources, expectedCents) => {
    expect(
      calculateCents(createItem('yogurt'), {
        offers: [offer],
        deals,
        ...sources,
      }),
    ).toBe(expectedCents);
  });

  test.each([
    [1, 150],
    [2, 150 + 100],
    [3, 200 + 150],
    [9, 200 + 150 + 100],
  ])(
    '%i units earn %i cents: each unit one offer, and each offer once',
    (quantity, expectedCents) => {
      const offers = [
        {...offer, maxPerUser: 5},
        createOffer('Meadowbell Yogurt', 100, {cashBack: false}),
        createOffer('Meadowbell Yogurt', 200, {minQuantity: 2}),
      ];
      expect(
        calculateCents(createItem('yogurt', {quantity}), {offers, deals}),
      ).toBe(500 * quantity - expectedCents);
    },
  );

  test('two items together earn a buy-2 offer, and no price falls below zero', () => {
    const sources = {
      offers: [
        createOffer('Barilla Pasta, any shape', 301, {
          category: 'pantry',
          minQuantity: 2,
        }),
      ],
      deals: [
        createDeal('A', 'Barilla Penne', '$1'),
        createDeal('A', 'Barilla Spaghetti', '$2'),
      ],
    };
    expect(calculateCents(createItem('penne'), sources)).toBe(100);
    expect(
      calculateCents([createItem('penne'), createItem('spaghetti')], sources),
    ).toBe(50);
  });
});
