import { serviceDayStart } from '../time/london.js';

function countRuns(trips, days) {
  const daysOfService = new Int32Array(days[0].services.length);
  for (const { services } of days) services.forEach((runs, id) => (daysOfService[id] += runs));
  return trips.service.reduce((count, service) => count + daysOfService[service], 0);
}

/**
 * Lays out every run (a trip on one day) from `firstDay` to `lastDay` on one timeline, in seconds
 * from `epoch`, so that the search knows nothing of calendars, midnight or clock changes.
 * A pattern's runs are dealt into lanes, within which no run overtakes another.
 */
export function buildLanes(network, { firstDay, lastDay, epoch }) {
  const { patterns, trips, offsets } = network;
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => ({
    services: network.servicesOn(firstDay + index),
    start: serviceDayStart(firstDay + index) - epoch,
  }));

  // Most days repeat the one before, so each trip remembers its gap to the last trip it followed.
  const lastLeader = new Int32Array(trips.count).fill(-1);
  const lastGap = new Int32Array(trips.count);

  /** How long after `leader` a trip must start to be behind it at every call. */
  function gapBehind(leader, trip, callCount) {
    if (lastLeader[trip] === leader) return lastGap[trip];
    const gain = (times) => {
      let most = 0;
      if (times[leader] === times[trip]) return most;
      for (let seq = 0; seq < callCount; seq++) {
        most = Math.max(most, offsets[times[leader] + seq] - offsets[times[trip] + seq]);
      }
      return most;
    };
    lastLeader[trip] = leader;
    return (lastGap[trip] = Math.max(gain(trips.arrivals), gain(trips.departures)));
  }

  function dealIntoLanes(pattern) {
    const callCount = patterns.firstCall[pattern + 1] - patterns.firstCall[pattern];
    const lanes = [];
    for (const day of days) {
      for (let trip = patterns.firstTrip[pattern]; trip < patterns.firstTrip[pattern + 1]; trip++) {
        if (!day.services[trips.service[trip]]) continue;
        const start = day.start + trips.start[trip];
        let lane = lanes.find(
          (ahead) => start - ahead.starts.at(-1) >= gapBehind(ahead.trips.at(-1), trip, callCount),
        );
        if (!lane) lanes.push((lane = { trips: [], starts: [] }));
        lane.trips.push(trip);
        lane.starts.push(start);
      }
    }
    return lanes;
  }

  const runCount = countRuns(trips, days);
  const runTrip = new Int32Array(runCount);
  const runStart = new Int32Array(runCount);
  const patternFirstLane = new Int32Array(patterns.count + 1);
  const laneFirstRun = [0];
  for (let pattern = 0; pattern < patterns.count; pattern++) {
    for (const lane of dealIntoLanes(pattern)) {
      const firstRun = laneFirstRun.at(-1);
      runTrip.set(lane.trips, firstRun);
      runStart.set(lane.starts, firstRun);
      laneFirstRun.push(firstRun + lane.trips.length);
    }
    patternFirstLane[pattern + 1] = laneFirstRun.length - 1;
  }
  return { patternFirstLane, laneFirstRun: Int32Array.from(laneFirstRun), runTrip, runStart };
}
