import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { saveSubscription } from '../../../functions/src/push/subscriptions.js';
import { STOPS } from '../../support/gtfs.js';
import { situation, startAlertWorld } from '../alerts/support.js';

const works = situation('Works', { stops: 'B' });

/** `sender.outcome(token)` decides each message's result, and may throw. */
async function startSending(t, tokens, stopIds = [STOPS.B.id]) {
  const sender = { outcome: () => 'sent', secondsPerBatch: 0, attempts: [], delivered: [] };
  async function send(messages) {
    await world.clock.sleep(sender.secondsPerBatch);
    sender.attempts.push(...messages);
    const results = messages.map(({ token }) => sender.outcome(token));
    sender.delivered.push(
      ...messages.filter((_, index) => results[index] === 'sent').map(({ token }) => token),
    );
    return results;
  }
  const world = await startAlertWorld(t, [], { pushSender: { send } });
  const follow = (some, ids) =>
    Promise.all(
      some.map((token) =>
        saveSubscription(world.store, { token, stopIds: ids }, world.clock.now()),
      ),
    );
  async function pollTimes(count) {
    for (let run = 0; run < count; run++) await world.poll();
  }
  await follow(tokens, stopIds);
  return { ...world, sender, follow, pollTimes };
}

const crowd = (count, name = 'rider') => range(count).map((index) => `${name}${index}`);

test('a failed send alone is retried, under the same id, and a dead token is removed', async (t) => {
  const { sender, ...world } = await startSending(t, ['sent', 'failed', 'dead']);
  sender.outcome = (token) => token;
  await world.publish([works]);
  assert.equal((await world.store.listIds('subscriptions')).length, 2);
  sender.outcome = () => 'sent';
  await world.pollTimes(3);
  assert.deepEqual(sender.delivered, ['sent', 'failed']);
  assert.deepEqual(
    [sender.attempts.length, new Set(sender.attempts.map(({ id }) => id)).size],
    [4, 3],
  );
  assert.deepEqual(await world.store.listIds('pushQueue'), []);
});

test('retries slow down, and end after six hours', async (t) => {
  const { sender, ...world } = await startSending(t, ['phone']);
  sender.outcome = () => 'failed';
  await world.publish([works]);
  await world.pollTimes(20);
  assert.equal(sender.attempts.length, 5);
  await world.clock.sleep(6 * 3600);
  await world.poll();
  assert.deepEqual([sender.attempts.length, await world.store.listIds('pushQueue')], [5, []]);
});

for (const [change, make] of Object.entries({
  'the alert is withdrawn': (world) => world.feed.situations.pop(),
  'the rider switches off': (world) => world.subscribe('phone', ''),
  'the rider drops the stop': (world) => world.subscribe('phone', 'F'),
})) {
  test(`nothing is retried once ${change}`, async (t) => {
    const { sender, ...world } = await startSending(t, ['phone']);
    sender.outcome = () => 'failed';
    await world.publish([works]);
    await make(world);
    await world.pollTimes(2);
    assert.equal(sender.attempts.length, 1);
  });
}

test('after a gateway outage everyone is told once, and no token is logged', async (t) => {
  const riders = crowd(1200);
  const { sender, ...world } = await startSending(t, riders);
  sender.outcome = () => {
    throw new Error('Unreachable');
  };
  await world.publish([works]);
  assert.equal(sender.attempts.length, 500);
  assert.equal(await world.stopsWithAlerts('B'), 'B');
  sender.outcome = () => 'sent';
  await world.pollTimes(2);
  assert.deepEqual(sender.delivered.sort(), riders.sort());
  assert.doesNotMatch(JSON.stringify(world.log.entries), /rider/);
});

test('a fan-out too long for one run carries on, across more stops than one query takes', async (t) => {
  const stops = range(70).map((index) => ({ ...STOPS.B, id: `26901${index}` }));
  const riders = crowd(1000);
  const { sender, ...world } = await startSending(t, riders, [stops[0].id, stops[69].id]);
  sender.secondsPerBatch = 45;
  await world.publish([situation('Works', { stops })]);
  assert.equal(sender.delivered.length, 500);
  await world.pollTimes(3);
  assert.deepEqual(sender.delivered.sort(), riders.sort());
});

test('reads follow the subscribers affected, not all subscribers', async (t) => {
  const readsWith = async (others) => {
    const world = await startSending(t, crowd(10));
    await world.follow(crowd(others, 'other'), [STOPS.F.id]);
    const before = world.store.usage.reads;
    await world.publish([works]);
    await world.poll();
    assert.equal(world.sender.delivered.length, 10);
    return world.store.usage.reads - before;
  };
  assert.equal(await readsWith(2000), await readsWith(0));
});
