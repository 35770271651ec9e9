import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CANCELLED, HALF_PAST, hhmm, row, startRailway, TEN_O_CLOCK, times } from './railway.js';

/** Darwin answers once, at 10:05, and then fails. */
async function afterOneAnswer(t, fields) {
  const railway = await startRailway(t, { rows: [row(TEN_O_CLOCK, fields)] });
  await railway.board();
  railway.darwin.board = 503;
  return railway;
}

it('an answer is live for 120 s, and no longer', async (t) => {
  const railway = await afterOneAnswer(t);
  const stateAt = async (time) => {
    railway.setTime(time);
    const { departures, feed } = await railway.board();
    return [departures[0].isRealtime, hhmm(departures[0].expectedTime), feed];
  };
  assert.deepEqual(await stateAt('10:07:00'), [true, '10:10', 'ok']);
  assert.deepEqual(await stateAt('10:07:01'), [false, undefined, 'failed']);
});

it('an answer ages from when it was read, unless its forecasts show that it is stuck', async (t) => {
  const trainServices = [row(TEN_O_CLOCK), row(HALF_PAST)];
  const board = { trainServices, generatedAt: '2027-07-02T10:00:00+01:00' };
  const railway = await startRailway(t, { board });
  const stateAt = async (time) => {
    railway.setTime(time);
    const answer = await railway.board();
    return [times(answer)[0], answer.departures[0].isRealtime, answer.feed];
  };
  assert.deepEqual(await stateAt('10:05'), ['10:10', true, 'ok']);
  assert.deepEqual(await stateAt('10:13'), ['10:40', false, 'failed']);
});

it('a late train stays until 5 minutes after it was last expected', async (t) => {
  const railway = await afterOneAnswer(t, { etd: '10:20' });
  railway.setTime('10:25');
  const train = await railway.first();
  assert.deepEqual(
    [hhmm(train.scheduledTime), train.isRealtime, train.expectedTime, train.note],
    ['10:10', false, undefined, 'signal_lost'],
  );
  railway.setTime('10:25:01');
  assert.deepEqual(times(await railway.board()), ['10:40']);
});

it('a train with an unknown delay outlasts its timetabled time', async (t) => {
  const railway = await afterOneAnswer(t, { etd: undefined, departureType: 'Delayed' });
  railway.setTime('10:15');
  assert.equal((await railway.first()).note, 'signal_lost');
});

it('a cancellation is not undone, on the board or in the trip, on any instance', async (t) => {
  const railway = await afterOneAnswer(t, CANCELLED);
  railway.setTime('10:09');
  const train = await railway.first();
  const { body } = await (await railway.newInstance()).get(`/trips/${train.tripId}`);
  assert.deepEqual(
    [train.status, body.trip.state, body.feed],
    ['cancelled', 'cancelled', 'failed'],
  );
});

it('Darwin itself may reinstate a train', async (t) => {
  const railway = await afterOneAnswer(t, CANCELLED);
  railway.darwin.board = { trainServices: [row(TEN_O_CLOCK)] };
  railway.setTime('10:06');
  assert.equal((await railway.first()).status, 'on_time');
});

it('a train that was due and is no longer listed has left', async (t) => {
  const railway = await afterOneAnswer(t);
  railway.darwin.board = { trainServices: [row(HALF_PAST)] };
  railway.setTime('10:09:50');
  assert.deepEqual(times(await railway.board()), ['10:40']);
});

it('a departed train does not return with an older answer', async (t) => {
  const railway = await afterOneAnswer(t, { atd: '10:05' });
  railway.darwin.board = {
    trainServices: [row(TEN_O_CLOCK)],
    generatedAt: '2027-07-02T10:04:50+01:00',
  };
  railway.setTime('10:06');
  assert.deepEqual(times(await railway.board()), ['10:40']);
});

it('a train that is retimed between answers is not listed at both times', async (t) => {
  const railway = await afterOneAnswer(t);
  railway.darwin.board = { trainServices: [row(TEN_O_CLOCK, { std: '10:14', etd: '10:14' })] };
  railway.setTime('10:06');
  assert.deepEqual(times(await railway.board()), ['10:14', '10:40']);
});
