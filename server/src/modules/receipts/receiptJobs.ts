import type {JobHandler} from '../../jobs/job';
import {
  extractReceiptJob,
  runExtraction,
  sweepExtractions,
} from './extractionService';

export const receiptJobHandlers: JobHandler[] = [
  extractReceiptJob.createHandler((context, {extractionId}) =>
    runExtraction(context, extractionId),
  ),
  {
    name: 'sweep_receipt_extractions',
    schedule: '* * * * *',
    run: sweepExtractions,
  },
];
