import type {JobHandler} from '../jobs/job';
import {queueJobHandlers} from '../jobs/queueJobs';
import {accountJobHandlers} from './accounts/accountJobs';
import {authJobHandlers} from './auth/authJobs';
import {catalogJobHandlers} from './catalog/catalogJobs';
import {listJobHandlers} from './lists/listJobs';
import {mediaJobHandlers} from './media/mediaJobs';
import {payoutJobHandlers} from './payouts/payoutJobs';
import {receiptJobHandlers} from './receipts/receiptJobs';
import {reviewJobHandlers} from './reviews/reviewJobs';
import {ticketJobHandlers} from './tickets/ticketJobs';

export const jobHandlers: JobHandler[] = [
  ...accountJobHandlers,
  ...authJobHandlers,
  ...catalogJobHandlers,
  ...listJobHandlers,
  ...mediaJobHandlers,
  ...payoutJobHandlers,
  ...queueJobHandlers,
  ...receiptJobHandlers,
  ...reviewJobHandlers,
  ...ticketJobHandlers,
];
