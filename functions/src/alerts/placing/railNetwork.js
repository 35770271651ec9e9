import { group, least, min, pairs, sum } from 'd3-array';
import { metresBetween } from '../../geo/distance.js';
import { isRailStation } from '../../timetable/stopKinds.js';

// Lengths are summed between calls, so a stopping train on the same track measures a little more.
const SAME_TRACK = 1.15;
const SAME_CORRIDOR = 1.3;
const LONGEST_DETOUR = 1.5;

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

  /** For two stations that no one train links: the change that is least out of the way. */
  function bestChange(from, to, operators) {
    const [near, far] = [from, to].map(
      (id) => new Set(callsAt(id, operators).flatMap(({ run }) => run.stopIds)),
    );
    const longest = lengthOf([from, to]) * LONGEST_DETOUR;
    const lengthBy = (id) => lengthOf([from, id, to]);
    return least(
      [...near].filter((id) => far.has(id) && lengthBy(id) <= longest),
      lengthBy,
    );
  }

  /** Leaves out the odd train that links the two by a long way round. */
  function runsLinking({ from, to, via }, operators) {
    const direct = runsBetween(from, to, operators);
    const routed = direct.filter(({ stopIds }) => via.some((id) => stopIds.includes(id)));
    if (direct.length > 0) return mostDirect(routed.length > 0 ? routed : direct, SAME_CORRIDOR);
    const change = via[0] ?? bestChange(from, to, operators);
    return [from, to].flatMap((end) =>
      mostDirect(runsBetween(end, change, operators), SAME_CORRIDOR),
    );
  }

  /** Every station on the track between two, those that the linking trains run through included. */
  function stretch(ends, operators) {
    const runs = runsLinking(ends, operators);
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
