import {MINUTE_MS} from '@cartpenny/domain';
import {sortBy} from 'es-toolkit';
import {isMatch} from 'es-toolkit/compat';
import {sql} from 'kysely';
import {createTestApi} from '../../../dev/testing';
import {expectValidLedger} from '../../src/modules/ledger/testing/expectValidLedger';
import responsesByUser from './fixtures/1.2.0/responses.json';
import fixture from './fixtures/1.2.0/server.json';
import {
  readAllRows,
  restoreDatabase,
  startUpgradedServer,
} from './testing/restoreRelease';

const ITEM_TUPLE_COLUMNS = [
  'id',
  'text',
  'barcode',
  'quantity',
  'checked',
  'position',
  'deleted',
  'versions',
  'updated_by',
  'updated_at',
];

let server, previousRowsByTable, rowsByTable;

beforeAll(async () => {
  const databaseUrl = await restoreDatabase();
  previousRowsByTable = await readAllRows(databaseUrl);
  server = await startUpgradedServer(databaseUrl);
  rowsByTable = await readAllRows(databaseUrl);
});
afterAll(() => server.stop());

const getApi = userName =>
  createTestApi(server, fixture.tokensByUser[userName]);

const fetchAsUser = (userName, path) =>
  fetch(server.url + path, {
    headers: {Authorization: `Bearer ${fixture.tokensByUser[userName]}`},
  });

/** Applies the migrations' intended changes to the rows of 1.2.0. An added table or column needs no entry. */
function convertRows({
  offer_receipt_terms,
  list_items,
  list_item_tombstones,
  former_list_editors: _derivedRows,
  kysely_migration: _migrationRows,
  ...unchangedTables
}) {
  return {
    ...unchangedTables,
    offer_receipt_identifiers: offer_receipt_terms,
    list_items: [...list_items, ...list_item_tombstones].map(
      ({tuple, ...row}) => ({
        ...row,
        ...Object.fromEntries(
          ITEM_TUPLE_COLUMNS.map((column, index) => [column, tuple[index]]),
        ),
      }),
    ),
  };
}

/** Drops the current time and sorts changed items and offers, whose order is unspecified. */
const normalizeBody = ({serverTime: _serverTime, ...body}) => ({
  ...body,
  ...(body.items && {items: sortBy(body.items, ['id'])}),
  ...(body.offers && {offers: sortBy(body.offers, ['id'])}),
});

test('every table keeps its rows and their values', () => {
  for (const [tableName, expectedRows] of Object.entries(
    convertRows(previousRowsByTable),
  )) {
    const rows = rowsByTable[tableName] ?? [];
    const missingRows = expectedRows.filter(
      expectedRow => !rows.some(row => isMatch(row, expectedRow)),
    );
    expect(expectedRows).not.toEqual([]);
    expect({tableName, missingRows, rowCount: rows.length}).toEqual({
      tableName,
      missingRows: [],
      rowCount: expectedRows.length,
    });
  }
});

describe.each(Object.keys(responsesByUser))(
  'with the session of %s',
  userName => {
    test.each(Object.entries(responsesByUser[userName]))(
      'GET %s has every value that 1.2.0 returned',
      async (path, expectedBody) => {
        const body = await (await fetchAsUser(userName, path)).json();
        expect(normalizeBody(body)).toMatchObject(normalizeBody(expectedBody));
      },
    );
  },
);

test('every image is served unchanged', async () => {
  for (const [key, content] of Object.entries(fixture.imagesByKey)) {
    const response = await fetchAsUser('admin', `/media/${key}`);
    expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(
      content,
    );
  }
});

test('a deleted account keeps its ledger rows and regains no identity', async () => {
  expect(
    rowsByTable.reward_entries.filter(
      row => row.user_id === fixture.deletedUserId,
    ),
  ).toHaveLength(3);
  expect(JSON.stringify(rowsByTable)).not.toContain('zephyrine');
  await expectValidLedger(server);
});

test('an unused sign-in code and invite still work', async () => {
  const {user} = await createTestApi(server).auth.verifyCode({
    body: {email: 'sam@example.com', code: fixture.signInCode},
  });
  expect(user).toMatchObject(responsesByUser.sam['/me']);
  const {list} = await getApi('admin').lists.joinList({
    body: {token: fixture.inviteToken},
  });
  expect(list.id).toBe(fixture.listId);
});

test('a queued payout, review decision, e-mail and import complete', async () => {
  const readBody = async (path, userName = 'dana') =>
    (await fetchAsUser(userName, path)).json();
  const previousPaidCents = server.payPal.sumPaidCents();
  // The queue's due times follow PostgreSQL's clock, not the server's.
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    server.database,
  );
  for (let roundIndex = 0; roundIndex < 2; roundIndex++) {
    await server.advanceClock(2 * MINUTE_MS);
    await server.runJobs();
  }

  expect(await readBody(`/payouts/${fixture.payoutIds.queued}`)).toMatchObject({
    status: 'sent',
  });
  expect(server.payPal.sumPaidCents()).toBe(previousPaidCents + 700);
  expect(
    await readBody(`/receipts/${fixture.receiptIds.decisionScheduled}`),
  ).toMatchObject({status: 'approved', cashBackCents: 150});
  expect(
    JSON.stringify(server.mailbox.listMessages('dana@example.com')),
  ).toContain('We are looking into it.');
  expect((await readBody('/retailers')).retailers).toContainEqual(
    expect.objectContaining({name: 'Queued Grocer'}),
  );
  await expectValidLedger(server);
});

test('migrated accounts can be exported and deleted', async () => {
  const {records} = await getApi('noor').accounts.exportAccount();
  expect(records.listItems).toMatchObject([{text: "Baker's yeast"}]);
  const readDump = async () =>
    JSON.stringify(await readAllRows(server.environment.DATABASE_URL));

  await getApi('noor').accounts.deleteAccount();
  expect(await readDump()).not.toContain(responsesByUser.noor['/me'].id);
  await getApi('dana').accounts.deleteAccount();
  expect(await readDump()).not.toMatch(
    /Dana Reyes|Why was this rejected|Jalapeños/,
  );
  await expectValidLedger(server);
});
