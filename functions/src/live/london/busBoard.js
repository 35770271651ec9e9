import { asScheduled } from '../../boards/scheduled.js';
import { DAY } from '../../time/london.js';
import { MOST_LATE } from './matchPredictions.js';
import { mergeRows } from './mergeRows.js';
import { nameKey, timetabledLine } from './tflNetwork.js';

/** TfL lists a bus at its last stop too, and gives no destination code to tell that by. */
async function withoutTerminating(predictions, { timetable, stop, now, routes, calls }) {
  const onLine = (items, { lineId }) =>
    items.filter((one) => timetabledLine(one, stop.id) === lineId);
  const isQuiet = (one) => onLine(routes, one).length > 0 && onLine(calls, one).length === 0;
  // A line with nothing due may only be between buses.
  const departing = predictions.some(isQuiet)
    ? await timetable.callsAt(stop.id, now - DAY, now + DAY)
    : calls;

  return predictions.filter((prediction) => {
    const isBoundFor = ({ headsign }) => nameKey(headsign) === nameKey(prediction.headsign);
    const lineCalls = onLine(departing, prediction);
    if (lineCalls.some(isBoundFor)) return true;
    const endsByTimetable = onLine(routes, prediction).some(
      (route) => lineCalls.length === 0 || route.directions.some(isBoundFor),
    );
    return !endsByTimetable && !isBoundFor({ headsign: stop.name });
  });
}

/** A London bus stop: TfL's predictions over our own, which stand in when TfL cannot be asked. */
export async function busBoard({ tfl, busTimes }, request) {
  const { timetable, stop, now, until, cachedOnly } = request;
  const [own, answer] = await Promise.all([
    busTimes.board(request),
    cachedOnly ? tfl.heldAtStop(stop.id, request) : tfl.atStop(stop.id, request),
  ]);
  const feed = own.departures.some((row) => row.isRealtime) ? 'ok' : answer.feed;
  if (answer.predictions.length === 0) return { departures: own.departures, feed };

  const routes = await timetable.routesAt(stop.id);
  const calls = await timetable.callsAt(stop.id, now - MOST_LATE, until);
  // A late bus without GPS has already dropped off our own board.
  const isListed = (call) =>
    own.departures.some((row) => row.tripId === call.tripId && row.seq === call.seq);
  const overdue = calls.map(asScheduled).filter((call) => call.keepUntil < now && !isListed(call));

  const predictions = await withoutTerminating(answer.predictions, { ...request, routes, calls });
  const rows = [...overdue, ...own.departures];
  return { departures: mergeRows({ ...request, routes, rows, predictions }), feed };
}
