import {listSpendingParts} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import {createTestApi} from '../../../dev/testing';
import fixture from './fixtures/1.2.0/server.json';
import {restoreDatabase, startUpgradedServer} from './testing/restoreRelease';

let server;

beforeAll(async () => {
  server = await startUpgradedServer(await restoreDatabase());
});
afterAll(() => server.stop());

test('receipts of 1.2.0 have categories that add up, and are found by their lines', async () => {
  const api = createTestApi(server, fixture.tokensByUser.dana);
  const {month, totalCents} = (await api.receipts.getSpending()).months.at(-1);
  const details = await api.spending.getMonthDetails({query: {month}});
  expect(
    sumBy(listSpendingParts(details, new Map()), part => part.amountCents),
  ).toBe(totalCents);
  const [{description, receiptId}] = details.lines;
  const {receipts} = await api.receipts.searchReceipts({
    query: {text: description},
  });
  expect(receipts.map(({id}) => id)).toContain(receiptId);
});
