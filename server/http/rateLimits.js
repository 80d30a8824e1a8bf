import { MINUTE_MS } from '@dangbeon/rules/time.js';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from './ApiError.js';

const COMMON_OPTIONS = {
  windowMs: MINUTE_MS,
  legacyHeaders: false,
  handler: (req, res, next) => next(new ApiError(429, 'common.rateLimited')),
};

/** Staff share the store's Wi-Fi address, so only requests before sign-in count per address. */
export function createAddressLimiter(limit) {
  return rateLimit({ ...COMMON_OPTIONS, limit });
}

export function createAccountLimiter(limit) {
  return rateLimit({
    ...COMMON_OPTIONS,
    limit,
    // A display has its own quota, so it cannot exhaust its owner's.
    keyGenerator: (req) => (req.session.displayStoreId ? req.session.id : req.user.id),
  });
}
