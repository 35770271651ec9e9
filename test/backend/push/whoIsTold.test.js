import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gtfsZip } from '../../support/gtfs.js';
import { at, BUSES, situation, situationsXml, startAlertWorld } from '../alerts/support.js';

const works = (more) => situation('Works', { stops: 'B', ...more });

async function startSubscribed(t, situations, followers = { phone: 'B' }, options = undefined) {
  const world = await startAlertWorld(t, situations, options);
  for (const [token, stops] of Object.entries(followers)) await world.subscribe(token, stops);
  /** The tokens pushed to since it was last called. */
  const told = () =>
    world.pushes
      .splice(0)
      .map(({ token }) => token)
      .sort();
  return { ...world, told };
}

test('a warning is pushed once to each device that follows its stops, and opens that alert', async (t) => {
  const world = await startSubscribed(t, [], { many: 'ABC', other: 'F' });
  await world.publish([works({ stops: 'BC', lines: ['TEST 7'], text: 'Buses use\nMill Lane.' })]);
  await world.poll();
  const [{ id: alertId }] = (await world.alertsAt('B')).alerts;
  assert.deepEqual(
    world.pushes.map(({ id, ...push }) => push),
    [{ token: 'many', title: 'Works', body: '7 · Buses use Mill Lane.', data: { alertId } }],
  );
});

test('line, operator and area alerts are pushed along their stops, and information is not', async (t) => {
  const world = await startSubscribed(t, [], { a: 'A', d: 'D', f: 'F', scot: ['6090001'] });
  const toldOf = async (title, scope) => {
    await world.publish([situation(title, scope)]);
    return world.told();
  };
  assert.deepEqual(await toldOf('Line', { lines: ['TEST X1'] }), ['d']);
  assert.deepEqual(await toldOf('Operator', { operators: ['TEST'] }), ['a', 'd']);
  assert.deepEqual(await toldOf('Area', { places: ['027'] }), ['a', 'd', 'f']);
  assert.deepEqual(await toldOf('Slight', { stops: 'A', severity: 'slight' }), []);
});

test('an alert is pushed when it starts, and once however many periods it has', async (t) => {
  const periods = [11, 12, 31].map((day) => [at('09:00', day), at('10:00', day)]);
  const world = await startSubscribed(t, [works({ periods })]);
  await world.poll(at('08:59'));
  assert.deepEqual(world.told(), []);
  await world.poll(at('09:00'));
  assert.deepEqual(world.told(), ['phone']);

  await world.poll(at('12:00'));
  await world.subscribe('newcomer', 'B');
  await world.poll(at('09:00', 12));
  assert.deepEqual(world.told(), ['newcomer']);
  for (const day of [15, 20, 31]) await world.poll(at('09:30', day));
  assert.deepEqual(world.told(), []);
});

test('an edit is pushed only if it is worse than the device was told', async (t) => {
  const world = await startSubscribed(t, [works({ severity: 'slight' })]);
  const counts = [];
  for (const [edit, severity] of [
    'normal',
    'normal',
    'severe',
    'normal',
    'slight',
    'severe',
  ].entries()) {
    await world.publish([works({ severity, text: `Edit ${edit}` })]);
    counts.push(world.told().length);
  }
  assert.deepEqual(counts, [1, 0, 1, 0, 0, 0]);
});

test('an edit that adds a stop tells only those who did not know, whatever they follow now', async (t) => {
  const world = await startSubscribed(t, [], { both: 'BC', mover: 'B', second: 'C' });
  await world.publish([works()]);
  assert.deepEqual(world.told(), ['both', 'mover']);
  await world.subscribe('mover', 'C');
  await world.publish([works({ stops: 'BC' })]);
  assert.deepEqual(world.told(), ['second']);
});

test('a repeat under another number is not pushed, even once the first has gone', async (t) => {
  const world = await startSubscribed(t);
  for (const ids of [[1], [1, 2], [2]]) await world.publish(ids.map((id) => works({ id })));
  assert.deepEqual(world.told(), ['phone']);
});

test("a feed's first reading causes no flood", async (t) => {
  let file = 503;
  const world = await startSubscribed(
    t,
    [],
    { phone: 'B' },
    { source: { busDisruptions: () => file } },
  );
  file = situationsXml([works({ severity: 'severe' })]);
  await world.poll();
  await world.poll();
  assert.equal(await world.stopsWithAlerts('B'), 'B');
  assert.deepEqual(world.told(), []);
});

test('a new subscriber or favourite hears nothing of what had begun, even if the feed blinks', async (t) => {
  const world = await startSubscribed(t, [], { old: 'F' });
  await world.publish([works()]);
  await world.clock.sleep(5);
  await world.subscribe('old', 'FB');
  await world.subscribe('new', 'B');
  for (const situations of [[works({ text: 'Edited' })], [], [works()]])
    await world.publish(situations);
  assert.deepEqual(world.told(), []);
});

test('old alerts under new numbers, or joined to new stops by an import, are no news', async (t) => {
  let trips = BUSES;
  const source = { busTimetable: () => gtfsZip(trips) };
  const line = (id) => situation('Diversion', { id, lines: ['TEST X1'] });
  const world = await startSubscribed(t, [line(1)], { a: 'A', b: 'B' }, { source });
  trips = [...BUSES, { line: 'X1', calls: 'A 10:00, B 10:04' }];
  world.setTime(at('04:15', 13));
  await world.jobs.importTimetable();
  await world.poll();
  assert.equal(await world.stopsWithAlerts('A'), 'A');
  await world.publish([line(2)]);
  assert.deepEqual(world.told(), []);
});

test('overlapping runs and a restart push once', async (t) => {
  const world = await startSubscribed(t);
  const others = await Promise.all([world.newInstance(), world.newInstance()]);
  world.feed.situations = [works()];
  await Promise.all([world, others[0], world].map(({ jobs }) => jobs.pollAlerts()));
  await others[1].jobs.pollAlerts();
  assert.deepEqual(world.told(), ['phone']);
});

test('a subscription lasts 90 days from its last renewal, and receipts go with their alert', async (t) => {
  const world = await startSubscribed(t, [], { abandoned: 'B', renewed: 'B' });
  await world.publish([works()]);
  assert.equal(world.told().length, 2);
  await world.publish([], '2027-03-01T08:00:00Z');
  await world.subscribe('renewed', 'B');
  await world.poll('2027-04-10T08:00:00Z');
  assert.deepEqual(await world.store.listIds('pushReceipts'), []);

  await world.publish(
    [works({ id: 2, periods: [['2027-04-12T07:00:00Z']] })],
    '2027-04-12T08:00:00Z',
  );
  assert.deepEqual(world.told(), ['renewed']);
  assert.equal((await world.store.listIds('subscriptions')).length, 1);
});
