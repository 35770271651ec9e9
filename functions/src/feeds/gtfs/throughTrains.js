import { DAY } from '../../time/london.js';
import { SETS_DOWN } from '../../timetable/callFlags.js';
import { UNTIMED } from './fields.js';

const LINKS = {
  name: 'transfers.txt',
  required: [],
  optional: ['transfer_type', 'from_trip_id', 'from_stop_id', 'to_trip_id', 'to_stop_id'],
};
const STAY_ABOARD = '4';

// A train's trip id is its UID, by which Darwin knows it, and then its first and last dates.
const RAIL_UID = /^[A-Z\d]{6}(?:_[A-Z\d]{6})*(?=_|$)/;

export const uidOf = (tripId) => RAIL_UID.exec(tripId)?.[0] ?? '';

/** The first portion's calls up to the junction and the second's from it, on the first's day. */
function joinCalls(first, second, daysLater) {
  const later = (time) => (time === UNTIMED ? time : time + daysLater * DAY);
  const [junction, ...onward] = second.calls
    .slice(second.calls.indexOf(second.junction))
    .map((call) => ({ ...call, arrival: later(call.arrival), departure: later(call.departure) }));
  junction.arrival = first.junction.arrival;
  junction.terms = (junction.terms & ~SETS_DOWN) | (first.junction.terms & SETS_DOWN);
  const before = first.calls.slice(0, first.calls.indexOf(first.junction));
  return [...before, junction, ...onward].map((call, sequence) => ({ ...call, sequence }));
}

/**
 * A train that divides or joins is two trips, with no time or no right to change between them.
 * Gives `onTrain` each journey made by staying aboard, under both UIDs: its `calls`, the `days` on
 * which both portions run, and the index of the `trip` that it ends as.
 */
export async function eachThroughTrain(archive, { trips, stops, calendars, callsOf }, onTrain) {
  function portionOf(tripId, stopId) {
    const trip = trips.indexes.get(tripId);
    const calls = trip === undefined ? [] : callsOf(trip);
    const junction = calls.find((call) => call.stop === stops.indexOf(stopId));
    return { trip, calls, junction, days: calendars[trips.service[trip]] };
  }

  await archive.read(LINKS, ([type, firstId, firstStopId, secondId, secondStopId]) => {
    if (type !== STAY_ABOARD) return undefined;
    const first = portionOf(firstId, firstStopId);
    const second = portionOf(secondId, secondStopId);
    if (!first.junction || !second.junction) return `trips ${firstId} and ${secondId} do not meet`;

    const daysLater = Math.round((first.junction.arrival - second.junction.departure) / DAY);
    onTrain({
      id: `${firstId} to ${secondId}`,
      uid: `${uidOf(firstId)}_${uidOf(secondId)}`,
      trip: second.trip,
      calls: joinCalls(first, second, daysLater),
      days: first.days & (second.days >> BigInt(daysLater)),
    });
    return undefined;
  });
}
