import { estimate, momentOf } from './hops.js';
import { paceOf } from './learn.js';
import { TRIAL_SECONDS, marginsOf } from './margin.js';
import { clamp, planOf } from './plan.js';

// A driver who is some minutes late gains this share of the running time, and one early loses it.
const HURRY = 0.08;
const HURRY_SECONDS = 200;

/**
 * A time for every call of a run: when the bus left it, or when to be there for it.
 * Puts one of them on trial, unless the track has a trial open.
 */
export function predictTimes(history, run, track) {
  const { reachAlong } = run.path;
  const { seconds, waits } = planOf(run);
  const road = history.roadOf(run);
  const { hops, operator } = road;
  const moment = momentOf(track.fixedAt);
  const operatorPace = estimate(operator, 1, moment);
  const marginAt = marginsOf(road, moment);
  const pace = paceOf(track);

  const times = track.leftAt.slice();
  let likeliest = track.fixedAt;
  // The margin grows from the last moment that is certain: this report, or a wait for the clock.
  let certainAt = likeliest;
  for (let seq = times.length; seq < hops.length; seq++) {
    const due = run.originTime + run.departures[seq];
    const remaining = reachAlong[seq] - track.along;
    if (seq > 0 && remaining > 0) {
      const share = Math.min(1, remaining / (reachAlong[seq] - reachAlong[seq - 1]));
      const running = share * pace * estimate(hops[seq], seconds[seq] * operatorPace, moment);
      const delay = likeliest + running - due;
      likeliest += running * (1 - HURRY * clamp(delay / HURRY_SECONDS, -1, 1));
    }
    if (likeliest < due) {
      likeliest += waits[seq] * (due - likeliest);
      if (waits[seq] === 1) certainAt = likeliest;
    }
    const ahead = likeliest - certainAt;
    if (!track.trial && ahead >= TRIAL_SECONDS && track.leftAt.length > 0)
      track.trial = { seq, likeliest, ahead };
    times.push(Math.max(times[seq - 1] ?? 0, Math.round(likeliest - marginAt(ahead))));
  }
  return times;
}
