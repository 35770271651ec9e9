import { group } from 'd3-array';
import { MINUTE } from '../../time/london.js';
import { pairNearest } from '../onDemand/pairNearest.js';

const REMEMBER_SECONDS = 15 * MINUTE;
const NEARLY_DUE_SECONDS = 2 * MINUTE;
// How far a prediction may move between answers and still be the same call.
const MOST_DRIFT = 15 * MINUTE;
const MOST_UNNAMED_DRIFT = 2 * MINUTE;

const identity = ({ stopId, lineId, vehicleId, headsign }) =>
  [stopId, lineId, vehicleId ?? headsign].join();

function drift(current, old) {
  const seconds = Math.abs(current.expected - old.expected);
  if (seconds > (current.vehicleId ? MOST_DRIFT : MOST_UNNAMED_DRIFT)) return Infinity;
  return seconds + (old.fate ? MOST_DRIFT : 0);
}

/**
 * TfL never says that a vehicle has left: it just stops listing it. This gives the `current`
 * predictions, then the `previous` ones that have vanished, each with a `fate`: 'left' if it was
 * due, else 'lost'. A call keeps its `firstExpected` time, which names it when its vehicle has no id.
 */
export function withMemory(current, previous, now) {
  const before = group(previous, identity);
  const pairs = pairNearest(current, (one) => before.get(identity(one)) ?? [], drift);
  for (const prediction of current) {
    prediction.firstExpected = pairs.get(prediction)?.firstExpected ?? prediction.expected;
  }
  const continued = new Set(pairs.values());

  const fateOf = ({ expected }) => (expected <= now + NEARLY_DUE_SECONDS ? 'left' : 'lost');
  const vanished = previous
    .filter((old) => !continued.has(old) && old.expected > now - REMEMBER_SECONDS)
    .map((old) => ({ fate: fateOf(old), ...old }));
  return [...current, ...vanished];
}
