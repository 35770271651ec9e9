import * as fc from 'fast-check';
import { currentDepartures, departureState } from '../../../src/features/departures/departureState';
import { departureSentence } from '../../../src/features/departures/departureWords';
import { aDeparture, aLiveDeparture, at, NOW } from '../support/fixtures';

const said = (departure, seconds = 0, stopMode = departure.mode) =>
  departureSentence(departureState(departure, NOW + seconds * 1000), stopMode);
const TRAIN = { mode: 'rail', routeShortName: 'Northern', headsign: 'York' };

test('a prediction is live for 120 s and not a second more', () => {
  fc.assert(
    fc.property(fc.integer({ min: -60, max: 3600 }), fc.nat(400), (late, seconds) => {
      const state = departureState(aLiveDeparture({ due: 900, late }), NOW + seconds * 1000);
      expect(state).toMatchObject(
        seconds <= 120
          ? { status: 'live', time: Date.parse(at(900 + late)) }
          : { status: 'scheduled', time: Date.parse(at(900)) },
      );
    }),
    {
      seed: 1,
      examples: [
        [0, 120],
        [0, 121],
      ],
    },
  );
});

test('a late bus whose prediction lapses stays, with its timetabled time and no countdown', () => {
  const late = aLiveDeparture({ due: -60, late: 300, stopsAway: 2 });
  expect(said(late, 121)).toBe(
    'Bus 12 to Roundhay Park, at 08:59, scheduled, Running late, signal lost',
  );
  expect(currentDepartures([late], NOW + 540_000)).toHaveLength(1);
  expect(currentDepartures([late], NOW + 541_000)).toEqual([]);
});

test('a punctual bus whose prediction lapses is not called due after its time', () => {
  expect(said(aLiveDeparture({ due: 100 }), 121)).toBe(
    'Bus 12 to Roundhay Park, at 09:01, scheduled, May have left',
  );
});

test('going stale never undoes a cancellation', () => {
  const cancelled = aLiveDeparture({
    ...TRAIN,
    status: 'cancelled',
    platform: '2',
    remark: 'A broken rail',
  });
  expect(said(cancelled, 300)).toBe('Cancelled, Northern train to York, at 09:10, A broken rail');
});

test('a bus that never reported is not called due after its time', () => {
  const silent = aDeparture({ due: 120, note: 'no_signal' });
  expect(said(silent, 0)).toBe(
    'Bus 12 to Roundhay Park, in 2 minutes, scheduled, No signal from this bus',
  );
  expect(said(silent, 150)).toBe(
    'Bus 12 to Roundhay Park, at 09:02, scheduled, No signal from this bus',
  );
});

test('a punctual train gives its timetabled time, once', () => {
  expect(said(aLiveDeparture(TRAIN))).toBe(
    'Northern train to York, in 10 minutes, live, timetabled for 09:10',
  );
  expect(said(aLiveDeparture({ ...TRAIN, due: 3600 }))).toBe(
    'Northern train to York, at 10:00, live',
  );
});

test('a train with an unknown delay has no countdown', () => {
  const train = aLiveDeparture({
    ...TRAIN,
    status: 'delayed',
    note: 'delay_unknown',
    expectedTime: undefined,
  });
  expect(said(train)).toBe('Northern train to York, delayed, live, timetabled for 09:10');
});

test('a changed platform, a replacement bus and a Tube direction are named', () => {
  expect(said(aLiveDeparture({ ...TRAIN, platform: '9b', platformChanged: true }))).toMatch(
    /Now platform 9b$/,
  );
  expect(said(aDeparture({ ...TRAIN, mode: 'bus' }), 0, 'rail')).toMatch(/Replacement bus$/);
  expect(said(aLiveDeparture({ mode: 'subway', platform: '1', direction: 'Northbound' }))).toMatch(
    /Platform 1, Northbound$/,
  );
});

test('a lapsed row that the timetable lacks gives its last known time', () => {
  expect(said(aLiveDeparture({ scheduledTime: undefined }), 121)).toBe(
    'Bus 12 to Roundhay Park, at 09:10, scheduled, Last known time',
  );
});

test('rows are always in the order of the times that they show', () => {
  const timings = fc.array(fc.record({ due: fc.nat(7200), late: fc.nat(1800) }));
  fc.assert(
    fc.property(timings, fc.nat(600), (rows, seconds) => {
      const times = currentDepartures(rows.map(aLiveDeparture), NOW + seconds * 1000).map(
        ({ time }) => time,
      );
      expect(times).toEqual([...times].sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});
