import { LRUCache } from 'lru-cache';

/**
 * Gives `read(key)`, which calls `load(key, previousValue)` at most once in `seconds` of the
 * handed-in clock. Callers share one load, and get the last value when a load fails.
 */
export function cachedRead({ clock, seconds, max = 1, load }) {
  const cache = new LRUCache({
    max,
    // The cache counts an entry as fresh at exactly its time to live.
    ttl: seconds * 1000 - 1,
    ttlResolution: 0,
    perf: { now: () => clock.now() * 1000 },
    allowStaleOnFetchRejection: true,
    ignoreFetchAbort: true,
    fetchMethod: async (key, stale) => ({ value: await load(key, stale?.value) }),
  });
  return async (key = '') => {
    const status = {};
    const loaded = await cache.fetch(key, { status });
    if (!loaded) throw status.fetchError ?? new Error('A load that this call shared has failed');
    return loaded.value;
  };
}
