export {payoutJobHandlers} from './payoutJobs';
export {erasePayoutDestinations, findPayouts} from './payoutRepository';
export {payoutHandlers} from './payoutRoutes';
export type {PayoutTables} from './payoutTables';
export {PAYOUT_LOG_MESSAGE} from './processingService';
export {
  loggedPayoutSchema,
  reconcilePayouts,
  type LoggedPayout,
} from './reconciliationService';
