import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import { encodePack, writeParts } from '../../../store/packs.js';
import { MINUTE } from '../../../time/london.js';
import { isListed } from '../matching/runs.js';
import { endOf } from '../tracking/journeys.js';
import { PLATES_SHARD, shardPath } from './shards.js';
import { packSnapshot } from './snapshot.js';

// Long enough for whoever is watching a bus to see that it has finished.
const SHOW_AFTER_END_SECONDS = 20 * MINUTE;
const PARALLEL_WRITES = 8;

function isWorthShowing(journey, now) {
  const { run, forecast, cancellation } = journey;
  if (!isListed(run) || !(forecast || cancellation)) return false;
  return now <= endOf(journey) + SHOW_AFTER_END_SECONDS;
}

function packShards({ journeys, plates }, now) {
  const byShard = new Map();
  for (const journey of journeys.values()) {
    if (!isWorthShowing(journey, now)) continue;
    for (const shard of journey.run.path.shards) {
      if (!byShard.has(shard)) byShard.set(shard, []);
      byShard.get(shard).push(journey);
    }
  }
  const packs = [...byShard].map(([shard, within]) => [shard, packSnapshot(within, now)]);
  return plates.size > 0 ? [...packs, [PLATES_SHARD, [...plates]]] : packs;
}

/**
 * Writes each shard that differs from the directory `before`, and gives the new directory:
 * `{ hash, parts }` for each shard that holds anything.
 */
export async function publishShards(store, fleet, before, now) {
  const entries = await pLimit(PARALLEL_WRITES).map(
    packShards(fleet, now),
    async ([shard, pack]) => {
      const bytes = encodePack(pack, { level: 1 });
      const hash = createHash('sha1').update(bytes).digest('base64url');
      if (before[shard]?.hash === hash) return [shard, before[shard]];
      return [shard, { hash, parts: await writeParts(store, shardPath(shard), bytes) }];
    },
  );
  return Object.fromEntries(entries);
}
