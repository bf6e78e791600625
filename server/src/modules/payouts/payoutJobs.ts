import type {JobHandler} from '../../jobs/job';
import {addMissingFingerprints} from './destinationService';
import {
  mailAdminReminderJob,
  mailPayoutJob,
  remindAdmins,
} from './notificationService';
import {listOverduePayoutIds} from './payoutRepository';
import {processPayout} from './processingService';
import {
  readHistoryJob,
  recoverPayoutsFromHistory,
} from './reconciliationService';
import {enqueuePayoutJob, processPayoutJob} from './transitionService';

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
  {
    ...readHistoryJob.createHandler(recoverPayoutsFromHistory),
    schedule: '*/30 * * * *',
  },
  {
    name: 'fingerprint_payout_destinations',
    schedule: '* * * * *',
    run: ({config, database}) => addMissingFingerprints(config, database),
  },
  {name: 'remind_payout_admins', schedule: '*/10 * * * *', run: remindAdmins},
  mailPayoutJob.handler,
  mailAdminReminderJob.handler,
];
