import {expectValidLedger} from '../../server/src/modules/ledger/testing/expectValidLedger';
import {createTestRetailer, createTestUser, startTestServer} from '../testing';
import {seedDatabase} from './seedDatabase';
import {RETURNING_SHOPPER_EMAIL} from './testLogins';

let server;

beforeAll(async () => {
  server = await startTestServer({prepare: seedDatabase});
});
afterAll(() => server.stop());

const signIn = () => createTestUser(server, {email: RETURNING_SHOPPER_EMAIL});

test('the history fills the back office with a valid ledger, and a second start adds none', async () => {
  const {api} = await createTestUser(server, {email: 'admin@example.com'});
  const getTotal = async () =>
    (await api.reports.getFinanceReport({query: {interval: 'month'}})).total;
  const total = await getTotal();
  expect(Object.values(total.centsByKind)).not.toContain(0);
  expect(total.closing.pendingCents).toBeGreaterThan(0);
  expect((await api.reviews.listSamples()).uncheckedCount).toBeGreaterThan(0);
  expect(
    (await api.tickets.searchTickets({query: {}})).countByStatus,
  ).toMatchObject({open: 2, answered: 1});
  const {payouts} = await api.payouts.searchPayouts({
    query: {filter: 'actionable'},
  });
  expect(payouts).toHaveLength(2);
  const record = await api.shoppers.getRecord({
    params: {shopperId: payouts[0].userId},
    query: {},
  });
  expect(record.relatedAccounts[0].relations).toEqual([
    'destination',
    'mailbox',
  ]);

  await seedDatabase(server.context);
  expect((await getTotal()).centsByKind).toEqual(total.centsByKind);
  await expectValidLedger(server);
});

test('a deleted demo account returns with its balance', async () => {
  const {api} = await signIn();
  const {availableCents} = await api.rewards.getBalance();
  expect(availableCents).toBeGreaterThan(0);
  await api.accounts.deleteAccount();

  await seedDatabase(server.context);
  expect(await (await signIn()).api.rewards.getBalance()).toMatchObject({
    availableCents,
  });
});

test('demo data that can no longer be renewed does not stop the start', async () => {
  await (await signIn()).api.accounts.deleteAccount();
  await server.database
    .updateTable('offers')
    .set({retailerIds: [(await createTestRetailer(server)).id]})
    .execute();
  const warningSpy = jest.spyOn(server.context.logger, 'warn');

  await seedDatabase(server.context);
  expect(warningSpy.mock.calls.map(([{step}]) => step)).toEqual([
    'seedReceipts',
  ]);
});
