export const listsMigration: string[] = [
  `CREATE TABLE lists (
    user_id TEXT NOT NULL,
    list_id TEXT NOT NULL,
    header_json TEXT NOT NULL,
    PRIMARY KEY (user_id, list_id)
  )`,
  `CREATE TABLE list_items (
    user_id TEXT NOT NULL,
    list_id TEXT NOT NULL,
    item_id TEXT NOT NULL,
    item_json TEXT NOT NULL,
    PRIMARY KEY (user_id, list_id, item_id)
  ) WITHOUT ROWID`,
];
