import { group } from 'd3-array';
import { isStationId } from '../stationCodes.js';
import { createIndex, fromColumns, toColumns } from './columns.js';
import { createStopIndex } from './stopIndex.js';

/** The national lists of stops and routes. Stops are named by their place in `stops`. */
export function packCatalogue({ listedStops: stops, aliases, routes, lapsedRoutes, patterns }) {
  const index = createIndex(stops);
  const numbersOf = (some) => some.map(index.find).filter((number) => number !== undefined);
  const trains = patterns.filter(({ route }) => route.source === 'rail' && route.mode === 'rail');
  const distinct = new Map(trains.map((pattern) => [pattern.key, pattern]));

  function stopsServed(ofRoute) {
    const served = new Set();
    for (const pattern of ofRoute) for (const stop of pattern.stops) served.add(stop);
    return numbersOf([...served]);
  }

  return {
    stops: {
      ...toColumns(stops, ['id', 'name', 'indicator', 'mode', 'code']),
      lat: Float64Array.from(stops, (stop) => stop.lat),
      lon: Float64Array.from(stops, (stop) => stop.lon),
    },
    aliases: aliases.filter(([, stop]) => stop.listed).map(([id, stop]) => [id, index.find(stop)]),
    routes: [...routes, ...lapsedRoutes].map((found) => ({
      ...found.route,
      stops: stopsServed(found.patterns),
    })),
    railSequences: [...distinct.values()].map(({ route, stops: path }) => ({
      operatorCode: route.operatorCode,
      routeId: route.id,
      stops: numbersOf(path),
    })),
  };
}

export function openCatalogue({ stops, aliases, routes, railSequences }) {
  const withStopIds = ({ stops: numbers, ...rest }) => ({
    ...rest,
    stopIds: numbers.map((number) => stops.id[number]),
  });
  return {
    stops: { ...stops, count: stops.id.length },
    stopIndex: createStopIndex(stops.id, aliases),
    routes: routes.map(withStopIds),
    railSequences: railSequences.map(withStopIds),
  };
}

/** Rail and London feeds name stations all over the country, too many to look up one by one. */
export function packStations({ listedStops: stops, aliases }) {
  const others = group(
    aliases.filter(([id]) => isStationId(id)),
    ([, stop]) => stop.id,
  );
  return stops
    .filter((stop) => isStationId(stop.id))
    .map(({ id, code, name, lat, lon }) => {
      const otherIds = others.get(id)?.map(([otherId]) => otherId) ?? [];
      return { id, code, name, lat, lon, otherIds };
    });
}

/** What only the search index needs of the catalogue's stops. */
export const packStopDetails = ({ listedStops: stops }) =>
  toColumns(stops, ['locality', 'parentLocality', 'street', 'bearing', 'weeklyCalls']);

export function listStops(catalogue, details) {
  const routeIds = catalogue.stops.id.map(() => []);
  for (const route of catalogue.routes) {
    if (!route.lapsed) for (const stop of route.stops) routeIds[stop].push(route.id);
  }
  return fromColumns({ ...catalogue.stops, ...details, routeIds });
}
