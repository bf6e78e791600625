import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {
  activateTestOffers,
  createTestRetailer,
  createTestUser,
  startTestServer,
  waitUntil,
} from '../../../../../dev/testing';
import {submitTestReceipt} from '../../receipts/testing/submitTestReceipt';
import {importTestFile} from '../testing/importTestFile';

let server, admin, shopper;

beforeAll(async () => {
  server = await startTestServer();
  await server.setTime('2027-03-10T15:00:00Z');
  admin = await createTestUser(server, {role: 'admin'});
});
beforeEach(async () => {
  shopper = await createTestUser(server);
});
afterAll(() => server.stop());

const getOffers = offers =>
  Promise.all(offers.map(({id}) => admin.api.catalog.getOffer({params: {id}})));

const waitForBlockedQueries = queryCount =>
  waitUntil(async () => {
    const {rows} = await sql`
      select from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and wait_event_type = 'Lock'`.execute(
      server.database,
    );
    return rows.length >= queryCount;
  });

/**
 * Imports two $1 offers, in the order of their ids, with `limitColumn` set to `limit`. `withImportPaused` imports them
 * again in the opposite order, and calls `action` when only the second is written. The first also gets a new key.
 */
async function createOffers(limitColumn, limit) {
  const {id: retailerId, name} = await createTestRetailer(server, {
    name: `Market ${randomUUID()}`,
  });
  const importOffers = (rows, rowLimit, terms) =>
    importTestFile(
      server,
      'offers',
      [
        `id,title,category,amount,retailers,start_date,end_date,${limitColumn},terms`,
        ...rows.map(
          ({externalId = randomUUID(), title}) =>
            `${externalId},${title},Pantry,1.00,${name},2027-03-01,2027-03-31,${rowLimit},${terms}`,
        ),
      ].join('\n'),
      {choices: {byKind: {duplicate: 'update'}}},
    );
  await importOffers(
    [{title: 'Rolled Oats'}, {title: 'Green Tea'}],
    limit,
    'Old',
  );
  const offers = await server.database
    .selectFrom('offers')
    .selectAll()
    .where(sql`${retailerId} = any(retailer_ids)`)
    .orderBy('id')
    .execute();

  async function withImportPaused(newLimit, action) {
    let importResult;
    await server.database.transaction().execute(async transaction => {
      // An import writes this table after each batch of offers, and a row with a new id is in a later batch.
      await sql`lock table offer_receipt_identifiers in share mode`.execute(
        transaction,
      );
      importResult = importOffers(
        [offers[1], {title: offers[0].title}],
        newLimit,
        'New',
      );
      await waitForBlockedQueries(1);
      await action();
    });
    expect(await importResult).toMatchObject({updatedCount: 2, errorCount: 0});
  }

  /** Lets the import continue once `sendRequest` waits for it. */
  async function sendDuringImport(newLimit, sendRequest) {
    let requestError;
    await withImportPaused(newLimit, async () => {
      requestError = sendRequest().then(
        () => null,
        error => error,
      );
      await waitForBlockedQueries(2);
    });
    expect(await requestError).toBeNull();
  }
  return {offers, withImportPaused, sendDuringImport};
}

const countFullOffers = async offers =>
  (
    await sql`select from offers where is_full and id = any(${offers.map(({id}) => id)})`.execute(
      server.database,
    )
  ).rows.length;

test.each([
  ['keeps', 1, 2],
  ['raises', 2, 0],
])(
  'an import that %s the caps and the activations that reach them both succeed',
  async (_verb, newCap, expectedFullCount) => {
    const {offers, sendDuringImport} = await createOffers('max_activations', 1);
    await sendDuringImport(newCap, () =>
      activateTestOffers(server, shopper, offers),
    );
    const expectedOffer = {activationCount: 1, terms: 'New'};
    expect(await getOffers(offers)).toMatchObject([
      expectedOffer,
      expectedOffer,
    ]);
    expect(await countFullOffers(offers)).toBe(expectedFullCount);
  },
);

test.each([
  ['keeps', 1, 'ended'],
  ['raises', 5, 'live'],
])(
  'an import that %s the budgets and the receipt that uses them up both succeed',
  async (_verb, newBudget, phase) => {
    const {offers, sendDuringImport} = await createOffers('budget', 1);
    await activateTestOffers(server, shopper, offers);
    await sendDuringImport(newBudget, () =>
      submitTestReceipt(server, shopper, {offers}),
    );
    const expectedOffer = {phase, inReviewCents: 100, terms: 'New'};
    expect(await getOffers(offers)).toMatchObject([
      expectedOffer,
      expectedOffer,
    ]);
  },
);

test("an import and an admin's end of one of its offers both succeed", async () => {
  const {offers, sendDuringImport} = await createOffers('budget', 5);
  await sendDuringImport(5, () =>
    admin.api.catalog.endOffer({params: {id: offers[1].id}}),
  );
  expect(await getOffers(offers)).toMatchObject([
    {phase: 'live', terms: 'New'},
    {phase: 'ended', terms: 'New'},
  ]);
});

test.each(['max_activations', 'budget'])(
  'an activation and a receipt within %s do not wait for an import',
  async limitColumn => {
    const {offers, withImportPaused} = await createOffers(limitColumn, 5);
    await withImportPaused(5, () =>
      submitTestReceipt(server, shopper, {offers}),
    );
    const expectedOffer = {activationCount: 1, inReviewCents: 100};
    expect(await getOffers(offers)).toMatchObject([
      expectedOffer,
      expectedOffer,
    ]);
  },
);
