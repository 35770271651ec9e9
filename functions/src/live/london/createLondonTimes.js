import { isLondonBusStop, isTflStation } from '../../timetable/stopKinds.js';
import { createRecentBoards } from '../onDemand/recentBoards.js';
import { busBoard } from './busBoard.js';
import { followPredicted } from './followPredicted.js';
import { followBus, followTrain } from './followTimetabled.js';
import { railStationBoard } from './railStationBoard.js';
import { stationBoard } from './stationBoard.js';
import { createTflClient } from './tflClient.js';
import { mayHaveTflTrains } from './tflNetwork.js';
import { parseTripId } from './tripIds.js';

/** The live source for the Tube, DLR, trams and London's buses. Without a key it covers nothing. */
export function createLondonTimes({ busTimes, ...outside }) {
  const { feeds } = outside;
  const tfl = createTflClient(outside);
  const boardFor = createRecentBoards();
  const hasKey = Boolean(feeds.tflArrivals);
  const isPredicted = (stopId) => isTflStation(stopId) || isLondonBusStop(stopId);

  return {
    // Darwin has the Overground and the Elizabeth line too, with every other train at their stations.
    coversStop: (stop) =>
      hasKey && (isPredicted(stop.id) || (!feeds.railBoards && mayHaveTflTrains(stop))),

    coversTrip(tripId, trip) {
      if (!trip) return hasKey && Boolean(parseTripId(tripId));
      return (
        hasKey && trip.mode !== 'coach' && trip.stopTimes.some(({ stopId }) => isPredicted(stopId))
      );
    },

    board(request) {
      const { id } = request.stop;
      if (isLondonBusStop(id)) return busBoard({ tfl, busTimes }, request);
      return isTflStation(id)
        ? stationBoard({ tfl, boardFor }, request)
        : railStationBoard(tfl, request);
    },

    journey(request) {
      const { trip, tripId } = request;
      if (!trip) return followPredicted({ tfl, busTimes }, parseTripId(tripId), request);
      return trip.mode === 'bus'
        ? followBus({ tfl, busTimes }, request)
        : followTrain(tfl, request);
    },

    health: tfl.health,
  };
}
