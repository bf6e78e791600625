import {sql} from 'kysely';
import {
  createTestApi,
  createTestCredit,
  createTestUser,
} from '../../../dev/testing';
import {requestTestPayout} from '../../src/modules/payouts/testing/requestTestPayout';
import fixture from './fixtures/1.2.0/server.json';
import {restoreDatabase, startUpgradedServer} from './testing/restoreRelease';

let server;

beforeEach(async () => {
  server = await startUpgradedServer(await restoreDatabase());
});
afterEach(() => server.stop());

test.each(['kept', 'deleted'])(
  'a destination that 1.2.0 stored holds a second account after the first is %s',
  async accountState => {
    const api = createTestApi(server, fixture.tokensByUser.dana);
    const {entries} = await api.rewards.listEntries({query: {}});
    const {destination} = entries.find(
      ({payout}) => payout?.status === 'sent',
    ).payout;
    if (accountState === 'deleted') {
      await api.accounts.deleteAccount();
    }
    const user = await createTestUser(server);
    await createTestCredit(server, user, 500);
    expect((await requestTestPayout(user, 500, {destination})).isHeld).toBe(
      true,
    );
  },
);

test('the balance of an account that 1.2.0 deleted is no liability', async () => {
  const {rows} = await sql`
    select sum(pending_cents + available_cents) as liability_cents, bool_or(kind = 'forfeiture') as is_forfeited
    from ledger_movements where user_id = ${fixture.deletedUserId}`.execute(
    server.database,
  );
  expect(rows).toEqual([{liabilityCents: 0, isForfeited: true}]);
});
