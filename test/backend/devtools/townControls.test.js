import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createDevClock } from '../../../dev/devClock.js';
import { generalControls } from '../../../dev/devServer/generalControls.js';
import { townControls } from '../../../dev/devServer/townControls.js';
import { createJobRunner } from '../../../dev/launcher/createJobRunner.js';
import { createSampleTown } from '../../../dev/sampleTown/createSampleTown.js';
import { homeStop } from '../../../dev/sampleTown/riderPlaces.js';
import { parseInstant } from '../../../functions/src/time/london.js';
import { startWorld } from '../../support/world.js';
import { createFaults } from '../../../dev/devServer/createFaults.js';

// Browser tests begin wherever the one before left the clock, so each control is tried repeatedly.
const ROUNDS = 3;

async function startControls(t) {
  const at = '2027-03-10T08:00:00Z';
  const folder = mkdtempSync(join(tmpdir(), 'clock-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const clock = createDevClock(join(folder, 'clock.json'), parseInstant(at));
  const town = createSampleTown(clock.now());
  const faults = createFaults(town.source);
  const backend = await startWorld(t, { at, clock, source: faults.source });
  const jobs = createJobRunner(backend);
  await jobs.pollAfter(0);

  const parts = { backend, clock, faults, jobs, town };
  const controls = { ...generalControls(parts), ...townControls(parts) };
  const read = async (path) => (await backend.get(path)).body;
  const board = () => read(`/stops/${homeStop.id}/departures`);
  return {
    clock,
    board,
    run: (name, input = {}) => controls[name].run(controls[name].input.parse(input)),
    rowOf: async (bus) => (await board()).departures.find(({ tripId }) => tripId === bus.tripId),
    journeyOf: (bus) => read(`/trips/${bus.tripId}`),
  };
}

test('the town’s controls', async (t) => {
  const { clock, board, run, rowOf, journeyOf } = await startControls(t);
  const repeatedly = (name, check) =>
    t.test(name, async () => {
      for (let round = 0; round < ROUNDS; round++) await check().finally(() => run('reset'));
    });

  await repeatedly(
    'a bus is due in 90 s, then in under a minute, passes and finishes',
    async () => {
      const bus = await run('stageBus');
      const secondsAway = async () => parseInstant((await rowOf(bus)).expectedTime) - clock.now();
      assert.equal(await secondsAway(), 90);
      await run('wait', { seconds: 40 });
      assert.ok((await secondsAway()) <= 60);
      await run('passStop', bus);
      assert.equal(await rowOf(bus), undefined);
      await run('finishTrip', bus);
      assert.equal((await journeyOf(bus)).trip.state, 'finished');
    },
  );

  await repeatedly('a bus reaches the stop before', async () => {
    const { tripId, seq } = await run('stageBus', { dueIn: 240 });
    await run('reachStop', { tripId, seq: seq - 1 });
    const { trip, vehicle } = await journeyOf({ tripId });
    assert.ok(Math.abs(vehicle.along - trip.stopTimes[seq - 1].along) < 10);
  });

  await repeatedly('a late bus loses its signal', async () => {
    const bus = await run('stageBus', { dueIn: 300, late: true });
    await run('loseSignal', bus);
    await run('wait', { seconds: 130 });
    assert.equal((await rowOf(bus)).note, 'signal_lost');
  });

  await repeatedly('a punctual bus that loses its signal is merely scheduled', async () => {
    const bus = await run('stageBus', { dueIn: 300 });
    await run('loseSignal', bus);
    await run('wait', { seconds: 130 });
    const { isRealtime, note } = await rowOf(bus);
    assert.deepEqual({ isRealtime, note }, { isRealtime: false, note: undefined });
  });

  await repeatedly('a bus is cancelled', async () => {
    const bus = await run('stageBus', { dueIn: 300 });
    await run('cancelBus', bus);
    assert.equal((await rowOf(bus)).status, 'cancelled');
  });

  await repeatedly('an alert is published, and gone after a reset', async () => {
    const titles = async () => (await board()).alerts.map(({ title }) => title);
    assert.deepEqual(await titles(), []);
    const { title } = await run('publishAlert');
    assert.deepEqual(await titles(), [title]);
  });
});
