// What has been learned of each hop, the road from one stop to the next, by buses of any line.
import { decodePack, encodePack } from '../../../store/packs.js';
import { DAY } from '../../../time/london.js';
import { HOP_FIELDS, SEEN_AT } from './hops.js';

const FORMAT = 1;
const COLLECTION = 'busHistory';
const PAGES_PER_SHARD = 4;
// Keeps a page under a document's 1 MiB, however badly it compresses.
const MAX_HOPS_PER_PAGE = 8000;
const FORGET_AFTER_SECONDS = 60 * DAY;
// The country's 192 pages take turns, so a new instance has lost 12 minutes' learning at most.
const PAGES_PER_SAVE = 16;

const newHop = () => new Array(HOP_FIELDS).fill(0);

/** Hops are known by their stops' national codes, so they outlast an import. */
export function createHistory() {
  const pages = new Map();
  let hopsByPath = new WeakMap();

  function pageNamed(id) {
    if (!pages.has(id)) pages.set(id, { id, hops: new Map(), savedAt: 0, changed: false });
    return pages.get(id);
  }

  function pageOf({ stopIds, stopShards }, seq) {
    const stopId = stopIds[seq];
    const spread =
      stopId.charCodeAt(stopId.length - 1) + (stopId.charCodeAt(stopId.length - 2) || 0);
    return pageNamed(stopShards[seq] * PAGES_PER_SHARD + (spread % PAGES_PER_SHARD));
  }

  function hopInto(path, seq) {
    const { hops } = pageOf(path, seq);
    const key = `${path.stopIds[seq - 1]} ${path.stopIds[seq]}`;
    if (!hops.has(key)) hops.set(key, newHop());
    return hops.get(key);
  }

  function pack({ hops }, now) {
    const kept = [...hops].filter(([, hop]) => now - hop[SEEN_AT] < FORGET_AFTER_SECONDS);
    if (kept.length > MAX_HOPS_PER_PAGE) {
      kept.sort(([, a], [, b]) => b[SEEN_AT] - a[SEEN_AT]).length = MAX_HOPS_PER_PAGE;
    }
    const values = new Uint32Array(kept.length * HOP_FIELDS);
    kept.forEach(([, hop], index) => values.set(hop, index * HOP_FIELDS));
    return encodePack({ keys: kept.map(([key]) => key), values }, { level: 1 });
  }

  return {
    /** The hop into each call of a path. The first call has none. */
    hopsOf(path) {
      if (!hopsByPath.has(path)) {
        hopsByPath.set(
          path,
          path.stopIds.map((_, seq) => (seq > 0 ? hopInto(path, seq) : undefined)),
        );
      }
      return hopsByPath.get(path);
    },

    noteChange(path, seq) {
      pageOf(path, seq).changed = true;
    },

    async load(store) {
      const saved = await store.query(COLLECTION);
      pages.clear();
      hopsByPath = new WeakMap();
      for (const { id, data } of saved) {
        if (data.format !== FORMAT) continue;
        const page = Object.assign(pageNamed(Number(id)), { savedAt: data.savedAt });
        const { keys, values } = decodePack(data.bytes);
        keys.forEach((key, index) => {
          page.hops.set(
            key,
            newHop().map((_, field) => values[index * HOP_FIELDS + field]),
          );
        });
      }
    },

    async save(store, now) {
      const due = [...pages.values()]
        .filter((page) => page.changed)
        .sort((a, b) => a.savedAt - b.savedAt)
        .slice(0, PAGES_PER_SAVE);
      await store.setMany(
        due.map((page) => [
          `${COLLECTION}/${page.id}`,
          { format: FORMAT, savedAt: now, bytes: pack(page, now) },
        ]),
      );
      for (const page of due) Object.assign(page, { savedAt: now, changed: false });
    },
  };
}
