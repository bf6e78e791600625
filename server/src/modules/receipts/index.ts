export {
  enforceClaimBudgets,
  findExtractedRetailerId,
  isEligibleOffer,
} from './claimService';
export {
  backfillFingerprints,
  findDuplicates,
  lockOrder,
  saveFingerprints,
} from './fingerprints/fingerprintService';
export * from './history';
export {getOwnReceipt} from './historyService';
export {
  createReceiptExtractor,
  type KnownRetailer,
} from './reading/createReceiptExtractor';
export type {ReceiptExtractor} from './reading/receiptExtractor';
export {receiptJobHandlers} from './receiptJobs';
export {
  findReceipt,
  isReturnExpression,
  listClaims,
  lockReceipt,
  updateReceipt,
  type NewClaim,
  type StoredReceipt,
} from './receiptRepository';
export {receiptHandlers} from './receiptRoutes';
export type {ReceiptTables} from './receiptTables';
export {enqueueScreening, screenReceiptJob} from './screeningJob';
