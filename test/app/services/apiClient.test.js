import * as fc from 'fast-check';
import { createStore } from 'zustand';
import { createApiClient } from '../../../src/services/apiClient';
import { paramsToSend } from '../../../src/services/coarsePositions';
import { createServerClock } from '../../../src/services/serverClock';
import { createFixtureServer, refusal, reply, SERVER_ERROR } from '../support/fixtureServer';

function connect(answers) {
  const server = createFixtureServer(answers);
  global.XMLHttpRequest = server.Request;
  const connection = createStore(() => ({ isOffline: false }));
  const api = createApiClient({
    serverUrl: 'http://localhost/',
    serverClock: createServerClock(Date),
    connection,
  });
  return { server, api, connection };
}

test('no position leaves with more than 3 decimals, and a box only ever grows', () => {
  const degrees = fc.double({ min: -9, max: 61, noNaN: true });
  fc.assert(
    fc.property(degrees, degrees, (lat, lon) => {
      const sent = paramsToSend({ lat, lon, near: { lat, lon }, bbox: [lon, lat, lon, lat] });
      for (const number of Object.values(sent).join().split(','))
        expect(number).toMatch(/^-?\d+(\.\d{1,3})?$/);
      const [west, , , north] = sent.bbox.split(',').map(Number);
      expect(west).toBeLessThan(lon + 1e-9);
      expect(north).toBeGreaterThan(lat - 1e-9);
    }),
    { seed: 1 },
  );
});

test("a plan goes to the planner with the rider's end rounded and a stop's end exact", async () => {
  const { api, server } = connect();
  const to = { lat: 53.79581, lon: -1.54764, stopId: '910GLEEDS' };
  await api.post('/plan', { from: { lat: 53.81234, lon: -1.56789 }, to });
  expect(server.callsTo('/plan')).toMatchObject([
    { functionName: 'planner', body: { from: { lat: 53.812, lon: -1.568 }, to } },
  ]);
});

test.each([
  ['a server error', SERVER_ERROR, { kind: 'failed' }],
  ['a rate limit', refusal(429, 'rate_limited'), { kind: 'failed' }],
  ["a 404 that is not the API's", reply(404, '<html>'), { kind: 'failed', code: undefined }],
  [
    'a refusal',
    refusal(422, 'outside_coverage', 'Outside coverage area'),
    { kind: 'refused', message: 'Outside coverage area' },
  ],
  ['a Wi-Fi sign-in page', reply(200, '<html>'), { kind: 'offline' }],
])('%s is told apart', async (_case, answer, error) => {
  const { api, connection } = connect({ '/stops': answer });
  await expect(api.get('/stops')).rejects.toMatchObject(error);
  expect(connection.getState().isOffline).toBe(error.kind === 'offline');
});

test('a slow answer does not move a clock that is right', () => {
  let deviceTime = 1_000_000;
  const clock = createServerClock({ now: () => deviceTime });
  clock.startTiming()(5_000_000);

  const correct = clock.startTiming();
  deviceTime += 8000;
  correct(5_000_100);
  expect(clock.now()).toBe(5_008_000);
});
