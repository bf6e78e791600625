/** Shares one call of `load` among all callers, and calls it again only after a rejection. */
export function memoizeAsync<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let promise: Promise<Value> | undefined;
  return () =>
    (promise ??= load().catch(error => {
      promise = undefined;
      throw error;
    }));
}
