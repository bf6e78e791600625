import {z} from 'zod';

export const FEED_PAGE_SIZE = 500;
const MAX_CURSOR_LENGTH = 400;

/** Omitted for a first download. */
export const feedCursorSchema = z.string().max(MAX_CURSOR_LENGTH).optional();

/** One page of the changes that bring a device's copy of a feed up to date. */
export const feedPageSchema = z.object({
  /** The new and changed records, as one array per field, which compresses better than objects do. */
  columns: z.record(z.string(), z.array(z.unknown())),
  removedIds: z.array(z.string()),
  /** True if the download starts over: a record that is not in this page or a later one is removed. */
  isReset: z.boolean(),
  /** A record that ends before this instant or date is removed, without an entry in `removedIds`. */
  minEndTime: z.string(),
  /** The `cursor` of the next request. */
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export function encodeColumns<Row>(
  records: Row[],
  fieldNames: (keyof Row & string)[],
): FeedPage['columns'] {
  return Object.fromEntries(
    records.length > 0
      ? fieldNames.map(name => [name, records.map(record => record[name])])
      : [],
  );
}

export function decodeRecord(
  columns: FeedPage['columns'],
  recordIndex: number,
): Record<string, unknown> {
  const record: Record<string, unknown> = {};
  for (const name in columns) {
    record[name] = columns[name]![recordIndex];
  }
  return record;
}
