import { serviceDayStart } from '../../../time/london.js';
import { createPaths } from './paths.js';

/** A run is one trip on one day. Its `arrivals` and `departures` are seconds from `originTime`. */
export function createRuns(network, shapes) {
  const { trips, patterns, routes, offsets } = network;
  const pathOf = createPaths(network, shapes);

  function runOf({ trip, day, originTime = serviceDayStart(day) + trips.start[trip] }) {
    const pattern = trips.pattern[trip];
    const path = pathOf(pattern);
    const profile = (start) => offsets.subarray(start, start + path.stopIds.length);
    const arrivals = profile(trips.arrivals[trip]);
    return {
      trip,
      day,
      route: routes[patterns.route[pattern]],
      path,
      originTime,
      endTime: originTime + arrivals.at(-1),
      arrivals,
      departures: profile(trips.departures[trip]),
      // Worked out when it is first predicted.
      plan: undefined,
    };
  }

  /** A match with no day borrows another trip's stops and running times, and is shown to nobody. */
  const idOf = ({ trip, day, originTime }) =>
    day === undefined ? `unlisted ${trip} ${originTime}` : network.tripId(trip, day);

  return { runOf, idOf };
}

export const isListed = (run) => run.day !== undefined;
