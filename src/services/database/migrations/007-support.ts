export const supportMigration: string[] = [
  `CREATE TABLE tickets (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    ticket_json TEXT NOT NULL,
    token TEXT,
    screenshot_path TEXT,
    screenshot_error_code TEXT,
    read_reply_id TEXT,
    PRIMARY KEY (user_id, id)
  )`,
  `CREATE TABLE ticket_drafts (
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    id TEXT NOT NULL,
    contact_email TEXT,
    message TEXT NOT NULL,
    screenshot_path TEXT,
    PRIMARY KEY (user_id, key)
  )`,
];
