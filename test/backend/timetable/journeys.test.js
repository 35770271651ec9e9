import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { dateToDay, toIso } from '../../../functions/src/time/london.js';
import { gtfsTables, STOPS } from '../../support/gtfs.js';
import { clockTime, FRIDAY, imported } from './imported.js';

const MORNING = { calls: 'A 09:00, B 09:04, C 09:08' };
const buses = (t, trips, more, options) =>
  imported(t, { busTimetable: { ...gtfsTables(trips), ...more } }, options);

describe('service days', () => {
  it('follows weekdays, added dates and removed dates', async (t) => {
    const { times } = await buses(t, [{ ...MORNING, days: '1111100' }], {
      calendar_dates: [
        { service_id: 'VJ0', date: '20270117', exception_type: 1 },
        { service_id: 'VJ0', date: '20270118', exception_type: 2 },
      ],
    });
    const runs = await Promise.all(
      [15, 16, 17, 18, 19].map((date) => times('A', `2027-01-${date}`)),
    );
    assert.deepEqual(runs, [['09:00'], [], ['09:00'], [], ['09:00']]);
    assert.deepEqual(await times('A', '2027-12-31'), ['09:00']);
    assert.deepEqual(await times('A', '2028-01-03'), []);
  });

  it('takes a feed that has only calendar_dates.txt', async (t) => {
    const { calendar, ...tables } = gtfsTables([MORNING]);
    tables.calendar_dates = [{ service_id: 'VJ0', date: '20270116', exception_type: 1 }];
    const { times } = await imported(t, { busTimetable: tables });
    assert.deepEqual([await times('A'), await times('A', '2027-01-16')], [[], ['09:00']]);
  });

  it('offers no line whose dates have passed, but still tells alerts where it goes', async (t) => {
    const { timetable } = await buses(t, [MORNING], {}, { at: '2028-02-01' });
    assert.deepEqual(await timetable.routesAt(STOPS.A.id), []);
    const [route] = (await timetable.catalogue()).routes;
    assert.deepEqual(route.stopIds, [STOPS.A.id, STOPS.B.id, STOPS.C.id]);
  });

  it('puts times past 24:00 on the following dates', async (t) => {
    const { times } = await buses(t, [
      { days: '0000100', calls: 'A 23:50, B 25:20, C 48:30, D 49:00' },
    ]);
    assert.deepEqual(await times('B'), []);
    assert.deepEqual(await times('B', '2027-01-16'), ['01:20']);
    assert.deepEqual(await times('C', '2027-01-17'), ['00:30']);
  });

  it('counts from noon less 12 hours on the days that the clocks change', async (t) => {
    const { calls } = await buses(t, [{ days: '0000010', calls: 'A 26:30, B 26:40' }, MORNING]);
    const instants = async (date) =>
      (await calls('A', date)).map((call) => toIso(call.scheduledTime));
    assert.deepEqual(await instants('2027-03-28'), [
      '2027-03-28T02:30:00Z',
      '2027-03-28T08:00:00Z',
    ]);
    assert.deepEqual(await instants('2027-10-31'), [
      '2027-10-31T01:30:00Z',
      '2027-10-31T09:00:00Z',
    ]);
  });

  it("keeps last night's buses, however often it imports, until they have finished", async (t) => {
    const world = await buses(t, [{ calls: 'A 28:30, B 28:50, C 29:00' }, MORNING]);
    const tables = gtfsTables([{ id: 'N1', calls: 'A 28:35, B 28:55, C 29:05' }, MORNING]);
    for (const calendar of tables.calendar) calendar.start_date = '20270116';
    world.files.busTimetable = tables;

    for (const time of ['04:15', '04:25']) {
      await world.importAt(`2027-01-16T${time}`);
      assert.deepEqual(await world.times('B', '2027-01-16'), ['04:50', '09:04']);
      assert.deepEqual(await world.times('B', '2027-01-17'), ['04:55', '09:04']);
    }
    await world.importAt('2027-01-17T04:15');
    assert.deepEqual(await world.times('B', '2027-01-17'), ['04:55', '09:04']);
    assert.equal(world.report.sources.busTimetable.editions.length, 2);
  });

  it('keeps to the old timetable until the day that the new one starts', async (t) => {
    const world = await buses(t, [MORNING]);
    world.files.busTimetable = gtfsTables([{ calls: 'A 10:00, B 10:04, C 10:08' }]);
    world.files.busTimetable.calendar[0].start_date = '20270117';
    await world.importAt('2027-01-16T04:15');
    assert.deepEqual(await world.times('A', '2027-01-16', '2027-01-18'), ['09:00', '10:00']);
  });
});

describe('calls', () => {
  it('lists neither a last call nor one that only sets down', async (t) => {
    const world = await buses(t, [
      { calls: 'A 09:00, B 09:04 no-pickup, C 09:08 no-setdown, D 09:12' },
    ]);
    assert.deepEqual(await Promise.all([...'ABCD'].map((stop) => world.times(stop))), [
      ['09:00'],
      [],
      ['09:08'],
      [],
    ]);
    const onward = await world.timetable.onwardStops((await world.calls('A'))[0]);
    assert.deepEqual(
      onward.map((stop) => stop.name),
      ['B Street', 'D Street'],
    );
    assert.equal((await world.timetable.routesAt(STOPS.D.id))[0].shortName, '7');
  });

  it('lists both calls of a loop at one stop', async (t) => {
    const { calls } = await buses(t, [{ calls: 'A 09:00, B 09:04, L 09:08, B 09:12, A 09:16' }]);
    assert.deepEqual(
      (await calls('B')).map((call) => call.seq),
      [1, 3],
    );
  });

  async function timesOf(t, written) {
    const tables = gtfsTables([{ calls: 'A 0, B 0, D 0, E 0, F 0' }]);
    tables.stop_times.forEach((row, seq) =>
      Object.assign(row, { arrival_time: written[seq], departure_time: written[seq] }),
    );
    const world = await imported(t, { busTimetable: tables });
    const { stopTimes } = await world.firstTrip('A');
    const skipped = world.report.sources.busTimetable.skipped.count;
    return [
      stopTimes.map((call) => `${call.name[0]} ${clockTime(call.schedDep)}`).join(', '),
      skipped,
    ];
  }

  it('times untimed stops by distance', async (t) => {
    assert.deepEqual(await timesOf(t, ['09:00:00', '', '', '', '09:10:00']), [
      'A 09:00, B 09:02, D 09:06, E 09:08, F 09:10',
      0,
    ]);
  });

  it('reads times that wrap at midnight', async (t) => {
    assert.deepEqual(await timesOf(t, ['23:55', '23:59', '0:05', '0:08', '0:10']), [
      'A 23:55, B 23:59, D 00:05, E 00:08, F 00:10',
      0,
    ]);
  });

  it('leaves out only the call whose time is out of step', async (t) => {
    const rest = ['A 09:00, B 09:02, E 09:08, F 09:10', 1];
    assert.deepEqual(await timesOf(t, ['9:00', '9:02', '19:06', '9:08', '9:10']), rest);
    assert.deepEqual(await timesOf(t, ['9:00', '9:02', '8:06', '9:08', '9:10']), rest);
  });

  const period = (start, end, headway) => ({
    trip_id: 'VJ0',
    start_time: start,
    end_time: end,
    headway_secs: headway,
  });

  it('keeps to the right night a period that is written as times of day', async (t) => {
    async function saturdayTimes(calls, ...written) {
      const frequencies = [period(...written, 1800)];
      const { times } = await buses(t, [{ days: '0000100', calls }], { frequencies });
      return times('A', '2027-01-16');
    }
    assert.deepEqual(await saturdayTimes('A 23:30, B 23:35', '23:30', '00:45'), ['00:00', '00:30']);
    assert.deepEqual(await saturdayTimes('A 25:00, B 25:05', '01:00', '02:00'), ['01:00', '01:30']);
    assert.deepEqual(await saturdayTimes('A 10:00, B 10:05', '10:00', '09:55'), []);
  });

  it('repeats a trip through each period, and once where the headway is 0', async (t) => {
    const frequencies = [
      period('07:00:00', '07:30:00', 900),
      period('07:30:00', '08:01:00', 1800),
      period('12:00:00', '13:00:00', 0),
    ];
    const { times } = await buses(t, [MORNING], { frequencies });
    assert.deepEqual(await times('B'), ['07:04', '07:19', '07:34', '08:04', '12:04']);
  });
});

describe('journeys published twice', () => {
  it('lists one on each date, and leads every feed id to it', async (t) => {
    const world = await buses(t, [
      { ...MORNING, days: '1111100' },
      { ...MORNING, days: '0000110' },
      { ...MORNING, days: '0000100' },
    ]);
    const network = await world.timetable.network();
    const feedTrips = await network.feedTrips();

    for (const [date, feedIds] of [
      [FRIDAY, ['VJ0', 'VJ1', 'VJ2']],
      ['2027-01-16', ['VJ1']],
    ]) {
      const day = dateToDay(date);
      const listed = (await world.calls('A', date)).map((call) => call.tripId);
      assert.equal(listed.length, 1);
      for (const feedId of feedIds) {
        const running = feedTrips.find(feedId).filter((trip) => network.runsOn(trip, day));
        assert.deepEqual(
          running.map((trip) => network.tripId(trip, day)),
          listed,
        );
      }
    }
    assert.deepEqual(feedTrips.find('VJ9'), []);
  });

  it('lists once a night bus that is filed under both the evening and the morning', async (t) => {
    const { times } = await buses(t, [
      { days: '0000011', calls: 'A 00:45, B 00:55' },
      { days: '0000100', calls: 'A 24:45, B 24:55' },
      { days: '0000010', calls: 'A 09:00, B 09:10' },
    ]);
    assert.deepEqual(await times('A'), []);
    assert.deepEqual(await times('A', '2027-01-16'), ['00:45', '09:00']);
    assert.deepEqual(await times('A', '2027-01-17'), ['00:45']);
  });

  it('keeps apart other lines, operators and running times, each under its own id', async (t) => {
    const slower = { calls: 'A 09:00, B 09:05, C 09:10' };
    const world = await buses(t, [
      MORNING,
      { ...MORNING, line: '8' },
      { ...MORNING, operator: 'RIVL' },
      slower,
    ]);
    const calls = await world.calls('B');
    assert.equal(new Set(calls.map((call) => call.tripId)).size, 4);
    for (const call of calls) {
      assert.equal(
        (await world.timetable.trip(call.tripId)).stopTimes[1].schedDep,
        call.scheduledTime,
      );
    }
  });
});

describe('ids', () => {
  const idsAt = async (world, stop) =>
    (await world.calls(stop, '2027-01-18')).map((call) => [call.tripId, call.routeId]);

  it("are safe in a URL and outlast the feed's own", async (t) => {
    const trips = [{ ...MORNING, line: 'Ŵ 7/8_a' }, { calls: 'A 10:00, B 10:04' }];
    const world = await buses(t, trips);
    const before = await idsAt(world, 'A');
    for (const id of before.flat()) assert.match(id, /^[\w-]+$/);

    const tables = gtfsTables(
      trips.toReversed().map((trip, index) => ({ ...trip, id: `NEW${index}` })),
    );
    for (const row of [...tables.routes, ...tables.trips]) row.route_id += 'x';
    world.files.busTimetable = tables;
    await world.importAt('2027-01-16T04:15');
    assert.deepEqual(await idsAt(world, 'A'), before);
  });

  it('stay with a route when its operator starts a namesake in another town', async (t) => {
    const world = await buses(t, [MORNING]);
    const before = await idsAt(world, 'A');
    world.files.busTimetable = gtfsTables([
      { calls: 'X 08:00, Y 08:05' },
      { calls: 'X 09:00, Y 09:05' },
      MORNING,
    ]);
    await world.importAt('2027-01-16T04:15');
    assert.deepEqual(await idsAt(world, 'A'), before);
    assert.notEqual((await idsAt(world, 'X'))[0][1], before[0][1]);
  });

  it('name no trip on a day that it does not run', async (t) => {
    const world = await buses(t, [{ ...MORNING, days: '0000100' }]);
    const [{ tripId }] = await world.calls('A');
    for (const id of [
      tripId.replace('20270115', '20270116'),
      tripId.replace('20270115', '20271399'),
      `${tripId}_1`,
      'VJ0',
      '',
    ]) {
      assert.equal(await world.timetable.trip(id), null);
    }
  });
});
