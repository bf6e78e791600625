import type {JobHandler} from '../../jobs/job';

export const reviewJobHandlers: JobHandler[] = [];
