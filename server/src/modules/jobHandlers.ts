import type {JobHandler} from '../jobs/job';
import {queueJobHandlers} from '../jobs/queueJobs';
import {authJobHandlers} from './auth';
import {catalogJobHandlers} from './catalog';
import {listJobHandlers} from './lists';
import {mediaJobHandlers} from './media';
import {notificationJobHandlers} from './notifications';
import {payoutJobHandlers} from './payouts';
import {receiptJobHandlers} from './receipts';
import {reviewJobHandlers} from './reviews';
import {ticketJobHandlers} from './tickets';

export const jobHandlers: JobHandler[] = [
  ...authJobHandlers,
  ...catalogJobHandlers,
  ...listJobHandlers,
  ...mediaJobHandlers,
  ...notificationJobHandlers,
  ...payoutJobHandlers,
  ...queueJobHandlers,
  ...receiptJobHandlers,
  ...reviewJobHandlers,
  ...ticketJobHandlers,
];
