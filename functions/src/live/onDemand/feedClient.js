import pLimit from 'p-limit';
import { download, FeedError } from '../../feeds/download.js';
import { createQuota } from './quota.js';

// The arrivals of the longest Tube line come to about 2 MB.
const MAX_ANSWER_BYTES = 8_000_000;
const TOO_MANY_REQUESTS = 429;

function parseJson(feed, bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    // The parser's own message quotes the body, and a refusal may quote our key.
    throw new FeedError(`${feed.name} did not answer in JSON`);
  }
}

/** Calls one publisher's JSON feeds within its `callsPerMinute` and `callsAtOnce`. */
export function createFeedClient({ store, clock }, limits) {
  const quota = createQuota({ store, clock }, limits);
  const inTurn = pLimit(limits.callsAtOnce);

  async function call(feed, { path, params, deadline, isMinor }) {
    const secondsLeft = () => Math.round(deadline - performance.now()) / 1000;
    if (secondsLeft() <= 0 || !(await quota.take({ isMinor }))) {
      throw new FeedError(`${feed.name} was not asked, to keep within its limits`);
    }
    try {
      const timeoutSeconds = Math.max(secondsLeft(), 0);
      const options = { path, params, timeoutSeconds, maxBytes: MAX_ANSWER_BYTES };
      return parseJson(feed, await download(feed, options));
    } catch (error) {
      if (error.status !== TOO_MANY_REQUESTS) throw error;
      await quota.backOff(error.retryAfter);
      throw new FeedError(`${error.message}: over its quota, or the key is wrong`, error);
    }
  }

  return {
    /** Gives `parse(answer)`, or throws by `deadline`, a time of `performance.now()`. */
    async get(feed, { parse, ...request }) {
      const parsed = parse(await inTurn(call, feed, request));
      quota.noteSuccess(feed.name);
      return parsed;
    },

    isHeldBack: quota.isSpent,

    async health(feeds) {
      const names = feeds.filter(Boolean).map((feed) => feed.name);
      const successes = names.length > 0 ? await quota.lastSuccesses() : {};
      return {
        feeds: Object.fromEntries(names.map((name) => [name, { lastSuccess: successes[name] }])),
      };
    },
  };
}
