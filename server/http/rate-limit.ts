import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, MemoryStore, type Options, rateLimit } from 'express-rate-limit';

import { MINUTE_MS } from '@domain/common/durations';

import type { ServerContext } from '../context';
import { createRateLimitedError } from './api-error';

/** The client's IPv4 address or IPv6 subnet. It is held in memory only. */
export function getClientKey({ ip = '' }: Pick<Request, 'ip'>): string {
  return ipKeyGenerator(ip);
}

/** A per-minute limit, keyed by client address unless `options` has a `keyGenerator`. */
export function createRateLimiter(
  context: ServerContext,
  options: Partial<Pick<Options, 'limit' | 'keyGenerator' | 'skip' | 'skipSuccessfulRequests' | 'requestWasSuccessful'>>
): RequestHandler {
  const store = new MemoryStore();
  context.rateLimitStores.push(store);
  return rateLimit({
    store,
    windowMs: MINUTE_MS,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: getClientKey,
    handler: (_request, _response, next) => next(createRateLimitedError()),
    ...options,
  });
}

/** Counts only 400 and 401 responses, so that retries after a 429 or a server error do not count towards `limit`. */
export function createFailureLimiter(
  context: ServerContext,
  options: Partial<Pick<Options, 'limit' | 'keyGenerator'>>
): RequestHandler {
  return createRateLimiter(context, {
    ...options,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, { statusCode }) => statusCode !== 400 && statusCode !== 401,
  });
}
