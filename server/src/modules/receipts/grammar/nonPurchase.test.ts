import {printAmountRow as printRow} from '../../../../../dev/receipts/formats/receiptFormat';
import {parseRows} from './testing/parseRows';

const header = ['CORNER MARKET', '410 Orchard Road'];
const items = [printRow('YOGURT', 549), printRow('PIZZA', 799)];
const total = printRow('TOTAL', 1348);
const tender = printRow('VISA', 1348);
const dateRow = '03/07/24 14:22';

describe.each([
  ['*** REFUND ***', 'return'],
  ['MERCHANDISE RETURN', 'return'],
  ['R E T U R N', 'return'],
  ['TRAN TYPE: REFUND', 'return'],
  ['** VOID **', 'voided'],
  ['POST V0ID', 'voided'],
  ['This transaction has been cancelled', 'voided'],
  ['SUSPENDED TRANSACIION #4410', 'suspended'],
  ['SALE SUSPENDED - SEE CASHIER', 'suspended'],
  ['TRANSACTION SUSPENDED PLEASE SEE ATTENDANT', 'suspended'],
  ['NO PAYMENT WAS COLLECTED', 'unpaid'],
  ['*** UNPAID ***', 'unpaid'],
  ['TRAINING MODE', 'unpaid'],
  ['THIS IS NOT A RECEIPT', 'unpaid'],
])('the marker %j', (marker, nonPurchaseReason) => {
  test.each([
    ['above the items', [...header, marker, ...items, total, dateRow]],
    ['below the total', [...header, ...items, total, marker, dateRow]],
    [
      'in the last row',
      [...header, ...items, total, tender, dateRow, 'THANK YOU', marker],
    ],
  ])('counts %s', (_, rows) => {
    expect(parseRows(rows)).toMatchObject({
      isPurchase: false,
      nonPurchaseReason,
      totalCents: 1348,
    });
  });
});

test.each([
  [[tender, 'VISA DECLINED']],
  [['PLEASE PAY AT REGISTER']],
  [['PAYMENT DUE AT PICKUP']],
  [[printRow('BALANCE DUE', 1348)]],
  [[printRow('AMOUNT PAID', 0)]],
  [[printRow('GIFT CARD', 500), printRow('BALANCE DUE', 848)]],
])('reads a sale that ends with %j as unpaid', rows => {
  expect(
    parseRows([...header, ...items, total, ...rows, dateRow]).nonPurchaseReason,
  ).toBe('unpaid');
});

test.each([
  [[]],
  [['DEBIT DECLINED', tender]],
  [[tender, 'REFUND TO ORIGINAL TENDER', 'POINTS ARE LOST IF SALE IS VOIDED']],
  [[tender, 'VOIDS: 1', printRow('VOID TOTAL', 200)]],
  [[tender, 'PAYMENT DECLINED', 'NETWORK ID 0071 APPR CODE 297664']],
  [[printRow('BALANCE DUE', 1348), printRow('STORE WALLET', 1348), dateRow]],
  [
    [
      printRow('EBT', 500),
      printRow('BALANCE DUE', 848),
      printRow('CASH', 848),
      dateRow,
    ],
  ],
  [[tender, printRow('BALANCE DUE', 0), dateRow]],
  [[tender, 'RETURN POLICY', 'RETURN BY 04/06/27', 'NO REFUNDS']],
  [[tender, '*** RETURNS ***', 'RETURNS & EXCHANGES', 'RETURN THIS RECEIPT']],
  [[tender, 'KEEP THIS RECEIPT FOR A FULL', 'REFUND']],
  [[tender, 'RECEIPT REQUIRED WITHIN 30 DAYS TO GET CASH', 'REFUND.']],
  [[tender, 'VOID IF COPIED', 'VOID WHERE PROHIBITED', 'CANCEL ANYTIME']],
  [[tender, 'Sold: 2 Returned: 0', printRow('REFUND', 0), 'RETURN VALUE 5.49']],
  [['SUSPENDED', 'TRANSACTION RESUMED', tender]],
])('reads a sale that ends with %j as a purchase', rows => {
  expect(parseRows([...header, ...items, total, ...rows]).isPurchase).toBe(
    true,
  );
});

test.each([
  [[printRow('SOAP', 200), '** VOID **', printRow('SOAP', 200, '-'), ...items]],
  [[...items, printRow('SOAP', 200), printRow('VOID', 200, '-')]],
  [['RETURN', printRow('SOAP', 200, '-'), printRow('SHAMPOO', 200), ...items]],
])('reads a sale with one reversed line as a purchase', rows => {
  expect(parseRows([...header, ...rows, total, tender])).toMatchObject({
    isPurchase: true,
    isReconciled: true,
  });
});

test('reads an unmarked return by its signs, with positive amounts', () => {
  expect(
    parseRows([
      printRow('YOGURT', '-5.49'),
      printRow('PIZZA', '-7.99'),
      printRow('TAX', '-0.52'),
      printRow('TOTAL', '-14.00'),
    ]),
  ).toMatchObject({
    nonPurchaseReason: 'return',
    totalCents: 1400,
    isReconciled: true,
    lines: [{amountCents: 549}, {amountCents: 799}],
  });
});
