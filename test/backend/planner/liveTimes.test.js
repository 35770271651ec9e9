import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSampleTown } from '../../../dev/sampleTown/createSampleTown.js';
import { metroStations } from '../../../dev/sampleTown/layout/railLines.js';
import { homeStop } from '../../../dev/sampleTown/riderPlaces.js';
import { parseInstant } from '../../../functions/src/time/london.js';
import { startWorld } from '../../support/world.js';
import {
  CANCELLED,
  details,
  HALF_PAST,
  hhmm,
  row,
  startRailway,
  STATIONS,
  TEN_O_CLOCK,
} from '../rail/railway.js';
import { withPlanning } from './planning.js';

async function planOnRailway(t, options, to = 'D') {
  const railway = withPlanning(await startRailway(t, options), STATIONS);
  const itineraries = await railway.plan('B', to);
  const times = itineraries.map(({ legs }) =>
    legs.map(({ startTime, endTime }) => `${hhmm(startTime)}-${hhmm(endTime)}`).join(' '),
  );
  return { times, first: itineraries[0].legs[0] };
}

const TWELVE_LATE = {
  rows: [row(TEN_O_CLOCK, { etd: '10:22', platform: '4' }), row(HALF_PAST)],
  details: details(TEN_O_CLOCK, {
    B: { eta: '10:22', etd: '10:22' },
    C: { eta: '10:31', etd: '10:31' },
    D: { eta: '10:40', etd: '10:40' },
    E: { eta: '10:50' },
  }),
};

test('a late train shows its live times and platform', async (t) => {
  const { times, first } = await planOnRailway(t, TWELVE_LATE);
  assert.deepEqual(times, ['10:22-10:40', '10:40-11:00']);
  assert.deepEqual(
    [first.isRealtime, first.platform, hhmm(first.scheduledStartTime), hhmm(first.liveUntil)],
    [true, '4', '10:10', '10:07'],
  );
});

test('a train that should have gone, but is late, can still be caught', async (t) => {
  const { times } = await planOnRailway(t, { ...TWELVE_LATE, at: '10:15' });
  assert.deepEqual(times, ['10:22-10:40', '10:40-11:00']);
});

test('so can one that is only a minute late', async (t) => {
  const rows = [row(TEN_O_CLOCK, { etd: '10:11' }), row(HALF_PAST)];
  const { first } = await planOnRailway(t, { rows, at: '10:10:30' });
  assert.equal(hhmm(first.startTime), '10:11');
});

test('a connection that a delay breaks gives way to the next', async (t) => {
  const branch = [
    { uid: 'P20001', calls: 'C 10:27, F 10:40' },
    { uid: 'P20002', calls: 'C 10:47, F 11:00' },
  ];
  const { times } = await planOnRailway(
    t,
    { ...TWELVE_LATE, trains: [TEN_O_CLOCK, HALF_PAST, ...branch] },
    'F',
  );
  assert.deepEqual(times, ['10:22-10:31 10:47-11:00']);
});

test('a cancelled train is never offered', async (t) => {
  const { times } = await planOnRailway(t, { rows: [row(TEN_O_CLOCK, CANCELLED), row(HALF_PAST)] });
  assert.deepEqual(times, ['10:40-11:00']);
});

test('nor is its through portion, which has no row of its own', async (t) => {
  const trains = [
    TEN_O_CLOCK,
    { uid: 'P10000_P20000', calls: 'A 10:00, B 10:10, C 10:20, F 10:35' },
    { uid: 'P20030', calls: 'B 10:40, F 11:05' },
  ];
  const rows = [row(TEN_O_CLOCK, CANCELLED), row(trains[2])];
  assert.deepEqual((await planOnRailway(t, { trains, rows }, 'F')).times, ['10:40-11:05']);
});

test('a train that ends early is offered only as far as it goes', async (t) => {
  const cutShort = {
    rows: [row(TEN_O_CLOCK), row(HALF_PAST)],
    details: details(TEN_O_CLOCK, { D: CANCELLED, E: CANCELLED }),
  };
  assert.deepEqual((await planOnRailway(t, cutShort, 'D')).times, ['10:40-11:00']);
  assert.deepEqual((await planOnRailway(t, cutShort, 'C')).times, ['10:10-10:20', '10:40-10:50']);
});

test('when the live feed fails, the plan is the timetable and says so', async (t) => {
  const { times, first } = await planOnRailway(t, { board: 503 });
  assert.deepEqual(times, ['10:10-10:30', '10:40-11:00']);
  assert.equal(first.isRealtime, false);
});

async function startTown(t) {
  const at = '2027-03-10T08:00:00Z';
  const world = await startWorld(t, { at, source: createSampleTown(parseInstant(at)).source });
  await world.jobs.importTimetable();
  await world.jobs.pollBuses();
  return withPlanning(world, {});
}

test("a tracked bus's leg agrees with its board and its trip", async (t) => {
  const town = await startTown(t);
  const { departures } = (await town.get(`/stops/${homeStop.id}/departures`)).body;
  const tracked = departures.find((departure) => departure.isRealtime);
  const tripOf = async ({ tripId }) => (await town.get(`/trips/${tripId}`)).body.trip;

  const itineraries = await town.plan(homeStop, (await tripOf(tracked)).stopTimes.at(-1));
  const live = itineraries
    .flatMap(({ legs }) => legs)
    .filter((leg) => leg.mode === 'bus' && leg.isRealtime);
  assert.ok(live.length > 0);
  for (const leg of live) {
    const board = (await town.get(`/stops/${leg.fromStopId}/departures`)).body;
    assert.equal(
      leg.startTime,
      board.departures.find(({ tripId }) => tripId === leg.tripId).expectedTime,
    );
    assert.equal(leg.endTime, (await tripOf(leg)).stopTimes[leg.toSeq].expectedTime);
  }
});

test('a metro train is followed under its live id, and a suspended line is avoided', async (t) => {
  const town = await startTown(t);
  const [{ legs }] = await town.plan(metroStations[1], metroStations.at(-1));
  assert.deepEqual([legs[0].mode, legs[0].isRealtime], ['metro', true]);
  assert.equal((await town.get(`/trips/${legs[0].liveTripId}`)).body.trip.state, 'live');

  const { stops } = await (await town.timetables.current()).network();
  const station = (name) => {
    const index = stops.name.findIndex(
      (other, stop) => other === name && stops.mode[stop] === 'metro',
    );
    return { lat: stops.lat[index], lon: stops.lon[index] };
  };
  const usesFoundryLine = async (when) =>
    (await town.outlines(station('Guildhall'), station('Foundry End'), when))[0].startsWith(
      'Foundry',
    );
  assert.equal(await usesFoundryLine({ departAt: '2027-03-11T08:00' }), true);
  assert.equal(await usesFoundryLine(), false);
});
