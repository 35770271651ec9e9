// Follows one vehicle along one run, a report at a time.
import { metresBetween, rulerAt } from '../../../geo/distance.js';
import { placesNear } from './places.js';
import {
  NOISE_METRES,
  canBeAt,
  canMove,
  cheapest,
  fitCost,
  headsBackwards,
  moveCost,
  reachIn,
  scheduledAt,
  timingCost,
} from './plausibility.js';

// Buses lay over this near their first stop, and further off while it is too early to leave.
const STAND_METRES = 200;
const LAYOVER_METRES = 400;
const LATEST_RETURN_TO_STAND_SECONDS = 15 * 60;
const PROVEN_METRES = 150;
// A bus seems to slip back by GPS error, and by more as it circles a bus station.
const SLIP_BACK_METRES = 120;
const CIRCLE_BACK_METRES = 400;
// A stray report or two in quick succession is noise, not a diversion.
const ASTRAY_AFTER_SECONDS = 45;
const HEADING_SECONDS = 5 * 60;
const EARLIEST_START_SECONDS = 10 * 60;
const EARLIEST_FINISH_SECONDS = 5 * 60;

export const newTrack = (vehicle) => ({
  vehicle,
  // What its reports last said of their journey, and the call that it now ends at if turned short.
  named: { at: 0, feedTripId: undefined, originTime: undefined, destinationId: undefined },
  endsAt: undefined,
  // The latest report, believed or not, and the latest that a bus could have driven to.
  latest: undefined,
  position: undefined,
  // Metres along the path at the last report that fitted it; when that was; when it last grew.
  along: undefined,
  fixedAt: 0,
  movedAt: 0,
  firstAlong: 0,
  // When it left each call so far; 0 for a call that it left unseen.
  leftAt: [],
  astray: false,
  leftForAnother: false,
  // Where it drove from along the route, if the latest report showed that.
  droveFrom: undefined,
  // The last call that it was seen to reach, and when.
  reached: undefined,
  // Seconds that it took over its recent stretch of road, and that other buses take.
  pace: { took: 0, usual: 0 },
});

/** Until a bus has been seen to move along the run, its place is a guess that can be taken back. */
export const isProven = (track) => track.along - track.firstAlong >= PROVEN_METRES;

export const hasFinished = (track, run) => track.leftAt.length === run.path.leaveAlong.length;

function fix(track, report, along) {
  if (!(along <= track.along + NOISE_METRES / 4)) track.movedAt = report.at;
  track.along = along;
  track.fixedAt = report.at;
  track.position = report;
  track.astray = false;
}

function jumpTo(track, { path: { leaveAlong } }, report, along) {
  while (along >= leaveAlong[track.leftAt.length]) track.leftAt.push(0);
  track.reached = undefined;
  fix(track, report, along);
}

function startAt(track, run, report, along) {
  track.leftAt = [];
  track.firstAlong = along;
  jumpTo(track, run, report, along);
}

function driveTo(track, { path: { leaveAlong } }, report, along) {
  const { leftAt, fixedAt } = track;
  if (track.astray) track.reached = undefined;
  else track.droveFrom = { along: track.along, at: fixedAt };
  while (along >= leaveAlong[leftAt.length]) {
    const share = (leaveAlong[leftAt.length] - track.along) / (along - track.along);
    leftAt.push(Math.round(fixedAt + share * (report.at - fixedAt)));
  }
  fix(track, report, Math.max(along, track.along));
}

function isAtStand(track, run, report, previous) {
  if (metresBetween(report, run.path.origin) > STAND_METRES) return false;
  if (report.at < run.originTime) return true;
  const standing = previous && metresBetween(report, previous) < NOISE_METRES;
  if (!standing || isProven(track)) return false;
  const wasWaiting = track.along !== undefined && track.leftAt.length === 0;
  const cameBack = !(track.along <= STAND_METRES);
  return wasWaiting || (cameBack && report.at < run.originTime + LATEST_RETURN_TO_STAND_SECONDS);
}

const isLayingOver = (track, run, report) =>
  track.leftAt.length === 0 &&
  report.at < run.originTime + LATEST_RETURN_TO_STAND_SECONDS &&
  metresBetween(report, run.path.origin) <= LAYOVER_METRES;

function firstPlace(run, report) {
  const places = placesNear(run.path, report).filter(
    (place) => !headsBackwards(place) && canBeAt(run, place, report.at),
  );
  return cheapest(places, (place) => fitCost(place) + timingCost(run, place, report.at));
}

function nextPlace(track, run, report) {
  const { along } = track;
  const seconds = report.at - track.fixedAt;
  const nearby = placesNear(run.path, report, along - CIRCLE_BACK_METRES, along + reachIn(seconds));
  const places = nearby.filter(
    (place) =>
      canMove(run, along, place.along, seconds) &&
      !(headsBackwards(place) && (track.astray || place.along < along - SLIP_BACK_METRES)) &&
      (isProven(track) || canBeAt(run, place, report.at)),
  );
  return cheapest(places, (place) => fitCost(place) + moveCost(run, along, place.along, seconds));
}

/** The best reading of two reports in a row as a bus that drives forwards, anywhere on the run. */
function forwardMove(run, previous, report) {
  if (!previous || metresBetween(previous, report) < NOISE_METRES) return undefined;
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
  return cheapest(
    moves,
    ({ from, to }) =>
      fitCost(from) +
      fitCost(to) +
      timingCost(run, to, report.at) +
      moveCost(run, from.along, to.along, seconds),
  );
}

/** Two steps back along the route: the bus is bound for its first stop, or for the depot. */
function drivesBackwards(track, run, report, previous) {
  if (!(previous?.at > track.fixedAt) || metresBetween(previous, report) < NOISE_METRES)
    return false;
  const places = placesNear(run.path, report);
  return places.length > 0 && places.every(headsBackwards);
}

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
  const isNew = track.along === undefined;
  const place = isNew ? firstPlace(run, report) : nextPlace(track, run, report);
  if (place) (isNew ? startAt : driveTo)(track, run, report, place.along);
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
  const canComeFrom = (from) => metresBetween(from, report) <= reachIn(report.at - from.at);
  const isBelieved =
    track.along === undefined ||
    (previous.at > track.fixedAt && canComeFrom(previous)) ||
    (canComeFrom(track.position) && placesNear(run.path, report).length === 0);
  if (!isBelieved || report.at - track.fixedAt < ASTRAY_AFTER_SECONDS) return;
  track.position = report;
  track.astray = true;
}

/** A bus first seen at its last stop may yet start, if that is early or is also its first stop. */
function isOver(track, run) {
  if (!hasFinished(track, run)) return false;
  const isLoop = metresBetween(run.path.origin, run.path.destination) <= LAYOVER_METRES;
  return isProven(track) || (!isLoop && track.fixedAt >= run.endTime - EARLIEST_FINISH_SECONDS);
}

function headingOf(report, previous) {
  if (report.bearing !== undefined || !previous) return report.bearing;
  if (report.at - previous.at > HEADING_SECONDS) return undefined;
  if (metresBetween(previous, report) < NOISE_METRES) return previous.heading;
  const bearing = rulerAt(report.lat).bearing(
    [previous.lon, previous.lat],
    [report.lon, report.lat],
  );
  return (bearing + 360) % 360;
}

/** Takes a report that is newer than any the track has had. */
export function advanceTrack(track, run, { at, lat, lon, bearing }) {
  const previous = track.latest;
  const report = { at, lat, lon, heading: headingOf({ at, lat, lon, bearing }, previous) };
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
