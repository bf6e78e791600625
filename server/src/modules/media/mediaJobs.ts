import type {JobHandler} from '../../jobs/job';

export const mediaJobHandlers: JobHandler[] = [];
