import type {JobHandler} from '../../jobs/job';

export const ticketJobHandlers: JobHandler[] = [];
