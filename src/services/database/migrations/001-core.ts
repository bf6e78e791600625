export const coreMigration: string[] = [
  'CREATE TABLE session_user (user_id TEXT PRIMARY KEY, user_json TEXT NOT NULL)',
  `CREATE TABLE cache_entries (
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    value_json TEXT NOT NULL,
    PRIMARY KEY (user_id, key)
  )`,
  `CREATE TABLE outbox (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    queue_name TEXT NOT NULL,
    operation_json TEXT NOT NULL,
    description TEXT NOT NULL,
    error_code TEXT,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_queue ON outbox (user_id, queue_name)',
];
