import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { openEmulatorStore } from '../../dev/replay/emulatorStore.js';
import { createSampleTown } from '../../dev/sampleTown/createSampleTown.js';
import { railStations } from '../../dev/sampleTown/layout/railLines.js';
import { parseInstant } from '../../functions/src/time/london.js';
import { startWorld } from '../support/world.js';

const projectFile = (name) => readFileSync(new URL(`../../${name}`, import.meta.url), 'utf8');
const { fieldOverrides } = JSON.parse(projectFile('firestore.indexes.json'));
const COLLECTIONS = [...new Set(fieldOverrides.map(({ collectionGroup }) => collectionGroup))];

/** Notes the paths that a store is asked to write, and the fields that it is asked to query. */
function watched(store, { paths, queries }) {
  const noting =
    (method, note) =>
    (...args) => {
      note(...args);
      return store[method](...args);
    };
  return {
    ...store,
    set: noting('set', (path) => paths.add(path)),
    update: noting('update', (path) => paths.add(path)),
    setMany: noting('setMany', (entries) => entries.forEach(([path]) => paths.add(path))),
    query: noting(
      'query',
      (collection, { where } = {}) => where && queries.add(`${collection}.${where[0]}`),
    ),
  };
}

test('Firestore, once the whole backend has run on it', async (t) => {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const seen = { paths: new Set(), queries: new Set() };
  const store = watched(openEmulatorStore(projectId), seen);
  const rules = projectFile('firestore.rules');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  t.after(() => environment.cleanup());
  // The client logs each refusal.
  setLogLevel('silent');

  const at = '2027-01-11T09:00:00Z';
  const world = await startWorld(t, {
    at,
    store,
    source: createSampleTown(parseInstant(at)).source,
  });
  await world.jobs.importTimetable();
  await world.jobs.importPlaces();
  await world.put('/alert-subscriptions', { token: 'phone', stopIds: [railStations[0].id] });
  await world.get(`/stops/${railStations[0].id}/departures`);
  await world.jobs.pollBusesForAMinute();
  await world.jobs.pollAlerts();
  const [subscriptionId] = await store.listIds('subscriptions');

  await t.test('lists every collection in its index file, and indexes each queried field', () => {
    assert.deepEqual(
      [...seen.paths].filter((path) => !COLLECTIONS.includes(path.split('/')[0])),
      [],
    );
    const indexed = fieldOverrides
      .filter(({ indexes }) => indexes.length > 0)
      .map((field) => `${field.collectionGroup}.${field.fieldPath}`);
    assert.deepEqual(
      [...seen.queries].filter((field) => !indexed.includes(field)),
      [],
    );
  });

  const clients = {
    'signed out': environment.unauthenticatedContext(),
    'with a made-up identity': environment.authenticatedContext(subscriptionId, {
      admin: true,
      adsRemoved: true,
    }),
  };
  for (const [who, client] of Object.entries(clients)) {
    const firestore = client.firestore();
    for (const name of [...COLLECTIONS, 'roles', `subscriptions/${subscriptionId}/purchases`]) {
      await t.test(`refuses a client ${who} all of ${name.split('/').at(-1)}`, async () => {
        const collection = firestore.collection(name);
        const written = [...seen.paths].find((path) => path.startsWith(`${name}/`));
        const document = firestore.doc(written ?? `${name}/${subscriptionId}`);
        const attempts = [
          document.get(),
          collection.get(),
          firestore.collectionGroup(collection.id).get(),
          collection.add({ role: 'admin' }),
          document.set({ adsRemoved: true }, { merge: true }),
          document.delete(),
        ];
        await Promise.all(attempts.map(assertFails));
      });
    }
  }
});
