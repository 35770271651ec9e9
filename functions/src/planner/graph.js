import { DAY, serviceDayStart } from '../time/london.js';
import { DAYS_AHEAD } from '../timetable/serviceDays.js';
import { createFootpaths } from './footpaths.js';
import { buildLanes } from './lanes.js';

export const DAYS_BACK = 1;
// A journey that starts late on the last day may end two days after it.
const DAYS_UNDER_WAY = 2;

/** For each stop, the patterns that call there and the call's position in them. */
function listVisits({ stops, patterns, calls }) {
  const first = new Int32Array(stops.count + 1);
  calls.stop.forEach((stop) => first[stop + 1]++);
  for (let stop = 0; stop < stops.count; stop++) first[stop + 1] += first[stop];

  const next = first.slice();
  const visits = {
    first,
    pattern: new Int32Array(calls.stop.length),
    position: new Uint16Array(calls.stop.length),
  };
  for (let pattern = 0; pattern < patterns.count; pattern++) {
    const firstCall = patterns.firstCall[pattern];
    for (let call = firstCall; call < patterns.firstCall[pattern + 1]; call++) {
      const visit = next[calls.stop[call]]++;
      visits.pattern[visit] = pattern;
      visits.position[visit] = call - firstCall;
    }
  }
  return visits;
}

/** The network, arranged for searching the days that can be planned. Times count from `epoch`. */
export function buildGraph(network, today) {
  const epoch = serviceDayStart(today);
  const { patternFirstLane, laneFirstRun, runTrip, runStart } = buildLanes(network, {
    firstDay: today - DAYS_BACK - Math.floor(network.latestTime / DAY),
    lastDay: today + DAYS_AHEAD + DAYS_UNDER_WAY,
    epoch,
  });
  return {
    network,
    today,
    epoch,
    stopCount: network.stops.count,
    patternCount: network.patterns.count,
    patternFirstCall: network.patterns.firstCall,
    patternFirstLane,
    laneFirstRun,
    visits: listVisits(network),
    ...createFootpaths(network.stops),
    // What the search reads as it rides. A run with live times has a small table of the same form.
    table: {
      firstRunId: 0,
      stops: network.calls.stop,
      flags: network.calls.flags,
      runStart,
      runTrip,
      arrivals: network.trips.arrivals,
      departures: network.trips.departures,
      offsets: network.offsets,
    },
  };
}
