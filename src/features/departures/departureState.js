import { asClockTime, countdown } from '../../format/countdown';
import { toMs } from '../../format/time';

export const DELAYED = { value: 'Delayed', text: 'Delayed', spoken: 'delayed' };

// A prediction can lapse between two fetches, so the server's rule for a late vehicle is applied here too.
// The other two notes are the app's own: it cannot tell whether the vehicle or the phone went quiet.
function noteAt(departure, hasLapsed, now) {
  if (!hasLapsed) return departure.note;
  if (!departure.scheduledTime) return 'last_known';
  if (departure.status === 'delayed') return 'signal_lost';
  return toMs(departure.scheduledTime) < now ? 'may_have_left' : undefined;
}

// A countdown is a promise that the vehicle is coming. Where none can be made, the row gives a clock time.
function readingOf({ status, note, time }, now) {
  if (note === 'delay_unknown') return DELAYED;
  const isInDoubt = note === 'no_signal' ? time < now : Boolean(note);
  return status === 'cancelled' || isInDoubt ? asClockTime(time) : countdown(time, now);
}

// What may truthfully be said of a Departure at this moment, however long ago it was fetched.
export function departureState(departure, now) {
  const { scheduledTime, expectedTime, isRealtime, liveUntil } = departure;
  const isCancelled = departure.status === 'cancelled';
  const isLive = Boolean(isRealtime) && !isCancelled && now <= toMs(liveUntil);
  const state = {
    status: isCancelled ? 'cancelled' : isLive ? 'live' : 'scheduled',
    note: isCancelled ? undefined : noteAt(departure, isRealtime && !isLive, now),
    time: toMs(isLive ? (expectedTime ?? scheduledTime) : (scheduledTime ?? expectedTime)),
  };
  return {
    key: `${departure.tripId}/${departure.seq}`,
    departure,
    ...state,
    reading: readingOf(state, now),
  };
}

export function currentDepartures(departures, now) {
  return departures
    .filter((departure) => now <= toMs(departure.keepUntil))
    .map((departure) => departureState(departure, now))
    .sort((a, b) => a.time - b.time);
}
