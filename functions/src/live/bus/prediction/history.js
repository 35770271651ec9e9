// What has been learned of each hop, the road from one stop to the next, by buses of any line.
import { decodePack, encodePack } from '../../../store/packs.js';
import { DAY } from '../../../time/london.js';
import { HOP_FIELDS, SEEN_AT, newHop } from './hops.js';

const FORMAT = 1;
const COLLECTION = 'busHistory';
const PAGES_PER_SHARD = 4;
// Keeps a page under a document's 1 MiB, however badly it compresses.
const MAX_HOPS_PER_PAGE = 10_000;
const FORGET_AFTER_SECONDS = 60 * DAY;
// The country's 192 pages take turns, so a new instance has lost 12 minutes' learning at most.
const PAGES_PER_SAVE = 16;

function pack(hops, now) {
  const kept = [...hops].filter(([, hop]) => now - hop[SEEN_AT] < FORGET_AFTER_SECONDS);
  if (kept.length > MAX_HOPS_PER_PAGE) {
    kept.sort(([, a], [, b]) => b[SEEN_AT] - a[SEEN_AT]).length = MAX_HOPS_PER_PAGE;
  }
  const values = new Float32Array(kept.length * HOP_FIELDS);
  kept.forEach(([, hop], index) => {
    values.set(hop, index * HOP_FIELDS);
    // An instant does not fit in 32 bits of floating point, but an age does.
    values[index * HOP_FIELDS + SEEN_AT] = now - hop[SEEN_AT];
  });
  return encodePack({ now, keys: kept.map(([key]) => key), values }, { level: 1 });
}

function unpack(bytes) {
  const { now, keys, values } = decodePack(bytes);
  const hops = new Map();
  keys.forEach((key, index) => {
    const hop = newHop().map((_, field) => values[index * HOP_FIELDS + field]);
    hop[SEEN_AT] = now - hop[SEEN_AT];
    hops.set(key, hop);
  });
  return hops;
}

/** Hops are known by their stops' national codes, so they outlast an import. */
export function createHistory() {
  const pages = new Map();
  let roads = new WeakMap();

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

  function hopOn({ hops }, key) {
    if (!hops.has(key)) hops.set(key, newHop());
    return hops.get(key);
  }

  function describeRoad({ path, route }) {
    const { stopIds, stopShards } = path;
    const hopInto = (stopId, seq) => hopOn(pageOf(path, seq), `${stopIds[seq - 1]} ${stopId}`);
    const operatorPage = pageNamed(stopShards[0] * PAGES_PER_SHARD);
    return {
      hops: stopIds.map((stopId, seq) => (seq > 0 ? hopInto(stopId, seq) : undefined)),
      operator: hopOn(operatorPage, route.operatorCode),
      bias: hopOn(operatorPage, `${route.operatorCode} bias`),
      scatter: hopOn(operatorPage, `${route.operatorCode} scatter`),
      operatorPage,
    };
  }

  /**
   * The hop into each call but the first. Kept in the same way for the operator in this area are its
   * pace against its timetable, and the bias and scatter of our predictions.
   */
  function roadOf(run) {
    if (!roads.has(run.path)) roads.set(run.path, describeRoad(run));
    return roads.get(run.path);
  }

  return {
    roadOf,

    noteChange(run, seq) {
      pageOf(run.path, seq).changed = true;
      roadOf(run).operatorPage.changed = true;
    },

    async load(store) {
      const saved = await store.query(COLLECTION);
      pages.clear();
      roads = new WeakMap();
      for (const { id, data } of saved) {
        if (data.format !== FORMAT) continue;
        Object.assign(pageNamed(Number(id)), { savedAt: data.savedAt, hops: unpack(data.bytes) });
      }
    },

    /** Writes the changed pages that have waited longest, and gives their number. */
    async save(store, now) {
      const due = [...pages.values()]
        .filter((page) => page.changed)
        .sort((a, b) => a.savedAt - b.savedAt)
        .slice(0, PAGES_PER_SAVE);
      await store.setMany(
        due.map((page) => [
          `${COLLECTION}/${page.id}`,
          { format: FORMAT, savedAt: now, bytes: pack(page.hops, now) },
        ]),
      );
      for (const page of due) Object.assign(page, { savedAt: now, changed: false });
      return due.length;
    },
  };
}
