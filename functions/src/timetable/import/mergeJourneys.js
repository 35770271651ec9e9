import { group, sort, sum } from 'd3-array';
import { PICKS_UP } from '../callFlags.js';

/** Orders trips over the same stops by their departures, first stop first; 0 for the same times. */
function compareTimes(a, b) {
  if (a.trip.start !== b.trip.start) return a.trip.start - b.trip.start;
  for (let seq = 1; seq < a.pattern.stops.length; seq++) {
    const gap =
      a.pattern.offsets[a.trip.departures + seq] - b.pattern.offsets[b.trip.departures + seq];
    if (gap !== 0) return gap;
  }
  return 0;
}

const shareDays = (a, b) => (a.calendar.days & b.calendar.days) !== 0n;

/** Settles a run against the earlier ones that leave the first stop at the same time. */
function settle(run, rivals, calendarFor) {
  const { trip } = run;
  for (const rival of rivals) {
    if (shareDays(trip, rival.trip) && compareTimes(run, rival) === 0) {
      trip.calendar = calendarFor(trip.calendar.days & ~rival.trip.calendar.days);
      (rival.trip.mergedFeedKeys ??= []).push(trip.feedKey);
    }
  }
  const taken = new Set(
    rivals.filter((rival) => shareDays(trip, rival.trip)).map((rival) => rival.trip.variant),
  );
  while (taken.has(trip.variant)) trip.variant++;
}

/**
 * Leaves one trip, on each date, of those with the same operator, line, stops and times, and gives
 * it the others' feed ids. Gives the patterns that still have trips, with those in order of start.
 */
export function mergeJourneys(patterns, calendarFor) {
  for (const alike of group(patterns, (pattern) => pattern.key).values()) {
    const fullestFirst = sort(
      alike,
      (pattern) => -sum(pattern.flags, (flags) => flags & PICKS_UP),
      (pattern) => !pattern.shape,
    );
    const runs = fullestFirst.flatMap((pattern) =>
      pattern.trips.splice(0).map((trip) => ({ pattern, trip })),
    );
    let rivals = [];
    for (const run of runs.sort(compareTimes)) {
      if (rivals[0]?.trip.start === run.trip.start) settle(run, rivals, calendarFor);
      else rivals = [];
      if (run.trip.calendar.days === 0n) continue;
      rivals.push(run);
      run.pattern.trips.push(run.trip);
      run.pattern.weeklyRuns += run.trip.calendar.weekly;
    }
  }
  return patterns.filter((pattern) => pattern.trips.length > 0);
}
