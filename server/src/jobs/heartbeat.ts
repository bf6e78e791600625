import {MINUTE_MS, SECOND_MS} from '@cartpenny/domain';
import type {WorkerEvents} from 'graphile-worker';
import {sql} from 'kysely';
import type {DatabaseContext} from '../context';

const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
const HEARTBEAT_TIMEOUT_MS = MINUTE_MS;

/**
 * Records that the latest worker pool of `events` is alive, until the returned function is called.
 * Times are PostgreSQL's, as the queue's locks are, so that a host's clock skew has no effect.
 */
export function startHeartbeat(
  {database, logger}: DatabaseContext,
  events: WorkerEvents,
): () => void {
  let timer: NodeJS.Timeout | number | undefined;
  const recordHeartbeat = (poolId: string): Promise<unknown> =>
    sql`
      insert into worker_heartbeats values (${poolId}, now())
      on conflict (pool_id) do update set heartbeat_at = now()`
      .execute(database)
      .catch((error: unknown) => logger.warn({error}, 'heartbeat failed'));
  events.on('pool:create', ({workerPool: {id}}) => {
    clearInterval(timer);
    timer = setInterval(() => recordHeartbeat(id), HEARTBEAT_INTERVAL_MS);
    void recordHeartbeat(id);
  });
  return () => clearInterval(timer);
}

/** Returns the jobs of dead worker pools to the queue, which otherwise keeps them locked for four hours. */
export async function unlockAbandonedJobs({
  database,
}: DatabaseContext): Promise<void> {
  const cutoff = sql`now() - ${HEARTBEAT_TIMEOUT_MS} * interval '1 millisecond'`;
  // A pool can lock a job before its first heartbeat commits.
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      left join worker_heartbeats on pool_id = locked_by
      where locked_by is not null
      group by locked_by
      having max(coalesce(heartbeat_at, locked_at)) < ${cutoff}
    ))`.execute(database);
  await sql`delete from worker_heartbeats where heartbeat_at < ${cutoff}`.execute(
    database,
  );
}
