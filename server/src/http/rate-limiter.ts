import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Database } from '../database/pool';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** Refuses a key past its limit without a query, until its window ends. */
  cachesRefusals?: boolean;
}

/** Creates a limiter that counts in PostgreSQL, so the limit holds across server processes. */
export function createSharedRateLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
    inMemoryBlockOnConsumed: limit.cachesRefusals ? limit.maxCount + 1 : undefined,
  });
}

/** Counts one use of `key`, and returns false when that exceeds the limit. */
export async function tryConsumeQuota(limiter: RateLimiterAbstract, key: string): Promise<boolean> {
  try {
    await limiter.consume(key);
    return true;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) return false;
    throw rejection;
  }
}

/** Deletes the counters of every shared limiter whose key contains `keyPart`. */
export async function deleteSharedCounters(database: Database, keyPart: string): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE strpos(key, $1) > 0', [keyPart]);
}
