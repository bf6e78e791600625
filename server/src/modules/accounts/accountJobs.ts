import type {JobHandler} from '../../jobs/job';

export const accountJobHandlers: JobHandler[] = [];
