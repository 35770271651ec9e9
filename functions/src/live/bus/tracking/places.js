import { rulerAt } from '../../../geo/distance.js';
import { clamp, indexAtOrBefore } from '../../../numbers.js';

const CORRIDOR_METRES = 120;
// A long straight piece stands for a road whose bends we do not know, so its corridor is wider.
const CORRIDOR_PER_METRE = 0.28;

/**
 * Each place where the path passes close to a report: one on a plain road, several where the route
 * doubles back. `along` and `offset` are metres; `agreement` runs from 1, when the bus heads the
 * way of the route, to -1, and is 0 when its heading is unknown.
 */
export function placesNear(path, { lat, lon, heading }, from = 0, to = Infinity) {
  const { lats, lons, pointAlong } = path;
  const ruler = rulerAt(lat);
  const metresEast = ruler.distance([0, 0], [1, 0]);
  const metresNorth = ruler.distance([0, 0], [0, 1]);
  const lastPiece = lats.length - 2;
  const places = [];

  const firstPiece = Math.max(0, indexAtOrBefore(pointAlong, from) - 1);
  let beyondPrevious = firstPiece === 0;
  for (let piece = firstPiece; piece <= lastPiece && pointAlong[piece] <= to; piece++) {
    const east = (lon - lons[piece]) * metresEast;
    const north = (lat - lats[piece]) * metresNorth;
    const runEast = (lons[piece + 1] - lons[piece]) * metresEast;
    const runNorth = (lats[piece + 1] - lats[piece]) * metresNorth;
    const squared = runEast * runEast + runNorth * runNorth;
    if (squared === 0 && piece < lastPiece) continue;

    // The report's foot on this piece's line: 0 at the piece's start and 1 at its end.
    const foot = squared && (east * runEast + north * runNorth) / squared;
    const isNearest = foot <= 0 ? beyondPrevious : foot < 1 || piece === lastPiece;
    beyondPrevious = foot >= 1;
    if (!isNearest) continue;

    const share = clamp(foot, 0, 1);
    const length = pointAlong[piece + 1] - pointAlong[piece];
    const offset = Math.hypot(east - share * runEast, north - share * runNorth);
    const corridor = CORRIDOR_METRES + CORRIDOR_PER_METRE * length;
    const along = pointAlong[piece] + share * length;
    if (offset > corridor || along < from || along > to) continue;

    const turn = (heading * Math.PI) / 180 - Math.atan2(runEast, runNorth);
    places.push({ along, offset, corridor, agreement: Math.cos(turn) || 0 });
  }
  return places;
}
