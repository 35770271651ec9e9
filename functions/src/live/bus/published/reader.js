import pTimeout from 'p-timeout';
import { decodePack, readParts } from '../../../store/packs.js';
import { POLL_SECONDS } from '../limits.js';
import { PLATES_SHARD, STATUS_PATH, shardPath } from './shards.js';
import { openSnapshot } from './snapshot.js';

// How soon to look again when a poll is overdue or the store did not answer.
const RETRY_SECONDS = 3;
// Firestore's client retries for a minute before it gives up, and a rider waits 10 seconds.
const PATIENCE_MS = 2000;

/** A value that is loaded when its last load said it would be due, and kept if a load fails. */
function whenDue({ clock, log }, load) {
  let value = {};
  let dueAt = -Infinity;
  let loading;

  async function refresh() {
    try {
      value = await pTimeout(load(value), { milliseconds: value.status ? PATIENCE_MS : Infinity });
    } catch (error) {
      log.warn('Live bus times could not be read', { cause: error.message });
    }
    dueAt = value.dueAt > clock.now() ? value.dueAt : clock.now() + RETRY_SECONDS;
    loading = undefined;
    return value;
  }

  return () => (clock.now() < dueAt ? value : (loading ??= refresh()));
}

/** Reads what the poller publishes: its status once a poll, and a shard only if that changed. */
export function createLiveReader({ store, clock, log }) {
  const readStatus = whenDue({ clock, log }, async () => {
    const status = await store.get(STATUS_PATH);
    return { status, dueAt: Math.min(status?.publishedAt ?? 0, clock.now()) + POLL_SECONDS };
  });

  async function loadShard(shard, previous) {
    const { status, dueAt } = await readStatus();
    const { hash, parts } = status?.shards[shard] ?? {};
    if (!hash) return { status, dueAt };
    if (hash === previous.hash) return { status, dueAt, hash, content: previous.content };
    const pack = decodePack(await readParts(store, shardPath(shard), parts));
    const content = shard === PLATES_SHARD ? new Map(pack) : openSnapshot(pack);
    return { status, dueAt, hash, content };
  }

  const shards = new Map();
  return {
    /** Gives `{ status }`, or a promise of it. */
    status: readStatus,

    /** Gives `{ status, content }` as they were published together, or a promise of them. */
    shard(shard) {
      if (!shards.has(shard)) {
        shards.set(
          shard,
          whenDue({ clock, log }, (previous) => loadShard(shard, previous)),
        );
      }
      return shards.get(shard)();
    },
  };
}
