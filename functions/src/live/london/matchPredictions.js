import { group } from 'd3-array';
import { leavingTime } from '../../boards/rows.js';
import { MINUTE } from '../../time/london.js';
import { tidyPlate } from '../bus/published/plates.js';
import { isFresh } from '../onDemand/forecasts.js';
import { pairNearest } from '../onDemand/pairNearest.js';
import { lineOf, nameKey, timetabledLine } from './tflNetwork.js';

export const MOST_LATE = 25 * MINUTE;
const MOST_EARLY_TRAIN = 3 * MINUTE;
const MOST_EARLY_BUS = 5 * MINUTE;
// Costs are in seconds of lateness. Running early is the rarer thing.
const EARLY_WEIGHT = 2;
const OTHER_DESTINATION_COST = 10 * MINUTE;
const DOUBTFUL_COST = 60 * MINUTE;

export const isLive = (prediction, now) => !prediction.fate && isFresh(prediction, now);

/** The predictions of trains that leave one of `stopIds`: a terminus also lists those that end there. */
export const leaving = (predictions, stopIds) =>
  predictions.filter(({ stopId, stopName, destinationId, headsign }) => {
    if (!stopIds.includes(stopId)) return false;
    return destinationId ? destinationId !== stopId : nameKey(headsign) !== nameKey(stopName);
  });

/** The national feed's vehicle reference as TfL would give it, if it is a number plate. */
export const plateOf = (vehicleId) =>
  vehicleId && /^(?=.*\d)[A-Z][A-Z\d]{4,6}$/.exec(tidyPlate(vehicleId))?.[0];

export const hasSameEnd = (prediction, call) =>
  prediction.destinationId === call.destinationId ||
  nameKey(prediction.headsign) === nameKey(call.headsign);

/** A train's direction is told by its next stop. All of a line's buses leave a stop the same way. */
const headingOf = (call) => call.onward?.[0]?.id ?? '';

function callsTowards(prediction, calls) {
  if (prediction.mode === 'bus') return calls;
  const passesIt = (call) => call.onward.some(({ id }) => id === prediction.destinationId);
  // On a loop both directions pass the destination, but only one ends there.
  const headings = new Set(calls.filter((call) => hasSameEnd(prediction, call)).map(headingOf));
  return calls.filter(
    (call) =>
      hasSameEnd(prediction, call) ||
      (passesIt(call) && (headings.size === 0 || headings.has(headingOf(call)))),
  );
}

/** For each prediction of one line, the calls that it could be. */
function candidatesOf(predictions, calls) {
  const byHeadsign = new Map();
  for (const [headsign, [first]] of group(predictions, (prediction) => prediction.headsign)) {
    byHeadsign.set(headsign, callsTowards(first, calls));
  }
  const sideOf = ({ direction, platform }) => direction ?? platform;
  const hasOneHeading = new Set(calls.map(headingOf)).size === 1;

  // A train with no known destination goes the way of the others from its platform.
  function byCompany(prediction) {
    if (!prediction.destinationId && hasOneHeading) return calls;
    return predictions
      .filter((other) => sideOf(other) && sideOf(other) === sideOf(prediction))
      .flatMap((other) => byHeadsign.get(other.headsign));
  }

  return new Map(
    predictions.map((prediction) => {
      const own = byHeadsign.get(prediction.headsign);
      return [prediction, own.length > 0 ? own : [...new Set(byCompany(prediction))]];
    }),
  );
}

/** Gives the cost of taking a prediction for each call. */
function costsOf(prediction, candidates, now) {
  const time = prediction.booked ?? prediction.expected;
  const doubt = isLive(prediction, now) || prediction.fate === 'left' ? 0 : DOUBTFUL_COST;
  const latest = time + (prediction.mode === 'bus' ? MOST_EARLY_BUS : MOST_EARLY_TRAIN);
  // Time alone cannot show that a vehicle is later than the gap between its trips.
  const isBefore = (call) =>
    leavingTime(call) < time &&
    call.status !== 'cancelled' &&
    !plateOf(call.vehicleId) &&
    hasSameEnd(prediction, call);
  const earliest = Math.max(time - MOST_LATE, ...candidates.filter(isBefore).map(leavingTime));

  return (call) => {
    const late = time - leavingTime(call);
    // The national feed has told us which bus works this trip.
    const plate = plateOf(call.vehicleId);
    if (plate && prediction.vehicleId) {
      const isSame = plate === prediction.vehicleId && Math.abs(late) <= MOST_LATE;
      return isSame ? doubt + Math.abs(late) - MOST_LATE : Infinity;
    }
    if (call.status === 'cancelled' || leavingTime(call) < earliest || leavingTime(call) > latest)
      return Infinity;
    const detour = hasSameEnd(prediction, call) ? 0 : OTHER_DESTINATION_COST;
    return doubt + detour + Math.max(late, -late * EARLY_WEIGHT);
  };
}

/**
 * Matches one stop's predictions to its timetabled calls. Gives `callOf`, a Map from prediction to
 * call, and `predictedUntil(call)`: the time of the last live prediction on its line and heading.
 */
export function matchPredictions({ stopId, predictions, calls, now }) {
  const callsByLine = group(calls, (call) => timetabledLine(call, stopId));
  const callOf = new Map();
  const horizons = new Map();

  for (const [line, onLine] of group(predictions, lineOf)) {
    const lineCalls = callsByLine.get(line) ?? [];
    const candidates = candidatesOf(onLine, lineCalls);
    const costs = new Map(onLine.map((one) => [one, costsOf(one, candidates.get(one), now)]));
    const cost = (prediction, call) => costs.get(prediction)(call);
    const callsFor = (prediction) => candidates.get(prediction);
    for (const pair of pairNearest(onLine, callsFor, cost)) callOf.set(...pair);

    const lastByHeading = new Map();
    for (const prediction of onLine.filter((one) => isLive(one, now))) {
      for (const heading of new Set(callsFor(prediction).map(headingOf))) {
        lastByHeading.set(heading, Math.max(prediction.expected, lastByHeading.get(heading) ?? 0));
      }
    }
    for (const call of lineCalls) horizons.set(call, lastByHeading.get(headingOf(call)));
  }
  return { callOf, predictedUntil: (call) => horizons.get(call) ?? -Infinity };
}
