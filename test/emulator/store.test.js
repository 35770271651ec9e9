// The same expectations hold of Firestore and of its stand-in, so that replay can use either.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createMemoryStore } from '../../dev/memoryStore.js';
import { openEmulatorStore } from '../../dev/replay/emulatorStore.js';
import { createManualClock } from '../../dev/replay/manualClock.js';
import { withLease } from '../../functions/src/store/lease.js';
import { readParts, writeParts } from '../../functions/src/store/packs.js';

for (const [name, open] of Object.entries({
  Firestore: openEmulatorStore,
  memory: createMemoryStore,
})) {
  test(`the ${name} store`, async (t) => {
    const store = open();
    const clock = createManualClock(1_800_000_000);
    t.after(() => store.close?.());

    await t.test('holds bytes larger than a document and than a commit', async () => {
      const bytes = randomBytes(5_500_000);
      assert.equal(await writeParts(store, 'packs/big', bytes), 6);
      assert.ok(bytes.equals(await readParts(store, 'packs/big', 6)));
      await store.delete(['packs/big-3']);
      await assert.rejects(readParts(store, 'packs/big', 6), /missing/);
    });

    await t.test('pages through a query in the order of ids', async () => {
      await store.setMany(
        ['c', 'a', 'd', 'b'].map((id) => [`riders/${id}`, { stops: [id === 'b' ? 2 : 1] }]),
      );
      const page = async (after) =>
        (
          await store.query('riders', {
            where: ['stops', 'array-contains-any', [1]],
            limit: 2,
            after,
          })
        ).map(({ id }) => id);
      assert.deepEqual([await page(), await page('c')], [['a', 'c'], ['d']]);
    });

    await t.test('gives a lease to one run, until it ends or lapses', async () => {
      const attempt = (work = () => 'ran') => withLease({ store, clock }, 'job', 60, work);
      assert.equal(await attempt(() => attempt()), undefined);
      assert.equal(await attempt(), 'ran');
      assert.equal(await attempt(() => clock.sleep(60).then(() => attempt())), 'ran');
    });
  });
}
