import { rateLimit } from 'express-rate-limit';
import { Refusal } from './refusals.js';

/** Counts each address's calls in this instance's memory, for a minute. */
export const limitRate = (callsPerMinute) =>
  rateLimit({
    windowMs: 60_000,
    limit: callsPerMinute,
    standardHeaders: false,
    legacyHeaders: false,
    handler(_request, response, next) {
      response.set('Retry-After', '60');
      next(new Refusal(429, 'rate_limited', `Over ${callsPerMinute} calls a minute`));
    },
  });
