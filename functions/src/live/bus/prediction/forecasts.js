// A forecast is what riders are told of a journey. Its `times` has a time for every call: when the
// bus left it (0 if unseen) for the first `passed`, and when it is expected to for the rest.
import { MINUTE } from '../../../time/london.js';
import { isListed } from '../matching/runs.js';
import { journeyFor } from '../tracking/journeys.js';
import { chooseLead, isOnRoute } from '../tracking/lead.js';
import { scheduledAt } from '../tracking/plausibility.js';
import { isProven, newTrack } from '../tracking/track.js';
import { predictTimes } from './predict.js';
import { steady } from './steady.js';

// Longer than any jam: the bus is parked or broken down, with its ticket machine still on.
const PARKED_SECONDS = 40 * MINUTE;
const TURN_ROUND_SECONDS = MINUTE;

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
    times = predictTimes(history, run, track);
    if (isSameBus && before.liveCalls > 0) steady(times, before, track);
  }
  return {
    vehicle: track.vehicle,
    position: track.leftForAnother ? undefined : track.position,
    along: isOnRoute(track) ? track.along : undefined,
    fixedAt: track.fixedAt,
    passed,
    liveCalls: liveCallsOf(track, run, passed),
    times,
    isKnockOn: false,
  };
}

const isPlaced = (track) => track?.along !== undefined;

/** A bus that will reach its terminus late makes its next journey late, before that one reports. */
function passDelayOn(fleet, journey) {
  const { run, forecast } = journey;
  if (journey.next === undefined) journey.next = fleet.schedule.nextInBlock(run);
  if (!journey.next) return;

  const next = journeyFor(fleet, journey.next);
  if (next.tracks.some(isPlaced) || next.forecast?.fixedAt === forecast.fixedAt) return;
  const readyAt = forecast.times.at(-1) + TURN_ROUND_SECONDS;
  if (!next.forecast && readyAt < next.run.originTime + 2 * MINUTE) return;

  const waiting = { ...newTrack(), along: 0, fixedAt: readyAt, movedAt: readyAt };
  const times = predictTimes(fleet.history, next.run, waiting);
  if (next.forecast) steady(times, next.forecast, { leftAt: [], fixedAt: forecast.fixedAt });
  next.forecast = {
    ...forecast,
    along: undefined,
    passed: 0,
    liveCalls: times.length,
    times,
    isKnockOn: true,
  };
}

export function updateForecasts(fleet, now) {
  const running = [];
  for (const journey of fleet.journeys.values()) {
    if (!isListed(journey.run)) continue;
    const lead = chooseLead(journey, now);
    if (!isPlaced(lead)) {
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
