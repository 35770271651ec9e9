import assert from 'node:assert/strict';
import { it } from 'node:test';
import { LOCAL_KEYS } from '../../../dev/feedServer/createFeedApp.js';
import { row, startRailway, STATIONS, TEN_O_CLOCK, times } from './railway.js';

const BOARD = `/stops/${STATIONS.B.id}/departures`;
const NEARBY = `/stops?lat=${STATIONS.B.lat}&lon=${STATIONS.B.lon}`;
const rows = [row(TEN_O_CLOCK)];
const refreshes = ({ darwin }) => darwin.calls.filter(({ query }) => query.services === 'P').length;

it('riders on several instances cause one refresh a period', async (t) => {
  const railway = await startRailway(t, { rows });
  const instances = [railway, await railway.newInstance(), await railway.newInstance()];
  for (const [period, time] of ['10:05:00', '10:05:30'].entries()) {
    railway.setTime(time);
    const answers = await Promise.all(
      Array.from({ length: 30 }, (_, n) => instances[n % 3].get(BOARD)),
    );
    assert.ok(answers.every(({ body }) => body.departures[0].isRealtime));
    assert.equal(refreshes(railway), period + 1);
  }
});

const refusals = {
  'a refusal for quota': 429,
  'a wrong key': 401,
  'a server error with a message': (_request, response) =>
    response.status(500).json({ Message: 'No' }),
  'a message in place of a board': (_request, response) => response.json({ Message: 'No' }),
  'a web page that quotes our key': `<p>${LOCAL_KEYS.railBoards}</p>`,
  'a board whose times cannot be read': {
    trainServices: [row(TEN_O_CLOCK, { std: '02/07/2027 10:10' })],
  },
  'an answer that never comes': () => {},
};
for (const [name, board] of Object.entries(refusals)) {
  it(`${name} gives the Scheduled board, marked failed, and leaks no key`, async (t) => {
    const railway = await startRailway(t, { board });
    const answer = await railway.board();
    assert.deepEqual([times(answer), answer.feed], [['10:10', '10:40'], 'failed']);

    await railway.board();
    assert.equal(refreshes(railway), 1);
    assert.ok(railway.log.entries.some(({ level }) => level === 'warn'));
    const said = [answer, await railway.ask('/health'), railway.log.entries];
    assert.doesNotMatch(JSON.stringify(said), /local-\w+/);
  });
}

it('a 429 pauses every instance, and the board recovers afterwards', async (t) => {
  const board = (_request, response) => response.set('Retry-After', '90').sendStatus(429);
  const railway = await startRailway(t, { board });
  const other = await railway.newInstance();
  await railway.board();
  railway.darwin.board = { trainServices: rows };

  railway.setTime('10:06');
  assert.deepEqual([(await other.get(BOARD)).body.feed, refreshes(railway)], ['failed', 1]);
  railway.setTime('10:06:30');
  assert.equal((await other.get(BOARD)).body.feed, 'ok');
});

it('Nearby calls no feed, is not failed for that, and shows what a rider has fetched', async (t) => {
  const railway = await startRailway(t, { rows });
  const pin = async (instance) => {
    const [{ feed, departures }] = (await instance.get(NEARBY)).body.stops;
    return [feed, departures[0].isRealtime];
  };
  assert.deepEqual([await pin(railway), railway.darwin.calls], [['ok', false], []]);

  await railway.board();
  assert.deepEqual(await pin(await railway.newInstance()), ['ok', true]);
  railway.setTime('10:09');
  assert.deepEqual([await pin(railway), refreshes(railway)], [['ok', false], 1]);

  railway.darwin.board = 503;
  await railway.board();
  assert.deepEqual(await pin(railway), ['failed', false]);
});

it('calls name us, and health says when one last succeeded', async (t) => {
  const agents = [];
  const board = (request, response) => {
    agents.push(request.get('User-Agent'));
    response.json({ crs: 'BIR', generatedAt: '2027-07-02T10:05:00+01:00' });
  };
  const railway = await startRailway(t, { board });
  await railway.board();
  assert.match(agents[0], /^Stopside/);
  assert.equal((await railway.ask('/health')).feeds.railBoards.lastSuccess, '2027-07-02T09:05:00Z');
});
