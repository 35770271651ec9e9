import { group, sort, sum } from 'd3-array';
import { DAY } from '../../time/london.js';
import { PICKS_UP } from '../callFlags.js';

// One publisher's 24:45 on Friday is another's 00:45 on Saturday.
const timeOfDay = (trip) => trip.start % DAY;

/** The service days on which `trip` would leave together with `other`. */
const daysAlongside = (trip, other) =>
  other.calendar.days << BigInt((other.start - trip.start) / DAY);

/** Orders trips over the same stops by their departures, first stop first; 0 for the same times. */
function compareTimes(a, b) {
  let gap = timeOfDay(a.trip) - timeOfDay(b.trip);
  for (let seq = 1; gap === 0 && seq < a.pattern.stops.length; seq++) {
    gap = a.pattern.offsets[a.trip.departures + seq] - b.pattern.offsets[b.trip.departures + seq];
  }
  return gap;
}

/**
 * Of the `rivals` that leave at its time of day, a run yields its shared days to those that it
 * repeats, and takes another `variant` than the rest.
 */
function settle(run, rivals, calendarFor) {
  const { trip } = run;
  const leavesWith = (other) => (trip.calendar.days & daysAlongside(trip, other)) !== 0n;
  for (const rival of rivals) {
    if (leavesWith(rival.trip) && compareTimes(run, rival) === 0) {
      trip.calendar = calendarFor(trip.calendar.days & ~daysAlongside(trip, rival.trip));
      (rival.trip.mergedFeedKeys ??= []).push(trip.feedKey);
    }
  }
  const isTaken = ({ trip: other }) => other.variant === trip.variant && leavesWith(other);
  while (rivals.some(isTaken)) trip.variant++;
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
    const runs = fullestFirst
      .flatMap((pattern) => pattern.trips.splice(0).map((trip) => ({ pattern, trip })))
      .sort((a, b) => compareTimes(a, b) || b.trip.start - a.trip.start);
    let rivals = [];
    for (const run of runs) {
      if (rivals.length > 0 && timeOfDay(rivals[0].trip) === timeOfDay(run.trip)) {
        settle(run, rivals, calendarFor);
      } else {
        rivals = [];
      }
      if (run.trip.calendar.days === 0n) continue;
      rivals.push(run);
      run.pattern.trips.push(run.trip);
      run.pattern.weeklyRuns += run.trip.calendar.weekly;
    }
  }
  for (const { trips } of patterns) trips.sort((a, b) => a.start - b.start);
  return patterns.filter((pattern) => pattern.trips.length > 0);
}
