import { group } from 'd3-array';
import { HOUR, MINUTE } from '../time/london.js';
import { matchCalls, withLiveTimes } from './liveTimes.js';
import { findRun, tableOf, timetabledRun } from './runs.js';

// As far ahead as a board reaches.
export const LIVE_HORIZON = 2 * HOUR;
// A smaller shift seldom changes which journeys are best, so it only changes the times shown.
const NEWSWORTHY = 2 * MINUTE;

const isCancelled = (row) => row.status === 'cancelled';
const timetabledId = (row) => row.timetabledTripId ?? row.tripId;
const isNews = (row) =>
  isCancelled(row) ||
  (row.isRealtime && Math.abs(row.expectedTime - row.scheduledTime) >= NEWSWORTHY);

/** A train that divides or joins is one row of a board, and a run for each of its portions. */
const eachPortion = (row) => row.portions?.map((portion) => ({ ...row, ...portion })) ?? row;

/** One plan's view of the runs: the timetable's, amended as live boards and trips are read. */
export function createKnownRuns({ graph, timetable, boards, now, log }) {
  const stopIds = graph.network.stops.id;
  const runs = new Map();
  const rowsByStop = new Map();
  const followed = new Set();
  let hasNews = false;

  function amend({ id, pattern }, { rows = [], ...learnt }) {
    const known = runs.get(id) ?? timetabledRun(graph, pattern, id);
    const earlier = known.report ?? { timetabled: known, rows: [] };
    const report = { ...earlier, ...learnt, rows: new Map([...earlier.rows, ...rows]) };
    const run = withLiveTimes(report.timetabled, report, graph.epoch);
    runs.set(id, { ...run, table: tableOf(run) });
  }

  // A plan from the timetable, marked as such, is better than none.
  function withoutLiveTimes(error) {
    log.warn('A plan went without live times', { error: error.message });
  }

  function learn(stop, rows) {
    for (const row of rows) {
      const run = findRun(graph, timetabledId(row));
      if (!run) continue;
      const position = row.seq ?? run.stops.indexOf(stop);
      if (runs.get(run.id)?.report?.rows.has(position)) continue;
      amend(run, { rows: [[position, row]] });
      hasNews = true;
    }
  }

  async function readBoard(stopIndex) {
    const stop = await timetable.stop(stopIds[stopIndex]);
    const { departures } = await boards.departuresAt({ timetable, stop, now });
    const rows = departures.flatMap(eachPortion);
    learn(stopIndex, rows.filter(isNews));
    return rows;
  }

  async function rowsAt(stop) {
    if (!rowsByStop.has(stop)) rowsByStop.set(stop, readBoard(stop).catch(withoutLiveTimes));
    return (await rowsByStop.get(stop)) ?? [];
  }

  /** Learns all of a run's calls, and gives its live Trip if that is new. */
  async function follow(run, tripId = run.tripId) {
    if (followed.has(run.id)) return undefined;
    followed.add(run.id);
    const { trip } =
      (await boards.journey({ timetable, tripId, now }).catch(withoutLiveTimes)) ?? {};
    if (!trip) return undefined;
    amend(run, { trip, calls: matchCalls(run, trip, stopIds) });
    return trip;
  }

  // A suspended line is left off its boards. Each search would otherwise offer its next few runs.
  async function followLine(stop, routeId) {
    const calls = await timetable.callsAt(stopIds[stop], now, now + LIVE_HORIZON);
    const ofLine = calls.filter((call) => call.routeId === routeId);
    await Promise.all(ofLine.map(({ tripId }) => follow(findRun(graph, tripId))));
  }

  return {
    get(pattern, id) {
      if (!runs.has(id)) runs.set(id, timetabledRun(graph, pattern, id));
      return runs.get(id);
    },

    liveByPattern() {
      const live = [...runs.values()].filter((run) => run.report).sort((a, b) => a.id - b.id);
      return group(live, (run) => run.pattern);
    },

    /** Learns a stop's news, and of any run that is just late enough to be caught at `instant`. */
    async checkStop(stop, instant) {
      const isCaught = (row) => row.scheduledTime < instant && instant <= row.expectedTime;
      learn(stop, (await rowsAt(stop)).filter(isCaught));
    },

    /** Learns a ride's row on its board and, if that is live or missing, all its calls. */
    async checkRide({ run, board }) {
      const row = (await rowsAt(run.stops[board])).find(
        (candidate) => timetabledId(candidate) === run.tripId && (candidate.seq ?? board) === board,
      );
      if (row) amend(run, { rows: [[board, row]] });
      if (row && !row.isRealtime && !row.remark && !isCancelled(row)) return;
      const trip = await follow(run, row?.tripId);
      if (!row && trip?.state === 'cancelled') await followLine(run.stops[board], trip.routeId);
    },

    /** Whether a board has shown anything worth a new search since this was last asked. */
    takeNews() {
      const had = hasNews;
      hasNews = false;
      return had;
    },
  };
}
