import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { HttpError } from './http-error';
import { tryConsumeQuota } from './rate-limiter';

const WINDOW_SECONDS = 60;

/** Counts in memory, so that a flood of requests does not become a flood of database writes. */
export function createRequestRateLimit(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: WINDOW_SECONDS });
  return async (request, response, next) => {
    if (await tryConsumeQuota(limiter, request.ip ?? '')) return next();
    response.setHeader('Retry-After', WINDOW_SECONDS);
    throw new HttpError(
      429,
      'rate_limited',
      `The limit is ${requestsPerMinute} requests a minute.`,
    );
  };
}
