import { max, min } from 'd3-array';
import { asScheduled, SCHEDULED_GRACE_SECONDS } from '../../boards/scheduled.js';
import { settleTimes } from '../../feeds/darwinTimes.js';
import { MINUTE } from '../../time/london.js';
import { isFresh, withForecast } from '../onDemand/forecasts.js';
import { pairNearest } from '../onDemand/pairNearest.js';
import { stationIndex } from '../onDemand/stationIndex.js';
import { extraRoute, extraTripId, headsignOf } from './extraTrains.js';
import { changesIn, remarkOn, UNLISTED } from './remarks.js';
import { WINDOW_MINUTES } from './stationReports.js';
import { timetabledTrains } from './timetabledTrains.js';

// A UID runs once a day, so the call nearest in time is the run that Darwin means, whichever day
// the timetable files it under. This allows for retiming, and for the repeated autumn hour.
const MOST_RETIMED = 90 * MINUTE;

function distanceBetween(service, train) {
  const seconds = Math.abs(service.call.booked - train.scheduledTime);
  return seconds <= MOST_RETIMED && train.uids.includes(service.uid) ? seconds : Infinity;
}

const isShown = ({ isPassenger, call }) =>
  isPassenger && call.bookedDeparture && !call.isSuppressed && !call.hasLeft;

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

function layOver(row, service, { stations, now }) {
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

function extraRow(service, trains, context) {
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

/** The rows that Darwin has not spoken of, without their platforms, which it may be hiding. */
function unreportedRows(trains, report, now) {
  const listed = report?.services.filter((one) => one.mode === 'rail' && isFresh(one, now)) ?? [];
  const listedUntil = max(listed, (service) => service.call.booked);
  return trains.map((train) => {
    // The timetable knows nothing of bank holidays, nor of changes made since last night.
    const isMissing = train.mode === 'rail' && train.scheduledTime < listedUntil;
    train.platform = undefined;
    train.remark = isMissing ? UNLISTED : undefined;
    return asScheduled(train);
  });
}

/** A station's rows, each with its `onward` stops: Darwin's `report`, if any, over the timetable. */
export async function railRows({ timetable, stop, report, now, until }) {
  const services = report?.services ?? [];
  const from = min([now - SCHEDULED_GRACE_SECONDS, ...services.map(({ call }) => call.booked)]);
  const margin = services.length > 0 ? MOST_RETIMED : 0;
  const trains = await timetabledTrains(timetable, stop.id, from - margin, until + margin);
  const context = { stop, now, stations: services.length > 0 && (await stationIndex(timetable)) };

  const trainOf = pairNearest(services, trains, distanceBetween);
  const reported = new Set(trainOf.values());
  const rows = [
    ...services
      .filter(isShown)
      .map((service) =>
        trainOf.has(service)
          ? layOver(trainOf.get(service), service, context)
          : extraRow(service, trains, context),
      ),
    ...unreportedRows(
      trains.filter((train) => !reported.has(train)),
      report,
      now,
    ),
  ];

  const withheldUntil = report?.isWithheld ? report.seenAt + WINDOW_MINUTES * MINUTE : 0;
  return rows.filter((row) => {
    const time = row.scheduledTime ?? row.expectedTime;
    return row.keepUntil >= now && time <= until && now > withheldUntil;
  });
}
