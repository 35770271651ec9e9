import { greatest, mean } from 'd3-array';
import { colourOf, untimetabledRouteId } from '../../live/london/tflNetwork.js';
import { isTflStop, ONE_LINE_NETWORKS } from '../../timetable/stopKinds.js';
import { lineKey } from '../wording.js';
import { idsOf, stopIdsOf } from './reach.js';

const TRAIN_OPERATORS = { overground: 'LO', 'elizabeth-line': 'XR' };

/** Some of London's buses run far outside it, and others' buses of the same number run just in. */
function londonRoutes({ name, mode }, atlas) {
  const shareInLondon = ({ stopIds }) =>
    mean(stopIds, (id) => Number(isTflStop(atlas.stop(id) ?? { id })));
  const namesakes = atlas.routesNamed(name).filter((route) => route.mode === mode);
  const likeliest = greatest(namesakes, shareInLondon);
  return namesakes.filter((route) => shareInLondon(route) >= (route === likeliest ? 0.2 : 0.5));
}

function trainRoutes({ name, modeName }, atlas) {
  const all = atlas.routesOf(TRAIN_OPERATORS[modeName]);
  const named = all.filter((route) => lineKey(route.shortName) === lineKey(name));
  // Older timetables do not tell the Overground's lines apart.
  const unnamed = all.filter((route) => /overground|elizabeth/i.test(route.shortName));
  return named.length > 0 ? named : /overground/i.test(name) ? all : unnamed;
}

/** Places a line's status at the stations that TfL lists, else along the whole line. */
export function placeTflLineScope(scope, { atlas }) {
  const { name, mode, modeName, stops } = scope;
  const network = ONE_LINE_NETWORKS[modeName];
  const routes = (modeName in TRAIN_OPERATORS ? trainRoutes : londonRoutes)(scope, atlas);
  const wholeLine = network
    ? idsOf(atlas.stations.filter(({ id }) => id.startsWith(network)))
    : stopIdsOf(routes);
  const stopIds =
    stops.length > 0 ? idsOf(stops.map((stop) => atlas.stop(stop.id) ?? stop)) : wholeLine;
  const routeIds = routes.length > 0 ? idsOf(routes) : [untimetabledRouteId(scope.lineId)];
  return {
    stopIds,
    namesStops: stops.length > 0,
    services: { routeIds, lineKeys: [lineKey(name)], mode: network && mode },
    lines: [{ name, mode, colour: routes[0]?.colour ?? colourOf(scope.lineId) }],
    // No timetable says where this line runs, so only a board's live rows can place it.
    untimetabledMode: stopIds.length === 0 ? modeName : undefined,
  };
}
