// A journey is a run with all that is known of it: the vehicles that claim it, its forecast and
// its cancellation.
import { HOUR } from '../../../time/london.js';
import { LATEST_SECONDS } from './plausibility.js';

const FORGET_AFTER_SECONDS = HOUR / 2;

export const newJourney = (id, run) => ({
  id,
  run,
  tracks: [],
  forecast: undefined,
  cancellation: undefined,
  // Calls that a vehicle had passed before another took the journey over.
  passedBefore: 0,
  // The match for the vehicle's next journey, or null; undefined until it has been looked up.
  next: undefined,
});

export function journeyFor({ journeys, schedule }, match) {
  const id = schedule.idOf(match);
  if (!journeys.has(id)) journeys.set(id, newJourney(id, schedule.runOf(match)));
  return journeys.get(id);
}

export const canBeRunning = (run, at) =>
  at >= run.originTime - HOUR && at <= run.endTime + LATEST_SECONDS;

export const endOf = ({ run, forecast }) => Math.max(run.endTime, forecast?.times.at(-1) ?? 0);

/** A journey is kept for as long as a bus claims it, so that one bound for the depot stays done. */
export function forgetOldJourneys(journeys, now) {
  for (const journey of journeys.values()) {
    const { id, tracks, forecast, cancellation } = journey;
    let lastUse = endOf(journey);
    for (const track of tracks) lastUse = Math.max(lastUse, track.latest.at);
    const isEmpty = tracks.length === 0 && !forecast && !cancellation;
    if (isEmpty || now > lastUse + FORGET_AFTER_SECONDS) journeys.delete(id);
  }
}
