export const scansMigration: string[] = [
  `CREATE TABLE scans (
    id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    format TEXT NOT NULL,
    gtin TEXT,
    link_verdict TEXT,
    is_favorite INTEGER NOT NULL,
    favorite_changed_at TEXT NOT NULL,
    scanned_at TEXT NOT NULL,
    created_revision INTEGER,
    search_text TEXT NOT NULL,
    escaped_value TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  )`,
  'CREATE INDEX scans_time ON scans (user_id, scanned_at, id)',
  'CREATE INDEX scans_favorite ON scans (user_id, is_favorite, scanned_at, id)',
  'CREATE INDEX scans_revision ON scans (user_id, created_revision)',
  `CREATE TABLE products (
    user_id TEXT NOT NULL,
    gtin TEXT NOT NULL,
    search_text TEXT NOT NULL,
    product_json TEXT NOT NULL,
    PRIMARY KEY (user_id, gtin)
  )`,
];
