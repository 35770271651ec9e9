import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import pLimit from 'p-limit';
import { openEmulatorStore } from '../../dev/replay/emulatorStore.js';
import { row, startRailway, STATIONS, TEN_O_CLOCK } from '../backend/rail/railway.js';

it('a thousand riders at one station, on four instances, cause one refresh a period', async (t) => {
  const project = `demo-${randomUUID().slice(0, 18)}`;
  const railway = await startRailway(t, {
    store: openEmulatorStore(project),
    rows: [row(TEN_O_CLOCK)],
  });
  const instances = [railway];
  while (instances.length < 4) {
    const store = openEmulatorStore(project);
    t.after(store.close);
    instances.push(await railway.newInstance({ store }));
  }
  const riders = Array.from({ length: 1000 }, (_, rider) => instances[rider % instances.length]);

  // The second time is past the head start too, so that all four compete again.
  for (const [period, time] of ['10:05:00', '10:05:35'].entries()) {
    railway.setTime(time);
    const answers = await pLimit(40).map(riders, ({ get }) =>
      get(`/stops/${STATIONS.B.id}/departures`),
    );
    assert.ok(answers.every(({ body }) => body.departures.length === 2));
    assert.ok(answers.slice(-100).every(({ body }) => body.departures[0].isRealtime));
    // One for trains and one for buses.
    assert.equal(railway.darwin.calls.length, 2 * (period + 1));
  }
});
