import { scheduledTrains } from '../rail/timetabledTrains.js';
import { isTrackClosed } from './closedTrack.js';
import { isLive, leaving, MOST_LATE } from './matchPredictions.js';
import { mergeRows } from './mergeRows.js';
import { together } from './tflClient.js';
import { colourOf, isKnownLine, linesAt, timetabledLine } from './tflNetwork.js';

/** One call for a line serves every station on it. */
function askTfl(tfl, lines, request) {
  const stopId = request.stop.id;
  if (lines.length === 0 || !lines.every(isKnownLine)) return [tfl.atStop(stopId, request)];
  return [
    ...lines.map((lineId) => tfl.onLine(lineId, request)),
    tfl.onOtherLines(stopId, lines, request),
  ];
}

async function merge(request, { routes, closures, answers }) {
  const { stop, now, cachedOnly } = request;
  const rows = await scheduledTrains(request, MOST_LATE);
  const { predictions, feed } = together(answers);
  const here = predictions.filter((prediction) => prediction.stopId === stop.id);
  const predictedLines = new Set(here.filter((one) => isLive(one, now)).map((one) => one.lineId));

  const lineOfRoute = new Map(routes.map((route) => [route.id, timetabledLine(route, stop.id)]));
  for (const row of rows) row.colour ??= colourOf(lineOfRoute.get(row.routeId));

  function isSuspended(row) {
    const lineId = lineOfRoute.get(row.routeId);
    return isTrackClosed(closures, {
      lineId,
      from: stop.id,
      to: row.onward[0]?.id,
      time: Math.max(row.scheduledTime, now),
      predictsNothing: !cachedOnly && feed === 'ok' && !predictedLines.has(lineId),
    });
  }

  const merged = mergeRows({ ...request, routes, rows, predictions: leaving(here, [stop.id]) });
  return { departures: merged.filter((row) => row.isRealtime || !isSuspended(row)), feed };
}

/** A Tube, DLR or tram station. */
export async function stationBoard({ tfl, boardFor }, request) {
  const routes = await request.timetable.routesAt(request.stop.id);
  const [closures, ...answers] = await Promise.all([
    tfl.closures(),
    ...askTfl(tfl, linesAt(request.stop, routes), request),
  ]);
  const basis = [closures, ...answers].map(({ edition, feed }) => `${edition} ${feed}`);
  return boardFor(request, basis, () =>
    merge(request, { routes, answers, closures: closures.value ?? [] }),
  );
}
