// Follows one vehicle along one run, a report at a time.
import { rulerAt } from '../../../geo/distance.js';
import { MINUTE } from '../../../time/london.js';
import { placesNear } from './places.js';
import { canReach, hasMoved } from './plausibility.js';
import { drivesBackwards, firstPlace, forwardMove, nextPlace } from './readings.js';
import { STAND_METRES, isAtStand, isLayingOver, isOver } from './termini.js';
import { driveTo, isPlaced, isProven, jumpTo, startAt } from './track.js';

// A stray report or two in quick succession is noise, not a diversion.
const ASTRAY_AFTER_SECONDS = 45;
const HEADING_SECONDS = 5 * MINUTE;

/** Like `fitProven`, moves the track to the report if it can, and says whether it did. */
function fitUnproven(track, run, report, previous) {
  const move = forwardMove(run, previous, report);
  if (move) {
    const carriesOn = Math.abs(move.from.along - track.along) <= STAND_METRES;
    if (!carriesOn) startAt(track, run, previous, move.from.along);
    driveTo(track, run, report, move.to.along);
    return true;
  }
  if (drivesBackwards(track, run, report, previous)) {
    Object.assign(track, { along: undefined, leftAt: [] });
  }
  const place = isPlaced(track) ? nextPlace(track, run, report) : firstPlace(run, report);
  if (place && isPlaced(track)) driveTo(track, run, report, place.along);
  else if (place) startAt(track, run, report, place.along);
  else if (isLayingOver(track, run, report)) startAt(track, run, report, run.path.stopAlong[0]);
  return track.position === report;
}

function fitProven(track, run, report, previous) {
  const place = nextPlace(track, run, report);
  if (place) {
    driveTo(track, run, report, place.along);
    return true;
  }
  // Two reports that agree with each other and not with the track: the track was the mistake.
  const move = previous.at > track.fixedAt && forwardMove(run, previous, report);
  if (!move || (track.astray && move.to.along < track.along)) return false;
  jumpTo(track, run, report, move.to.along);
  return true;
}

/** One report out of reach, or behind on the route, is a GPS fault. Anything else is a bus astray. */
function noteMisfit(track, run, report, previous) {
  const isBelieved =
    !isPlaced(track) ||
    (previous.at > track.fixedAt && canReach(previous, report)) ||
    (canReach(track.position, report) && placesNear(run.path, report).length === 0);
  if (!isBelieved || report.at - track.fixedAt < ASTRAY_AFTER_SECONDS) return;
  track.position = report;
  track.astray = true;
}

/** Without a bearing from the bus, the way that it has come from its last credible position. */
function headingOf({ latest, position }, report) {
  if (report.bearing !== undefined) return report.bearing;
  const from = latest && canReach(latest, report) ? latest : position;
  if (!from || !canReach(from, report) || report.at - from.at > HEADING_SECONDS) return undefined;
  if (!hasMoved(from, report)) return from.heading;
  return (rulerAt(from.lat).bearing([from.lon, from.lat], [report.lon, report.lat]) + 360) % 360;
}

/** Takes a report that is newer than any the track has had. */
export function advanceTrack(track, run, fromFeed) {
  const { at, lat, lon } = fromFeed;
  const previous = track.latest;
  const report = { at, lat, lon, heading: headingOf(track, fromFeed) };
  track.latest = report;
  track.leftForAnother = false;
  track.droveFrom = undefined;

  if (isAtStand(track, run, report, previous)) {
    startAt(track, run, report, run.path.stopAlong[0]);
  } else if (!isOver(track, run)) {
    const fit = isProven(track) ? fitProven : fitUnproven;
    if (!fit(track, run, report, previous)) noteMisfit(track, run, report, previous);
  }
}
