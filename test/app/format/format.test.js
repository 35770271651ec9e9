import { colord } from 'colord';
import * as fc from 'fast-check';
import { countdown } from '../../../src/format/countdown';
import { formatDistance } from '../../../src/format/distance';
import { lineColours } from '../../../src/format/lineColours';
import { clockTimeAndDay, formatDuration } from '../../../src/format/time';
import { at, NOW } from '../support/fixtures';

test.each([
  [-30, 'Due'],
  [60, 'Due'],
  [61, '2 min'],
  [90, '2 min'],
  [179, '2 min'],
  [180, '3 min'],
  [3599, '59 min'],
  [3600, '10:00'],
])('a wait of %i s reads "%s"', (seconds, text) =>
  expect(countdown(at(seconds), NOW).text).toBe(text),
);

test.each([
  ['2027-06-09T22:59:00Z', '2027-06-09T08:00:00Z', '23:59'],
  ['2027-06-09T23:00:00Z', '2027-06-09T08:00:00Z', '00:00 tomorrow'],
  ['2027-03-28T05:12:00Z', '2027-03-27T23:30:00Z', '06:12 tomorrow'],
  ['2027-11-01T06:12:00Z', '2027-10-31T00:30:00Z', '06:12 tomorrow'],
  ['2027-06-14T05:12:00Z', '2027-06-09T08:00:00Z', '06:12 Mon'],
  ['2027-06-16T05:12:00Z', '2027-06-09T08:00:00Z', '06:12 Wed 16 Jun'],
  ['2027-06-08T17:00:00Z', '2027-06-09T08:00:00Z', '18:00 yesterday'],
])('%s seen at %s is "%s", on London\'s clock', (instant, now, text) => {
  expect(clockTimeAndDay(instant, now)).toBe(text);
});

test.each([
  [0, '10 m', '10 yd'],
  [244, '240 m', '270 yd'],
  [800, '800 m', '0.5 mi'],
  [996, '1 km', '0.6 mi'],
  [24_600, '25 km', '15 mi'],
])('%i metres reads "%s" or "%s"', (metres, metric, imperial) => {
  expect([formatDistance(metres, 'metric'), formatDistance(metres, 'imperial')]).toEqual([
    metric,
    imperial,
  ]);
});

test('durations turn to hours at 60 minutes', () => {
  expect([59, 60, 135].map(formatDuration)).toEqual(['59 min', '1 h', '2 h 15 min']);
});

test("a badge's text is readable on any operator's colour", () => {
  const hex = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(fc.option(hex, { nil: undefined }), fc.string(), (colour, name) => {
      const { fill, text } = lineColours({ name, mode: 'bus', colour });
      expect(colord(text).contrast(fill)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('lines 1 to 9 with no colour of their own all differ', () => {
  const fills = [...'123456789'].map((name) => lineColours({ name, mode: 'bus' }).fill);
  expect(new Set(fills).size).toBe(9);
});

test('clock times are London’s on both sides of each change of the clocks', () => {
  const inFull = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    timeStyle: 'short',
  });
  const changes = fc.constantFrom('2027-03-28T01:00:00Z', '2027-10-31T01:00:00Z');
  fc.assert(
    fc.property(changes, fc.integer({ min: -7200, max: 7200 }), (change, seconds) => {
      const instant = Date.parse(change) + seconds * 1000;
      expect(clockTimeAndDay(instant, instant)).toBe(inFull.format(instant));
    }),
    { seed: 1 },
  );
});
