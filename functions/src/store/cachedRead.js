import { LRUCache } from 'lru-cache';

// Firestore's client goes on retrying for a minute, which no rider would wait for.
const PATIENCE_MS = 2000;

/**
 * Gives `read(key)`, which calls `load(key, previousValue)` at most once in `seconds` of the
 * handed-in clock. Callers share one load, and get the last value when it fails or is slow.
 */
export function cachedRead({ clock, seconds, max = 1, load }) {
  const cache = new LRUCache({
    max,
    // The cache counts an entry as fresh at exactly its time to live.
    ttl: seconds * 1000 - 1,
    ttlResolution: 0,
    perf: { now: () => clock.now() * 1000 },
    allowStaleOnFetchRejection: true,
    allowStaleOnFetchAbort: true,
    ignoreFetchAbort: true,
    fetchMethod: async (key, stale) => ({ value: await load(key, stale?.value) }),
  });
  const isStale = (key) => !cache.has(key) && cache.peek(key, { allowStale: true });

  return async (key = '') => {
    const status = {};
    const signal = isStale(key) ? AbortSignal.timeout(PATIENCE_MS) : undefined;
    const loaded = await cache.fetch(key, { status, signal });
    if (!loaded) throw status.fetchError ?? new Error('A load that this call shared has failed');
    return loaded.value;
  };
}
