import { bisectLeft, group } from 'd3-array';
import { calendarHas, countCalendars, packCalendars } from '../daySets.js';
import { formatTripId, parseTripId } from '../ids.js';
import {
  createIndex,
  createLabels,
  createTable,
  fromSteps,
  runStarts,
  toColumns,
  toSteps,
} from './columns.js';
import { createSequencePool } from './sequencePool.js';
import { createStopIndex } from './stopIndex.js';

export const TRIP_COLUMNS = [
  'pattern',
  'start',
  'arrivals',
  'departures',
  'service',
  'block',
  'uid',
];

function packTrips(patterns, labels) {
  const calendars = createIndex();
  const offsets = createSequencePool();
  const trips = createTable([...TRIP_COLUMNS, 'variant']);
  let latestTime = 0;

  patterns.forEach((pattern, number) => {
    const { length } = pattern.stops;
    const positions = new Map();
    const move = (from) => {
      if (!positions.has(from))
        positions.set(from, offsets.add(pattern.offsets.subarray(from, from + length)));
      return positions.get(from);
    };
    for (const { start, arrivals, departures, calendar, block, uid, variant } of pattern.trips) {
      const service = calendars.of(calendar);
      trips.add(
        number,
        start,
        move(arrivals),
        move(departures),
        service,
        block,
        labels.of(uid),
        variant,
      );
      latestTime = Math.max(latestTime, start + pattern.offsets[arrivals + length - 1]);
    }
  });

  const columns = trips.columns();
  return {
    trips: { ...columns, count: trips.count, start: toSteps(columns.start) },
    offsets: toSteps(offsets.values()),
    calendars: packCalendars(calendars.values),
    latestTime,
  };
}

/** Whole patterns with their stops, routes and trips, in the columns of docs/timetable.md. */
export function packNetwork(patterns, moreStopFields = []) {
  const stops = createIndex();
  const routes = createIndex();
  const labels = createLabels();
  const described = createTable(['route', 'direction', 'headsign']);
  const calls = createTable(['stop', 'flags', 'platform', 'headsign']);

  for (const pattern of patterns) {
    const { flags, platforms, headsigns } = pattern;
    described.add(routes.of(pattern.route), pattern.directionId, labels.of(pattern.headsign));
    pattern.stops.forEach((stop, seq) => {
      const platform = platforms ? labels.of(platforms[seq]) : 0;
      const headsign = headsigns ? labels.of(headsigns[seq]) : 0;
      // No plan may send a rider to a stop whose position is a guess.
      calls.add(stops.of(stop), stop.located ? flags[seq] : 0, platform, headsign);
    });
  }

  const callColumns = calls.columns();
  return {
    ...packTrips(patterns, labels),
    stops: {
      ...toColumns(stops.values, ['id', 'name', 'indicator', 'mode', ...moreStopFields]),
      count: stops.values.length,
      lat: Float64Array.from(stops.values, (stop) => stop.lat),
      lon: Float64Array.from(stops.values, (stop) => stop.lon),
      changeSeconds: Int32Array.from(stops.values, (stop) => stop.changeSeconds),
    },
    routes: routes.values,
    labels: labels.values,
    patterns: {
      ...described.columns(),
      count: patterns.length,
      key: patterns.map((pattern) => pattern.key),
      firstCall: runStarts(patterns, (pattern) => pattern.stops.length),
      firstTrip: runStarts(patterns, (pattern) => pattern.trips.length),
    },
    calls: { ...callColumns, flags: Uint8Array.from(callColumns.flags) },
  };
}

export function openNetwork({ calendars, ...network }, days) {
  const { patterns, trips } = network;
  fromSteps(trips.start);
  fromSteps(network.offsets);
  let patternsByKey;

  const runsOn = (trip, day) => calendarHas(calendars, trips.service[trip], day - days.firstDay);

  function findRun({ key, day, start, variant }) {
    patternsByKey ??= group(patterns.key.keys(), (pattern) => patterns.key[pattern]);
    for (const pattern of patternsByKey.get(key) ?? []) {
      const end = patterns.firstTrip[pattern + 1];
      let trip = bisectLeft(trips.start, start, patterns.firstTrip[pattern], end);
      for (; trip < end && trips.start[trip] === start; trip++) {
        if (trips.variant[trip] === variant && runsOn(trip, day)) return { trip, day };
      }
    }
    return null;
  }

  return {
    ...network,
    runsOn,
    findRun,
    stopIndex: createStopIndex(network.stops.id),

    servicesOn: (day) =>
      Uint8Array.from({ length: countCalendars(calendars) }, (_, service) =>
        calendarHas(calendars, service, day - days.firstDay),
      ),

    tripId: (trip, day) =>
      formatTripId(
        patterns.key[trips.pattern[trip]],
        days.of(day).stamp,
        trips.start[trip],
        trips.variant[trip],
      ),

    findTrip(id) {
      const run = parseTripId(id);
      return run && findRun(run);
    },
  };
}
