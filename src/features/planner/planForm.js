// The form is { from, to, timing, time }. An end is HERE, a place or null; `timing` is 'now',
// 'departAt' or 'arriveBy'; and `time` is in epoch milliseconds.
import { metresBetween } from '../../components/map/geometry';
import { inLondon, MINUTE_MS } from '../../format/time';

const ALREADY_THERE_METRES = 100;
const DAYS_AHEAD = 6;
const TIME_STEP_MS = 5 * MINUTE_MS;
const USUAL_JOURNEY_MS = 60 * MINUTE_MS;
// A time that passed while the rest of the form was filled in means "now".
const JUST_PASSED_MS = 15 * MINUTE_MS;

export const HERE = { name: 'Current location' };
export const BLANK_FORM = { from: HERE, to: null, timing: 'now', time: null };

export const currentPlace = ({ lat, lon }) => ({ name: HERE.name, lat, lon });

export function timeRange(now) {
  const today = inLondon(now).startOf('day');
  return {
    first: today.toMillis(),
    last: today.plus({ days: DAYS_AHEAD }).endOf('day').toMillis(),
  };
}

export function suggestedTime(timing, now) {
  const soonest = timing === 'arriveBy' ? now + USUAL_JOURNEY_MS : now;
  return Math.ceil(soonest / TIME_STEP_MS) * TIME_STEP_MS;
}

function timeProblem({ timing, time }, now) {
  if (timing === 'now') return undefined;
  if (!Number.isFinite(time)) return 'Choose a date and a time';
  const { last } = timeRange(now);
  if (time > last) return `Choose a date up to ${inLondon(last).toFormat('cccc d LLLL')}`;
  const soonest = timing === 'departAt' ? now - JUST_PASSED_MS : now + MINUTE_MS;
  return time < soonest ? 'That time has passed. Choose a later one' : undefined;
}

// The `request` to send, or the `problem` to show in its place.
export function readForm(form, position, now) {
  if (!position && [form.from, form.to].includes(HERE)) {
    return { problem: "We can't find your location yet. Try again, or choose a place" };
  }
  const [from, to] = [form.from, form.to].map((end) =>
    end === HERE ? currentPlace(position) : end,
  );
  if (metresBetween(from, to) <= ALREADY_THERE_METRES) return { problem: "You're already there" };
  const problem = timeProblem(form, now);
  if (problem) return { problem };
  if (form.timing === 'now') return { request: { from, to } };
  return { request: { from, to, [form.timing]: new Date(Math.max(form.time, now)).toISOString() } };
}
