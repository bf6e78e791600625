import type {JobHandler} from '../../jobs/job';

export const receiptJobHandlers: JobHandler[] = [];
