import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range } from 'd3-array';
import { openEmulatorStore } from '../../dev/replay/emulatorStore.js';
import { HOUR, parseInstant } from '../../functions/src/time/london.js';
import { createTimetables } from '../../functions/src/timetable/createTimetables.js';
import { importTimetable } from '../../functions/src/timetable/importTimetable.js';
import { clockTime, FRIDAY, imported, naptanFile } from '../backend/timetable/imported.js';
import { gtfsTables, STOPS, zipTables } from '../support/gtfs.js';

const NEXT_NIGHT = '2027-01-16T04:15';

/** Four buses a day, leaving at this minute past the hour. */
const edition = (minute, count = 4) =>
  gtfsTables(
    range(10, 10 + count).map((hour) => ({
      calls: `A ${hour}:${minute}, B ${hour}:55, C ${hour}:59`,
    })),
  );

const start = (t, files) =>
  imported(t, { busTimetable: edition(10), ...files }, { store: openEmulatorStore() });

/** The minute of the edition that a new instance sees, having checked that all its parts agree. */
async function minuteInService(world) {
  const timetable = await createTimetables(world).current();
  const from = parseInstant('2027-02-01');
  const calls = await timetable.callsAt(STOPS.A.id, from, from + 24 * HOUR);
  const network = await timetable.network();
  assert.equal(calls.length, 4);
  for (const { tripId, scheduledTime } of calls) {
    assert.equal((await timetable.trip(tripId)).stopTimes[0].schedDep, scheduledTime);
    assert.ok(network.findTrip(tripId));
  }
  const [minute, ...others] = new Set(
    calls.map((call) => Number(clockTime(call.scheduledTime).slice(3))),
  );
  assert.deepEqual(others, []);
  return minute;
}

/** A store that awaits `before(method, path)` ahead of each call. */
const watched = (store, before) =>
  Object.fromEntries(
    Object.entries(store).map(([method, call]) => [
      method,
      async (...given) => {
        await before(method, given[0]);
        return call(...given);
      },
    ]),
  );

/** Starts an import and freezes it at the first store call that `isTheMoment` accepts. */
function importUntil(world, isTheMoment) {
  return new Promise((resolve, reject) => {
    let frozen;
    const store = watched(world.store, (...call) => {
      if (!frozen && isTheMoment(...call))
        frozen = new Promise((thaw) => resolve({ thaw, result }));
      return frozen;
    });
    const result = Promise.resolve().then(() => importTimetable({ ...world, store }));
    result.then(() => resolve({ finished: true }), reject);
  });
}

const storedVersions = async ({ store }) =>
  (await store.listIds('timetableParts')).filter((id) => id.endsWith('.network-0')).length;

describe('a bad download changes nothing', () => {
  const whole = zipTables(edition(20));
  const { trips, ...withoutTrips } = edition(20);
  const cutOff = (_request, response) => {
    response
      .set('Content-Length', whole.length)
      .write(whole.subarray(0, 200), () => response.destroy());
  };

  for (const [fault, file, cause] of [
    ['a truncated zip', whole.subarray(0, whole.length / 2), /Not a whole zip archive/],
    ['a connection that drops', cutOff, /busTimetable could not be read/],
    [
      'an HTML error page',
      '<!DOCTYPE html><title>Sorry, we are busy</title>',
      /Not a whole zip archive/,
    ],
    ['a refusal', 503, /HTTP 503/],
    ['a missing table', withoutTrips, /The archive has no trips.txt/],
    ['an empty table', { ...edition(20), stop_times: '\n' }, /no usable rows/],
    ['half the usual trips', edition(20, 2), /much smaller than the last: 14 trips against 28/],
  ]) {
    it(fault, async (t) => {
      const world = await start(t);
      const { version } = world.timetable;
      world.files.busTimetable = file;
      await assert.rejects(world.importAt(NEXT_NIGHT), cause);
      assert.deepEqual([world.timetable.version, await minuteInService(world)], [version, 10]);
    });
  }
});

it('a source that keeps failing loses nothing, and does not hold the others back', async (t) => {
  const register = (name) =>
    naptanFile([{ ATCOCode: STOPS.A.id, CommonName: name, lat: STOPS.A.lat, lon: STOPS.A.lon }]);
  const world = await start(t, { stops: register('Old Market') });
  const state = async () => [
    await minuteInService(world),
    (await world.timetable.stop(STOPS.A.id)).name,
  ];

  Object.assign(world.files, { busTimetable: 500, stops: register('New Market') });
  for (const date of [16, 17, 18]) await world.importAt(`2027-01-${date}T04:15`);
  assert.deepEqual(await state(), [10, 'New Market']);
  const { lastSuccess, error } = world.timetable.sources.busTimetable;
  assert.deepEqual(
    [lastSuccess, error],
    [parseInstant(`${FRIDAY}T04:15`), 'busTimetable answered HTTP 500'],
  );

  Object.assign(world.files, {
    busTimetable: edition(20),
    stops: '<html>Down for maintenance</html>',
  });
  await world.importAt('2027-01-19T04:15');
  assert.deepEqual(await state(), [20, 'New Market']);
});

it('an import killed at any step leaves one whole timetable, and the next clears up', async (t) => {
  const world = await start(t);
  let inService = 10;
  let step = 0;
  for (let finished = false; !finished; step++) {
    // Long enough for the killed run's lease to lapse.
    await world.clock.sleep(HOUR);
    world.files.busTimetable = edition(11 + step);
    let calls = 0;
    let switched = false;
    ({ finished } = await importUntil(world, (method, path) => {
      if (calls++ === step) return true;
      switched ||= method === 'update' && path === 'timetable/current';
      return false;
    }));
    if (switched) inService = 11 + step;
    assert.equal(await minuteInService(world), inService, `killed at step ${step}`);
  }
  assert.ok(step > 15);
  assert.equal(await storedVersions(world), 2);
});

it('of two imports at once, one runs', async (t) => {
  const world = await start(t);
  world.files.busTimetable = edition(20);
  const first = await importUntil(world, (method) => method === 'setMany');
  assert.equal(await world.importAt(`${FRIDAY}T04:16`), null);
  first.thaw();
  await first.result;
  assert.equal(await minuteInService(world), 20);
});

it('an import that stalls past its lease cannot undo the one that overtook it', async (t) => {
  for (const [moment, refusal] of [
    [(method) => method === 'listIds', /lacks its part/],
    [
      (method, path) => method === 'update' && path === 'timetable/current',
      /Another import finished first/,
    ],
    [(method) => method === 'delete'],
  ]) {
    const world = await start(t);
    world.files.busTimetable = edition(20);
    const stalled = await importUntil(world, moment);
    world.files.busTimetable = edition(30);
    await world.importAt(NEXT_NIGHT);
    stalled.thaw();
    await (refusal ? assert.rejects(stalled.result, refusal) : stalled.result);
    assert.equal(await minuteInService(world), 30);
  }
});

it('boards read during a switch are wholly old or wholly new', async (t) => {
  const world = await start(t);
  const unaware = await createTimetables(world).current();
  world.files.busTimetable = edition(20);

  const seen = [];
  const store = watched(world.store, async () => seen.push(await minuteInService(world)));
  await importTimetable({ ...world, store });
  assert.match(seen.join(' '), /^(10 )+20( 20)*$/);

  const from = parseInstant(`${FRIDAY}T10:00`);
  const [call] = await unaware.callsAt(STOPS.A.id, from, from + HOUR);
  assert.equal(clockTime((await unaware.trip(call.tripId)).stopTimes[0].schedDep), '10:10');
});

it('a reader outlasts the store being briefly away', async (t) => {
  const world = await start(t);
  let away = false;
  const store = watched(world.store, () => assert.ok(!away, 'Firestore is away'));
  const timetables = createTimetables({ ...world, store });
  await (await timetables.current()).stop(STOPS.A.id);

  away = true;
  await world.clock.sleep(120);
  const timetable = await timetables.current();
  assert.equal((await timetable.stop(STOPS.B.id)).name, 'B Street');
  await assert.rejects(timetable.network(), /Firestore is away/);
  away = false;
  assert.equal((await timetable.network()).trips.count, 4);
});
