import polyline from '@mapbox/polyline';
import { rulerAt } from '../geo/distance.js';
import { toIso } from '../time/london.js';
import { walkMetres } from './walking.js';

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

export const walkLeg = (from, to, { metres, seconds }, start) => ({
  mode: 'walk',
  ...endsOf(from, to),
  startTime: toIso(start),
  endTime: toIso(start + seconds),
  distance: walkMetres(metres),
  polyline: polyline.encode([from, to].map(({ lat, lon }) => [lat, lon])),
});

export function lineBetween(trip, on, off) {
  const { coordinates } = polyline.toGeoJSON(trip.polyline);
  const slice = rulerAt(on.lat).lineSliceAlong(on.along, off.along, coordinates);
  const line = slice.length > 1 ? slice : [on, off].map(({ lat, lon }) => [lon, lat]);
  return polyline.fromGeoJSON({ type: 'LineString', coordinates: line });
}

export function rideLeg({ run, board, alight }, trip, line, epoch) {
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
    headsign: row?.headsign ?? on.headsign ?? trip.headsign,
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
