import { group } from 'd3-array';
import { metresBetween } from '../../geo/distance.js';
import { isRailStation, isTflStop, localAreaOf } from '../../timetable/stopKinds.js';
import { lineKey } from '../wording.js';

// A station belongs to the area of a bus stop this near.
const STATION_FORECOURT = 800;

const NOTHING_IMPORTED = { routes: [], stops: { id: [] }, stopIndex: () => -1, railSequences: [] };

/** The look-ups that placing needs, over a timetable's catalogue. */
export function createAtlas(catalogue = NOTHING_IMPORTED) {
  const { routes, stops, railSequences } = catalogue;
  const stopAt = (index) => ({
    id: stops.id[index],
    name: stops.name[index],
    indicator: stops.indicator[index],
    mode: stops.mode[index],
    lat: stops.lat[index],
    lon: stops.lon[index],
  });
  const stopsWhere = (isWanted) =>
    stops.id.flatMap((id, index) => (isWanted(id) ? stopAt(index) : []));

  const byLine = group(routes, (route) => lineKey(route.shortName));
  const byOperator = group(routes, (route) => route.operatorCode?.toUpperCase());
  const served = new Set(routes.flatMap(({ stopIds }) => stopIds.filter((id) => id[0] === '9')));
  // NaPTAN also lists heritage railways and piers that nothing calls at.
  const stations = stopsWhere((id) => /^9[134]0G/.test(id)).filter(
    (stop) => served.has(stop.id) || isRailStation(stop.id) || isTflStop(stop),
  );

  const stationsByArea = new Map();
  function stationsIn(area) {
    if (!stationsByArea.has(area)) {
      const local = stopsWhere((id) => localAreaOf(id) === area);
      const isBeside = (station, stop) =>
        Math.abs(station.lat - stop.lat) < 0.01 && metresBetween(station, stop) < STATION_FORECOURT;
      const inside = stations.filter((station) => local.some((stop) => isBeside(station, stop)));
      stationsByArea.set(area, inside);
    }
    return stationsByArea.get(area);
  }

  return {
    stations,
    stationsIn,
    railSequences,
    routesNamed: (name) => byLine.get(lineKey(name)) ?? [],
    routesOf: (operatorCode) => byOperator.get(operatorCode) ?? [],

    /** A platform's code gives its station. */
    stop(id) {
      const index = catalogue.stopIndex(id);
      return index < 0 ? undefined : stopAt(index);
    },
  };
}
