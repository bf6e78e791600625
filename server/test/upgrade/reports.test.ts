import {sumLiability} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import {createTestApi} from '../../../dev/testing';
import fixture from './fixtures/1.2.0/server.json';
import {
  readAllRows,
  restoreDatabase,
  startUpgradedServer,
} from './testing/restoreRelease';

let server, api, previousRows;

beforeAll(async () => {
  const databaseUrl = await restoreDatabase();
  previousRows = await readAllRows(databaseUrl);
  server = await startUpgradedServer(databaseUrl);
  api = createTestApi(server, fixture.tokensByUser.admin);
});
afterAll(() => server.stop());

test('every account of 1.2.0 is found by name, and their balances sum to the liability', async () => {
  let liabilityCents = 0;
  for (const {id, display_name: search} of previousRows.users) {
    const {shoppers} = await api.shoppers.searchShoppers({query: {search}});
    expect(shoppers.map(shopper => shopper.id)).toContain(id);
    const {balance} = await api.shoppers.getRecord({
      params: {shopperId: id},
      query: {},
    });
    liabilityCents += sumLiability(balance);
  }
  const {total} = await api.reports.getFinanceReport({query: {}});
  expect(sumLiability(total.closing)).toBe(liabilityCents);
});

test('every credit of 1.2.0 is reported, with its retailer unless its account was deleted', async () => {
  const sumCredits = predicate =>
    sumBy(previousRows.reward_entries, entry =>
      entry.offer_id && predicate(entry) ? entry.amount_cents : 0,
    );
  const {startDate} = await api.reports.getBrandReport({
    query: {groupBy: 'month'},
  });
  const {rows, total} = await api.reports.getBrandReport({
    query: {startDate, groupBy: 'retailer'},
  });
  expect(total.costCents).toBe(sumCredits(() => true));
  expect(
    rows.find(({retailerName}) => retailerName === '(Not recorded)').costCents,
  ).toBe(sumCredits(entry => entry.user_id === fixture.deletedUserId));
});
