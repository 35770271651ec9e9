// Turns the likeliest time into the one that riders are told. Both of its rules follow the errors
// that are really being made, which are found by putting one quote of each bus on trial at a time.
// Errors and margins are shares of the time ahead.
import { clamp } from '../../../numbers.js';
import { MINUTE } from '../../../time/london.js';
import { estimate, momentOf, observe } from './tally.js';

export const TRIAL_SECONDS = 7 * MINUTE;
// Fifteen trials count for as much as the first guesses.
const TRIAL_WEIGHT = 0.02;
const FIRST_GUESS = { early: 0.05, quoted: 0.14, carried: 0.15 };
const LARGEST_ERROR = 0.3;

// Riders come a moment early in any case, so a little earliness needs no margin.
const HARMLESS_EARLINESS = 0.015;
const MARGIN_PER_EARLINESS = 2;
const WIDEST_MARGIN = 0.09;
// A margin is kept slight where a rider can all but see the bus, and stops growing far ahead.
const MARGIN_GROWTH = 1.3;
const FURTHEST_SECONDS = 16 * MINUTE;

// Our error as a share of the carried delay's: where we begin to lean on that, and lean most.
const LEANING_RATIOS = { from: 0.92, to: 1.08 };
const MOST_LEANING = 0.8;
// The carried delay has no margin, so the more of one that buses need, the less we may lean on it.
const LEANING_LOST_PER_MARGIN = 9;

/** Missing a bus costs a rider more than waiting for one, so we allow for buses that come early. */
function marginOf(errors, moment) {
  const earliness = estimate(errors.early, FIRST_GUESS.early, moment);
  return clamp(MARGIN_PER_EARLINESS * (earliness - HARMLESS_EARLINESS), 0, WIDEST_MARGIN);
}

/** Where buses keep to their timetabled running times, carrying the delay forward is hard to beat. */
function leaningOf(errors, moment, margin) {
  const ratio =
    estimate(errors.quoted, FIRST_GUESS.quoted, moment) /
    estimate(errors.carried, FIRST_GUESS.carried, moment);
  const { from, to } = LEANING_RATIOS;
  const most = Math.min(MOST_LEANING, 1 - LEANING_LOST_PER_MARGIN * margin);
  return most * clamp((ratio - from) / (to - from), 0, 1) ** 2;
}

/** The rules for one operator's buses, given the tallies of `errors` made on them. */
export function quotingRules(errors, moment) {
  const margin = marginOf(errors, moment);
  const leaning = leaningOf(errors, moment, margin);
  return {
    marginAt: (ahead) =>
      margin * TRIAL_SECONDS * (Math.min(ahead, FURTHEST_SECONDS) / TRIAL_SECONDS) ** MARGIN_GROWTH,
    leanTowards: (quoted, carried) => quoted + leaning * (carried - quoted),
  };
}

export function judgeTrial(errors, { likeliest, quoted, carried, ahead }, cameAt) {
  const moment = momentOf(cameAt);
  const note = (tally, seconds) =>
    observe(tally, clamp(seconds / ahead, 0, LARGEST_ERROR), moment, TRIAL_WEIGHT);
  note(errors.early, likeliest - cameAt);
  note(errors.quoted, Math.abs(cameAt - quoted));
  note(errors.carried, Math.abs(cameAt - carried));
}
