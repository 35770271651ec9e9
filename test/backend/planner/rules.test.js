import assert from 'node:assert/strict';
import { test } from 'node:test';
import polyline from '@mapbox/polyline';
import { metresBetween } from '../../../functions/src/geo/distance.js';
import { gtfsTables, gtfsZip, pointAt, STOPS } from '../../support/gtfs.js';
import { startRailway, STATIONS } from '../rail/railway.js';
import { FRIDAY, imported } from '../timetable/imported.js';
import { startPlanner, withPlanning } from './planning.js';

const stopAt = (letter, east, north) => ({
  id: `2690001${letter}`,
  name: `${letter} Road`,
  ...pointAt(east, north),
});

const everyTenMinutes = [0, 1, 2, 3, 4, 5].flatMap((tens) =>
  ['09', '10'].map((hour) => ({
    calls: `A ${hour}:${tens}0, C ${hour}:${tens}4, F ${hour}:${tens}9`,
  })),
);

test('an itinerary has its walks, its ride and their lines', async (t) => {
  const town = await startPlanner(t, [
    { calls: 'A 09:00, B 09:04, C 09:08, D 09:12, E 09:16, F 09:20' },
  ]);
  const [itinerary, ...others] = await town.plan(
    { ...pointAt(1, -0.3), name: 'Home' },
    pointAt(4, 0.12),
  );
  const { id, legs, ...summary } = itinerary;
  assert.deepEqual(others, []);
  assert.deepEqual(summary, {
    departAt: '2027-06-09T07:59:00Z',
    arriveAt: '2027-06-09T08:18:00Z',
    durationMin: 19,
    walkMin: 7,
  });
  assert.deepEqual(
    legs.map((leg) => [leg.mode, leg.fromName, leg.toName, leg.distance ?? leg.stopCount]),
    [
      ['walk', 'Home', 'B Street', 390],
      ['bus', 'B Street', 'E Street', 3],
      ['walk', 'E Street', 'Destination', 156],
    ],
  );
  for (const leg of legs) {
    const line = polyline.decode(leg.polyline).map(([lat, lon]) => ({ lat, lon }));
    assert.ok(metresBetween(line[0], leg.from) < 5 && metresBetween(line.at(-1), leg.to) < 5);
  }

  const { tripId, fromSeq, toSeq, stopBefore, isRealtime } = legs[1];
  const { stopTimes } = (await town.get(`/trips/${tripId}`)).body.trip;
  assert.deepEqual([stopTimes[fromSeq].stopId, stopTimes[toSeq].stopId], [STOPS.B.id, STOPS.E.id]);
  assert.equal(stopBefore.scheduledTime, '2027-06-09T08:12:00Z');
  assert.ok(Math.abs(stopBefore.along - 2000) < 5);
  assert.equal(isRealtime, false);
});

test('leaving lists the next five, and arriving works back from the last that is in time', async (t) => {
  const town = await startPlanner(t, everyTenMinutes);
  const starts = async (when) =>
    (await town.outlines('A', 'F', when)).map((text) => text.slice(4, 9));
  assert.deepEqual(await starts(), ['09:00', '09:10', '09:20', '09:30', '09:40']);
  assert.deepEqual(await starts({ departAt: '2027-06-15T10:30' }), ['10:30', '10:40', '10:50']);
  assert.deepEqual(await starts({ arriveBy: '2027-06-09T10:19' }), [
    '10:10',
    '10:00',
    '09:50',
    '09:40',
    '09:30',
  ]);
});

test('arriving by a time never offers a ride that has already left', async (t) => {
  const town = await startPlanner(t, everyTenMinutes, { at: '2027-06-09T09:15' });
  assert.deepEqual(await town.outlines('A', 'F', { arriveBy: '2027-06-09T09:30' }), [
    '7 A 09:20 F 09:29',
  ]);
  assert.deepEqual(await town.outlines('A', 'F', { arriveBy: '2027-06-09T09:25' }), []);
});

test('a slow direct bus is kept beside quicker changes, and a beaten one is not', async (t) => {
  const quick = [0, 1, 2, 3, 4, 5].flatMap((tens) => [
    { line: '1', calls: `A 09:${tens}0, C 09:${tens}3` },
    { line: '2', calls: `C 09:${tens}5, F 09:${tens}9` },
  ]);
  const town = await startPlanner(t, [
    ...quick,
    { line: '3', calls: 'A 09:05, F 10:05' },
    { line: '4', calls: 'A 09:04, F 10:06' },
  ]);
  const outlines = await town.outlines('A', 'F');
  assert.equal(outlines[0], '1 A 09:00 C 09:03, 2 C 09:05 F 09:09');
  assert.deepEqual(outlines.slice(4), ['3 A 09:05 F 10:05']);
});

test('an extra bus that saves a minute is no alternative', async (t) => {
  const stops = { ...STOPS, G: stopAt('G', -0.3, 0) };
  const trips = [{ calls: 'A 09:10, F 09:30' }, { line: '8', calls: 'G 09:06, A 09:08' }];
  const town = await startPlanner(t, trips, { stops });
  assert.deepEqual(await town.outlines('G', 'F'), ['walk, 7 A 09:10 F 09:30']);
});

test('a later trip that overtakes is found, both ways in time', async (t) => {
  const town = await startPlanner(t, [
    { calls: 'A 09:00, C 09:10, F 10:00' },
    { calls: 'A 09:05, C 09:15, F 09:25' },
  ]);
  assert.deepEqual(await town.outlines('A', 'F'), ['7 A 09:05 F 09:25']);
  assert.deepEqual(await town.outlines('A', 'F', { arriveBy: '2027-06-09T10:30' }), [
    '7 A 09:05 F 09:25',
  ]);
  assert.equal((await town.outlines('A', 'C'))[0], '7 A 09:00 C 09:10');
});

test('nobody gets on where a bus only sets down, or off where it only picks up', async (t) => {
  const town = await startPlanner(t, [
    { calls: 'A 09:00, F 09:10 no-pickup, X 09:50' },
    { calls: 'A 10:00, F 10:10 no-setdown, X 10:50' },
  ]);
  assert.deepEqual(await town.outlines('F', 'X'), ['7 F 10:10 X 10:50']);
  assert.deepEqual(await town.outlines('A', 'F'), ['7 A 09:00 F 09:10']);
});

test('a change of bus needs two minutes', async (t) => {
  const town = await startPlanner(t, [
    { calls: 'A 09:00, F 09:10' },
    { line: '8', calls: 'F 09:11, X 09:51' },
    { line: '8', calls: 'F 09:12, X 09:52' },
  ]);
  assert.deepEqual(await town.outlines('A', 'X'), ['7 A 09:00 F 09:10, 8 F 09:12 X 09:52']);
});

test('a change of train needs five, and no platform is taken from the timetable', async (t) => {
  const trains = [
    { uid: 'P10001', calls: 'A 14:00, C 14:20' },
    { uid: 'P10002', calls: 'C 14:24, F 14:40' },
    { uid: 'P10003', calls: 'C 14:25, F 14:41' },
  ];
  const railway = withPlanning(await startRailway(t, { trains }), STATIONS);
  const [{ legs }] = await railway.plan('A', 'F');
  assert.deepEqual(
    legs.map(({ mode, startTime, platform }) => [mode, startTime, platform]),
    [
      ['rail', '2027-07-02T13:00:00Z', undefined],
      ['rail', '2027-07-02T13:25:00Z', undefined],
    ],
  );
});

test('a change is made at a shared stop rather than by a walk', async (t) => {
  const stops = { ...STOPS, G: stopAt('G', 1, 0.3), H: stopAt('H', 4, 0.3) };
  const trips = [
    { calls: 'A 09:00, B 09:02, D 09:06, E 09:08' },
    { line: '8', calls: 'G 09:15, D 09:20, H 09:25, X 10:00' },
  ];
  const town = await startPlanner(t, trips, { stops });
  for (const when of [{}, { arriveBy: '2027-06-09T10:00' }]) {
    assert.deepEqual(await town.outlines('A', 'X', when), ['7 A 09:00 D 09:06, 8 D 09:20 X 10:00']);
  }
});

test('a loop is boarded on the right visit', async (t) => {
  const town = await startPlanner(t, [{ calls: 'A 08:55, B 09:00, L 09:10, B 09:20, F 09:30' }]);
  assert.deepEqual(await town.outlines('B', 'F'), ['7 B 09:20 F 09:30']);
});

test("yesterday's night bus connects with today's first, and only on its own days", async (t) => {
  const town = await startPlanner(t, [
    { calls: 'A 24:30, F 24:50', days: '0000100' },
    { line: '8', calls: 'F 00:55, X 01:30', days: '0000011' },
  ]);
  const night = ['7 A 00:30 F 00:50, 8 F 00:55 X 01:30'];
  assert.deepEqual(await town.outlines('A', 'X', { departAt: '2027-06-11T23:50' }), night);
  assert.deepEqual(await town.outlines('A', 'X', { arriveBy: '2027-06-12T02:00' }), night);
  assert.deepEqual(await town.outlines('A', 'X', { departAt: '2027-06-12T23:50' }), []);
  town.setTime('2027-06-12T00:10');
  assert.deepEqual(await town.outlines('A', 'X'), night);
});

test("after the last bus, the plan is tomorrow's first", async (t) => {
  const town = await startPlanner(t, everyTenMinutes, { at: '2027-06-09T23:00' });
  assert.equal((await town.plan('A', 'F'))[0].departAt, '2027-06-10T08:00:00Z');
  const lastDay = await town.plan('A', 'F', { departAt: '2027-06-15T23:59' });
  assert.equal(lastDay[0].departAt, '2027-06-16T08:00:00Z');
});

test('when the clocks change, a connection is judged in real minutes', async (t) => {
  const trips = [
    { calls: 'A 23:30, F 27:30', days: '0000010' },
    ...['03', '04', '05'].map((hour) => ({ line: '8', calls: `F ${hour}:00, X ${hour}:40` })),
  ];
  const arrival = async (at) => (await (await startPlanner(t, trips, { at })).plan('A', 'X'))[0];
  const spring = await arrival('2027-03-27T23:00');
  assert.deepEqual([spring.arriveAt, spring.durationMin], ['2027-03-28T04:40:00Z', 310]);
  const autumn = await arrival('2027-10-30T23:00');
  assert.deepEqual([autumn.arriveAt, autumn.durationMin], ['2027-10-31T03:40:00Z', 310]);
});

test('in the countryside it looks further for a stop, up to 5 km', async (t) => {
  const town = await startPlanner(t, [{ calls: 'A 10:00, X 10:40' }]);
  const [itinerary] = await town.plan(pointAt(-3), 'X');
  assert.deepEqual([itinerary.departAt, itinerary.walkMin], ['2027-06-09T08:11:00Z', 49]);
  assert.deepEqual(await town.plan(pointAt(-5.1), 'X'), []);
});

test('a stop at the door with one bus a day does not hide the main road', async (t) => {
  const town = await startPlanner(t, [
    { calls: 'A 17:00, X 17:40' },
    { line: '8', calls: 'C 09:30, X 10:10' },
  ]);
  assert.equal((await town.outlines('A', 'X'))[0], 'walk, 8 C 09:30 X 10:10');
});

test('walking alone is offered when it is short, or the quickest way', async (t) => {
  const town = await startPlanner(t, [{ calls: 'A 09:20, B 09:24, C 09:28, D 09:32' }]);
  assert.deepEqual(await town.outlines('A', pointAt(0.3)), ['walk']);
  assert.deepEqual(await town.outlines('A', 'B'), ['walk', '7 A 09:20 B 09:24']);
  assert.deepEqual(await town.outlines('A', 'C'), ['walk', '7 A 09:20 C 09:28']);
  assert.deepEqual(await town.outlines('A', 'D'), ['7 A 09:20 D 09:32']);
  const [walk] = await town.plan('B', 'A', { arriveBy: '2027-06-09T12:00' });
  assert.deepEqual(
    [walk.departAt, walk.durationMin, walk.walkMin],
    ['2027-06-09T10:43:00Z', 17, 17],
  );
});

test('a new import is planned on as soon as it is current', async (t) => {
  const town = await startPlanner(t, [{ calls: 'A 09:20, F 09:40' }]);
  assert.deepEqual(await town.outlines('A', 'F'), ['7 A 09:20 F 09:40']);
  town.source.busTimetable = () => gtfsZip([{ calls: 'A 09:25, F 09:45' }]);
  town.setTime('2027-06-09T08:55');
  await town.jobs.importTimetable();
  town.setTime('2027-06-09T08:57');
  assert.deepEqual(await town.outlines('A', 'F'), ['7 A 09:25 F 09:45']);
});

test('a ride has the headsign that the bus shows where the rider gets on', async (t) => {
  const busTimetable = gtfsTables([{ calls: 'A 09:00, F 09:20, A 09:40' }]);
  busTimetable.stop_times[0].stop_headsign = 'Hospital';
  const town = withPlanning(await imported(t, { busTimetable }), STOPS);
  const headsignOf = async (from, to) =>
    (await town.plan(from, to, { departAt: `${FRIDAY}T08:55` }))[0].legs[0].headsign;
  assert.deepEqual(
    [await headsignOf('A', 'F'), await headsignOf('F', 'A')],
    ['Hospital', 'A Street'],
  );
});
