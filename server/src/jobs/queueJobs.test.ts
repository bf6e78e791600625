import {DAY_MS} from '@cartpenny/domain';
import {sql} from 'kysely';
import {startTestServer} from '../../../dev/testing';
import {defineJob} from './job';
import {runPeriodicJob} from './testing/runPeriodicJob';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('only jobs that have had no attempts left for a week are deleted', async () => {
  const {database, context} = server;
  for (const [name, ageDays] of [
    ['exhausted_old', 8],
    ['exhausted_recent', 6],
    ['waiting_old', 8],
  ]) {
    await defineJob(name).enqueue(database, {}, {delayMs: -ageDays * DAY_MS});
  }
  await sql`
    select graphile_worker.permanently_fail_jobs(array_agg(id))
    from graphile_worker.jobs where task_identifier like 'exhausted%'`.execute(
    database,
  );

  await runPeriodicJob(context, 'delete_exhausted_jobs');
  const {rows} =
    await sql`select task_identifier as name from graphile_worker.jobs order by id`.execute(
      database,
    );
  expect(rows).toEqual([{name: 'exhausted_recent'}, {name: 'waiting_old'}]);
});
