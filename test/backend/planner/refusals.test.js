import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pointAt } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';
import { startPlanner } from './planning.js';

const TRIPS = [{ calls: 'A 09:00, F 09:20' }, { calls: 'A 10:00, F 10:20' }];
const ENDS = { from: pointAt(0), to: pointAt(5) };

test('a request that cannot be planned is refused, with its cause', async (t) => {
  const town = await startPlanner(t, TRIPS);
  const cases = [
    [{ to: pointAt(0.099) }, 'already_there', "You're already there"],
    [{ to: { lat: 54.6, lon: -5.93 } }, 'outside_coverage', 'Outside coverage area'],
    [{ from: { lat: 48.86, lon: 2.35 } }, 'outside_coverage', 'Outside coverage area'],
    [{ from: undefined }, 'bad_request', 'from: must be a place, with lat and lon'],
    [{ to: { lat: '52.6', lon: -1 } }, 'bad_request', 'to.lat: must be a number from -90 to 90'],
    [{ to: { lat: 52.6, lon: null } }, 'bad_request', 'to.lon: must be a number from -180 to 180'],
    [
      { to: { ...ENDS.to, name: 'x'.repeat(201) } },
      'bad_request',
      'to.name: may have 200 characters at most',
    ],
    [{ departAt: 'soon' }, 'bad_request', 'departAt: must be an ISO 8601 date and time'],
    [{ departAt: '2027-06-10' }, 'bad_request', 'departAt: must be an ISO 8601 date and time'],
    [
      { departAt: '2027-06-31T09:00' },
      'bad_request',
      'departAt: must be an ISO 8601 date and time',
    ],
    [{ arriveBy: 1812528000 }, 'bad_request', 'arriveBy: must be an ISO 8601 date and time'],
    [
      { departAt: '2027-06-15T23:00:00Z' },
      'bad_request',
      'departAt: must be today or within the next 6 days',
    ],
    [{ arriveBy: '2027-06-07T12:00' }, 'bad_request', 'arriveBy: is in the past'],
    [
      { departAt: '2027-06-09T09:00', arriveBy: '2027-06-09T10:00' },
      'bad_request',
      'Give departAt or arriveBy, not both',
    ],
    [{ arriveAt: '2027-06-09T10:00' }, 'bad_request', 'Unrecognized key: "arriveAt"'],
  ];
  for (const [change, code, message] of cases) {
    assert.deepEqual(await town.post('/plan', { ...ENDS, ...change }), {
      status: code === 'bad_request' ? 400 : 422,
      body: { error: { code, message } },
    });
  }
  assert.equal((await town.post('/plan')).status, 400);
  assert.deepEqual(await town.outlines(ENDS.from, pointAt(0.101)), ['walk']);
});

test('every spelling of one time gives the same plan', async (t) => {
  const town = await startPlanner(t, TRIPS);
  const spellings = [
    '2027-06-09T08:30:00.000Z',
    '2027-06-09T09:30+01:00',
    ' 2027-06-09 09:30 ',
    '2027-06-09t08:30z',
  ];
  for (const departAt of spellings) {
    assert.deepEqual(await town.outlines('A', 'F', { departAt, arriveBy: null }), [
      '7 A 10:00 F 10:20',
    ]);
  }
});

test('before the first import the planner says that it is not ready', async (t) => {
  const world = await startWorld(t, { at: '2027-06-09T09:00' });
  const { status, body } = await world.post('/plan', ENDS);
  assert.deepEqual([status, body.error.code], [503, 'not_ready']);
});
