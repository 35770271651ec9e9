import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STOPS } from '../../support/gtfs.js';
import { at, situation, startAlertWorld, titlesOf } from './support.js';

const atB = (title, more) => situation(title, { stops: 'B', ...more });
const windowsOf = ({ alerts }) => alerts.map(({ activeFrom, activeTo }) => [activeFrom, activeTo]);

test('the window is the current period, else the next within a week', async (t) => {
  const periods = [11, 12, 25].map((day) => [at('07:00', day), at('09:00', day)]);
  const world = await startAlertWorld(t, [atB('Works', { periods: periods.toReversed() })]);
  const windowsAt = async (time) => {
    await world.poll(time);
    return windowsOf(await world.alertsAt('B'));
  };
  assert.deepEqual(await windowsAt(at('08:59')), [periods[0]]);
  assert.deepEqual(await windowsAt(at('09:00')), [periods[1]]);
  assert.deepEqual(await windowsAt(at('06:59', 18)), []);
  assert.deepEqual(await windowsAt(at('07:00', 18)), [periods[2]]);
  assert.deepEqual(await windowsAt(at('09:00', 25)), []);
});

test('the publication window holds back a coming alert, but never one in force', async (t) => {
  const raw = { PublicationWindow: { StartTime: at('12:00'), EndTime: at('13:00') } };
  const world = await startAlertWorld(t, [
    atB('Now', { raw }),
    atB('Coming', { raw, periods: [[at('06:00', 13)]] }),
  ]);
  assert.deepEqual(titlesOf(await world.alertsAt('B')), ['Now']);
  await world.poll(at('14:00'));
  assert.deepEqual(titlesOf(await world.alertsAt('B')), ['Now', 'Coming']);
});

test('those in force come first, then the worst, then the nearest', async (t) => {
  const world = await startAlertWorld(t, [
    atB('Severe tomorrow', { severity: 'severe', periods: [[at('06:00', 12)]] }),
    atB('Slight', { severity: 'slight' }),
    situation('Far', { stops: 'E' }),
    atB('Near'),
    situation('Severe', { stops: 'E', severity: 'severe' }),
  ]);
  assert.deepEqual(titlesOf(await world.alertsNear(STOPS.A)), [
    'Severe',
    'Near',
    'Far',
    'Slight',
    'Severe tomorrow',
  ]);
});

test('an edit keeps the id, replaces the words and stops, and is dated', async (t) => {
  const world = await startAlertWorld(t, [atB('Works', { id: 1 })]);
  const [before] = (await world.alertsAt('B')).alerts;
  await world.poll(at('08:30'));
  assert.equal((await world.alertsAt('B')).alerts[0].updatedAt, at('06:00'));

  await world.publish([situation('Works moved', { id: 1, stops: 'C' })], at('08:40'));
  const [after] = (await world.alertsAt('C')).alerts;
  assert.deepEqual(
    [after.id, after.title, after.updatedAt],
    [before.id, 'Works moved', at('08:40')],
  );
  assert.equal(await world.stopsWithAlerts(), 'C');
});

test('an alert is withdrawn by leaving the file, by closing, or by a later version', async (t) => {
  const open = atB('Works', { raw: { Version: 1 } });
  const closed = { ...open, Version: 2, Progress: 'closed' };
  const world = await startAlertWorld(t);
  for (const withdrawal of [
    [],
    [closed],
    [closed, open],
    [{ ...closed, ValidityPeriod: undefined }],
  ]) {
    await world.publish([open]);
    const [{ id }] = (await world.alertsAt('B')).alerts;
    await world.publish(withdrawal);
    const { alerts, feed } = await world.alertsAt('B');
    assert.deepEqual([alerts, feed], [[], 'ok']);
    assert.equal((await world.get(`/alerts/${id}`)).status, 404);
  }
});

test('repeats that share their times or their place are one alert, which answers to each id', async (t) => {
  const evening = [at('16:00'), at('18:00')];
  const morning = [at('07:00'), at('10:00')];
  const world = await startAlertWorld(t, [atB('Works', { id: 9, periods: [morning] })]);
  const [{ id }] = (await world.alertsAt('B')).alerts;

  await world.publish([atB('works ', { id: 1, periods: [evening] }), ...world.feed.situations]);
  const byTime = (await world.alertsAt('B')).alerts;
  assert.deepEqual(
    byTime.map((alert) => [alert.id, alert.periods.length]),
    [[id, 2]],
  );

  await world.publish([atB('Works', { id: 9 }), situation('Works', { id: 1, stops: 'C' })]);
  const byPlace = (await world.alertsNear(STOPS.A)).alerts;
  assert.deepEqual(
    byPlace.map(({ stopIds }) => stopIds),
    [[STOPS.B.id, STOPS.C.id]],
  );
});

test('the same words at another stop and time are another alert', async (t) => {
  const later = [at('06:00', 12), at('18:00', 12)];
  const world = await startAlertWorld(t, [
    atB('Works', { id: 1 }),
    situation('Works', { id: 2, stops: 'C', periods: [later] }),
  ]);
  assert.deepEqual(windowsOf(await world.alertsAt('C')), [later]);
  assert.deepEqual(windowsOf(await world.alertsAt('B')), [[at('06:00'), undefined]]);
});

test('the detail has text, advice, safe links, the source and the stops', async (t) => {
  const text =
    '<p>See <a href="https://example.org/map">the map</a> &amp; <a href="javascript:x()">this</a>.</p><script>x()</script>';
  const world = await startAlertWorld(t, [
    atB('Works', { text, advice: 'Walk to C Street.', lines: ['TEST x1'] }),
  ]);
  const [{ id, routeIds }] = (await world.alertsAt('B')).alerts;
  assert.deepEqual(routeIds, [(await world.board('B')).departures[1].routeId]);
  assert.deepEqual((await world.read(`/alerts/${id}`)).alert, {
    id,
    severity: 'warning',
    title: 'Works',
    description: 'See the map & this.',
    advice: 'Walk to C Street.',
    links: [{ url: 'https://example.org/map', label: 'the map' }],
    routeIds,
    stopIds: [STOPS.B.id],
    stopNames: ['B Street'],
    lines: [{ name: 'X1', mode: 'bus' }],
    activeFrom: at('06:00'),
    periods: [{ from: at('06:00') }],
    source: 'Leicester City Council',
    updatedAt: at('06:00'),
    stops: [{ id: STOPS.B.id, name: 'B Street', mode: 'bus', lat: 52.63, lon: -1.12523 }],
  });
});

test('an alert opens as soon as it is published, on an instance that has just looked', async (t) => {
  const world = await startAlertWorld(t);
  await world.alertsAt('B');
  await world.subscribe('phone', 'B');
  await world.publish([atB('Works')], '2027-01-11T08:00:02Z');
  assert.equal((await world.read(`/alerts/${world.pushes[0].data.alertId}`)).alert.title, 'Works');
});

test('a bad question is refused with its cause', async (t) => {
  const world = await startAlertWorld(t);
  const tooMany = Array.from({ length: 51 }, (_, index) => `S${index}`);
  const refusals = [
    ['/alerts', 400, /^lat/],
    ['/alerts?lat=52&lon=', 400, /^lon/],
    ['/alerts?lat=52&lon=-1&radius=50001', 400, /^radius/],
    ['/alerts?stopIds=', 400, /^stopIds/],
    ['/alerts?stopIds=a/b', 400, /^stopIds/],
    [`/alerts?stopIds=${tooMany}`, 400, /50 stops/],
    ['/alerts?stopIds=A&lat=52&lon=-1', 400, /with stopIds/],
    ['/alerts?lat=48.85&lon=2.35', 422, /Outside coverage area/],
    ['/alerts/unknown', 404, /No such alert/],
  ];
  for (const [path, status, cause] of refusals) {
    const answer = await world.get(path);
    assert.equal(answer.status, status, path);
    assert.match(answer.body.error.message, cause);
  }
});
