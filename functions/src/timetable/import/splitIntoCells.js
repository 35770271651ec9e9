import { extent, sum } from 'd3-array';
import { metresBetween } from '../../geo/distance.js';
import { MAX_CELL_STOPS } from '../packs/directory.js';

// Keeps a cell well inside one document even where no two trips share their running times.
const MAX_CELL_CALLS = 250_000;

function boundsOf(stops) {
  const [west, east] = extent(stops, (stop) => stop.lon);
  const [south, north] = extent(stops, (stop) => stop.lat);
  return [west, south, east, north];
}

function halve(stops, callsAt) {
  const bounds = boundsOf(stops);
  const fits = stops.length <= MAX_CELL_STOPS && sum(stops, callsAt) <= MAX_CELL_CALLS;
  if (fits || stops.length === 1) return [{ stops, bounds, patterns: [] }];

  const [west, south, east, north] = bounds;
  const corner = { lat: south, lon: west };
  const isTall =
    metresBetween(corner, { lat: north, lon: west }) >
    metresBetween(corner, { lat: south, lon: east });
  const sorted = stops.toSorted(isTall ? (a, b) => a.lat - b.lat : (a, b) => a.lon - b.lon);
  const middle = sorted.length >> 1;
  return [...halve(sorted.slice(0, middle), callsAt), ...halve(sorted.slice(middle), callsAt)];
}

/** Halves the country until each cell is small. Gives their `stops`, `bounds` and `patterns`. */
export function splitIntoCells({ stops, patterns }) {
  const calls = new Map();
  for (const pattern of patterns) {
    for (const stop of pattern.stops)
      calls.set(stop, (calls.get(stop) ?? 0) + pattern.trips.length);
  }
  const cells = halve(stops, (stop) => calls.get(stop));

  const cellsByStop = new Map(cells.flatMap((cell) => cell.stops.map((stop) => [stop, cell])));
  for (const pattern of patterns) {
    for (const stop of pattern.stops) {
      const touched = cellsByStop.get(stop)?.patterns;
      if (touched && touched.at(-1) !== pattern) touched.push(pattern);
    }
  }
  return cells;
}
