import { asClockTime, countdown } from '../../format/countdown';
import { toMs } from '../../format/time';
import { plural } from '../../format/words';
import { DELAYED } from '../departures/departureState';
import { stopsAway, timesOf } from '../trips/tripProgress';

const AT_STOP_METRES = 30;

export const isAt = (call, report) => Math.abs(call.along - report.along) <= AT_STOP_METRES;

// A countdown is a promise that the vehicle is coming, so one that we have lost gets a clock time.
function timeOf({ trip, times, timing, now }) {
  const { scheduled, expected, isDelayUnknown } = times;
  if (isDelayUnknown) return { status: 'live', note: 'delay_unknown', reading: DELAYED };
  if (expected && timing === 'live') return { status: 'live', reading: countdown(expected, now) };
  if (expected) return { status: 'scheduled', note: 'last_known', reading: asClockTime(expected) };
  if (!scheduled) return undefined;
  const isToCome = trip.state === 'scheduled' && toMs(scheduled) >= now;
  return {
    status: 'scheduled',
    reading: isToCome ? countdown(scheduled, now) : asClockTime(scheduled),
  };
}

function whereaboutsOf({ trip, call, timing, sighting }) {
  if (trip.state === 'scheduled') return 'Not tracked';
  if (timing === 'held') return 'Tracking paused';
  const isSeen = Boolean(sighting) && !sighting.isStale;
  if (timing === 'scheduled')
    return isSeen && sighting.report.along === undefined ? 'Off its route' : 'Signal lost';
  // A vehicle that is not yet on this route is still finishing its journey before.
  const isOnRoute = sighting ? sighting.report.along !== undefined : trip.stopTimes[0].passed;
  if (!isOnRoute) return 'On its way';
  const count = stopsAway(trip, call);
  const isClose = isSeen && isAt(call, sighting.report);
  return count === 0 || (count === 1 && isClose) ? 'At your stop' : `${plural(count, 'stop')} away`;
}

// How the vehicle stands with a call that it has still to make.
export function approachOf({ trip, call, timing, sighting, now }) {
  const times = timesOf(call, timing);
  return {
    times,
    time: timeOf({ trip, times, timing, now }),
    whereabouts: whereaboutsOf({ trip, call, timing, sighting }),
  };
}
