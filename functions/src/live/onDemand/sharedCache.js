import { setTimeout as pause } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import pTimeout from 'p-timeout';
import { decodePack, encodePack, PART_BYTES } from '../../store/packs.js';
import { HOUR } from '../../time/london.js';
import { createTurns } from './turns.js';

// A board is promised within 3 s. These are real time, whatever clock is handed in.
const FEED_MS = 1900;
const ANSWER_MS = 2300;
const SLOW_MS = 1800;
const LOOK_AGAIN_MS = 150;

// If the instance that claimed a refresh dies, another takes over after this long.
const CLAIM_SECONDS = 5;
// The instance that refreshed last goes first, so that the others seldom compete for the claim.
const HEAD_START_SECONDS = 3;
const RETRY_SECONDS = 20;
const PEEK_SECONDS = 20;
const KEEP_SECONDS = 6 * HOUR;
const PACKED_BYTES_IN_MEMORY = 4_000_000;

// Raise the number when a cached value changes shape; the old documents expire.
const pathOf = (key) => `feedCache/1-${key}`;

/**
 * Feed answers that every instance shares. Of all who ask for a key in one period, one claims its
 * document and calls the feed. A failed refresh keeps the last good value.
 *
 * An entry is `{ value, failedAt }`: neither before the first refresh, and both after a bad one.
 * Its `edition` changes with each refresh.
 */
export function createSharedCache({ store, clock, log }, { refreshesAtOnce = 1 } = {}) {
  const inTurn = createTurns({ atOnce: refreshesAtOnce, slowMs: SLOW_MS });
  const entries = new LRUCache({ maxSize: PACKED_BYTES_IN_MEMORY });
  const underWay = new Map();

  function remember(key, document, isMine) {
    const now = clock.now();
    const { bytes, failedAt, isClaimed, dueAt = 0 } = document ?? {};
    // Firestore deletes an expired document only within a day or so.
    const value = bytes && now < dueAt + KEEP_SECONDS ? decodePack(bytes) : undefined;
    const goodUntil = isClaimed ? 0 : dueAt + (isMine ? 0 : HEAD_START_SECONDS);
    const entry = { value, failedAt, edition: dueAt, isMine, goodUntil, lookedAt: now };
    entries.set(key, entry, { size: 200 + (bytes?.length ?? 0) });
    return entry;
  }

  function dueIn(seconds, fields) {
    const dueAt = clock.now() + seconds;
    return { ...fields, dueAt, expiresAt: new Date((dueAt + KEEP_SECONDS) * 1000) };
  }

  async function refreshed(request, document) {
    const { key, seconds, secondsFor, retrySeconds = RETRY_SECONDS, refresh } = request;
    const previous = remember(key, document).value;
    try {
      const value = await refresh({ previous, deadline: performance.now() + FEED_MS });
      const bytes = encodePack(value);
      if (bytes.length > PART_BYTES) throw new Error('The answer is too large to keep');
      return dueIn(seconds ?? secondsFor(value), { bytes });
    } catch (error) {
      log.warn('A live feed could not be read', { reason: error.message });
      return dueIn(retrySeconds, { bytes: previous && document.bytes, failedAt: clock.now() });
    }
  }

  async function claimOrFollow(request) {
    const path = pathOf(request.key);
    const giveUpAt = performance.now() + ANSWER_MS;
    const isDue = (found) => !found || found.dueAt <= clock.now();
    // A plain read takes no lock, and is all that an instance which follows another usually needs.
    let document = entries.get(request.key)?.isMine === false ? await store.get(path) : null;
    function claim(current) {
      document = current;
      return isDue(current) ? dueIn(CLAIM_SECONDS, { ...current, isClaimed: true }) : undefined;
    }
    const isMine = isDue(document) && (await store.update(path, claim));

    if (isMine) {
      document = await refreshed(request, document);
      await store.set(path, document);
    }
    while (document.isClaimed && performance.now() < giveUpAt) {
      await pause(LOOK_AGAIN_MS);
      document = await store.get(path);
    }
    return remember(request.key, document, Boolean(isMine));
  }

  /** Callers share one run of `work`. */
  function shared(name, work) {
    const forget = () => underWay.delete(name);
    if (!underWay.has(name)) underWay.set(name, work().finally(forget));
    return underWay.get(name);
  }

  /** Gives the last entry if `loading` fails or is slow. */
  const inTime = (key, loading) =>
    pTimeout(loading, { milliseconds: ANSWER_MS }).catch((error) => {
      log.warn('The feed cache could not be reached', { reason: error.message });
      return { ...entries.get(key), failedAt: clock.now() };
    });

  function peek(key) {
    const entry = entries.get(key);
    if (clock.now() < entry?.lookedAt + PEEK_SECONDS) return entry;
    const load = async () => remember(key, await store.get(pathOf(key)));
    return shared(`peek ${key}`, () => inTime(key, load()));
  }

  // The time allowed runs from a refresh's turn. One that is never made has failed for this caller
  // alone, and costs no write.
  async function refreshInTurn({ isHeldBack, ...request }) {
    const { key } = request;
    const asFailed = (entry) => ({ ...entry, failedAt: clock.now() });
    const entry = await inTurn(async () =>
      isHeldBack?.() ? asFailed(await peek(key)) : inTime(key, claimOrFollow(request)),
    );
    return entry ?? asFailed(entries.get(key));
  }

  return {
    /** What this instance holds, at no cost. */
    held: (key) => entries.get(key) ?? {},

    /**
     * The entry for `key`, made anew by `refresh({ previous, deadline })` once in `seconds`, or in
     * `secondsFor(value)`. With `cachedOnly`, or while the feed `isHeldBack()`, it is whatever some
     * instance last stored.
     */
    async read(request) {
      const { key, cachedOnly } = request;
      const entry = entries.get(key);
      if (clock.now() < entry?.goodUntil) return entry;
      return cachedOnly ? peek(key) : shared(key, () => refreshInTurn(request));
    },
  };
}
