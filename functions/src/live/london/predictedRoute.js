// The stops and line of a run that only TfL knows of.
import { least } from 'd3-array';
import { HOUR } from '../../time/london.js';
import { stationIndex } from '../onDemand/stationIndex.js';
import { lineUpTo, routeThrough } from '../onDemand/tripLine.js';
import { timetabledTrains } from '../rail/timetabledTrains.js';
import { hasSameEnd } from './matchPredictions.js';
import { timetabledLine } from './tflNetwork.js';
import { lastStationOf } from './trainLocation.js';

/** A timetabled trip that makes all of the run's coming calls, to lend it a route. */
async function findPattern(timetable, run) {
  const [first, ...rest] = run.slice(Math.max(0, run.findIndex((call) => !call.fate) - 1));
  const { stopId, lineId, expected, destinationId } = first;
  const wanted = [...rest.map((call) => call.stopId), destinationId].filter(Boolean);
  const calls = await timetabledTrains(timetable, stopId, expected - HOUR, expected + HOUR);
  const fitting = calls.filter(
    (call) =>
      timetabledLine(call, stopId) === lineId &&
      wanted.every((id) => call.onward.some((stop) => stop.id === id)),
  );
  const best = least(
    fitting,
    (call) => Math.abs(call.scheduledTime - expected) + (hasSameEnd(first, call) ? 0 : 2 * HOUR),
  );
  return best && timetable.trip(best.tripId);
}

function cutAt(destinationId, { polyline, stopTimes, directionId }) {
  const last = stopTimes.findLastIndex((stop) => stop.stopId === destinationId);
  if (last < 1) return { polyline, stopTimes, directionId };
  return {
    polyline: lineUpTo(polyline, stopTimes[last].along),
    stopTimes: stopTimes.slice(0, last + 1),
    directionId,
  };
}

async function joinTheStops(timetable, run) {
  const [first] = run;
  const ids = new Set([...run.map((call) => call.stopId), run.at(-1).destinationId]);
  const stops = await Promise.all([...ids].map((id) => id && timetable.stop(id)));
  if (first.mode !== 'bus' && first.location) {
    const network = first.stopId.slice(0, 8);
    const { all } = await stationIndex(timetable);
    const behind = lastStationOf(
      first,
      all.filter(({ id }) => id.startsWith(network)),
    );
    if (behind && !ids.has(behind.id)) stops.unshift(behind);
  }
  return routeThrough(stops.filter(Boolean));
}

/** The `polyline` and `stopTimes` for `run`, one vehicle's predictions in order. */
export async function predictedRoute(timetable, run) {
  const pattern = await findPattern(timetable, run);
  return pattern ? cutAt(run.at(-1).destinationId, pattern) : joinTheStops(timetable, run);
}
