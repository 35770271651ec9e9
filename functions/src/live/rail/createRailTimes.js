import { isRailStation } from '../../timetable/stopKinds.js';
import { feedOf } from '../onDemand/forecasts.js';
import { createRecentBoards } from '../onDemand/recentBoards.js';
import { callingPointsOf, rowsCallingAt } from './callingPoints.js';
import { createDarwinClient } from './darwinClient.js';
import { parseExtraTripId } from './extraTrains.js';
import { followExtra, followTimetabled } from './followTrain.js';
import { railRows } from './railBoard.js';
import { createStationReports } from './stationReports.js';
import { scheduledTrains } from './timetabledTrains.js';
import { createTrainReports } from './trainReports.js';

function boardFeedOf(entry, request) {
  if (!entry) return 'none';
  // A board that Darwin withholds is empty, which must not read as "no trains".
  return entry.value?.isWithheld ? 'failed' : feedOf(entry, request);
}

/** The live source for National Rail stations: Darwin over the timetable, or that alone with no key. */
export function createRailTimes(outside) {
  const { feeds } = outside;
  const darwin = createDarwinClient(outside);
  const stationReports = createStationReports({ ...outside, darwin });
  const readTrain = createTrainReports({ ...outside, darwin, stationReports });
  const boardFor = createRecentBoards();

  async function board(request) {
    const entry = feeds.railBoards && (await stationReports.read(request.stop, request));
    const { departures, callingPoints } = await boardFor(request, [entry?.edition], async () => {
      const rows = await (entry ? railRows(request, entry.value) : scheduledTrains(request));
      return { departures: rows, callingPoints: request.cachedOnly ? [] : callingPointsOf(rows) };
    });
    return {
      departures: rowsCallingAt(departures, request.callingAt),
      callingPoints,
      feed: boardFeedOf(entry, request),
    };
  }

  return {
    coversStop: (stop) => isRailStation(stop.id),
    coversTrip: (tripId, trip) => Boolean(trip ? trip.uid : parseExtraTripId(tripId)),

    board,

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
