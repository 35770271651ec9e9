import { metresBetween } from '../geo/distance.js';
import { clamp } from '../numbers.js';

const CELLS_AT_ONCE = 4;

const byDistance = (a, b) => a.distance - b.distance;

/** The stops in a box, nearest to `centre` first. Reads cells outwards while they can matter. */
export async function nearestStops(
  { cellBounds, cellAt },
  { centre, box, radius = Infinity, limit = Infinity },
) {
  const [west, south, east, north] = box;
  let waiting = [];
  cellBounds.forEach(([left, bottom, right, top], number) => {
    if (left > east || right < west || bottom > north || top < south) return;
    const nearest = { lat: clamp(centre.lat, bottom, top), lon: clamp(centre.lon, left, right) };
    waiting.push({ number, distance: metresBetween(centre, nearest) });
  });
  waiting.sort(byDistance);

  let found = [];
  let reach = radius;
  // The nearest cell alone usually rules out most of the others.
  for (let count = limit === Infinity ? waiting.length : 1; ; count = CELLS_AT_ONCE) {
    waiting = waiting.filter((cell) => cell.distance <= reach);
    if (waiting.length === 0) break;
    const cells = await Promise.all(waiting.splice(0, count).map(({ number }) => cellAt(number)));
    for (const { listedStops } of cells) {
      for (const stop of listedStops) {
        if (stop.lon < west || stop.lon > east || stop.lat < south || stop.lat > north) continue;
        const distance = metresBetween(centre, stop);
        if (distance <= reach) found.push({ stop, distance });
      }
    }
    found = found.sort(byDistance).slice(0, limit);
    if (found.length === limit) reach = found.at(-1)?.distance;
  }
  return found.map(({ stop, distance }) => ({ ...stop, distance: Math.round(distance) }));
}
