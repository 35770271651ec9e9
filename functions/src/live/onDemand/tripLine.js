import polyline from '@mapbox/polyline';
import { bisectRight, cumsum, least } from 'd3-array';
import { metresBetween, rulerAt } from '../../geo/distance.js';
import { placesNear } from '../bus/tracking/places.js';

const metresAlong = (points) =>
  cumsum(points, (point, index) => (index > 0 ? metresBetween(points[index - 1], point) : 0));

const encode = (points) => polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
const decode = (line) => polyline.decode(line).map(([lat, lon]) => ({ lat, lon }));

/** The `polyline` and `stopTimes` of a trip that the timetable lacks, drawn from stop to stop. */
export function routeThrough(stops) {
  const metres = metresAlong(stops);
  return {
    polyline: encode(stops),
    stopTimes: stops.map(({ id, name, indicator, lat, lon }, seq) => {
      return { stopId: id, seq, name, indicator, lat, lon, along: Math.round(metres[seq]) };
    }),
  };
}

/** The first `along` metres of a polyline, which must end at one of its points. */
export function lineUpTo(line, along) {
  const points = decode(line);
  return encode(points.slice(0, bisectRight(metresAlong(points), along * 1.001 + 5)));
}

/** The `{ lat, lon, bearing }` that lies `along` metres into a polyline of two points or more. */
export function pointAlong(line, along) {
  const points = decode(line);
  const metres = metresAlong(points);
  const index = bisectRight(metres, along, 1, points.length - 1);
  const [from, to] = [points[index - 1], points[index]];
  const share = Math.min(1, (along - metres[index - 1]) / (metres[index] - metres[index - 1]) || 0);
  const bearing = rulerAt(from.lat).bearing([from.lon, from.lat], [to.lon, to.lat]);
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lon: from.lon + share * (to.lon - from.lon),
    bearing: Math.round(bearing + 360) % 360,
  };
}

/** How far along a polyline `point` lies, or undefined off it. A loop takes the pass nearest `guess`. */
export function alongNear(line, point, guess) {
  const points = decode(line);
  const [lats, lons] = [points.map(({ lat }) => lat), points.map(({ lon }) => lon)];
  const places = placesNear({ lats, lons, pointAlong: metresAlong(points) }, point);
  const best = least(places, ({ along }) => Math.abs(along - guess));
  return best && Math.round(best.along);
}
