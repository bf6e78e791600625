export const scanLabelsMigration: string[] = [
  'ALTER TABLE scans ADD COLUMN name TEXT',
  'ALTER TABLE scans ADD COLUMN retailer_id TEXT',
  'ALTER TABLE scans ADD COLUMN label_changed_at TEXT',
  "ALTER TABLE scans ADD COLUMN search_name TEXT NOT NULL DEFAULT ''",
  // Version 1.2 dropped the labels that other devices set, so the feed is read again and confirms each scan.
  `UPDATE cache_entries SET value_json = '{"revision":0,"clearedRevision":0}' WHERE key = 'scan-cursor'`,
  'UPDATE scans SET created_revision = NULL',
];
