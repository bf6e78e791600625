import {createServerContext, closeServerContext} from '../../src/context';
import {dropDatabase} from '../../../dev/server/databaseSetup';
import {startTestServer} from '../../../dev/testing';
import {readAllRows, restoreDatabase} from './testing/restoreRelease';

const sumRedemptions = ({redemptions}) =>
  redemptions.reduce((sum, row) => sum + row.redeemed_count, 0);

test('three processes that start together convert the data once', async () => {
  const server = await startTestServer();
  const databaseUrl = await restoreDatabase();
  try {
    const originalRows = await readAllRows(databaseUrl);
    const config = {...server.context.config, DATABASE_URL: databaseUrl};
    await Promise.all(
      [1, 2, 3].map(() => createServerContext(config).then(closeServerContext)),
    );

    const rows = await readAllRows(databaseUrl);
    expect(rows.purchase_fingerprints).toHaveLength(
      originalRows.receipts.length,
    );
    expect(rows.users.filter(user => !user.mailbox_subject)).toEqual([]);
    expect(sumRedemptions(rows)).toBe(sumRedemptions(originalRows));
  } finally {
    await Promise.all([server.stop(), dropDatabase(databaseUrl)]);
  }
});
