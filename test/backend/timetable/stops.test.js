import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range, sort } from 'd3-array';
import * as fc from 'fast-check';
import { metresBetween } from '../../../functions/src/geo/distance.js';
import { createTimetables } from '../../../functions/src/timetable/createTimetables.js';
import {
  stationName,
  tidyHeadsign,
  tidyIndicator,
} from '../../../functions/src/timetable/stopNames.js';
import { gtfsTables, pointAt, STOPS } from '../../support/gtfs.js';
import { imported, naptanFile } from './imported.js';

const row = (id, name, more) => ({ ATCOCode: id, CommonName: name, ...pointAt(0), ...more });
const listed = async ({ timetable }) =>
  sort(await timetable.allStops(), (stop) => stop.id).map(
    ({ id, name, mode }) => `${id} ${name} ${mode}`,
  );

describe('names', () => {
  it('tidies indicators', () => {
    // prettier-ignore
    const spellings = {
      Opposite: ['opp', 'Opp', 'OPPOSITE', 'opp.'], Adjacent: ['adj', 'Adj'], Outside: ['o/s', 'OS'],
      'Outside 12': ['o/s 12'], Near: ['nr', 'NR'], 'Stop K': ['K', 'k', 'stop k', 'Stop  K'],
      Northbound: ['N-bound', 'N-Bound', 'n bound', 'Northbound', '->N', 'NB'],
      'South-westbound': ['SW-bound', '->SW', 'southwestbound'], 'Stand 3A': ['STAND 3a'],
      'Stop T10': ['T10'], 'Bay 12': ['bay 12'],
    };
    for (const [tidy, given] of Object.entries(spellings)) {
      for (const text of given) assert.equal(tidyIndicator(text), tidy, text);
    }
    for (const text of ['', '-', '---', 'Stop', '22001296', 'at', 'AT', 'On', 'by', 'IN'])
      assert.equal(tidyIndicator(text), undefined);
  });

  it('drops only an aside that repeats the headsign', () => {
    assert.equal(tidyHeadsign('Bus Station stand D (Stand D)'), 'Bus Station stand D');
    for (const text of ['White Rose Ctr (Stand H)', 'Bradford (D)', 'Newport (Gwent)', 'Stop E']) {
      assert.equal(tidyHeadsign(text), text);
    }
  });

  it('names stations as riders do', () => {
    const names = {
      'Leeds Rail Station': 'Leeds',
      'Battersea Power Station Underground Station': 'Battersea Power Station',
      'Heaton Park (Manchester Metrolink)': 'Heaton Park',
      'Buchanan Street SPT Subway Station': 'Buchanan Street',
      'Ashford (Surrey)': 'Ashford (Surrey)',
      'CAMBRIDGE SOUTH': 'Cambridge South',
    };
    assert.deepEqual(Object.keys(names).map(stationName), Object.values(names));
  });
});

describe('the register', () => {
  it('is a valid import alone, less its closed stops and entrances', async (t) => {
    const world = await imported(t, {
      stops: naptanFile([
        row('0100brp1', 'Post Office', {
          Indicator: 'opp',
          LocalityName: 'Oadby',
          NaptanCode: 'lecdamp',
          Street: 'HIGH STREET',
          Bearing: 'NE',
        }),
        row('0100BRP2', 'Old Mill', { Status: 'inactive' }),
        row('0100BRP3', 'Station Approach', { StopType: 'RSE' }),
        row('0100BRP4', 'Nowhere', { lat: '', lon: '' }),
      ]),
    });
    assert.deepEqual(await listed(world), ['0100BRP1 Post Office bus']);
    assert.deepEqual(await world.timetable.stop('0100Brp1'), {
      ...{ id: '0100BRP1', name: 'Post Office', indicator: 'Opposite', mode: 'bus', ...pointAt(0) },
      ...{ locality: 'Oadby', code: 'lecdamp', street: 'High Street', bearing: 'NE', routeIds: [] },
    });
    assert.deepEqual(world.report.sources.stops.skipped.named, [
      'NaPTAN row 5: 0100BRP4 has no position',
    ]);
    assert.equal((await world.timetable.network()).trips.count, 0);
  });

  it('tells apart stops of one name that have no indicator', async (t) => {
    const rows = [
      row('450A', 'Shaw Lane', { Indicator: 'on', Bearing: 'N' }),
      row('450B', 'Shaw Lane', { Bearing: 'sw' }),
      row('450C', 'Shaw Lane', { Indicator: 'opp', Bearing: 'S' }),
      row('450D', 'Bus Station', { StopType: 'BCQ', Bearing: 'S' }),
      row('9400ZZDLBNK', 'Bank DLR Station', { StopType: 'MET' }),
      row('9400ZZLUBNK', 'Bank Underground Station', { StopType: 'MET' }),
    ];
    const { timetable } = await imported(t, { stops: naptanFile(rows) });
    const stops = await Promise.all(rows.map(({ ATCOCode }) => timetable.stop(ATCOCode)));
    assert.deepEqual(
      stops.map((stop) => stop.indicator),
      ['Northbound', 'South-westbound', 'Opposite', undefined, 'DLR', undefined],
    );
  });

  it('places a stop that has only a grid reference, or has lost the sign of its longitude', async (t) => {
    const inHull = (lon) => ({ lat: 53.776, lon, LocalityName: 'Sutton' });
    const { timetable } = await imported(t, {
      stops: naptanFile([
        row('010G', 'Feeder Road', { lat: '', lon: '', Easting: 359953, Northing: 172314 }),
        ...[-0.33, -0.332, 0.331].map((lon, index) =>
          row(`229H${index}`, 'Oslo Road', inHull(lon)),
        ),
      ]),
    });
    assert.ok(metresBetween(await timetable.stop('010G'), { lat: 51.44839, lon: -2.57766 }) < 5);
    assert.equal((await timetable.stop('229H2')).lon, -0.331);
  });

  it('makes one stop of each station, whatever its platforms and rows', async (t) => {
    const world = await imported(t, {
      stops: naptanFile([
        row('9400ZZLUHR41', 'Terminal 4 Underground Station', { StopType: 'PLT' }),
        row('9400ZZLUHR4', 'Terminal 4 Underground Station', { StopType: 'MET' }),
        row('9400ZZGLBUC', 'Buchanan Street SPT Subway Station', { StopType: 'MET' }),
        row('9400ZZMAHEA', 'Heaton Park (Manchester Metrolink)', { StopType: 'MET' }),
        row('9100GLGCLL', 'Glasgow Central Low Level Rail Station', { StopType: 'RLY' }),
        row('9100GLGC', 'Glasgow Central Rail Station', { StopType: 'RLY' }),
        row('9300WMP1', 'Waterloo Pier', { StopType: 'FBT' }),
        row('9300WMP', 'Waterloo Pier', { StopType: 'FER' }),
      ]),
    });
    assert.deepEqual(await listed(world), [
      '910GGLGC Glasgow Central rail',
      '9300WMP Waterloo Pier ferry',
      '940GZZGLBUC Buchanan Street subway',
      '940GZZLUHR4 Terminal 4 metro',
      '940GZZMAHEA Heaton Park tram',
    ]);
    const catalogue = await world.timetable.catalogue();
    for (const [part, station] of [
      ['9400zzluhr41', '940GZZLUHR4'],
      ['910GGLGCLL', '910GGLGC'],
    ]) {
      assert.equal((await world.timetable.stop(part)).id, station);
      assert.equal(catalogue.stops.id[catalogue.stopIndex(part)], station);
    }
  });
});

describe('the register with a timetable', () => {
  it('keeps a closed stop only while buses call there, and shows a stand as the platform', async (t) => {
    const world = await imported(t, {
      busTimetable: gtfsTables([{ calls: 'A 09:00, B 09:04, C 09:08' }]),
      stops: naptanFile([
        row(STOPS.A.id, 'Bus Station', { StopType: 'BCS', Indicator: 'stand c' }),
        row(STOPS.B.id, 'Library', { Status: 'inactive' }),
        row(STOPS.F.id, 'Old Mill', { Status: 'inactive' }),
      ]),
    });
    assert.equal((await world.calls('A'))[0].platform, 'C');
    assert.deepEqual(await world.times('B'), ['09:04']);
    assert.equal(await world.timetable.stop(STOPS.F.id), null);
  });

  it("gives a station one board for all its platforms, in its system's mode", async (t) => {
    const platform = (id, east) => ({
      id: `9400ZZDL${id}`,
      name: `${id.slice(0, 3)}ton DLR Station`,
      ...pointAt(east),
    });
    const stops = { P: platform('BNK1', 0), Q: platform('BNK2', 0), R: platform('SHA1', 1) };
    const trips = [
      { type: 2, calls: 'P 09:00, R 09:03' },
      { type: 2, calls: 'Q 09:05, R 09:08' },
    ];
    const world = await imported(t, { busTimetable: gtfsTables(trips, { stops }) });
    assert.deepEqual(await listed(world), ['940GZZDLBNK BNKton metro', '940GZZDLSHA SHAton metro']);
    assert.deepEqual(
      (await world.calls('940GZZDLBNK')).map(({ mode, headsign }) => `${mode} ${headsign}`),
      ['metro SHAton', 'metro SHAton'],
    );
  });

  it('knows every mode, and calls a stop with any bus a bus stop', async (t) => {
    const types = {
      0: 'tram',
      1: 'metro',
      2: 'rail',
      3: 'bus',
      4: 'ferry',
      11: 'bus',
      200: 'coach',
    };
    const trips = Object.keys(types).map((type, index) => ({
      type,
      line: type,
      calls: `A 1${index}:00, B 1${index}:30`,
    }));
    const world = await imported(t, {
      busTimetable: gtfsTables([...trips, { type: 200, calls: 'X 09:00, Y 10:00' }]),
    });
    assert.deepEqual(
      (await world.calls('A')).map((call) => call.mode),
      Object.values(types),
    );
    assert.equal((await world.timetable.stop(STOPS.A.id)).mode, 'bus');
    assert.equal((await world.timetable.stop(STOPS.X.id)).mode, 'coach');
  });

  it('pairs a stop with the one across the road, not the nearer one on its own side', async (t) => {
    const near = (id, east, north) => ({ id, name: 'B Street', ...pointAt(east, north) });
    const stops = { ...STOPS, O: near('ACROSS', 1.06, -0.01), S: near('BESIDE', 1.02, 0) };
    const trips = [
      'A 09:00, B 09:04, C 09:08',
      'A 09:00, S 09:04, C 09:08',
      'C 10:00, O 10:04, A 10:08',
    ];
    const { timetable } = await imported(t, {
      busTimetable: gtfsTables(
        trips.map((calls) => ({ calls })),
        { stops },
      ),
    });
    assert.equal((await timetable.oppositeOf(STOPS.B.id)).id, 'ACROSS');
    assert.equal(await timetable.oppositeOf(STOPS.A.id), undefined);
    const named = await Promise.all([STOPS.B.id, 'ACROSS', STOPS.A.id].map(timetable.stop));
    assert.deepEqual(
      named.map((stop) => stop.indicator),
      ['Eastbound', 'Westbound', undefined],
    );
  });
});

describe('many stops', () => {
  const stops = range(9000).map((index) => ({
    id: `S${index}`,
    ...pointAt((index * 0.618) % 20, (index * 0.00731) % 15),
  }));
  const startTown = (t) =>
    imported(t, { stops: naptanFile(stops.map(({ id, ...point }) => row(id, id, point))) });

  it('finds the same nearest stops as a search of them all', async (t) => {
    const { timetable } = await startTown(t);
    const all = await timetable.allStops();
    const kilometres = fc.double({ min: -2, max: 22, noNaN: true });
    const property = fc.asyncProperty(
      kilometres,
      kilometres,
      fc.integer({ min: 1, max: 9000 }),
      fc.integer({ min: 1, max: 200 }),
      async (east, north, radius, limit) => {
        const centre = pointAt(east, north);
        const distances = (some) =>
          sort(some.map((stop) => metresBetween(centre, stop))).slice(0, limit);
        const near = await timetable.stopsNear({ ...centre, radius, limit });
        assert.deepEqual(
          near.map((stop) => stop.distance),
          distances(all)
            .filter((metres) => metres <= radius)
            .map(Math.round),
        );

        const span = radius / 1e5;
        const box = {
          west: centre.lon - span,
          east: centre.lon + span,
          south: centre.lat - span,
          north: centre.lat + span,
        };
        const inside = all.filter(
          ({ lat, lon }) =>
            lon >= box.west && lon <= box.east && lat >= box.south && lat <= box.north,
        );
        assert.deepEqual(
          distances(await timetable.stopsInBox({ ...box, limit })),
          distances(inside),
        );
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 30 });
  });

  it('reads three documents for a cold stop, and a few more for a map of the whole country', async (t) => {
    const world = await startTown(t);
    const { usage } = world.store;
    usage.reads = 0;
    const timetable = await createTimetables(world).current();
    await Promise.all([
      timetable.stop('S4321'),
      timetable.callsAt('S4321', 0, 7200),
      timetable.oppositeOf('S4321'),
    ]);
    assert.equal(usage.reads, 3);

    const pins = await timetable.stopsInBox({
      west: -4,
      south: 50,
      east: 2,
      north: 55.4,
      limit: 200,
    });
    assert.equal(pins.length, 200);
    assert.ok(usage.reads <= 9, `${usage.reads} reads`);
  });
});
