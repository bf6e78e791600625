import {getPaidCents} from '@cartpenny/domain';
import {printAmountRow as printRow} from '../../../../../dev/receipts/formats/receiptFormat';
import {parseRows} from './testing/parseRows';

const coffee = printRow('551203 GROUND COFFEE', 899);
const milk = printRow('770412 MILK', 300);

test.each([
  [
    'the line above it',
    [coffee, printRow('Promotion', '-3.00'), milk],
    899,
    [599, 300],
  ],
  [
    'a line whose item number it prints',
    [coffee, milk, printRow('0000229383 /551203', 200, '-')],
    999,
    [699, 300],
  ],
  [
    'a line that it names',
    [coffee, milk, printRow('INST SV GROUND COF', 200, '-')],
    999,
    [699, 300],
  ],
  [
    'repeats of a line that it exceeds',
    [milk, milk, printRow('COUPON', 400, '-')],
    200,
    [200, 0],
  ],
  [
    'the line above it, if unsigned but deducted',
    [coffee, printRow('CARD SAVINGS', 100), milk],
    1099,
    [799, 300],
  ],
  [
    'no line, if it is already in the price',
    [coffee, printRow('CARD SAVINGS', 100, '-'), milk],
    1199,
    [899, 300],
  ],
  [
    'no line, if it is for the order',
    [coffee, milk, printRow('BASKET COUPON', 100, '-')],
    1099,
    [899, 300],
  ],
  [
    'no line, below a heading',
    [coffee, milk, 'COUPONS', printRow('Vendor Coupon', 100, '-')],
    1099,
    [899, 300],
  ],
])('gives a discount to %s', (_, rows, totalCents, expectedPaidCents) => {
  const {lines, isReconciled} = parseRows([
    ...rows,
    printRow('TOTAL', totalCents),
  ]);
  expect(isReconciled).toBe(true);
  expect(lines.map(getPaidCents)).toEqual(expectedPaidCents);
});

test('lists the adjustment rows and whether each was applied', () => {
  expect(
    parseRows([
      coffee,
      '  CARD SAVINGS 1.00',
      printRow('Promotion', '-3.00'),
      printRow('BAG FEE', 10),
      printRow('TAX', 41),
      printRow('TOTAL', 650),
    ]).adjustments,
  ).toMatchObject([
    {kind: 'discount', amountCents: -100, isApplied: false},
    {
      kind: 'discount',
      text: 'Promotion -3.00',
      amountCents: -300,
      isApplied: true,
    },
    {kind: 'fee', amountCents: 10, isApplied: true},
    {kind: 'tax', amountCents: 41, isApplied: true, region: {imageIndex: 0}},
  ]);
});

test.each([
  [[printRow('Card Savings', 100), printRow('Total Savings', 250)], 250],
  [['YOU SAVED', '$1.06'], 106],
  [['You saved $2.10 today!'], 210],
  [['Annual Card Savings $164.94'], null],
  [['TOTAL SAVINGS COULD BE $1.00'], null],
])('reads the savings in %j as %s', (rows, expectedCents) => {
  expect(
    parseRows([milk, printRow('TOTAL', 300), printRow('CASH', 300), ...rows])
      .savingsCents,
  ).toBe(expectedCents);
});

test('gives a discount below all items to the product that it names, also on the row above its amount', () => {
  const {lines} = parseRows([
    printRow('TOWELS', 1998),
    printRow('WATER', 398),
    printRow('FIGS', 447),
    'V INST SV  TOWELS',
    printRow('   2 @ 3.00-', '6.00-'),
    printRow('V INST SV  WATER', '0.50-'),
    printRow('TOTAL', 2193),
  ]);
  expect(lines.map(line => line.discountCents)).toEqual([600, 50, undefined]);
});
