import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { createMemoryStore } from '../../../dev/memoryStore.js';
import { at, situation, situationsXml, startAlertWorld, titlesOf } from './support.js';

const works = situation('Works', { stops: 'B' });
const emptyAt = (time) => situationsXml([], at(time));
const raw = (body) => (_request, response) => response.send(Buffer.from(body));
const zipped = (name, content) => zipSync({ [name]: Buffer.from(content) }, { level: 1 });

const FAULTS = {
  'a refusal': [403, /HTTP 403/],
  'an error page': [raw('<html>Sign in</html>'), /Not a whole zip/],
  'an empty body': [raw(''), /Not a whole zip/],
  'a truncated archive': [
    raw(zipped('sirisx.xml', emptyAt('09:00')).slice(0, -30)),
    /Not a whole zip/,
  ],
  'an archive of something else': [raw(zipped('notes.txt', 'Sorry')), /no XML file/],
  'an archive that unpacks to too much': [
    raw(zipped('sirisx.xml', Buffer.alloc(61e6))),
    /unpacks to over/,
  ],
  'truncated XML': [emptyAt('09:00').slice(0, -20), /Not well-formed/],
  'another kind of XML': ['<html></html>', /Expected <Siri>/],
  'endless nesting': [`<Siri>${'<a>'.repeat(10_000)}`, /nested over/],
  'too many situations': [
    `<Siri>${'<PtSituationElement/>'.repeat(10_001)}</Siri>`,
    /over 10000 entries/,
  ],
  'no delivery': ['<Siri></Siri>', /no delivery/],
  "the producer's own error": [
    emptyAt('09:00').replace('<Situations>', '<ErrorCondition/>$&'),
    /error of its own/,
  ],
  'an older file': [emptyAt('07:00'), /older file/],
  'nothing but bad situations': [
    situationsXml([situation('Bad', { periods: [['soon']] })], at('09:00')),
    /no valid period/,
  ],
  'a redirect to itself': [(request, response) => response.redirect(request.url), /redirects/],
  'a dropped connection': [(request) => request.socket.destroy(), /could not be read/],
};

test('a faulty feed keeps the last good alerts, reads as failed, and recovers', async (t) => {
  const world = await startAlertWorld(t, [works]);
  for (const [name, [fault, cause]] of Object.entries(FAULTS)) {
    world.feed.fault = fault;
    await world.clock.sleep(660);
    await world.poll();
    const answer = await world.alertsAt('B');
    assert.deepEqual([titlesOf(answer), answer.feed], [['Works'], 'failed'], name);
    assert.match(world.log.entries.at(-1).error, cause, name);

    world.feed.fault = undefined;
    await world.poll();
    assert.equal((await world.alertsAt('B')).feed, 'ok', name);
  }
});

test('a file that is repeated for over a day is a failure, until a new one comes', async (t) => {
  const world = await startAlertWorld(t, [works]);
  world.feed.fault = situationsXml([works], at('08:00'));
  await world.poll(at('20:00'));
  assert.equal((await world.alertsAt('B')).feed, 'ok');
  await world.poll(at('08:01', 12));
  assert.equal((await world.alertsAt('B')).feed, 'failed');
  world.feed.fault = undefined;
  await world.poll();
  assert.equal((await world.alertsAt('B')).feed, 'ok');
});

test('a file dated in the future does not shut out those after it', async (t) => {
  const world = await startAlertWorld(t);
  world.feed.fault = situationsXml([], '2040-01-01T00:00:00Z');
  await world.poll();
  world.feed.fault = undefined;
  await world.publish([works]);
  assert.deepEqual(titlesOf(await world.alertsAt('B')), ['Works']);
});

test('a bad situation is skipped, counted and named, and a bad edit withdraws nothing', async (t) => {
  const world = await startAlertWorld(t, [works]);
  await world.publish([
    { ...works, ValidityPeriod: { StartTime: 'Monday' } },
    situation('No stop code', { stops: [{ name: 'Somewhere' }] }),
    situation('Good', { stops: 'C' }),
  ]);
  assert.equal(await world.stopsWithAlerts(), 'BC');
  assert.equal((await world.read('/health')).feeds.busDisruptions.skipped, 2);
  const { examples } = world.log.entries.find(({ message }) => message === 'Alerts were skipped');
  assert.match(examples, /Works \(it has no valid period\).*No stop code \(its stops cannot/);
});

test('a refusing feed is asked less often, and not before its Retry-After', async (t) => {
  let calls = 0;
  let headers = {};
  const busDisruptions = () => (_request, response) => {
    calls++;
    response.set(headers).sendStatus(429);
  };
  const world = await startAlertWorld(t, [], { source: { busDisruptions } });
  const callsIn = async (minutes) => {
    calls = 0;
    for (let minute = 0; minute < minutes; minute++) await world.poll();
    return calls;
  };
  assert.equal(await callsIn(13), 5);
  headers = { 'Retry-After': '600' };
  assert.equal(await callsIn(10), 1);
});

test('a job killed at any write leaves whole answers, and the next run tidies up', async (t) => {
  const memory = createMemoryStore();
  let writesLeft = Infinity;
  const mortal =
    (write) =>
    (...args) =>
      writesLeft-- > 0 ? write(...args) : Promise.reject(new Error('Killed'));
  const store = {
    ...memory,
    set: mortal(memory.set),
    setMany: mortal(memory.setMany),
    delete: mortal(memory.delete),
  };
  const world = await startAlertWorld(t, [situation('Edition 0', { stops: 'B' })], { store });
  await world.subscribe('phone', 'B');

  for (let edition = 1; edition <= 14; edition++) {
    writesLeft = edition - 1;
    await world.publish([situation(`Edition ${edition}`, { stops: 'B' })]).catch(() => {});
    writesLeft = Infinity;
    assert.match(
      titlesOf(await world.alertsAt('B')).join(),
      new RegExp(`^Edition (${edition - 1}|${edition})$`),
    );
    await world.poll();
    assert.deepEqual(titlesOf(await world.alertsAt('B')), [`Edition ${edition}`]);
    // A send whose receipt was lost is repeated under the same id, for the gateway to drop.
    const pushes = world.pushes.filter(({ title }) => title === `Edition ${edition}`);
    assert.equal(new Set(pushes.map(({ id }) => id)).size, 1);
  }
  assert.equal((await store.listIds('alertPacks')).length, 3);
});

test('while alerts cannot be loaded, a warm instance keeps its own and a cold one says failed', async (t) => {
  const memory = createMemoryStore();
  let isAway = false;
  const get = (path) =>
    isAway && path.startsWith('alert') ? Promise.reject(new Error('Away')) : memory.get(path);
  const world = await startAlertWorld(t, [works], { store: { ...memory, get } });
  const { stop } = await world.board('B');
  isAway = true;
  world.setTime(at('08:02'));
  assert.deepEqual(titlesOf(await world.board('B')), ['Works']);
  const { body } = await (await world.newInstance()).get(`/stops/${stop.id}/departures`);
  assert.deepEqual([body.departures.length, body.alertFeed], [2, 'failed']);
});
