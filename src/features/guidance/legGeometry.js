import { metresBetween, rulerAt, toLngLat, toPlace } from '../../components/map/geometry';
import { decodePath, pointsBetween } from '../../components/map/routePath';

export const ARRIVAL_METRES = 40;
const OFF_LINE_METRES = 150;
const SAME_ROAD_METRES = 60;
const SHORTEST_LOOP_METRES = 200;
// A rougher fix, such as an "approximate location", cannot tell arriving from straying.
const WORST_ACCURACY_METRES = 100;

const paths = new WeakMap();

export const isPrecise = (position) =>
  Boolean(position) && !(position.accuracy > WORST_ACCURACY_METRES);

export const isAt = (position, place) =>
  isPrecise(position) && metresBetween(position, place) <= ARRIVAL_METRES;

function pathOf(leg) {
  if (!paths.has(leg)) paths.set(leg, decodePath(leg.polyline));
  return paths.get(leg);
}

function nearestOn(points, position) {
  const { point, index } = rulerAt(position.lat).pointOnLine(points, toLngLat(position));
  return { place: toPlace(point), index, metresOff: metresBetween(position, toPlace(point)) };
}

// The metres that the rider has come `along` a leg and has `left`, or null if not known to be on it.
export function progressOn(leg, position) {
  if (!isPrecise(position)) return null;
  const { points, distances, length } = pathOf(leg);
  const { place, index, metresOff } = nearestOn(points, position);
  if (metresOff > OFF_LINE_METRES) return null;
  const along = distances[index] + metresBetween(toPlace(points[index]), place);
  return { along, left: length - along };
}

// Whether the leg comes this way twice, as a bus does that loops round an estate.
export function passesTwice(leg, position, along) {
  const path = pathOf(leg);
  const otherParts = [
    [0, along - SHORTEST_LOOP_METRES],
    [along + SHORTEST_LOOP_METRES, path.length],
  ];
  return otherParts.some(
    ([from, to]) =>
      from < to && nearestOn(pointsBetween(path, from, to), position).metresOff <= SAME_ROAD_METRES,
  );
}
