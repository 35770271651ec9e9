import { least } from 'd3-array';
import KDBush from 'kdbush';
import { metresBetween, rulerAt } from '../../geo/distance.js';
import { headingName, standOf } from '../stopNames.js';

const ACROSS_METRES = 150;
const LEAST_TURN_DEGREES = 120;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const isOnStreet = (stop) =>
  stop.mode === 'bus' && stop.weeklyCalls > 0 && !stop.isBay && !standOf(stop.indicator);

/** The way that buses face at each stop, in degrees: by the register, or else by their route. */
function headingsOf(stops, patterns) {
  const headings = new Map(
    stops.map((stop) => [stop, stop.bearing && COMPASS_POINTS.indexOf(stop.bearing) * 45]),
  );
  for (const { stops: path } of patterns) {
    path.forEach((stop, seq) => {
      if (headings.get(stop) !== undefined) return;
      const [from, to] = [path[seq - 1] ?? stop, path[seq + 1] ?? stop];
      headings.set(stop, rulerAt(stop.lat).bearing([from.lon, from.lat], [to.lon, to.lat]));
    });
  }
  return headings;
}

const compassPointOf = (degrees) => COMPASS_POINTS.at(Math.round(degrees / 45));

const turnBetween = (a, b) => Math.abs(((a - b + 900) % 360) - 180);

const onSameRoad = (a, b) =>
  a.name === b.name ||
  (a.street && a.street === b.street) ||
  a.routes.some((route) => b.routes.includes(route));

/**
 * Sets each roadside stop's `opposite`: the nearest on its road whose buses go the other way.
 * Where the two share a name, one without an indicator is given its heading.
 */
export function pairOppositeStops(allStops, patterns) {
  const stops = allStops.filter(isOnStreet);
  const headings = headingsOf(stops, patterns);
  const index = new KDBush(stops.length);
  for (const { lon, lat } of stops) index.add(lon, lat);
  index.finish();

  for (const stop of stops) {
    const facing = index
      .range(...rulerAt(stop.lat).bufferPoint([stop.lon, stop.lat], ACROSS_METRES))
      .map((found) => stops[found])
      .filter(
        (other) =>
          turnBetween(headings.get(stop), headings.get(other)) >= LEAST_TURN_DEGREES &&
          onSameRoad(stop, other) &&
          metresBetween(stop, other) <= ACROSS_METRES,
      );
    stop.opposite = least(
      facing,
      (other) => metresBetween(stop, other) + (other.name === stop.name ? 0 : ACROSS_METRES),
    );
    if (stop.opposite?.name === stop.name) {
      stop.indicator ??= headingName(compassPointOf(headings.get(stop)));
    }
  }
}
