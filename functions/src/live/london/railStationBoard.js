import { stationIndex } from '../onDemand/stationIndex.js';
import { callingPointsOf, rowsCallingAt } from '../rail/callingPoints.js';
import { scheduledTrains } from '../rail/timetabledTrains.js';
import { isLive, leaving, MOST_LATE } from './matchPredictions.js';
import { mergeRows } from './mergeRows.js';
import { together } from './tflClient.js';
import { ELIZABETH_LINE, linesAt } from './tflNetwork.js';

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
    scheduledTrains(request, MOST_LATE),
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
  return {
    departures: rowsCallingAt(merged, request.callingAt),
    callingPoints: callingPointsOf(merged),
    feed: isHeard ? 'ok' : silence,
  };
}
