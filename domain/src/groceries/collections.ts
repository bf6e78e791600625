/** Returns a getter that calls `createValue` once, on first use. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

const MAX_CACHE_SIZE = 10_000;

/** Caches `computeValue` by key. The cache is cleared at `maxSize` entries. */
export function memoizeByKey<Value>(
  computeValue: (key: string) => Value,
  maxSize: number = MAX_CACHE_SIZE,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= maxSize) {
        cache.clear();
      }
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

export function appendToIndex<Key, Value>(
  index: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const values = index.get(key);
  if (values) {
    values.push(value);
  } else {
    index.set(key, [value]);
  }
}

/** Removes one occurrence of `value`, and `key` with its last value. */
export function removeFromIndex<Key, Value>(
  index: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const values = index.get(key) ?? [];
  const valueIndex = values.indexOf(value);
  if (valueIndex >= 0) {
    values.splice(valueIndex, 1);
  }
  if (values.length === 0) {
    index.delete(key);
  }
}
