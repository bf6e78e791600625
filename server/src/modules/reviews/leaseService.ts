import {
  REVIEW_LEASE_COUNT,
  type LeaseRequest,
  type ReviewQueue,
} from '@cartpenny/domain';
import {sum} from 'es-toolkit';
import type {Config} from '../../config';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {recordAuditEntry} from '../audit';
import {lockUser} from '../auth';
import {assignMailbox} from '../offers';
import {
  countWaitingFlags,
  lockNextReceiptIds,
  lockRenewableReceipts,
  measureQueue,
  releaseLeases,
  saveLeases,
} from './leaseRepository';
import {findStaffReceipt} from './staffReceiptService';

async function replaceLeases(
  config: Config,
  transaction: Database,
  reviewerId: string,
  {receiptIds, skippedReceiptIds, flagFilter}: LeaseRequest,
  now: Date,
): Promise<string[]> {
  // Serializes one reviewer's requests, so that together they stay within REVIEW_LEASE_COUNT.
  const reviewer = await lockUser(transaction, reviewerId);
  if (reviewer) {
    await assignMailbox(config, transaction, reviewer);
  }
  const requestedIds = [...new Set(receiptIds)].filter(
    id => !skippedReceiptIds.includes(id),
  );
  const renewableIds = (
    await lockRenewableReceipts(transaction, reviewerId, requestedIds, now)
  ).map(({id}) => id);
  const retainedIds = requestedIds.filter(id => renewableIds.includes(id));
  await releaseLeases(transaction, reviewerId, retainedIds);
  const nextIds = await lockNextReceiptIds(
    transaction,
    reviewerId,
    {
      excludedIds: [...retainedIds, ...skippedReceiptIds],
      flagFilter,
      limit: REVIEW_LEASE_COUNT - retainedIds.length,
    },
    now,
  );
  const leasedIds = [...retainedIds, ...nextIds];
  await saveLeases(transaction, reviewerId, leasedIds, now);
  for (const subjectId of renewableIds) {
    if (skippedReceiptIds.includes(subjectId)) {
      await recordAuditEntry(transaction, {
        staffUserId: reviewerId,
        action: 'receipt.skip',
        subjectId,
        createdAt: now,
      });
    }
  }
  return leasedIds;
}

export async function leaseReceipts(
  {config, database, clock}: ServerContext,
  reviewerId: string,
  request: LeaseRequest,
): Promise<ReviewQueue> {
  const now = clock.now();
  const leasedIds = await database
    .transaction()
    .execute(transaction =>
      replaceLeases(config, transaction, reviewerId, request, now),
    );
  const [{waitingCounts, oldestAgeMs}, flagCounts, ...receipts] =
    await Promise.all([
      measureQueue(database, now),
      countWaitingFlags(database),
      ...leasedIds.map(id => findStaffReceipt(config, database, id)),
    ]);
  return {
    receipts: receipts.filter(receipt => receipt !== undefined),
    waitingCount: sum(waitingCounts),
    flagCounts,
    oldestAgeMs,
  };
}
