import { asScheduled } from '../../boards/scheduled.js';
import { stationIndex } from '../onDemand/stationIndex.js';
import { withCallingPoints } from '../rail/callingPoints.js';
import { timetabledTrains } from '../rail/timetabledTrains.js';
import { isTrackClosed } from './closedTrack.js';
import { isLive, MOST_LATE } from './matchPredictions.js';
import { mergeRows } from './mergeRows.js';
import { together } from './tflClient.js';
import { colourOf, ELIZABETH_LINE, isKnownLine, nameKey, timetabledLine } from './tflNetwork.js';

/** The predictions of trains that leave one of `stopIds`: a terminus also lists those that end there. */
export const leaving = (predictions, stopIds) =>
  predictions.filter(({ stopId, stopName, destinationId, headsign }) => {
    if (!stopIds.includes(stopId)) return false;
    return destinationId ? destinationId !== stopId : nameKey(headsign) !== nameKey(stopName);
  });

async function scheduledRows({ timetable, stop, now, until }) {
  const trains = await timetabledTrains(timetable, stop.id, now - MOST_LATE, until);
  return trains.map(asScheduled);
}

const linesAt = (stop, routes) => [...new Set(routes.map((one) => timetabledLine(one, stop.id)))];

/** A Tube, DLR or tram station. One call for a line serves every station on it. */
export async function stationBoard(tfl, request) {
  const { timetable, stop, now, cachedOnly } = request;
  const routes = await timetable.routesAt(stop.id);
  const lines = linesAt(stop, routes);
  const asks =
    lines.length > 0 && lines.every(isKnownLine)
      ? lines.map((lineId) => tfl.onLine(lineId, request))
      : [tfl.atStop(stop.id, request)];
  const [rows, closures, ...answers] = await Promise.all([
    scheduledRows(request),
    tfl.closures(request),
    ...asks,
  ]);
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

/** A National Rail station when Darwin has no key: TfL has the Overground and the Elizabeth line. */
export async function railStationBoard(tfl, request) {
  const { timetable, stop } = request;
  const routes = await timetable.routesAt(stop.id);
  const lines = linesAt(stop, routes).filter(Boolean);
  const mayHave = (isWanted) => routes.length === 0 || lines.some(isWanted);
  const isElizabeth = (lineId) => lineId === ELIZABETH_LINE.lineId;
  const { otherIds = [] } = (await stationIndex(timetable)).byId(stop.id);
  const stopIds = [stop.id, ...otherIds];
  const askEach = async (ask, isWanted) =>
    together(mayHave(isWanted) ? await Promise.all(stopIds.map((id) => ask(id, request))) : []);

  const [rows, arrivals, departures] = await Promise.all([
    scheduledRows(request),
    askEach(tfl.atStop, () => true),
    askEach(tfl.elizabethLineFrom, isElizabeth),
  ]);
  const isSuperseded = ({ lineId }) => isElizabeth(lineId) && departures.predictions.length > 0;
  const predictions = leaving(
    [...arrivals.predictions.filter((one) => !isSuperseded(one)), ...departures.predictions],
    stopIds,
  );

  const merged = mergeRows({ ...request, routes, rows, predictions });
  for (const row of merged) row.onward ??= [];
  const isHeard = predictions.some((prediction) => isLive(prediction, request.now));
  const silence = lines.length > 0 ? arrivals.feed : 'none';
  return withCallingPoints({ departures: merged, feed: isHeard ? 'ok' : silence }, request);
}
