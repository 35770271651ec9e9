// One of Darwin's services as a row on a board.
import { settleTimes } from '../../feeds/darwinTimes.js';
import { withForecast } from '../onDemand/forecasts.js';
import { extraRoute, extraTripId, headsignOf } from './extraTrains.js';
import { changesIn, remarkOn } from './remarks.js';

/** Darwin's own list where the board has one, else the timetable's as far as Darwin's destination. */
function laterCalls({ later, destinations }, onward, stations) {
  function located(place) {
    const { id, name } = stations.byDarwinPlace(place) ?? place;
    return { id, name, isCancelled: place.isCancelled, divides: place.divides };
  }
  if (later?.length) return later.map(located);
  const ends = destinations.map(located);
  const last = onward.findLastIndex(({ id }) => ends.some((end) => end.id === id));
  if (last < 0) return [...onward, ...ends];
  return onward.map(({ id, name }, index) => ({ id, name, isCancelled: index > last }));
}

/** Lays a service over its timetabled row, in place. */
export function layOver(row, service, { stations, now }) {
  const { seenAt, destinations } = service;
  const anchor = row.scheduledTime;
  const call =
    service.call.booked === anchor ? service.call : settleTimes(service.call, { anchor, seenAt });
  const { isCancelled, isDelayUnknown } = call;
  const later = laterCalls(service, row.onward, stations);
  const changes = changesIn(later);
  const divides = destinations.length > 1;
  // Darwin lists the calls of the main portion only.
  const isListed = ({ id }) => later.some((stop) => stop.id === id);
  const otherPortions = divides
    ? [...row.onward, ...destinations.flatMap((end) => stations.byDarwinPlace(end) ?? [])]
    : [];

  Object.assign(row, {
    mode: service.mode,
    headsign: (!divides && changes.endsAt?.name) || headsignOf(destinations) || row.headsign,
    scheduledTime: call.bookedDeparture,
    platform: call.platform,
    platformChanged: hasMoved(row.platform, call) || undefined,
    onward: [
      ...later.filter((stop) => stop.id && (isCancelled || !stop.isCancelled)),
      ...otherPortions.filter((stop) => !isListed(stop)),
    ],
  });
  withForecast(row, { expected: call.departure, seenAt, isCancelled, isDelayUnknown }, now);
  Object.assign(changes, {
    divides,
    mayMissStops: service.hasLaterCancellation && !changes.endsAt,
  });
  row.remark = remarkOn(service, changes, {
    isCancelled,
    isLate: row.status === 'delayed',
  });
  return row;
}

// 3A is one end of platform 3, and no reason to hurry over a bridge.
const faceOf = (platform) => platform.replace(/(?<=\d)\D+$/, '');
const hasMoved = (booked, { platform, isCancelled }) =>
  Boolean(booked && platform) && !isCancelled && faceOf(booked) !== faceOf(platform);

/** A service that the timetable lacks takes the line of one of its `trains` that is like it. */
export function extraRow(service, trains, context) {
  const route = extraRoute(service, service.destinations);
  const isAlike = (train) =>
    ['operatorCode', 'mode', 'headsign'].every((field) => train[field] === route[field]);
  const { routeId, routeShortName, colour, directionId } = trains.find(isAlike) ?? route;
  const row = {
    ...route,
    routeId,
    routeShortName,
    colour,
    directionId,
    tripId: extraTripId(service, context.stop),
    stopId: context.stop.id,
    scheduledTime: service.call.booked,
    onward: [],
  };
  layOver(row, service, context);
  // It matches no timetable, and keeps Darwin's booked time only when it has no other to show.
  if (row.expectedTime) row.scheduledTime = undefined;
  return row;
}
