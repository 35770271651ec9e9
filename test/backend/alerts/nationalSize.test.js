import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import * as fc from 'fast-check';
import { createAlerts } from '../../../functions/src/alerts/createAlerts.js';
import { STOPS } from '../../support/gtfs.js';
import { situation, startAlertWorld } from './support.js';

/** Each names 60 stops of its own, as the real file's do on average, at scattered positions. */
function manySituations(count) {
  const texts = fc.sample(fc.lorem({ maxCount: 200, size: 'max' }), {
    seed: 1,
    numRuns: count,
    unbiased: true,
  });
  const noise = fc.sample(fc.nat(99_999), { seed: 2, numRuns: count * 60 + 1, unbiased: true });
  const stopAt = (index) => ({
    id: `4500${noise[index]}${index % 97}`,
    name: `Road ${noise[index + 1].toString(36)}`,
    lat: 53 + noise[index] / 1e5,
    lon: -2 + noise[index + 1] / 1e5,
  });
  return texts.map((text, index) =>
    situation(`Works ${index}`, { text, stops: range(index * 60, (index + 1) * 60).map(stopAt) }),
  );
}

async function coldReads(world) {
  const before = world.store.usage.reads;
  const alerts = createAlerts(world);
  const answers = await Promise.all(
    range(200).map(() => alerts.forStop({ stop: STOPS.B, now: world.clock.now() })),
  );
  assert.equal(answers[0].alerts[0].title, 'Local');
  return world.store.usage.reads - before;
}

test('a national file costs a cold instance two reads, and a far larger one is split', async (t) => {
  const local = situation('Local', { stops: 'B' });
  const world = await startAlertWorld(t, [local, ...manySituations(500)]);
  assert.equal(await coldReads(world), 2);

  const { writes } = world.store.usage;
  await world.poll();
  assert.equal(
    world.store.usage.writes - writes,
    2,
    'an unchanged file writes only the lease and the status',
  );

  await world.publish([local, ...manySituations(1800)]);
  assert.equal(await coldReads(world), 3);
  assert.ok(world.store.usage.largestBytes < 2 ** 20);
});
