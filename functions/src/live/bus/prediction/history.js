// What has been learned of each hop, the road from one stop to the next, by buses of any line.
import { openPage } from './historyPage.js';

const FORMAT = 1;
const COLLECTION = 'busHistory';
const PAGES_PER_SHARD = 4;
// The country's 192 pages take turns, so a new instance has lost 12 minutes' learning at most.
const PAGES_PER_SAVE = 16;

/** The last two characters of its stop's code spread a shard's hops evenly over its pages. */
function hopPageId({ stopIds, stopShards }, seq) {
  const stopId = stopIds[seq];
  const spread = stopId.charCodeAt(stopId.length - 1) + (stopId.charCodeAt(stopId.length - 2) || 0);
  return stopShards[seq] * PAGES_PER_SHARD + (spread % PAGES_PER_SHARD);
}

const operatorPageId = ({ stopShards }) => stopShards[0] * PAGES_PER_SHARD;

/** Hops are known by their stops' national codes, so they outlast an import. */
export function createHistory() {
  const pages = new Map();
  let roads = new WeakMap();

  function pageAt(id) {
    if (!pages.has(id)) pages.set(id, openPage());
    return pages.get(id);
  }

  function describeRoad({ path, route }) {
    const { stopIds } = path;
    const hops = new Array(stopIds.length);
    const findHop = (seq) =>
      pageAt(hopPageId(path, seq)).tally(`${stopIds[seq - 1]} ${stopIds[seq]}`);
    const ofOperator = (name) =>
      pageAt(operatorPageId(path)).tally(`${route.operatorCode} ${name}`);
    return {
      hopInto: (seq) => (hops[seq] ??= findHop(seq)),
      operatorPace: ofOperator('pace'),
      errors: {
        early: ofOperator('early'),
        quoted: ofOperator('quoted'),
        carried: ofOperator('carried'),
      },
    };
  }

  return {
    /**
     * The tallies for a run: the seconds of the hop into each call but the first; and, for its
     * operator in this area, the pace against the timetable and the errors of our predictions.
     */
    roadOf(run) {
      if (!roads.has(run.path)) roads.set(run.path, describeRoad(run));
      return roads.get(run.path);
    },

    noteChange({ path }, seq) {
      pageAt(hopPageId(path, seq)).changed = true;
      pageAt(operatorPageId(path)).changed = true;
    },

    async load(store) {
      const saved = await store.query(COLLECTION);
      pages.clear();
      roads = new WeakMap();
      for (const { id, data } of saved) {
        if (data.format === FORMAT) pages.set(Number(id), openPage(data));
      }
    },

    /** Writes the changed pages that have waited longest, and gives their number. */
    async save(store, now) {
      const due = [...pages]
        .filter(([, page]) => page.changed)
        .sort(([, a], [, b]) => a.savedAt - b.savedAt)
        .slice(0, PAGES_PER_SAVE);
      await store.setMany(
        due.map(([id, page]) => [
          `${COLLECTION}/${id}`,
          { format: FORMAT, savedAt: now, bytes: page.toBytes(now) },
        ]),
      );
      for (const [, page] of due) Object.assign(page, { savedAt: now, changed: false });
      return due.length;
    },
  };
}
