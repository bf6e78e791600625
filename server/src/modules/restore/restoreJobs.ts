import type {JobHandler} from '../../jobs/job';
import {repeatAccountDeletions, repeatDeletionsJob} from './restoreService';

export const restoreJobHandlers: JobHandler[] = [
  repeatDeletionsJob.createHandler(repeatAccountDeletions),
];
