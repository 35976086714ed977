import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Database } from '../database/pool';
import { createSharedRateLimiter, tryConsumeQuota } from '../http/rate-limiter';
import type { Requester } from './code-queries';

const DAY_SECONDS = 24 * 60 * 60;

// These two count per email and address, so a stranger exhausts only their own quota.
export const BURST_LIMIT = { name: 'code-burst', maxCount: 5, windowSeconds: 15 * 60 };
export const DAILY_LIMIT = { name: 'code-daily', maxCount: 10, windowSeconds: DAY_SECONDS };
// Bounds the mails and the guesses that any number of addresses can direct at one email.
export const EMAIL_LIMIT = { name: 'code-email', maxCount: 40, windowSeconds: DAY_SECONDS };
// Sized for a congregation that signs in on one Wi-Fi network.
export const ADDRESS_LIMIT = { name: 'code-address', maxCount: 1000, windowSeconds: 60 * 60 };

interface SendQuota {
  tryConsume(requester: Requester): Promise<boolean>;
  /** Returns the email's quota for a mail that was not sent. */
  refund(requester: Requester): Promise<void>;
  /** Other addresses keep their counts for the email. */
  reset(requester: Requester): Promise<void>;
}

interface Counter {
  limiter: RateLimiterAbstract;
  key: string;
}

async function refundCounters(counters: Counter[]): Promise<void> {
  await Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
}

export function createSendQuota(database: Database): SendQuota {
  const burstLimiter = createSharedRateLimiter(database, BURST_LIMIT);
  const dailyLimiter = createSharedRateLimiter(database, DAILY_LIMIT);
  const emailLimiter = createSharedRateLimiter(database, EMAIL_LIMIT);
  const addressLimiter = createSharedRateLimiter(database, ADDRESS_LIMIT);

  function getEmailCounters({ emailHash, addressHash }: Requester): Counter[] {
    const pairKey = `${emailHash}:${addressHash}`;
    return [
      { limiter: burstLimiter, key: pairKey },
      { limiter: dailyLimiter, key: pairKey },
      { limiter: emailLimiter, key: emailHash },
    ];
  }

  return {
    async tryConsume(requester) {
      // The widest limits count last, so one person's refused requests cost the others nothing.
      const addressCounter = { limiter: addressLimiter, key: requester.addressHash };
      const consumedCounters: Counter[] = [];
      for (const counter of [...getEmailCounters(requester), addressCounter]) {
        if (!(await tryConsumeQuota(counter.limiter, counter.key))) {
          await refundCounters(consumedCounters);
          return false;
        }
        consumedCounters.push(counter);
      }
      return true;
    },
    refund: (requester) => refundCounters(getEmailCounters(requester)),
    async reset(requester) {
      await Promise.all(getEmailCounters(requester).map(({ limiter, key }) => limiter.delete(key)));
    },
  };
}
