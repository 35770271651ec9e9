import assert from 'node:assert/strict';
import { it } from 'node:test';
import { parseInstant } from '../../../functions/src/time/london.js';
import { siriFile } from '../../support/busFeeds.js';
import { BUS, instant, predict, rowsOf, startLondon, trip } from './network.js';

const PLATE = 'LX11AAA';
const WHERE = { lat: 51.5, lon: -0.19 };

const bus = (plate, calls, fields) =>
  predict(plate, calls, { on: BUS, platformName: 'K', towards: 'Hackney', ...fields });

/** The national feed, with one bus between A and B. */
const gps = (journey) => ({
  busSiri: ({ now }) =>
    siriFile([{ at: now, operator: 'TFLO', vehicle: PLATE, ...WHERE, ...journey }], now),
});
const ON_THE_0958 = gps({
  line: 'N8',
  originId: BUS.places.A.id,
  destinationId: BUS.places.E.id,
  originTime: parseInstant(instant('09:58')),
});

async function startBuses(t, options) {
  const trips = ['09:58', '10:04', '10:20'].map((time) => trip(time));
  const london = await startLondon(t, { on: BUS, trips, ...options });
  await london.jobs.pollBuses();
  return london;
}

it("a bus is headed by its destination, not by the stop's `towards` or letter", async (t) => {
  const board = await (await startBuses(t, { arrivals: bus(PLATE, 'C 10:03') })).board();
  const [row] = board.departures;
  assert.deepEqual(rowsOf(board), ['10:03 live', '10:08', '10:24']);
  assert.deepEqual(
    [row.routeShortName, row.headsign, row.platform, row.mode],
    ['N8', 'Elder', undefined, 'bus'],
  );
});

it('a late bus without GPS is matched to the trip that it is late for', async (t) => {
  const london = await startBuses(t, {
    trips: [trip('09:50'), trip('10:20')],
    arrivals: bus(PLATE, 'C 10:03'),
  });
  const row = await london.first();
  assert.deepEqual([row.scheduledTime, row.status], [instant('09:54'), 'delayed']);
});

it("a bus in both feeds is one row, by its plate, with TfL's time and its own GPS", async (t) => {
  const london = await startBuses(t, {
    source: ON_THE_0958,
    arrivals: bus(PLATE, 'B 10:03, C 10:07'),
  });
  const board = await london.board();
  assert.deepEqual(rowsOf(board), ['10:07 live', '10:08', '10:24']);

  const { trip: opened, vehicle } = await london.open(board.departures[0]);
  assert.deepEqual([vehicle.lon, vehicle.estimated], [WHERE.lon, undefined]);
  assert.deepEqual(
    [opened.stopTimes[2].schedDep, opened.stopTimes[2].expectedTime],
    [instant('10:02'), instant('10:07')],
  );
});

it('a bus that the national feed matches to no trip is followed by its plate', async (t) => {
  const london = await startBuses(t, {
    source: gps({ line: '999' }),
    arrivals: bus(PLATE, 'B 10:01, C 10:03'),
  });
  const { vehicle } = await london.open(await london.first());
  assert.deepEqual([vehicle.vehicleId, vehicle.lon, vehicle.currentStopSeq], [PLATE, WHERE.lon, 1]);
  assert.equal(Math.round(vehicle.along / 100), 7);
});

it('a bus with no GPS opens, and is not given an estimated position', async (t) => {
  const london = await startBuses(t, {
    arrivals: bus(PLATE, 'C 10:01, D 10:04', { lineId: '55', lineName: '55' }),
  });
  const { trip: opened, vehicle } = await london.open(await london.first());
  assert.deepEqual(
    [opened.routeShortName, opened.state, opened.stopTimes.length, vehicle],
    ['55', 'live', 2, undefined],
  );
});

it('our own predictions stand in when TfL refuses', async (t) => {
  const tracked = await (await startBuses(t, { source: ON_THE_0958, arrivals: 429 })).board();
  const untracked = await (await startBuses(t, { arrivals: 429 })).board();
  assert.deepEqual([tracked.departures[0].isRealtime, tracked.feed], [true, 'ok']);
  assert.deepEqual([rowsOf(untracked), untracked.feed], [['10:02', '10:08', '10:24'], 'failed']);
});

it('a bus at the stop where the timetable ends its line is not a departure', async (t) => {
  const trips = [trip('10:00'), trip('10:30', 'EF', { line: '55' })];
  const london = await startBuses(t, {
    trips,
    arrivals: bus(PLATE, 'E 10:08', { destinationName: 'Town Centre' }),
  });
  assert.deepEqual(rowsOf(await london.board('E')), ['10:30']);
});

it('where a line turns round, the bus that arrives is dropped and the one that leaves is kept', async (t) => {
  const trips = [trip('10:00'), trip('10:12', 'EDCBA', { direction: 1 })];
  const arrivals = [bus(PLATE, 'E 10:08'), bus(PLATE, 'E 10:12', { to: 'A' })];
  assert.deepEqual(rowsOf(await (await startBuses(t, { trips, arrivals })).board('E')), [
    '10:12 live',
  ]);
});

it('once the share for buses is spent, more of them cost no call and no write', async (t) => {
  const london = await startBuses(t);
  const follow = (number) => london.get(`/trips/tfl~bus~n8~outbound~LX${number}~2027-01-15`);
  for (let number = 0; number < 60; number++) await follow(number);
  const { writes } = london.store.usage;
  await follow(60);
  assert.deepEqual(rowsOf(await london.board()), ['10:02', '10:08', '10:24']);
  assert.deepEqual([london.tfl.calls.length, london.store.usage.writes], [60, writes]);
});

it('Nearby asks neither TfL nor the shared cache about each stop', async (t) => {
  const london = await startBuses(t);
  await london.ask('/stops?lat=51.5&lon=-0.2&radius=100');
  const { reads } = london.store.usage;
  const { stops } = await london.ask('/stops?lat=51.5&lon=-0.17&radius=5000');
  assert.ok(stops.length >= 5 && stops.every(({ feed }) => feed !== 'failed'));
  assert.deepEqual([london.tfl.calls, london.store.usage.reads], [[], reads]);
});
