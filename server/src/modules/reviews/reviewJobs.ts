import type {JobHandler} from '../../jobs/job';
import {screenReceiptJob} from '../receipts';
import {listScreeningReceiptIds} from './automatic/approvalRepository';
import {screenReceipt} from './automatic/screeningService';
import {applyDecision} from './creditService';
import {applyDecisionJob, enqueueDecision} from './decisionService';
import {mailRejectionJob} from './rejectionMail';
import {listOverdueDecisions} from './reviewRepository';

export const reviewJobHandlers: JobHandler[] = [
  applyDecisionJob.createHandler(applyDecision),
  {
    // Covers a job that is still locked by a killed worker, is in a long backoff or has no attempts left.
    name: 'resume_overdue_decisions',
    schedule: '* * * * *',
    async run({database, clock}) {
      for (const key of await listOverdueDecisions(database, clock.now())) {
        await enqueueDecision(database, key, 0);
      }
    },
  },
  screenReceiptJob.createHandler(async (context, {receiptId}) => {
    await screenReceipt(context, receiptId);
    // A screening follows the end of OCR, for which an approval can be waiting.
    const {database, clock} = context;
    for (const key of await listOverdueDecisions(database, clock.now())) {
      if (key.receiptId === receiptId) {
        await applyDecision(context, key);
      }
    }
  }),
  {
    // The key keeps a receipt whose screening fails from adding a job every minute.
    name: 'resume_screenings',
    schedule: '* * * * *',
    async run({database}) {
      for (const receiptId of await listScreeningReceiptIds(database)) {
        await screenReceiptJob.enqueue(database, {receiptId}, {key: receiptId});
      }
    },
  },
  mailRejectionJob.handler,
];
