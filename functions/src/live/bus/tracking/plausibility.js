// How believable a place on the route is. Costs only rank the readings of one report: lower wins.
import { metresBetween } from '../../../geo/distance.js';
import { HOUR, MINUTE } from '../../../time/london.js';
import { scheduledAt } from '../matching/runs.js';

// In metres a second. Buses and coaches are governed to 100 km/h.
const TOP_SPEED = 28;
const TOWN_SPEED = 15;
export const NOISE_METRES = 40;

export const LATEST_SECONDS = 2 * HOUR;
const EARLIEST_SECONDS = 20 * MINUTE;
const LATENESS_PER_COST = 10 * MINUTE;

/** The furthest that a bus can seem to go, in metres. */
export const reachIn = (seconds) => TOP_SPEED * seconds + NOISE_METRES;

export const canReach = (from, to) => metresBetween(from, to) <= reachIn(to.at - from.at);

export const hasMoved = (from, to) => metresBetween(from, to) >= NOISE_METRES;

export const headsBackwards = (place) => place.agreement < -0.5;

/** Past town speed, only a move that the timetable makes credible counts, as on a motorway. */
export function canMove(run, from, to, seconds) {
  if (to - from <= TOWN_SPEED * seconds + NOISE_METRES) return true;
  const gained = scheduledAt(run, to) - scheduledAt(run, from);
  return to - from <= reachIn(seconds) && gained <= 3 * seconds + 4 * MINUTE;
}

/**
 * Drivers set the next journey while they finish the last, so a bus that would have had to leave
 * 3 minutes early and then run at twice the timetable's speed has not started yet.
 */
export function canBeAt(run, place, at) {
  const scheduled = scheduledAt(run, place.along);
  const earliest = Math.min(EARLIEST_SECONDS, 3 * MINUTE + (scheduled - run.originTime) / 2);
  return at >= scheduled - earliest && at <= scheduled + LATEST_SECONDS;
}

export const fitCost = (place) =>
  (4 * place.offset) / place.corridor + 2 * Math.max(0, -place.agreement);

/** Buses run late far more often than early. */
export function timingCost(run, place, at) {
  const delay = at - scheduledAt(run, place.along);
  return delay > 0 ? delay / LATENESS_PER_COST : (-3 * delay) / LATENESS_PER_COST;
}

/** In doubt the bus has gone less far, since a stop wrongly marked as passed loses its row. */
export function moveCost(run, from, to, seconds) {
  const gained = Math.max(0, scheduledAt(run, to) - scheduledAt(run, from));
  const backwards = Math.max(0, from - to - NOISE_METRES) / NOISE_METRES;
  const tooFast = Math.max(0, gained - seconds) / (30 + seconds / 2);
  const tooSlow = Math.max(0, seconds - gained - 2 * MINUTE) / (4 * MINUTE);
  return backwards + tooFast + tooSlow + gained / 1000;
}
