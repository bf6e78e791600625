import {parse} from 'csv-parse/sync';
import {
  activateTestOffers,
  createTestOffer,
  createTestRetailer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {submitTestReceipt} from '../receipts/testing/submitTestReceipt';
import {decideTestReceipt} from '../reviews/testing/decideTestReceipt';

const MARCH = {startDate: '2031-03-01', endDate: '2031-03-31'};

let server, admin, shoppers, retailers, yogurt;

async function setTime(instant) {
  await server.setTime(instant);
  admin = await createTestUser(server, {role: 'admin'});
}

const updateRow = (table, {id}, changes) =>
  server.database
    .updateTable(table)
    .set(changes)
    .where('id', '=', id)
    .execute();

async function redeemOffer(shopper, offer, retailer) {
  const {id} = await submitTestReceipt(server, shopper, {
    offers: [offer],
    retailerId: retailer.id,
  });
  await decideTestReceipt(server, admin, id);
}

beforeAll(async () => {
  server = await startTestServer();
  await setTime('2031-03-28T12:00:00Z');
  shoppers = [
    await createTestUser(server),
    await createTestUser(server),
    await createTestUser(server),
  ];
  retailers = [
    await createTestRetailer(server, {name: 'North'}),
    await createTestRetailer(server, {name: 'South'}),
  ];
  const retailerIds = retailers.map(({id}) => id);
  yogurt = await createTestOffer(server, {
    retailerIds,
    title: '=Yogurt',
    brand: 'Acme',
  });
  const milk = await createTestOffer(server, {
    retailerIds,
    title: 'Milk',
    brand: 'ACME',
    amountCents: 40,
  });
  const eggs = await createTestOffer(server, {
    retailerIds,
    title: 'Eggs',
    brand: null,
    amountCents: 25,
  });

  await activateTestOffers(server, shoppers[1], [yogurt]);
  await activateTestOffers(server, shoppers[2], [milk]);
  await redeemOffer(shoppers[0], yogurt, retailers[0]);
  await redeemOffer(shoppers[0], milk, retailers[0]);
  await redeemOffer(shoppers[1], eggs, retailers[1]);
  await updateRow('offers', yogurt, {
    brand: 'Zenith',
    amountCents: 100,
    editedAt: server.clock.now(),
  });
  await setTime('2031-03-29T12:00:00Z');
  await redeemOffer(shoppers[1], yogurt, retailers[1]);
  await redeemOffer(shoppers[2], yogurt, retailers[1]);
});
afterAll(() => server.stop());

const getReport = query =>
  admin.api.reports.getBrandReport({query: {...MARCH, ...query}});

test('a credit belongs to the brand of the version that its shopper activated', async () => {
  expect((await getReport({})).rows).toMatchObject([
    {
      brand: expect.stringMatching(/^acme$/i),
      activationCount: 4,
      redemptionCount: 3,
      costCents: 340,
    },
    {brand: 'Zenith', activationCount: 1, redemptionCount: 1, costCents: 100},
    {brand: '', activationCount: 1, redemptionCount: 1, costCents: 25},
  ]);
  expect((await admin.api.reports.getOptions()).brands).toHaveLength(3);
});

test.each([
  ['offer', 'offerTitle', ['=Yogurt', '=Yogurt', 'Milk', 'Eggs'], 6],
  ['retailer', 'retailerName', ['South', 'North'], null],
  ['day', 'periodId', ['2031-03-28', '2031-03-29'], 6],
  ['month', 'periodId', ['2031-03'], 6],
])(
  'grouping by %s keeps the total',
  async (groupBy, field, expectedValues, activationCount) => {
    const {rows, total} = await getReport({groupBy});
    expect(rows.map(row => row[field])).toEqual(expectedValues);
    expect(total).toMatchObject({
      activationCount,
      redemptionCount: 5,
      costCents: 465,
    });
    const file = await admin.api.reports.downloadBrandReport({
      query: {...MARCH, groupBy},
    });
    expect(
      parse(Buffer.from(file), {bom: true, columns: true}).map(row =>
        Math.round(row['Cost (USD)'] * 100),
      ),
    ).toEqual(rows.map(({costCents}) => costCents));
  },
);

test('each filter restricts the figures', async () => {
  for (const [query, costCents] of [
    [{brand: 'acme'}, 340],
    [{brand: ''}, 25],
    [{offerId: yogurt.id}, 400],
    [{retailerId: retailers[0].id}, 190],
    [{brand: 'Acme', retailerId: retailers[1].id}, 150],
    [{endDate: '2031-03-28'}, 215],
  ]) {
    expect([query, (await getReport(query)).total.costCents]).toEqual([
      query,
      costCents,
    ]);
  }
});

test('a statement names no shopper, and stays the same after edits, a reversal and account deletions', async () => {
  const query = {brand: 'Acme', month: '2031-03'};
  const downloadStatement = async () =>
    Buffer.from(
      await admin.api.reports.downloadBrandStatement({query}),
    ).toString();
  expect((await admin.api.reports.getBrandStatement({query})).isFinal).toBe(
    false,
  );
  await setTime('2031-04-01T00:00:01Z');
  const statement = await admin.api.reports.getBrandStatement({query});
  const file = await downloadStatement();
  expect(statement.isFinal).toBe(true);
  expect(
    parse(file, {bom: true, columns: true}).map(row => [
      row.Offer,
      row.Retailer,
      row.Activations,
      row['Cost (USD)'],
    ]),
  ).toEqual(
    expect.arrayContaining([
      ["'=Yogurt", '', '2', '0.00'],
      ["'=Yogurt", 'North', '0', '1.50'],
      ['Milk', 'North', '0', '0.40'],
    ]),
  );
  expect(file + JSON.stringify(statement)).not.toMatch(
    new RegExp(['@', ...shoppers.map(({id}) => id)].join('|')),
  );

  const {entries} = await shoppers[0].api.rewards.listEntries({query: {}});
  await admin.api.corrections.reverseCredit({
    params: {entryId: entries[0].id},
    body: {reason: 'Returned'},
  });
  await updateRow('offers', yogurt, {title: 'Kefir', brand: 'Other'});
  await updateRow('retailers', retailers[0], {name: 'Renamed'});
  for (const {api} of shoppers) {
    await api.accounts.deleteAccount();
  }

  expect(await downloadStatement()).toBe(file);
  expect(
    (
      await admin.api.reports.getBrandStatement({
        query: {...query, month: '2031-04'},
      })
    ).rows,
  ).toMatchObject([
    {
      offerTitle: 'Milk',
      retailerName: 'North',
      reversalCount: 1,
      costCents: -40,
    },
  ]);
});
