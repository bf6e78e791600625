import type {JobHandler} from '../../jobs/job';
import {listOverduePayoutIds} from './payoutRepository';
import {
  enqueuePayoutJob,
  processPayout,
  processPayoutJob,
} from './processingService';

export const payoutJobHandlers: JobHandler[] = [
  processPayoutJob.createHandler((context, {payoutId}) =>
    processPayout(context, payoutId),
  ),
  {
    // Covers a job that is still locked by a killed worker, is in a long backoff or has no attempts left.
    name: 'resume_overdue_payouts',
    schedule: '* * * * *',
    async run({database, clock}) {
      for (const payoutId of await listOverduePayoutIds(
        database,
        clock.now(),
      )) {
        await enqueuePayoutJob(database, payoutId);
      }
    },
  },
];
