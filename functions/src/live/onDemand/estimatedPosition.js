import { LIVE_SECONDS, MARKER_SECONDS, POLL_SECONDS } from '../bus/limits.js';
import { pointAlong } from './tripLine.js';

function progressAt(timeline, time) {
  const index = timeline.findIndex((call) => time < call.departure);
  const next = timeline.at(index);
  const last = timeline[index - 1];
  if (!last || time >= next.arrival) return { along: next.along, currentStopSeq: next.seq };
  const share = (time - last.departure) / (next.arrival - last.departure);
  const along = Math.round(last.along + share * (next.along - last.along));
  return { along, currentStopSeq: next.seq };
}

/**
 * Places a train, which publishes no GPS, by a `timeline` of `{ seq, along, arrival, departure }`.
 * It keeps between the first and last of those, stands still once the report is stale, and is gone
 * when the report is 5 minutes old.
 */
export function estimatePosition({ trip, timeline, vehicleId, seenAt, now }) {
  if (timeline.length === 0 || trip.stopTimes.length < 2 || now > seenAt + MARKER_SECONDS) {
    return undefined;
  }
  const progressBy = (time) => progressAt(timeline, Math.min(time, seenAt + LIVE_SECONDS));
  const progress = progressBy(now);
  return {
    vehicleId,
    tripId: trip.id,
    timestamp: seenAt,
    estimated: true,
    previous: { along: progressBy(now - POLL_SECONDS).along, timestamp: seenAt - POLL_SECONDS },
    ...progress,
    ...pointAlong(trip.polyline, progress.along),
  };
}
