// The rules of the alighting reminder, on the situations of guidanceModel.js.
import { MINUTE_MS, toMs } from '../../format/time';
import { currentStep, progressAboard } from './guidanceModel';
import { isAt } from './legGeometry';

// How far ahead it is kept while the stop before is known not to have been reached.
const LEEWAY_MS = MINUTE_MS;
const REMINDER_DRIFT_MS = 20_000;
// A notification this close to its time may show before it can be cancelled.
const REMINDER_RACE_MS = 2000;

function reminderTime(step, situation) {
  const { kind, ride, status } = step;
  const { position, now } = situation;
  const rideMs = toMs(ride.stopBefore.scheduledTime) - toMs(ride.scheduledStartTime);
  const expected = { at: status.stopBeforeAt, isGuess: !status.isPredicted };
  // It is set before boarding, since a phone that is pocketed on the way never sees that.
  if (kind !== 'ride') {
    return {
      ...expected,
      at: Math.max(expected.at, now + LEEWAY_MS + (status.isPredicted ? 0 : rideMs)),
    };
  }

  const progress = progressAboard(step, situation);
  const hasReached =
    progress && (isAt(position, ride.stopBefore) || progress.along >= ride.stopBefore.along);
  if (status.stopsLeft <= 1 || hasReached) return { at: now };
  // A tracked vehicle that is still stops away is held up, whatever the clock says.
  if (status.isLive && status.stopsLeft > 2) return { at: Math.max(expected.at, now + LEEWAY_MS) };
  if (status.isLive || !progress) return expected;
  // With no prediction, the rider's own progress shows how late the vehicle is.
  const msLeft = rideMs * (1 - progress.along / ride.stopBefore.along);
  return { at: Math.max(expected.at, position.seenAt + msLeft + LEEWAY_MS) };
}

// The reminder that the present step calls for, as `{ ride, at, isGuess }`, or null for none.
export function wantedReminder(situation) {
  const step = currentStep(situation);
  const { kind, ride, status } = step;
  if (!ride || status.cannotAlight || (kind !== 'ride' && status.cannotBoard)) return null;
  if (kind === 'walk' && status.hasLeft) return null;
  return { ride: `${ride.tripId}/${ride.toSeq}`, ...reminderTime(step, situation) };
}

export const isShown = (reminder, now) =>
  Boolean(reminder.hasShown) || reminder.at <= now + REMINDER_RACE_MS;

// Turns the reminder last sent or scheduled into the wanted one: 'keep', 'cancel', 'send' or 'schedule'.
export function reminderAction(reminder, wanted, now) {
  if (!wanted) return reminder ? 'cancel' : 'keep';
  const isSameRide = reminder?.ride === wanted.ride;
  // When a late vehicle's signal is lost, its last prediction is better than its timetable.
  if (isSameRide && (isShown(reminder, now) || (wanted.isGuess && wanted.at < reminder.at)))
    return 'keep';
  if (isShown(wanted, now)) return 'send';
  return isSameRide && Math.abs(wanted.at - reminder.at) < REMINDER_DRIFT_MS ? 'keep' : 'schedule';
}
