export const digitalReceiptsMigration = '';
