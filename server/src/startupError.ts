/** A set-up or usage problem whose one-line message tells the operator how to fix it. */
export class StartupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
