import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { STOPS } from '../../support/gtfs.js';
import { startAlertWorld } from '../alerts/support.js';

const PATH = '/alert-subscriptions';
const good = { token: 'fcm:Ab_9-x', stopIds: [STOPS.B.id] };

test("a subscription is stored under its token's hash, and only that token changes it", async (t) => {
  const world = await startAlertWorld(t);
  const stored = () =>
    world.store.get(`subscriptions/${createHash('sha256').update(good.token).digest('hex')}`);
  const now = world.clock.now();
  const answer = await world.put(PATH, { ...good, stopIds: [' 2690000b', '2690000B'] });
  assert.deepEqual(answer, { status: 204, body: null });

  await world.subscribe(good.token.toLowerCase(), '');
  await world.subscribe((await world.store.listIds('subscriptions'))[0], '');
  assert.deepEqual(await stored(), {
    version: 1,
    token: good.token,
    topics: ['2690000B', 'area:269'],
    since: [now, now],
    expiresAt: now + 90 * 86_400,
  });
  assert.equal((await world.get(`${PATH}?token=${good.token}`)).status, 404);

  assert.equal((await world.subscribe(good.token, '')).status, 204);
  assert.equal(await stored(), null);
});

test('anything but a token and up to 50 stop ids is refused, and nothing is stored', async (t) => {
  const world = await startAlertWorld(t);
  const refusals = [
    [{ ...good, adsRemoved: true }, /nothing else/],
    [{ ...good, role: 'admin' }, /nothing else/],
    [[good], /must be JSON with token/],
    [undefined, /token/],
    ...[undefined, '', 'a b', 7, { a: 1 }, 'x'.repeat(4097)].map((token) => [
      { ...good, token },
      /^token/,
    ]),
    ...[undefined, 'A', [7], ['../leases/alerts'], [['A']]].map((stopIds) => [
      { ...good, stopIds },
      /^stopIds/,
    ]),
    [{ ...good, stopIds: Array.from({ length: 51 }, (_, index) => `S${index}`) }, /50 stops/],
  ];
  for (const [body, cause] of refusals) {
    const answer = await world.put(PATH, body);
    assert.equal(answer.status, 400, JSON.stringify(body));
    assert.match(answer.body.error.message, cause);
  }
  assert.equal((await world.put(PATH, { ...good, token: 'x'.repeat(20_000) })).status, 413);
  assert.deepEqual(await world.store.listIds('subscriptions'), []);
});

test('one address may subscribe 120 times a minute, and still read boards after that', async (t) => {
  const world = await startAlertWorld(t);
  const answers = await Promise.all(Array.from({ length: 125 }, () => world.put(PATH, good)));
  assert.equal(answers.filter(({ status }) => status === 429).length, 5);
  assert.equal((await world.board('B')).departures.length, 2);
});
