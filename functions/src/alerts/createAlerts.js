import { leavingTime } from '../boards/rows.js';
import { parseTripId } from '../timetable/ids.js';
import { feedState } from './coverage.js';
import { isInForce } from './periods.js';
import { configuredSources } from './polling/sources.js';
import { affects } from './serving/affects.js';
import { listAlerts } from './serving/alertAnswer.js';
import { createAlertReader } from './serving/alertReader.js';
import { hitsFromRows } from './serving/stopHits.js';
import { worseOf } from './severity.js';
import { createStationMessages } from './stationMessages.js';

/** A row is judged at the time that it leaves: a closure from 20:00 marks the 20:10, not the 19:50. */
function markRow(row, hits, { stop, now }) {
  const leaves = Math.max(now, leavingTime(row) ?? now);
  const isTimetabled = stop.routeIds.includes(row.routeId);
  for (const { alert, reach } of hits) {
    if (!isInForce(alert, leaves) || !affects(reach, row, isTimetabled)) continue;
    row.alertSeverity = worseOf(row.alertSeverity, alert.severity);
    if (reach.mayNotStop) row.mayNotStop = true;
  }
}

/** The alerts of boards, pins and trips. */
export function createAlerts({ store, clock, feeds, log }) {
  const stationMessages = createStationMessages({ store, clock });
  const reader = createAlertReader({ store, clock, feeds, log, stationMessages });

  /** Mark the rows first: they can bring further alerts to light. */
  async function forStop(request) {
    const { now } = request;
    const { hits, hitsFrom, checks } = await reader.lookAt(request);
    const rows = [];
    const allHits = () => [...hits, ...hitsFrom(rows)];
    return {
      feed: feedState(checks, now),
      mark(row) {
        rows.push(row);
        const own = hits.concat(hitsFrom([row]));
        if (own.length > 0) markRow(row, own, request);
      },
      get alerts() {
        return listAlerts(
          allHits().map((hit) => ({ ...hit, stopId: request.stop.id })),
          now,
        );
      },
      get severity() {
        const inForce = allHits().filter(({ alert }) => isInForce(alert, now));
        return inForce.reduce((worst, { alert }) => worseOf(worst, alert.severity), undefined);
      },
    };
  }

  /** What this run will meet at the stops still ahead of it. */
  async function forTrip({ trip, now }) {
    const { set } = await reader.current();
    const isTimetabled = Boolean(parseTripId(trip.id));
    const hits = trip.stopTimes
      .filter((call) => !call.passed && call.stopId)
      .flatMap(({ stopId, lat, lon, expectedTime, schedDep, schedArr }) => {
        const time = Math.max(now, expectedTime ?? schedDep ?? schedArr ?? now);
        return [
          ...set.hitsAt(stopId),
          ...hitsFromRows(set, { id: stopId, lat, lon }, [trip]),
        ].filter(
          ({ alert, reach }) => isInForce(alert, time) && affects(reach, trip, isTimetabled),
        );
      });
    return listAlerts(hits, now);
  }

  async function health() {
    const { status } = await reader.current();
    const reportOf = ({ checkedAt, entries, skipped } = {}) => ({
      lastSuccess: checkedAt,
      entries,
      skipped,
    });
    const names = configuredSources(feeds);
    return {
      feeds: Object.fromEntries(names.map((name) => [name, reportOf(status.feeds[name])])),
      alerts: {
        published: status.published?.alerts ?? 0,
        unplaced: status.published?.unplaced ?? 0,
      },
    };
  }

  return { forStop, forTrip, health, reader, recordStationMessages: stationMessages.record };
}
