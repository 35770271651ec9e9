import * as fc from 'fast-check';
import { rulerAt, toPlace } from '../../../src/components/map/geometry';
import { pathThrough, pointAlong } from '../../../src/components/map/routePath';
import { planGlide, poseAt, shortestTurn } from '../../../src/components/map/vehicleMotion';

const SEEDED = { seed: 3, numRuns: 150 };
const START = [-1.54, 53.8];
const ruler = rulerAt(START[1]);
const offset = (east, north) => ruler.offset(START, east, north);

// 1 km north, then 1 km east.
const corner = pathThrough([START, offset(0, 1000), offset(1000, 1000)]);

const stamp = (seconds) => new Date(1e12 + seconds * 1000).toISOString();
const onRoute = (path, along, seconds) => ({
  ...toPlace(pointAlong(path, along)),
  along,
  timestamp: stamp(seconds),
});
const offRoute = (east, north, seconds) => ({
  ...toPlace(offset(east, north)),
  timestamp: stamp(seconds),
});

function glideBetween(previous, report, path = corner) {
  const drawn = poseAt(planGlide({ path, report: previous }), 1);
  return planGlide({ path, report, previous, drawn });
}

const winding = fc
  .array(fc.tuple(fc.integer({ min: 0, max: 400 }), fc.integer({ min: 0, max: 359 })), {
    minLength: 2,
    maxLength: 25,
  })
  .map((legs) =>
    pathThrough(
      legs.reduce((points, leg) => [...points, ruler.destination(points.at(-1), ...leg)], [START]),
    ),
  )
  .filter((path) => path.length > 0);

const noisyReports = fc.array(
  fc.record({
    advance: fc.integer({ min: 0, max: 300 }),
    noise: fc.integer({ min: -60, max: 60 }),
    seconds: fc.integer({ min: 0, max: 150 }),
    glideDone: fc.double({ min: 0, max: 1, noNaN: true }),
  }),
  { minLength: 2, maxLength: 10 },
);

// Every pose drawn while reports arrive part of the way through each glide.
function posesDrawn(path, steps) {
  const poses = [];
  let [truth, time, furthest, previous] = [0, 0, 0, undefined];
  for (const { advance, noise, seconds, glideDone } of steps) {
    const report = onRoute(path, Math.max(0, (truth += advance) + noise), (time += seconds));
    const glide = planGlide({ path, report, previous, drawn: poses.at(-1) });
    furthest = Math.max(furthest, report.along);
    for (let frame = 0; frame <= 10; frame++)
      poses.push({ ...poseAt(glide, (glideDone * frame) / 10), furthest, glide });
    previous = report;
  }
  return poses;
}

const forEveryPose = (check) =>
  fc.assert(
    fc.property(winding, noisyReports, (path, steps) =>
      posesDrawn(path, steps).every((pose, index, poses) =>
        check(pose, poses[index - 1] ?? pose, path),
      ),
    ),
    SEEDED,
  );

describe('on any route, with noisy reports', () => {
  test('the marker never slides backwards', () => {
    forEveryPose((pose, before) => pose.along >= before.along - 1e-6);
  });

  test('it never runs ahead of what was reported', () => {
    forEveryPose((pose) => pose.along <= pose.furthest + 1e-6);
  });

  test('it stays on the line, corners included', () => {
    forEveryPose(
      (pose, _before, path) => ruler.distance(pose.lngLat, pointAlong(path, pose.along)) < 0.01,
    );
  });

  test('it always turns the short way', () => {
    forEveryPose(({ glide: { frames } }) =>
      frames
        .slice(1)
        .every((frame, index) => Math.abs(frame.heading - frames[index].heading) <= 180.001),
    );
  });
});

test('the shortest turn reaches its heading within half a circle', () => {
  const heading = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(heading, heading, (from, to) => {
      const turn = shortestTurn(from, to);
      return Math.abs(turn) <= 180 && (from + turn - to) % 360 === 0;
    }),
    SEEDED,
  );
});

test('it rounds a corner at a steady speed, facing along the road', () => {
  const glide = glideBetween(onRoute(corner, 900, 0), onRoute(corner, 1100, 20));
  expect(poseAt(glide, 0.25).along).toBeCloseTo(950);
  expect(poseAt(glide, 0.25).heading).toBeCloseTo(0);
  expect(ruler.distance(poseAt(glide, 0.5).lngLat, offset(0, 1000))).toBeLessThan(0.1);
  expect(poseAt(glide, 0.75).heading).toBeCloseTo(90);
});

test('a glide outlasts the gap between reports', () => {
  expect(glideBetween(onRoute(corner, 0, 0), onRoute(corner, 200, 20)).durationMs).toBe(22_000);
});

test.each([
  ['after a long silence', onRoute(corner, 900, 200), 900],
  ['to a large correction backwards', onRoute(corner, 100, 15), 100],
  ['further than anything could travel', onRoute(corner, 1995, 5), 1995],
])('it jumps %s', (_name, report, along) => {
  const glide = glideBetween(onRoute(corner, 500, 0), report);
  expect(glide.durationMs).toBe(0);
  expect(poseAt(glide, 0).along).toBe(along);
});

test('a report older than the last one moves nothing', () => {
  expect(poseAt(glideBetween(onRoute(corner, 500, 30), onRoute(corner, 100, 0)), 1).along).toBe(
    500,
  );
});

describe('off the route', () => {
  test('it goes straight, and takes its heading from the movement', () => {
    const pose = poseAt(glideBetween(offRoute(300, 0, 0), offRoute(200, 0, 15)), 0.5);
    expect(ruler.distance(pose.lngLat, offset(250, 0))).toBeLessThan(0.1);
    expect(pose).toMatchObject({ heading: -90, along: undefined });
  });

  test('it ignores jitter', () => {
    expect(poseAt(glideBetween(offRoute(300, 0, 0), offRoute(306, 5, 15)), 1).lngLat).toEqual(
      offset(300, 0),
    );
  });

  test('it is back on the line before the next report', () => {
    const glide = glideBetween(offRoute(200, 500, 0), onRoute(corner, 600, 15));
    expect(glide.durationMs).toBeLessThan(15_000);
    expect(poseAt(glide, 1).along).toBe(600);
  });
});
