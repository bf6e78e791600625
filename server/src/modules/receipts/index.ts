export {findExtractedRetailerId, matchOffersToLines} from './claimService';
export {
  createReceiptExtractor,
  type KnownRetailer,
} from './reading/createReceiptExtractor';
export type {ReceiptExtractor} from './reading/receiptExtractor';
export {receiptJobHandlers} from './receiptJobs';
export {
  listClaims,
  updateReceipt,
  type NewClaim,
  type StoredReceipt,
} from './receiptRepository';
export {receiptHandlers} from './receiptRoutes';
export type {ReceiptTables} from './receiptTables';
