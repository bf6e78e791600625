export const circularsMigration: string[] = [
  `CREATE TABLE circular_versions (
    region TEXT PRIMARY KEY NOT NULL,
    version TEXT NOT NULL
  )`,
  `CREATE TABLE circular_deals (
    region TEXT NOT NULL,
    id TEXT NOT NULL,
    deal_json TEXT NOT NULL,
    PRIMARY KEY (region, id)
  )`,
];
