import {HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {assertCashBackRegion} from '../auth';
import {
  deletePayoutAccount,
  findPayoutAccount,
  listUnresolvedPayouts,
  savePayoutAccount,
} from './payoutRepository';
import {cancelPayout, getOwnPayout, requestPayout} from './payoutService';
import {settlePayoutAsStaff} from './settlementService';

const PAYOUT_LIMIT: RateLimit = {
  name: 'payout-request',
  maxCount: 60,
  windowMs: HOUR_MS,
};

export const payoutHandlers: RouteHandlers<'payouts'> = {
  async requestPayout(context, {user, body}) {
    await context.rateLimiter.consumeQuota(PAYOUT_LIMIT, user.id);
    return requestPayout(context, user.id, body);
  },

  getAccount: async ({database}, {user}) => ({
    account: await findPayoutAccount(database, user.id),
  }),

  async linkAccount({database}, {user, body}) {
    assertCashBackRegion(user);
    await savePayoutAccount(database, user.id, body);
    return body;
  },

  async unlinkAccount({database}, {user}) {
    await deletePayoutAccount(database, user.id);
    return {};
  },

  getPayout: (context, {user, params}) =>
    getOwnPayout(context, user.id, params.payoutId),

  cancelPayout: (context, {user, params}) =>
    cancelPayout(context, user.id, params.payoutId),

  listUnresolvedPayouts: async ({database}) => ({
    payouts: await listUnresolvedPayouts(database),
  }),

  async settlePayout(context, {user, params, body}) {
    await settlePayoutAsStaff(context, user, params.payoutId, body);
    return {};
  },
};
