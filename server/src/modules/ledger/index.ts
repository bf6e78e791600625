export {scheduleClearingNotification} from './clearingService';
export {
  findCorrection,
  findCreditOwnerId,
  forfeitBalance,
  hasReversal,
  insertCorrection,
  listRecentReversals,
  sumGoodwillCents,
  type CorrectionRow,
} from './correctionRepository';
export {checkLedgerInvariants} from './ledgerInvariants';
export {insertEntry, listEntries, reverseDebit} from './ledgerRepository';
export {creditOffer, getBalance, type CreditResult} from './ledgerService';
export type {LedgerTables} from './ledgerTables';
export {reverseCredits} from './reversalService';
