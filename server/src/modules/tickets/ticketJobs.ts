import type {JobHandler} from '../../jobs/job';
import {mailReplyJob} from './inboxService';

export const ticketJobHandlers: JobHandler[] = [mailReplyJob.handler];
