// A tally is what has been seen of one quantity, such as the seconds that a hop takes. It is a
// plain array of numbers, since Britain has half a million hops.
import { HOUR, MINUTE, londonDay, serviceDayStart } from '../../../time/london.js';

export const SEEN_AT = 0;
const LAST_VALUE = 1;
// Each mean is followed by its weight, in buses: that of recent buses, then one for each period.
const RECENT = 2;
const USUAL = 4;
const PERIODS = { quiet: 0, morningPeak: 1, daytime: 2, eveningPeak: 3, weekend: 4 };
export const TALLY_LENGTH = USUAL + 2 * Object.keys(PERIODS).length;

const MEMORY_SECONDS = 90 * MINUTE;
const RECENT_BUSES = 8;
const USUAL_BUSES = 40;
// What a first guess counts for against buses seen, and a full history against recent ones.
const GUESS_WEIGHT = 0.3;
const USUAL_WEIGHT = 3;

export const newTally = () => new Array(TALLY_LENGTH).fill(0);

function periodAt(instant) {
  const day = londonDay(instant);
  const hour = (instant - serviceDayStart(day)) / HOUR;
  // Day 0 was a Thursday.
  const isWeekend = (day + 3) % 7 >= 5;
  if (hour < (isWeekend ? 9.5 : 7) || hour >= 18.5) return PERIODS.quiet;
  if (isWeekend) return PERIODS.weekend;
  if (hour < 9.5) return PERIODS.morningPeak;
  return hour < 15 ? PERIODS.daytime : PERIODS.eveningPeak;
}

/** An instant, with the place in a tally of its period of the week. */
export const momentOf = (at) => ({ at, usual: USUAL + 2 * periodAt(at) });

const recentWeight = (tally, at) =>
  tally[RECENT + 1] &&
  tally[RECENT + 1] * Math.exp(Math.min(0, tally[SEEN_AT] - at) / MEMORY_SECONDS);

/** Recent buses count most, then what is usual at this time of the week, then the guess. */
export function estimate(tally, guess, { at, usual }) {
  const recent = recentWeight(tally, at);
  const history = (USUAL_WEIGHT * tally[usual + 1]) / USUAL_BUSES;
  const sum = recent * tally[RECENT] + history * tally[usual] + GUESS_WEIGHT * guess;
  return sum / (recent + history + GUESS_WEIGHT);
}

function addToMean(tally, mean, value, weight, mostWeight) {
  tally[mean + 1] = Math.min(mostWeight, tally[mean + 1] + weight);
  tally[mean] += ((value - tally[mean]) * weight) / tally[mean + 1];
}

export function observe(tally, value, { at, usual }, weight = 1) {
  tally[RECENT + 1] = recentWeight(tally, at);
  tally[SEEN_AT] = Math.max(tally[SEEN_AT], at);
  addToMean(tally, RECENT, value, weight, RECENT_BUSES);
  addToMean(tally, usual, value, weight, USUAL_BUSES);
}

/** Holds a value to `credible`, unless the one before it was as high. */
export function capUnlessRepeated(tally, value, credible) {
  const highest = Math.max(credible, tally[LAST_VALUE]);
  tally[LAST_VALUE] = value;
  return Math.min(value, highest);
}
