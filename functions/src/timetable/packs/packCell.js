import { encodePack } from '../../store/packs.js';
import { PICKS_UP, SETS_DOWN } from '../callFlags.js';
import { packCalendars } from '../daySets.js';
import {
  createIndex,
  createLabels,
  createTable,
  runStarts,
  toColumns,
  toSteps,
} from './columns.js';
import { createSequencePool } from './sequencePool.js';

const STOP_FIELDS = [
  'id',
  'name',
  'indicator',
  'mode',
  'lat',
  'lon',
  'locality',
  'code',
  'street',
  'bearing',
];

/** Each pattern's later stops. Few boards need them, so they are a pack within the pack. */
function packOnward(visits) {
  const places = createIndex();
  const calls = createTable(['place', 'setsDown']);
  for (const { pattern, seqs } of visits) {
    for (let seq = seqs[0] + 1; seq < pattern.stops.length; seq++) {
      calls.add(places.of(pattern.stops[seq]), pattern.flags[seq] & SETS_DOWN);
    }
  }
  const { place, setsDown } = calls.columns();
  const onward = {
    ...toColumns(places.values, ['id', 'name']),
    firstSeq: Int32Array.from(visits, ({ seqs }) => seqs[0] + 1),
    firstCall: runStarts(visits, ({ pattern, seqs }) => pattern.stops.length - seqs[0] - 1),
    place: toSteps(place),
    setsDown: Uint8Array.from(setsDown),
  };
  return encodePack(onward, { level: 1 });
}

/** Keeps of each trip's running times only those at the cell's own stops. */
function packTrips(visits, labels, onCall) {
  const calendars = createIndex();
  const offsets = createSequencePool();
  const trips = createTable(['start', 'departures', 'calendar', 'variant', 'uid']);

  visits.forEach(({ pattern, seqs }, number) => {
    const positions = new Map();
    const earliest = seqs.map(() => Infinity);
    const latest = seqs.map(() => 0);
    for (const trip of pattern.trips) {
      if (!positions.has(trip.departures)) {
        const times = seqs.map((seq) => pattern.offsets[trip.departures + seq]);
        times.forEach((time, column) => {
          earliest[column] = Math.min(earliest[column], time);
          latest[column] = Math.max(latest[column], time);
        });
        positions.set(trip.departures, offsets.add(times));
      }
      const calendar = calendars.of(trip.calendar);
      trips.add(
        trip.start,
        positions.get(trip.departures),
        calendar,
        trip.variant,
        labels.of(trip.uid),
      );
    }
    seqs.forEach((seq, column) =>
      onCall(pattern.stops[seq], [
        number,
        seq,
        column,
        earliest[column],
        latest[column],
        labels.of(pattern.headsigns?.[seq] || pattern.headsign),
        labels.of(pattern.platforms?.[seq] ?? ''),
      ]),
    );
  });

  const { start, variant, uid, ...columns } = trips.columns();
  const unlessBlank = (column) => (column.some(Boolean) ? column : undefined);
  return {
    trips: {
      ...columns,
      start: toSteps(start),
      variant: unlessBlank(variant),
      uid: unlessBlank(uid),
    },
    offsets: toSteps(offsets.values()),
    calendars: packCalendars(calendars.values),
  };
}

/**
 * All that the boards of a cell's stops need. A call is one pattern leaving one stop: its time on a
 * trip is `start + offsets[departures + column]`, between `earliest` and `latest` after the start.
 */
export function packCell({ stops, patterns }) {
  const callsByStop = new Map(stops.map((stop) => [stop, []]));
  const visits = [];
  for (const pattern of patterns) {
    const seqs = [];
    pattern.stops.forEach((stop, seq) => {
      if (pattern.flags[seq] & PICKS_UP && callsByStop.has(stop)) seqs.push(seq);
    });
    if (seqs.length > 0) visits.push({ pattern, seqs });
  }

  const labels = createLabels();
  const times = packTrips(visits, labels, (stop, call) => callsByStop.get(stop).push(call));
  const calls = createTable([
    'pattern',
    'seq',
    'column',
    'earliest',
    'latest',
    'headsign',
    'platform',
  ]);
  for (const ofStop of callsByStop.values()) for (const call of ofStop) calls.add(...call);

  const routes = createIndex();
  const described = createTable(['route', 'direction', 'destination']);
  for (const { pattern } of visits) {
    described.add(
      routes.of(pattern.route),
      pattern.directionId,
      labels.of(pattern.stops.at(-1).id),
    );
  }

  // A stop across the road but in the next cell is copied in, after the cell's own.
  const named = createIndex(stops);
  const opposite = Int32Array.from(stops, (stop) => (stop.opposite ? named.of(stop.opposite) : -1));
  const stopRoutes = named.values.map((stop) => stop.routes?.map(routes.of) ?? []);

  return {
    ...times,
    stops: toColumns(named.values, STOP_FIELDS),
    stopRoutes,
    listed: Uint8Array.from(stops, (stop) => stop.listed),
    opposite,
    firstCall: runStarts([...callsByStop.values()], (ofStop) => ofStop.length),
    calls: calls.columns(),
    patterns: {
      ...described.columns(),
      key: visits.map(({ pattern }) => pattern.key),
      firstTrip: runStarts(visits, ({ pattern }) => pattern.trips.length),
    },
    routes: routes.values.map(({ feedIds, ...route }) => route),
    labels: labels.values,
    onward: packOnward(visits),
  };
}
