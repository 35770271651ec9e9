import { screen } from '@testing-library/react-native';
import { metresBetween, toPlace } from '../../../src/components/map/geometry';
import { cameraMoves, contains, moveMap, shapesOn } from '../map/nativeMap';
import { at, pass, press, RIDER } from '../support';
import { placeAlong } from './journeys';
import { track } from './track';

const marker = () => screen.getByTestId('moving-marker');
const metresOf = (lngLat) => metresBetween(placeAlong(0), toPlace(lngLat));
const markerMetres = () => metresOf(marker().props.jestAnimatedProps.value.lngLat);

test('the phone’s marker advances along the line between reports, and the line fades behind it', async () => {
  const app = await track({ along: 100 });
  expect(markerMetres()).toBeCloseTo(100, -1);

  await app.nextPoll({ along: 400, seen: 15 });
  const seen = [markerMetres()];
  for (let step = 0; step < 4; step++) {
    await pass(3);
    seen.push(markerMetres());
  }
  for (const [index, metres] of seen.slice(1).entries())
    expect(metres - seen[index]).toBeCloseTo(54.5, -1);

  const lineAheadStarts = metresOf(shapesOn('just-ahead').geometry.coordinates[0]);
  expect(Math.abs(lineAheadStarts - markerMetres())).toBeLessThan(10);
  expect(shapesOn('route-lines').features[0].properties.kind).toBe('faded');

  await pass(20);
  expect(markerMetres()).toBeCloseTo(400, -1);
});

test('it moves from frame to frame without being rendered', async () => {
  const app = await track({ along: 100 });
  await app.nextPoll({ along: 400, seen: 15 });
  const renders = new Set();
  const places = new Set();
  for (let frame = 0; frame < 20; frame++) {
    await pass(0.034);
    renders.add(screen.getByTestId('heading-arrow').props);
    places.add(markerMetres());
  }
  expect(places.size).toBe(20);
  // The screen's clock ticks once in that time, at most.
  expect(renders.size).toBeLessThanOrEqual(2);
});

test('it catches up quickly once the sheet says "At your stop"', async () => {
  const app = await track({ along: 1200 });
  await app.nextPoll({ along: 1490 });
  await pass(5);
  expect(markerMetres()).toBeCloseTo(1490, -1);
});

test('the map shows the rider and their stop', async () => {
  await track();
  expect(shapesOn('rider').features[0].geometry.coordinates).toEqual([RIDER.lon, RIDER.lat]);
  expect(screen.getByRole('img', { name: 'Your stop' })).toBeOnTheScreen();
});

test('the camera keeps the bus and the stop above the sheet, until a pan frees it', async () => {
  const app = await track({ along: 100 });
  const { bounds, padding } = cameraMoves().at(-1);
  expect([100, 1500].map((metres) => contains(bounds, placeAlong(metres)))).toEqual([true, true]);
  expect(padding.bottom).toBeGreaterThan(844 / 2);

  await moveMap([-1.6, 53.7, -1.5, 53.8]);
  const moves = cameraMoves().length;
  await app.nextPoll({ along: 700 });
  expect(cameraMoves()).toHaveLength(moves);

  await press('Follow the bus');
  expect(
    [700, 1500].map((metres) => contains(cameraMoves().at(-1).bounds, placeAlong(metres))),
  ).toEqual([true, true]);
  expect(cameraMoves()).toHaveLength(moves + 1);
});

test('a quiet bus says when it was last seen, and goes after 5 minutes', async () => {
  await track({ seen: -60 });
  expect(screen.queryByText(/last seen/)).toBeNull();
  await pass(30);
  expect(screen.getByText('last seen 90s ago')).toBeOnTheScreen();
  await pass(215);
  expect(screen.queryByTestId('moving-marker')).toBeNull();
  expect(screen.getByText('Live position unavailable')).toBeOnTheScreen();
});

test('a train’s marker says that it is estimated', async () => {
  await track({ trip: { mode: 'rail', routeShortName: 'Northern' }, vehicle: { estimated: true } });
  expect(
    screen.getByRole('img', { name: 'Train Northern on the map, Estimated' }),
  ).toHaveTextContent('Estimated');
});

test.each([
  ['from the fix before', -30, 100],
  ['half a minute back, when fixes are a minute apart', -60, 250],
])('it is approaching as soon as tracking opens, %s', async (_name, seen, start) => {
  await track({ along: 400, seen: 0, vehicle: { previous: { along: 100, timestamp: at(seen) } } });
  expect(markerMetres()).toBeCloseTo(start, -1);
  expect(contains(cameraMoves().at(-1).bounds, placeAlong(start + 1))).toBe(true);
  await pass(11);
  expect(markerMetres()).toBeCloseTo(start + (400 - start) / 3, -1);
  await pass(40);
  expect(markerMetres()).toBeCloseTo(400, -1);
});

test('a bus that has gone quiet is not replayed', async () => {
  await track({
    along: 400,
    seen: -130,
    vehicle: { previous: { along: 100, timestamp: at(-160) } },
  });
  expect(markerMetres()).toBeCloseTo(400, -1);
});
