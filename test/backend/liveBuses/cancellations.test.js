import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EASTBOUND, LATER, cancelled, clockOf, instant, startBuses } from '../../support/buses.js';

const start = (t, trips = [EASTBOUND, LATER]) =>
  startBuses(t, trips, { feeds: ['busSiri', 'busCancellations'] });

async function cancelledStops(town) {
  const rows = await Promise.all([...'ABCD'].map(town.row));
  return [...'ABCD'].filter((_, index) => rows[index]?.status === 'cancelled').join('');
}

test('a cancelled journey is struck through, and names the next of its line', async (t) => {
  const town = await start(t);
  await town.cancel('08:50', cancelled());
  const [first, second] = await town.rows('B');
  assert.deepEqual(
    [first.status, clockOf(first.nextOfLine), second.status],
    ['cancelled', '09:14', 'on_time'],
  );
  assert.equal((await town.follow(first.tripId)).trip.state, 'cancelled');
});

test('cancellations work with no position feed', async (t) => {
  const town = await startBuses(t, [EASTBOUND], { feeds: ['busCancellations'] });
  await town.cancel('08:50', cancelled());
  assert.equal(await cancelledStops(town), 'ABCD');
});

for (const [name, situation, stops] of [
  [
    'every call is marked',
    { calls: 'A notStopping, B notStopping, C notStopping, D notStopping, E notStopping' },
    'ABCD',
  ],
  ['only the first stop is named', { calls: 'A' }, 'ABCD'],
  ['only its two ends are marked', { calls: 'A notStopping, -, -, -, E notStopping' }, 'ABCD'],
  [
    'it ends early',
    { condition: 'altered', calls: 'A stop, B stop, C stop, D notStopping, E notStopping' },
    'D',
  ],
  [
    'it starts further on',
    { condition: 'altered', calls: 'A notStopping, B notStopping, C, D, E' },
    'AB',
  ],
  ['a part is called cancelled', { calls: 'A stop, B notStopping, C stop, D stop, E stop' }, 'B'],
  ['only the missed calls are listed', { calls: '-, -, C notStopping, D notStopping' }, 'CD'],
  ['it is closed', { progress: 'closed' }, ''],
  ['service is normal again', { condition: 'normalService' }, ''],
  ['it is altered but misses no stop', { condition: 'altered' }, ''],
  ["it is another operator's", { operator: 'RIVL' }, ''],
  ["it is tomorrow's", { leaves: '2027-01-16T09:00' }, ''],
  ['it is the other direction', { calls: 'E, D, C, B, A' }, ''],
]) {
  test(`cancels ${stops || 'nothing'} when ${name}`, async (t) => {
    const town = await start(t);
    await town.cancel('08:50', cancelled(situation));
    assert.equal(await cancelledStops(town), stops);
  });
}

test('of a stop visited twice, only the cancelled visit is struck through', async (t) => {
  const town = await start(t, [{ calls: 'A 09:00, B 09:04, L 09:08, B 09:12, C 09:16' }]);
  await town.cancel('08:50', cancelled({ calls: 'A, B, L, B notStopping, C notStopping' }));
  assert.deepEqual(
    (await town.rows('B')).map((row) => row.status),
    ['on_time', 'cancelled'],
  );
});

test('a partly cancelled bus is live where it still calls', async (t) => {
  const town = await start(t);
  await town.cancel('08:50', cancelled({ calls: 'A, B, C, D notStopping, E notStopping' }));
  await town.drive({ '09:01': 0.25, '09:02': 0.5 });
  const [atB, atD] = [await town.row('B'), await town.row('D')];
  assert.deepEqual([atB.isRealtime, atD.status, atD.expectedTime], [true, 'cancelled', undefined]);
});

test('a failed feed never undoes a cancellation', async (t) => {
  const town = await start(t);
  await town.cancel('08:30', cancelled());
  for (const [time, answer] of [
    ['08:40', 503],
    ['08:45', '<html/>'],
    ['08:50', '<Siri><ErrorCondition/></Siri>'],
  ]) {
    town.served.busCancellations = answer;
    await town.pollAt(time);
    assert.equal(await cancelledStops(town), 'ABCD');
  }
});

test('a cancellation ends when it is withdrawn, but not when its period runs out', async (t) => {
  const town = await start(t);
  await town.cancel('08:30', cancelled());
  await town.cancel('08:35');
  assert.equal(await cancelledStops(town), '');
  await town.cancel('08:40', cancelled({ validUntil: instant('09:00') }));
  await town.cancel('09:02');
  assert.equal(await cancelledStops(town), 'BCD');
});

test('the latest version of a situation counts, in whatever order they come', async (t) => {
  const town = await start(t);
  const versions = [{ version: 2, progress: 'closed' }, { version: 1 }];
  await town.cancel('08:30', ...versions.map((version) => cancelled({ number: 5, ...version })));
  assert.equal(await cancelledStops(town), '');
});
