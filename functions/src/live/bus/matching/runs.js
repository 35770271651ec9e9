import { clamp, indexAtOrBefore } from '../../../numbers.js';
import { serviceDayStart } from '../../../time/london.js';
import { profileOf } from './networkColumns.js';
import { createPaths } from './paths.js';

/** A run is one trip on one day. Its `arrivals` and `departures` are seconds from `originTime`. */
export function createRuns(network, shapes) {
  const { trips, patterns, routes } = network;
  const pathOf = createPaths(network, shapes);

  function runOf({ trip, day, originTime = serviceDayStart(day) + trips.start[trip] }) {
    const pattern = trips.pattern[trip];
    const path = pathOf(pattern);
    const { arrivals, departures } = profileOf(network, trip);
    return {
      trip,
      day,
      route: routes[patterns.route[pattern]],
      path,
      originTime,
      endTime: originTime + arrivals.at(-1),
      arrivals,
      departures,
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

export const departureAt = (run, seq) => run.originTime + run.departures[seq];

/** When the timetable has the run at this distance along its path. */
export function scheduledAt({ path: { stopAlong }, originTime, arrivals, departures }, along) {
  const call = Math.min(indexAtOrBefore(stopAlong, along), stopAlong.length - 2);
  const length = stopAlong[call + 1] - stopAlong[call];
  const share = length > 0 ? clamp((along - stopAlong[call]) / length, 0, 1) : 0;
  return originTime + departures[call] + share * (arrivals[call + 1] - departures[call]);
}
