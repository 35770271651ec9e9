import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { openSchedule } from '../../../functions/src/live/bus/matching/schedule.js';
import { applyPoll, newFleet, newStatus } from '../../../functions/src/live/bus/polling/poll.js';
import { openSnapshot, packSnapshot } from '../../../functions/src/live/bus/published/snapshot.js';
import { EASTBOUND, bus, instant, startBuses } from '../../support/buses.js';

const OPTIONS = { seed: 7, numRuns: 400 };
const TANGLE = { calls: 'A 09:00, B 09:04, C 09:04, L 09:10, B 09:14, B 09:20, A 09:24' };
const metres = (min, max) => fc.integer({ min, max }).map((value) => value / 1000);

/** Gives `drive(steps)`, which yields what is published after each `{ seconds, east, … }`. */
async function startDriving(t, trip) {
  const town = await startBuses(t, [trip]);
  const schedule = await openSchedule(await town.timetables.current());
  return function* drive(start, steps) {
    const fleet = { ...newFleet(), schedule };
    let at = start;
    for (const { seconds, east, ...more } of steps) {
      at += seconds;
      const reports = [{ ...bus(east, more), at }];
      applyPoll(fleet, newStatus(), { positions: [{ producedAt: at, reports }] }, at);
      const [journey] = fleet.journeys.values();
      if (journey)
        yield { at, east, sighting: openSnapshot(packSnapshot([journey], at)).find(journey.id) };
    }
  };
}

for (const [name, trip] of Object.entries({ straight: EASTBOUND, tangled: TANGLE })) {
  test(`whatever is reported on a ${name} route, times never run backwards`, async (t) => {
    const drive = await startDriving(t, trip);
    const step = fc.record({
      seconds: fc.integer({ min: 1, max: 240 }),
      east: metres(-300, 4300),
      north: fc.oneof(fc.constant(0), metres(-200, 1200)),
      vehicle: fc.constantFrom('101', '101', '101', '102'),
    });
    const holds = (steps) => {
      for (const { sighting } of drive(instant('08:55'), steps)) {
        if (!sighting.fixedAt) continue;
        let previous = 0;
        trip.calls.split(',').forEach((_, seq) => {
          const time = sighting.timeAt(seq);
          if (seq >= sighting.passed && seq < sighting.liveCalls)
            assert.ok(time >= sighting.fixedAt);
          assert.ok(!(time < previous));
          previous = time ?? previous;
        });
      }
    };
    fc.assert(fc.property(fc.array(step, { maxLength: 30, size: 'max' }), holds), OPTIONS);
  });
}

test('a bus that drives its route with noisy GPS is always live, and passes each stop once', async (t) => {
  const drive = await startDriving(t, EASTBOUND);
  const move = fc.record({
    seconds: fc.integer({ min: 10, max: 90 }),
    speed: fc.integer({ min: 0, max: 8 }),
    error: metres(-15, 15),
    north: metres(-25, 25),
  });
  const holds = (late, moves) => {
    let driven = 0;
    const steps = moves.map(({ seconds, speed, error, north }) => {
      driven = Math.min(3.8, driven + (speed * seconds) / 1000);
      return { seconds, north, east: driven + error };
    });
    let passed = 0;
    for (const { at, east, sighting } of drive(instant('09:00') + late, steps)) {
      assert.deepEqual([sighting.fixedAt, sighting.liveCalls], [at, 5]);
      assert.ok(sighting.passed >= passed);
      passed = sighting.passed;
      assert.ok(passed >= Math.ceil(east - 0.22) && passed <= Math.ceil(east + 0.01));
    }
  };
  const lateness = fc.integer({ min: 0, max: 1800 });
  fc.assert(fc.property(lateness, fc.array(move, { maxLength: 40, size: 'max' }), holds), OPTIONS);
});
