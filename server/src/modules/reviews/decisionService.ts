import {
  ApiError,
  createNotFoundError,
  findApprovalRefusal,
  REVIEW_UNDO_WINDOW_MS,
  reviewDecisionSchema,
  SECOND_MS,
  type DecisionStatus,
  type ReviewDecision,
} from '@cartpenny/domain';
import {isDeepStrictEqual} from 'node:util';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {defineJob} from '../../jobs/job';
import {recordAuditEntry} from '../audit';
import {updateReceipt, type StoredReceipt} from '../receipts';
import {assertRetailerExists} from '../offers';
import {saveLeases} from './leaseRepository';
import {withReviewableReceipt} from './receiptLock';
import {
  findDecision,
  insertDecision,
  setDecisionStatus,
  type DecisionKey,
} from './reviewRepository';
import {getStaffReceipt} from './staffReceiptService';

/** The extra second lets an undo from the end of the window reach the server. */
export const DECISION_DELAY_MS = REVIEW_UNDO_WINDOW_MS + SECOND_MS;

/** The priority keeps decisions ahead of a backlog of OCR jobs. */
export const applyDecisionJob = defineJob<DecisionKey>(
  'apply_review_decision',
  {priority: -1},
);

export function enqueueDecision(
  database: Database,
  key: DecisionKey,
  delayMs: number,
): Promise<void> {
  return applyDecisionJob.enqueue(database, key, {
    delayMs,
    key: `${key.receiptId}:${key.decisionId}`,
  });
}

/** A receipt that nobody holds can be decided without a lease. */
function assertDecidable(
  {id, status, reviewerId, leaseExpiresAt}: StoredReceipt,
  callerId: string,
  now: Date,
): void {
  if (status === 'submitted') {
    return;
  }
  if (status !== 'in_review' || leaseExpiresAt === null) {
    const message = `receipt ${id} already has a decision`;
    throw new ApiError(409, 'already_decided', message);
  }
  if (reviewerId !== callerId && new Date(leaseExpiresAt) > now) {
    const message = `another reviewer holds receipt ${id} until ${leaseExpiresAt}`;
    throw new ApiError(409, 'receipt_leased', message);
  }
}

/** Checks and stores a decision. Nothing that the shopper sees changes until the job applies it. */
export function scheduleDecision(
  {config, database, clock}: ServerContext,
  reviewerId: string,
  key: DecisionKey,
  decision: ReviewDecision,
): Promise<DecisionStatus> {
  const {receiptId, decisionId} = key;
  return withReviewableReceipt(
    database,
    reviewerId,
    receiptId,
    async locked => {
      const {transaction, receipt} = locked;
      const stored = await findDecision(transaction, key);
      if (stored) {
        if (
          stored.reviewerId !== reviewerId ||
          !isDeepStrictEqual(
            reviewDecisionSchema.parse(stored.content),
            decision,
          )
        ) {
          const message = `decisionId ${decisionId} identifies a different decision`;
          throw new ApiError(409, 'decision_id_conflict', message);
        }
        return stored.status;
      }
      const now = clock.now();
      assertDecidable(receipt, reviewerId, now);
      await assertRetailerExists(transaction, decision);
      const refusal =
        decision.rejectReason === null &&
        findApprovalRefusal(
          await getStaffReceipt(config, transaction, receiptId, decision),
          decision,
        );
      if (refusal) {
        const message = `receipt ${receiptId} cannot be approved as requested: ${refusal}`;
        throw new ApiError(422, refusal, message);
      }
      await insertDecision(transaction, {
        receiptId,
        id: decisionId,
        reviewerId,
        content: JSON.stringify(decision),
        status: 'scheduled',
        applyAt: new Date(now.getTime() + DECISION_DELAY_MS),
      });
      await updateReceipt(transaction, receiptId, {
        status: 'in_review',
        reviewerId,
        leaseExpiresAt: null,
        // OCR that ends during the undo window must not add claims that the decision omits.
        shouldMatchOffers: false,
      });
      await enqueueDecision(transaction, key, DECISION_DELAY_MS);
      return 'scheduled';
    },
  );
}

/** Discards a scheduled decision and leases its receipt to the reviewer again. */
export function undoDecision(
  {database, clock}: ServerContext,
  reviewerId: string,
  key: DecisionKey,
): Promise<void> {
  const {receiptId, decisionId} = key;
  return withReviewableReceipt(
    database,
    reviewerId,
    receiptId,
    async locked => {
      const {transaction} = locked;
      const stored = await findDecision(transaction, key);
      if (stored?.reviewerId !== reviewerId) {
        throw createNotFoundError('decision', decisionId);
      }
      if (stored.status === 'applied') {
        const message = `decision ${decisionId} has already taken effect`;
        throw new ApiError(409, 'undo_expired', message);
      }
      if (stored.status === 'scheduled') {
        const now = clock.now();
        await setDecisionStatus(transaction, key, 'undone');
        await saveLeases(transaction, reviewerId, [receiptId], now);
        await recordAuditEntry(transaction, {
          staffUserId: reviewerId,
          action: 'receipt.undo',
          subjectId: receiptId,
          details: {decisionId},
          createdAt: now,
        });
      }
    },
  );
}
