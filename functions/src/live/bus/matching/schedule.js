import { createAreaMap } from '../coverage.js';
import { createBlocks } from './blocks.js';
import { createMatcher } from './matcher.js';
import { createRuns } from './runs.js';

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
