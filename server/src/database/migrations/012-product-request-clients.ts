export const productRequestClientsMigration = `
  alter table product_requests add column client_key text, add column address_key text;
`;
