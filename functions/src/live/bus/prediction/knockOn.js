import { MINUTE } from '../../../time/london.js';
import { journeyFor } from '../tracking/journeys.js';
import { isPlaced, newTrack } from '../tracking/track.js';
import { predict } from './predict.js';
import { steady } from './steady.js';

const TURN_ROUND_SECONDS = MINUTE;
// A driver can make up less than this.
const LEAST_DELAY_SECONDS = 2 * MINUTE;

/** A bus that will reach its terminus late makes its next journey late, before that one reports. */
export function passDelayOn(fleet, journey) {
  const { run, forecast } = journey;
  if (journey.next === undefined) journey.next = fleet.schedule.nextInBlock(run);
  if (!journey.next) return;

  const next = journeyFor(fleet, journey.next);
  if (next.tracks.some(isPlaced) || next.forecast?.fixedAt === forecast.fixedAt) return;
  const readyAt = forecast.times.at(-1) + TURN_ROUND_SECONDS;
  if (!next.forecast && readyAt < next.run.originTime + LEAST_DELAY_SECONDS) return;

  const waiting = { ...newTrack(), along: 0, fixedAt: readyAt };
  const { times } = predict(fleet.history, next.run, waiting);
  if (next.forecast) steady(times, next.forecast, { leftAt: [], fixedAt: forecast.fixedAt });
  next.forecast = {
    ...forecast,
    along: undefined,
    droveFrom: undefined,
    passed: 0,
    liveCalls: times.length,
    times,
    isKnockOn: true,
  };
}
