import { clamp } from '../../../numbers.js';
import { departureAt, scheduledAt } from '../matching/runs.js';
import { paceOf } from './learn.js';
import { planOf } from './plan.js';
import { TRIAL_SECONDS, quotingRules } from './quoting.js';
import { estimate, momentOf } from './tally.js';

// A driver who is some minutes late gains this share of the running time, and one early loses it.
const HURRY = 0.08;
const HURRY_SECONDS = 200;

/** The share of the hop into a call that the bus has still to drive. */
function shareLeft({ reachAlong }, seq, along) {
  const metres = reachAlong[seq] - along;
  return seq > 0 && metres > 0 ? Math.min(1, metres / (reachAlong[seq] - reachAlong[seq - 1])) : 0;
}

/**
 * Gives `times`, one for every call of a run: when the bus left it, or when to be there for it. If
 * one of them is far enough ahead to be worth checking, it is also given as a `trial`.
 */
export function predict(history, run, track) {
  const { seconds, waits } = planOf(run);
  const { hopInto, operatorPace, errors } = history.roadOf(run);
  const moment = momentOf(track.fixedAt);
  const usualPace = estimate(operatorPace, 1, moment);
  const { marginAt, leanTowards } = quotingRules(errors, moment);
  const pace = paceOf(track);

  const times = track.leftAt.slice();
  let trial;
  let likeliest = track.fixedAt;
  let carriedDelay = track.fixedAt - scheduledAt(run, track.along);
  // The margin grows from the last moment that is certain: this report, or a wait for the clock.
  let certainAt = track.fixedAt;

  for (let seq = times.length; seq < seconds.length; seq++) {
    const due = departureAt(run, seq);
    const share = shareLeft(run.path, seq, track.along);
    if (share > 0) {
      const running = share * pace * estimate(hopInto(seq), seconds[seq] * usualPace, moment);
      const delay = likeliest + running - due;
      likeliest += running * (1 - HURRY * clamp(delay / HURRY_SECONDS, -1, 1));
    }
    if (likeliest < due && waits[seq] === 1) {
      certainAt = due;
      carriedDelay = 0;
    }
    likeliest += waits[seq] * Math.max(0, due - likeliest);

    const ahead = Math.max(0, likeliest - certainAt);
    const quoted = likeliest - marginAt(ahead);
    const carried = Math.max(certainAt, due + carriedDelay);
    if (ahead >= TRIAL_SECONDS) trial ??= { seq, likeliest, quoted, carried, ahead };
    times.push(Math.max(times.at(-1) ?? 0, Math.round(leanTowards(quoted, carried))));
  }
  // When a bus will leave its first stop says nothing of how well the road is predicted.
  return { times, trial: track.leftAt.length > 0 ? trial : undefined };
}
