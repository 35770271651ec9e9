// What a feed's forecast means for a board's row while it is fresh, and after it has gone stale.
import { asScheduled, SCHEDULED_GRACE_SECONDS } from '../../boards/scheduled.js';
import { LATE_SECONDS, LIVE_SECONDS, SIGNAL_LOST_SECONDS } from '../bus/limits.js';

export const isFresh = (report, now) => now <= report?.seenAt + LIVE_SECONDS;

/** The `feed` of a cache entry. One that nobody has asked for lately has not failed. */
export function feedOf({ value, failedAt }, { now, cachedOnly }) {
  if (isFresh(value, now)) return 'ok';
  return cachedOnly && !(now <= failedAt + LIVE_SECONDS) ? 'ok' : 'failed';
}

/** Makes a row live, in place. It stays for as long as a fresh answer lists it, however overdue. */
export function asLive(row, { expected, seenAt }) {
  const isLate = expected - row.scheduledTime >= LATE_SECONDS;
  const liveUntil = seenAt + LIVE_SECONDS;
  return Object.assign(row, {
    isRealtime: true,
    expectedTime: expected,
    liveUntil,
    status: isLate ? 'delayed' : 'on_time',
    keepUntil: Math.max(
      liveUntil,
      expected + (isLate ? SIGNAL_LOST_SECONDS : SCHEDULED_GRACE_SECONDS),
    ),
  });
}

/** Makes a row Scheduled, in place, though one that was running late outlasts its timetabled time. */
export function asStale(row, { expected }) {
  asScheduled(row);
  if (!(expected - row.scheduledTime >= LATE_SECONDS)) return row;
  const keepUntil = expected + SIGNAL_LOST_SECONDS;
  return Object.assign(row, { status: 'delayed', note: 'signal_lost', keepUntil });
}

/**
 * Lays a forecast over a row that has a `scheduledTime`, in place. Going stale never undoes a
 * cancellation, and a delay of unknown length counts as lasting while we knew of it.
 */
export function withForecast(row, { expected, seenAt, isCancelled, isDelayUnknown }, now) {
  const isRealtime = isFresh({ seenAt }, now);
  const liveUntil = isRealtime ? seenAt + LIVE_SECONDS : undefined;
  const heardUntil = Math.max(row.scheduledTime, seenAt) + LIVE_SECONDS;
  if (isCancelled) {
    return Object.assign(row, {
      isRealtime,
      liveUntil,
      status: 'cancelled',
      keepUntil: heardUntil,
    });
  }
  if (isDelayUnknown) {
    asStale(row, { expected: heardUntil });
    return isRealtime ? Object.assign(row, { isRealtime, liveUntil, note: 'delay_unknown' }) : row;
  }
  return isRealtime && expected ? asLive(row, { expected, seenAt }) : asStale(row, { expected });
}
