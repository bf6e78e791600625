import {HOUR_MS} from '@cartpenny/domain';
import {sql} from 'kysely';
import {
  createTestCredit,
  createTestUser,
  startTestServer,
  uploadTestImage,
} from '../../../../dev/testing';
import {listStoredImageKeys} from '../media/testing/listStoredImageKeys';
import {requestTestPayout} from '../payouts/testing/requestTestPayout';
import {expectValidLedger} from '../ledger/testing/expectValidLedger';
import {createPopulatedAccount} from './testing/createPopulatedAccount';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => expectValidLedger(server));
afterAll(() => server.stop());

/** Searches every row of every table, the job queue's included. */
async function findTablesContaining(text) {
  const {rows: tables} = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(
    server.database,
  );
  const tableNames = [];
  for (const {schemaname, tablename} of tables) {
    const {rows} = await sql`
      select 1 from ${sql.id(schemaname, tablename)} as scanned
      where scanned::text ilike ${`%${text}%`} limit 1`.execute(
      server.database,
    );
    tableNames.push(...rows.map(() => tablename));
  }
  return tableNames.sort();
}

const listPayouts = user =>
  server.database
    .selectFrom('payouts')
    .select(['status', 'destination'])
    .where('userId', '=', user.id)
    .execute();
const listPaidAmounts = receiver =>
  server.payPal.batches
    .filter(({item}) => item.receiver === receiver)
    .map(({item}) => item.amount.value);

test("deletion leaves no trace of the user's address, name, text or images", async () => {
  const {user, member} = await createPopulatedAccount(server, 'zephyrine');
  const otherDevice = await createTestUser(server, {email: user.email});
  const memberImageKey = await uploadTestImage(member);
  await server.runJobs();
  await requestTestPayout(user, 600);
  expect(await user.api.accounts.previewDeletion()).toEqual({
    availableCents: 100,
    pendingCents: 150,
    unsettledPayoutCents: 600,
    sharedLists: [{name: 'zephyrine list', otherMemberCount: 1}],
  });
  expect(await findTablesContaining('zephyrine')).toEqual(
    expect.arrayContaining([
      'users',
      'lists',
      'list_items',
      'scans',
      'receipts',
      'payouts',
      'payout_accounts',
      'tickets',
      'ticket_messages',
    ]),
  );
  expect((await listStoredImageKeys(server)).length).toBeGreaterThanOrEqual(5);

  await user.api.accounts.deleteAccount();
  expect(await findTablesContaining('zephyrine')).toEqual(['payouts']);
  await server.runJobs();

  expect(listPaidAmounts(user.email)).toEqual(['6.00']);
  expect(await findTablesContaining('zephyrine')).toEqual([]);
  expect(await findTablesContaining(user.id)).toEqual([
    'audit_entries',
    'payouts',
    'reward_entries',
  ]);
  expect(await findTablesContaining(user.authSubject)).toEqual(['redemptions']);
  expect(await listStoredImageKeys(server)).toEqual([memberImageKey]);
  await expect(otherDevice.api.auth.getCurrentUser()).rejects.toMatchObject({
    status: 401,
  });
  expect(
    (await member.api.accounts.exportAccount()).records.lists,
  ).toMatchObject(
    ['Milk', 'Eggs'].map(text => ({
      name: 'Groceries',
      members: [{userId: member.id}],
      items: [{text}],
    })),
  );
});

test('a payout with an unknown outcome at deletion is paid exactly once', async () => {
  const user = await createTestUser(server);
  await createTestCredit(server, user, 800);
  await requestTestPayout(user, 800);
  server.payPal.outcome = 'pay_and_lose_reply';
  await server.runJobs();
  await user.api.accounts.deleteAccount();
  expect(await listPayouts(user)).toEqual([
    {status: 'requested', destination: user.email},
  ]);

  server.payPal.outcome = 'success';
  await server.advanceClock(HOUR_MS);
  await server.runJobs();
  expect(await listPayouts(user)).toEqual([
    {status: 'sent', destination: null},
  ]);
  expect(listPaidAmounts(user.email)).toEqual(['8.00']);
});

test('a payout that fails after deletion is reversed in the ledger and loses its destination', async () => {
  const user = await createTestUser(server);
  await createTestCredit(server, user, 800);
  await requestTestPayout(user, 800);
  await user.api.accounts.deleteAccount();
  server.payPal.outcome = 'refuse';
  await server.runJobs();
  server.payPal.outcome = 'success';
  expect(await listPayouts(user)).toEqual([
    {status: 'failed', destination: null},
  ]);
});

test('a cash-out that races the deletion is either refused or paid', async () => {
  const attempts = [];
  for (let index = 0; index < 6; index++) {
    const user = await createTestUser(server);
    await createTestCredit(server, user, 500);
    const [isAccepted] = await Promise.all([
      requestTestPayout(user, 500).then(
        () => true,
        () => false,
      ),
      user.api.accounts.deleteAccount(),
    ]);
    attempts.push({user, isAccepted});
  }
  await server.runJobs();
  for (const {user, isAccepted} of attempts) {
    expect(listPaidAmounts(user.email)).toEqual(isAccepted ? ['5.00'] : []);
    expect(await findTablesContaining(user.email)).toEqual([]);
  }
});
