import { Router } from 'express';
import { z } from 'zod';
import { limitRate } from '../middleware/rateLimit.js';
import { parseInput } from '../middleware/refusals.js';
import { saveSubscription } from '../push/subscriptions.js';
import { stopIdList } from './inputs.js';

// Each call is a write. A phone makes a few in a week, so this serves a mobile network's address.
const CALLS_PER_MINUTE = 120;

const TOKEN_RULE = { error: 'must be 1 to 4096 printable ASCII characters, with no space' };

// Strict, so that a body which claims a purchase or a role is refused.
const subscription = z.strictObject(
  { token: z.string(TOKEN_RULE).regex(/^[!-~]{1,4096}$/, TOKEN_RULE), stopIds: stopIdList },
  { error: 'The body must be JSON with token and stopIds, and nothing else' },
);

export function subscriptionRoutes({ store, clock }) {
  return Router().put(
    '/alert-subscriptions',
    limitRate(CALLS_PER_MINUTE),
    async (request, response) => {
      await saveSubscription(store, parseInput(subscription, request.body), clock.now());
      response.status(204).end();
    },
  );
}
