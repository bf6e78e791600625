import {listRouteEntries, MINUTE_MS} from '@cartpenny/domain';
import {sql} from 'kysely';
import {startTestServer} from '../../../dev/testing';
import {expectValidLedger} from '../../src/modules/ledger/testing/expectValidLedger';
import {callRoute, corruptRoute} from './testing/badInput/corruptRoute';

const entries = listRouteEntries();
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each(
  entries.filter(({route}) => route.params || route.query || route.body),
)(
  '$route.method $route.path gives no server error with any one field corrupted',
  async entry => {
    const {failures, usedCallers} = await corruptRoute(server, entry);
    expect(failures).toEqual([]);

    // An extreme value that was stored must also be readable.
    const readEntries = entries.filter(
      ({groupName, route}) =>
        entry.route.method !== 'GET' &&
        [entry.groupName, 'accounts'].includes(groupName) &&
        route.method === 'GET' &&
        !route.params,
    );
    for (const {route} of readEntries) {
      // A staff route gives every admin the same rows.
      for (const callers of route.path.startsWith('/staff/')
        ? usedCallers.slice(-1)
        : usedCallers) {
        const {status} = await callRoute(server, callers, route);
        expect([route.path, status]).toEqual([route.path, 200]);
      }
    }
  },
);

test('the jobs that the accepted requests enqueued succeed', async () => {
  // Each import starts a thread, and has tests of its own.
  await sql`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs where task_identifier = 'import_catalog_upload'`.execute(
    server.database,
  );
  await server.advanceClock(MINUTE_MS);
  await server.runJobs();
  const {rows} = await sql`
    select task_identifier, last_error from graphile_worker.jobs where last_error is not null`.execute(
    server.database,
  );
  expect(rows).toEqual([]);
  await expectValidLedger(server);
});
