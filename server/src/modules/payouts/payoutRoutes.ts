import {HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {assertCashBackRegion} from '../auth';
import {findSuspension} from '../suspensions';
import {calculateDestinationFingerprint} from './destinationService';
import {
  deletePayoutAccount,
  findPayoutAccount,
  savePayoutAccount,
} from './payoutAccountRepository';
import {cancelPayout, getOwnPayout, requestPayout} from './payoutService';
import {listOpenReconciliations} from './reconciliationRepository';
import {completeReconciliations} from './reconciliationService';
import {countActionablePayouts, searchPayouts} from './searchRepository';
import {getPayoutSettings} from './settingsRepository';
import {
  getStaffPayout,
  refusePayout,
  releasePayout,
  settlePayout,
  updatePayoutSettings,
} from './staffPayoutService';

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
    suspension: (await findSuspension(database, user)) ?? undefined,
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

  searchPayouts: async ({database, config}, {query}) => ({
    ...(await searchPayouts(
      database,
      query,
      calculateDestinationFingerprint(config, query.search),
    )),
    actionableCount: await countActionablePayouts(database),
  }),

  getStaffPayout: (context, {params}) =>
    getStaffPayout(context, params.payoutId),

  async releasePayout(context, {user, params, body}) {
    await releasePayout(context, user, params.payoutId, body.holdReasons);
    return {};
  },

  async refusePayout(context, {user, params, body}) {
    await refusePayout(context, user, params.payoutId, body.reason);
    return {};
  },

  async settlePayout(context, {user, params, body}) {
    await settlePayout(context, user, params.payoutId, body);
    return {};
  },

  getSettings: async ({database}) => ({
    ...(await getPayoutSettings(database)),
    reconciliations: await listOpenReconciliations(database),
  }),

  updateSettings: (context, {user, body}) =>
    updatePayoutSettings(context, user, body),

  async completeReconciliations(context, {user}) {
    await completeReconciliations(context, user);
    return {};
  },
};
