import { PICKS_UP, SETS_DOWN, TIMING_POINT } from '../../timetable/callFlags.js';
import { parseCount, parseTime, UNTIMED } from './fields.js';
import { createRowGroups } from './rowGroups.js';

const STOP_TIMES = {
  name: 'stop_times.txt',
  maxRows: 100_000_000,
  required: ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'],
  optional: ['pickup_type', 'drop_off_type', 'timepoint', 'stop_headsign'],
};
const NOT_AVAILABLE = 1;

// A call's `terms` hold its flags in the low bits, and its headsign's label above them.
const FLAG_BITS = 3;
export const flagsOf = (terms) => terms & (2 ** FLAG_BITS - 1);
export const headsignOf = (terms) => terms >> FLAG_BITS;

/** Gives `callsOf(trip)`: that trip's `{ sequence, stop, arrival, departure, terms }`, in order. */
export async function readStopTimes(archive, { trips, stops, labels }) {
  const rows = createRowGroups(trips.indexes.size, 5);
  // A trip's rows usually come together, and comparing ids is far quicker than looking one up.
  let lastTripId;
  let trip;

  await archive.read(STOP_TIMES, (values) => {
    const [tripId, stopId, place, arrives, departs, pickUp, dropOff, timepoint, headsign] = values;
    if (tripId !== lastTripId) trip = trips.indexes.get((lastTripId = tripId));
    if (trip === undefined) return `trip ${tripId} is not in trips.txt`;
    const stop = stops.indexOf(stopId);
    if (stop === undefined) return `stop ${stopId} is not in stops.txt`;
    const sequence = parseCount(place);
    if (sequence === undefined) return `stop_sequence "${place}" is not a whole number`;
    const arrival = parseTime(arrives || departs);
    if (arrival === undefined) return `"${arrives || departs}" is not a time`;
    const departure = departs === arrives || !departs ? arrival : parseTime(departs);
    if (departure === undefined) return `"${departs}" is not a time`;

    const terms =
      (Number(pickUp) === NOT_AVAILABLE ? 0 : PICKS_UP) |
      (Number(dropOff) === NOT_AVAILABLE ? 0 : SETS_DOWN) |
      (Number(timepoint) === 1 && arrival !== UNTIMED ? TIMING_POINT : 0) |
      (headsign ? labels.of(headsign) << FLAG_BITS : 0);
    rows.add(trip, [sequence, stop, arrival, departure, terms]);
    return undefined;
  });

  return (index) =>
    rows.map(index, (field) => ({
      sequence: field(0),
      stop: field(1),
      arrival: field(2),
      departure: field(3),
      terms: field(4),
    }));
}
