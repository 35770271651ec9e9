import { isAtPlatform, lastStationOf } from './trainLocation.js';

const DWELL_SECONDS = 20;
// For a route with no timetable: an average speed in metres a second, and the time lost at a stop.
const SPEED = 14;
const STOPPING_SECONDS = 40;

const runningTime = (from, to) =>
  to.schedArr - from.schedArr || STOPPING_SECONDS + Math.round((to.along - from.along) / SPEED);

/** Each stop with the run's prediction for it, if any. A loop passes a stop twice, so order counts. */
function alongStops(stopTimes, run) {
  const calls = stopTimes.map((stop) => ({ ...stop }));
  let place = -1;
  for (const prediction of run) {
    const isIt = (call, index) => index > place && call.stopId === prediction.stopId;
    const found = calls.findIndex(isIt);
    if (found < 0) continue;
    place = found;
    Object.assign(calls[place], { prediction, arrival: prediction.expected });
  }
  return calls;
}

/** Where the timeline starts: the last station that TfL's words or our memory put the train at. */
function anchorAt(calls, next) {
  const { prediction } = calls[next];
  const named = lastStationOf(prediction, calls.slice(0, next));
  const anchor = named ?? calls.slice(0, next).findLast((call) => call.prediction);
  if (!anchor) return undefined;
  // A train is never placed behind where it was seen, and moves on from there.
  const isStanding = named && isAtPlatform(prediction);
  anchor.arrival = 0;
  anchor.departure = isStanding
    ? Math.max(anchor.departure, prediction.seenAt + DWELL_SECONDS)
    : Math.min(anchor.departure, prediction.seenAt - DWELL_SECONDS);
  return anchor;
}

/**
 * Lays `run`, one vehicle's predictions in order, along a trip's stops. Gives `calls`, the stops
 * with an `arrival` and `departure` filled in from running times where TfL has none; `next`, the
 * first that is still predicted; and the `timeline` for placing a train, empty if it may not have started.
 */
export function predictedTimes(stopTimes, run, now) {
  const calls = alongStops(stopTimes, run);
  const next = calls.findIndex(({ prediction }) => prediction && prediction.fate !== 'left');
  if (next < 0) return { calls, timeline: [] };

  for (let index = next + 1; index < calls.length; index++) {
    calls[index].arrival ??= calls[index - 1].arrival + runningTime(calls[index - 1], calls[index]);
  }
  for (let index = next - 1; index >= 0; index--) {
    calls[index].arrival = calls[index + 1].arrival - runningTime(calls[index], calls[index + 1]);
  }
  for (const call of calls) call.departure = call.arrival + DWELL_SECONDS;

  const anchor = anchorAt(calls, next);
  const hasStarted = anchor || now >= calls[0].arrival - STOPPING_SECONDS;
  const timeline = hasStarted ? calls.slice(anchor ? calls.indexOf(anchor) : 0) : [];
  return { calls, next: calls[next], timeline };
}
