import { hash } from 'node:crypto';
import { sum } from 'd3-array';
import { MINUTE, toIso } from '../time/london.js';
import { lineBetween, rideLeg, walkLeg } from './legs.js';
import { walkSeconds } from './walking.js';

/** Turns a query's journeys into the API's Itineraries. */
export async function describeJourneys({ timetable, epoch }, query, journeys) {
  const tripIds = [...new Set(journeys.flatMap(({ rides }) => rides.map(({ run }) => run.tripId)))];
  const trips = new Map(
    await Promise.all(tripIds.map(async (id) => [id, await timetable.trip(id)])),
  );
  // Later itineraries mostly repeat the first one's way.
  const lines = new Map();
  function lineOf({ run, board, alight }, trip) {
    const key = `${run.pattern} ${board} ${alight}`;
    if (!lines.has(key)) {
      lines.set(key, lineBetween(trip, trip.stopTimes[board], trip.stopTimes[alight]));
    }
    return lines.get(key);
  }

  return journeys.map(({ departAt, arriveAt, rides, links }) => {
    // A change's time also holds its margin, which is not spent walking.
    const walks = links.map((link, index) =>
      rides[index - 1] && rides[index] ? { ...link, seconds: walkSeconds(link.metres) } : link,
    );
    const legs = [];
    let place = query.from;
    let time = departAt;
    for (const [index, walk] of walks.entries()) {
      const ride = rides[index];
      const trip = trips.get(ride?.run.tripId);
      const next = ride ? trip.stopTimes[ride.board] : query.to;
      if (walk.seconds > 0) legs.push(walkLeg(place, next, walk, epoch + time));
      if (!ride) break;
      legs.push(rideLeg(ride, trip, lineOf(ride, trip), epoch));
      place = trip.stopTimes[ride.alight];
      time = ride.run.arrivals[ride.alight];
    }

    const identity = legs.map((leg) => [leg.tripId ?? leg.polyline, leg.startTime, leg.endTime]);
    return {
      id: hash('sha1', identity.join()).slice(0, 16),
      departAt: toIso(epoch + departAt),
      arriveAt: toIso(epoch + arriveAt),
      // The difference between the two clock times that a rider reads.
      durationMin: Math.max(1, Math.floor(arriveAt / MINUTE) - Math.floor(departAt / MINUTE)),
      walkMin: sum(walks, ({ seconds }) => seconds) / MINUTE,
      legs,
    };
  });
}
