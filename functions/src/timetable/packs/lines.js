import { greatest, group, range, sort, sum } from 'd3-array';
import { dayToDate } from '../../time/london.js';
import { openNetwork } from './network.js';
import { openShapes } from './shapes.js';

/** Answers for the trips and routes of a few whole lines. */
export function openLines(pack, days) {
  const network = openNetwork(pack.network, days);
  const shapes = openShapes(pack.shapes, network);
  const { stops, routes, patterns, calls, trips, offsets, labels } = network;
  const lines = new Map();

  const callsOf = (pattern) => range(patterns.firstCall[pattern], patterns.firstCall[pattern + 1]);
  const tripsOf = (pattern) => range(patterns.firstTrip[pattern], patterns.firstTrip[pattern + 1]);
  const headsignOf = (pattern) => labels[patterns.headsign[pattern]];

  function lineOf(pattern) {
    if (!lines.has(pattern)) {
      const { stopMetres } = shapes.of(pattern);
      lines.set(pattern, { polyline: shapes.polylineOf(pattern), stopMetres });
    }
    return lines.get(pattern);
  }

  function stopTimesOf(trip, day) {
    const pattern = trips.pattern[trip];
    const { stopMetres } = lineOf(pattern);
    const leaves = days.of(day).start + trips.start[trip];
    return callsOf(pattern).map((call, seq) => {
      const stop = calls.stop[call];
      return {
        stopId: stops.id[stop],
        seq,
        name: stops.name[stop],
        indicator: stops.indicator[stop],
        lat: stops.lat[stop],
        lon: stops.lon[stop],
        along: Math.round(stopMetres[seq]),
        schedArr: leaves + offsets[trips.arrivals[trip] + seq],
        schedDep: leaves + offsets[trips.departures[trip] + seq],
        platform: labels[calls.platform[call]] || undefined,
        headsign: labels[calls.headsign[call]] || undefined,
      };
    });
  }

  function stopAt(call) {
    const fields = ['id', 'name', 'indicator', 'mode', 'lat', 'lon', 'locality'];
    return Object.fromEntries(fields.map((field) => [field, stops[field][calls.stop[call]]]));
  }

  /** The stops shown are those that make most calls that day, or on any day if nothing runs. */
  function mainPattern(candidates, running) {
    const runsByKey = group(running, (trip) => patterns.key[trips.pattern[trip]]);
    const runsOf = ([key, alike]) =>
      running.length > 0
        ? (runsByKey.get(key)?.length ?? 0)
        : sum(alike, (pattern) => tripsOf(pattern).length);
    const byKey = group(candidates, (pattern) => patterns.key[pattern]);
    return greatest(byKey, (entry) => runsOf(entry) * callsOf(entry[1][0]).length)[1][0];
  }

  function directionOn(day, route, direction) {
    const candidates = range(patterns.count).filter(
      (pattern) =>
        patterns.route[pattern] === route && patterns.direction[pattern] === direction.id,
    );
    const running = candidates.flatMap(tripsOf).filter((trip) => network.runsOn(trip, day));
    const main = mainPattern(candidates, running);
    return {
      ...direction,
      polyline: lineOf(main).polyline,
      stops: callsOf(main).map(stopAt),
      trips: sort(running, (trip) => trips.start[trip]).map((trip) => ({
        id: network.tripId(trip, day),
        departureTime: days.of(day).start + trips.start[trip],
        originName: stops.name[calls.stop[patterns.firstCall[trips.pattern[trip]]]],
        headsign: headsignOf(trips.pattern[trip]),
      })),
    };
  }

  return {
    trip(run) {
      const found = network.findRun(run);
      if (!found) return null;
      const { trip, day } = found;
      const pattern = trips.pattern[trip];
      const route = routes[patterns.route[pattern]];
      return {
        id: network.tripId(trip, day),
        routeId: route.id,
        routeShortName: route.shortName,
        mode: route.mode,
        colour: route.colour,
        operatorName: route.operatorName,
        operatorCode: route.operatorCode,
        headsign: headsignOf(pattern),
        directionId: patterns.direction[pattern],
        serviceDate: dayToDate(day),
        serviceDay: day,
        uid: labels[trips.uid[trip]] || undefined,
        polyline: lineOf(pattern).polyline,
        state: 'scheduled',
        stopTimes: stopTimesOf(trip, day),
      };
    },

    schedule(routeId, day) {
      const number = routes.findIndex((route) => route.id === routeId);
      if (number < 0) return null;
      const route = routes[number];
      return {
        route,
        directions: route.directions.map((direction) => directionOn(day, number, direction)),
      };
    },
  };
}
