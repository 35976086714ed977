import { SESSION_LIFETIME_MS } from '@stuti/core/projector/session-code';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { HttpError } from '../http/http-error';
import { tryConsumeQuota } from '../http/rate-limiter';

export const MAX_FAILED_CODE_COUNT = 20;
const FAILURE_WINDOW_SECONDS = 60;

/**
 * Limits code guessing per address and process. A congregation shares one address, so successful
 * joins are free, a wrong code counts once however many phones retry it, and a throttled address
 * still reaches the sessions that it has already created or joined.
 */
export class JoinThrottle {
  private readonly failureCounts = new RateLimiterMemory({
    points: MAX_FAILED_CODE_COUNT,
    duration: FAILURE_WINDOW_SECONDS,
  });
  // These two limiters serve as expiring sets of address and code pairs.
  private readonly failedPairs = new RateLimiterMemory({
    points: 1,
    duration: FAILURE_WINDOW_SECONDS,
  });
  private readonly admittedPairs = new RateLimiterMemory({
    points: 1,
    duration: SESSION_LIFETIME_MS / 1000,
  });

  async assertAllowed(address: string, code: string): Promise<void> {
    const failures = await this.failureCounts.get(address);
    if (!failures || failures.remainingPoints > 0) return;
    if (await this.admittedPairs.get(`${address} ${code}`)) return;
    throw new HttpError(429, 'too_many_joins', 'Too many unknown codes. Retry in a minute.');
  }

  async recordSuccess(address: string, code: string): Promise<void> {
    await this.admittedPairs.penalty(`${address} ${code}`);
  }

  async recordFailure(address: string, code: string): Promise<void> {
    const isFirstFailure = await tryConsumeQuota(this.failedPairs, `${address} ${code}`);
    if (isFirstFailure) await this.failureCounts.penalty(address);
  }
}
