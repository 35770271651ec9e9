// Which timetabled trip a prediction belongs to is a guess that changes as it runs, so a live row's
// trip id names what TfL itself can find again: a vehicle's run, or else one call at one stop.
import { dayToDate, HOUR, londonDay } from '../../time/london.js';

const PART = '([A-Za-z0-9-]{1,30})';
const RUN_ID = new RegExp(`^tfl~(bus|train)~${PART}~${PART}~${PART}~(\\d{4}-\\d\\d-\\d\\d)$`);
const CALL_ID = new RegExp(`^tfl~call~${PART}~${PART}~${PART}~(\\d{10})$`);

/** TfL's day ends in the small hours. */
export const trafficDate = (instant) => dayToDate(londonDay(instant - 4 * HOUR));

/** Tells a vehicle's run from its run back. Buses have no destination code. */
export const wayOf = ({ destinationId, bound }) => destinationId ?? bound ?? 'unknown';

export function tripIdOf(prediction, now) {
  const { mode, lineId, vehicleId, stopId, firstExpected } = prediction;
  const parts = vehicleId
    ? [mode === 'bus' ? 'bus' : 'train', lineId, wayOf(prediction), vehicleId, trafficDate(now)]
    : ['call', lineId, wayOf(prediction), stopId, firstExpected];
  return ['tfl', ...parts].join('~');
}

export function parseTripId(tripId) {
  const run = RUN_ID.exec(tripId);
  if (run) {
    const [, kind, lineId, way, vehicleId, date] = run;
    return { isBus: kind === 'bus', lineId, way, vehicleId, date };
  }
  const [, lineId, way, stopId, firstExpected] = CALL_ID.exec(tripId) ?? [];
  return lineId && { lineId, way, stopId, firstExpected: Number(firstExpected) };
}
