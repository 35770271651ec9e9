import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { needsShared, readShared } from '../../support/shared.js';
import { startWorld } from '../../support/world.js';
import { LOCALITIES, NELSON, placeFeeds } from './places.js';

async function startSearch(t, source = placeFeeds()) {
  const world = await startWorld(t, { at: '2027-02-02T05:00Z', source });
  await world.jobs.importTimetable();
  await world.jobs.importPlaces();
  const ask = (q, near) => world.get(`/search?${new URLSearchParams({ q, ...near })}`);
  const find = async (q, near) => (await ask(q, near)).body.results ?? [];
  const ids = async (q, near) => (await find(q, near)).map((result) => result.id);
  return { ...world, ask, find, ids };
}

test('search', async (t) => {
  const { ask, find, ids } = await startSearch(t);

  await t.test('"leeds" gives the station and the city before Leeds Road, even on it', async () => {
    for (const near of [undefined, NELSON]) {
      const found = await ids('leeds', near);
      assert.equal(found[0], '910GLEEDS');
      assert.ok(found.indexOf('E1') < found.indexOf('2500A1'));
      assert.ok(found.indexOf('E1') < found.indexOf('E2'));
    }
  });

  await t.test('a town that both gazetteers have is listed once, as is a road', async () => {
    assert.ok(!(await ids('leeds')).includes('os3'));
    assert.deepEqual(await ids('briggate'), ['os1']);
  });

  await t.test('of stops with one name, the nearest comes first', async () => {
    assert.deepEqual(await ids('post office', NELSON), ['2500A2', '4500A1', '4500A2']);
    assert.equal((await ids('post office', { lat: 53.7, lon: -1.6 }))[0], '4500A2');
  });

  for (const [typed, id] of [
    ['OTLEY post  office', '4500A1'],
    ['pos off morl', '4500A2'],
    ['otley rd otley', '4500A5'],
    ['otley road, leeds', '4500A4'],
    ['wellington street', '4500A6'],
    ['saint jamess hospital', '4500A3'],
    ['St. James’s', '4500A3'],
    ['hare and hounds', '4500A7'],
    ['hopsital', '4500A3'],
    ['welington', '4500A6'],
    ['postoffice otley', '4500A1'],
    ['leeds train station', '910GLEEDS'],
    ['LANADGJM', '2500A1'],
    ['ty croes', 'os4'],
    ['cross house', 'os4'],
    ['ls14dy', 'LS14DY'],
    ['LS1 4DY', 'LS14DY'],
    ['ls1 4', 'LS14DY'],
    ['ls14', 'LS141AB'],
    ['perth', 'E3'],
    ['belfast road', '4500A8'],
  ]) {
    await t.test(`"${typed}" finds ${id}`, async () => assert.equal((await ids(typed))[0], id));
  }

  await t.test('a result says what and where it is', async () => {
    const [{ type, kind, name, locality, lat, lon }] = await find('briggate');
    assert.deepEqual(
      [type, kind, name, locality, lat.toFixed(3), lon.toFixed(3)],
      ['place', 'street', 'Briggate', 'Leeds', '53.798', '-1.542'],
    );
  });

  await t.test('any one slip in a long word is forgiven', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(9),
        fc.constantFrom('', 'q', 'e'),
        fc.nat(1),
        async (at, put, cut) => {
          const typed = [...'wellington'].toSpliced(at, cut, put).join('');
          assert.equal((await ids(`${typed} street`))[0], '4500A6');
        },
      ),
      { seed: 6, numRuns: 40 },
    ),
  );

  await t.test('any text gets results or a refusal, never a fault', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 30 }), async (text) => {
        assert.ok([200, 400, 422].includes((await ask(text)).status));
      }),
      { seed: 6, numRuns: 100 },
    ),
  );

  await t.test('places and positions outside Great Britain are outside coverage', async () => {
    const belfast = { lat: 54.597, lon: -5.93 };
    for (const query of [
      ['Belfast'],
      ['paris'],
      ['Paris France'],
      ['BT1 5GS'],
      ['leeds', belfast],
    ]) {
      assert.equal((await ask(...query)).body.error?.message, 'Outside coverage area', query[0]);
    }
  });

  await t.test('one letter, or half a position, is refused with the reason', async () => {
    assert.match((await ask('l')).body.error.message, /^q: must have 2 to 100/);
    assert.match((await ask('leeds', { lat: 53 })).body.error.message, /together/);
  });
});

test('a gazetteer that fails or shrinks leaves the last one in service', async (t) => {
  const world = await startSearch(t);
  const thousandsPoints = LOCALITIES.replace(/(\d{3})(\d{3})/g, '$1.$2');
  for (const broken of [503, '<html>Sign in</html>', thousandsPoints, LOCALITIES.split('E2')[0]]) {
    world.source.localities = () => broken;
    await assert.rejects(world.jobs.importPlaces(), /Search keeps its last towns/);
  }
  const { body } = await (await world.newInstance()).get('/search?q=perth');
  assert.equal(body.results[0].id, 'E3');
  assert.equal(
    (await world.store.listIds('searchPacks')).filter((id) => /^stops/.test(id)).length,
    2,
  );
});

test('search on the real national files', needsShared, async (t) => {
  const world = await startSearch(t, {
    stops: () => readShared('data/bus/naptan-stops.csv.gz'),
    localities: () => readShared('data/bus/nptg-localities.csv.gz'),
    openNames: () => readShared('data/bus/os-open-names-HY20.zip'),
    railTimetable: () => readShared('data/rail/gtfs-kent-house-croydon-leeds.zip'),
  });
  const stops = await (await world.timetables.current()).allStops();

  await t.test(
    'a stop typed as name and locality is in the first five 95% of the time',
    async () => {
      const sample = fc.sample(fc.noBias(fc.nat(stops.length - 1)), { seed: 6, numRuns: 1000 });
      let found = 0;
      for (const { id, name, locality } of sample.map((index) => stops[index])) {
        if ((await world.ids(`${name} ${locality}`)).slice(0, 5).includes(id)) found++;
      }
      assert.ok(found >= 950, `${found} of 1,000`);
    },
  );

  await t.test('the nearest Post Office comes first', async () => {
    const offices = stops.filter((stop) => stop.name === 'Post Office');
    for (const { lat, lon } of offices.filter((_stop, index) => index % 50 === 0)) {
      const [first] = await world.find('post office', { lat, lon });
      assert.ok(Math.hypot(first.lat - lat, first.lon - lon) < 0.0001, first.id);
    }
  });

  await t.test('stations lead, by name, code or what their town calls them', async () => {
    assert.deepEqual((await world.ids('leeds')).slice(0, 2), ['910GLEEDS', 'E0057974']);
    assert.equal((await world.ask('dublin suffolk')).status, 200);
    assert.equal((await world.ids('LDS'))[0], '910GLEEDS');
    assert.equal((await world.ids('lds'))[0], '910GLEEDS');
    assert.equal((await world.ids('kings cross'))[0], '910GKNGX');
  });
});
