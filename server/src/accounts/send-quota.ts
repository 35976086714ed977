import type { Database } from '../database/pool';
import { createSharedRateLimiter, tryConsumeQuota } from '../http/rate-limiter';

export const EMAIL_BURST_LIMIT = { name: 'code-burst', maxCount: 5, windowSeconds: 15 * 60 };
const EMAIL_DAILY_LIMIT = { name: 'code-daily', maxCount: 20, windowSeconds: 24 * 60 * 60 };
// Sized for a congregation that signs in on one Wi-Fi network.
export const ADDRESS_LIMIT = { name: 'code-address', maxCount: 1000, windowSeconds: 60 * 60 };

interface SendQuota {
  tryConsume(emailHash: string, addressHash: string): Promise<boolean>;
  /** Returns the email's quota for a mail that was not sent. */
  refund(emailHash: string): Promise<void>;
  reset(emailHash: string): Promise<void>;
}

export function createSendQuota(database: Database): SendQuota {
  const burstLimiter = createSharedRateLimiter(database, EMAIL_BURST_LIMIT);
  const dailyLimiter = createSharedRateLimiter(database, EMAIL_DAILY_LIMIT);
  const addressLimiter = createSharedRateLimiter(database, ADDRESS_LIMIT);

  async function refund(emailHash: string): Promise<void> {
    await Promise.all([burstLimiter.reward(emailHash), dailyLimiter.reward(emailHash)]);
  }

  return {
    refund,
    async tryConsume(emailHash, addressHash) {
      // The address counts last, so one person's refused requests cost their neighbours nothing.
      if (!(await tryConsumeQuota(burstLimiter, emailHash))) return false;
      if (!(await tryConsumeQuota(dailyLimiter, emailHash))) return false;
      if (await tryConsumeQuota(addressLimiter, addressHash)) return true;
      await refund(emailHash);
      return false;
    },
    async reset(emailHash) {
      await Promise.all([burstLimiter.delete(emailHash), dailyLimiter.delete(emailHash)]);
    },
  };
}
