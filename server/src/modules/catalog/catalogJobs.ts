import type {JobHandler} from '../../jobs/job';

export const catalogJobHandlers: JobHandler[] = [];
