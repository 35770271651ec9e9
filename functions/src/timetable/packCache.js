import { LRUCache } from 'lru-cache';

/** Roughly the memory that a decoded pack takes. */
function bytesHeld(value) {
  if (ArrayBuffer.isView(value)) return value.byteLength + 200;
  if (typeof value === 'string') return value.length + 24;
  if (value === null || typeof value !== 'object') return 8;
  return Object.values(value).reduce((sum, item) => sum + bytesHeld(item), 40);
}

/** Gives `get(number)`. Callers share one load, and the packs least lately used make room. */
export function packCache(maxSize, read, open) {
  const cache = new LRUCache({
    maxSize,
    ignoreFetchAbort: true,
    async fetchMethod(number, _stale, { options }) {
      const pack = await read(number);
      options.size = bytesHeld(pack);
      return open(pack);
    },
  });
  return (number) => cache.get(number) ?? cache.fetch(number);
}

/** Loads when first asked, and again only after a failure. */
export function once(load) {
  const cache = new LRUCache({ max: 1, fetchMethod: load });
  return () => cache.fetch('');
}
