import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  EASTBOUND,
  LATER,
  assertBetween,
  bus,
  clockOf,
  instant,
  startBuses,
} from '../../support/buses.js';
import { STOPS, gtfsZip } from '../../support/gtfs.js';

describe('a tracked bus', () => {
  test('a late row outlasts its timetabled time, shows it, and counts the stops', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:13': 0.25, '09:14': 0.5 });
    const row = await town.row('D');
    assert.deepEqual(
      [
        row.isRealtime,
        row.status,
        clockOf(row.scheduledTime),
        row.stopsAway,
        clockOf(row.liveUntil),
      ],
      [true, 'delayed', '09:12', 3, '09:16'],
    );
    assertBetween(row.expectedTime, '09:22', '09:25');
  });

  test('a bus over an hour late is still on the board', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '10:20': 0.25, '10:21': 0.5 });
    assertBetween((await town.row('B')).expectedTime, '10:22', '10:24');
  });

  test('a late bus is listed after a punctual one that will come first', async (t) => {
    const town = await startBuses(t, [EASTBOUND, LATER]);
    await town.report('09:16', bus(0.5), bus(1.5, { leaves: '09:10', vehicle: '102' }));
    const rows = await town.rows('D');
    assert.deepEqual(
      rows.map((row) => [clockOf(row.scheduledTime), row.status]),
      [
        ['09:22', 'on_time'],
        ['09:12', 'delayed'],
      ],
    );
  });

  test('a bus too little late to be called so also stays 5 minutes when its signal goes', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:03:30': 0.5 });
    assertBetween((await town.row('D')).expectedTime, '09:12:01', '09:12:59');
    await town.report('09:17');
    assert.equal((await town.row('D')).note, 'no_signal');
    await town.report('09:18');
    assert.deepEqual(await town.rows('D'), []);
  });

  test('a bus standing at the stop has not passed it', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:03': 0.75, '09:04': 1, '09:09': 1.01 });
    assertBetween((await town.row('B')).expectedTime, '09:09', '09:10');
  });

  test('a bus that has passed goes at once, and never comes back', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:02': 1.5, '09:03': 2.1 });
    assert.deepEqual(await town.rows('C'), []);
    await town.drive({ '09:04': 1.8 });
    assert.deepEqual(await town.rows('C'), []);
    await town.report('09:07');
    assert.deepEqual(await town.rows('C'), []);
  });

  test('a row turns from Live to Scheduled when its report is over 120 s old', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:01': 0.25, '09:02': 0.5 });
    await town.report('09:04');
    assert.equal((await town.row('D')).isRealtime, true);
    town.clock.set(instant('09:04:01'));
    const { isRealtime, expectedTime, note } = await town.row('D');
    assert.deepEqual([isRealtime, expectedTime, note], [false, undefined, undefined]);
  });

  test('a late bus that loses its signal stays until 5 minutes after it was expected', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:13': 0.25, '09:14': 0.5 });
    const goes = instant((await town.row('D')).expectedTime) + 300;
    await town.report('09:25');
    town.clock.set(goes);
    const row = await town.row('D');
    assert.deepEqual(
      [row.isRealtime, row.expectedTime, row.note],
      [false, undefined, 'signal_lost'],
    );
    town.clock.set(goes + 1);
    assert.deepEqual(await town.rows('D'), []);
  });

  test('its trip has actual times behind it, expected ones ahead, and a marker', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:05': 0.775, '09:07': 1.275 });
    const row = await town.row('D');
    const { trip, vehicle, feed } = await town.follow(row.tripId);
    assert.deepEqual([trip.state, feed], ['live', 'ok']);
    assert.deepEqual(
      trip.stopTimes.map((call) => call.passed ?? false),
      [true, true, false, false, false],
    );
    assertBetween(trip.stopTimes[1].actualTime, '09:05:50', '09:06:10');
    assert.equal(trip.stopTimes[3].expectedTime, row.expectedTime);
    assert.deepEqual([vehicle.currentStopSeq, vehicle.bearing], [2, 90]);
  });
});

describe('a journey that has never reported', () => {
  async function withSilentBus(t, silent) {
    const town = await startBuses(t, [EASTBOUND, { ...LATER, ...silent }]);
    const notesAt = async (time, east) => {
      await town.report(time, bus(east));
      return (await town.rows('B')).map((row) => row.note);
    };
    return { town, notesAt };
  }

  test('says so once it should have started, and stays 3 minutes past its time', async (t) => {
    const { notesAt } = await withSilentBus(t);
    assert.deepEqual(await notesAt('09:09', 2.1), [undefined]);
    assert.deepEqual(await notesAt('09:11', 2.5), ['no_signal']);
    assert.deepEqual(await notesAt('09:17', 3.5), ['no_signal']);
    assert.deepEqual(await notesAt('09:17:15', 3.6), []);
  });

  test('is plainly Scheduled on a line with no tracked bus', async (t) => {
    const { notesAt } = await withSilentBus(t, { line: '8' });
    assert.deepEqual(await notesAt('09:11', 2.5), [undefined]);
    assert.deepEqual(await notesAt('09:15', 3.5), []);
  });

  test('is not blamed while the feed is down', async (t) => {
    const { town, notesAt } = await withSilentBus(t);
    await notesAt('09:08', 2);
    town.served.busSiri = 503;
    await town.pollAt('09:12');
    assert.equal((await town.row('B')).note, undefined);
  });
});

describe('the state of the feed', () => {
  const feedAt = async (town, stop = 'B') => (await town.board(stop)).feed;

  test('is none when no position feed is configured', async (t) => {
    assert.equal(await feedAt(await startBuses(t, [EASTBOUND], { feeds: [] })), 'none');
  });

  test('is failed everywhere until it has been read, then none where it carries no data', async (t) => {
    const stops = { ...STOPS, X: { ...STOPS.X, id: '6090X' }, Y: { ...STOPS.Y, id: '6090Y' } };
    const town = await startBuses(
      t,
      gtfsZip([EASTBOUND, { line: '8', calls: 'X 09:30, Y 09:40' }], { stops }),
    );
    await town.pollAt('09:00');
    assert.deepEqual([await feedAt(town), await feedAt(town, '6090X')], ['failed', 'failed']);
    await town.report('09:01', bus(0.25));
    assert.deepEqual([await feedAt(town), await feedAt(town, '6090X')], ['ok', 'none']);
    town.served.busSiri = 503;
    await town.pollAt('09:05');
    assert.deepEqual([await feedAt(town), await feedAt(town, '6090X')], ['failed', 'none']);
  });

  test('turns failed only after 2 minutes without an answer, and recovers', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.report('09:01', bus(0.25));
    town.served.busSiri = 500;
    await town.pollAt('09:03');
    assert.equal(await feedAt(town), 'ok');
    await town.pollAt('09:03:15');
    assert.equal(await feedAt(town), 'failed');
    await town.report('09:04', bus(0.9));
    assert.equal(await feedAt(town), 'ok');
  });

  test('covers an area for 30 days after it last carried a bus there, matched or not', async (t) => {
    const town = await startBuses(t, [EASTBOUND], { feeds: ['busRealtime'] });
    await town.report('09:01', bus(0.25, { feedTripId: 'unknown' }));
    await town.report('2027-02-14T09:00');
    assert.equal(await feedAt(town), 'ok');
    await town.report('2027-02-14T09:02');
    assert.equal(await feedAt(town), 'none');
  });

  test('is none at a tram stop that no feed covers', async (t) => {
    const town = await startBuses(t, [
      EASTBOUND,
      { line: 'T', type: 0, calls: 'X 09:30, Y 09:40' },
    ]);
    assert.equal(await feedAt(town, 'X'), 'none');
  });
});
