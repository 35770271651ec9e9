// RAPTOR: Delling, Pajor and Werneck, "Round-Based Public Transit Routing" (2012).
//
// A backward search is the same search in a mirror: times are negated, calls and runs are read
// from last to first, and getting on swaps with getting off. Every time here is such a signed time.
import { PICKS_UP, SETS_DOWN } from '../timetable/callFlags.js';

export const FORWARD = 1;
export const BACKWARD = -1;

// Small enough that the sum of two labels is still a 32-bit integer.
const NEVER = 2 ** 29;
const UNQUEUED = -1;

/** For each stop, the best time to have got off there, and to be ready to get on there. */
export const createLabels = (stopCount, time = NEVER) => ({
  alighted: new Int32Array(stopCount).fill(time),
  ready: new Int32Array(stopCount).fill(time),
});

/**
 * Makes a search that fills `labels` and returns each arrival that one more ride made earlier.
 *
 * - `entries` and `exits` are the `{ stop, seconds }` between each end and the network.
 * - `limit` is the last time of interest, and `limitAfter(arrival)` brings it forward.
 * - `bounds` are the labels of a search the other way. A label that cannot meet them is dropped.
 * - `liveRuns` maps a pattern to its runs, in order of id, whose live times replace the timetable's.
 * - With `trace`, an arrival has `lastRide`, which links back through `previous`.
 */
export function createRaptor(graph) {
  const { stopCount, patternFirstCall, patternFirstLane, laneFirstRun, visits, changes } = graph;
  const unbounded = createLabels(stopCount, -NEVER);
  // Only a stop whose label improved in the last round can offer an earlier run.
  const newlyReady = new Int32Array(stopCount).fill(NEVER);
  const readyStops = new Int32Array(stopCount);
  const isNewlyAlighted = new Uint8Array(stopCount);
  const alightedStops = new Int32Array(stopCount);
  const scanFrom = new Int32Array(graph.patternCount).fill(UNQUEUED);
  const queue = new Int32Array(graph.patternCount);
  let readyCount = 0;
  let alightedCount = 0;

  function offerReady({ labels, bounds, limit }, stop, time) {
    if (time >= labels.ready[stop] || time > limit || time + bounds.alighted[stop] > 0) {
      return false;
    }
    if (newlyReady[stop] === NEVER) readyStops[readyCount++] = stop;
    newlyReady[stop] = labels.ready[stop] = time;
    return true;
  }

  function queuePatterns(step) {
    const { first, pattern: patterns, position: positions } = visits;
    let count = 0;
    for (let index = 0; index < readyCount; index++) {
      const stop = readyStops[index];
      for (let visit = first[stop], end = first[stop + 1]; visit < end; visit++) {
        const pattern = patterns[visit];
        const queuedAt = scanFrom[pattern];
        if (queuedAt === UNQUEUED) queue[count++] = pattern;
        else if (step * positions[visit] >= step * queuedAt) continue;
        scanFrom[pattern] = positions[visit];
      }
    }
    // In order, the scan reads the timetable's arrays from one end to the other.
    return queue.subarray(0, count).sort();
  }

  /** Rides the runs from `low` up to `high`, none of which overtakes another. */
  function scanLane(search, table, pattern, firstCall, low, high) {
    const { step, limit } = search;
    const forward = step === FORWARD;
    const { stops, flags, runStart, runTrip, offsets } = table;
    const boardProfiles = forward ? table.departures : table.arrivals;
    const alightProfiles = forward ? table.arrivals : table.departures;
    const mayBoard = forward ? PICKS_UP : SETS_DOWN;
    const mayAlight = forward ? SETS_DOWN : PICKS_UP;
    const { alighted } = search.labels;
    const onward = search.bounds.ready;
    const firstRun = forward ? low : high - 1;
    const noRun = forward ? high : low - 1;
    const end = forward ? patternFirstCall[pattern + 1] - patternFirstCall[pattern] : -1;
    let run = noRun;
    let boardedAt = 0;
    let start = 0;
    let profile = 0;

    for (let position = scanFrom[pattern]; position !== end; position += step) {
      const stop = stops[firstCall + position];
      if (run !== noRun) {
        const time = Math.imul(step, start + offsets[profile + position]);
        const improves = time < alighted[stop] && time <= limit && time + onward[stop] <= 0;
        if (improves && flags[firstCall + position] & mayAlight) {
          alighted[stop] = time;
          if (!isNewlyAlighted[stop]) alightedStops[alightedCount++] = stop;
          isNewlyAlighted[stop] = 1;
          search.rideTo?.set(stop, {
            pattern,
            runId: table.firstRunId + run,
            board: boardedAt,
            alight: position,
            previous: search.rideBefore.get(stops[firstCall + boardedAt]),
          });
        }
      }

      const readyAt = newlyReady[stop];
      if (readyAt === NEVER || !(flags[firstCall + position] & mayBoard)) continue;
      // A binary search that tries the run before the present one first, as that usually ends it.
      let missed = 0;
      let caught = Math.imul(step, run - firstRun);
      for (let probe = caught - 1; missed < caught; probe = (missed + caught) >> 1) {
        const other = firstRun + Math.imul(step, probe);
        const leaves = runStart[other] + offsets[boardProfiles[runTrip[other]] + position];
        if (Math.imul(step, leaves) < readyAt) {
          missed = probe + 1;
        } else {
          caught = probe;
          run = other;
          boardedAt = position;
          start = runStart[run];
          profile = alightProfiles[runTrip[run]];
        }
      }
    }
  }

  function scanPattern(search, pattern) {
    const firstCall = patternFirstCall[pattern];
    const liveRuns = search.liveRuns.get(pattern);
    for (let lane = patternFirstLane[pattern]; lane < patternFirstLane[pattern + 1]; lane++) {
      let low = laneFirstRun[lane];
      const high = laneFirstRun[lane + 1];
      if (liveRuns) {
        // A live run may overtake or be overtaken, so it is a lane of its own and splits this one.
        for (const { id, table } of liveRuns) {
          if (id < low || id >= high) continue;
          scanLane(search, graph.table, pattern, firstCall, low, id);
          scanLane(search, table, pattern, 0, 0, 1);
          low = id + 1;
        }
      }
      scanLane(search, graph.table, pattern, firstCall, low, high);
    }
    scanFrom[pattern] = UNQUEUED;
  }

  function forgetReady() {
    while (readyCount > 0) newlyReady[readyStops[--readyCount]] = NEVER;
  }

  function changeVehicles(search) {
    const { first, to, seconds } = changes;
    for (let index = 0; index < alightedCount; index++) {
      const stop = alightedStops[index];
      const time = search.labels.alighted[stop];
      isNewlyAlighted[stop] = 0;
      if (time > search.limit) continue;
      for (let change = first[stop], end = first[stop + 1]; change < end; change++) {
        if (offerReady(search, to[change], time + seconds[change])) {
          search.rideBefore?.set(to[change], search.rideTo.get(stop));
        }
      }
    }
    alightedCount = 0;
  }

  return function raptor(query) {
    const { labels, entries, exits, limitAfter = (arrival) => arrival } = query;
    const search = {
      step: query.direction,
      limit: query.limit,
      labels,
      bounds: query.bounds ?? unbounded,
      liveRuns: query.liveRuns,
      rideTo: query.trace ? new Map() : null,
      rideBefore: query.trace ? new Map() : null,
    };
    labels.alighted.fill(NEVER);
    labels.ready.fill(NEVER);
    for (const { stop, seconds } of entries) offerReady(search, stop, query.start + seconds);

    const arrivals = [];
    let best = query.limit + 1;
    for (let rides = 1; rides <= query.maxRides && readyCount > 0; rides++) {
      for (const pattern of queuePatterns(search.step)) scanPattern(search, pattern);
      forgetReady();
      let exitStop;
      for (const { stop, seconds } of exits) {
        if (labels.alighted[stop] + seconds >= best) continue;
        best = labels.alighted[stop] + seconds;
        exitStop = stop;
      }
      if (exitStop !== undefined) {
        arrivals.push({ time: best, rides, lastRide: search.rideTo?.get(exitStop) });
        search.limit = Math.min(search.limit, limitAfter(best));
      }
      changeVehicles(search);
    }
    forgetReady();
    return arrivals;
  };
}
