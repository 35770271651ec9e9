import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createMemoryStore } from '../../../dev/memoryStore.js';
import { createHistory } from '../../../functions/src/live/bus/prediction/history.js';
import { estimate, momentOf, observe } from '../../../functions/src/live/bus/prediction/tally.js';
import { DAY, HOUR, toIso } from '../../../functions/src/time/london.js';
import { EASTBOUND, bus, instant, startBuses } from '../../support/buses.js';
import { STOPS } from '../../support/gtfs.js';

/** Runs the job for some minutes from 09:00, and gives the seconds at which each feed was asked. */
async function requestTimes(t, minutes, answers = {}) {
  const asked = { busRealtime: [], busSiri: [] };
  const town = await startBuses(t, [EASTBOUND]);
  const source = Object.keys(asked).map((name) => [
    name,
    ({ now }) => {
      asked[name].push(now - instant('09:00'));
      town.serve(toIso(now), [bus(0)]);
      return answers[name] ?? town.served[name];
    },
  ]);
  const { jobs } = await town.newInstance({ source: Object.fromEntries(source) });
  for (let minute = 0; minute < minutes; minute++) {
    town.clock.set(instant('09:00') + 60 * minute);
    await jobs.pollBusesForAMinute();
  }
  return asked;
}

test('GTFS-RT is read four times a minute, and SIRI-VM twice, once a new instance has started up', async (t) => {
  assert.deepEqual(await requestTimes(t, 1), { busRealtime: [0, 15, 30, 45], busSiri: [15, 45] });
});

for (const [status, times] of [
  [403, [0, 30]],
  [429, [0, 30]],
  [503, [0, 15, 45]],
]) {
  test(`after HTTP ${status} GTFS-RT is asked less often, and SIRI-VM takes over`, async (t) => {
    const asked = await requestTimes(t, 1, { busRealtime: status });
    assert.deepEqual(asked, { busRealtime: times, busSiri: [0, 15, 30, 45] });
  });
}

test('a feed that stays down is still asked once a minute', async (t) => {
  const { busRealtime } = await requestTimes(t, 8, { busRealtime: 403 });
  assert.deepEqual(busRealtime.slice(-3), [330, 390, 450]);
});

test('Retry-After is obeyed', async (t) => {
  const busRealtime = (_request, response) => response.set('Retry-After', '90').sendStatus(429);
  assert.deepEqual((await requestTimes(t, 2, { busRealtime })).busRealtime, [0, 90]);
});

test('a warm board reads nothing until the next poll is due, and then only what changed', async (t) => {
  const town = await startBuses(t, [EASTBOUND]);
  const timetable = await town.timetables.current();
  const stop = await timetable.stop(STOPS.D.id);
  async function readsAt(time) {
    town.clock.set(instant(time));
    const before = town.store.usage.reads;
    await town.boards.departuresAt({ timetable, stop, now: instant(time) });
    return town.store.usage.reads - before;
  }
  await town.drive({ '09:01': 0.25 });
  await readsAt('09:01');
  assert.equal(await readsAt('09:01:14'), 0);
  await town.drive({ '09:01:15': 0.3 });
  assert.equal(await readsAt('09:01:15'), 2);
  await town.pollAt('09:01:30');
  assert.equal(await readsAt('09:01:30'), 1);
});

test('running times stay within a document however many there are, and old ones are forgotten', async () => {
  const store = createMemoryStore();
  const history = createHistory();
  const now = instant('09:00');
  function drive(stops, instants) {
    const stopIds = Array.from({ length: stops }, () => `${randomBytes(5).toString('hex')}00`);
    const run = {
      path: { stopIds, stopShards: stopIds.map(() => 0) },
      route: { operatorCode: 'TEST' },
    };
    for (let seq = 1; seq < stops; seq++) {
      const hop = history.roadOf(run).hopInto(seq);
      for (const at of instants) observe(hop, 200 + 100 * Math.random(), momentOf(at));
    }
    history.noteChange(run, 1);
    return run;
  }
  const savedEstimate = async (run, at) => {
    await history.save(store, now);
    const restored = createHistory();
    await restored.load(store);
    return estimate(restored.roadOf(run).hopInto(1), 60, momentOf(at));
  };

  assert.equal(await savedEstimate(drive(2, [now - 63 * DAY]), now), 60);
  drive(
    60_000,
    [140, 21, 16, 12, 1].map((hours) => now - hours * HOUR),
  );
  assert.ok((await savedEstimate(drive(2, [now]), now)) > 150);
  assert.ok(store.usage.largestBytes < 2 ** 20);
});
