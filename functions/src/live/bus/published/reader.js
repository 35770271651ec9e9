import { cachedRead } from '../../../store/cachedRead.js';
import { decodePack, readParts } from '../../../store/packs.js';
import { POLL_SECONDS } from '../limits.js';
import { PLATES_SHARD, SHARD_COUNT, STATUS_PATH, shardPath } from './shards.js';
import { openSnapshot } from './snapshot.js';

const OVERDUE_RETRY_SECONDS = 3;

/** Reads what the poller publishes: its status once a poll, and a shard only if that changed. */
export function createLiveReader({ store, clock, log }) {
  async function loadStatus(_key, last) {
    const now = clock.now();
    if (now < last?.dueAt) return last;
    const status = await store.get(STATUS_PATH);
    const nextPoll = Math.min(status?.publishedAt ?? 0, now) + POLL_SECONDS;
    return { status, dueAt: nextPoll > now ? nextPoll : now + OVERDUE_RETRY_SECONDS };
  }
  const readStatus = cachedRead({ clock, seconds: 1, load: loadStatus });

  async function loadShard(shard, last) {
    const { status } = await readStatus();
    const { hash, parts } = status?.shards[shard] ?? {};
    if (!hash) return { status };
    if (hash === last?.hash) return { ...last, status };
    const pack = decodePack(await readParts(store, shardPath(shard), parts));
    return { status, hash, content: shard === PLATES_SHARD ? new Map(pack) : openSnapshot(pack) };
  }
  const readShard = cachedRead({ clock, seconds: 1, max: SHARD_COUNT, load: loadShard });

  function nothingKnown(error) {
    log.warn('Live bus times could not be read', { cause: error.message });
    return {};
  }

  return {
    /** Gives `{ status }`. */
    status: () => readStatus().catch(nothingKnown),

    /** Gives `{ status, content }`, as they were published together. */
    shard: (shard) => readShard(shard).catch(nothingKnown),
  };
}
