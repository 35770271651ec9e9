import { DAY } from '../../../time/london.js';
import { LIVE_SECONDS } from '../limits.js';

export const POSITION_FEEDS = ['busRealtime', 'busSiri'];
export const BUS_FEEDS = [...POSITION_FEEDS, 'busCancellations'];

const COVERAGE_SECONDS = 30 * DAY;

/** The ATCO area: the authority that a stop belongs to. */
export const areaOf = (stopId) => stopId?.slice(0, 3);

/** How far live times at a bus stop can be trusted: `ok`, `failed` or `none`. */
export function feedStateAt(status, stopId, now) {
  if (!status?.positionsAt) return 'failed';
  if (!(now - status.areas[areaOf(stopId)] <= COVERAGE_SECONDS)) return 'none';
  return now - status.positionsAt <= LIVE_SECONDS ? 'ok' : 'failed';
}
