// Finds the trip that a report names. A match is `{ trip, day }`.
import { greatest, least, range } from 'd3-array';
import { indexAtOrBefore } from '../../../numbers.js';
import { HOUR, MINUTE, londonDay, serviceDayStart } from '../../../time/london.js';
import { createLineIndex } from './lines.js';
import { columnOf, firstStopOf, lastStopOf } from './networkColumns.js';

// Wide enough for a start time given in the wrong zone.
const START_TOLERANCE_SECONDS = 2 * HOUR;

export function createMatcher(network, feedTrips) {
  const { trips, patterns, stops } = network;
  const patternsOf = createLineIndex(network);
  const startsAt = (pattern, stopId) => stops.id[firstStopOf(network, pattern)] === stopId;
  const endsAt = (pattern, stopId) => stops.id[lastStopOf(network, pattern)] === stopId;

  function goesVia(pattern, { originId, viaIds = [] }) {
    const called = columnOf(network, 'stop', pattern);
    const onward = viaIds[0] === originId ? viaIds.slice(1) : viaIds;
    let seq = originId ? 0 : -1;
    for (const stopId of onward) {
      seq = called.indexOf(network.stopIndex(stopId), seq + 1);
      if (seq < 0) return false;
    }
    return onward.length > 0;
  }

  /** The service days that can have a trip leaving at this instant. */
  const daysAround = (instant) =>
    range(
      londonDay(instant - network.latestTime - HOUR),
      londonDay(instant + START_TOLERANCE_SECONDS) + 1,
    );

  const lastTripBy = (pattern, start) =>
    indexAtOrBefore(
      trips.start,
      start,
      patterns.firstTrip[pattern],
      patterns.firstTrip[pattern + 1],
    );

  /** Trips that leave in the same minute, as ticket machines drop the seconds. */
  function leavingAt(linePatterns, originTime) {
    const found = [];
    for (const day of daysAround(originTime)) {
      const start = originTime - serviceDayStart(day);
      for (const pattern of linePatterns) {
        let trip = lastTripBy(pattern, start + MINUTE - 1);
        for (; trip >= patterns.firstTrip[pattern]; trip--) {
          if (Math.abs(trips.start[trip] - start) >= MINUTE) break;
          if (network.runsOn(trip, day)) found.push({ trip, day, pattern });
        }
      }
    }
    return found;
  }

  return {
    byFeedTripId({ feedTripId, originTime, at }) {
      if (!feedTripId) return undefined;
      const named = feedTrips.find(feedTripId);
      const around = originTime ?? at;
      const options = [];
      for (const day of daysAround(around)) {
        for (const trip of named) if (network.runsOn(trip, day)) options.push({ trip, day });
      }
      const gap = ({ trip, day }) => Math.abs(serviceDayStart(day) + trips.start[trip] - around);
      const best = least(options, gap);
      if (!best) return undefined;
      // One id serves every departure of a trip that runs at intervals.
      const isCertain = originTime
        ? gap(best) <= START_TOLERANCE_SECONDS
        : options.every((option) => option === best || option.day !== best.day);
      return isCertain ? best : undefined;
    },

    /** The stand may differ from the timetable's, so either end of the journey will do. */
    byDeparture(named) {
      const { originTime, originId, destinationId, viaIds } = named;
      if (!originTime) return undefined;
      // The first stop outweighs the last, and the last outweighs those between.
      const agreement = ({ pattern }) =>
        4 * startsAt(pattern, originId) +
        2 * endsAt(pattern, destinationId) +
        goesVia(pattern, named);

      const options = leavingAt(patternsOf(named), originTime);
      const best = greatest(options, agreement);
      if (!best || startsAt(best.pattern, originId)) return best;
      const namesStops = originId || destinationId || viaIds?.length > 0;
      if (namesStops && agreement(best) === 0) return undefined;
      const isTied = options.some(
        (other) => other !== best && agreement(other) === agreement(best),
      );
      return isTied ? undefined : best;
    },

    /** A bus that the timetable lacks still shows how the traffic is, if its road is known. */
    byRoad(named) {
      const { originTime, originId, destinationId } = named;
      if (!originTime || !originId) return undefined;
      const start = originTime - serviceDayStart(londonDay(originTime));
      const alike = patternsOf(named)
        .filter((pattern) => startsAt(pattern, originId) && endsAt(pattern, destinationId))
        .map((pattern) => lastTripBy(pattern, start));
      const trip = least(alike, (option) => Math.abs(trips.start[option] - start));
      return trip === undefined ? undefined : { trip, originTime };
    },
  };
}
