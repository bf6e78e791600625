import {
  ApiError,
  createNotFoundError,
  type SampleCheck,
} from '@cartpenny/domain';
import type {ServerContext} from '../../../context';
import {recordAuditEntry} from '../../audit';
import {reverseCredits} from '../../ledger';
import {listClaims} from '../../receipts';
import {withReviewableReceipt} from '../receiptLock';
import {findSampleResult, saveSampleResult} from './approvalRepository';

/** Records a reviewer's check of a sampled approval, and reverses its wrong credits. Repeating it changes nothing. */
export function checkSample(
  {database, clock}: ServerContext,
  reviewerId: string,
  receiptId: string,
  {reversals}: SampleCheck,
): Promise<void> {
  return withReviewableReceipt(
    database,
    reviewerId,
    receiptId,
    async ({transaction, shopper, receipt}) => {
      const result = reversals.length > 0 ? 'wrong' : 'correct';
      const storedResult = await findSampleResult(transaction, receiptId);
      if (storedResult === null) {
        throw createNotFoundError('sample', receiptId);
      }
      if (storedResult !== 'unchecked' && storedResult !== result) {
        const message = `the sample of receipt ${receiptId} was already found ${storedResult}`;
        throw new ApiError(409, 'sample_already_checked', message);
      }
      const claims = await listClaims(transaction, receipt);
      const now = clock.now();
      let reversedCents = 0;
      for (const {offerId, reason} of reversals) {
        const claim = claims.find(other => other.offerId === offerId);
        if (claim?.result !== 'credited') {
          throw createNotFoundError('credit of offer', offerId);
        }
        reversedCents += await reverseCredits(
          transaction,
          shopper,
          {receiptId, offerIds: [offerId]},
          reason,
          now,
        );
      }
      if (storedResult === 'unchecked' || reversedCents > 0) {
        await saveSampleResult(transaction, receiptId, result);
        await recordAuditEntry(transaction, {
          staffUserId: reviewerId,
          action: 'receipt.check_sample',
          subjectId: receiptId,
          details: {
            result,
            reversedCents,
            reversedOfferIds: reversals.map(({offerId}) => offerId),
          },
          createdAt: now,
        });
      }
    },
  );
}
