import polyline from '@mapbox/polyline';
import { metresBetween, rulerAt, toPlace } from './geometry';

// A heading is read over this much road on either side, so that corners are taken as curves.
const HEADING_REACH_METRES = 12;

export const decodeLine = (encoded) => polyline.toGeoJSON(encoded).coordinates;

// A path is a line's points with the metres from its start to each of them.
export function pathThrough(points) {
  let length = 0;
  const distances = points.map((point, index) => {
    if (index > 0) length += metresBetween(toPlace(points[index - 1]), toPlace(point));
    return length;
  });
  return { points, distances, length };
}

export const decodePath = (encoded) => pathThrough(decodeLine(encoded));

export function pointAlong({ points, distances }, metres) {
  const next = distances.findIndex((distance) => distance > metres);
  if (next === -1) return points.at(-1);
  if (next === 0) return points[0];
  const share = (metres - distances[next - 1]) / (distances[next] - distances[next - 1]);
  return points[next - 1].map((degrees, axis) => degrees + (points[next][axis] - degrees) * share);
}

export function pointsBetween(path, from, to) {
  const { points, distances } = path;
  const inside = points.filter((_, index) => distances[index] > from && distances[index] < to);
  return [pointAlong(path, from), ...inside, pointAlong(path, to)];
}

export function headingAlong(path, metres) {
  const behind = pointAlong(path, metres - HEADING_REACH_METRES);
  const ahead = pointAlong(path, metres + HEADING_REACH_METRES);
  return rulerAt(behind[1]).bearing(behind, ahead);
}
