import {setTimeout as delay} from 'node:timers/promises';

/** Resolves with the first truthy result of `readValue`. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  timeoutMs: number = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await delay(10);
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${readValue}`);
}
