import { group, min } from 'd3-array';
import { DAY, MINUTE, toIso } from '../time/london.js';
import { isRailStation, isTflStop, localAreaOf } from '../timetable/stopKinds.js';

const TRUSTED_FOR = 10 * MINUTE;
export const AREA_COVERED_FOR = 30 * DAY;

/**
 * The unit in which the bus feed's coverage is counted. Every tram and metro shares the area 940,
 * and news of Manchester's trams is none of Edinburgh's, so each system counts apart.
 */
export function coverageAreaOf(stopId) {
  if (isRailStation(stopId)) return undefined;
  return localAreaOf(stopId) ?? stopId.slice(0, 8);
}

/** When each feed that covers a stop was last read: 0 for never. */
export function checksAt(stop, { feeds, status, now, messagesCheckedAt = 0 }) {
  const checkOf = (name) => (feeds[name] ? [status.feeds[name]?.checkedAt ?? 0] : []);
  if (isRailStation(stop.id)) {
    // Station messages are read only when a rider asks, so the incidents feed speaks if there is one.
    if (feeds.railIncidents) return checkOf('railIncidents');
    return feeds.railBoards ? [messagesCheckedAt] : [];
  }
  const isCarried = status.busAreas[coverageAreaOf(stop.id)] > now - AREA_COVERED_FOR;
  return [
    ...checkOf('busDisruptions').filter((checkedAt) => checkedAt === 0 || isCarried),
    ...(isTflStop(stop) ? ['tflStatus', 'tflStopDisruptions'].flatMap(checkOf) : []),
  ];
}

export function feedState(checks, now) {
  if (checks.length === 0) return 'none';
  return checks.every((checkedAt) => now - checkedAt <= TRUSTED_FOR) ? 'ok' : 'failed';
}

function oldestCheck(checks) {
  const oldest = min(checks);
  return oldest ? toIso(oldest) : undefined;
}

/** Sums up `[{ mode, checks }]`, one for each stop. A mode is `ok` only if all of its stops are. */
export function coverageOf(places, now) {
  const allChecks = (some) => some.flatMap(({ checks }) => checks);
  const coverage = [...group(places, ({ mode }) => mode)].map(([mode, ofMode]) => {
    const state = feedState(allChecks(ofMode), now);
    const partial = state === 'ok' && ofMode.some(({ checks }) => checks.length === 0);
    return {
      mode,
      feed: partial ? 'none' : state,
      checkedAt: oldestCheck(allChecks(ofMode)),
      partial: partial || undefined,
    };
  });
  const state = feedState(allChecks(places), now);
  // Most stops are bus stops, so a covered railway is no all-clear for a place.
  const lacksBuses = coverage.some(
    (row) => row.mode === 'bus' && row.feed === 'none' && !row.partial,
  );
  return {
    feed: state === 'ok' && lacksBuses ? 'none' : state,
    checkedAt: oldestCheck(allChecks(places)),
    coverage,
  };
}
