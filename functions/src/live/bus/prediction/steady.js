import { clamp } from '../../../numbers.js';

// In seconds: 5 for a bus that is here, rising to 20 for one a quarter of an hour off.
const playAt = (ahead) => Math.min(20, 5 + 0.015 * ahead);

/**
 * Keeps each time that is still to come where it was last quoted, for as long as the new prediction
 * is within a little play of it, so that a red light and then a green one move no countdown.
 */
export function steady(times, before, { leftAt, fixedAt }) {
  let earliest = fixedAt;
  for (let seq = Math.max(leftAt.length, before.passed); seq < times.length; seq++) {
    const play = playAt(times[seq] - fixedAt);
    const held = clamp(before.times[seq], times[seq] - play, times[seq] + play);
    earliest = Math.max(earliest, times[seq - 1] ?? 0, Math.round(held));
    times[seq] = earliest;
  }
}
