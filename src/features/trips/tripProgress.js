import { MINUTE_MS, toMs } from '../../format/time';

// A trip may call at a stop twice. Without a `seq`, the rider means the call still to come.
export function findCall({ stopTimes }, { stopId, seq }) {
  const calls = stopTimes.filter((call) => call.stopId.toUpperCase() === stopId.toUpperCase());
  return (
    calls.find((call) => call.seq === seq) ?? calls.find((call) => !call.passed) ?? calls.at(-1)
  );
}

// How far the trip's expected times can be trusted now:
//   live       they are fresh
//   held       they are recent, but the phone is offline and cannot renew them
//   scheduled  there are none, or they have lapsed
export function timingOf(trip, now, isOffline) {
  if (trip.state !== 'live' || now > toMs(trip.liveUntil)) return 'scheduled';
  return isOffline ? 'held' : 'live';
}

export function timesOf(call, timing) {
  const scheduled = call.schedDep ?? call.schedArr;
  const isPredicted = timing !== 'scheduled' && !call.passed && !call.cancelled;
  const expected = isPredicted ? call.expectedTime : undefined;
  const actual = call.actualTime;
  return {
    scheduled,
    expected,
    actual,
    isDelayUnknown: isPredicted && call.note === 'delay_unknown',
    minutesLate: Math.trunc((toMs(actual ?? expected) - toMs(scheduled)) / MINUTE_MS) || 0,
  };
}

export const callsAhead = (trip) =>
  trip.stopTimes.filter((call) => !call.passed && !call.cancelled);

// Stops still to reach, this one included. A vehicle that waits at its first stop has reached that.
export function stopsAway(trip, call) {
  return (
    callsAhead(trip)
      .filter((ahead) => ahead !== trip.stopTimes[0])
      .indexOf(call) + 1
  );
}

// Which columns of times the trip has anything to put in.
export function columnsOf({ state, stopTimes }, timing) {
  const hasOutcomes =
    state === 'cancelled' || stopTimes.some((call) => call.actualTime || call.cancelled);
  return {
    hasScheduled: stopTimes.some((call) => call.schedDep ?? call.schedArr),
    hasExpected: timing !== 'scheduled' || hasOutcomes,
  };
}
