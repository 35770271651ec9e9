// What is known of how long one hop takes, as an array of numbers, since Britain has half a million.
import { HOUR, MINUTE, londonDay, serviceDayStart } from '../../../time/london.js';

export const SEEN_AT = 0;
const LAST_SECONDS = 1;
// Each mean is followed by its weight, in buses: that of recent buses, then one for each period.
const RECENT = 2;
const USUAL = 4;
const PERIODS = { quiet: 0, morningPeak: 1, daytime: 2, eveningPeak: 3, weekend: 4 };
export const HOP_FIELDS = USUAL + 2 * Object.keys(PERIODS).length;

const MEMORY_SECONDS = 90 * MINUTE;
const RECENT_BUSES = 8;
const USUAL_BUSES = 40;
// What the timetable counts for against buses seen, and a full history against recent ones.
const TIMETABLE_WEIGHT = 0.3;
const USUAL_WEIGHT = 3;

export const newHop = () => new Array(HOP_FIELDS).fill(0);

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

/** An instant, with the place in a hop of its period of the week. */
export const momentOf = (at) => ({ at, usual: USUAL + 2 * periodAt(at) });

const recentWeight = (hop, at) =>
  hop[RECENT + 1] && hop[RECENT + 1] * Math.exp(Math.min(0, hop[SEEN_AT] - at) / MEMORY_SECONDS);

/** Recent buses count most, then what is usual at this time of the week, then the timetable. */
export function estimate(hop, timetabled, { at, usual }) {
  const recent = recentWeight(hop, at);
  const history = (USUAL_WEIGHT * hop[usual + 1]) / USUAL_BUSES;
  const sum = recent * hop[RECENT] + history * hop[usual] + TIMETABLE_WEIGHT * timetabled;
  return sum / (recent + history + TIMETABLE_WEIGHT);
}

function addToMean(hop, mean, value, weight, mostWeight) {
  hop[mean + 1] = Math.min(mostWeight, hop[mean + 1] + weight);
  hop[mean] += ((value - hop[mean]) * weight) / hop[mean + 1];
}

export function observe(hop, value, { at, usual }, weight = 1) {
  hop[RECENT + 1] = recentWeight(hop, at);
  hop[SEEN_AT] = Math.max(hop[SEEN_AT], at);
  addToMean(hop, RECENT, value, weight, RECENT_BUSES);
  addToMean(hop, usual, value, weight, USUAL_BUSES);
}

/** One slow bus is an incident, such as a change of driver, and is discounted. Two are traffic. */
export function discountIncident(hop, seconds, expected) {
  const credible = Math.max(1.5 * expected + 15, hop[LAST_SECONDS]);
  hop[LAST_SECONDS] = seconds;
  return Math.min(seconds, credible);
}
