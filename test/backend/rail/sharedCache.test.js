import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createMemoryStore } from '../../../dev/memoryStore.js';
import { createManualClock } from '../../../dev/replay/manualClock.js';
import { createSharedCache } from '../../../functions/src/live/onDemand/sharedCache.js';
import { DAY } from '../../../functions/src/time/london.js';
import { createRecordingLog } from '../../support/world.js';

function start() {
  const outside = {
    store: createMemoryStore(),
    clock: createManualClock(1_800_000_000),
    log: createRecordingLog(),
  };
  return { ...outside, instance: () => createSharedCache(outside) };
}
const asking = (refresh) => ({ key: 'board', seconds: 30, refresh });

it('a document carries its expiry, and is not used after it', async () => {
  const { instance, store, clock } = start();
  await instance().read(asking(() => 'trains'));
  const [{ data }] = await store.query('feedCache');
  assert.ok(data.expiresAt instanceof Date && data.expiresAt < (clock.now() + DAY) * 1000);

  await clock.sleep(DAY);
  assert.equal((await instance().read({ key: 'board', cachedOnly: true })).value, undefined);
  assert.equal(
    (await instance().read(asking(() => Promise.reject(new Error('No'))))).value,
    undefined,
  );
});

it('an answer too large for a document counts as a failure, and the last good one stays', async () => {
  const { instance, store, clock } = start();
  await instance().read(asking(() => 'trains'));
  await clock.sleep(30);
  const entry = await instance().read(asking(() => randomBytes(1_100_000)));
  assert.deepEqual([entry.value, entry.failedAt], ['trains', clock.now()]);
  assert.ok(store.usage.largestBytes < 1000);
});

it('an instance that follows another gives it a head start, and then takes no lock', async () => {
  const { instance, store, clock, log } = start();
  const followed = { ...store };
  const [leader, follower] = [instance(), createSharedCache({ store: followed, clock, log })];
  for (const cache of [leader, follower]) await cache.read(asking(() => 'trains'));
  followed.update = () => assert.fail('locked');

  await clock.sleep(30);
  assert.equal((await follower.read(asking(() => 'its own'))).value, 'trains');
  await leader.read(asking(() => 'newer trains'));
  await clock.sleep(3);
  assert.equal((await follower.read(asking(() => 'its own'))).value, 'newer trains');
});

it('a refresh whose instance has died is taken over', async () => {
  const { instance, store, clock, log } = start();
  const dying = { ...store, set: () => Promise.reject(new Error('Gone')) };
  await createSharedCache({ store: dying, clock, log }).read(asking(() => 'lost'));
  await clock.sleep(5);
  assert.equal((await instance().read(asking(() => 'trains'))).value, 'trains');
});

it('while the store is away, an instance keeps what it has and calls no feed', async () => {
  const { instance, store, clock } = start();
  const cache = instance();
  await cache.read(asking(() => 'trains'));
  await clock.sleep(30);
  store.update = () => Promise.reject(new Error('Unavailable'));
  const entry = await cache.read(asking(() => 'newer trains'));
  assert.deepEqual([entry.value, entry.failedAt], ['trains', clock.now()]);
});

it('many cold keys are all refreshed, though together they take longer than one may', async () => {
  const cache = start().instance();
  const keys = [...'abcdefghijkl'];
  const refresh = async ({ deadline }) => setTimeout(200, deadline > performance.now());
  const entries = await Promise.all(keys.map((key) => cache.read({ ...asking(refresh), key })));
  assert.ok(entries.every(({ value, failedAt }) => value && !failedAt));
});

it('keys behind a refresh that hangs give up with it, and leave no failure for others', async () => {
  const { instance, clock } = start();
  const cache = instance();
  const queued = { ...asking(() => 'trains'), key: 'queued' };
  const [, entry] = await Promise.all([
    cache.read(asking(() => new Promise(() => {}))),
    cache.read(queued),
  ]);
  assert.deepEqual([entry.value, entry.failedAt], [undefined, clock.now()]);
  assert.equal((await cache.read(queued)).value, 'trains');
});
