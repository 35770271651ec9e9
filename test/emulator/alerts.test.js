import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { openEmulatorStore } from '../../dev/replay/emulatorStore.js';
import { at, situation, startAlertWorld, titlesOf } from '../backend/alerts/support.js';

test('on Firestore, overlapping jobs push once to more than a page of riders, and retry', async (t) => {
  const delivered = [];
  let isFlaky = true;
  const outcomeOf = ({ token }) => {
    if (token === 'rider0') return 'dead';
    if (isFlaky && token.endsWith('7')) return 'failed';
    delivered.push(token);
    return 'sent';
  };
  const pushSender = { send: async (messages) => messages.map(outcomeOf) };
  const world = await startAlertWorld(t, [], { store: openEmulatorStore(), pushSender });
  await world.subscribe('phone', 'AB');
  const [{ data }] = await world.store.query('subscriptions');
  const riders = range(520).map((index) => `rider${index}`);
  await world.store.setMany(riders.map((token) => [`subscriptions/${token}`, { ...data, token }]));

  const other = await world.newInstance();
  world.feed.situations = [situation('Works', { lines: ['TEST 7'] })];
  await Promise.all([world.jobs.pollAlerts(), other.jobs.pollAlerts()]);
  isFlaky = false;
  await world.poll();
  await world.poll();

  assert.deepEqual(delivered.sort(), ['phone', ...riders.slice(1)].sort());
  assert.equal(await world.store.get('subscriptions/rider0'), null);
});

test('on Firestore, a new instance has the last good alerts through rubbish and an endless answer', async (t) => {
  const world = await startAlertWorld(t, [situation('Works', { stops: 'B' })], {
    store: openEmulatorStore(),
  });
  const endless = (_request, response) => {
    const more = () => response.write(Buffer.alloc(1e6));
    response.on('drain', more);
    more();
  };
  for (const [time, fault] of [
    ['08:11', '<html>Sorry</html>'],
    ['08:12', endless],
  ]) {
    world.feed.fault = fault;
    await world.poll(at(time));
    const { body } = await (await world.newInstance()).get('/alerts?lat=52.63&lon=-1.14');
    assert.deepEqual([titlesOf(body), body.feed], [['Works'], 'failed']);
  }
});
