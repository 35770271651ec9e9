// National Rail's Darwin, staff version (LDBSVWS). A platform that the public must not see goes no
// further than this file.
import { z } from 'zod';
import { dayToDate, MINUTE, parseInstant } from '../time/london.js';
import { settleTimes } from './darwinTimes.js';

const MODES = { trainServices: 'rail', busServices: 'bus', ferryServices: 'ferry' };
const UNKNOWN_OPERATOR = 'ZZ';
// Darwin moves a forecast on, or marks the train Delayed, before it is this far overdue.
const MOST_OVERDUE = 2 * MINUTE;

const list = z.array(z.any()).nullish();
const boardSchema = z.looseObject({
  generatedAt: z.string(),
  crs: z.string(),
  trainServices: list,
  busServices: list,
  ferryServices: list,
  nrccMessages: list,
});
const serviceSchema = z.looseObject({ rid: z.string().regex(/^[A-Za-z0-9]+$/), uid: z.string() });
const detailsSchema = serviceSchema.extend({
  generatedAt: z.string(),
  locations: z.array(z.any()),
});
const reasonsSchema = z.array(z.looseObject({ code: z.number() }));

function check(schema, answer, what) {
  if (!schema.safeParse(answer).success) throw new Error(`Darwin's answer is not ${what}`);
}

/** An unreadable time is refused, since a row that has none would hide its train. */
function timeOf(point, field) {
  if (!point[`${field}Specified`] || !point[field]) return undefined;
  const time = parseInstant(String(point[field]));
  if (Number.isNaN(time)) throw new Error(`Darwin's answer has a ${field} that is not ISO 8601`);
  return time;
}

const placeOf = ({ locationName, crs, tiploc }) => ({ name: locationName || crs, crs, tiploc });

// `NoLog` is a point that the train has passed without a report.
const hasHappened = (type) => type === 'Actual' || type === 'NoLog';

/** `arrival` and `departure` are actual once they have happened, and until then forecasts. */
function callOf(point) {
  const isCancelled = Boolean(point.isCancelled);
  // A cancelled call keeps its booked times as forecasts, and an unknown delay has a mere guess.
  const forecast = (field, type) =>
    isCancelled || type === 'Delayed' ? undefined : timeOf(point, field);
  const [actualArrival, actualDeparture] = [timeOf(point, 'ata'), timeOf(point, 'atd')];
  const hasLeft = Boolean(actualDeparture) || hasHappened(point.departureType);
  return {
    ...placeOf(point),
    bookedArrival: timeOf(point, 'sta'),
    bookedDeparture: timeOf(point, 'std'),
    arrival: actualArrival ?? forecast('eta', point.arrivalType),
    departure: actualDeparture ?? forecast('etd', point.departureType),
    hasArrived: hasLeft || Boolean(actualArrival) || hasHappened(point.arrivalType),
    hasLeft,
    isReported: Boolean(hasLeft ? actualDeparture : actualArrival),
    isDelayUnknown: (point.departureType ?? point.arrivalType) === 'Delayed',
    isCancelled,
    // Answers have the first spelling, and the schema the second.
    isSuppressed: Boolean(
      point.serviceIsSupressed || point.serviceIsSuppressed || point.isOperationalCall,
    ),
    platform: (!point.platformIsHidden && point.platform) || undefined,
    divides: point.associations?.some((link) => link.category === 'divide' && !link.isCancelled),
  };
}

const isPublicCall = (point) => point?.crs && !point.isPass && !point.isOperational;

function callsOf(points, { anchor, seenAt }) {
  const calls = [];
  for (const point of points.filter(isPublicCall)) {
    calls.push(settleTimes(callOf(point), { anchor: calls.at(-1)?.booked ?? anchor, seenAt }));
  }
  return calls;
}

const reasonCode = (reason) => reason?.Value ?? reason?.value;

const factsOf = (service) => ({
  rid: service.rid,
  uid: service.uid,
  operatorCode: service.operatorCode ?? UNKNOWN_OPERATOR,
  operatorName: service.operator ?? 'National Rail',
  isPassenger: service.isPassengerService !== false,
  cancelCode: reasonCode(service.cancelReason),
  delayCode: reasonCode(service.delayReason),
});

const generationTime = (answer, now) => Math.min(parseInstant(answer.generatedAt) || now, now);

/** An answer ages from when we read it, unless it is plainly a stuck copy of an old one. */
function seenTime(calls, { generatedAt, now }) {
  const isOverdue = (call) => !call.hasLeft && call.departure < now - MOST_OVERDUE;
  return calls.some(isOverdue) ? generatedAt : now;
}

const endsOf = (row) =>
  [row.currentDestinations, row.destination, row.subsequentLocations?.slice(-1)]
    .map((places) => places?.filter((place) => place?.locationName))
    .find((places) => places?.length > 0) ?? [];

function boardService(row, { board, tiploc, mode, generatedAt }) {
  const point = { ...row, locationName: board.locationName, crs: board.crs, tiploc };
  const call = settleTimes(callOf(point), { anchor: generatedAt, seenAt: generatedAt });
  const around = { anchor: call.booked, seenAt: generatedAt };
  const ends = endsOf(row);
  const later = row.subsequentLocations ? callsOf(row.subsequentLocations, around) : undefined;

  // A train cut short at this station still calls, but to a rider waiting for it, it is cancelled.
  const goesNoFurther = later?.length
    ? later.every((next) => next.isCancelled)
    : !call.departure && !call.isDelayUnknown && ends[0]?.crs === board.crs;
  if (goesNoFurther) Object.assign(call, { isCancelled: true, departure: undefined });
  if (board.platformsAreHidden) call.platform = undefined;

  return {
    ...factsOf(row),
    mode,
    destinations: ends.map(placeOf),
    hasLaterCancellation: Boolean(row.futureCancellation),
    earlier: callsOf(row.previousLocations ?? [], around),
    call,
    later,
  };
}

/** A board does not give its own `tiploc`. Without details, a service's `later` calls are undefined. */
export function parseBoard(board, { tiploc, now }) {
  check(boardSchema, board, 'a station board');
  const generatedAt = generationTime(board, now);
  const isWithheld = Boolean(board.servicesAreUnavailable);
  const services = Object.entries(MODES).flatMap(([field, mode]) =>
    (board[field] ?? [])
      .filter((row) => !isWithheld && serviceSchema.safeParse(row).success)
      .map((row) => boardService(row, { board, tiploc, mode, generatedAt })),
  );
  const calls = services.map(({ call }) => call);
  const seenAt = seenTime(calls, { generatedAt, now });
  return {
    generatedAt,
    seenAt,
    isWithheld,
    isTruncated: Boolean(board.isTruncated),
    hidesPlatforms: Boolean(board.platformsAreHidden),
    services: services.map((service) => ({ ...service, seenAt })),
    messages: board.nrccMessages ?? [],
  };
}

export function parseServiceDetails(details, now) {
  check(detailsSchema, details, "a service's details");
  const generatedAt = generationTime(details, now);
  const calls = callsOf(details.locations, { anchor: generatedAt, seenAt: generatedAt });
  return {
    ...factsOf(details),
    mode: MODES[`${details.serviceType}Services`] ?? 'rail',
    seenAt: seenTime(calls, { generatedAt, now }),
    calls,
  };
}

/** By code, as `{ delayed, cancelled }` sentences. */
export function parseReasons(reasons) {
  check(reasonsSchema, reasons, 'a list of reasons');
  return Object.fromEntries(
    reasons.map(({ code, lateReason, cancReason }) => [
      code,
      { delayed: lateReason, cancelled: cancReason },
    ]),
  );
}

/**
 * Darwin's id for a run is its date and UID, with the UID's letter as a character code. That holds
 * in every answer seen but is not documented, so check the UID of what comes back.
 */
export const likelyRid = (uid, startDay) =>
  `${dayToDate(startDay).replaceAll('-', '')}${uid.charCodeAt(0)}${uid.slice(1)}`;
