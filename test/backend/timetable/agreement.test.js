import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { cumsum, group, shuffler } from 'd3-array';
import * as fc from 'fast-check';
import { DateTime, Duration } from 'luxon';
import { gtfsTables, zipTables } from '../../support/gtfs.js';
import { needsShared, readShared } from '../../support/shared.js';
import { imported } from './imported.js';
import { plainDepartures } from './plainReading.js';

/** Compares every stop's departures over two whole days, and gives how many there were. */
async function assertAgrees(t, source, zip, date) {
  const first = DateTime.fromISO(date, { zone: 'Europe/London' });
  const [from, until] = [first.toSeconds(), first.plus({ days: 2 }).toSeconds()];
  const dates = [-1, 0, 1, 2].map((days) => first.plus({ days }).toISODate());
  const plain = plainDepartures(zip, dates).filter(
    ({ instant }) => instant >= from && instant < until,
  );
  const expected = group(plain, (departure) => departure.stopId);

  const { timetable } = await imported(t, { [source]: zip }, { at: date });
  for (const id of new Set([...expected.keys(), ...(await timetable.catalogue()).stops.id])) {
    const calls = await timetable.callsAt(id, from, until - 1);
    assert.deepEqual(
      calls.map((call) => `${id} ${call.scheduledTime} ${call.headsign.toUpperCase()}`).sort(),
      (expected.get(id) ?? [])
        .map(({ instant, headsign }) => `${id} ${instant} ${headsign.toUpperCase()}`)
        .sort(),
    );
    for (const { tripId, seq, scheduledTime } of calls.slice(0, 3)) {
      const { stopId, schedDep } = (await timetable.trip(tripId)).stopTimes[seq];
      assert.deepEqual([stopId, schedDep], [id, scheduledTime]);
    }
  }
  return plain.length;
}

describe('boards agree with a plain reading of the file', () => {
  for (const [source, file, date] of [
    ['busTimetable', 'bus/gtfs-newport-2023-06-13.zip', '2023-06-13'],
    ['busTimetable', 'bus/gtfs-chester-2023-08-16.zip', '2023-08-16'],
    ['railTimetable', 'rail/gtfs-kent-house-croydon-leeds.zip', '2026-08-15'],
  ]) {
    it(file, needsShared, async (t) => {
      assert.ok((await assertAgrees(t, source, await readShared(`data/${file}`), date)) > 10_000);
    });
  }

  it('for random timetables with their rows shuffled, across the clock changes too', async (t) => {
    const call = fc.record({
      stop: fc.constantFrom(...'ABCD'),
      minutes: fc.constantFrom(0, 2, 45),
      rule: fc.constantFrom('', '', 'no-setdown'),
    });
    const trip = fc.record({
      line: fc.constantFrom('7', '8'),
      days: fc.constantFrom('1111111', '1111100', '0000011', '0000001'),
      start: fc.constantFrom(10, 540, 1430, 1530),
      calls: fc.array(call, { minLength: 2, maxLength: 4 }),
    });
    const dates = fc.constantFrom('2027-01-15', '2027-03-27', '2027-07-04', '2027-10-30');
    const randoms = fc.infiniteStream(fc.noBias(fc.nat(999)));

    const property = fc.asyncProperty(
      fc.array(trip, { minLength: 1, maxLength: 12 }),
      dates,
      randoms,
      async (trips, date, random) => {
        const written = trips.map(({ start, calls, ...rest }) => {
          const offsets = cumsum(calls, ({ minutes }) => minutes);
          const timeAt = (seq) =>
            Duration.fromObject({ minutes: start + offsets[seq] }).toFormat('hh:mm');
          return {
            ...rest,
            calls: calls.map(({ stop, rule }, seq) => `${stop} ${timeAt(seq)} ${rule}`).join(', '),
          };
        });
        const tables = gtfsTables([...written, { ...written[0], days: '0000110' }]);
        for (const rows of Object.values(tables)) shuffler(() => random.next().value / 1000)(rows);
        await assertAgrees(t, 'busTimetable', zipTables(tables), date);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 30 });
  });
});
