import type {RouteHandlers} from '../../http/routeHandler';
import {reopenOffer} from './creditService';
import {scheduleDecision, undoDecision} from './decisionService';
import {releaseLeases} from './leaseRepository';
import {leaseReceipts} from './leaseService';
import {getStaffReceipt} from './staffReceiptService';

export const reviewHandlers: RouteHandlers<'reviews'> = {
  leaseReceipts: (context, {user, body}) =>
    leaseReceipts(context, user.id, body),

  async releaseReceipts({database}, {user}) {
    await releaseLeases(database, user.id);
    return {};
  },

  getReceipt: ({database}, {params}) =>
    getStaffReceipt(database, params.receiptId),

  findEvidence: async ({database}, {params, body}) =>
    (await getStaffReceipt(database, params.receiptId, body)).evidence,

  decideReceipt: async (context, {user, params, body}) => ({
    status: await scheduleDecision(context, user.id, params, body),
  }),

  async undoDecision(context, {user, params}) {
    await undoDecision(context, user.id, params);
    return {};
  },

  async reopenOffer(context, {user, params, body}) {
    await reopenOffer(context, user.id, params.receiptId, body);
    return getStaffReceipt(context.database, params.receiptId);
  },
};
