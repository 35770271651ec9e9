import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { openEmulatorStore } from '../../dev/replay/emulatorStore.js';
import { EASTBOUND, LATER, bus, cancelled, instant, startBuses } from '../support/buses.js';
import { STOPS, gtfsTables, gtfsZip, pointAt, zipTables } from '../support/gtfs.js';

const zipped = (bytes) => Buffer.from(zipSync({ 'gtfsrt.bin': bytes }));
const answering = (body) => (_request, response) => response.send(body);

/** A bus 12 minutes late has just passed B. */
async function withLateBus(t, options) {
  const settings = { feeds: ['busRealtime'], store: openEmulatorStore(), ...options };
  const town = await startBuses(t, [EASTBOUND, LATER], { feedTimeoutSeconds: 3, ...settings });
  await town.drive({ '09:15': 0.75, '09:17': 1.25 });
  return town;
}

async function stateAt(town, stop) {
  const { feed, departures } = await town.board(stop);
  return [feed, departures[0].isRealtime ? 'live' : departures[0].note];
}

function pourForEver(_request, response) {
  const pour = () => response.write(Buffer.alloc(1e6));
  response.on('drain', pour);
  pour();
}

function dripForEver(_request, response) {
  const drip = setInterval(() => response.write('PK'), 50);
  response.on('close', () => clearInterval(drip));
}

const FAULTS = {
  hangs: () => () => {},
  'never ends': () => pourForEver,
  'drips for ever': () => dripForEver,
  'redirects in a circle': () => (request, response) => response.redirect(request.url),
  'repeats an old file': (lastFile) => lastFile,
  'sends an error page': () => answering('<html>Sorry</html>'),
  'sends half a zip': (lastFile) => answering(zipped(lastFile).subarray(0, 80)),
  'sends rubbish in a zip': () => Buffer.from('not a message at all'),
  'sends a zip that unpacks to too much': () => Buffer.alloc(20e6),
};

for (const [fault, answer] of Object.entries(FAULTS)) {
  test(`a feed that ${fault} counts as failed, loses no late bus, and recovers`, async (t) => {
    const town = await withLateBus(t);
    town.served.busRealtime = answer(town.served.busRealtime);
    await town.pollAt('09:20');
    assert.deepEqual(await stateAt(town, 'D'), ['failed', 'signal_lost']);
    await town.drive({ '09:21': 2.9 });
    assert.deepEqual(await stateAt(town, 'D'), ['ok', 'live']);
  });
}

test('a redirect is followed', async (t) => {
  const town = await withLateBus(t);
  town.serve('09:20', [bus(2.9)]);
  const file = zipped(town.served.busRealtime);
  town.served.busRealtime = (request, response) =>
    request.query.signed ? response.send(file) : response.redirect(`${request.path}?signed=1`);
  await town.pollAt('09:20');
  assert.deepEqual(await stateAt(town, 'D'), ['ok', 'live']);
});

test('one feed that hangs leaves the other to keep boards live', async (t) => {
  const town = await withLateBus(t, { feeds: ['busRealtime', 'busSiri'] });
  town.serve('09:20', [bus(2.9)]);
  town.served.busRealtime = () => {};
  await town.pollAt('09:20');
  assert.deepEqual(await stateAt(town, 'D'), ['ok', 'live']);
});

test('an older file served after a newer one brings no bus back', async (t) => {
  const town = await withLateBus(t);
  town.serve('09:16', [bus(0.9)]);
  await town.pollAt('09:18');
  assert.deepEqual(await town.rows('B'), []);
});

test('a new instance keeps late buses, passed stops and cancellations', async (t) => {
  const town = await withLateBus(t, { feeds: ['busRealtime', 'busCancellations'] });
  await town.cancel('09:18', cancelled({ leaves: '09:10' }));
  town.served.busCancellations = 503;
  const restarted = await town.newInstance();
  await restarted.report('09:20');
  const rows = await restarted.rows('D');
  assert.deepEqual(
    rows.map((row) => row.note ?? row.status),
    ['signal_lost', 'cancelled'],
  );
  await restarted.drive({ '09:21': 0.95 });
  assert.deepEqual(await restarted.rows('B'), []);
});

test('an instance that runs again takes up what another did meanwhile', async (t) => {
  const town = await withLateBus(t);
  await (await town.newInstance()).drive({ '09:21': 2.25 });
  await town.report('09:22');
  assert.deepEqual(await town.rows('C'), []);
});

test('a run that overlaps another reads no feed', async (t) => {
  const town = await withLateBus(t);
  const other = await town.newInstance();
  town.serve('09:20', [bus(2.9)]);
  const file = zipped(town.served.busRealtime);
  let requests = 0;
  town.served.busRealtime = async (_request, response) => {
    if (++requests === 1) await other.jobs.pollBuses();
    response.send(file);
  };
  await town.pollAt('09:20');
  assert.deepEqual([requests, await stateAt(town, 'D')], [1, ['ok', 'live']]);
});

for (const [how, fail] of [
  ['refuses', () => Promise.reject(new Error('14 UNAVAILABLE'))],
  ['does not answer', () => new Promise(() => {})],
]) {
  test(`while Firestore ${how}, boards keep their last live times`, async (t) => {
    const town = await withLateBus(t);
    const timetable = await town.timetables.current();
    const request = { timetable, stop: await timetable.stop(STOPS.D.id), now: instant('09:17') };
    const before = await town.boards.departuresAt(request);
    for (const method of ['get', 'getMany']) t.mock.method(town.store, method, fail);
    town.clock.set(instant('09:17:30'));
    assert.deepEqual(await town.boards.departuresAt(request), before);
    assert.equal(before.departures.at(-1).isRealtime, true);
  });
}

test('a poll that cannot be written is made good by the next', async (t) => {
  const town = await withLateBus(t);
  t.mock.method(town.store, 'setMany', () => Promise.reject(new Error('14 UNAVAILABLE')), {
    times: 1,
  });
  town.serve('09:21', [bus(2.25)]);
  town.clock.set(instant('09:21'));
  await town.jobs.pollBusesForAMinute();
  assert.equal(town.log.entries.filter(({ level }) => level === 'error').length, 1);
  assert.deepEqual(await town.rows('C'), []);
});

test("tracking carries on across an import that changes the feed's trip ids", async (t) => {
  const town = await withLateBus(t);
  const renamed = [LATER, EASTBOUND].map((trip, index) => ({
    ...trip,
    id: `new${index}`,
  }));
  town.served.busTimetable = gtfsZip(renamed);
  await town.jobs.importTimetable();
  await town.drive({ '09:19': 1.75, '09:22': 2.5 });
  assert.equal((await town.rows('D')).find((row) => row.isRealtime).stopsAway, 1);
  assert.deepEqual(await town.rows('B'), []);
});

test('tracking carries on across an import that redraws the line', async (t) => {
  const town = await withLateBus(t);
  const bends = [
    [0, 0],
    [0.5, 0.9],
    [1, 0],
    [4, 0],
  ].map((place) => pointAt(...place));
  town.served.busTimetable = zipTables({
    ...gtfsTables([{ ...EASTBOUND, shape: 'S' }, LATER]),
    shapes: bends.map(({ lat, lon }, index) => ({
      shape_id: 'S',
      shape_pt_lat: lat,
      shape_pt_lon: lon,
      shape_pt_sequence: index,
    })),
  });
  await town.jobs.importTimetable();
  await town.drive({ '09:19': 1.75 });
  const row = (await town.rows('C')).find(({ isRealtime }) => isRealtime);
  const { trip, vehicle } = await town.follow(row.tripId);
  assert.ok(Math.abs(trip.stopTimes[2].along - vehicle.along - 250) < 5);
});
