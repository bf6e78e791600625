import {
  CLEARING_PERIOD_MS,
  MINUTE_MS,
  RECEIPT_PAGE_SIZE,
} from '@cartpenny/domain';
import fc from 'fast-check';
import {
  createTestCredit,
  createTestRetailer,
  createTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../dev/testing';
import {insertReceipt} from './receiptRepository';
import {createTestLine} from './testing/submitTestReceipt';

let server: TestServer;
let retailerIds: string[];
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  await server.setTime('2027-09-10T12:00:00Z');
  retailerIds = [
    (await createTestRetailer(server)).id,
    (await createTestRetailer(server)).id,
  ];
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createTestUser(server);
});

const addReceipt = async (overrides = {}) =>
  (await insertReceipt(server.database, {
    userId: user.id,
    imageKeys: [],
    retailerId: retailerIds[0],
    purchaseDate: '2027-09-01',
    timeZone: 'UTC',
    status: 'spending_only',
    submittedAt: '2027-09-02T00:00:00Z',
    ...overrides,
  }))!;
const getReceipt = (receiptId: string) =>
  user.api.receipts.getReceipt({params: {receiptId}});

test('pages list each receipt once, also with equal submission times', async () => {
  const receipts = await Promise.all(
    Array.from({length: 2 * RECEIPT_PAGE_SIZE}, () => addReceipt()),
  );
  const firstPage = await user.api.receipts.listReceipts({query: {}});
  const lastPage = await user.api.receipts.listReceipts({
    query: {cursor: firstPage.nextCursor!},
  });

  expect(lastPage.nextCursor).toBeNull();
  expect(
    [...firstPage.receipts, ...lastPage.receipts].map(({id}) => id).sort(),
  ).toEqual(receipts.map(({id}) => id).sort());
});

test('an expired review lease reads as submitted', async () => {
  const {id} = await addReceipt({
    status: 'in_review',
    reviewerId: user.id,
    leaseExpiresAt: new Date(server.clock.now().getTime() + MINUTE_MS),
  });
  expect((await getReceipt(id)).status).toBe('in_review');
  await server.advanceClock(MINUTE_MS);
  expect((await getReceipt(id)).status).toBe('submitted');
});

test('a credited claim has its amount and clearing time, and counts in spending', async () => {
  const receipt = await getReceipt(
    await createTestCredit(server, user, 175, 'pending'),
  );
  expect(receipt.claims).toMatchObject([
    {
      result: 'credited',
      amountCents: 175,
      availableAt: new Date(
        Date.parse(receipt.decidedAt!) + CLEARING_PERIOD_MS,
      ).toISOString(),
    },
  ]);
  expect((await user.api.receipts.getSpending()).months).toMatchObject([
    {cashBackCents: 175},
  ]);
});

test('spending counts each distinct purchase once, whatever its review result', async () => {
  const receiptArbitrary = fc.record({
    retailerId: fc.constantFrom(null, ...retailerIds),
    purchaseDate: fc.constantFrom('2027-08-31', '2027-09-01'),
    totalCents: fc.constantFrom(null, 1000, 2501),
    status: fc.constantFrom('submitted', 'rejected', 'spending_only'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(receiptArbitrary, {minLength: 5, maxLength: 12}),
      async receipts => {
        user = await createTestUser(server);
        await Promise.all(receipts.map(receipt => addReceipt(receipt)));
        const {months} = await user.api.receipts.getSpending();

        for (const month of ['2027-08', '2027-09']) {
          const expectedTotals = [1000, 2501].flatMap(totalCents => {
            const ids = receipts
              .filter(
                receipt =>
                  receipt.purchaseDate.startsWith(month) &&
                  receipt.totalCents === totalCents,
              )
              .map(({retailerId}) => retailerId);
            return Array(
              new Set(ids.filter(Boolean)).size || Math.sign(ids.length),
            ).fill(totalCents);
          });
          const page = await user.api.receipts.listReceipts({
            query: {spendingMonth: month},
          });
          expect(
            page.receipts.map(({totalCents}) => totalCents).sort(),
          ).toEqual(expectedTotals);
          expect(
            months.find(spending => spending.month === month)?.totalCents ?? 0,
          ).toBe(
            expectedTotals.reduce((sum, totalCents) => sum + totalCents, 0),
          );
        }
      },
    ),
    {seed: 1, numRuns: 15},
  );
});

test('purchased lines hold the latest unit price of each product at each retailer', async () => {
  const addPurchase = (
    purchaseDate: string,
    retailerIndex: number,
    line: object,
  ) =>
    addReceipt({
      purchaseDate,
      retailerId: retailerIds[retailerIndex],
      lines: JSON.stringify([createTestLine(line)]),
    });
  await addPurchase('2026-09-01', 0, {description: 'OLD'});
  await addPurchase('2027-08-01', 0, {amountCents: 100});
  await addPurchase('2027-08-15', 1, {amountCents: 120, itemCode: '4011'});
  await addPurchase('2027-09-01', 0, {amountCents: 500, quantity: 3});

  expect((await user.api.receipts.listPurchasedLines()).lines).toMatchObject([
    {
      description: 'BANANAS',
      unitCents: 167,
      retailerId: retailerIds[0],
      purchaseDate: '2027-09-01',
    },
    {itemCode: '4011', unitCents: 120, retailerId: retailerIds[1]},
  ]);
});
