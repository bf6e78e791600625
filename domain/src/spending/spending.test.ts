import {sum} from 'es-toolkit/math/sum';
import fc from 'fast-check';
import {allocateTotal, getReceiptCharges} from './allocateTotal';
import {getLineCategory, listCategoryKeys} from './categories';
import {
  calculateGroceryBudgetUsage,
  groceryBudgetFormSchema,
} from './groceryBudget';
import {identifyProduct} from './lineProduct';

test('the parts of any total are whole, not negative, at most the price paid, and add up to it', () => {
  const cents = fc.oneof(fc.nat(2000), fc.nat(10_000_000));
  fc.assert(
    fc.property(
      cents,
      fc.array(cents, {maxLength: 40}),
      fc.record({taxAndFeeCents: cents, basketDiscountCents: cents}),
      (totalCents, paidCents, charges) => {
        const {lineCents, taxAndFeeCents, unreadCents} = allocateTotal(
          totalCents,
          paidCents,
          charges,
        );
        const parts = [...lineCents, taxAndFeeCents, unreadCents];
        expect(sum(parts)).toBe(totalCents);
        expect(parts.every(part => Number.isInteger(part) && part >= 0)).toBe(
          true,
        );
        expect(
          lineCents.every((share, index) => share <= paidCents[index]),
        ).toBe(true);
      },
    ),
    {seed: 20, numRuns: 500},
  );
});

test.each([
  ['lines that add up keep their prices', 1080, [300, 700], 0, [300, 700], 0],
  ['a basket discount is shared', 980, [300, 700], 100, [270, 630], 0],
  ['a missed line is unread', 1080, [300], 0, [300], 700],
  ['a price above the total is unread', 1080, [300, 70_000], 0, [300, 0], 700],
])(
  '%s',
  (
    _title,
    totalCents,
    paidCents,
    basketDiscountCents,
    lineCents,
    unreadCents,
  ) => {
    expect(
      allocateTotal(totalCents, paidCents, {
        taxAndFeeCents: 80,
        basketDiscountCents,
      }),
    ).toEqual({lineCents, taxAndFeeCents: 80, unreadCents});
  },
);

test('the net adjustment of an earlier release is tax or a discount', () => {
  expect(getReceiptCharges({adjustmentCents: 80, lines: []})).toEqual({
    taxAndFeeCents: 80,
    basketDiscountCents: 0,
    savingsCents: 0,
  });
  expect(getReceiptCharges({adjustmentCents: -50, lines: []})).toEqual({
    taxAndFeeCents: 0,
    basketDiscountCents: 50,
    savingsCents: 50,
  });
});

test.each([
  ['GRK YGRT', 'dairy'],
  ['BNLS CHKN BRST', 'meat'],
  ['BANANAS', 'produce'],
  ['FRZ BROCCOLI', 'frozen'],
  ['CHEERIOS', 'breakfast'],
  ['BOTTLE DEPOSIT', 'other'],
  ['', 'other'],
])('"%s" is in the category %s', (description, expectedAisleId) => {
  expect(identifyProduct(description).aisleId).toBe(expectedAisleId);
});

test('a moved product stays moved under another spelling or reading, and no other product moves', () => {
  const createLine = description => ({
    description,
    ...identifyProduct(description),
  });
  const movedLine = createLine('GRK YGRT');
  const categories = new Map(
    listCategoryKeys(movedLine).map(key => [key, 'snacks']),
  );
  expect(
    [
      createLine('Greek Yogurt 32 oz'),
      {...movedLine, productKey: 'other'},
      createLine('VANILLA YOGURT'),
    ].map(line => getLineCategory(line, categories).id),
  ).toEqual(['snacks', 'snacks', 'dairy']);
});

test.each([
  [-500, 0, 'normal'],
  [27_999, 69, 'normal'],
  [28_000, 70, 'warning'],
  [35_999, 89, 'warning'],
  [36_000, 90, 'critical'],
  [50_000, 125, 'critical'],
])(
  '%d cents of a $400 budget is %d%% and %s',
  (spentCents, usedPercent, level) => {
    expect(calculateGroceryBudgetUsage(40_000, spentCents)).toMatchObject({
      usedPercent,
      level,
    });
  },
);

test('a typed budget is an amount, none or an error', () => {
  expect(
    ['$1,200', '', '0', '-5'].map(
      amount => groceryBudgetFormSchema.safeParse({amount}).data?.budgetCents,
    ),
  ).toEqual([120_000, null, null, undefined]);
});
