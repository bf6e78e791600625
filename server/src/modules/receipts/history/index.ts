export {attachItems} from './digestRepository';
export type {ReceiptItem} from './digestTable';
export {
  findDistinctPurchases,
  type HistoryReceipt,
  type Purchase,
} from './distinctPurchases';
export {
  listMonthPurchases,
  listPaidItems,
  listReceiptHistory,
} from './purchaseService';
