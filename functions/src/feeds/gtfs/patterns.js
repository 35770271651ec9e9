import { hashToNumber } from '../../timetable/ids.js';
import { createLabels, createTable } from '../../timetable/packs/columns.js';
import { TRIP_COLUMNS } from '../../timetable/packs/network.js';
import { createSequencePool } from '../../timetable/packs/sequencePool.js';
import { FeedError } from '../download.js';
import { soundCalls } from './soundCalls.js';
import { flagsOf, headsignOf, readStopTimes } from './stopTimes.js';
import { departuresIn, MAX_TRIPS, readFrequencies, readTrips } from './trips.js';

const MAX_CALLS = 1000;
// A train's trip id is its UID, by which Darwin knows it, and then its first and last dates.
const RAIL_UID = /^[A-Z\d]{6}(?:_[A-Z\d]{6})*(?=_|$)/;

function createPatterns(labels) {
  const sequences = createSequencePool();
  const indexes = new Map();
  const list = [];

  function indexOf(calls, route, direction, headsign, shapeId) {
    const stops = calls.map((call) => call.stop);
    const terms = calls.map((call) => call.terms);
    const traits = [
      sequences.add(stops),
      sequences.add(terms),
      route,
      direction,
      headsign,
      shapeId,
    ];
    const identity = sequences.add(traits);
    if (!indexes.has(identity)) {
      indexes.set(identity, list.length);
      list.push({
        route,
        direction,
        headsign: labels.values[headsign],
        shapeId,
        stops,
        flags: terms.map(flagsOf),
        headsigns: terms.some(headsignOf)
          ? terms.map((term) => labels.values[headsignOf(term)])
          : undefined,
        shape: undefined,
      });
    }
    return indexes.get(identity);
  }
  return { list, indexOf };
}

/**
 * Reads every trip. Trips that make the same calls share a pattern, and those with the same running
 * times share a stretch of `offsets`, which leaves each as a few integers in `trips`.
 */
export async function readPatterns(archive, { routes, stops, services }) {
  const labels = createLabels();
  const listed = await readTrips(archive, { routes, services, labels });
  const frequencies = await readFrequencies(archive, listed);
  const callsOf = await readStopTimes(archive, { trips: listed, stops, labels });

  const patterns = createPatterns(labels);
  const offsets = createSequencePool();
  const uids = createLabels();
  const trips = createTable(TRIP_COLUMNS);
  const feedKeys = [];

  for (const [id, trip] of listed.indexes) {
    const rows = callsOf(trip);
    const skipCall = (call, reason) =>
      archive.skipped.add(`stop_times.txt trip ${id} call ${call.sequence}`, reason);
    const calls = rows.length > MAX_CALLS ? [] : soundCalls(rows, stops.list, skipCall);
    if (calls.length < 2) {
      archive.skipped.add(`trips.txt trip ${id}`, `it does not have 2 to ${MAX_CALLS} calls`);
      continue;
    }
    const { route, direction, headsign, shape, service, block } = listed;
    const pattern = patterns.indexOf(
      calls,
      route[trip],
      direction[trip],
      headsign[trip],
      shape[trip],
    );
    const leaves = calls[0].departure;
    const arrivals = offsets.add(calls.map((call) => call.arrival - leaves));
    const departures = offsets.add(calls.map((call) => call.departure - leaves));
    const uid = uids.of(RAIL_UID.exec(id)?.[0] ?? '');
    const feedKey = hashToNumber(id);

    for (const period of frequencies.get(trip) ?? [{ from: leaves, headway: 0 }]) {
      for (const start of departuresIn(period)) {
        trips.add(pattern, start, arrivals, departures, service[trip], block[trip], uid);
        feedKeys.push(feedKey);
      }
      if (trips.count > MAX_TRIPS) throw new FeedError(`The archive has over ${MAX_TRIPS} trips`);
    }
  }

  return {
    patterns: patterns.list,
    trips: { ...trips.columns(), feedKey: Float64Array.from(feedKeys) },
    offsets: offsets.values(),
    uids: uids.values,
    shapeIds: listed.shapeIds,
  };
}
