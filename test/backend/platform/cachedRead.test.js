import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createManualClock } from '../../../dev/replay/manualClock.js';
import { cachedRead } from '../../../functions/src/store/cachedRead.js';

test('a cached read loads when due, and keeps its value while the store is away', async () => {
  const clock = createManualClock(1_800_000_000);
  const loads = [() => 'first', () => Promise.reject(new Error('away')), () => 'second'];
  const read = cachedRead({ clock, seconds: 10, load: () => loads.shift()() });
  assert.deepEqual(await Promise.all([read(), read()]), ['first', 'first']);
  await clock.sleep(10);
  assert.deepEqual([await read(), await read()], ['first', 'second']);
});

test('a store that hangs holds no caller up, and its late answer is kept', async () => {
  const clock = createManualClock(1_800_000_000);
  let answer;
  const loads = ['first', new Promise((resolve) => (answer = resolve))];
  const read = cachedRead({ clock, seconds: 10, load: () => loads.shift() });
  await read();
  await clock.sleep(10);
  const [meanwhile] = await Promise.all([read(), setTimeout(2100)]);
  assert.deepEqual([meanwhile, await read()], ['first', 'first']);
  answer('second');
  await setTimeout();
  assert.equal(await read(), 'second');
});
