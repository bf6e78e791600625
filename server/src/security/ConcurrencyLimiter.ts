import {createRateLimitError} from './rateLimiter';

export interface ConcurrencyLimit {
  /** A plural noun phrase for the error message, such as `open polls per session`. */
  name: string;
  maxCount: number;
}

const RETRY_AFTER_SECONDS = 5;

/** Counts one process's requests in flight, since the memory and sockets that they hold are that process's. */
export class ConcurrencyLimiter {
  private readonly countsByKey = new Map<string, number>();

  /** Runs `action`, or throws a 429 ApiError at once if a subject is at its limit. An omitted subject is the process. */
  async runWithinLimits<Result>(
    limits: [limit: ConcurrencyLimit, subject?: string][],
    action: () => Promise<Result>,
  ): Promise<Result> {
    const keys = limits.map(([{name, maxCount}, subject = '']) => {
      const key = `${name}:${subject}`;
      if ((this.countsByKey.get(key) ?? 0) >= maxCount) {
        throw createRateLimitError(
          `the limit of ${maxCount} ${name} is reached`,
          RETRY_AFTER_SECONDS,
        );
      }
      return key;
    });
    this.addToCounts(keys, 1);
    try {
      return await action();
    } finally {
      this.addToCounts(keys, -1);
    }
  }

  private addToCounts(keys: string[], increment: number): void {
    for (const key of keys) {
      const count = (this.countsByKey.get(key) ?? 0) + increment;
      if (count > 0) {
        this.countsByKey.set(key, count);
      } else {
        this.countsByKey.delete(key);
      }
    }
  }
}
