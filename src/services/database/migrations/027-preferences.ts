export const preferencesMigration: string[] = [
  `CREATE TABLE preferences (
    user_id TEXT NOT NULL,
    path TEXT NOT NULL,
    edit_json TEXT NOT NULL,
    PRIMARY KEY (user_id, path)
  )`,
];
