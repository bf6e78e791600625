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
    // The queue keeps a killed worker's job locked for four hours.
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
