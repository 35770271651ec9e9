import { createSequencePool } from '../../timetable/packs/sequencePool.js';
import { flagsOf, headsignOf } from './stopTimes.js';

/** Trips share a pattern when they differ only in their times and days. */
export function createPatterns(trips, labels) {
  const sequences = createSequencePool();
  const indexes = new Map();
  const list = [];

  const describe = (trip, stops, terms) => ({
    route: trips.route[trip],
    direction: trips.direction[trip],
    headsign: labels.values[trips.headsign[trip]],
    shapeId: trips.shape[trip],
    stops,
    flags: terms.map(flagsOf),
    headsigns: terms.some(headsignOf)
      ? terms.map((term) => labels.values[headsignOf(term)])
      : undefined,
    shape: undefined,
  });

  function indexOf(trip, calls) {
    const stops = calls.map((call) => call.stop);
    const terms = calls.map((call) => call.terms);
    const identity = sequences.add([
      sequences.add(stops),
      sequences.add(terms),
      trips.route[trip],
      trips.direction[trip],
      trips.headsign[trip],
      trips.shape[trip],
    ]);
    if (!indexes.has(identity)) indexes.set(identity, list.push(describe(trip, stops, terms)) - 1);
    return indexes.get(identity);
  }

  return { list, indexOf };
}
