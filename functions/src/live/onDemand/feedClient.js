import { download, FeedError } from '../../feeds/download.js';
import { parseJson } from '../../feeds/json.js';
import { createQuota } from './quota.js';
import { createSharedCache } from './sharedCache.js';

// The arrivals of the longest Tube line come to about 2 MB.
const MAX_ANSWER_BYTES = 8_000_000;
const TOO_MANY_REQUESTS = 429;

/** Calls one publisher's JSON feeds within its `callsPerMinute` and `refreshesAtOnce`. */
export function createFeedClient(outside, limits) {
  const quota = createQuota(outside, limits);
  const cache = createSharedCache(outside, limits);

  async function call(feed, { path, params, deadline, isMinor }) {
    const secondsLeft = () => Math.max(Math.round(deadline - performance.now()) / 1000, 0);
    if (secondsLeft() === 0 || !(await quota.take({ isMinor }))) {
      throw new FeedError(`${feed.name} was not asked, to keep within its limits`);
    }
    try {
      const options = { path, params, timeoutSeconds: secondsLeft(), maxBytes: MAX_ANSWER_BYTES };
      return parseJson(await download(feed, options), feed.name);
    } catch (error) {
      if (error.status !== TOO_MANY_REQUESTS) throw error;
      await quota.backOff(error.retryAfter);
      throw new FeedError(`${error.message}: over its quota, or the key is wrong`, error);
    }
  }

  return {
    /** Gives `parse(answer)`, or throws by `deadline`, a time of `performance.now()`. */
    async get(feed, { parse, ...request }) {
      const parsed = parse(await call(feed, request));
      quota.noteSuccess(feed.name);
      return parsed;
    },

    /** The shared cache's `read`, which is not refreshed while the quota is spent. */
    cached: (request) => cache.read({ ...request, isHeldBack: () => quota.isSpent(request) }),
    held: cache.held,

    async health(feeds) {
      const names = feeds.filter(Boolean).map((feed) => feed.name);
      const successes = names.length > 0 ? await quota.lastSuccesses() : {};
      return {
        feeds: Object.fromEntries(names.map((name) => [name, { lastSuccess: successes[name] }])),
      };
    },
  };
}
