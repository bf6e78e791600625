import {HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {
  calculateSpending,
  getOwnReceipt,
  listOwnReceipts,
  listPurchasedLines,
} from './historyService';
import {claimMissedOffers} from './missedOfferService';
import {requestPrefill} from './prefillService';
import {submitReceipt} from './submissionService';

export const SUBMISSION_LIMIT: RateLimit = {
  name: 'receipt-submission',
  maxCount: 60,
  windowMs: HOUR_MS,
};

export const receiptHandlers: RouteHandlers<'receipts'> = {
  requestPrefill: (context, {user, body, createAbortSignal}) =>
    requestPrefill(context, user, body, createAbortSignal()),

  async submitReceipt(context, {user, body}) {
    await context.rateLimiter.consumeQuota(SUBMISSION_LIMIT, user.id);
    await submitReceipt(context, user.id, body);
    return getOwnReceipt(context, user.id, body.id);
  },

  listReceipts: (context, {user, query}) =>
    listOwnReceipts(context, user.id, query),

  getSpending: async (context, {user}) => ({
    months: await calculateSpending(context, user.id),
  }),

  listPurchasedLines: async (context, {user}) => ({
    lines: await listPurchasedLines(context, user.id),
  }),

  getReceipt: (context, {user, params}) =>
    getOwnReceipt(context, user.id, params.receiptId),

  async claimMissedOffers(context, {user, params}) {
    await claimMissedOffers(context, user.id, params.receiptId);
    return getOwnReceipt(context, user.id, params.receiptId);
  },
};
