import assert from 'node:assert/strict';
import { it } from 'node:test';
import polyline from '@mapbox/polyline';
import { pairs, range } from 'd3-array';
import * as fc from 'fast-check';
import { metresBetween } from '../../../functions/src/geo/distance.js';
import { createShapeFitter } from '../../../functions/src/timetable/shapeFitter.js';
import { gtfsTables, pointAt, STOPS } from '../../support/gtfs.js';
import { imported } from './imported.js';

/** A road through corners given in kilometres, with twenty points between each two. */
const road = (...corners) => [
  ...pairs(corners).flatMap(([a, b]) =>
    range(0, 1, 0.05).map((share) =>
      pointAt(a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share),
    ),
  ),
  pointAt(...corners.at(-1)),
];

async function drawn(t, calls, points, stops = STOPS) {
  const shapes = points.map(({ lat, lon }, index) => ({
    shape_id: 'S',
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index * 10,
  }));
  const tables = { ...gtfsTables([{ calls, shape: 'S' }], { stops }), shapes: shapes.toReversed() };
  const trip = await (await imported(t, { busTimetable: tables })).firstTrip(calls[0]);
  return {
    vertices: new Set(polyline.decode(trip.polyline).map(String)).size,
    kilometres: trip.stopTimes.map((call) => Math.round(call.along / 100) / 10),
  };
}

it('keeps only the corners of the road between the first stop and the last', async (t) => {
  const line = await drawn(
    t,
    'B 09:00, C 09:06, D 09:08',
    road([0, 0], [1.5, 0], [1.5, 1], [2, 1], [2, 0], [5, 0]),
  );
  assert.deepEqual(line, { vertices: 6, kilometres: [0, 3, 4] });
});

it('places both ends of a circular route, and both calls at the neck of a loop', async (t) => {
  const loop = road([0, 0], [1, 0], [1, 1], [2, 1], [2, 0], [0, 0]);
  const { kilometres } = await drawn(
    t,
    'A 09:00, B 09:02, L 09:05, C 09:08, B 09:10, A 09:12',
    loop,
  );
  assert.deepEqual(kilometres, [0, 1, 2.5, 4, 5, 6]);
});

it('places a stop on an out-and-back road on the pass that has it on the left', async (t) => {
  const spur = road([0, 0], [1, 0], [1, 2], [1, 0], [2, 0]);
  for (const [east, expected] of [
    [0.992, 1.5],
    [1.008, 4.5],
  ]) {
    const stops = { ...STOPS, S: { id: 'SPUR', name: 'Spur', ...pointAt(east, 0.5) } };
    assert.deepEqual((await drawn(t, 'A 09:00, S 09:05, C 09:12', spur, stops)).kilometres, [
      0,
      expected,
      6,
    ]);
  }
});

it('goes stop to stop when the shape is of another road, or runs the other way', async (t) => {
  for (const points of [road([0, 3], [1, 4], [2, 3]), road([2, 0], [1, 0], [0.5, 0.5], [0, 0])]) {
    assert.deepEqual(await drawn(t, 'A 09:00, B 09:04, C 09:08', points), {
      vertices: 3,
      kilometres: [0, 1, 2],
    });
  }
});

it('puts stops in order and on the spot along any winding road', () => {
  const corners = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { minLength: 2, maxLength: 12 });
  const property = fc.property(corners, fc.integer({ min: 3, max: 17 }), (path, gap) => {
    const points = road(...path);
    const stops = points.filter((_, index) => index % gap === 0);
    const { polyline: line, stopVertex } = createShapeFitter(points)(stops);
    const vertices = polyline.decode(line).map(([lat, lon]) => ({ lat, lon }));
    assert.ok(pairs(stopVertex).every(([a, b]) => a < b));
    stops.forEach((stop, seq) => assert.ok(metresBetween(stop, vertices[stopVertex[seq]]) < 10));
    const lengthOf = (some) => pairs(some, metresBetween).reduce((sum, metres) => sum + metres, 0);
    const driven = lengthOf(points.slice(0, (stops.length - 1) * gap + 1));
    assert.ok(
      lengthOf(vertices) >= lengthOf(stops) - 50 &&
        lengthOf(vertices) <= Math.max(driven, lengthOf(points)) + 50,
    );
  });
  fc.assert(property, { seed: 11, numRuns: 200 });
});
