import type {RouteHandlers} from '../../http/routeHandler';
import {
  getApprovalSettings,
  listUncheckedSamples,
} from './automatic/approvalRepository';
import {checkSample} from './automatic/sampleService';
import {updateApprovalSettings} from './automatic/screeningService';
import {reopenOffer} from './creditService';
import {scheduleDecision, undoDecision} from './decisionService';
import {releaseLeases} from './leaseRepository';
import {leaseReceipts} from './leaseService';
import {searchDecidedReceipts} from './reports/decidedReceiptRepository';
import {calculateReviewStatistics} from './reports/statisticsRepository';
import {getStaffReceipt} from './staffReceiptService';

export const reviewHandlers: RouteHandlers<'reviews'> = {
  leaseReceipts: (context, {user, body}) =>
    leaseReceipts(context, user.id, body),

  async releaseReceipts({database}, {user}) {
    await releaseLeases(database, user.id);
    return {};
  },

  getReceipt: ({config, database}, {params}) =>
    getStaffReceipt(config, database, params.receiptId),

  findEvidence: async ({config, database}, {params, body}) =>
    (await getStaffReceipt(config, database, params.receiptId, body)).evidence,

  decideReceipt: async (context, {user, params, body}) => ({
    status: await scheduleDecision(context, user.id, params, body),
  }),

  async undoDecision(context, {user, params}) {
    await undoDecision(context, user.id, params);
    return {};
  },

  async reopenOffer(context, {user, params, body}) {
    await reopenOffer(context, user.id, params.receiptId, body);
    return getStaffReceipt(context.config, context.database, params.receiptId);
  },

  searchDecidedReceipts: ({database}, {query}) =>
    searchDecidedReceipts(database, query),

  getStatistics: ({database, clock}, {query}) =>
    calculateReviewStatistics(database, query.dayCount, clock.now()),

  listSamples: ({database}, {user}) => listUncheckedSamples(database, user.id),

  async checkSample(context, {user, params, body}) {
    await checkSample(context, user.id, params.receiptId, body);
    return {};
  },

  getApprovalSettings: ({database}) => getApprovalSettings(database),

  async updateApprovalSettings(context, {user, body}) {
    await updateApprovalSettings(context, user.id, body);
    return body;
  },
};
