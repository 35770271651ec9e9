// A track is one vehicle's progress along one run.

const PROVEN_METRES = 150;
const MOVED_METRES = 10;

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
  // Where it was first placed.
  firstAlong: 0,
  // When it left each call so far; 0 for a call that it left unseen.
  leftAt: [],
  // It has left the route or turned round; it has named another journey since.
  astray: false,
  leftForAnother: false,
  // Where it drove from along the route, if the latest report showed that.
  droveFrom: undefined,
  // The last call that it was seen to reach, and when.
  reached: undefined,
  // Seconds that it took over its recent stretch of road, and that other buses take.
  pace: { took: 0, usual: 0 },
  // A prediction that waits to be compared with what happens.
  trial: undefined,
});

export const isPlaced = (track) => track.along !== undefined;

export const isOnRoute = (track) => isPlaced(track) && !track.astray && !track.leftForAnother;

/** Until a bus has been seen to move along the run, its place is a guess that can be taken back. */
export const isProven = (track) => track.along - track.firstAlong >= PROVEN_METRES;

export const hasFinished = (track, run) => track.leftAt.length === run.path.leaveAlong.length;

function fix(track, report, along) {
  if (!isPlaced(track) || along > track.along + MOVED_METRES) track.movedAt = report.at;
  track.along = along;
  track.fixedAt = report.at;
  track.position = report;
  track.astray = false;
}

export function jumpTo(track, { path: { leaveAlong } }, report, along) {
  while (along >= leaveAlong[track.leftAt.length]) track.leftAt.push(0);
  track.reached = undefined;
  track.trial = undefined;
  fix(track, report, along);
}

export function startAt(track, run, report, along) {
  track.leftAt = [];
  track.firstAlong = along;
  jumpTo(track, run, report, along);
}

export function driveTo(track, { path: { leaveAlong } }, report, along) {
  const { leftAt, fixedAt } = track;
  if (track.astray) track.reached = undefined;
  else track.droveFrom = { along: track.along, at: fixedAt };
  while (along >= leaveAlong[leftAt.length]) {
    const share = (leaveAlong[leftAt.length] - track.along) / (along - track.along);
    leftAt.push(Math.round(fixedAt + share * (report.at - fixedAt)));
  }
  fix(track, report, Math.max(along, track.along));
}
