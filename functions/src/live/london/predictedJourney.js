import { LIVE_SECONDS } from '../bus/limits.js';
import { estimatePosition } from '../onDemand/estimatedPosition.js';
import { isLive } from './matchPredictions.js';
import { predictedTimes } from './predictedTimes.js';

function afterItsLastPrediction(trip, calls) {
  const last = calls.findLastIndex((call) => call.prediction);
  return {
    ...trip,
    state: last === calls.length - 1 ? 'finished' : 'signal_lost',
    stopTimes: calls.map((call, index) => ({ ...call, passed: index <= last || undefined })),
  };
}

/**
 * A trip with `run`, its predictions in order, laid over it. A train that TfL identifies also gets an
 * estimated vehicle.
 */
export function predictedJourney(trip, run, now) {
  const { calls, next, timeline } = predictedTimes(trip.stopTimes, run, now);
  if (!next) return { trip: afterItsLastPrediction(trip, calls) };

  const { mode, vehicleId, seenAt } = next.prediction;
  const isTrain = mode !== 'bus';
  const position = isTrain
    ? estimatePosition({ trip, timeline, vehicleId, seenAt, now })
    : undefined;
  // A vehicle's run lists every stop that it has still to reach. Without one, only the clock can tell.
  const firstAhead = vehicleId ? next : (calls.find((call) => call.departure > now) ?? next);
  const currentSeq = Math.min(position?.currentStopSeq ?? firstAhead.seq, next.seq);
  const live = isLive(next.prediction, now);

  return {
    vehicle: vehicleId ? position : undefined,
    trip: {
      ...trip,
      state: live ? 'live' : 'signal_lost',
      liveUntil: live ? seenAt + LIVE_SECONDS : undefined,
      stopTimes: calls.map((call) => ({
        ...call,
        passed: call.seq < currentSeq || undefined,
        expectedTime: live && call.seq >= currentSeq ? call.arrival || call.departure : undefined,
      })),
    },
  };
}
