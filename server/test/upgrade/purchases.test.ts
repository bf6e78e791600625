import {createTestApi, createTestUser} from '../../../dev/testing';
import {submitTestReceipt} from '../../src/modules/receipts/testing/submitTestReceipt';
import fixture from './fixtures/1.2.0/server.json';
import {restoreDatabase, startUpgradedServer} from './testing/restoreRelease';

let server;

beforeAll(async () => {
  server = await startUpgradedServer(await restoreDatabase());
});
afterAll(() => server.stop());

const listRows = tableName =>
  server.database.selectFrom(tableName).selectAll().execute();

test('receipts of 1.2.0 have outcomes, and fingerprints that survive an immediate account deletion', async () => {
  const rows = await listRows('receipts');
  expect(await listRows('purchaseFingerprints')).toHaveLength(rows.length);
  expect(await listRows('reviewOutcomes')).toHaveLength(
    rows.filter(({decidedAt}) => decidedAt).length,
  );
  const api = createTestApi(server, fixture.tokensByUser.dana);
  const {receipts} = await api.receipts.listReceipts({query: {}});
  const {retailerId, purchaseDate, totalCents} = receipts.find(({status}) =>
    status.endsWith('approved'),
  );
  await api.accounts.deleteAccount();

  const copy = await submitTestReceipt(server, await createTestUser(server), {
    retailerId,
    purchaseDate,
    totalCents,
  });

  const {evidence} = await createTestApi(
    server,
    fixture.tokensByUser.admin,
  ).reviews.getReceipt({params: {receiptId: copy.id}});
  expect(evidence.deletedDuplicates[0]).toMatchObject({
    basis: 'values',
    isCredited: true,
  });
});
