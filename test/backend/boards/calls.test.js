import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { gtfsZip, pointAt, STOPS } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';

const clockAt = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
const leaving = (minutes, line) => ({
  line,
  calls: `A ${clockAt(minutes)}, B ${clockAt(minutes + 4)}`,
});
const NINE = 9 * 60;
const everyTwoMinutes = Array.from({ length: 30 }, (_, index) => leaving(NINE + 2 * index, '7'));
const TRIPS = [
  ...everyTwoMinutes,
  leaving(NINE + 70, 'X12'),
  leaving(NINE + 80, '9'),
  leaving(NINE + 90, '10'),
];
const BOARD = `/stops/${STOPS.A.id}/departures`;

async function startCalls(t, { timetable = gtfsZip(TRIPS), ...options } = {}) {
  const source = { busTimetable: () => timetable };
  const world = await startWorld(t, { at: '2027-02-02T08:55Z', source, ...options });
  await world.jobs.importTimetable();
  return world;
}

test('a board has 20 rows, and a line is picked out before that cap', async (t) => {
  const world = await startCalls(t);
  const { body } = await world.get(BOARD);
  assert.equal(body.departures.length, 20);
  assert.deepEqual(
    body.lines.map((line) => line.name),
    ['7', '9', '10', 'X12'],
  );
  const filtered = (await world.get(`${BOARD}?line=x12`)).body;
  assert.deepEqual(
    filtered.departures.map((row) => row.scheduledTime),
    ['2027-02-02T10:10:00Z'],
  );
  assert.deepEqual(filtered.lines, body.lines);
});

test('an empty board names the next departure, of the chosen line if there is one', async (t) => {
  const world = await startCalls(t);
  world.setTime('2027-02-02T22:00Z');
  const { body } = await world.get(BOARD);
  assert.deepEqual([body.departures, body.next.scheduledTime], [[], '2027-02-03T09:00:00Z']);
  assert.equal(
    (await world.get(`${BOARD}?line=9`)).body.next.scheduledTime,
    '2027-02-03T10:20:00Z',
  );
});

test('nearby stops come nearest first, each with the next of three routes', async (t) => {
  const world = await startCalls(t);
  const { lat, lon } = pointAt(0.3);
  const { stops } = (await world.get(`/stops?lat=${lat}&lon=${lon}&radius=800`)).body;
  assert.deepEqual(
    stops.map((stop) => stop.id),
    [STOPS.A.id, STOPS.B.id],
  );
  assert.deepEqual(
    stops[0].departures.map((row) => row.routeShortName),
    ['7', 'X12', '9'],
  );
});

test('a box gives the 200 stops nearest its centre', async (t) => {
  const street = Array.from({ length: 300 }, (_, at) => ({
    id: `2690S${at}`,
    name: 'Long Road',
    ...pointAt(at / 100, 5),
  }));
  const stops = { ...street };
  const calls = street.map((_stop, at) => `${at} ${clockAt(NINE + at)}`).join(', ');
  const world = await startCalls(t, { timetable: gtfsZip([{ calls }], { stops }) });
  const [from, to] = [pointAt(-4, 4), pointAt(4, 6)];
  const { body } = await world.get(`/stops?bbox=${[from.lon, from.lat, to.lon, to.lat]}`);
  assert.deepEqual(
    body.stops.map((stop) => stop.id),
    street.slice(0, 200).map((stop) => stop.id),
  );
});

test('cards give three departures each, and name the stops that are gone', async (t) => {
  const world = await startCalls(t);
  const { body } = await world.get(`/departures?stopIds=${STOPS.A.id.toLowerCase()}, 999GONE,`);
  assert.deepEqual(
    body.boards.map((card) => card.departures.length),
    [3],
  );
  assert.deepEqual(body.missing, ['999GONE']);
  const longer = await world.get(`/departures?stopIds=${STOPS.A.id}&rows=12`);
  assert.equal(longer.body.boards[0].departures.length, 12);
});

test('bad input gets a refusal that names the cause', async (t) => {
  const world = await startCalls(t);
  const tooMany = Array.from({ length: 51 }, (_, index) => `S${index}`);
  for (const [path, status, cause] of [
    ['/stops', 400, /^lat: must be a number/],
    ['/stops?lat=&lon=-1', 400, /^lat:/],
    ['/stops?lat=52&lon=west', 400, /^lon:/],
    ['/stops?lat=52&lat=53&lon=-1', 400, /^lat:/],
    ['/stops?lat=52&lon=-1&radius=10001', 400, /^radius: .* 10000/],
    ['/stops?bbox=1,2,3', 400, /^bbox/],
    ['/stops?bbox=-1,53,-2,52', 400, /west must be less than east/],
    ['/stops?lat=48.857&lon=2.352', 422, /^Outside coverage area$/],
    ['/stops/NOWHERE/departures', 404, /stop/],
    ['/stops/a%2Fb/departures', 400, /^id:/],
    ['/stops/%E0/departures', 400, /decode/],
    [`/departures?stopIds=${tooMany}`, 400, /50 stops at most/],
    ['/trips/nothing', 404, /trip/],
    ['/vehicles', 400, /^tripId:/],
    ['/timetables', 404, /call/],
  ]) {
    const answer = await world.get(path);
    assert.equal(answer.status, status, path);
    assert.match(answer.body.error.message, cause);
  }
  assert.equal((await world.post('/plan', { padding: 'x'.repeat(20_000) })).status, 413);
});

test('no text in any parameter causes a fault', async (t) => {
  const world = await startCalls(t);
  const template = fc.constantFrom(
    ...['/stops/@/departures', `${BOARD}?line=@`, `${BOARD}?callingAt=@`, '/stops?bbox=@'],
    ...['/trips/@', '/vehicles?tripId=@', '/departures?stopIds=@', '/routes?near=@'],
    ...['/routes/@/schedule', '/alerts/@', '/alerts?stopIds=@'],
  );
  const text = fc.oneof(
    fc.string(),
    fc.stringMatching(/^[\w.~-]{1,40}$/),
    fc.constant('__proto__'),
  );
  await fc.assert(
    fc.asyncProperty(template, text, async (path, value) => {
      const { status } = await world.get(path.replace('@', encodeURIComponent(value)));
      assert.ok(status < 500);
    }),
    { seed: 2, numRuns: 400 },
  );
});

test('an address past its rate is refused, and others are not', async (t) => {
  const world = await startCalls(t, { callsPerMinute: { api: 2, finder: 2, planner: 2 } });
  const from = async (address) =>
    (await fetch(world.origin + BOARD, { headers: { 'X-Forwarded-For': address } })).status;
  const statuses = [];
  for (const address of ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']) {
    statuses.push(await from(address));
  }
  assert.deepEqual(statuses, [200, 200, 429, 200]);
});

test('before the first import, calls say so and /health still answers', async (t) => {
  const world = await startWorld(t, { at: '2027-02-02T08:55Z' });
  assert.equal((await world.get(BOARD)).body.error.code, 'not_ready');
  assert.equal((await world.get('/health')).body.timetable, null);
});

test("/health gives the timetable's age and each feed's last success", async (t) => {
  const world = await startCalls(t);
  world.setTime('2027-02-02T09:55Z');
  const { timetable, feeds } = (await world.get('/health')).body;
  assert.equal(timetable.ageSeconds, 3600);
  assert.equal(feeds.busTimetable.lastSuccess, '2027-02-02T08:55:00Z');
});

test('a fault is logged without the position or the query', async (t) => {
  const world = await startCalls(t);
  const away = () => Promise.reject(new Error('Firestore is away'));
  const cold = await world.newInstance({ store: { ...world.store, get: away, getMany: away } });
  assert.equal((await cold.get('/stops?lat=52.631&lon=-1.141')).status, 500);
  assert.equal((await cold.get('/search?q=acacia')).status, 500);
  assert.match(JSON.stringify(world.log.entries), /Firestore is away/);
  assert.doesNotMatch(JSON.stringify(world.log.entries), /52\.631|acacia|127\.0\.0\.1/);
});
