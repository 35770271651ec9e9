import { LRUCache } from 'lru-cache';
import { TIMING_POINT } from '../../../timetable/callFlags.js';
import { areaOf } from '../published/feedState.js';
import { shardAt } from '../published/shards.js';

// A bus has left a stop once it is this far past it: its own length, and GPS error.
const LEAVE_METRES = 25;
// Stands in a bus station are mapped more loosely than stops in a street.
const TERMINUS_METRES = 70;
const MAX_PATHS = 40_000;

function leavingPoints(stopAlong) {
  const last = stopAlong.length - 1;
  const lastHop = stopAlong[last] - stopAlong[last - 1];
  const arrival = stopAlong[last] - Math.min(TERMINUS_METRES, lastHop / 2);
  // A line of no length still has to be left.
  const end = Math.max(arrival, 1);
  return stopAlong.map((along) => Math.min(end, Math.max(along + LEAVE_METRES, TERMINUS_METRES)));
}

function describePath({ patterns, calls, stops }, shape, pattern) {
  const range = [patterns.firstCall[pattern], patterns.firstCall[pattern + 1]];
  const called = Array.from(calls.stop.subarray(...range));
  const stopIds = called.map((stop) => stops.id[stop]);
  const pointOf = (stop) => ({ lat: stops.lat[stop], lon: stops.lon[stop] });
  const stopShards = Uint8Array.from(called, (stop) => shardAt(pointOf(stop)));
  return {
    lats: shape.lats,
    lons: shape.lons,
    pointAlong: shape.metres,
    stopIds,
    stopAlong: shape.stopMetres,
    leaveAlong: leavingPoints(shape.stopMetres),
    timingPoints: calls.flags.slice(...range).map((flags) => flags & TIMING_POINT),
    origin: pointOf(called[0]),
    destination: pointOf(called.at(-1)),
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
