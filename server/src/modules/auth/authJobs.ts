import type {JobHandler} from '../../jobs/job';

export const authJobHandlers: JobHandler[] = [];
