/** Returns whether any entry matches `url`. `hostSuffixes` comes from `listHostSuffixes`. */
export type UrlMatcher = (url: URL, hostSuffixes: string[]) => boolean;

export function getOrCreate<Value>(
  map: Map<string, Value>,
  key: string,
  createValue: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}
