// Missing a bus costs a rider more than waiting for one, so we quote a time before the likeliest.
// How far before is learned, by putting one prediction of each bus on trial at a time.
import { MINUTE } from '../../../time/london.js';
import { estimate, momentOf, observe } from './hops.js';
import { clamp } from './plan.js';

export const TRIAL_SECONDS = 7 * MINUTE;
// Fifteen trials count for as much as the first guess.
const TRIAL_WEIGHT = 0.02;
// Errors, and so these, are shares of the time ahead.
const FIRST_SCATTER = 0.1;
const LARGEST_ERROR = 0.3;
// Riders come a moment early in any case, so a little scatter needs no margin.
const HARMLESS_SCATTER = 0.045;
const MARGIN_PER_SCATTER = 1.4;
const MARGIN = { least: 0.02, most: 0.11 };
const FURTHEST_SECONDS = 12 * MINUTE;

/** Gives the seconds to take off a time so far ahead: few where buses run like clockwork. */
export function marginsOf({ bias, scatter }, moment) {
  const wanted = MARGIN_PER_SCATTER * (estimate(scatter, FIRST_SCATTER, moment) - HARMLESS_SCATTER);
  const share = clamp(wanted, MARGIN.least, MARGIN.most) - estimate(bias, 0, moment);
  return (ahead) => share * Math.min(ahead, FURTHEST_SECONDS);
}

export function judgeTrial({ bias, scatter }, { likeliest, ahead }, at) {
  const moment = momentOf(at);
  const error = clamp((at - likeliest) / ahead, -LARGEST_ERROR, LARGEST_ERROR);
  observe(scatter, Math.abs(error - estimate(bias, 0, moment)), moment, TRIAL_WEIGHT);
  observe(bias, error, moment, TRIAL_WEIGHT);
}
