import { setTimeout as pause } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import pTimeout from 'p-timeout';
import { decodePack, encodePack, PART_BYTES } from '../../store/packs.js';
import { HOUR } from '../../time/london.js';

// A board is promised within 3 s. These are real time, whatever clock is handed in.
const FEED_MS = 1900;
const ANSWER_MS = 2300;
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
 */
export function createSharedCache({ store, clock, log }) {
  const entries = new LRUCache({ maxSize: PACKED_BYTES_IN_MEMORY });
  const underWay = new Map();

  function remember(key, document, isMine) {
    const now = clock.now();
    const { bytes, failedAt, isClaimed, dueAt = 0 } = document ?? {};
    // Firestore deletes an expired document only within a day or so.
    const value = bytes && now < dueAt + KEEP_SECONDS ? decodePack(bytes) : undefined;
    const goodUntil = isClaimed ? 0 : dueAt + (isMine ? 0 : HEAD_START_SECONDS);
    const entry = { value, failedAt, isMine, goodUntil, lookedAt: now };
    entries.set(key, entry, { size: 200 + (bytes?.length ?? 0) });
    return entry;
  }

  function dueIn(seconds, fields) {
    const dueAt = clock.now() + seconds;
    return { ...fields, dueAt, expiresAt: new Date((dueAt + KEEP_SECONDS) * 1000) };
  }

  async function refreshed({ key, seconds, retrySeconds = RETRY_SECONDS, refresh }, document) {
    const previous = remember(key, document).value;
    try {
      const bytes = encodePack(await refresh({ previous, deadline: performance.now() + FEED_MS }));
      if (bytes.length > PART_BYTES) throw new Error('The answer is too large to keep');
      return dueIn(seconds, { bytes });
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

  /** Callers share one run of `work`, and get the last entry if it fails or is slow. */
  function shared(name, key, work) {
    if (!underWay.has(name)) {
      const answer = pTimeout(work(), { milliseconds: ANSWER_MS }).catch((error) => {
        log.warn('The feed cache could not be reached', { reason: error.message });
        return { ...entries.get(key), failedAt: clock.now() };
      });
      underWay.set(
        name,
        answer.finally(() => underWay.delete(name)),
      );
    }
    return underWay.get(name);
  }

  function peek(key) {
    const entry = entries.get(key);
    if (clock.now() < entry?.lookedAt + PEEK_SECONDS) return entry;
    return shared(`peek ${key}`, key, async () => remember(key, await store.get(pathOf(key))));
  }

  return {
    /** What this instance holds, at no cost. */
    held: (key) => entries.get(key) ?? {},

    /**
     * The entry for `key`, made anew by `refresh({ previous, deadline })` once in `seconds`.
     * With `cachedOnly` it is whatever some instance last stored. So it is when the feed
     * `isHeldBack` by its quota, which counts as a failure but costs no write.
     */
    async read(request) {
      const { key, cachedOnly, isHeldBack } = request;
      const entry = entries.get(key);
      if (clock.now() < entry?.goodUntil) return entry;
      if (cachedOnly) return peek(key);
      if (isHeldBack) return { ...(await peek(key)), failedAt: clock.now() };
      return shared(key, key, () => claimOrFollow(request));
    },
  };
}
