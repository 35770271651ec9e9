import { LIVE_SECONDS, MARKER_SECONDS } from '../limits.js';
import { hasPassed, isLiveAt } from './departures.js';

function stateOf({ stopTimes }, sighting, now) {
  const ahead = stopTimes.slice(sighting.passed);
  if (ahead.length === 0) return 'finished';
  if (ahead.every((call) => call.cancelled)) return 'cancelled';
  if (!sighting.fixedAt) return 'scheduled';
  return isLiveAt(sighting, sighting.passed, now) ? 'live' : 'signal_lost';
}

/** Lays what is known of a journey over its scheduled Trip, in place. */
export function markTrip(trip, sighting, now) {
  for (const call of trip.stopTimes) {
    const time = sighting.timeAt(call.seq);
    if (call.seq < sighting.passed) call.passed = true;
    if (hasPassed(sighting, call.seq)) call.actualTime = time;
    else if (sighting.isCancelledAt(call.seq)) call.cancelled = true;
    else if (time && isLiveAt(sighting, call.seq, now)) call.expectedTime = Math.max(time, now);
  }
  trip.state = stateOf(trip, sighting, now);
  if (trip.state === 'live') trip.liveUntil = sighting.fixedAt + LIVE_SECONDS;
}

export function vehicleOf(trip, sighting, now) {
  const position = sighting.position();
  const isOver = trip.state === 'finished' || trip.state === 'cancelled';
  if (!position || isOver || now - position.timestamp > MARKER_SECONDS) return undefined;
  return {
    vehicleId: sighting.vehicleId ?? trip.id,
    tripId: trip.id,
    ...position,
    currentStopSeq: sighting.passed,
  };
}
