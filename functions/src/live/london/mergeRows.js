import { asLive, asStale, withForecast } from '../onDemand/forecasts.js';
import { hasSameEnd, isLive, matchPredictions } from './matchPredictions.js';
import { routeOf } from './tflNetwork.js';
import { tripIdOf } from './tripIds.js';

/** A timetabled trip is the one to open if GPS follows it, or if TfL names no vehicle to follow. */
const opensTimetabledTrip = (prediction, call) =>
  Boolean(call.vehicleId) || (!prediction.vehicleId && hasSameEnd(prediction, call));

function liveRow(prediction, call, { stop, routes, now }) {
  const { headsign, direction, platform, booked } = prediction;
  const row = call ?? { ...routeOf(prediction, routes), stopId: stop.id };
  if (!call || !opensTimetabledTrip(prediction, call)) {
    const tripId = tripIdOf(prediction, now);
    Object.assign(row, { tripId, timetabledTripId: call?.tripId, seq: undefined });
  }
  Object.assign(row, { headsign, direction, note: undefined });
  if (prediction.mode !== 'bus') row.platform = platform;
  if (!booked) return asLive(row, prediction);
  return withForecast(Object.assign(row, { scheduledTime: booked }), prediction, now);
}

/** What is left of a row once its prediction has gone stale, or been withdrawn before it was due. */
function staleRow(prediction, call, now) {
  if (call.isRealtime) return call;
  return prediction.isCancelled ? withForecast(call, prediction, now) : asStale(call, prediction);
}

/**
 * One stop's board from TfL's `predictions` and the `rows` that we would show without them. TfL
 * lists every vehicle as far ahead as it looks, so a timetabled one that it passes over is not coming.
 */
export function mergeRows({ stop, predictions, rows, routes, now, until }) {
  const match = matchPredictions({ stopId: stop.id, predictions, calls: rows, now });
  const predictionOf = new Map(
    Array.from(match.callOf, ([prediction, call]) => [call, prediction]),
  );

  const unpredicted = rows.flatMap((row) => {
    const prediction = predictionOf.get(row);
    if (prediction && (prediction.fate === 'left' || isLive(prediction, now))) return [];
    const isCertain = row.isRealtime || row.status === 'cancelled';
    const dueAt = prediction?.expected ?? row.scheduledTime;
    if (!isCertain && dueAt <= match.predictedUntil(row)) return [];
    return prediction ? staleRow(prediction, row, now) : row;
  });
  const live = predictions
    .filter((prediction) => isLive(prediction, now) && prediction.expected <= until)
    .map((prediction) => liveRow(prediction, match.callOf.get(prediction), { stop, routes, now }));

  return [...live, ...unpredicted].filter((row) => row.keepUntil >= now);
}
