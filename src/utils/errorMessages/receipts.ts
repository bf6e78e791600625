export const receiptErrorMessages = {};
