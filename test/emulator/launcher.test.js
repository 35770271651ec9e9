import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createFeedApp } from '../../dev/feedServer/createFeedApp.js';
import { listen } from '../../dev/feedServer/listen.js';
import { createSampleTown } from '../../dev/sampleTown/createSampleTown.js';
import { railStations } from '../../dev/sampleTown/layout/railLines.js';
import { homeStop, riderPlaces } from '../../dev/sampleTown/riderPlaces.js';
import { systemClock } from '../../functions/src/time/systemClock.js';
import { startLauncher } from '../support/launcher.js';
import { needsShared, sharedPath } from '../support/shared.js';

const BOARD = `/server/api/stops/${homeStop.id}/departures`;

const runningProcesses = () =>
  execFileSync('ps', ['-A', '-o', 'pid=,ppid=,stat=,comm='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((row) => row.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith('Z'))
    .map(([pid, parent, , name]) => ({ pid: Number(pid), parent: Number(parent), name }));

const descendantsOf = (pid, all = runningProcesses()) =>
  all
    .filter(({ parent }) => parent === pid)
    .flatMap((child) => [child, ...descendantsOf(child.pid, all)]);

async function liveRowsByTheRider(ask) {
  const { body: scene } = await ask('/dev/scene');
  const [{ lat, lon }] = scene.riderPlaces;
  const { body } = await ask(`/server/api/stops?lat=${lat}&lon=${lon}&radius=800`);
  return body.stops.flatMap((stop) => stop.departures).filter((row) => row.isRealtime);
}

test('the sample town, through the Functions emulator', async (t) => {
  const { ask, pid, interrupt } = await startLauncher(t, ['--at', '2027-03-10T10:00:00Z']);

  await t.test('a staged bus is on the board, 90 s away by the server’s clock', async () => {
    await ask('/dev/controls/holdClock', { held: true });
    const { body: staged } = await ask('/dev/controls/stageBus', { dueIn: 90 });
    const { body, headers } = await ask(BOARD);
    const row = body.departures.find(({ tripId }) => tripId === staged.result.tripId);
    assert.equal(body.feed, 'ok');
    assert.equal(Date.parse(row.expectedTime) - headers.get('X-Server-Time'), 90_000);
  });

  await t.test('search and the planner answer from functions of their own', async () => {
    const { body: found } = await ask('/server/finder/search?q=eastwell+parkway');
    const station = railStations.find(({ name }) => name === 'Eastwell Parkway');
    assert.equal(found.results[0].id, station.id);

    const [from, to] = [riderPlaces[0], station].map(({ lat, lon }) => ({ lat, lon }));
    const { body: plan } = await ask('/server/planner/plan', { from, to });
    assert.ok(plan.itineraries.some(({ legs }) => legs.some(({ tripId }) => tripId)));
  });

  await t.test('a refusal names its cause', async () => {
    const { status, body } = await ask('/server/api/stops?lat=north&lon=0&radius=100');
    assert.equal(status, 400);
    assert.match(body.error.message, /lat/);
  });

  await t.test('a failed server and a stopped feed show, until the town is reset', async () => {
    await ask('/dev/controls/stopFeeds', { feeds: ['busRealtime', 'busSiri'] });
    await ask('/dev/controls/wait', { seconds: 150 });
    assert.equal((await ask(BOARD)).body.feed, 'failed');
    await ask('/dev/controls/setServer', { state: 'failing' });
    assert.equal((await ask(BOARD)).status, 500);
    await ask('/dev/controls/reset', {});
    assert.equal((await ask(BOARD)).body.feed, 'ok');
  });

  await t.test('Ctrl-C stops everything', async () => {
    const started = descendantsOf(pid);
    assert.ok(started.some(({ name }) => name.includes('java')));
    const { exitCode, stdout } = await interrupt();
    assert.equal(exitCode, 0);
    assert.equal(stdout.match(/http:\/\//g).length, 1);

    const survivors = () =>
      runningProcesses().filter((running) => started.some(({ pid }) => pid === running.pid));
    for (let tries = 0; tries < 50 && survivors().length > 0; tries++) await setTimeout(200);
    assert.deepEqual(survivors(), []);
  });
});

test('--live reads the keyless feeds, with the region’s timetable', async (t) => {
  const { source } = createSampleTown(systemClock.now());
  const feedApp = createFeedApp({ source, clock: systemClock });
  const paths = [];
  const mirror = await listen((request, response) => {
    paths.push(request.url);
    feedApp(request, response);
  });
  t.after(mirror.close);

  const { ask } = await startLauncher(t, ['--live', 'east_midlands', '--mirror', mirror.origin]);
  assert.ok((await liveRowsByTheRider(ask)).length > 0);
  assert.ok(paths.includes('/timetable/download/gtfs-file/east_midlands/'));
  assert.deepEqual(
    paths.filter((path) => /api_key|LDBSVWS|Arrivals/.test(path)),
    [],
  );
});

test(
  '--recording stands the rider among its buses, on a map of their roads',
  needsShared,
  async (t) => {
    const at = '2022-12-03T15:40:00Z';
    const folder = sharedPath('recordings/west-yorkshire');
    const { ask } = await startLauncher(t, ['--recording', folder, '--at', at]);

    const { body: scene } = await ask('/dev/scene');
    assert.equal(Math.floor((scene.now - Date.parse(at) / 1000) / 60), 0);
    assert.ok((await liveRowsByTheRider(ask)).length >= 5);
    const { body: map } = await ask('/dev/map.geojson');
    assert.ok(map.features.filter(({ geometry }) => geometry.type === 'LineString').length > 500);
  },
);
