// Opens a timetabled trip that TfL may have predictions for.
import { pairs } from 'd3-array';
import { HOUR } from '../../time/london.js';
import { timetabledTrains } from '../rail/timetabledTrains.js';
import { isTrackClosed } from './closedTrack.js';
import { runOf } from './followPredicted.js';
import {
  hasSameEnd,
  isLive,
  leaving,
  matchPredictions,
  MOST_LATE,
  plateOf,
} from './matchPredictions.js';
import { predictedJourney } from './predictedJourney.js';
import { colourOf, timetabledLine } from './tflNetwork.js';
import { wayOf } from './tripIds.js';

/** The live prediction that a stop's board shows for the trip, if any. */
async function predictionAt({ stopId, seq, schedDep }, all, { timetable, trip, now }) {
  const predictions = leaving(all, [stopId]);
  if (predictions.length === 0 || schedDep < now - MOST_LATE) return undefined;
  const calls = await timetabledTrains(timetable, stopId, now - MOST_LATE, now + HOUR);
  const { callOf } = matchPredictions({ stopId, predictions, calls, now });
  return predictions.find((prediction) => {
    const call = callOf.get(prediction);
    const isThisCall = call?.tripId === trip.id && call.seq === seq;
    return isThisCall && isLive(prediction, now) && hasSameEnd(prediction, call);
  });
}

/** The run of the vehicle at the trip's next stop or, for the DLR, what each stop's board says. */
async function findRun(predictions, request) {
  const run = [];
  for (const stop of request.trip.stopTimes) {
    const prediction = await predictionAt(stop, predictions, request);
    if (prediction?.vehicleId) return runOf(predictions, { ...prediction, way: wayOf(prediction) });
    if (prediction && !(prediction.expected <= run.at(-1)?.expected)) run.push(prediction);
  }
  return run;
}

function withClosures(trip, lineId, closures) {
  const closed = pairs(trip.stopTimes, (from, to) =>
    isTrackClosed(closures, { lineId, from: from.stopId, to: to.stopId, time: from.schedDep }),
  );
  if (!closed.includes(true)) return trip;
  const isWhole = closed.every(Boolean);
  const isCutOff = (index) => (closed[index - 1] ?? true) && (closed[index] ?? true);
  return {
    ...trip,
    state: isWhole ? 'cancelled' : trip.state,
    remark: isWhole ? 'No service on this line' : 'No service on part of this line',
    stopTimes: trip.stopTimes.map((stop, index) => ({
      ...stop,
      cancelled: isCutOff(index) || undefined,
    })),
  };
}

export async function followTrain(tfl, request) {
  const { now } = request;
  const { stopTimes } = request.trip;
  const lineId = timetabledLine(request.trip, stopTimes[0].stopId);
  const trip = { ...request.trip, colour: request.trip.colour ?? colourOf(lineId) };
  const isUnderWay =
    now > stopTimes[0].schedDep - HOUR && now < stopTimes.at(-1).schedArr + MOST_LATE;
  const [{ value: closures = [] }, { predictions, feed }] = await Promise.all([
    tfl.closures(),
    isUnderWay ? tfl.onLine(lineId, request) : { predictions: [], feed: 'ok' },
  ]);
  const run = await findRun(predictions, request);
  if (run.length === 0) return { trip: withClosures(trip, lineId, closures), feed };
  return { ...predictedJourney(trip, run, now), feed };
}

/** The bus follows its GPS, and its times are TfL's where it has them, as on the boards. */
export async function followBus({ tfl, busTimes }, request) {
  const journey = await busTimes.journey(request);
  const plate = plateOf(journey.vehicle?.vehicleId);
  if (journey.trip.state !== 'live' || !plate) return journey;

  const { predictions } = await tfl.ofBus(plate, request);
  const live = predictions.filter((prediction) => isLive(prediction, request.now));
  let correction = 0;
  for (const stop of journey.trip.stopTimes.filter(({ expectedTime }) => expectedTime)) {
    const isIt = ({ stopId, expected }) =>
      stopId === stop.stopId && Math.abs(expected - stop.expectedTime) <= MOST_LATE;
    const prediction = live.find(isIt);
    if (prediction) correction = prediction.expected - stop.expectedTime;
    stop.expectedTime += correction;
  }
  return journey;
}
