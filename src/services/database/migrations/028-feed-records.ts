/** JSON escapes the quotation marks in a string, so these patterns occur only between offers and as a deal's key. */
const OFFER_SEPARATOR = `'},{"id":'`;
const DEAL_FEED_KEY = `'deals/' || substr(deal_json, instr(deal_json, '"retailerId":"') + 14, 36)`;

// The copied feeds have no cursor, so they show until their first download replaces them.
export const feedRecordsMigration: string[] = [
  `CREATE TABLE feeds (
    feed_key TEXT PRIMARY KEY NOT NULL,
    cursor TEXT NOT NULL,
    version TEXT NOT NULL
  )`,
  `CREATE TABLE feed_records (
    feed_key TEXT NOT NULL,
    id TEXT NOT NULL,
    end_time TEXT NOT NULL,
    record_json TEXT NOT NULL,
    PRIMARY KEY (feed_key, id)
  )`,
  'CREATE INDEX feed_records_end ON feed_records (feed_key, end_time)',
  `CREATE TABLE cached_responses (
    user_id TEXT NOT NULL,
    path TEXT NOT NULL,
    hash TEXT NOT NULL,
    body_json TEXT NOT NULL,
    PRIMARY KEY (user_id, path)
  )`,
  `INSERT OR IGNORE INTO feeds SELECT 'offers/' || region, '', '' FROM offer_pages`,
  `INSERT OR IGNORE INTO feed_records
    WITH RECURSIVE parts (region, offer_json, remaining_json) AS (
      SELECT region, '', substr(offers_json, 2, length(offers_json) - 2) || ',{"id":' FROM offer_pages
      UNION ALL
      SELECT region,
        substr(remaining_json, 1, instr(remaining_json, ${OFFER_SEPARATOR})),
        substr(remaining_json, instr(remaining_json, ${OFFER_SEPARATOR}) + 2)
      FROM parts WHERE instr(remaining_json, ${OFFER_SEPARATOR}) > 0
    )
    SELECT 'offers/' || region, substr(offer_json, 8, 36), '', offer_json FROM parts WHERE offer_json <> ''`,
  `INSERT OR IGNORE INTO feeds SELECT ${DEAL_FEED_KEY}, '', '' FROM circular_deals`,
  `INSERT OR IGNORE INTO feed_records SELECT ${DEAL_FEED_KEY}, id, '', deal_json FROM circular_deals`,
  `UPDATE OR REPLACE cache_entries SET user_id = 'catalog' WHERE key = 'retailers'`,
  'DROP TABLE offer_pages',
  'DROP TABLE circular_deals',
  'DROP TABLE circular_versions',
];
