import {DAY_MS} from '@cartpenny/domain';
import {sql} from 'kysely';
import {unlockAbandonedJobs} from './heartbeat';
import type {JobHandler} from './job';

const EXHAUSTED_JOB_RETENTION_MS = 7 * DAY_MS;

export const queueJobHandlers: JobHandler[] = [
  {
    name: 'unlock_abandoned_jobs',
    schedule: '* * * * *',
    run: unlockAbandonedJobs,
  },
  {
    // The queue never deletes a job with no attempts left, which includes a killed worker's replaced job.
    name: 'delete_exhausted_jobs',
    schedule: '50 8 * * *',
    async run({database, clock}) {
      const cutoff = new Date(
        clock.now().getTime() - EXHAUSTED_JOB_RETENTION_MS,
      );
      await sql`
        select graphile_worker.complete_jobs(array(
          select id from graphile_worker.jobs where attempts >= max_attempts and run_at < ${cutoff}
        ))`.execute(database);
    },
  },
];
