export const scanIndexMigration: string[] = [
  'ALTER TABLE scans ADD COLUMN is_device_only INTEGER NOT NULL DEFAULT 0',
  // Derived columns need the parsers, so `ScanService` recomputes them in rows where this is 0.
  'ALTER TABLE scans ADD COLUMN is_indexed INTEGER NOT NULL DEFAULT 0',
  'CREATE INDEX scans_unindexed ON scans (user_id, is_indexed) WHERE is_indexed = 0',
  'CREATE TABLE unsafe_links (user_id TEXT NOT NULL, address TEXT NOT NULL, PRIMARY KEY (user_id, address))',
  'CREATE TABLE missing_products (user_id TEXT NOT NULL, gtin TEXT NOT NULL, PRIMARY KEY (user_id, gtin))',
];
