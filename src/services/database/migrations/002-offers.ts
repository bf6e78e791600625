export const offersMigration: string[] = [
  `CREATE TABLE offer_pages (
    region TEXT NOT NULL,
    page_index INTEGER NOT NULL,
    feed_version TEXT NOT NULL,
    offers_json TEXT NOT NULL,
    PRIMARY KEY (region, page_index)
  )`,
];
