export const receiptIdentifiersMigration = `
  alter table offer_receipt_terms rename to offer_receipt_identifiers;
`;
