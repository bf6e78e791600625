import {identifyProduct, listSpendingParts} from '@cartpenny/domain';
import {parse} from 'csv-parse/sync';
import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {
  createTestRetailer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {createPreferenceEdit} from '../preferences/testing/createPreferenceEdit';
import {insertTestPurchase} from '../receipts/history/testing/insertTestPurchase';

let server, user, retailers;

beforeAll(async () => {
  server = await startTestServer();
  await server.setTime('2027-09-10T12:00:00Z');
  retailers = [
    await createTestRetailer(server),
    await createTestRetailer(server),
  ];
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createTestUser(server);
});

const addPurchase = (...values) => insertTestPurchase(server, user, ...values);
const listParts = async () =>
  listSpendingParts(
    await user.api.spending.getMonthDetails({query: {month: '2027-09'}}),
    new Map(),
  );
const downloadRows = async routeName => {
  const response = await fetch(user.api.spending[routeName].getUrl({}), {
    headers: {authorization: `Bearer ${user.token}`},
  });
  return parse(await response.text(), {columns: true, bom: true});
};

test("categories, tax and fees and the unread part add up to the month's total, as does the export", async () => {
  const receiptArbitrary = fc.tuple(
    fc.record({
      retailerId: fc.constantFrom(null, ...retailers.map(({id}) => id)),
      totalCents: fc.oneof(fc.constantFrom(null, 0, 2443), fc.nat(9000)),
      isReturn: fc.constantFrom(null, false, true),
      status: fc.constantFrom('rejected', 'spending_only'),
    }),
    fc.array(
      fc.record({
        description: fc.constantFrom('GRK YGRT', 'BANANAS', 'ZXQ', ''),
        amountCents: fc.nat(3000),
        discountCents: fc.nat(300),
      }),
    ),
    fc.record(
      {
        adjustmentCents: fc.integer({min: -900, max: 900}),
        adjustments: fc.array(
          fc.record({
            amountCents: fc.integer({min: -900, max: 900}),
            isApplied: fc.boolean(),
          }),
        ),
      },
      {requiredKeys: ['adjustmentCents']},
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(receiptArbitrary, {minLength: 3}),
      async receipts => {
        user = await createTestUser(server);
        await Promise.all(receipts.map(values => addPurchase(...values)));
        const expectedCents = sumBy(
          (await user.api.receipts.getSpending()).months,
          month => month.totalCents,
        );
        expect(sumBy(await listParts(), part => part.amountCents)).toBe(
          expectedCents,
        );
        expect(
          sumBy(await downloadRows('downloadReceipts'), row =>
            Math.round(100 * row['Counted in spending']),
          ),
        ).toBe(expectedCents);
      },
    ),
    {seed: 20, numRuns: 15},
  );
});

test('a line counts at its price after discounts, and a return is subtracted from its category', async () => {
  await addPurchase(
    {totalCents: 1500},
    [
      {description: 'GRK YGRT', amountCents: 600, discountCents: 100},
      {amountCents: 800},
    ],
    {
      adjustments: [
        {amountCents: -100, isApplied: true},
        {amountCents: 50, isApplied: true},
        {amountCents: -400, isApplied: false},
      ],
    },
  );
  await addPurchase({totalCents: 200, isReturn: true}, [{amountCents: 200}]);
  expect(
    (await listParts()).map(({id, amountCents}) => [id, amountCents]),
  ).toEqual([
    ['produce', 600],
    ['dairy', 500],
    ['taxAndFees', 50],
    ['unread', 150],
  ]);
});

test('a price history joins spellings and barcodes across stores, and omits other sizes and varieties', async () => {
  await addPurchase({retailerId: retailers[0].id, purchaseDate: '2027-08-01'}, [
    {description: 'GRK YGRT 32OZ', amountCents: 600, discountCents: 100},
    {description: 'GRK YGRT 6OZ'},
    {description: 'VANILLA YOGURT'},
  ]);
  await addPurchase({retailerId: retailers[1].id}, [
    {description: 'Greek Yogurt', amountCents: 1100, quantity: 2},
    {description: 'DAIRY', itemCode: '03600029145', amountCents: 520},
  ]);
  const {purchases} = await user.api.spending.getPriceHistory({
    query: {description: 'GRK YGRT 32OZ', itemCode: '036000291452'},
  });
  expect(purchases).toMatchObject([
    {retailerName: retailers[1].name, paidCents: 1100, quantity: 2},
    {paidCents: 520},
    {retailerName: retailers[0].name, paidCents: 500},
  ]);
});

test('the line export has receipts of any age, a moved category, and no formula', async () => {
  await addPurchase({purchaseDate: '2022-01-05', totalCents: 700}, [
    {amountCents: 200, weight: {value: 1, unit: 'kg'}},
    {description: '=1+1', amountCents: 500},
  ]);
  await user.api.preferences.applyOperations({
    body: {
      operations: [
        createPreferenceEdit({
          name: 'productCategories',
          key: identifyProduct('BANANAS').productKey,
          value: 'baby',
        }),
      ],
    },
  });
  expect(await downloadRows('downloadLines')).toMatchObject([
    {
      Date: '2022-01-05',
      Item: 'BANANAS',
      Category: 'Baby',
      'Weight (lb)': '2.2046',
      Paid: '2.00',
    },
    {Item: "'=1+1", 'Counted in spending': '5.00'},
  ]);
});
