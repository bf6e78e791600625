import {
  createReviewDraft,
  getReceiptCorrection,
  type ReviewDecision,
  type ReviewDraft,
  type ReviewEdits,
} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import type {DevServer} from '../../../../../dev/server/startDevServer';
import type {TestUser} from '../../../../../dev/testing';
import {applyDecision} from '../creditService';
import type {DecisionKey} from '../reviewRepository';

/** Returns what the review page shows after `edits`. */
export async function loadTestDraft(
  {api}: TestUser,
  receiptId: string,
  edits: ReviewEdits = {},
): Promise<ReviewDraft> {
  const params = {receiptId};
  const receipt = await api.reviews.getReceipt({params});
  const body = getReceiptCorrection(receipt, edits);
  const evidence = edits.correction
    ? await api.reviews.findEvidence({params, body})
    : receipt.evidence;
  return createReviewDraft({...receipt, evidence}, edits);
}

/** Sends the suggested decision with every flag acknowledged. A `rejectReason` makes it a rejection. */
export async function scheduleTestDecision(
  reviewer: TestUser,
  receiptId: string,
  overrides: Partial<ReviewDecision> = {},
): Promise<{params: DecisionKey; body: ReviewDecision}> {
  const {decision, flags} = await loadTestDraft(reviewer, receiptId);
  const request = {
    params: {receiptId, decisionId: randomUUID()},
    body: {
      ...decision,
      acknowledgedFlagIds: flags.map(({id}) => id),
      ...(overrides.rejectReason && {approvedOffers: []}),
      ...overrides,
    },
  };
  await reviewer.api.reviews.decideReceipt(request);
  return request;
}

/** As `scheduleTestDecision`, and applies the decision without moving the clock. */
export async function decideTestReceipt(
  server: DevServer,
  reviewer: TestUser,
  receiptId: string,
  overrides: Partial<ReviewDecision> = {},
): Promise<void> {
  const {params} = await scheduleTestDecision(reviewer, receiptId, overrides);
  await applyDecision(server.context, params);
}
