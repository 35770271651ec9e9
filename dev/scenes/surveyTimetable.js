import { metresBetween } from '../../functions/src/geo/distance.js';
import { mapLine, mapPoint } from '../baseMap/features.js';

const STOPS_COMPARED = 300;
const PLACES_OFFERED = 4;
const METRES_BETWEEN_PLACES = 1500;
const MAP_RADIUS_METRES = 25_000;

async function busiestPlaces({ boards, timetable, stops, now }) {
  const candidates = stops.toSorted((a, b) => b.weeklyCalls - a.weeklyCalls);
  const ranked = [];
  for (const stop of candidates.slice(0, STOPS_COMPARED)) {
    const { departures } = await boards.departuresAt({ timetable, stop, now, cachedOnly: true });
    ranked.push({ stop, tracked: departures.filter((row) => row.isRealtime).length });
  }
  const places = [];
  for (const { stop } of ranked.sort((a, b) => b.tracked - a.tracked)) {
    const isNew = (place) =>
      place.name !== stop.name && metresBetween(place, stop) > METRES_BETWEEN_PLACES;
    if (places.every(isNew)) places.push({ name: stop.name, lat: stop.lat, lon: stop.lon });
  }
  return places;
}

/** The way from each stop to the next, drawn once however many lines use it. */
async function roadsBetweenStops(network, isOnMap) {
  const { patterns, calls, routes } = network;
  const shapes = await network.shapes();
  const roads = new Map();
  for (let pattern = 0; pattern < patterns.count; pattern++) {
    const { lats, lons, stopVertex, followsRoad } = shapes.of(pattern);
    const isRail = routes[patterns.route[pattern]].mode === 'rail';
    for (let seq = 1; seq < stopVertex.length; seq++) {
      const call = patterns.firstCall[pattern] + seq;
      const key = `${calls.stop[call - 1]}>${calls.stop[call]}`;
      const [from, to] = [stopVertex[seq - 1], stopVertex[seq]];
      if (!isOnMap({ lat: lats[from], lon: lons[from] })) continue;
      if (from === to || (roads.has(key) && !followsRoad)) continue;
      const points = Array.from(lons.subarray(from, to + 1), (lon, i) => [lon, lats[from + i]]);
      roads.set(key, mapLine(isRail ? 'railway' : 'main-street', points));
    }
  }
  return [...roads.values()];
}

function localityNames(stops) {
  const byCalls = stops.toSorted((a, b) => a.weeklyCalls - b.weeklyCalls);
  const busiestIn = new Map(byCalls.map((stop) => [stop.locality, stop]));
  return [...busiestIn].flatMap(([name, stop]) => (name ? mapPoint('district', stop, name) : []));
}

/** Stands the rider where most buses are being tracked, on a map drawn from the route lines. */
export async function surveyTimetable({ backend: { timetables, boards }, now }) {
  const timetable = await timetables.current();
  const stops = await timetable.allStops();
  const places = await busiestPlaces({ boards, timetable, stops, now });
  const isOnMap = (point) => metresBetween(places[0], point) <= MAP_RADIUS_METRES;
  const stopsOnMap = stops.filter(isOnMap);
  return {
    riderPlaces: places.filter(isOnMap).slice(0, PLACES_OFFERED),
    mapFeatures: [
      ...(await roadsBetweenStops(await timetable.network(), isOnMap)),
      ...localityNames(stopsOnMap),
      // A timetable names no streets, so stops give the rider their bearings.
      ...stopsOnMap.map((stop) => mapPoint('stop', stop, stop.name)),
    ],
  };
}
