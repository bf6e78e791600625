import {HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {uploadDocument, waitForDocument} from './documentService';
import {
  correctReceipt,
  deleteReceipt,
  withdrawReceipt,
} from './history/editService';
import {calculateSpending, listPurchasedLines} from './history/purchaseService';
import {searchReceipts} from './history/searchService';
import {getOwnReceipt, listOwnReceipts} from './historyService';
import {claimMissedOffers} from './missedOfferService';
import {requestPrefill} from './prefillService';
import {submitReceipt} from './submissionService';

export const SUBMISSION_LIMIT: RateLimit = {
  name: 'receipt-submission',
  maxCount: 60,
  windowMs: HOUR_MS,
};

export const receiptHandlers: RouteHandlers<'receipts'> = {
  uploadDocument: (context, {user, file}) =>
    uploadDocument(context, user.id, file),

  getDocument: (context, {user, params, query, createAbortSignal}) =>
    waitForDocument(
      context,
      user.id,
      params.documentId,
      query.timeoutSeconds,
      createAbortSignal(),
    ),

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

  searchReceipts: (context, {user, query}) =>
    searchReceipts(context, user.id, query),

  async correctReceipt(context, {user, params, body}) {
    await correctReceipt(context, user.id, params.receiptId, body);
    return getOwnReceipt(context, user.id, params.receiptId);
  },

  async withdrawReceipt(context, {user, params}) {
    await withdrawReceipt(context, user.id, params.receiptId);
    return getOwnReceipt(context, user.id, params.receiptId);
  },

  async deleteReceipt(context, {user, params}) {
    await deleteReceipt(context, user.id, params.receiptId);
    return {};
  },

  getReceipt: (context, {user, params}) =>
    getOwnReceipt(context, user.id, params.receiptId),

  async claimMissedOffers(context, {user, params}) {
    await claimMissedOffers(context, user.id, params.receiptId);
    return getOwnReceipt(context, user.id, params.receiptId);
  },
};
