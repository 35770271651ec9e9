// A forecast is what riders are told of a journey. Its `times` has a time for every call: when the
// bus left it (0 if unseen) for the first `passed`, and when it is expected to for the rest. Only
// the first `liveCalls` count as live: none if the bus has left its route, fewer if it turns short.
import { MINUTE } from '../../../time/london.js';
import { isListed, scheduledAt } from '../matching/runs.js';
import { chooseLead } from '../tracking/lead.js';
import { isOnRoute, isPlaced, isProven } from '../tracking/track.js';
import { passDelayOn } from './knockOn.js';
import { predict } from './predict.js';
import { steady } from './steady.js';

// Longer than any jam: the bus is parked or broken down, with its ticket machine still on.
const PARKED_SECONDS = 40 * MINUTE;

const isParked = (track, run) =>
  track.fixedAt - Math.max(track.movedAt, scheduledAt(run, track.along)) > PARKED_SECONDS;

function liveCallsOf(track, run, passed) {
  if (!isOnRoute(track) || isParked(track, run)) return 0;
  return passed <= track.endsAt ? track.endsAt : run.departures.length;
}

function forecastFrom(track, journey, history) {
  const { run, forecast: before } = journey;
  const calls = run.departures.length;
  // Drivers often set their next journey, or turn off once empty, just short of the last stop.
  const hasGone = track.leftForAnother || (track.astray && track.latest.at >= before?.times.at(-1));
  const hasEnded = hasGone && track.leftAt.length === calls - 1;
  const passed = hasEnded ? calls : Math.max(track.leftAt.length, journey.passedBefore);

  const isSameBus = before && !before.isKnockOn && before.vehicle === track.vehicle;
  let times = before?.times;
  if (!isSameBus || (before.fixedAt !== track.fixedAt && !isParked(track, run))) {
    const prediction = predict(history, run, track);
    times = prediction.times;
    track.trial ??= prediction.trial;
    if (isSameBus && before.liveCalls > 0) steady(times, before, track);
  }
  return {
    vehicle: track.vehicle,
    position: track.leftForAnother ? undefined : track.position,
    along: isOnRoute(track) ? track.along : undefined,
    droveFrom: isOnRoute(track) ? track.droveFrom : undefined,
    fixedAt: track.fixedAt,
    passed,
    liveCalls: liveCallsOf(track, run, passed),
    times,
    isKnockOn: false,
  };
}

export function updateForecasts(fleet, now) {
  const running = [];
  for (const journey of fleet.journeys.values()) {
    if (!isListed(journey.run)) continue;
    const lead = chooseLead(journey, now);
    if (!lead || !isPlaced(lead)) {
      if (!journey.forecast?.isKnockOn) journey.forecast = undefined;
      continue;
    }
    journey.forecast = forecastFrom(lead, journey, fleet.history);
    const { liveCalls, times } = journey.forecast;
    if (isProven(lead) && liveCalls === times.length && !journey.cancellation)
      running.push(journey);
  }
  for (const journey of running) passDelayOn(fleet, journey);
}
