import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pointAt, STOPS } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';
import {
  at,
  incidentsXml,
  railZip,
  situation,
  situationsXml,
  startAlertWorld,
  station,
  titlesOf,
} from './support.js';

const works = situation('Works', { stops: 'B' });
const withRail = { railTimetable: railZip, railIncidents: () => incidentsXml([]) };
const statesOf = ({ feed, coverage }) => [
  feed,
  ...coverage.map((row) => `${row.mode} ${row.feed}`),
];

test('an all-clear names the time of the check', async (t) => {
  const world = await startAlertWorld(t, [works]);
  await world.poll(at('08:07'));
  assert.deepEqual(await world.alertsAt('X'), {
    alerts: [],
    feed: 'ok',
    checkedAt: at('08:07'),
    coverage: [{ mode: 'bus', feed: 'ok', checkedAt: at('08:07') }],
  });
});

test('an area is covered for 30 days after the feed last carried it', async (t) => {
  const world = await startAlertWorld(t);
  assert.equal((await world.board('A')).alertFeed, 'none');
  await world.publish([works], at('09:00'));
  await world.publish([], '2027-02-10T08:59:00Z');
  assert.equal((await world.alertsAt('A')).feed, 'ok');
  assert.equal((await world.alertsAt('6090001')).feed, 'none');
  assert.equal((await world.alertsAt('940GZZMAAAA')).feed, 'none');
  await world.poll();
  assert.equal((await world.alertsAt('A')).feed, 'none');
});

test('the bus feed has failed everywhere but at railway stations until it is first read', async (t) => {
  const world = await startAlertWorld(t, [], {
    source: { ...withRail, busDisruptions: () => 503 },
  });
  assert.equal((await world.board('A')).alertFeed, 'failed');
  assert.equal((await world.alertsNear(pointAt(-50, 50))).feed, 'failed');
  assert.equal((await world.alertsAt(station('A'))).feed, 'ok');
  assert.deepEqual(statesOf(await world.alertsNear(STOPS.A)), ['failed', 'bus failed', 'rail ok']);
});

test('ten minutes without a reading is a failure, even if the job itself has stopped', async (t) => {
  const world = await startAlertWorld(t, [works]);
  world.setTime(at('08:10'));
  assert.equal((await world.alertsAt('B')).feed, 'ok');
  world.setTime(at('08:11'));
  const answer = await world.alertsAt('B');
  assert.deepEqual(
    [answer.feed, answer.checkedAt, titlesOf(answer)],
    ['failed', at('08:00'), ['Works']],
  );
});

test('a covered railway is no all-clear for buses', async (t) => {
  const world = await startAlertWorld(t, [], {
    source: { ...withRail, busDisruptions: undefined },
  });
  assert.deepEqual(statesOf(await world.alertsNear(STOPS.A)), ['none', 'bus none', 'rail ok']);
  assert.deepEqual(statesOf(await world.alertsNear(pointAt(20))), ['ok', 'rail ok']);
});

test('covered buses are no all-clear for trains', async (t) => {
  const world = await startAlertWorld(t, [works], { source: { railTimetable: railZip } });
  assert.deepEqual(statesOf(await world.alertsNear(STOPS.A)), ['ok', 'bus ok', 'rail none']);
  assert.equal((await world.board(station('A'))).alertFeed, 'none');
});

test('favourites of which only some are covered say so', async (t) => {
  const world = await startAlertWorld(t, [works]);
  const { coverage } = await world.alertsAt('A', '6090001');
  assert.deepEqual(coverage, [
    { mode: 'bus', feed: 'none', partial: true, checkedAt: at('08:00') },
  ]);
});

test("before any import, alerts are placed by the feed's own positions", async (t) => {
  const source = { busDisruptions: () => situationsXml([works]) };
  const world = await startWorld(t, { at: at('08:00'), source });
  await world.jobs.pollAlerts();
  const { body } = await world.get(`/alerts?lat=${STOPS.A.lat}&lon=${STOPS.A.lon}`);
  assert.deepEqual([titlesOf(body), body.feed], [['Works'], 'ok']);
});
