export const purchasesMigration = '';
