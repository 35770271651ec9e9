import { toLngLat, toPlace } from './geometry';
import { headingAlong, pathThrough, pointAlong } from './routePath';

// A pose is where the marker is drawn: { lngLat, heading?, along? }, with `along` only while it is
// on the route line. A glide takes it from one pose to the newest report, and never beyond:
// { frames: [a pose with `at`, from 0 to 1], durationMs }.

// A report this little behind the marker is noise, and the marker waits. More is a correction.
const BACKWARD_NOISE_METRES = 150;
const OFF_ROUTE_NOISE_METRES = 15;
// After a longer silence nobody knows how the vehicle got there, so the marker jumps.
const LONGEST_GAP_MS = 120_000;
const FASTEST_METRES_A_SECOND = 90;
const SHORTEST_GLIDE_MS = 15_000;
const LONGEST_GLIDE_MS = 30_000;
const HURRIED_MS = 4000;
// A glide outlasts the gap between reports, so the marker is still moving when the next one comes.
const OVERLAP = 1.1;
const EVEN_FRAMES = 40;

export function shortestTurn(from, to) {
  return ((((to - from) % 360) + 540) % 360) - 180;
}

const restAt = (pose) => ({ frames: [{ ...pose, at: 1 }], durationMs: 0 });

function reportedPose(path, report) {
  if (report.along === undefined || path.length === 0) {
    return { lngLat: toLngLat(report), heading: report.bearing };
  }
  const along = Math.min(report.along, path.length);
  return { lngLat: pointAlong(path, along), heading: headingAlong(path, along), along };
}

// Every corner is a frame, so that the marker stays on the line between frames.
function framesAlong(path, from, to, firstHeading) {
  const step = (to - from) / EVEN_FRAMES;
  const even = Array.from({ length: EVEN_FRAMES }, (_, index) => from + step * index);
  const corners = path.distances.filter((distance) => distance > from && distance < to);
  let heading = firstHeading ?? headingAlong(path, from);
  return [...even, ...corners, to]
    .sort((a, b) => a - b)
    .map((along, index) => {
      if (index > 0) heading += shortestTurn(heading, headingAlong(path, along));
      return { lngLat: pointAlong(path, along), heading, along, at: (along - from) / (to - from) };
    });
}

function moveOnRoute(path, drawn, target) {
  const metres = target.along - drawn.along;
  if (metres < -BACKWARD_NOISE_METRES) return { rest: target };
  if (metres <= 0) return { rest: drawn };
  return { metres, frames: framesAlong(path, drawn.along, target.along, drawn.heading) };
}

function moveStraight(drawn, target) {
  const straight = pathThrough([drawn.lngLat, target.lngLat]);
  if (straight.length < OFF_ROUTE_NOISE_METRES) return { rest: drawn };
  const frames = framesAlong(straight, 0, straight.length, drawn.heading);
  return {
    metres: straight.length,
    frames: frames.map(({ lngLat, heading, at }) => ({ lngLat, heading, at })),
  };
}

// Quick, so that the marker is back on the line, with its `along`, before the next report.
function rejoinRoute(drawn, target) {
  const { frames, metres } = moveStraight(drawn, target);
  if (!frames) return { rest: target };
  const { heading } = frames.pop();
  frames.push({ ...target, heading: heading + shortestTurn(heading, target.heading), at: 1 });
  return { frames, metres, isRejoining: true };
}

function chooseMove(path, drawn, target) {
  if (target.along === undefined) return moveStraight(drawn, target);
  return drawn.along === undefined ? rejoinRoute(drawn, target) : moveOnRoute(path, drawn, target);
}

// `drawn` is the marker's pose now and `previous` the report that it was heading for. Without
// them it is simply placed. `hurry` is for a report that the rider is being told of in words.
export function planGlide({ path, report, drawn, previous, hurry }) {
  const target = reportedPose(path, report);
  if (!previous) return restAt(target);
  const gapMs = Date.parse(report.timestamp) - Date.parse(previous.timestamp);
  if (gapMs < 0) return restAt(drawn);

  const { rest, frames, metres, isRejoining } = chooseMove(path, drawn, target);
  if (rest) return restAt(rest);
  const durationMs = Math.min(Math.max(gapMs, SHORTEST_GLIDE_MS), LONGEST_GLIDE_MS) * OVERLAP;
  const isLeap = gapMs > LONGEST_GAP_MS || metres / (durationMs / 1000) > FASTEST_METRES_A_SECOND;
  return isLeap
    ? restAt(frames.at(-1))
    : { frames, durationMs: hurry || isRejoining ? HURRIED_MS : durationMs };
}

// Where a marker starts, as a report, so that it is moving from the first frame: as far back along
// the vehicle's last known drive as one glide covers. Undefined if no drive is known.
export function runUpOf(path, { along, timestamp, previous }) {
  if (path.length === 0 || !(previous?.along < along)) return undefined;
  const gapMs = Date.parse(timestamp) - Date.parse(previous.timestamp);
  const start =
    along - ((along - previous.along) * LONGEST_GLIDE_MS) / Math.max(gapMs, LONGEST_GLIDE_MS);
  return { ...toPlace(pointAlong(path, start)), along: start, timestamp: previous.timestamp };
}

// Runs on the phone's UI thread for every frame. `progress` goes from 0 to 1.
export function poseAt({ frames }, progress) {
  'worklet';
  const next = frames.findIndex((frame) => frame.at > progress);
  if (next <= 0) return frames[next === 0 ? 0 : frames.length - 1];
  const from = frames[next - 1];
  const to = frames[next];
  const mix = (a, b) => a + ((b - a) * (progress - from.at)) / (to.at - from.at);
  return {
    lngLat: [mix(from.lngLat[0], to.lngLat[0]), mix(from.lngLat[1], to.lngLat[1])],
    heading: mix(from.heading, to.heading),
    along: from.along === undefined ? undefined : mix(from.along, to.along),
  };
}
