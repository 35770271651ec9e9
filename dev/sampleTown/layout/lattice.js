// The town is planned on a square lattice of [u, v] (east, north), where streets meet exactly,
// and then bent onto the National Grid, so that every street curves.
import { gridToLatLon } from '../../../functions/src/geo/nationalGrid.js';

const CENTRE = { easting: 467000, northing: 279000 };
const BLOCK_METRES = 120;

export function toGrid([u, v]) {
  const east = 2.2 * Math.sin(v / 7.5 + 0.6) + 0.42 * Math.sin(v / 2.1 + u / 4.3);
  const north = 1.9 * Math.sin(u / 8.5 - 0.4) + 0.4 * Math.sin(u / 2.3 - v / 3.7 + 2);
  return {
    easting: CENTRE.easting + (u + east) * BLOCK_METRES,
    northing: CENTRE.northing + (v + north - 0.3 * u) * BLOCK_METRES,
  };
}

export function locate(place) {
  const { easting, northing } = toGrid(place);
  const { lat, lon } = gridToLatLon(easting, northing);
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

export const between = (from, to, share) => from.map((x, axis) => x + (to[axis] - x) * share);

export const pairsOf = (items) => items.slice(1).map((item, index) => [items[index], item]);

export const range = (first, last, step = 1) =>
  Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, i) => first + i * step);

const blocksBetween = (from, to) => Math.max(Math.abs(to[0] - from[0]), Math.abs(to[1] - from[1]));

/** Every junction on a path whose corners are joined straight or at 45 degrees. */
export function junctionsAlong(corners) {
  const onward = pairsOf(corners).flatMap(([from, to]) =>
    range(1, blocksBetween(from, to)).map((step) =>
      from.map((x, axis) => x + Math.sign(to[axis] - x) * step),
    ),
  );
  return [corners[0], ...onward];
}

/** Names the stretch between two neighbouring junctions, the same from either end. */
export const blockKey = (from, to) => between(from, to, 0.5).join();

/** The curve through these places, as [lon, lat] points. */
export function trace(places, pointsPerBlock = 3) {
  const onward = pairsOf(places).flatMap(([from, to]) => {
    const count = Math.ceil(blocksBetween(from, to) * pointsPerBlock);
    return range(1, count).map((step) => between(from, to, step / count));
  });
  return [places[0], ...onward].map(locate).map(({ lat, lon }) => [lon, lat]);
}
