import type {JobHandler} from '../jobs/job';
import {queueJobHandlers} from '../jobs/queueJobs';
import {authJobHandlers} from './auth/authJobs';
import {catalogJobHandlers} from './catalog/catalogJobs';
import {listJobHandlers} from './lists/listJobs';
import {mediaJobHandlers} from './media/mediaJobs';
import {notificationJobHandlers} from './notifications/notificationJobs';
import {payoutJobHandlers} from './payouts/payoutJobs';
import {receiptJobHandlers} from './receipts/receiptJobs';
import {reviewJobHandlers} from './reviews/reviewJobs';
import {ticketJobHandlers} from './tickets/ticketJobs';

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
