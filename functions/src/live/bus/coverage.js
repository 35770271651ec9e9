// Which parts of the country the position feeds cover. An area is an ATCO area: the authority that
// a stop belongs to.
import { DAY } from '../../time/london.js';
import { LIVE_SECONDS } from './limits.js';

const AREA_CODE = /^\d{3}$/;
const COVERAGE_SECONDS = 30 * DAY;

export const areaOf = (stopId) => stopId?.slice(0, 3);

// Squares of about 2 km.
const squareAt = (lat, lon) => Math.round(lat * 50) * 1000 + Math.round(lon * 30);

/** Gives the area of a point, going by a bus stop near it. */
export function createAreaMap({ stops }) {
  const stopIds = new Map();
  for (let stop = 0; stop < stops.count; stop++) {
    if (stops.mode[stop] !== 'bus') continue;
    stopIds.set(squareAt(stops.lat[stop], stops.lon[stop]), stops.id[stop]);
  }
  return ({ lat, lon }) => areaOf(stopIds.get(squareAt(lat, lon)));
}

/** Keeps `areas` at when each last had a report, or a tracked bus that calls there. */
export function noteCoverage(areas, { schedule, journeys }, deliveries) {
  for (const { producedAt, reports } of deliveries) {
    const seen = new Set();
    for (const report of reports) {
      seen.add(areaOf(report.originId) ?? schedule?.areaAt(report));
      seen.add(areaOf(report.destinationId));
    }
    for (const area of seen) if (AREA_CODE.test(area)) areas[area] = producedAt;
  }
  for (const { run, forecast } of journeys.values()) {
    if (!forecast) continue;
    for (const area of run.path.areas) areas[area] = Math.max(areas[area] ?? 0, forecast.fixedAt);
  }
}

/** How far live times at a bus stop can be trusted: `ok`, `failed` or `none`. */
export function feedStateAt(status, stopId, now) {
  if (!status?.positionsAt) return 'failed';
  if (now - (status.areas[areaOf(stopId)] ?? 0) > COVERAGE_SECONDS) return 'none';
  return now - status.positionsAt <= LIVE_SECONDS ? 'ok' : 'failed';
}
