import pLimit from 'p-limit';
import { backOffBy } from '../../feeds/backOff.js';
import { HOUR, MINUTE } from '../../time/london.js';

// Short windows keep a burst at the end of one minute from adding to a burst at the start of the next.
const WINDOW_SECONDS = 15;
// An instance draws several calls at once, which keeps the shared document quiet.
const CALLS_PER_DRAW = 5;
const MINOR_SHARE = 2 / 3;
const LONGEST_PAUSE = 5 * MINUTE;
const pauseAfter = backOffBy([30, 60, 120, 240, LONGEST_PAUSE], HOUR);

/** One publisher's allowance of calls, and any pause after a refusal, for all instances together. */
export function createQuota({ store, clock }, { publisher, callsPerMinute }) {
  const path = `feedQuota/${publisher}`;
  const callsPerWindow = (callsPerMinute * WINDOW_SECONDS) / MINUTE;
  const oneAtATime = pLimit(1);
  const successes = {};
  let known = {};
  let drawn = {};

  const currentWindow = () => Math.floor(clock.now() / WINDOW_SECONDS);
  const hasDrawn = (window) => drawn.window === window && drawn.calls > 0;

  function callsLeft(window, isMinor) {
    if (clock.now() < known.pausedUntil) return 0;
    const limit = Math.floor(callsPerWindow * (isMinor ? MINOR_SHARE : 1));
    return limit - (known.window === window ? known.taken : 0);
  }

  function lastSuccesses(stored = {}) {
    const latest = Object.entries(successes).filter(([name, at]) => at > (stored[name] ?? 0));
    return { ...stored, ...Object.fromEntries(latest) };
  }

  async function draw(window, isMinor) {
    let calls;
    const next = await store.update(path, (current) => {
      known = current ?? {};
      calls = Math.min(CALLS_PER_DRAW, callsLeft(window, isMinor));
      if (calls <= 0) return undefined;
      const taken = calls + (known.window === window ? known.taken : 0);
      return { ...known, window, taken, successes: lastSuccesses(known.successes) };
    });
    known = next ?? known;
    drawn = { window, calls };
  }

  return {
    /** Whether a call may be made now. Minor calls leave a third of the allowance to the others. */
    take: ({ isMinor }) =>
      oneAtATime(async () => {
        const window = currentWindow();
        if (!hasDrawn(window) && callsLeft(window, isMinor) > 0) await draw(window, isMinor);
        if (!hasDrawn(window)) return false;
        drawn.calls--;
        return true;
      }),

    /** Whether this instance knows, without looking, that a call would not be allowed. */
    isSpent: ({ isMinor }) =>
      !hasDrawn(currentWindow()) && callsLeft(currentWindow(), isMinor) <= 0,

    /** Pauses every instance, for twice as long as the last time if that was not enough. */
    backOff: (retryAfter) =>
      oneAtATime(async () => {
        drawn = {};
        const now = clock.now();
        await store.update(path, (current) => {
          known = current ?? {};
          if (now < known.pausedUntil) return undefined;
          const refusals = now < known.pausedUntil + LONGEST_PAUSE ? known.refusals + 1 : 1;
          known = { ...known, refusals, pausedUntil: now + pauseAfter(refusals, retryAfter) };
          return known;
        });
      }),

    /** Stored with the next draw, so that a success costs no write of its own. */
    noteSuccess(feedName) {
      successes[feedName] = clock.now();
    },

    lastSuccesses: async () => lastSuccesses((await store.get(path))?.successes),
  };
}
