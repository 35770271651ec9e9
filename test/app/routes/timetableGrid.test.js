import * as fc from 'fast-check';
import { scheduleDays } from '../../../src/features/routes/scheduleDays';
import { gridRows, timetableOf } from '../../../src/features/routes/timetableGrid';

const DAY_MS = 86_400_000;
const tripAt = (departureTime, more) => ({
  id: departureTime,
  departureTime,
  originName: 'Bus Station',
  headsign: 'Otley',
  ...more,
});

test('every trip is in the grid once, in time order, and no row overflows', () => {
  const minutes = fc.uniqueArray(fc.integer({ min: 0, max: 28 * 60 }), {
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(minutes, fc.integer({ min: 2, max: 6 }), (starts, columns) => {
      const times = starts.map((start) => new Date(Date.UTC(2027, 0, 8, 0, start)).toISOString());
      const rows = gridRows(
        timetableOf({ headsign: 'Otley', trips: times.map((time) => tripAt(time)) }, '2027-01-08')
          .cells,
        columns,
      );
      expect(rows.flatMap((row) => row.cells.map((cell) => cell.trip.id))).toEqual(
        times.toSorted(),
      );
      expect(rows.filter((row) => row.cells.length > columns)).toEqual([]);
    }),
    { seed: 6, numRuns: 40 },
  );
});

test('trips past midnight come last, and unusual ones share a lettered note', () => {
  const trips = [
    tripAt('2027-06-09T06:00:00Z', { originName: 'Depot' }),
    tripAt('2027-06-09T12:00:00Z'),
    tripAt('2027-06-09T22:30:00Z', { headsign: 'Bramhope' }),
    tripAt('2027-06-09T23:10:00Z', { headsign: 'Bramhope' }),
  ];
  const { cells, notes } = timetableOf({ headsign: 'Otley', trips }, '2027-06-09');
  expect(cells.map(({ part, time, mark = '' }) => `${part} ${time}${mark}`)).toEqual([
    'Morning 07:00a',
    'Afternoon 13:00',
    'Evening 23:30b',
    'After midnight 00:10b',
  ]);
  expect(notes).toEqual([
    { mark: 'a', text: 'from Depot' },
    { mark: 'b', text: 'to Bramhope' },
  ]);
});

test('the week is seven days in a row from London’s today, across clock changes too', () => {
  const inLondon = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/London' });
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) }), (now) => {
      const dates = scheduleDays(now).map(({ date }) => Date.parse(date));
      expect(dates).toEqual(
        [0, 1, 2, 3, 4, 5, 6].map((days) => Date.parse(inLondon.format(now)) + days * DAY_MS),
      );
    }),
    { seed: 7, examples: [[Date.UTC(2027, 2, 26, 23, 30)], [Date.UTC(2027, 9, 29, 23, 30)]] },
  );
});
