import type {JobHandler} from '../../jobs/job';
import {applyDecision} from './creditService';
import {applyDecisionJob, enqueueDecision} from './decisionService';
import {listOverdueDecisions} from './reviewRepository';

export const reviewJobHandlers: JobHandler[] = [
  applyDecisionJob.createHandler(applyDecision),
  {
    // Covers a job that is still locked by a killed worker, is in a long backoff or has no attempts left.
    name: 'resume_overdue_decisions',
    schedule: '* * * * *',
    async run({database, clock}) {
      for (const key of await listOverdueDecisions(database, clock.now())) {
        await enqueueDecision(database, key, 0);
      }
    },
  },
];
