import { areaOf } from '../published/feedState.js';
import { createBlocks } from './blocks.js';
import { createMatcher } from './matcher.js';
import { createRuns } from './runs.js';

// Squares of about 2 km.
const squareAt = (lat, lon) => Math.round(lat * 50) * 1000 + Math.round(lon * 30);

function createAreaMap({ stops }) {
  const stopIds = new Map();
  for (let stop = 0; stop < stops.count; stop++) {
    if (stops.mode[stop] !== 'bus') continue;
    stopIds.set(squareAt(stops.lat[stop], stops.lon[stop]), stops.id[stop]);
  }
  return ({ lat, lon }) => areaOf(stopIds.get(squareAt(lat, lon)));
}

/** All that the poller asks of one version of the timetable. */
export async function openSchedule(timetable) {
  const network = await timetable.network();
  const [feedTrips, shapes] = await Promise.all([network.feedTrips(), network.shapes()]);
  return {
    version: timetable.version,
    ...createRuns(network, shapes),
    ...createMatcher(network, feedTrips),
    byTripId: (tripId) => network.findTrip(tripId),
    nextInBlock: createBlocks(network),
    areaAt: createAreaMap(network),
  };
}
