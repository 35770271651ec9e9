import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  EASTBOUND,
  WESTBOUND,
  assertBetween,
  bus,
  clockOf,
  startBuses,
} from '../../support/buses.js';

const scheduled = (rows) => rows.map((row) => clockOf(row.scheduledTime));
const liveness = (rows) => rows.map((row) => row.isRealtime);

describe('a route that meets itself', () => {
  const LOOP = { calls: 'B 09:00, C 09:04, L 09:08, B 09:12' };
  const TWICE = { calls: 'A 09:00, B 09:04, L 09:08, B 09:12, C 09:16' };
  const OUT_AND_BACK = { calls: 'A 09:00, B 09:04, C 09:08, B 09:12, A 09:16' };

  test('a bus at the start of a loop has not finished it', async (t) => {
    const town = await startBuses(t, [LOOP]);
    await town.drive({ '08:58': 1, '09:03': 1, '09:11': 1 }, { from: 'B', to: 'B' });
    assert.deepEqual(liveness(await town.rows('B')), [true]);
    assertBetween((await town.row('C')).expectedTime, '09:13', '09:16');
  });

  test('a bus that ends a loop does not start it again', async (t) => {
    const town = await startBuses(t, [LOOP]);
    const lap = { '09:02': 1.5, '09:06': [1.75, 0.5], '09:10': [1.25, 0.5], '09:12': 1 };
    await town.drive({ ...lap, '09:13': 1, '09:14': 1.25, '09:15': 1.5 }, { from: 'B', to: 'B' });
    assert.deepEqual(await town.rows('C'), []);
  });

  test('a stop visited twice loses only the visit that is over', async (t) => {
    const town = await startBuses(t, [TWICE]);
    await town.drive({ '09:02': 0.5, '09:03': 0.75 }, { to: 'C' });
    assert.deepEqual(scheduled(await town.rows('B')), ['09:04', '09:12']);
    await town.drive({ '09:05': [1.125, 0.25], '09:06': [1.25, 0.5] }, { to: 'C' });
    assert.deepEqual(scheduled(await town.rows('B')), ['09:12']);
    assertBetween((await town.row('B')).expectedTime, '09:10:30', '09:13');
    await town.drive({ '09:08': [1.5, 1], '09:10': [1.25, 0.5], '09:13': 1.25 }, { to: 'C' });
    assert.deepEqual(await town.rows('B'), []);
  });

  test('a late bus on an out-and-back road is not taken for a punctual one coming back', async (t) => {
    const town = await startBuses(t, [OUT_AND_BACK]);
    await town.drive({ '09:13': 0.25, '09:14': 0.5 }, { to: 'A' });
    assert.deepEqual(scheduled(await town.rows('B')), ['09:04', '09:12']);
    assertBetween((await town.row('C')).expectedTime, '09:18', '09:21');
  });

  test('a bus first seen on its way back is not taken for a late one going out', async (t) => {
    const town = await startBuses(t, [OUT_AND_BACK]);
    await town.drive({ '09:07': 1.75, '09:08': 1.5 }, { to: 'A' });
    assert.deepEqual(await town.rows('C'), []);
    assert.deepEqual(liveness(await town.rows('B')), [true]);
  });

  test('a bus held up just short of the turn has not turned', async (t) => {
    const town = await startBuses(t, [OUT_AND_BACK]);
    const held = { '09:06': 1.5, '09:07': 1.9, '09:08': 1.88, '09:09': 1.9, '09:10': 1.87 };
    await town.drive(held, { to: 'A' });
    assert.deepEqual(liveness(await town.rows('C')), [true]);
    await town.drive({ '09:12': 1.6 }, { to: 'A' });
    assert.deepEqual(await town.rows('C'), []);
  });
});

describe('GPS faults', () => {
  for (const [name, place] of [
    ['along the route', 3.8],
    ['off the route', [2, 9]],
  ]) {
    test(`a jump ${name} passes no stops and moves no marker`, async (t) => {
      const town = await startBuses(t, [EASTBOUND]);
      await town.drive({ '09:01': 0.25, '09:02': 0.5, '09:03': place });
      const row = await town.row('C');
      assert.equal(row.isRealtime, true);
      assert.equal((await town.follow(row.tripId)).vehicle.along, 500);
      await town.drive({ '09:04': 0.95 });
      assertBetween((await town.row('C')).expectedTime, '09:07', '09:09');
    });
  }

  test('a jump in the very first report is taken back', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:06': 3.2, '09:07': 0.5, '09:08': 0.75 });
    assert.deepEqual(liveness(await town.rows('B')), [true]);
  });

  test('the report after a jump is believed, and points the right way', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:01': 0.25, '09:02': 3.8, '09:03': 0.75 });
    const { vehicle } = await town.follow((await town.row('B')).tripId);
    assert.deepEqual([vehicle.along, vehicle.bearing], [750, 90]);
  });

  test('a bus that circles a bus station stays live', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:07': 1.75, '09:08': 2 });
    await town.drive({ '09:09': [1.8, 0.05], '09:12': [1.8, 0.05] }, { bearing: 10 });
    assert.deepEqual(liveness(await town.rows('C')), [true]);
  });

  test('a position that was stuck catches up', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    const stuck = { '09:01': 0.25, '09:02': 0.5, '09:09': 0.5 };
    await town.drive({ ...stuck, '09:09:15': 2.3, '09:09:30': 2.4 });
    assert.deepEqual(await town.rows('C'), []);
    assert.equal((await town.row('D')).stopsAway, 1);
  });

  test('a report from outside Britain is ignored', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:01': 0.25, '09:02': 0.5 });
    await town.report('09:03', bus(0, { lat: 0, lon: 0 }));
    await town.report('09:03:30', bus(0, { lat: 0, lon: 0 }));
    assert.deepEqual(liveness(await town.rows('B')), [true]);
  });
});

describe('a bus that leaves its journey', () => {
  test('a diversion is signal lost until the bus rejoins', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:08': 0.5, '09:09': 0.75, '09:10': [0.9, 0.6] });
    const { tripId, isRealtime, note } = await town.row('D');
    assert.deepEqual([isRealtime, note], [false, 'signal_lost']);
    const { trip, vehicle } = await town.follow(tripId);
    assert.deepEqual([trip.state, vehicle.along], ['signal_lost', undefined]);

    await town.drive({ '09:12': [1.8, 0.6], '09:14': 2.4 });
    assert.deepEqual(liveness(await town.rows('D')), [true]);
    assert.deepEqual(await town.rows('C'), []);
  });

  for (const feed of ['busSiri', 'busRealtime']) {
    test(`a journey cut short for another is signal lost at once (${feed})`, async (t) => {
      const town = await startBuses(t, [EASTBOUND, WESTBOUND], { feeds: [feed] });
      await town.drive({ '09:25': 1.5, '09:26': 1.75 });
      await town.report(
        '09:27',
        bus(1.9, { leaves: '09:20', from: 'E', to: 'A', feedTripId: 'VJ1' }),
      );
      const row = await town.row('D');
      assert.deepEqual(
        [row.headsign, row.isRealtime, row.note],
        ['E Street', false, 'signal_lost'],
      );
      assert.equal((await town.follow(row.tripId)).vehicle, undefined);
    });

    test(`so too when the timetable lacks the other journey (${feed})`, async (t) => {
      const town = await startBuses(t, [EASTBOUND], { feeds: [feed] });
      await town.drive({ '09:05': 1.25, '09:06': 1.5 });
      await town.report('09:07', bus(1.7, { leaves: '09:07', line: '9', feedTripId: 'other' }));
      assert.deepEqual(liveness(await town.rows('D')), [false]);
    });
  }

  test('a bus that turns round with its journey still set stops counting down', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:05': 1.25, '09:07': 1.8, '09:07:30': 1.5, '09:08': 0.9 });
    assert.deepEqual(liveness(await town.rows('D')), [false]);
    assert.deepEqual(await town.rows('B'), []);
  });

  test('a bus whose destination is changed to an earlier stop is not live beyond it', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.report('09:01', bus(0.25));
    await town.report('09:02', bus(0.5, { to: 'C' }));
    assert.deepEqual(liveness([await town.row('B'), await town.row('D')]), [true, false]);
  });

  test('a bus heading for the depot with its journey still set stays finished', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:10': 2.5 });
    const { tripId } = await town.row('D');
    await town.drive({
      '09:14': 3.5,
      '09:16': 4,
      '09:20': 2.5,
      '09:26': 0,
      '09:27': 0,
      '09:28': 0.3,
    });
    for (const stop of 'ABCD') assert.deepEqual(await town.rows(stop), []);
    const { trip, vehicle } = await town.follow(tripId);
    assert.deepEqual([trip.state, vehicle], ['finished', undefined]);
  });

  test('a bus that turns off for the depot short of its last stop has finished', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:10': 2.5 });
    const { tripId } = await town.row('D');
    await town.drive({ '09:15': 3.75, '09:17': [3.8, 0.8] });
    assert.equal((await town.follow(tripId)).trip.state, 'finished');
  });

  test('a bus first seen on its way to the depot leaves no row', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:25': 2.75 });
    for (const place of [{ '09:26': 2.25 }, { '09:27': 1.75 }]) {
      await town.drive(place);
      for (const stop of 'ABCD') assert.deepEqual(await town.rows(stop), []);
    }
  });

  test('a vehicle says where it drove from, unless it was first seen or has left its route', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:01': 0.25 });
    const { tripId } = await town.row('D');
    const { along, timestamp, previous } = (await town.follow(tripId)).vehicle;
    assert.equal(previous, undefined);
    await town.drive({ '09:02': 0.5 });
    assert.deepEqual((await town.follow(tripId)).vehicle.previous, { along, timestamp });
    await town.drive({ '09:04': [0.6, -0.9] });
    assert.equal((await town.follow(tripId)).vehicle.previous, undefined);
  });

  test('a bus parked on its route stops counting down in the end', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:01': 0.25, '09:02': 0.5, '09:30': 0.5 });
    assert.deepEqual(liveness(await town.rows('B')), [true]);
    await town.drive({ '09:45': 0.5, '10:00': 0.5 });
    assert.deepEqual(await town.rows('B'), []);
  });
});

describe('before a journey starts', () => {
  test('a bus waiting at its first stop is live and does not leave early', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '08:50': 0, '08:51': 0.01 });
    const row = await town.row('A');
    assert.deepEqual([row.isRealtime, row.expectedTime], [true, row.scheduledTime]);
    assertBetween((await town.row('B')).expectedTime, '09:03', '09:05');
  });

  test('a bus still at its first stop after its time grows later', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '08:59': 0, '09:07': 0 });
    assert.equal((await town.row('A')).status, 'delayed');
    assertBetween((await town.row('B')).expectedTime, '09:10', '09:12');
  });

  test('a bus that really leaves 6 minutes early is followed', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '08:57': 0.75, '08:59': 1.25 });
    assert.deepEqual([await town.rows('B'), liveness(await town.rows('C'))], [[], [true]]);
  });

  test('a bus laying over beyond its first stop has not left it', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '08:50': 0, '08:52': 0.35, '08:58': 0.12, '09:01': 0.12 });
    assert.deepEqual(liveness(await town.rows('A')), [true]);
  });

  test('a bus that sets its journey while still driving in passes no stops', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '08:52': 2.5, '08:56': 1.6, '09:00': 0.8 });
    for (const stop of 'ABC') assert.deepEqual(liveness(await town.rows(stop)), [false]);
    await town.drive({ '09:03': 0, '09:04': 0.25 });
    assert.deepEqual(liveness(await town.rows('B')), [true]);
  });

  test('a bus that drives in late, with its journey set, is found when it sets off', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:02': 1.8, '09:03': 1.4, '09:04': 0.9 });
    assert.deepEqual(liveness(await town.rows('B')), [false]);
    await town.drive({ '09:07': 0, '09:08': 0.25 });
    assertBetween((await town.row('B')).expectedTime, '09:10', '09:12');
  });
});

describe('several vehicles', () => {
  const other = (east, more) => bus(east, { vehicle: '999', ...more });

  for (const [name, decoy] of [
    ['off the route', other(2, { north: 3 })],
    ['parked at the first stop', other(0)],
    ['parked along the route', other(1.2)],
    ['parked at the last stop', other(4)],
  ]) {
    test(`of two buses on one journey, the one that drives it beats one ${name}`, async (t) => {
      const town = await startBuses(t, [EASTBOUND]);
      await town.report('09:05', decoy);
      await town.report('09:06', decoy, bus(0.25));
      await town.report('09:07', decoy, bus(0.5));
      const rows = await town.rows('B');
      assert.deepEqual(liveness(rows), [true]);
      assert.equal((await town.follow(rows[0].tripId)).vehicle.vehicleId, '101');
    });
  }

  test('a second bus takes over a silent one without bringing back a passed stop', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.drive({ '09:03': 0.75, '09:05': 1.25 });
    await town.drive({ '09:07': 0.25, '09:08': 0.5 }, { vehicle: '999' });
    assert.deepEqual(await town.rows('B'), []);
    assertBetween((await town.row('C')).expectedTime, '09:12', '09:15');
  });

  for (const feed of ['busSiri', 'busRealtime']) {
    test(`one fleet number at two operators is two buses (${feed})`, async (t) => {
      const trips = [EASTBOUND, { ...EASTBOUND, operator: 'RIVL' }];
      const town = await startBuses(t, trips, { feeds: [feed] });
      const rival = (east, seen) => bus(east, { operator: 'RIVL', feedTripId: 'VJ1', seen });
      await town.report('09:06', bus(1.5), rival(0.25, '09:05:50'));
      await town.report('09:07', bus(1.75, { seen: '09:06:50' }), rival(0.5));
      const rows = await town.rows('D');
      assert.deepEqual(
        rows.map((row) => [row.operatorName, row.stopsAway]),
        [
          ['TEST Travel', 2],
          ['RIVL Travel', 3],
        ],
      );
    });
  }

  test('of a vehicle listed twice, the newer report counts', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.report('09:05', bus(1.25), bus(0.75, { seen: '09:03:30' }));
    assert.deepEqual(await town.rows('B'), []);
  });
});

describe('the age of a report', () => {
  test('an old report in a fresh feed is not live', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.report('09:05', bus(0.5, { seen: '09:02' }));
    const { tripId, isRealtime } = await town.row('D');
    assert.equal(isRealtime, false);
    assert.equal(clockOf((await town.follow(tripId)).vehicle.timestamp), '09:02');
    await town.report('09:07:01', bus(0.5, { seen: '09:02' }));
    assert.equal((await town.follow(tripId)).vehicle, undefined);
  });

  test('a future-dated report is not live, and does not block true ones', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.report('09:01', bus(0.25, { seen: '2040-01-15T09:01' }));
    assert.deepEqual(liveness(await town.rows('D')), [false]);
    await town.report('09:02', bus(0.5));
    assert.deepEqual(liveness(await town.rows('D')), [true]);
  });

  test('a future-dated report does not come true when the clock reaches it', async (t) => {
    const town = await startBuses(t, [EASTBOUND]);
    await town.report('09:01', bus(0.25, { seen: '09:06' }));
    await town.pollAt('09:06');
    assert.deepEqual(liveness(await town.rows('D')), [false]);
  });
});
