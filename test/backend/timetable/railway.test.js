import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gtfsTables, pointAt } from '../../support/gtfs.js';
import { needsShared, readShared } from '../../support/shared.js';
import { FRIDAY, imported, naptanFile } from './imported.js';

const STATIONS = [
  ['ASHBY', 'ASB', 'Ashby', pointAt(0)],
  ['BRAMPTN', 'BMP', 'London Brampton', pointAt(10)],
  ['COLNE', 'CNE', 'Colne', pointAt(20)],
  ['DOCKS', 'DKS', 'DOCKS FERRY', { lat: 0, lon: 0 }],
];
// As [letter, station, TIPLOC, platform].
// prettier-ignore
const PLATFORMS = [
  ['A', 0, 'ASHBY', '1'], ['B', 1, 'BRAMPTN', '10B'], ['L', 1, 'BRAMLL', 'A'], ['C', 2, 'COLNE', ''],
  ['D', 3, 'DOCKS', ''],
];

function railTables(trips) {
  const stops = Object.fromEntries(
    PLATFORMS.map(([letter, station, tiploc, platform]) => [
      letter,
      { id: `9100${tiploc}${platform}`, name: STATIONS[station][2] },
    ]),
  );
  const stopRow = ([tiploc, code, name, { lat, lon }]) => ({
    ...{ stop_id: `910G${tiploc}`, stop_code: code, stop_name: name, stop_lat: lat, stop_lon: lon },
    ...{ location_type: 1, parent_station: '', platform_code: '' },
  });
  const platformRows = PLATFORMS.map(([letter, station, , platform]) => ({
    ...stopRow(STATIONS[station]),
    stop_id: stops[letter].id,
    stop_name: `${stops[letter].name} Platform ${platform}`,
    location_type: 0,
    parent_station: `910G${STATIONS[station][0]}`,
    platform_code: platform,
  }));
  const trains = trips.map((trip, index) => ({
    id: `P0000${index}_20270101_20271231`,
    operator: 'GW',
    line: 'GW',
    type: 2,
    ...trip,
  }));
  const tables = gtfsTables(trains, { stops });
  return {
    ...tables,
    agency: [{ agency_id: '=GW', agency_name: 'Great Western Railway' }],
    routes: tables.routes.map((route) => ({ ...route, agency_id: '=GW', route_color: '0a493e' })),
    stops: [...platformRows, ...STATIONS.map(stopRow)],
    transfers: [{ from_stop_id: '910GBRAMPTN', to_stop_id: '910GBRAMPTN', min_transfer_time: 600 }],
    feed_info: [{ feed_start_date: '20270115', feed_end_date: '20270415' }],
  };
}

const DOWN = { calls: 'A 09:00, B 09:10, C 09:20' };
const UP = { calls: 'C 10:00, L 10:10, A 10:20' };

it('makes one stop of a station, its platforms and its rows in the register', async (t) => {
  const registered = (id, name) => ({
    ATCOCode: id,
    CommonName: name,
    StopType: 'RLY',
    LocalityName: 'Brampton',
    ...pointAt(10.1),
  });
  const world = await imported(t, {
    railTimetable: railTables([DOWN, UP]),
    stops: naptanFile([
      registered('9100BRAMPTN', 'London Brampton Rail Station'),
      registered('9100BRAMLL', 'Brampton Deep'),
      registered('9100BRAMXR', 'Brampton'),
    ]),
  });
  const [station, ...others] = await world.timetable.stopsNear({ ...pointAt(10), radius: 800 });
  assert.deepEqual(others, []);
  assert.deepEqual(
    [station.id, station.name, station.code, station.mode, station.locality],
    ['910GBRAMPTN', 'London Brampton', 'BMP', 'rail', 'Brampton'],
  );
  assert.deepEqual(
    (await world.calls(station.id)).map(({ platform, uid, headsign }) => [platform, uid, headsign]),
    [
      ['10B', 'P00000', 'Colne'],
      ['A', 'P00001', 'Ashby'],
    ],
  );

  const network = await world.timetable.network();
  assert.equal(network.stops.changeSeconds[network.stopIndex(station.id)], 600);
  const listed = (await world.timetable.stations()).find(({ code }) => code === 'BMP');
  assert.deepEqual(listed.otherIds, ['910GBRAMLL', '910GBRAMXR']);
});

it('makes a line of the trains between two stations, and another of their replacement buses', async (t) => {
  const bus = { calls: 'A 23:00, C 23:50', line: 'GW_RRB', type: 714 };
  const { timetable } = await imported(t, { railTimetable: railTables([DOWN, UP, bus]) });
  const routes = await timetable.routesAt('910GASHBY');
  assert.deepEqual(
    routes.map(({ shortName, longName, mode, colour, directions }) => [
      shortName,
      longName,
      mode,
      colour,
      directions.map(({ headsign }) => headsign),
    ]),
    [
      ['GWR', 'Ashby – Colne', 'rail', '#0A493E', ['Colne', 'Ashby']],
      ['GWR', 'Ashby – Colne replacement bus', 'bus', '#0A493E', ['Colne']],
    ],
  );
});

it('runs no train past the last date that the feed vouches for', async (t) => {
  const { times } = await imported(t, { railTimetable: railTables([DOWN]) });
  assert.deepEqual(await times('910GASHBY', '2027-04-15', '2027-04-20'), ['09:00']);
});

it('lists a train to a place of unknown position, but never sends a rider to 0,0', async (t) => {
  const world = await imported(t, { railTimetable: railTables([{ calls: 'C 09:00, D 09:30' }]) });
  const trip = await world.firstTrip('910GCOLNE', FRIDAY);
  assert.deepEqual(
    trip.stopTimes.map(({ name, along }) => [name, along]),
    [
      ['Colne', 0],
      ['Docks Ferry', 0],
    ],
  );
  const nearby = await world.timetable.stopsNear({ ...pointAt(20), radius: 800 });
  assert.deepEqual(
    nearby.map((stop) => stop.name),
    ['Colne'],
  );
  assert.equal((await world.timetable.network()).calls.flags[1], 0);
});

it('carries a rider through where a train divides, on the days that both portions run', async (t) => {
  const tables = railTables([
    { calls: 'A 09:00, B 09:10, D 09:40' },
    { calls: 'B 09:13, C 09:25', days: '0000100' },
  ]);
  const [first, second] = tables.trips.map((trip) => trip.trip_id);
  const junction = { from_stop_id: '9100BRAMPTN10B', to_stop_id: '9100BRAMPTN10B' };
  tables.transfers = [{ ...junction, from_trip_id: first, to_trip_id: second, transfer_type: 4 }];
  const world = await imported(t, { railTimetable: tables });

  async function ridesOn(date) {
    const ends = { from: pointAt(0), to: pointAt(20) };
    const { body } = await world.post('/plan', { ...ends, departAt: `${date}T08:50` });
    return body.itineraries.map(({ legs }) => legs.map((leg) => `${leg.fromName}-${leg.toName}`));
  }
  assert.deepEqual(await ridesOn(FRIDAY), [['Ashby-Colne']]);
  assert.deepEqual(await ridesOn('2027-01-16'), []);

  world.setTime(`${FRIDAY}T08:50`);
  const headsignsAt = async (id) =>
    (await world.get(`/stops/${id}/departures`)).body.departures.map((row) => row.headsign);
  assert.deepEqual(await headsignsAt('910GASHBY'), ['Docks Ferry & Colne']);
  assert.deepEqual(await headsignsAt('910GBRAMPTN'), ['Docks Ferry', 'Colne']);
});

describe('the real rail feed', needsShared, () => {
  const start = async (t, file, at) =>
    imported(t, { railTimetable: await readShared(`data/rail/${file}`) }, { at });

  it('in its older layout names lines by operator, not by code', async (t) => {
    const world = await start(t, 'gtfs-kent-house-croydon-leeds.zip', '2026-08-14T06:00');
    const badges = new Set(
      (await world.calls('910GLEEDS', '2026-08-14')).map((call) => call.routeShortName),
    );
    assert.deepEqual([...badges].sort(), ['CrossCountry', 'LNER', 'Link', 'Northern', 'TPE']);
  });

  it('in its current layout runs the sleeper through to Aberdeen and back', async (t) => {
    const world = await start(t, 'gtfs-mini.zip', '2026-08-10T19:30');
    const ends = await Promise.all(['910GEUSTON', '910GABRDEEN'].map(world.timetable.stop));
    for (const [from, to] of [ends, ends.toReversed()]) {
      const { itineraries } = (await world.post('/plan', { from, to })).body;
      assert.deepEqual(
        itineraries[0].legs.map((leg) => [leg.fromName, leg.toName]),
        [[from.name, to.name]],
      );
      const { departures } = (await world.get(`/stops/${from.id}/departures`)).body;
      assert.equal(departures.length, 1);
    }
    assert.equal(world.report.sources.railTimetable.skipped.count, 0);
  });

  it('in its current layout names every destination of a train until it divides', async (t) => {
    const world = await start(t, 'gtfs-mini.zip', '2026-08-10T06:00');
    const headsigns = (await world.calls('910GEUSTON', '2026-08-10', '2026-09-30')).map(
      (call) => call.headsign,
    );
    assert.ok(headsigns.includes('Inverness, Aberdeen and Fort William'));
    const { routes } = await world.timetable.catalogue();
    assert.ok(
      routes.some(({ shortName, colour }) => shortName === 'Windrush' && colour === '#DC241F'),
    );
    assert.ok(routes.every(({ shortName }) => /^.{2,12}$/.test(shortName)));
  });
});
