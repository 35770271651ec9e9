import { greatest, group, min, minIndex, pairs, rollup, sort, sum } from 'd3-array';
import { metresBetween } from '../../geo/distance.js';
import { lineKeyOf, namesakeRouteId } from '../ids.js';

// Squares of about 2 km by 1.3 km.
const SQUARES_PER_DEGREE = 50;
const SAMPLED_STOPS = 8;

// A line that starts next month has no runs this week, but still has a main pattern.
const importanceOf = (pattern) => pattern.weeklyRuns + pattern.trips.length / 1000;

const squareOf = ({ lat, lon }) =>
  Math.floor(lat * SQUARES_PER_DEGREE) * 100_000 + Math.floor(lon * SQUARES_PER_DEGREE);

/** An operator may have a line 1 in several towns. Patterns that never meet are two routes. */
function connectedGroups(patterns) {
  let groups = [];
  for (const pattern of patterns) {
    const squares = pattern.stops.map(squareOf);
    const met = groups.filter((other) => squares.some((square) => other.squares.has(square)));
    const [home = { squares: new Set(), patterns: [] }, ...joined] = met;
    for (const other of [...joined, { squares, patterns: [pattern] }]) {
      other.squares.forEach((square) => home.squares.add(square));
      home.patterns.push(...other.patterns);
    }
    groups = [...groups.filter((other) => !met.includes(other)), home];
  }
  return groups.map((found) => found.patterns);
}

function runsAgainst(pattern, main) {
  const step = Math.ceil(pattern.stops.length / SAMPLED_STOPS);
  const placesOnMain = pattern.stops
    .filter((_, seq) => seq % step === 0)
    .map((stop) => minIndex(main.stops, (other) => metresBetween(stop, other)));
  return sum(pairs(placesOnMain, (a, b) => Math.sign(b - a))) < 0;
}

/** Where the feed does not tell the two ways apart, they are with and against the main pattern. */
function settleDirections(patterns, main) {
  const given = new Set(patterns.map((pattern) => pattern.directionId));
  const trusted = given.has(0) && given.has(1);
  const forwards = Math.max(0, main.directionId);
  for (const pattern of patterns) {
    if (trusted && pattern.directionId >= 0) continue;
    pattern.directionId = pattern !== main && runsAgainst(pattern, main) ? 1 - forwards : forwards;
  }
}

function usualHeadsign(patterns) {
  const totals = rollup(
    patterns,
    (alike) => sum(alike, importanceOf),
    (pattern) => pattern.headsign,
  );
  return greatest(totals, ([, total]) => total)[0];
}

function describeRoute(id, patterns) {
  const main = greatest(patterns, (pattern) => importanceOf(pattern) * pattern.stops.length);
  const { feedId, line, longName, ...service } = main.service;
  if (service.source === 'bus') settleDirections(patterns, main);
  const directions = sort(
    group(patterns, (pattern) => pattern.directionId),
    ([directionId]) => directionId,
  ).map(([directionId, alike]) => ({ id: directionId, headsign: usualHeadsign(alike) }));
  const ends = [directions[1]?.headsign ?? main.stops[0].name, directions[0].headsign];
  return {
    id,
    ...service,
    longName: longName || [...new Set(ends)].join(' – '),
    directions,
    feedIds: [...new Set(patterns.map((pattern) => pattern.service.feedId))],
  };
}

/** A route keeps the id that it had last night, whichever of its namesakes come and go. */
function routeIdsFor(line, groups, earlierRoutes = []) {
  if (groups.length === 1 && earlierRoutes.length <= 1) return [earlierRoutes[0]?.id ?? line];
  const unclaimed = new Set(earlierRoutes);
  return groups.map((patterns) => {
    const stopIds = new Set(patterns.flatMap(({ stops }) => stops.map((stop) => stop.id)));
    const earlier = [...unclaimed].find((route) => route.stopIds.some((id) => stopIds.has(id)));
    unclaimed.delete(earlier);
    if (earlier) return earlier.id;
    let id = namesakeRouteId(line, min(stopIds));
    while (earlierRoutes.some((route) => route.id === id)) id = namesakeRouteId(line, id);
    return id;
  });
}

/** Gives `[{ route, patterns }]`, and sets each pattern's `route` and `directionId`. */
export function assembleRoutes(allPatterns, earlierRoutes) {
  const earlierByLine = group(earlierRoutes, (route) => lineKeyOf(route.id));
  return [...group(allPatterns, (pattern) => pattern.service.line)].flatMap(([line, ofLine]) => {
    const groups = sort(connectedGroups(ofLine), (patterns) => -sum(patterns, importanceOf));
    const ids = routeIdsFor(line, groups, earlierByLine.get(line));
    return groups.map((patterns, index) => {
      const route = describeRoute(ids[index], patterns);
      for (const pattern of patterns) pattern.route = route;
      return { route, patterns };
    });
  });
}
