import {createTestRetailer, createTestUser, startTestServer} from '../testing';
import {seedDatabase} from './seedDatabase';
import {RETURNING_SHOPPER_EMAIL} from './testLogins';

let server;

beforeAll(async () => {
  server = await startTestServer({prepare: seedDatabase});
}, 120_000);
afterAll(() => server.stop());

const signIn = () => createTestUser(server, {email: RETURNING_SHOPPER_EMAIL});

test('a deleted demo account returns with its balance', async () => {
  const {api} = await signIn();
  const {availableCents} = await api.rewards.getBalance();
  expect(availableCents).toBeGreaterThan(0);
  await api.accounts.deleteAccount();

  await seedDatabase(server.context);
  expect(await (await signIn()).api.rewards.getBalance()).toMatchObject({
    availableCents,
  });
}, 120_000);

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
