// What the timetable alone says of a run: how long each hop takes, and where an early bus waits.
import { clamp } from '../../../numbers.js';
import { MINUTE } from '../../../time/london.js';
import { TIMING_POINT } from '../../../timetable/callFlags.js';
import { dwellsAt, hidesWaitBefore } from '../matching/layovers.js';
import { departureAt } from '../matching/runs.js';

// These only share a stretch's time among its hops: a stop costs as much as 120 m of road.
const STOP_METRES = 120;
const STRETCH_HOPS = 2;
const ROUNDING_SECONDS = 45;
// The share of its earliness that a bus waits off at a call.
const WAITS = { layover: 1, timingPoint: 0.7, likelyTimingPoint: 0.5 };

/** Timetables round to the minute, so a hop's time is evened out with its neighbours'. */
function hopTimes({ path: { stopAlong }, arrivals, departures }) {
  const last = stopAlong.length - 1;
  const running = [0];
  for (let seq = 1; seq <= last; seq++) {
    running.push(running[seq - 1] + arrivals[seq] - departures[seq - 1]);
  }
  const effort = (from, to) => stopAlong[to] - stopAlong[from] + STOP_METRES * (to - from);

  return running.map((_, seq) => {
    if (seq === 0) return 0;
    const from = Math.max(0, seq - 1 - STRETCH_HOPS);
    const to = Math.min(last, seq + STRETCH_HOPS);
    const evened = ((running[to] - running[from]) * effort(seq - 1, seq)) / effort(from, to);
    const given = running[seq] - running[seq - 1];
    return Math.max(1, clamp(evened, given - ROUNDING_SECONDS, given + ROUNDING_SECONDS));
  });
}

function waits(run) {
  const { stopAlong, stopIds, callFlags } = run.path;
  const timingPoints = stopIds.map((_, seq) => (callFlags[seq] & TIMING_POINT) > 0);
  // Marks on every call, or on the two ends alone, tell nothing.
  const between = timingPoints.slice(1, -1);
  const isMarked = between.includes(true) && between.includes(false);
  const hasSeconds = (seq) => departureAt(run, seq) % MINUTE > 0;

  return timingPoints.map((isTimingPoint, seq) => {
    if (seq === 0 || dwellsAt(run, seq) || hidesWaitBefore(run, stopAlong, seq))
      return WAITS.layover;
    if (isMarked) return isTimingPoint ? WAITS.timingPoint : 0;
    // A whole minute among interpolated times was set by the scheduler.
    const isSet = !hasSeconds(seq) && (hasSeconds(seq - 1) || hasSeconds(seq + 1));
    return isSet ? WAITS.likelyTimingPoint : 0;
  });
}

export const planOf = (run) => (run.plan ??= { seconds: hopTimes(run), waits: waits(run) });
