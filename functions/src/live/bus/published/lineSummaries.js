import { SIGNAL_LOST_SECONDS } from '../limits.js';
import { departureAt } from '../matching/runs.js';

/** How long after its timetabled time a row of this journey can still be on a board. */
function overstayOf({ run, forecast }, now) {
  let longest = 0;
  for (let seq = forecast.passed; seq < forecast.times.length; seq++) {
    const keepUntil = forecast.times[seq] + SIGNAL_LOST_SECONDS;
    const scheduled = departureAt(run, seq);
    if (keepUntil >= now) longest = Math.max(longest, keepUntil - scheduled);
  }
  return longest;
}

/**
 * What a board needs of each route before it looks up any journey: the start of the last journey
 * that anything is known of, the longest overstay, and when a bus was last tracked.
 */
export function summariseLines(journeys, now) {
  const lines = new Map();
  for (const journey of journeys) {
    const { id } = journey.run.route;
    if (!lines.has(id)) lines.set(id, { lastStart: 0, overstay: 0, trackedAt: 0 });
    const line = lines.get(id);
    line.lastStart = Math.max(line.lastStart, journey.run.originTime);
    if (!journey.forecast) continue;
    line.overstay = Math.max(line.overstay, overstayOf(journey, now));
    line.trackedAt = Math.max(line.trackedAt, journey.forecast.fixedAt);
  }
  return [...lines];
}
