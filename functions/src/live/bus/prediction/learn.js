// Hops are timed from reaching one stop to reaching the next, so each includes one stop's dwell.
import { indexAtOrBefore } from '../../../numbers.js';
import { MINUTE } from '../../../time/london.js';
import { dwellsAt } from '../matching/layovers.js';
import { departureAt } from '../matching/runs.js';
import { planOf } from './plan.js';
import { judgeTrial } from './quoting.js';
import { capUnlessRepeated, estimate, momentOf, observe } from './tally.js';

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
  const { hopInto, operatorPace } = history.roadOf(run);
  const planned = planOf(run).seconds[seq];
  const expected = estimate(hopInto(seq), planned * estimate(operatorPace, 1, moment), moment);

  // One slow bus is an incident, such as a change of driver, and is discounted. Two are traffic.
  let seconds = capUnlessRepeated(hopInto(seq), to - from, 1.5 * expected + 15);
  // An early bus that is slow is as likely to be killing time as to be in traffic.
  const isEarly = from + expected < run.originTime + run.arrivals[seq] - MINUTE / 2;
  if (isEarly && seconds > expected) seconds = (seconds + expected) / 2;

  observe(hopInto(seq), seconds / paceOf(track), moment);
  observe(operatorPace, seconds / planned, moment, Math.min(1, planned / OPERATOR_SAMPLE_SECONDS));
  history.noteChange(run, seq);

  const kept = Math.exp(-expected / PACE_MEMORY_SECONDS);
  track.pace.took = track.pace.took * kept + seconds;
  track.pace.usual = track.pace.usual * kept + expected;
}

/** When the hop into a call began, if that was seen. A timetabled wait is no part of a hop. */
function startOfHop(run, { leftAt, reached }, seq) {
  if (seq === 1) return leftAt[0];
  if (reached?.seq !== seq - 1) return undefined;
  const due = departureAt(run, seq - 1);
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
    if (isTimed && seq === track.trial?.seq)
      judgeTrial(history.roadOf(run).errors, track.trial, at);
    if (seq >= track.trial?.seq) track.trial = undefined;
    track.reached = isTimed ? { seq, at } : undefined;
  }
}
