export {saveDeletedAccountDebt} from './debtRepository';
export {listDestinationAccounts} from './destinationRepository';
export {
  calculateDestinationFingerprint,
  closeRewardAccount,
} from './destinationService';
export {payoutJobHandlers} from './payoutJobs';
export {findPayouts} from './payoutRepository';
export {payoutHandlers} from './payoutRoutes';
export type {PayoutTables} from './payoutTables';
export {PAYOUT_LOG_MESSAGE} from './processingService';
export {
  loggedPayoutSchema,
  reconcilePayouts,
  type LoggedPayout,
} from './reconciliationService';
export {selectHasPayPalId} from './searchRepository';
export {holdUnsentPayouts} from './transitionService';
