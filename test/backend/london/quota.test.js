import assert from 'node:assert/strict';
import { it } from 'node:test';
import * as fc from 'fast-check';
import { createMemoryStore } from '../../../dev/memoryStore.js';
import { createManualClock } from '../../../dev/replay/manualClock.js';
import { TFL_LIMITS } from '../../../functions/src/live/london/tflClient.js';
import { createQuota } from '../../../functions/src/live/onDemand/quota.js';

const START = 1_800_000_000;

function startQuotas(count) {
  const outside = { store: createMemoryStore(), clock: createManualClock(START) };
  return {
    ...outside,
    quotas: Array.from({ length: count }, () => createQuota(outside, TFL_LIMITS)),
  };
}

async function granted(quota, wanted, isMinor = false) {
  const answers = await Promise.all(Array.from({ length: wanted }, () => quota.take({ isMinor })));
  return answers.filter(Boolean).length;
}

it("no 60 seconds pass TfL's limit, however instances ask", async () => {
  const burst = fc.record({ wait: fc.nat(20), instance: fc.nat(3), calls: fc.nat(200) });
  const property = fc.asyncProperty(
    fc.array(burst, { minLength: 12, maxLength: 20 }),
    async (bursts) => {
      const { clock, quotas } = startQuotas(4);
      const made = [];
      for (const { wait, instance, calls } of bursts) {
        await clock.sleep(wait);
        made.push(...Array(await granted(quotas[instance], calls)).fill(clock.now()));
        assert.ok(made.filter((at) => at >= clock.now() - 60).length <= 450);
      }
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 15 });
});

it('buses cannot use up the calls that the Tube needs', async () => {
  const { quotas, clock } = startQuotas(2);
  assert.deepEqual([await granted(quotas[0], 200, true), await granted(quotas[1], 200)], [60, 30]);
  await clock.sleep(15);
  assert.equal(await granted(quotas[0], 1, true), 1);
});

it('each refusal in a row doubles the pause, up to 5 minutes', async () => {
  const { quotas, clock } = startQuotas(2);
  const pauses = [];
  for (let refusal = 0; refusal < 6; refusal++) {
    const refusedAt = clock.now();
    await Promise.all(quotas.map((quota) => quota.backOff()));
    while ((await granted(quotas[1], 1)) === 0) await clock.sleep(10);
    pauses.push(clock.now() - refusedAt);
  }
  assert.deepEqual(pauses, [30, 60, 120, 240, 300, 300]);
});
