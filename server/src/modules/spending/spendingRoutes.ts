import {HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {createLineDownload, createReceiptDownload} from './csvService';
import {getMonthDetails, getPriceHistory} from './spendingService';

const DOWNLOAD_LIMIT: RateLimit = {
  name: 'spending-download',
  maxCount: 20,
  windowMs: HOUR_MS,
};

export const spendingHandlers: RouteHandlers<'spending'> = {
  getMonthDetails: (context, {user, query}) =>
    getMonthDetails(context, user.id, query.month),

  getPriceHistory: (context, {user, query}) =>
    getPriceHistory(context, user.id, query),

  async downloadReceipts(context, {user}) {
    await context.rateLimiter.consumeQuota(DOWNLOAD_LIMIT, user.id);
    return createReceiptDownload(context, user.id);
  },

  async downloadLines(context, {user}) {
    await context.rateLimiter.consumeQuota(DOWNLOAD_LIMIT, user.id);
    return createLineDownload(context, user.id);
  },
};
