/** Returns `records` by their value of `key`. A later record replaces an earlier one. */
export function indexBy<Key extends string, Item extends Record<Key, string>>(
  records: readonly Item[],
  key: Key,
): Record<string, Item> {
  return Object.fromEntries(records.map(record => [record[key], record]));
}
