import { LRUCache } from 'lru-cache';
import { areaOf } from '../coverage.js';
import { shardAt } from '../published/shards.js';
import { dwellsAt, hidesWaitBefore } from './layovers.js';
import { columnOf, pointOf, profileOf } from './networkColumns.js';

// A bus is at a stop from this far before it to this far past: its own length, and GPS error.
const AT_STOP_METRES = 25;
// Where buses wait they use any free stand, or pull forward to leave the stop clear.
const AT_STAND_METRES = 70;
const MAX_PATHS = 40_000;

function leavingPoints(stopAlong, profile) {
  const last = stopAlong.length - 1;
  const lastHop = stopAlong[last] - stopAlong[last - 1];
  // Even a line of no length has to be left.
  const end = Math.max(1, stopAlong[last] - Math.min(AT_STAND_METRES, lastHop / 2));
  let furthest = 0;
  return stopAlong.map((along, seq) => {
    const waits =
      seq === 0 || dwellsAt(profile, seq) || hidesWaitBefore(profile, stopAlong, seq + 1);
    furthest = Math.max(furthest, along + (waits ? AT_STAND_METRES : AT_STOP_METRES));
    return Math.min(end, furthest);
  });
}

function describePath(network, shape, pattern) {
  const { patterns, stops } = network;
  const called = [...columnOf(network, 'stop', pattern)];
  const stopIds = called.map((stop) => stops.id[stop]);
  const stopShards = called.map((stop) => shardAt(pointOf(network, stop)));
  return {
    lats: shape.lats,
    lons: shape.lons,
    pointAlong: shape.metres,
    stopIds,
    stopAlong: shape.stopMetres,
    // Where a bus counts as having reached each stop, and as having left it.
    reachAlong: shape.stopMetres.map((along) => Math.max(0, along - AT_STOP_METRES)),
    leaveAlong: leavingPoints(shape.stopMetres, profileOf(network, patterns.firstTrip[pattern])),
    callFlags: columnOf(network, 'flags', pattern),
    origin: pointOf(network, called[0]),
    destination: pointOf(network, called.at(-1)),
    stopShards,
    shards: [...new Set(stopShards)],
    areas: [...new Set(stopIds.map(areaOf))],
  };
}

/** Gives a pattern's path: its line on the ground, with each call's distance along it in metres. */
export function createPaths(network, shapes) {
  const paths = new LRUCache({
    max: MAX_PATHS,
    memoMethod: (pattern) => describePath(network, shapes.of(pattern), pattern),
  });
  return (pattern) => paths.memo(pattern);
}
