import { createHash } from 'node:crypto';
import polyline from '@mapbox/polyline';
import { sum } from 'd3-array';
import { rulerAt } from '../geo/distance.js';
import { MINUTE, toIso } from '../time/london.js';
import { walkMetres, walkSeconds } from './walking.js';

const pointOf = ({ lat, lon }) => ({ lat, lon });

const endsOf = (from, to) => ({
  fromName: from.name,
  toName: to.name,
  fromIndicator: from.indicator,
  toIndicator: to.indicator,
  fromStopId: from.stopId,
  toStopId: to.stopId,
  from: pointOf(from),
  to: pointOf(to),
});

const walkLeg = (from, to, { metres, seconds }, start) => ({
  mode: 'walk',
  ...endsOf(from, to),
  startTime: toIso(start),
  endTime: toIso(start + seconds),
  distance: walkMetres(metres),
  polyline: polyline.encode([from, to].map(({ lat, lon }) => [lat, lon])),
});

function lineBetween(trip, on, off) {
  const { coordinates } = polyline.toGeoJSON(trip.polyline);
  const slice = rulerAt(on.lat).lineSliceAlong(on.along, off.along, coordinates);
  const line = slice.length > 1 ? slice : [on, off].map(({ lat, lon }) => [lon, lat]);
  return polyline.fromGeoJSON({ type: 'LineString', coordinates: line });
}

function rideLeg({ run, board, alight }, trip, line, epoch) {
  const [on, before, off] = [board, alight - 1, alight].map((seq) => trip.stopTimes[seq]);
  const row = run.report?.rows.get(board);
  const liveId = run.report?.trip?.id ?? row?.tripId;
  return {
    mode: row?.mode ?? trip.mode,
    ...endsOf(on, off),
    startTime: toIso(epoch + run.departures[board]),
    endTime: toIso(epoch + run.arrivals[alight]),
    polyline: line,
    tripId: trip.id,
    liveTripId: liveId === trip.id ? undefined : liveId,
    fromSeq: board,
    toSeq: alight,
    stopCount: alight - board,
    routeId: trip.routeId,
    routeShortName: trip.routeShortName,
    colour: trip.colour,
    operatorName: trip.operatorName,
    headsign: row?.headsign ?? trip.headsign,
    // The railway withholds some platforms until the last minute, so only its boards may name one.
    platform: row || trip.mode === 'rail' ? row?.platform : on.platform,
    scheduledStartTime: toIso(on.schedDep),
    scheduledEndTime: toIso(off.schedArr),
    isRealtime: Boolean(run.liveUntil),
    liveUntil: run.liveUntil && toIso(run.liveUntil),
    note: row?.note,
    stopBefore: {
      ...pointOf(before),
      along: before.along - on.along,
      scheduledTime: toIso(before.schedDep),
    },
  };
}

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
      id: createHash('sha1').update(identity.join()).digest('hex').slice(0, 16),
      departAt: toIso(epoch + departAt),
      arriveAt: toIso(epoch + arriveAt),
      // The difference between the two clock times that a rider reads.
      durationMin: Math.max(1, Math.floor(arriveAt / MINUTE) - Math.floor(departAt / MINUTE)),
      walkMin: sum(walks, ({ seconds }) => seconds) / MINUTE,
      legs,
    };
  });
}
