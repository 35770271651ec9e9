import { metresBetween } from '../../../geo/distance.js';
import { HOUR } from '../../../time/london.js';
import { firstStopOf, pointOf } from './networkColumns.js';

const SAME_TERMINUS_METRES = 500;

/** Gives the match for the journey that the same vehicle works after a run, if one follows on. */
export function createBlocks(network) {
  const { trips, patterns, routes } = network;
  // Each block's trips as a linked list, which takes four bytes a trip.
  const latest = new Map();
  const earlier = new Int32Array(trips.count);
  trips.block.forEach((block, trip) => {
    if (block === 0) return;
    earlier[trip] = latest.get(block) ?? -1;
    latest.set(block, trip);
  });

  // Block numbers are operators' own, and are reused from one depot to the next.
  function followsOn(run, trip) {
    const pattern = trips.pattern[trip];
    const origin = pointOf(network, firstStopOf(network, pattern));
    return (
      routes[patterns.route[pattern]].operatorCode === run.route.operatorCode &&
      metresBetween(run.path.destination, origin) <= SAME_TERMINUS_METRES
    );
  }

  return (run) => {
    const arrival = trips.start[run.trip] + run.arrivals.at(-1);
    let next = null;
    let soonest = arrival + HOUR;
    for (let trip = latest.get(trips.block[run.trip]) ?? -1; trip >= 0; trip = earlier[trip]) {
      const start = trips.start[trip];
      if (trip === run.trip || start < arrival || start >= soonest) continue;
      if (!network.runsOn(trip, run.day) || !followsOn(run, trip)) continue;
      next = { trip, day: run.day };
      soonest = start;
    }
    return next;
  };
}
