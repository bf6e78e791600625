import type {Database} from '../../database/schema';
import {defineJob} from '../../jobs/job';

/** The reviews module handles this job. The priority keeps it ahead of a backlog of OCR jobs. */
export const screenReceiptJob = defineJob<{receiptId: string}>(
  'screen_receipt',
  {priority: -1},
);

/**
 * The job updates the receipt's `flagKinds`, and approves or queues it if `isScreening` is set.
 * It has no key: the screenings of duplicates enqueue one another, and would deadlock on it.
 */
export function enqueueScreening(
  transaction: Database,
  receiptId: string,
): Promise<void> {
  return screenReceiptJob.enqueue(transaction, {receiptId});
}
