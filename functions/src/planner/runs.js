// A run is a trip on one day: its `stops`, their `flags`, and its `arrivals` and `departures` on
// the graph's timeline, all by position in the pattern.
import { DAY } from '../time/london.js';

const ZERO = Int32Array.of(0);

function tripIdOf({ network, table, today }, id) {
  const trip = table.runTrip[id];
  const daysAhead = Math.round((table.runStart[id] - network.trips.start[trip]) / DAY);
  return network.tripId(trip, today + daysAhead);
}

export function timetabledRun(graph, pattern, id) {
  const { table, patternFirstCall } = graph;
  const calls = [patternFirstCall[pattern], patternFirstCall[pattern + 1]];
  const timesFrom = (profiles) => {
    const profile = profiles[table.runTrip[id]];
    const offsets = table.offsets.subarray(profile, profile + calls[1] - calls[0]);
    return offsets.map((offset) => table.runStart[id] + offset);
  };
  return {
    id,
    pattern,
    tripId: tripIdOf(graph, id),
    stops: table.stops.subarray(...calls),
    flags: table.flags.subarray(...calls),
    arrivals: timesFrom(table.arrivals),
    departures: timesFrom(table.departures),
  };
}

/** The run that one of our trip ids names, if the graph holds it. */
export function findRun(graph, tripId) {
  const { network, table, patternFirstLane, laneFirstRun } = graph;
  const found = network.findTrip(tripId);
  if (!found) return undefined;
  const pattern = network.trips.pattern[found.trip];
  const end = laneFirstRun[patternFirstLane[pattern + 1]];
  for (let id = laneFirstRun[patternFirstLane[pattern]]; id < end; id++) {
    if (table.runTrip[id] === found.trip && tripIdOf(graph, id) === tripId) {
      return timetabledRun(graph, pattern, id);
    }
  }
  return undefined;
}

/** A table for the search, like the graph's own, that holds this run alone. */
export const tableOf = ({ id, stops, flags, arrivals, departures }) => ({
  firstRunId: id,
  stops,
  flags,
  runStart: ZERO,
  runTrip: ZERO,
  arrivals: ZERO,
  departures: Int32Array.of(arrivals.length),
  offsets: Int32Array.of(...arrivals, ...departures),
});
