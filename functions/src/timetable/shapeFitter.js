import polyline from '@mapbox/polyline';
import { pairs, range } from 'd3-array';
import simplify from 'simplify-js';
import { detach } from '../feeds/csv.js';
import { rulerAt } from '../geo/distance.js';
import { clamp } from '../numbers.js';

const TOLERANCE_METRES = 4;
const ON_ROUTE_METRES = 150;
const LEAST_SHARE_ON_ROUTE = 0.8;
// Buses stop on the left, which tells the two passes along an out-and-back road apart.
const WRONG_SIDE_METRES = 15;

/**
 * Places each stop on the line, in order and with the least total distance, by dynamic programming
 * over stops and segments. The nearest point alone may lie on the wrong pass of a loop.
 * Gives each stop's `{ segment, share }`.
 */
function placeAlong(line, stops) {
  const count = line.length - 1;
  const shares = new Float32Array(stops.length * count);
  const cameFrom = new Int32Array(stops.length * count);
  const costs = new Float64Array(count);

  stops.forEach((stop, index) => {
    const row = index * count;
    let leastBefore = index === 0 ? 0 : Infinity;
    let bestBefore = 0;
    for (let segment = 0; segment < count; segment++) {
      const a = line[segment];
      const b = line[segment + 1];
      const nearest = nearestShare(a, b, stop);
      const onward = index === 0 ? nearest : Math.max(nearest, shares[row - count + segment]);
      const before = costs[segment];
      const arriving = leastBefore + costAt(a, b, nearest, stop);
      const staying = before < arriving ? before + costAt(a, b, onward, stop) : Infinity;
      const stays = staying <= arriving;
      costs[segment] = stays ? staying : arriving;
      shares[row + segment] = stays ? onward : nearest;
      cameFrom[row + segment] = stays ? segment : bestBefore;
      if (before < leastBefore) {
        leastBefore = before;
        bestBefore = segment;
      }
    }
  });

  const places = [];
  let segment = costs.indexOf(costs.reduce((least, cost) => Math.min(least, cost)));
  for (let index = stops.length - 1; index >= 0; index--) {
    places.push({ segment, share: shares[index * count + segment] });
    segment = cameFrom[index * count + segment];
  }
  return places.reverse();
}

function nearestShare(a, b, point) {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const share = ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  return clamp(share, 0, 1);
}

const pointOn = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

const gap = (a, b) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

function costAt(a, b, share, stop) {
  const onRight = (b.x - a.x) * (stop.y - a.y) < (b.y - a.y) * (stop.x - a.x);
  const metres = gap(pointOn(a, b, share), stop);
  // A stop within a few metres of the line has no side to speak of.
  return onRight ? metres + Math.min(metres, WRONG_SIDE_METRES) : metres;
}

/** Keeps sharp turns, or a road driven there, back and there again would become one pass. */
function simplified(points) {
  const distinct = points.filter(
    (point, index) => index === 0 || gap(point, points[index - 1]) > 0,
  );
  const turns = range(1, distinct.length - 1).filter((index) => {
    const [a, b, c] = [distinct[index - 1], distinct[index], distinct[index + 1]];
    return (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y) < 0;
  });
  const stretches = pairs([0, ...turns, distinct.length - 1], (from, to) =>
    simplify(distinct.slice(from, to + 1), TOLERANCE_METRES, true),
  );
  return [
    points[0],
    ...stretches.flatMap((stretch) => stretch.slice(1)).slice(0, -1),
    points.at(-1),
  ];
}

/**
 * Gives `fit(stops)` for a shape's points: the simplified `polyline` from the first stop to the
 * last, and the `stopVertex` at which each stop lies; or undefined when it is not their route.
 */
export function createShapeFitter(points) {
  const ruler = rulerAt(points[0].lat);
  const metresPerLon = ruler.distance([0, 0], [1, 0]);
  const metresPerLat = ruler.distance([0, 0], [0, 1]);
  const toPlane = ({ lat, lon }) => ({ x: lon * metresPerLon, y: lat * metresPerLat });
  const line = simplified(points.map(toPlane));

  return (stops) => {
    if (stops.some((stop) => stop.lat === undefined)) return undefined;
    const targets = stops.map(toPlane);
    const places = placeAlong(line, targets);
    const path = [];
    let passed = places[0].segment;
    let onRoute = 0;

    const stopVertex = places.map(({ segment, share }, index) => {
      while (passed < segment) path.push(line[++passed]);
      const point = pointOn(line[segment], line[segment + 1], share);
      const isNear = gap(point, targets[index]) <= ON_ROUTE_METRES;
      if (isNear) onRoute++;
      return path.push(isNear ? point : targets[index]) - 1;
    });

    if (onRoute < LEAST_SHARE_ON_ROUTE * stops.length) return undefined;
    const encoded = polyline.encode(path.map(({ x, y }) => [y / metresPerLat, x / metresPerLon]));
    return { polyline: detach(encoded), stopVertex };
  };
}
