// A bus at either end of its run, where it stands about and its direction tells nothing.
import { metresBetween } from '../../../geo/distance.js';
import { MINUTE } from '../../../time/london.js';
import { hasMoved } from './plausibility.js';
import { hasFinished, isPlaced, isProven } from './track.js';

// Buses lay over this near their first stop, and further off while it is too early to leave.
export const STAND_METRES = 200;
export const LAYOVER_METRES = 400;
const LATEST_RETURN_TO_STAND_SECONDS = 15 * MINUTE;
const EARLIEST_FINISH_SECONDS = 5 * MINUTE;

export function isAtStand(track, run, report, previous) {
  if (metresBetween(report, run.path.origin) > STAND_METRES) return false;
  if (report.at < run.originTime) return true;
  const standing = previous && !hasMoved(previous, report);
  if (!standing || isProven(track)) return false;
  const wasWaiting = isPlaced(track) && track.leftAt.length === 0;
  const cameBack = !isPlaced(track) || track.along > STAND_METRES;
  return wasWaiting || (cameBack && report.at < run.originTime + LATEST_RETURN_TO_STAND_SECONDS);
}

export const isLayingOver = (track, run, report) =>
  track.leftAt.length === 0 &&
  report.at < run.originTime + LATEST_RETURN_TO_STAND_SECONDS &&
  metresBetween(report, run.path.origin) <= LAYOVER_METRES;

/** A bus first seen at its last stop may yet start, if that is early or is also its first stop. */
export function isOver(track, run) {
  if (!hasFinished(track, run)) return false;
  const isLoop = metresBetween(run.path.origin, run.path.destination) <= LAYOVER_METRES;
  return isProven(track) || (!isLoop && track.fixedAt >= run.endTime - EARLIEST_FINISH_SECONDS);
}
