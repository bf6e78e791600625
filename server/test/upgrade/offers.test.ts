import pg from 'pg';
import {
  activateTestOffers,
  createTestApi,
  createTestUser,
} from '../../../dev/testing';
import {createClientConfig} from '../../src/database/connection';
import {editTestOffer} from '../../src/modules/catalog/testing/editTestOffer';
import {expectValidLedger} from '../../src/modules/ledger/testing/expectValidLedger';
import responsesByUser from './fixtures/1.2.0/responses.json';
import fixture from './fixtures/1.2.0/server.json';
import {restoreDatabase, startUpgradedServer} from './testing/restoreRelease';

const activation = responsesByUser.dana['/offers/activations'].activations.find(
  ({redeemedCount}) => redeemedCount > 0,
);
const offer = {id: activation.offerId};

let server;

beforeAll(async () => {
  const databaseUrl = await restoreDatabase();
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect();
  await client.query(`
    update users set email = 'dana.reyes+shop@gmail.com' where email = 'dana@example.com';
    update offers set amount_cents = 1`);
  await client.end();
  server = await startUpgradedServer(databaseUrl);
});
afterAll(() => server.stop());

test("an existing account's count limits a new account of its mailbox", async () => {
  const user = await createTestUser(server, {email: 'danareyes@gmail.com'});
  await activateTestOffers(server, user, [offer]);
  expect((await user.api.offers.listActivations()).activations).toMatchObject([
    {redeemedCount: activation.redeemedCount},
  ]);
  await expectValidLedger(server);
});

test('an existing offer is manual and unlimited, and its activation keeps its amount through edits before and after the upgrade', async () => {
  const admin = {api: createTestApi(server, fixture.tokensByUser.admin)};
  expect(await admin.api.catalog.getOffer({params: offer})).toMatchObject({
    reviewMode: 'manual',
    budgetCents: null,
    maxActivationCount: null,
  });
  await editTestOffer(admin, offer, {amountCents: 2, minQuantity: 9});
  expect(
    await createTestApi(server, fixture.tokensByUser.dana).offers.getOffer({
      params: {offerId: offer.id},
    }),
  ).toMatchObject({amountCents: activation.amountCents, minQuantity: 1});
});
