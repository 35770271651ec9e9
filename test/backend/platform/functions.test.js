import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defineFunctions } from '../../../functions/src/defineFunctions.js';
import { gtfsZip } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';

test('each scheduled function runs its job, and an import that lost a source asks for a retry', async (t) => {
  const source = {
    busTimetable: () => gtfsZip([{ calls: 'A 09:00, B 09:04' }]),
    stops: () => 503,
    busRealtime: () => 503,
    busDisruptions: () => 503,
  };
  const world = await startWorld(t, { at: '2027-02-02T04:15Z', source });
  const { store, clock, feeds, log } = world;
  const functions = defineFunctions({ connect: () => ({ store, clock, feeds, log }) });

  await assert.rejects(functions.importTimetable.run({}), /stops answered HTTP 503/);
  for (const name of ['importPlaces', 'pollBuses', 'pollAlerts']) await functions[name].run({});
  assert.equal((await world.get('/search?q=a street')).body.results[0].name, 'A Street');
  assert.match(JSON.stringify(log.entries), /busRealtime.*busDisruptions/);
});
