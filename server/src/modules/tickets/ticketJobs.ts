import type {JobHandler} from '../../jobs/job';
import {mailReply, mailReplyJob} from './inboxService';

export const ticketJobHandlers: JobHandler[] = [
  mailReplyJob.createHandler(mailReply),
];
