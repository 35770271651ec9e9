import { centreOf, cornersAround, metresBetween } from '../../components/map/geometry';
import { ROUNDING_METRES } from '../../services/coarsePositions';

export const NEARBY_METRES = 800;
export const ASKING_METRES = NEARBY_METRES + ROUNDING_METRES;
export const MAX_PINS = 200;

const PINS_IN_FIRST_VIEW = 4;
const FIRST_VIEW_METRES = { least: 200, most: NEARBY_METRES, step: 50 };

function isInside({ lat, lon }, [west, south, east, north]) {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

// What the lists describe. `bounds` is the map's visible area, once the rider has panned.
// Distances are from the rider, unless the map has been taken elsewhere.
export function areaOf(position, bounds) {
  if (!bounds) return position ? { origin: position, isAtRider: true } : undefined;
  const isAtRider = Boolean(position) && isInside(position, bounds);
  return { origin: isAtRider ? position : centreOf(bounds), isAtRider, bounds };
}

export function stopsIn({ origin, bounds }, stops) {
  return stops
    .map((stop) => ({ ...stop, distance: metresBetween(origin, stop) }))
    .filter((stop) => (bounds ? isInside(stop, bounds) : stop.distance <= NEARBY_METRES))
    .sort((a, b) => a.distance - b.distance);
}

const byName = new Intl.Collator('en-GB', { numeric: true }).compare;

export function routesIn({ origin }, routes) {
  return routes
    .filter((route) => metresBetween(origin, route.nearestStop) <= NEARBY_METRES)
    .sort((a, b) => byName(a.mode, b.mode) || byName(a.shortName, b.shortName));
}

// Centred on the rider, and just wide enough for the nearest few stops.
export function firstViewOf(position, stops) {
  const { least, most, step } = FIRST_VIEW_METRES;
  const metres =
    Math.ceil((stops.slice(0, PINS_IN_FIRST_VIEW).at(-1)?.distance ?? most) / step) * step;
  return cornersAround(position, Math.min(Math.max(metres, least), most));
}
