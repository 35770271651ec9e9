// Hops are timed from reaching one stop to reaching the next, so each includes one stop's dwell.
import { MINUTE } from '../../../time/london.js';
import { dwellsAt } from '../matching/layovers.js';
import { indexAtOrBefore } from '../tracking/places.js';
import { discountIncident, estimate, momentOf, observe } from './hops.js';
import { judgeTrial } from './margin.js';
import { planOf } from './plan.js';

// Across a longer silence there is no telling which hop took the time.
const LONGEST_GAP_SECONDS = 5 * MINUTE;
// A driver's pace is judged on this much road, and is half believed after the second figure.
const PACE_MEMORY_SECONDS = 45 * MINUTE;
const PACE_DOUBT_SECONDS = 15 * MINUTE;
// The running time that counts as one bus in an operator's pace against its timetable.
const OPERATOR_SAMPLE_SECONDS = 50_000;

/** This bus's time over the road behind it, as a multiple of other buses'. */
export const paceOf = ({ pace }) =>
  (pace.took + PACE_DOUBT_SECONDS) / (pace.usual + PACE_DOUBT_SECONDS);

function learnHop(history, run, track, seq, from, to) {
  const moment = momentOf(to);
  const { hops, operator } = history.roadOf(run);
  const planned = planOf(run).seconds[seq];
  const expected = estimate(hops[seq], planned * estimate(operator, 1, moment), moment);

  let seconds = discountIncident(hops[seq], to - from, expected);
  // An early bus that is slow is as likely to be killing time as to be in traffic.
  const isEarly = from + expected < run.originTime + run.arrivals[seq] - MINUTE / 2;
  if (isEarly && seconds > expected) seconds = (seconds + expected) / 2;

  observe(hops[seq], seconds / paceOf(track), moment);
  observe(operator, seconds / planned, moment, Math.min(1, planned / OPERATOR_SAMPLE_SECONDS));
  history.noteChange(run, seq);

  const kept = Math.exp(-expected / PACE_MEMORY_SECONDS);
  track.pace.took = track.pace.took * kept + seconds;
  track.pace.usual = track.pace.usual * kept + expected;
}

/** When the hop into a call began, if that was seen. A timetabled wait is no part of a hop. */
function startOfHop(run, { leftAt, reached }, seq) {
  if (seq === 1) return leftAt[0];
  if (reached?.seq !== seq - 1) return undefined;
  const due = run.originTime + run.departures[seq - 1];
  return dwellsAt(run, seq - 1) ? Math.max(reached.at, due) : reached.at;
}

/** Learns from each hop that a track completed in driving on from `from`: `{ along, at }`. */
export function learnFromDrive(history, run, track, from) {
  const { reachAlong } = run.path;
  const seconds = track.fixedAt - from.at;
  const first = indexAtOrBefore(reachAlong, from.along) + 1;

  for (let seq = first; reachAlong[seq] <= track.along; seq++) {
    const share = (reachAlong[seq] - from.along) / (track.along - from.along);
    const at = from.at + share * seconds;
    const isTimed = Math.min(share, 1 - share) * seconds <= LONGEST_GAP_SECONDS / 2;
    const start = startOfHop(run, track, seq);
    if (isTimed && start && at >= start) learnHop(history, run, track, seq, start, at);
    if (isTimed && seq === track.trial?.seq) judgeTrial(history.roadOf(run), track.trial, at);
    if (seq >= track.trial?.seq) track.trial = undefined;
    track.reached = isTimed ? { seq, at } : undefined;
  }
}
