// TfL's predictions. They have no timetabled time, no cancellation and no coordinates.
import { z } from 'zod';
import { MINUTE } from '../time/london.js';
import { stationName } from '../timetable/stopNames.js';
import { TFL_MODES } from './tflModes.js';

// A vehicle that may use any of several platforms is listed at each, at slightly different times.
const SAME_CALL_SECONDS = 5 * MINUTE;
const SAME_UNNAMED_CALL_SECONDS = 20;

// An empty field and the text "null" both stand for no value.
const text = z
  .string()
  .trim()
  .transform((value) => (value === '' || value === 'null' ? undefined : value))
  .optional()
  .catch(undefined);
const code = z.string().regex(/^[A-Za-z0-9-]{1,30}$/);
const instant = z.iso
  .datetime({ offset: true })
  .transform((iso) => Math.floor(Date.parse(iso) / 1000));
const ifValid = (schema) => schema.optional().catch(undefined);

const callSchema = z.object({
  naptanId: code,
  stationName: text,
  platformName: text,
  destinationNaptanId: ifValid(code),
  destinationName: text,
});

const predictionSchema = callSchema.extend({
  lineId: code,
  lineName: text,
  modeName: text,
  // Several trains at once carry the placeholder 000.
  vehicleId: ifValid(code.refine((id) => !/^(0+|null)$/.test(id))),
  direction: ifValid(z.enum(['inbound', 'outbound'])),
  towards: text,
  currentLocation: text,
  expectedArrival: instant,
  timestamp: ifValid(instant),
});

const departureSchema = callSchema.extend({
  scheduledTimeOfDeparture: instant,
  estimatedTimeOfDeparture: ifValid(instant),
  departureStatus: text,
});

function validRows(answer, schema) {
  if (!Array.isArray(answer)) throw new Error("TfL's answer is not a list of arrivals");
  return answer.flatMap((row) => schema.safeParse(row).data ?? []);
}

const callOf = (row) => ({
  stopId: row.naptanId,
  stopName: row.stationName && stationName(row.stationName),
  destinationId: row.destinationNaptanId === 'null' ? undefined : row.destinationNaptanId,
});

function trainFields({ platformName = '', destinationName, towards }) {
  const branch = towards?.match(/ via .+/i)?.[0].replace(/\bCX$/, 'Charing Cross') ?? '';
  return {
    headsign: destinationName
      ? stationName(destinationName) + branch
      : (towards ?? 'Check Front of Train'),
    direction: platformName.match(/^(\w+bound|(Inner|Outer) Rail)/i)?.[0],
    platform: platformName.match(/(?:^|Platform )(\d+[a-z]?|[a-z])$/i)?.[1],
  };
}

// For a bus, `towards` and `platformName` describe the stop.
const busFields = ({ destinationName }) => ({ headsign: destinationName ?? 'Check front of bus' });

function predictionOf(row, now) {
  const mode = TFL_MODES.get(row.modeName) ?? 'bus';
  return {
    ...callOf(row),
    ...(mode === 'bus' ? busFields(row) : trainFields(row)),
    mode,
    lineId: row.lineId,
    lineName: row.lineName ?? row.lineId,
    vehicleId: row.vehicleId,
    bound: row.direction,
    location: row.currentLocation,
    expected: row.expectedArrival,
    seenAt: Math.min(row.timestamp ?? now, now),
  };
}

function withoutRepeats(predictions) {
  const latest = new Map();
  return predictions.filter((prediction) => {
    const { stopId, lineId, headsign, vehicleId, location, expected } = prediction;
    const vehicle = vehicleId ?? location;
    const key = [stopId, lineId, headsign, vehicle].join();
    const twin = latest.get(key);
    if (expected - twin?.expected <= (vehicle ? SAME_CALL_SECONDS : SAME_UNNAMED_CALL_SECONDS)) {
      if (twin.platform !== prediction.platform) twin.platform = undefined;
      return false;
    }
    latest.set(key, prediction);
    return true;
  });
}

const bySoonest = (a, b) => a.expected - b.expected;

/** One prediction for each call of each vehicle, soonest first, arrivals at a terminus included. */
export function parsePredictions(answer, now) {
  const rows = validRows(answer, predictionSchema);
  // It would read as "nothing is coming".
  if (rows.length === 0 && answer.some((row) => row?.expectedArrival)) {
    throw new Error("None of TfL's predictions has a readable stop, line and time");
  }
  return withoutRepeats(rows.map((row) => predictionOf(row, now)).sort(bySoonest));
}

/** The trains that leave in an ArrivalDepartures answer, which does not name its `line`. */
export const parseDepartures = (answer, now, line) =>
  validRows(answer, departureSchema)
    .map((row) => ({
      ...callOf(row),
      ...trainFields(row),
      ...line,
      booked: row.scheduledTimeOfDeparture,
      expected: row.estimatedTimeOfDeparture ?? row.scheduledTimeOfDeparture,
      isCancelled: ['Cancelled', 'NotStoppingAtStation'].includes(row.departureStatus),
      isDelayUnknown: row.departureStatus === 'Delayed' && !row.estimatedTimeOfDeparture,
      seenAt: now,
    }))
    .sort(bySoonest);
