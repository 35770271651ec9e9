// Opens the trip ids of tripIds.js.
import { least, sort } from 'd3-array';
import { HOUR, MINUTE } from '../../time/london.js';
import { stationIndex } from '../onDemand/stationIndex.js';
import { alongNear } from '../onDemand/tripLine.js';
import { predictedJourney } from './predictedJourney.js';
import { predictedRoute } from './predictedRoute.js';
import { ELIZABETH_LINE, isKnownLine, routeOf } from './tflNetwork.js';
import { trafficDate, wayOf } from './tripIds.js';

const LONGEST_RUN = 3 * HOUR;
const MOST_DRIFT = 3 * MINUTE;

/** One vehicle's predictions for one run, in order. A run may be given a new destination on its way. */
export function runOf(predictions, { lineId, vehicleId, way }) {
  const own = predictions.filter((one) => one.vehicleId === vehicleId && one.lineId === lineId);
  const named = own.filter((one) => wayOf(one) === way);
  const isCurrent = (one) => !one.fate;
  const continues = (one) => isCurrent(one) && one.bound && one.bound === named[0]?.bound;
  const successor = named.some(isCurrent) ? undefined : own.find(continues);
  const run = own.filter((one) => [way, successor && wayOf(successor)].includes(wayOf(one)));
  const isUseful = run.some(isCurrent) ? (one) => one.fate !== 'lost' : () => true;
  return sort(
    run.filter(isUseful),
    (one) => one.fate !== 'left',
    (one) => one.expected,
  );
}

async function findVehicle(tfl, wanted, request) {
  const { now } = request;
  if (![now, now - LONGEST_RUN].map(trafficDate).includes(wanted.date)) return { run: [] };
  const { predictions, feed } = await (wanted.isBus
    ? tfl.ofBus(wanted.vehicleId, request)
    : tfl.onLine(wanted.lineId, request));
  return { run: runOf(predictions, wanted), feed };
}

async function findCall(tfl, { lineId, way, stopId, firstExpected }, request) {
  if (!(await request.timetable.stop(stopId))) return { run: [] };
  const drift = (one) => Math.abs(one.firstExpected - firstExpected);
  const isIt = (one) =>
    one.stopId === stopId &&
    one.lineId === lineId &&
    wayOf(one) === way &&
    drift(one) <= MOST_DRIFT;

  // It is in whichever answer its board was made from.
  const asks = [
    lineId === ELIZABETH_LINE.lineId && (() => tfl.elizabethLineFrom(stopId, request)),
    isKnownLine(lineId) && (() => tfl.onLine(lineId, request)),
    () => tfl.atStop(stopId, request),
  ];
  for (const ask of asks.filter(Boolean)) {
    const { predictions, feed } = await ask();
    const call = least(predictions.filter(isIt), drift);
    if (call) return { run: [call], feed };
  }
  return { run: [] };
}

/** TfL keeps the parts of a large railway station apart, and we do not. */
async function withOurIds(timetable, run) {
  if (run[0].mode !== 'rail') return run;
  const { byId } = await stationIndex(timetable);
  const ours = (id) => byId(id)?.id ?? id;
  return run.map((one) => ({
    ...one,
    stopId: ours(one.stopId),
    destinationId: ours(one.destinationId),
  }));
}

async function busPosition(busTimes, { trip, plate, now }) {
  const position = await busTimes.vehicleByPlate({ plate, now });
  const next = trip.stopTimes.findIndex((stop) => !stop.passed);
  if (!position || next < 0) return undefined;
  return {
    ...position,
    tripId: trip.id,
    currentStopSeq: trip.stopTimes[next].seq,
    along: alongNear(trip.polyline, position, trip.stopTimes[next].along),
  };
}

export async function followPredicted({ tfl, busTimes }, wanted, request) {
  const { timetable, tripId, now } = request;
  const { feed, ...found } = await (wanted.vehicleId ? findVehicle : findCall)(
    tfl,
    wanted,
    request,
  );
  if (found.run.length === 0) return null;
  const run = await withOurIds(timetable, found.run);
  const route = await predictedRoute(timetable, run);
  if (route.stopTimes.length === 0) return null;

  const latest = run.find((one) => !one.fate) ?? run.at(-1);
  const facts = routeOf(latest, await timetable.routesAt(latest.stopId));
  const named = { ...facts, ...route, id: tripId, serviceDate: trafficDate(run[0].expected) };
  const { trip, vehicle } = predictedJourney(named, run, now);
  // These were another trip's, borrowed for their running times.
  for (const stop of trip.stopTimes) {
    Object.assign(stop, {
      schedArr: undefined,
      schedDep: undefined,
      platform: stop.prediction?.platform,
    });
  }
  const gps = wanted.isBus && (await busPosition(busTimes, { trip, plate: wanted.vehicleId, now }));
  return { trip, vehicle: gps || vehicle, feed };
}
