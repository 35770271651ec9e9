import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  dateToDay,
  dayToDate,
  londonDay,
  parseInstant,
  serviceDayStart,
  toIso,
} from '../../../functions/src/time/london.js';

test('a service day starts at noon less 12 hours, which is not midnight when the clocks change', () => {
  const startOf = (date) => toIso(serviceDayStart(dateToDay(date)));
  assert.equal(startOf('2027-01-08'), '2027-01-08T00:00:00Z');
  assert.equal(startOf('20270328'), '2027-03-27T23:00:00Z');
  assert.equal(startOf('2027-10-31'), '2027-10-31T00:00:00Z');
});

test("any instant has the date that London's calendar shows, and survives being written", () => {
  const londonDate = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/London' });
  fc.assert(
    fc.property(fc.integer({ min: 1.6e9, max: 2e9 }), (instant) => {
      assert.equal(dayToDate(londonDay(instant)), londonDate.format(instant * 1000));
      assert.equal(parseInstant(toIso(instant)), instant);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a time with no offset is London's, and a false date is not a number", () => {
  assert.equal(toIso(parseInstant('2026-08-14T22:26:26.1234567')), '2026-08-14T21:26:26Z');
  assert.ok(Number.isNaN(dateToDay('2027-02-30')));
});
