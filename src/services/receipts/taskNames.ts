export const RECEIPT_QUEUE_TASK_NAME = 'receipt-queue';
export const PREFILL_TASK_NAME = 'receipt-prefill';
export const RECEIPT_LIST_TASK_NAME = 'receipts';
export const SPENDING_TASK_NAME = 'spending';
export const PURCHASED_LINE_TASK_NAME = 'purchased-lines';
