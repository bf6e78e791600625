export const receiptsMigration: string[] = [];
