import { likelyRid } from '../../feeds/darwin.js';
import { dayToDate, HOUR, londonDay } from '../../time/london.js';
import { feedOf } from '../onDemand/forecasts.js';
import { stationIndex } from '../onDemand/stationIndex.js';
import { routeThrough } from '../onDemand/tripLine.js';
import { extraRoute } from './extraTrains.js';
import { railJourney } from './railJourney.js';
import { uidsOf } from './timetabledTrains.js';

// Darwin has nothing to add about a train further off than this.
const ASK_WITHIN = 12 * HOUR;

const isNear = (start, end, now) => now > start - ASK_WITHIN && now < end + ASK_WITHIN;

export async function followTimetabled({ timetable, trip, readTrain, now }) {
  const stations = await stationIndex(timetable);
  const departures = trip.stopTimes
    .slice(0, -1)
    .map((stop) => ({ station: stations.byId(stop.stopId), booked: stop.schedDep }))
    .filter(({ station }) => station);
  const start = departures[0]?.booked;
  if (!isNear(start, trip.stopTimes.at(-1).schedArr, now)) {
    return { ...railJourney({ trip, reports: [] }), feed: 'ok' };
  }

  const entries = await Promise.all(
    uidsOf(trip).map((uid) =>
      readTrain({ uid, rid: likelyRid(uid, londonDay(start)), mode: trip.mode, departures }),
    ),
  );
  const reports = entries.flatMap(({ value }) => value ?? []);
  return publicJourney({ trip, reports, stations, now }, entries[0]);
}

function publicJourney(request, entry) {
  if (request.reports.some((report) => !report.isPassenger)) return null;
  const journey = railJourney(request);
  if (journey.trip.stopTimes.length === 0) return null;
  // That Darwin does not know a train is an answer too.
  const isUnknown = !entry.value && !entry.failedAt;
  return { ...journey, feed: isUnknown ? 'ok' : feedOf(entry, request) };
}

function tripFrom(report, { tripId, stations }) {
  // A board without details names only where the train ends.
  const places = report.calls.length > 1 ? report.calls : [...report.calls, ...report.destinations];
  const calls = places.filter(stations.byDarwinPlace);
  const { polyline, stopTimes } = routeThrough(calls.map(stations.byDarwinPlace));
  return {
    ...extraRoute(report, report.destinations ?? places.slice(-1)),
    id: tripId,
    serviceDate: dayToDate(londonDay(places[0].booked)),
    state: 'scheduled',
    polyline,
    stopTimes: stopTimes.map((stop, seq) => ({
      ...stop,
      schedArr: calls[seq].bookedArrival,
      schedDep: calls[seq].bookedDeparture,
    })),
  };
}

export async function followExtra({ timetable, tripId, extra, readTrain, now }) {
  const stations = await stationIndex(timetable);
  const { rid, mode, stopId, booked } = extra;
  const station = stations.byId(stopId);
  if (!station || !isNear(booked, booked, now)) return null;

  const entry = await readTrain({ rid, mode, departures: [{ station, booked }] });
  if (!entry.value?.calls.length) return null;
  const trip = tripFrom(entry.value, { tripId, stations });
  return publicJourney({ trip, reports: [entry.value], stations, now }, entry);
}
