// The ways in which a report can be read as a place on the run.
import { least } from 'd3-array';
import { MINUTE } from '../../../time/london.js';
import { scheduledAt } from '../matching/runs.js';
import { placesNear } from './places.js';
import {
  NOISE_METRES,
  canBeAt,
  canMove,
  canReach,
  fitCost,
  hasMoved,
  headsBackwards,
  moveCost,
  reachIn,
  timingCost,
} from './plausibility.js';
import { LAYOVER_METRES } from './termini.js';
import { isProven } from './track.js';

// A bus seems to slip back by GPS error, and by more as it circles a bus station.
const SLIP_BACK_METRES = 120;
const CIRCLE_BACK_METRES = 400;
const EARLIEST_START_SECONDS = 10 * MINUTE;

export function firstPlace(run, report) {
  const places = placesNear(run.path, report).filter(
    (place) => !headsBackwards(place) && canBeAt(run, place, report.at),
  );
  return least(places, (place) => fitCost(place) + timingCost(run, place, report.at));
}

export function nextPlace(track, run, report) {
  const { along } = track;
  const seconds = report.at - track.fixedAt;
  const nearby = placesNear(run.path, report, along - CIRCLE_BACK_METRES, along + reachIn(seconds));
  const places = nearby.filter(
    (place) =>
      canMove(run, along, place.along, seconds) &&
      !(headsBackwards(place) && (track.astray || place.along < along - SLIP_BACK_METRES)) &&
      (isProven(track) || canBeAt(run, place, report.at)),
  );
  return least(places, (place) => fitCost(place) + moveCost(run, along, place.along, seconds));
}

/** The best reading of two reports in a row as a bus that drives forwards, anywhere on the run. */
export function forwardMove(run, previous, report) {
  if (!previous || !hasMoved(previous, report)) return undefined;
  const seconds = report.at - previous.at;
  const ends = placesNear(run.path, report);
  const leftEarly = (from) =>
    from.along > LAYOVER_METRES &&
    scheduledAt(run, from.along) - previous.at <= EARLIEST_START_SECONDS;
  const moves = placesNear(run.path, previous).flatMap((from) =>
    ends
      .filter((to) => to.along - from.along >= NOISE_METRES)
      .filter((to) => canMove(run, from.along, to.along, seconds))
      .filter((to) => canBeAt(run, to, report.at) || leftEarly(from))
      .map((to) => ({ from, to })),
  );
  return least(
    moves,
    ({ from, to }) =>
      fitCost(from) +
      fitCost(to) +
      timingCost(run, to, report.at) +
      moveCost(run, from.along, to.along, seconds),
  );
}

/**
 * Whether the bus is bound for its first stop, or for the depot. That takes two steps back along the
 * route, or one if it has never been seen to go forwards.
 */
export function drivesBackwards(track, run, report, previous) {
  if (!previous || !hasMoved(previous, report)) return false;
  const places = placesNear(run.path, report);
  if (places.length === 0 || !places.every(headsBackwards)) return false;
  if (previous.at > track.fixedAt) return true;
  return (
    track.along - track.firstAlong < NOISE_METRES &&
    canReach(previous, report) &&
    places.every((place) => place.along < track.along - SLIP_BACK_METRES)
  );
}
