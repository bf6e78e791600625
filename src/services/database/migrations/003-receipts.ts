export const receiptsMigration: string[] = [
  `CREATE TABLE unsent_receipts (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    receipt_json TEXT NOT NULL,
    created_at TEXT NOT NULL
  )`,
];
