import { localAreaOf } from '../../timetable/stopKinds.js';
import { lineKey } from '../wording.js';
import { badgeOf, idsOf, stopIdsOf } from './reach.js';

const ROAD_MODES = ['bus', 'coach'];

/** The feed has `x1` and `blueline` for what a rider knows as X1 and Blue line. */
const asWritten = (name) =>
  /\d/.test(name)
    ? name.toUpperCase()
    : name[0].toUpperCase() + name.slice(1).replace(/(?<=[a-z]{2})line$/, ' line');

/** One operator may run a line 7 in two towns: prefer the one at the stops, then the author's. */
function routesOfLine({ name, operatorCodes }, { atlas, stopIds, areas }) {
  const isAtStops = (route) => route.stopIds.some((id) => stopIds.has(id));
  const isLocal = (route) => route.stopIds.some((id) => areas.includes(localAreaOf(id)));
  const namesakes = atlas.routesNamed(name);
  const own = namesakes.filter((route) =>
    operatorCodes.includes(route.operatorCode?.toUpperCase()),
  );
  const candidates = operatorCodes.length > 0 ? own : namesakes;
  const preferred = [isAtStops, isLocal].map((test) => candidates.filter(test));
  return preferred.find((routes) => routes.length > 0) ?? own;
}

function lineServices({ lines, mode }, where) {
  const joins = lines.map((line) => ({ line, routes: routesOfLine(line, where) }));
  const routes = joins.flatMap((join) => join.routes);
  const unjoined = joins.filter((join) => join.routes.length === 0).map(({ line }) => line.name);
  return {
    routes,
    // At a stop that the author named, a line's name is enough to find its rows.
    services: { routeIds: idsOf(routes), lineKeys: unjoined.map(lineKey) },
    lines: [...routes.map(badgeOf), ...unjoined.map((name) => ({ name: asWritten(name), mode }))],
  };
}

function operatorServices({ operators, mode }, { atlas }) {
  const routes = operators.flatMap(({ code }) => atlas.routesOf(code));
  const nameOf = ({ code, name }) => name ?? atlas.routesOf(code)[0]?.operatorName ?? code;
  return {
    routes,
    services: { routeIds: idsOf(routes), operatorCodes: operators.map(({ code }) => code) },
    lines: operators.map((operator) => ({ name: nameOf(operator), mode })),
  };
}

function servicesOf(scope, where) {
  if (scope.lines.length > 0) return lineServices(scope, where);
  return scope.operators.length > 0 ? operatorServices(scope, where) : {};
}

function areaReach(mode, areas, atlas) {
  if (ROAD_MODES.includes(mode)) return { stopIds: [], areas, services: { mode } };
  // Authors and timetables differ on what is a tram and what is a metro.
  const kindOf = (one) => (['rail', 'ferry'].includes(one) ? one : 'light rail');
  const stations = areas
    .flatMap(atlas.stationsIn)
    .filter((stop) => kindOf(stop.mode) === kindOf(mode));
  return { stopIds: idsOf(stations) };
}

/** Places a SIRI-SX scope, which names stops, lines or operators, or else means a whole area. */
export function placeNamedScope(scope, { atlas, authorAreas = [] }) {
  const stopIds = new Set(scope.stops.map(({ id }) => atlas.stop(id)?.id ?? id));
  const areas = scope.areas.length > 0 ? scope.areas : authorAreas;
  const { routes, ...chosen } = servicesOf(scope, { atlas, stopIds, areas });

  if (stopIds.size > 0) {
    const { closed, mayNotStop } = scope;
    return { ...chosen, stopIds: [...stopIds], namesStops: true, closed, mayNotStop };
  }
  if (!routes) return areaReach(scope.mode, areas, atlas);
  const isInPlace = (id) =>
    scope.areas.length === 0 || !localAreaOf(id) || scope.areas.includes(localAreaOf(id));
  return { ...chosen, stopIds: stopIdsOf(routes).filter(isInPlace) };
}
