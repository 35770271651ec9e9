import { estimate, momentOf } from './hops.js';
import { paceOf } from './learn.js';
import { clamp, planOf } from './plan.js';

// A driver who is some minutes late gains this share of the running time, and one early loses it.
const HURRY = 0.08;
const HURRY_SECONDS = 200;
// Missing a bus costs a rider more than waiting for one, so we quote a little before the likeliest.
const MARGIN = 0.08;
const LONGEST_MARGIN_SECONDS = 60;

const marginAt = (ahead) => Math.min(LONGEST_MARGIN_SECONDS, MARGIN * ahead);

/** A time for every call of a run: when the bus left it, or when to be there for it. */
export function predictTimes(history, run, track) {
  const { reachAlong } = run.path;
  const { seconds, waits } = planOf(run);
  const { hops, operator } = history.roadOf(run);
  const moment = momentOf(track.fixedAt);
  const operatorPace = estimate(operator, 1, moment);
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
    times.push(Math.round(likeliest - marginAt(likeliest - certainAt)));
  }
  return times;
}
