import { group, least, min, pairs, sum } from 'd3-array';
import { metresBetween } from '../../geo/distance.js';
import { isRailStation } from '../stopAreas.js';

// Lengths are summed between calls, so a stopping train on the same track measures a little more.
const SAME_TRACK = 1.15;
const SAME_CORRIDOR = 1.5;

/** Where each operator's trains run. A run is `{ routeId, stopIds }`; no operators means any. */
export function createRailNetwork(atlas) {
  const stations = atlas.stations.filter(({ id }) => isRailStation(id));
  const positions = new Map(stations.map((station) => [station.id, station]));
  const callsByStation = group(
    atlas.railSequences.flatMap(({ operatorCode, routeId, stopIds }) => {
      const run = { routeId, stopIds: stopIds.filter((id) => positions.has(id)) };
      return run.stopIds.map((id, at) => ({ id, at, operatorCode, run }));
    }),
    (call) => call.id,
  );

  const callsAt = (id, operators) =>
    (callsByStation.get(id) ?? []).filter(
      ({ operatorCode }) => operators.length === 0 || operators.includes(operatorCode),
    );
  const lengthOf = (stopIds) =>
    sum(pairs(stopIds, (a, b) => metresBetween(positions.get(a), positions.get(b))));

  /** The part of each train's run between two stations, in either direction. */
  const runsBetween = (from, to, operators) =>
    callsAt(from, operators).flatMap(({ at, run }) => {
      const end = run.stopIds.indexOf(to);
      if (end < 0 || end === at) return [];
      return { ...run, stopIds: run.stopIds.slice(Math.min(at, end), Math.max(at, end) + 1) };
    });

  function mostDirect(runs, tolerance) {
    const lengths = runs.map(({ stopIds }) => lengthOf(stopIds));
    const longest = min(lengths) * tolerance;
    return runs.filter((_run, index) => lengths[index] <= longest);
  }

  /** For two stations that no one train links. */
  function runsWithChange(from, to, operators) {
    const [near, far] = [from, to].map(
      (id) => new Set(callsAt(id, operators).flatMap(({ run }) => run.stopIds)),
    );
    const directness = (id) => lengthOf([from, id, to]);
    const change = least(
      [...near].filter((id) => far.has(id)),
      directness,
    );
    if (!change || directness(change) > lengthOf([from, to]) * SAME_CORRIDOR) return [];
    return [from, to].flatMap((end) =>
      mostDirect(runsBetween(end, change, operators), SAME_CORRIDOR),
    );
  }

  function runsLinking({ from, to, via }, operators) {
    const direct = runsBetween(from, to, operators);
    const routed = direct.filter(({ stopIds }) => via.some((id) => stopIds.includes(id)));
    if (routed.length > 0) return routed;
    return direct.length > 0 ? direct : runsWithChange(from, to, operators);
  }

  /** Every station on the track between two, those that the linking trains run through included. */
  function stretch(ends, operators) {
    const runs = mostDirect(runsLinking(ends, operators), SAME_CORRIDOR);
    const hops = new Map(runs.flatMap(({ stopIds }) => pairs(stopIds, (a, b) => [a + b, [a, b]])));
    const filled = [...hops.values()].flatMap(([a, b]) =>
      mostDirect(runsBetween(a, b, operators), SAME_TRACK),
    );
    return [...new Set(filled.flatMap(({ stopIds }) => stopIds))];
  }

  return {
    stations,
    runsLinking,
    stretch,
    runsCallingAt: (id, operators) => callsAt(id, operators).map(({ run }) => run),
    /** Where the timetable has no trains at all, nothing rules an operator out. */
    mayServe: (id, operators) => !callsByStation.has(id) || callsAt(id, operators).length > 0,
  };
}
