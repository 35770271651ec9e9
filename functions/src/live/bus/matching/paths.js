import { LRUCache } from 'lru-cache';
import { TIMING_POINT } from '../../../timetable/callFlags.js';
import { areaOf } from '../coverage.js';
import { shardAt } from '../published/shards.js';
import { dwellsAt, hidesWaitBefore } from './layovers.js';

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
  return Array.from(stopAlong, (along, seq) => {
    const waits =
      seq === 0 || dwellsAt(profile, seq) || hidesWaitBefore(profile, stopAlong, seq + 1);
    furthest = Math.max(furthest, along + (waits ? AT_STAND_METRES : AT_STOP_METRES));
    return Math.min(end, furthest);
  });
}

function describePath({ patterns, calls, stops, trips, offsets }, shape, pattern) {
  const trip = patterns.firstTrip[pattern];
  const profile = {
    arrivals: offsets.subarray(trips.arrivals[trip]),
    departures: offsets.subarray(trips.departures[trip]),
  };
  const range = [patterns.firstCall[pattern], patterns.firstCall[pattern + 1]];
  const called = Array.from(calls.stop.subarray(...range));
  const stopIds = called.map((stop) => stops.id[stop]);
  const pointOf = (stop) => ({ lat: stops.lat[stop], lon: stops.lon[stop] });
  const stopShards = called.map((stop) => shardAt(pointOf(stop)));
  return {
    lats: shape.lats,
    lons: shape.lons,
    pointAlong: shape.metres,
    stopIds,
    stopAlong: shape.stopMetres,
    reachAlong: Array.from(shape.stopMetres, (along) => Math.max(0, along - AT_STOP_METRES)),
    leaveAlong: leavingPoints(shape.stopMetres, profile),
    timingPoints: Array.from(calls.flags.subarray(...range), (flags) => (flags & TIMING_POINT) > 0),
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
