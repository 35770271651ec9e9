import { HOUR } from '../time/london.js';
import { findNextDeparture } from './nextDeparture.js';
import { byLeavingTime, firstOfEachRoute, linesOf, nameNextOfLine } from './rows.js';

const BOARD_WINDOW = 2 * HOUR;
export const BOARD_ROWS = 20;
const PIN_ROUTES = 3;

/** Assembles what riders see from the first live source that covers a stop, and the alerts. */
export function createBoards({ liveSources, alerts }) {
  /** Everything that leaves in the board's window, in order. */
  async function departuresAt({ timetable, stop, now, cachedOnly, callingAt }) {
    const source = liveSources.find((candidate) => candidate.coversStop(stop));
    const until = now + BOARD_WINDOW;
    const live = await source.board({ timetable, stop, now, until, cachedOnly, callingAt });
    live.departures.sort(byLeavingTime);
    return live;
  }

  async function markedRows(request, choose) {
    // In this order, since a station's messages arrive with its live times.
    const live = await departuresAt(request);
    const notices = await alerts.forStop(request);
    for (const row of live.departures) notices.mark(row);
    const rows = choose(live.departures);
    for (const row of rows) if (row.status === 'cancelled') nameNextOfLine(row, live.departures);
    return { rows, live, notices };
  }

  const nextIfEmpty = (rows, request) =>
    rows.length > 0
      ? undefined
      : findNextDeparture({ ...request, after: request.now + BOARD_WINDOW });

  async function summary(request, choose) {
    const { rows, live, notices } = await markedRows(request, choose);
    return { departures: rows, feed: live.feed, alertSeverity: notices.severity };
  }

  return {
    departuresAt,

    async fullBoard(request) {
      const { stop, timetable } = request;
      const line = request.line?.toUpperCase();
      const isWanted = (row) => !line || row.routeShortName.toUpperCase() === line;
      const { rows, live, notices } = await markedRows(request, (all) =>
        all.filter(isWanted).slice(0, BOARD_ROWS),
      );
      return {
        stop,
        departures: rows,
        feed: live.feed,
        alerts: notices.alerts,
        alertFeed: notices.feed,
        lines: linesOf(live.departures),
        callingPoints: live.callingPoints,
        next: await nextIfEmpty(rows, { ...request, isWanted }),
        opposite: await timetable.oppositeOf(stop.id),
      };
    },

    /** For a favourite's card: its next `rows` departures. */
    async card(request) {
      const card = await summary(request, (all) => all.slice(0, request.rows));
      return { stop: request.stop, ...card, next: await nextIfEmpty(card.departures, request) };
    },

    /** For a row on Nearby: the next of three routes, without calling a feed for each pin. */
    pin: (request) =>
      summary({ ...request, cachedOnly: true }, (all) => firstOfEachRoute(all, PIN_ROUTES)),

    async journey({ timetable, tripId, now }) {
      const trip = await timetable.trip(tripId);
      const source = liveSources.find((candidate) => candidate.coversTrip(tripId, trip));
      return (await source?.journey({ timetable, tripId, trip, now })) ?? null;
    },
  };
}
