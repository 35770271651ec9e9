import { MINUTE } from '../../../time/london.js';
import { LIVE_SECONDS } from '../limits.js';
import { timingCost } from './plausibility.js';
import { hasFinished, isOnRoute, isPlaced, isProven } from './track.js';

const STANDING_SECONDS = 5 * MINUTE;

/**
 * Puts first the vehicle that is really working a journey which several claim. One that has driven
 * along it beats one that is parked on it, and the one already shown wins a tie.
 */
export function chooseLead(journey, now) {
  const { tracks, run, forecast } = journey;
  if (tracks.length < 2) return tracks[0];

  const shown = tracks.find((track) => forecast && track.vehicle === forecast.vehicle);
  // Each outweighs all those after it.
  const merits = (track) => [
    isProven(track),
    isProven(track) && hasFinished(track, run),
    isOnRoute(track) && now - track.fixedAt <= LIVE_SECONDS,
    isPlaced(track) && !hasFinished(track, run),
    now - track.movedAt <= STANDING_SECONDS,
    track === shown,
  ];
  const rank = (track) => merits(track).reduce((sum, merit) => 2 * sum + merit, 0);
  const oddness = (track) => timingCost(run, track, track.fixedAt);
  tracks.sort((a, b) => rank(b) - rank(a) || oddness(a) - oddness(b));

  if (shown && shown !== tracks[0] && isProven(shown)) journey.passedBefore = forecast.passed;
  return tracks[0];
}
