import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBusTimes } from '../../../functions/src/live/bus/createBusTimes.js';
import { realtimeFile } from '../../support/busFeeds.js';
import { EASTBOUND, LATER, bus, clockOf, instant, startBuses } from '../../support/buses.js';
import { STOPS, gtfsTables, gtfsZip, zipTables } from '../../support/gtfs.js';

const REALTIME = { feeds: ['busRealtime'] };
const BOTH = { feeds: ['busRealtime', 'busSiri'] };
const liveTimes = (rows) =>
  rows.flatMap((row) => (row.isRealtime ? clockOf(row.scheduledTime) : []));

test('a GTFS-RT start time in summer is read as UTC', async (t) => {
  const town = await startBuses(t, [EASTBOUND], { ...REALTIME, at: '2027-07-02T08:00' });
  await town.report('2027-07-02T09:02', bus(0.5, { leaves: '2027-07-02T09:00' }));
  assert.deepEqual(liveTimes(await town.rows('D')), ['08:12']);
});

for (const feed of BOTH.feeds) {
  test(`a bus after midnight is matched to the day before's trip (${feed})`, async (t) => {
    const friday = { days: '0000100', calls: 'A 24:30, B 24:34, E 24:46' };
    const town = await startBuses(t, [friday], { feeds: [feed] });
    await town.report('2027-01-16T00:32', bus(0.5, { leaves: '2027-01-16T00:30' }));
    assert.deepEqual(liveTimes(await town.rows('B')), ['00:34']);
  });

  test(`a bus that still names yesterday's journey is not today's (${feed})`, async (t) => {
    const town = await startBuses(t, [EASTBOUND], { feeds: [feed] });
    await town.report('09:02', bus(0.5, { leaves: '2027-01-14T09:00' }));
    assert.deepEqual(liveTimes(await town.rows('D')), []);
  });

  test(`boards stay live when ${feed} fails`, async (t) => {
    const town = await startBuses(t, [EASTBOUND], BOTH);
    await town.report('09:01', bus(0.25));
    for (const [time, east] of [
      ['09:04', 0.9],
      ['09:04:15', 1.1],
    ]) {
      town.serve(time, [bus(east)]);
      town.served[feed] = 503;
      await town.pollAt(time);
    }
    const { feed: state, departures } = await town.board('C');
    assert.deepEqual([state, departures[0].stopsAway], ['ok', 1]);
  });
}

test('the start time picks among departures that share a trip id', async (t) => {
  const tables = gtfsTables([EASTBOUND]);
  tables.frequencies = [
    { trip_id: 'VJ0', start_time: '09:00:00', end_time: '10:00:00', headway_secs: 600 },
  ];
  const town = await startBuses(t, zipTables(tables), REALTIME);
  await town.report('09:21', bus(0.5, { leaves: '09:10' }));
  assert.deepEqual(liveTimes(await town.rows('D')), ['09:22']);
});

test('a journey published twice is matched by either id', async (t) => {
  const town = await startBuses(t, [EASTBOUND, { ...EASTBOUND, days: '1111100' }], REALTIME);
  await town.report('09:02', bus(0.5, { feedTripId: 'VJ1' }));
  assert.deepEqual(liveTimes(await town.rows('D')), ['09:12']);
});

test('a trip id that the timetable lacks is not guessed at, and is counted', async (t) => {
  const town = await startBuses(t, [EASTBOUND, LATER], REALTIME);
  const known = bus(0.25, { feedTripId: 'VJ1', leaves: '09:10', vehicle: '102' });
  await town.report('09:11', bus(2.5, { feedTripId: 'unknown' }), known);
  assert.deepEqual(liveTimes(await town.rows('D')), ['09:22']);
  const buses = { reporting: 2, matched: 1, matchedShare: 0.5 };
  assert.deepEqual((await town.get('/health')).body.buses, buses);
  assert.equal(town.log.entries.findLast((entry) => entry.matchedShare).matchedShare, 0.5);
});

test('a trip id that the timetable lacks is matched by route and start time', async (t) => {
  const town = await startBuses(t, [EASTBOUND, LATER], REALTIME);
  await town.report('09:02', bus(0.5, { feedTripId: 'unknown', feedRouteId: 'TEST:7' }));
  assert.deepEqual(liveTimes(await town.rows('D')), ['09:12']);
});

test('SIRI-VM names a journey that GTFS-RT does not, and GTFS-RT then moves it', async (t) => {
  const town = await startBuses(t, [EASTBOUND], BOTH);
  for (const [time, east] of [
    ['09:04', 0.95],
    ['09:04:15', 1.1],
  ]) {
    town.serve('09:04', [bus(0.95)]);
    const nameless = bus(east, { feedTripId: undefined, leaves: null, seen: time });
    town.served.busRealtime = realtimeFile([nameless], instant(time));
    await town.pollAt(time);
  }
  assert.equal((await town.row('C')).stopsAway, 1);
});

test('SIRI-VM is matched whatever its letter case, and from another stand', async (t) => {
  const town = await startBuses(t, [{ ...EASTBOUND, line: 'Red Arrow' }]);
  await town.report('09:02', bus(0.5, { line: 'red_arrow', operator: 'test', from: 'X' }));
  assert.deepEqual(liveTimes(await town.rows('D')), ['09:12']);
});

test("another operator's line, or the other direction, is not matched", async (t) => {
  const town = await startBuses(t, [EASTBOUND]);
  await town.report(
    '09:02',
    bus(0.5, { operator: 'RIVL' }),
    bus(0.5, { from: 'E', to: 'A', vehicle: '2' }),
  );
  assert.deepEqual(liveTimes(await town.rows('D')), []);
});

test("a London bus is matched although it reports under TfL's code", async (t) => {
  const inLondon = Object.entries(STOPS).map(([letter, stop]) => [
    letter,
    { ...stop, id: `4900${letter}` },
  ]);
  const town = await startBuses(t, gtfsZip([EASTBOUND], { stops: Object.fromEntries(inLondon) }));
  await town.report('09:02', bus(0.5, { operator: 'TFLO', originId: '4900A', to: null }));
  assert.deepEqual(liveTimes(await town.rows('4900D')), ['09:12']);
});

test('a London bus that matches no trip is found by its number plate for 5 minutes', async (t) => {
  const town = await startBuses(t, [EASTBOUND]);
  await town.report(
    '09:02',
    bus(0, { operator: 'TFLO', vehicle: 'LK67ENO', lat: 51.5, lon: -0.1 }),
  );
  const find = (time) =>
    createBusTimes(town).vehicleByPlate({ plate: 'lk67 eno', now: instant(time) });
  assert.equal((await find('09:07')).lat, 51.5);
  assert.equal(await find('09:07:01'), undefined);
});
