import * as fc from 'fast-check';
import { isStepDone, nextSession, stopsToRide } from '../../../src/features/guidance/guidanceModel';
import { cancelledRide, replanReason } from '../../../src/features/guidance/replanModel';
import { reminderAction, wantedReminder } from '../../../src/features/guidance/reminderModel';
import {
  anItinerary,
  aRide,
  dueAt,
  lineThrough,
  offset,
  stopAt,
  theTrip,
} from '../planner/journeys';
import { NOW } from '../support/fixtures';

const STEPS = { walk: [0, 0], wait: [1, 0], ride: [1, 1] };

function situationAt(second, step, { position, trip = theTrip(), ride } = {}) {
  const [currentLegIndex, currentStep] = STEPS[step];
  const now = NOW + second * 1000;
  return {
    itinerary: anItinerary({ rides: [aRide(ride)] }),
    session: { currentLegIndex, currentStep, state: 'active' },
    trips: { [trip.id]: trip },
    position: position && { ...position, seenAt: now },
    now,
  };
}

test('a rough fix neither arrives nor strays', () => {
  expect(isStepDone(situationAt(0, 'walk', { position: { ...stopAt(1), accuracy: 20 } }))).toBe(
    true,
  );
  expect(isStepDone(situationAt(0, 'walk', { position: { ...stopAt(1), accuracy: 2000 } }))).toBe(
    false,
  );
});

test('a rider at the stop keeps waiting for a late untracked bus, and is not reminded', () => {
  const waiting = situationAt(dueAt(7), 'wait', { position: stopAt(1) });
  expect(isStepDone(waiting)).toBe(false);
  expect(wantedReminder(waiting).at).toBeGreaterThan(waiting.now + 600_000);
  expect(isStepDone(situationAt(dueAt(7), 'wait', { position: offset(300, 200) }))).toBe(true);
});

test('before the bus is due, only going well along its line ends the wait', () => {
  expect(isStepDone(situationAt(0, 'wait', { position: offset(300, 200) }))).toBe(false);
  expect(isStepDone(situationAt(0, 'wait', { position: offset(300, 900) }))).toBe(true);
});

test('underground, the timetable moves guidance on although the position stands still', () => {
  const underground = { position: stopAt(1), ride: { mode: 'subway' } };
  expect(isStepDone(situationAt(dueAt(1) + 30, 'wait', underground))).toBe(false);
  expect(isStepDone(situationAt(dueAt(1) + 61, 'wait', underground))).toBe(true);
  expect(isStepDone(situationAt(dueAt(7) + 61, 'ride', underground))).toBe(true);
});

test('a phone unlocked on the bus skips the walk that it never saw end', () => {
  expect(isStepDone(situationAt(dueAt(3), 'walk', { position: stopAt(3) }))).toBe(true);
  expect(isStepDone(situationAt(0, 'walk', { position: stopAt(3) }))).toBe(false);
});

test('passing the stop early in a loop is neither an arrival nor a reminder', () => {
  const loop = {
    position: stopAt(7),
    ride: { polyline: lineThrough(stopAt(1), stopAt(9), stopAt(7)) },
  };
  for (const trip of [theTrip(), theTrip({ nextSeq: 3 })]) {
    const firstTime = situationAt(dueAt(2), 'ride', { ...loop, trip });
    expect(isStepDone(firstTime)).toBe(false);
    expect(wantedReminder(firstTime).at).toBe(NOW + dueAt(6) * 1000);
  }
  expect(isStepDone(situationAt(dueAt(7), 'ride', loop))).toBe(true);
});

test('a rider who caught an earlier bus is counted down and reminded by position', () => {
  const ahead = (seq) =>
    situationAt(0, 'ride', { position: stopAt(seq), trip: theTrip({ nextSeq: 0 }) });
  expect(stopsToRide(ahead(3.5))).toEqual({ count: 4, isOnEarlierVehicle: false });
  expect(stopsToRide(ahead(6))).toEqual({ count: 1, isOnEarlierVehicle: true });
  expect(wantedReminder(ahead(6)).at).toBe(NOW);
  expect(isStepDone(ahead(7))).toBe(true);
});

test('the reminder is set from the walk to the stop, unless the bus has gone', () => {
  expect(wantedReminder(situationAt(0, 'walk')).at).toBe(NOW + dueAt(6) * 1000);
  expect(wantedReminder(situationAt(0, 'walk', { trip: theTrip({ nextSeq: 2 }) }))).toBeNull();
});

test('a bus that left without the rider offers a new plan', () => {
  const left = { position: stopAt(1), trip: theTrip({ nextSeq: 3 }) };
  expect(replanReason(situationAt(dueAt(2), 'ride', left), null)).toBe('missed');
  expect(
    replanReason(situationAt(dueAt(2), 'walk', { ...left, position: offset(0, 0) }), null),
  ).toBe('missed');
  expect(
    replanReason(situationAt(dueAt(2), 'ride', { ...left, position: stopAt(2) }), null),
  ).toBeNull();
});

test('a cancelled call matters only where the rider gets on or off', () => {
  const cancelledAt = (seq, step) => {
    const trip = theTrip({ nextSeq: 0 });
    trip.stopTimes[seq].cancelled = true;
    return Boolean(cancelledRide(situationAt(0, step, { trip })));
  };
  expect([1, 4, 7].map((seq) => cancelledAt(seq, 'wait'))).toEqual([true, false, true]);
  expect([1, 4, 7].map((seq) => cancelledAt(seq, 'ride'))).toEqual([false, false, true]);
});

test('a Tube train that lists only the stations ahead has left once the first is gone', () => {
  const ahead = (seq) => {
    const trip = theTrip({ id: 'train-7', nextSeq: 0 });
    const stopTimes = trip.stopTimes.slice(seq).map((call, index) => ({ ...call, seq: index }));
    return { trip: { ...trip, stopTimes }, ride: { mode: 'metro', liveTripId: 'train-7' } };
  };
  expect(isStepDone(situationAt(dueAt(1), 'wait', ahead(1)))).toBe(false);
  expect(isStepDone(situationAt(dueAt(1), 'wait', ahead(2)))).toBe(true);
  const lastHop = situationAt(dueAt(5), 'ride', ahead(7));
  expect(wantedReminder(lastHop).at).toBe(lastHop.now);
});

test('however late the bus and whatever can be heard, the reminder shows once and before the stop', () => {
  const rides = fc.record({
    late: fc.integer({ min: 0, max: 90 }).map((tens) => tens * 10),
    off: fc.integer({ min: 2, max: 7 }),
    hasPosition: fc.boolean(),
    trackedToSeq: fc.integer({ min: 2, max: 9 }),
    isTracked: fc.boolean(),
  });

  function ride({ late, off, hasPosition, trackedToSeq, isTracked }) {
    fc.pre(isTracked || hasPosition);
    const shown = [];
    let { session } = situationAt(0, 'wait');
    let reminder = null;
    for (let second = 400; second <= dueAt(off) + late + 120; second += 10) {
      const busAt = (second - late - dueAt(0)) / 120;
      const nextSeq = Math.max(0, Math.floor(busAt) + 1);
      const heard = nextSeq <= trackedToSeq ? { nextSeq, late } : { state: 'signal_lost' };
      const position = hasPosition && stopAt(Math.min(off, Math.max(1, busAt)));
      const situation = {
        ...situationAt(second, 'wait', {
          position,
          trip: theTrip(isTracked ? heard : {}),
          ride: { off },
        }),
        session,
      };
      const { now } = situation;

      if (reminder?.isPending && reminder.at <= now) {
        reminder.isPending = false;
        shown.push(busAt);
      }
      if (isStepDone(situation)) {
        session = nextSession(situation);
        continue;
      }
      const wanted = wantedReminder(situation);
      const action = reminderAction(reminder, wanted, now);
      if (action === 'send') shown.push(busAt);
      if (action !== 'keep') reminder = wanted && { ...wanted, isPending: action === 'schedule' };
    }
    expect(shown).toHaveLength(1);
    expect(shown[0]).toBeGreaterThan(off - 1.1);
    expect(shown[0]).toBeLessThan(off - 0.4);
  }

  fc.assert(fc.property(rides, ride), { seed: 5, numRuns: 120 });
});
