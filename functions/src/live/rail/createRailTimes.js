import { asScheduled, SCHEDULED_GRACE_SECONDS } from '../../boards/scheduled.js';
import { feedOf } from '../onDemand/forecasts.js';
import { createSharedCache } from '../onDemand/sharedCache.js';
import { withCallingPoints } from './callingPoints.js';
import { createDarwinClient } from './darwinClient.js';
import { parseExtraTripId } from './extraTrains.js';
import { followExtra, followTimetabled } from './followTrain.js';
import { railRows } from './railBoard.js';
import { createStationReports } from './stationReports.js';
import { timetabledTrains } from './timetabledTrains.js';
import { createTrainReports } from './trainReports.js';

/** The live source for National Rail stations: Darwin over the timetable, or that alone with no key. */
export function createRailTimes(outside) {
  const { feeds } = outside;
  const cache = createSharedCache(outside);
  const darwin = createDarwinClient({ ...outside, cache });
  const stationReports = createStationReports({ ...outside, cache, darwin });
  const readTrain = createTrainReports({ ...outside, cache, darwin, stationReports });

  async function rowsAt(request) {
    const { timetable, stop, now, until } = request;
    if (!feeds.railBoards) {
      const trains = await timetabledTrains(
        timetable,
        stop.id,
        now - SCHEDULED_GRACE_SECONDS,
        until,
      );
      return { departures: trains.map(asScheduled), feed: 'none' };
    }
    const entry = await stationReports.read(stop, request);
    return {
      departures: await railRows({ ...request, report: entry.value }),
      // A board that Darwin withholds is empty, which must not read as "no trains".
      feed: entry.value?.isWithheld ? 'failed' : feedOf(entry, request),
    };
  }

  return {
    coversStop: (stop) => stop.id.startsWith('910G'),
    coversTrip: (tripId, trip) => Boolean(trip ? trip.uid : parseExtraTripId(tripId)),

    board: async (request) => withCallingPoints(await rowsAt(request), request),

    async journey(request) {
      const { trip, tripId } = request;
      if (!feeds.railBoards && !feeds.railServices) return trip && { trip, feed: 'none' };
      return trip
        ? followTimetabled({ ...request, readTrain })
        : followExtra({ ...request, readTrain, extra: parseExtraTripId(tripId) });
    },

    health: darwin.health,
  };
}
