import {ApiError, SECOND_MS} from '@cartpenny/domain';
import type {Pool} from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {calculateHmac} from './secrets';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export function createRateLimitError(
  message: string,
  retryAfterSeconds: number,
): ApiError {
  return new ApiError(429, 'rate_limited', message, {retryAfterSeconds});
}

/** Fixed-window counters that every process shares. Subjects, such as addresses, are stored as HMACs. */
export class RateLimiter {
  private readonly limitersByName = new Map<string, RateLimiterPostgres>();

  constructor(
    private readonly pool: Pool,
    private readonly hmacSecret: string,
  ) {}

  /** Counts `useCount` uses by `subject` and throws a 429 ApiError past the limit. Call it outside a transaction. */
  async consumeQuota(
    limit: RateLimit,
    subject: string,
    useCount: number = 1,
  ): Promise<void> {
    try {
      await this.getLimiter(limit).consume(this.hashSubject(subject), useCount);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      throw createRateLimitError(
        `${limit.name} is limited to ${limit.maxCount} per ${limit.windowMs / SECOND_MS} s`,
        Math.ceil(rejection.msBeforeNext / SECOND_MS),
      );
    }
  }

  async refundQuota(limit: RateLimit, subject: string): Promise<void> {
    await this.getLimiter(limit).reward(this.hashSubject(subject));
  }

  /** The library measures windows in real time, not on the injected clock. */
  async deleteExpiredCounters(): Promise<void> {
    await this.pool.query('delete from rate_limits where expire < $1', [
      Date.now(),
    ]);
  }

  private hashSubject(subject: string): string {
    return calculateHmac(this.hmacSecret, 'rate-limit', subject);
  }

  private getLimiter({
    name,
    maxCount,
    windowMs,
  }: RateLimit): RateLimiterPostgres {
    const limiter =
      this.limitersByName.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowMs / SECOND_MS,
      });
    this.limitersByName.set(name, limiter);
    return limiter;
  }
}
