import {RECEIPT_PAGE_SIZE} from '@cartpenny/domain';
import {
  createTestRetailer,
  createTestUser,
  startTestServer,
} from '../../../../../dev/testing';
import {updateReceipt} from '../receiptRepository';
import {createTestLine} from '../testing/submitTestReceipt';
import {insertTestPurchase} from './testing/insertTestPurchase';

let server, user;

beforeAll(async () => {
  server = await startTestServer();
  user = await createTestUser(server);
  const joes = await createTestRetailer(server, {name: "Grocer Joe's"});
  const harvest = await createTestRetailer(server, {name: 'Harvest Lane'});
  for (const [retailer, purchaseDate, totalCents, status, descriptions] of [
    [joes, '2022-05-01', 5420, 'approved', ['GRK YGRT', 'WHOLE MILK']],
    [
      harvest,
      '2026-11-02',
      5499,
      'rejected',
      ['WHOLE WHEAT BREAD', 'SKIM MILK', 'SHRP CHEDDAR'],
    ],
    [
      harvest,
      '2026-12-03',
      1205,
      'spending_only',
      ['BNLS CHKN BRST', 'Crème fraîche', 'STRAWBERRY YOGURT'],
    ],
  ]) {
    await insertTestPurchase(
      server,
      user,
      {retailerId: retailer.id, purchaseDate, totalCents, status},
      descriptions.map((description, index) => ({
        description,
        amountCents: index === 2 ? 389 : 100,
      })),
    );
  }
  await insertTestPurchase(server, await createTestUser(server), {}, [
    {description: 'GRK YGRT'},
  ]);
});
afterAll(() => server.stop());

const searchReceipts = (query, {api} = user) =>
  api.receipts.searchReceipts({query});

test.each([
  [{text: 'yogurt'}, [1205, 5420]],
  [{text: ' Greek  YOG'}, [5420]],
  [{text: 'ygrt'}, [5420]],
  [{text: 'chicken breasts'}, [1205]],
  [{text: 'cheese'}, [5499]],
  [{text: 'creme fraiche'}, [1205]],
  [{text: 'whole milk'}, [5420]],
  [{text: 'joe’s'}, [5420]],
  [{text: 'milk at harv'}, [5499]],
  [{text: '$54.20'}, [5420]],
  [{text: '54,2'}, [5420]],
  [{text: '54'}, [5499, 5420]],
  [{text: '3.89'}, [1205, 5499]],
  [{text: 'milk%_\\x'}, []],
  [{text: '牛乳'}, []],
  [{status: 'earned'}, [5420]],
  [{month: '2026-11', text: 'milk'}, [5499]],
])('%j finds the totals %j', async (query, expectedTotals) => {
  expect(
    (await searchReceipts(query)).receipts.map(({totalCents}) => totalCents),
  ).toEqual(expectedTotals);
});

test('a result names its matching line and every month that has a receipt', async () => {
  expect(await searchReceipts({text: 'skim'})).toMatchObject({
    receipts: [{matchedLine: 'SKIM MILK'}],
    months: ['2026-12', '2026-11', '2022-05'],
  });
});

test("pages hold each match once, and follow a reviewer's correction of a line", async () => {
  const shopper = await createTestUser(server);
  const receipts = await Promise.all(
    Array.from({length: RECEIPT_PAGE_SIZE + 1}, () =>
      insertTestPurchase(server, shopper, {}, [{}]),
    ),
  );
  const [firstPage] = await Promise.all(
    [1, 2, 3].map(() => searchReceipts({text: 'banana'}, shopper)),
  );
  const lastPage = await searchReceipts(
    {text: 'banana', cursor: firstPage.nextCursor},
    shopper,
  );
  expect(
    [...firstPage.receipts, ...lastPage.receipts].map(({id}) => id).sort(),
  ).toEqual(receipts.map(({id}) => id).sort());

  await updateReceipt(server.database, receipts[0].id, {
    lines: JSON.stringify([createTestLine({description: 'LEMONS'})]),
  });
  expect(
    (await searchReceipts({text: 'lemon'}, shopper)).receipts,
  ).toMatchObject([{id: receipts[0].id}]);
});
