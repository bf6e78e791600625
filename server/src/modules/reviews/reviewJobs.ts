import type {JobHandler} from '../../jobs/job';
import {applyDecision} from './creditService';
import {applyDecisionJob, enqueueDecision} from './decisionService';
import {listOverdueDecisions} from './reviewRepository';

export const reviewJobHandlers: JobHandler[] = [
  applyDecisionJob.createHandler(applyDecision),
  {
    // The queue keeps a killed worker's job locked for four hours.
    name: 'resume_overdue_decisions',
    schedule: '* * * * *',
    async run({database, clock}) {
      for (const key of await listOverdueDecisions(database, clock.now())) {
        await enqueueDecision(database, key, 0);
      }
    },
  },
];
