import { SESSION_LIFETIME_MS } from '@stuti/core/projector/session-code';
import { RateLimiterMemory, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { createKeyedHash } from '../accounts/keyed-hash';
import type { Database } from '../database/pool';
import { HttpError } from '../http/http-error';
import { createSharedRateLimiter, tryConsumeQuota } from '../http/rate-limiter';
import { createSessionNotFoundError } from './session-errors';
import type { SessionRegistry } from './session-registry';

export const MAX_FAILED_CODE_COUNT = 20;
const FAILURE_WINDOW_SECONDS = 60;
const ADMISSION_SECONDS = SESSION_LIFETIME_MS / 1000;

const FAILURE_LIMIT = {
  name: 'join-failures',
  maxCount: MAX_FAILED_CODE_COUNT,
  windowSeconds: FAILURE_WINDOW_SECONDS,
  cachesRefusals: true,
};
// A limiter with a count of 1 serves as an expiring set, here of address and code pairs.
const FAILED_PAIRS = { name: 'join-failed', maxCount: 1, windowSeconds: FAILURE_WINDOW_SECONDS };
const ADMITTED_PAIRS = { name: 'join-admitted', maxCount: 1, windowSeconds: ADMISSION_SECONDS };

function getPairKey(address: string, code: string): string {
  return `${address} ${code}`;
}

/**
 * Limits code guessing per address, across processes. A congregation shares one address, so
 * successful joins are free, a wrong code counts once however many phones retry it, and a throttled
 * address still reaches the sessions that it has already created or joined.
 */
export class JoinThrottle {
  private readonly failureCounts: RateLimiterAbstract;
  private readonly failedPairs: RateLimiterAbstract;
  private readonly admittedPairs: RateLimiterAbstract;
  private readonly hashValue: (value: string) => string;
  // With these two, only the first display of an address and code queries the shared limiters.
  private readonly cachedAdmissions = new RateLimiterMemory({
    points: 1,
    duration: ADMISSION_SECONDS,
  });
  private readonly activeChecks = new Map<string, Promise<void>>();

  constructor(
    database: Database,
    tokenSecret: string,
    private readonly registry: SessionRegistry,
  ) {
    this.failureCounts = createSharedRateLimiter(database, FAILURE_LIMIT);
    this.failedPairs = createSharedRateLimiter(database, FAILED_PAIRS);
    this.admittedPairs = createSharedRateLimiter(database, ADMITTED_PAIRS);
    this.hashValue = createKeyedHash(tokenSecret, 'join');
  }

  /** For a pair that is not admitted yet, throws if `address` is throttled or `code` is unknown. */
  async assertAdmitted(address: string, code: string): Promise<void> {
    const pairKey = getPairKey(address, code);
    if (await this.cachedAdmissions.get(pairKey)) return;
    const check =
      this.activeChecks.get(pairKey) ??
      this.checkAttempt(address, code).finally(() => this.activeChecks.delete(pairKey));
    this.activeChecks.set(pairKey, check);
    await check;
  }

  async recordAdmission(address: string, code: string): Promise<void> {
    const pairKey = getPairKey(address, code);
    await this.admittedPairs.penalty(this.hashValue(pairKey));
    await this.cachedAdmissions.penalty(pairKey);
  }

  private async checkAttempt(address: string, code: string): Promise<void> {
    const pairKey = getPairKey(address, code);
    const pairHash = this.hashValue(pairKey);
    if (await this.admittedPairs.get(pairHash)) {
      await this.cachedAdmissions.penalty(pairKey);
      return;
    }
    // An attempt is counted before its lookup and refunded after it, so parallel guesses count too.
    const addressHash = this.hashValue(address);
    if (!(await tryConsumeQuota(this.failureCounts, addressHash))) {
      throw new HttpError(429, 'too_many_joins', 'Too many unknown codes. Retry in a minute.');
    }
    if (!(await this.registry.loadSession(code))) {
      const isFirstFailure = await tryConsumeQuota(this.failedPairs, pairHash);
      if (!isFirstFailure) await this.failureCounts.reward(addressHash);
      throw createSessionNotFoundError();
    }
    await Promise.all([
      this.failureCounts.reward(addressHash),
      this.recordAdmission(address, code),
    ]);
  }
}
