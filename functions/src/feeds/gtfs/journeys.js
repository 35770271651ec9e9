import { hashToNumber } from '../../timetable/ids.js';
import { createLabels, createTable } from '../../timetable/packs/columns.js';
import { TRIP_COLUMNS } from '../../timetable/packs/network.js';
import { createSequencePool } from '../../timetable/packs/sequencePool.js';
import { FeedError } from '../download.js';
import { departuresIn, readFrequencies } from './frequencies.js';
import { createPatterns } from './patterns.js';
import { soundCalls } from './soundCalls.js';
import { readStopTimes } from './stopTimes.js';
import { eachThroughTrain, uidOf } from './throughTrains.js';
import { MAX_TRIPS, readTrips } from './trips.js';

const MAX_CALLS = 1000;

/**
 * Reads every trip. Trips that make the same calls share a pattern, and those with the same running
 * times share a stretch of `offsets`, which leaves each as a few integers in `trips`.
 */
export async function readJourneys(archive, { routes, stops, services, isRail }) {
  const labels = createLabels();
  const listed = await readTrips(archive, { routes, services, labels });
  const frequencies = await readFrequencies(archive, listed);
  const callsOf = await readStopTimes(archive, { trips: listed, stops, labels });

  const patterns = createPatterns(listed, labels);
  const calendars = [...services.values()];
  const offsets = createSequencePool();
  const uids = createLabels();
  const trips = createTable(TRIP_COLUMNS);
  const feedKeys = [];

  function add({ id, uid, trip, calls: rows }, service) {
    const skipCall = (call, reason) =>
      archive.skipped.add(`stop_times.txt trip ${id} call ${call.sequence}`, reason);
    const calls = rows.length > MAX_CALLS ? [] : soundCalls(rows, stops.list, skipCall);
    if (calls.length < 2) {
      archive.skipped.add(`trips.txt trip ${id}`, `it does not have 2 to ${MAX_CALLS} calls`);
      return;
    }
    const pattern = patterns.indexOf(trip, calls);
    const leaves = calls[0].departure;
    const arrivals = offsets.add(calls.map((call) => call.arrival - leaves));
    const departures = offsets.add(calls.map((call) => call.departure - leaves));
    const feedKey = hashToNumber(id);

    for (const period of frequencies.get(trip) ?? [{ from: leaves, until: leaves, headway: 0 }]) {
      for (const start of departuresIn(period, leaves)) {
        trips.add(pattern, start, arrivals, departures, service, listed.block[trip], uids.of(uid));
        feedKeys.push(feedKey);
      }
      if (trips.count > MAX_TRIPS) throw new FeedError(`The archive has over ${MAX_TRIPS} trips`);
    }
  }

  for (const [id, trip] of listed.indexes) {
    add({ id, uid: isRail ? uidOf(id) : '', trip, calls: callsOf(trip) }, listed.service[trip]);
  }
  if (isRail) {
    await eachThroughTrain(archive, { trips: listed, stops, calendars, callsOf }, (train) =>
      add(train, calendars.push(train.days) - 1),
    );
  }

  return {
    patterns: patterns.list,
    trips: { ...trips.columns(), feedKey: Float64Array.from(feedKeys) },
    services: calendars,
    offsets: offsets.values(),
    uids: uids.values,
    shapeIds: listed.shapeIds,
  };
}
