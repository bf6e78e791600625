import {run} from 'graphile-worker';
import {sql} from 'kysely';
import {EventEmitter, once} from 'node:events';
import {startTestServer, waitUntil} from '../../../dev/testing';
import {startHeartbeat, unlockAbandonedJobs} from './heartbeat';
import {defineJob} from './job';
import {expireHeartbeats} from './testing/expireHeartbeats';
import {createRunnerOptions} from './worker';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const hasRows = async query =>
  (await query.execute(server.database)).rows.length > 0;
const waitForHeartbeat = () =>
  waitUntil(() =>
    hasRows(sql`select from worker_heartbeats where heartbeat_at > 'epoch'`),
  );

async function isLockedAfterRecovery() {
  await unlockAbandonedJobs(server.context);
  return hasRows(
    sql`select from graphile_worker.jobs where locked_by is not null`,
  );
}

test('a running job stays locked until its pool stops sending heartbeats', async () => {
  const {context, database} = server;
  const events = new EventEmitter();
  const intervalSpy = jest.spyOn(globalThis, 'setInterval');
  const stopHeartbeat = startHeartbeat(context, events);
  const jobStart = once(events, 'job:start');
  await defineJob('long_job').enqueue(database, {});
  const runner = await run({
    ...createRunnerOptions(context),
    events,
    taskList: {long_job: () => once(events, 'stop').then(() => {})},
  });
  try {
    await Promise.all([jobStart, waitForHeartbeat()]);
    await sql`delete from worker_heartbeats`.execute(database);
    expect(await isLockedAfterRecovery()).toBe(true);

    const [[handleInterval]] = intervalSpy.mock.calls;
    await handleInterval();
    await expireHeartbeats(database);
    await handleInterval();
    expect(await isLockedAfterRecovery()).toBe(true);

    stopHeartbeat();
    await expireHeartbeats(database);
    expect(await isLockedAfterRecovery()).toBe(false);
    expect(await hasRows(sql`select from worker_heartbeats`)).toBe(false);
  } finally {
    stopHeartbeat();
    await runner.stop();
  }
});
