import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso } from '../../../functions/src/time/london.js';
import {
  EASTBOUND,
  WESTBOUND,
  assertBetween,
  bus,
  clockOf,
  instant,
  startBuses,
} from '../../support/buses.js';
import { gtfsTables, gtfsZip, zipTables } from '../../support/gtfs.js';

const after = (time, minutes) => toIso(instant(time) + minutes * 60);
const tripAt = (leaves, line) => ({
  line,
  calls: [...'ABCDE']
    .map((stop, index) => `${stop} ${clockOf(after(leaves, 4 * index))}`)
    .join(', '),
});
const TRIPS = [EASTBOUND, ...['08:00', '08:20', '08:40'].map((leaves) => tripAt(leaves, '8'))];

/** Drives from A to past C, taking `minutes` from B to C, where the timetable allows 4. */
async function driveThrough(town, leaves, minutes, line = '8') {
  const places = [
    [2, 0.5],
    [4, 1],
    [4 + minutes / 2, 1.5],
    [4 + minutes, 2],
    [5 + minutes, 2.25],
  ];
  for (const [minute, east] of places)
    await town.report(after(leaves, minute), bus(east, { leaves, line }));
}

async function quotedMinutesFromBToC(town, leaves = '09:00') {
  await town.report(after(leaves, 2), bus(0.5, { leaves }));
  const leaving = async (stop) =>
    instant((await town.rows(stop)).find((row) => row.isRealtime).expectedTime);
  return ((await leaving('C')) - (await leaving('B'))) / 60;
}

async function inTraffic(t) {
  const town = await startBuses(t, TRIPS);
  for (const leaves of ['08:00', '08:20', '08:40']) await driveThrough(town, leaves, 10);
  return town;
}

const assertWithin = (value, lowest, highest) =>
  assert.ok(value >= lowest && value <= highest, `${value} is not within ${lowest} to ${highest}`);

test('with nothing learned, the time quoted is a little before the timetable would give', async (t) => {
  const town = await startBuses(t, TRIPS);
  await town.drive({ '09:02': 0.5 });
  assertBetween((await town.row('D')).expectedTime, '09:11', '09:11:45');
});

/**
 * Drives a bus every 15 minutes, each ahead of time at D by `minutesEarly(index)`, and gives the
 * seconds by which each was quoted there before its timetabled time, 10 minutes ahead.
 */
async function secondsQuotedEarly(t, minutesEarly) {
  const departures = Array.from({ length: 16 }, (_, index) => after('10:00', 15 * index));
  const town = await startBuses(
    t,
    departures.map((leaves) => tripAt(leaves, '7')),
  );
  const seconds = [];
  for (const [index, leaves] of departures.entries()) {
    await town.report(after(leaves, 2), bus(0.5, { leaves }));
    const row = (await town.rows('D')).find(({ isRealtime }) => isRealtime);
    seconds.push(instant(row.scheduledTime) - instant(row.expectedTime));
    await town.report(after(leaves, 13 - minutesEarly(index)), bus(3.25, { leaves }));
  }
  return seconds;
}

test('where buses run like clockwork, they come to be quoted nearer their time', async (t) => {
  const seconds = await secondsQuotedEarly(t, () => 0);
  assertWithin(seconds[0], 40, 60);
  assertWithin(seconds.at(-1), 0, 30);
});

test('where some buses come early, the margin widens', async (t) => {
  const seconds = await secondsQuotedEarly(t, (index) => (index % 2 ? -2 : 2));
  assertWithin(seconds.at(-1) - seconds[0], 5, 30);
});

test('traffic met by buses of another line slows the prediction', async (t) => {
  assertWithin(await quotedMinutesFromBToC(await inTraffic(t)), 6.5, 10);
});

test('so does traffic met by buses that the timetable lacks', async (t) => {
  const town = await startBuses(t, [EASTBOUND]);
  for (const leaves of ['08:00', '08:20', '08:40']) await driveThrough(town, leaves, 10, '7');
  assert.equal((await town.rows('D')).length, 1);
  assertWithin(await quotedMinutesFromBToC(town), 6.5, 10);
});

test('one bus held for a quarter of an hour is not taken for traffic', async (t) => {
  const town = await startBuses(t, TRIPS);
  await driveThrough(town, '08:00', 4);
  await driveThrough(town, '08:20', 19);
  assertWithin(await quotedMinutesFromBToC(town), 3.5, 5);
});

test('what is learned survives a new instance and a new import', async (t) => {
  const town = await inTraffic(t);
  town.served.busTimetable = gtfsZip([WESTBOUND, ...TRIPS]);
  await town.jobs.importTimetable();
  const expected = await quotedMinutesFromBToC(await inTraffic(t));
  assert.equal(await quotedMinutesFromBToC(await town.newInstance()), expected);
});

test("a weekday morning's traffic is expected on Monday morning, and not on Sunday", async (t) => {
  const town = await inTraffic(t);
  const sunday = await quotedMinutesFromBToC(town, '2027-01-17T09:00');
  const monday = await quotedMinutesFromBToC(town, '2027-01-18T09:00');
  assertWithin(sunday, 3.5, 4);
  assertWithin(monday, 5, 10);
});

test('a driver who has been slow is expected to stay so', async (t) => {
  const [slow, unknown] = [await startBuses(t, [EASTBOUND]), await startBuses(t, [EASTBOUND])];
  await slow.drive({ '09:00': 0, '09:03': 0.5, '09:06': 1, '09:09': 1.5, '09:12': 2 });
  await unknown.drive({ '09:12': 2 });
  const expected = async (town) => instant((await town.row('D')).expectedTime);
  assertWithin((await expected(slow)) - (await expected(unknown)), 15, 120);
});

for (const [name, change, earliest, latest] of [
  ['stays early where nothing holds it', {}, '09:07', '09:09'],
  ['waits at a timing point', { timepoint: 1 }, '09:10', '09:12'],
  ['waits out a layover', { arrival_time: '09:07:00' }, '09:11', '09:12'],
]) {
  test(`an early bus ${name}`, async (t) => {
    const tables = gtfsTables([EASTBOUND]);
    tables.stop_times.forEach((call, seq) =>
      Object.assign(call, { timepoint: 0 }, seq === 2 && change),
    );
    const town = await startBuses(t, zipTables(tables));
    await town.drive({ '09:02': 1.5, '09:03': 1.75 });
    assertBetween((await town.row('D')).expectedTime, earliest, latest);
  });
}

test('a late bus delays the next journey of its block, until that one reports', async (t) => {
  const town = await startBuses(
    t,
    [EASTBOUND, WESTBOUND].map((trip) => ({ ...trip, block: '12' })),
  );
  await town.drive({ '09:01': 0.25, '09:02': 0.5 });
  assert.equal((await town.row('E')).isRealtime, false);

  await town.drive({ '09:20': 2, '09:21': 2.25 });
  const row = await town.row('E');
  assert.deepEqual([row.status, row.stopsAway, row.note], ['delayed', undefined, undefined]);
  assertBetween(row.expectedTime, '09:27', '09:30');

  const spare = bus(4, { vehicle: '102', leaves: '09:20', from: 'E', to: 'A' });
  await town.report('09:22', bus(2.5), spare);
  assertBetween((await town.row('E')).expectedTime, '09:22', '09:23');
});

test('a countdown does not jitter as the bus stops and starts between 15 s polls', async (t) => {
  const town = await startBuses(t, [EASTBOUND]);
  const quoted = [];
  for (let poll = 4; poll < 24; poll++) {
    await town.report(after('09:00', poll / 4), bus((poll - (poll % 2)) / 16));
    quoted.push(instant((await town.row('D')).expectedTime));
  }
  assert.deepEqual(quoted, quoted.toSorted());
  assertWithin(quoted.at(-1) - quoted[0], 0, 45);
});
