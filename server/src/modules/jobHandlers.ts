import type {JobHandler} from '../jobs/job';
import {queueJobHandlers} from '../jobs/queueJobs';
import {authJobHandlers} from './auth';
import {budgetJobHandlers} from './budgets';
import {catalogJobHandlers} from './catalog';
import {listJobHandlers} from './lists';
import {mediaJobHandlers} from './media';
import {notificationJobHandlers} from './notifications';
import {offerJobHandlers} from './offers';
import {payoutJobHandlers} from './payouts';
import {receiptJobHandlers} from './receipts';
import {restoreJobHandlers} from './restore';
import {reviewJobHandlers} from './reviews';
import {ticketJobHandlers} from './tickets';

export const jobHandlers: JobHandler[] = [
  ...authJobHandlers,
  ...budgetJobHandlers,
  ...catalogJobHandlers,
  ...listJobHandlers,
  ...mediaJobHandlers,
  ...notificationJobHandlers,
  ...offerJobHandlers,
  ...payoutJobHandlers,
  ...queueJobHandlers,
  ...receiptJobHandlers,
  ...restoreJobHandlers,
  ...reviewJobHandlers,
  ...ticketJobHandlers,
];
