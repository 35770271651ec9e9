import { metresBetween } from '../../geo/distance.js';
import { DAY, HOUR, MINUTE } from '../../time/london.js';
import { PICKS_UP, SETS_DOWN } from '../../timetable/callFlags.js';
import { UNTIMED } from './fields.js';

// Feeds round some times and not others, so a small step back is no error.
const ROUNDING_SECONDS = 2 * MINUTE;
const LONGEST_HOP_OVER_MIDNIGHT = 3 * HOUR;

const isTimed = (call) => call.arrival !== UNTIMED;
const follows = (call, earlier) => !earlier || call.arrival >= earlier.departure - ROUNDING_SECONDS;

/** Reads 23:58 followed by 00:02 as 24:02. */
function pastMidnight(time, before) {
  const gap = time + DAY - before;
  return gap >= 0 && gap <= LONGEST_HOP_OVER_MIDNIGHT ? time + DAY : time;
}

/** The timed calls that run forwards. Of two that clash, the one out of step with the rest goes. */
function inTimeOrder(calls, onSkip) {
  const kept = [];
  for (const call of calls) {
    if (!isTimed(call)) continue;
    call.arrival = pastMidnight(call.arrival, kept.at(-1)?.departure);
    call.departure = pastMidnight(call.departure, call.arrival);
    if (!follows(call, kept.at(-1))) {
      const next = calls.find((other) => other.sequence > call.sequence && isTimed(other));
      const lastIsWrong = follows(call, kept.at(-2)) && !(next && follows(next, kept.at(-1)));
      onSkip(lastIsWrong ? kept.pop() : call, 'its time is out of order');
      if (!lastIsWrong) continue;
    }
    call.arrival = Math.max(Math.min(call.arrival, call.departure), kept.at(-1)?.departure ?? 0);
    call.departure = Math.max(call.departure, call.arrival);
    kept.push(call);
  }
  return kept;
}

/** Times the calls between two timed ones by distance, or evenly where that is unknown. */
function interpolate(stretch, stops) {
  const [from, to] = [stretch[0], stretch.at(-1)];
  let length = 0;
  const alongs = stretch.slice(1).map((call, index) => {
    const [a, b] = [stops[stretch[index].stop], stops[call.stop]];
    return (length += a.lat && b.lat ? Math.max(1, metresBetween(a, b)) : 1);
  });
  stretch.slice(1, -1).forEach((call, index) => {
    call.arrival =
      from.departure + Math.round(((to.arrival - from.departure) * alongs[index]) / length);
    call.departure = call.arrival;
  });
}

function withUntimed(calls, timed, stops, onSkip) {
  const anchors = new Set(timed);
  const sound = [];
  let waiting = [];
  for (const call of calls) {
    if (anchors.has(call)) {
      if (waiting.length > 0) interpolate([sound.at(-1), ...waiting, call], stops);
      sound.push(...waiting, call);
      waiting = [];
    } else if (!isTimed(call)) {
      if (sound.length > 0) waiting.push(call);
      else onSkip(call, 'no time comes before it');
    }
  }
  for (const call of waiting) onSkip(call, 'no time comes after it');
  return sound;
}

/** A trip's calls, each timed and none before the last. Those past mending go to `onSkip`. */
export function soundCalls(rows, stops, onSkip) {
  const distinct = rows.filter((call, index) => {
    const repeated = index > 0 && call.sequence === rows[index - 1].sequence;
    if (repeated) onSkip(call, 'it is listed twice');
    return !repeated;
  });
  const timed = inTimeOrder(distinct, onSkip);
  const calls =
    timed.length < distinct.length ? withUntimed(distinct, timed, stops, onSkip) : timed;
  if (calls.length > 0) {
    const [first, last] = [calls[0], calls.at(-1)];
    first.arrival = first.departure;
    first.terms &= ~SETS_DOWN;
    last.departure = last.arrival;
    last.terms &= ~PICKS_UP;
  }
  return calls;
}
