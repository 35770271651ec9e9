import { isLate, toMs } from '../../format/time';
import { findCall, stopsAway, timingOf } from '../trips/tripProgress';

// A Tube train or London bus is followed under an id of its own.
export const followedTripId = (ride) => ride.liveTripId ?? ride.tripId;

// One of the ride's calls in the form of a board's Departure, so that it counts down by the same rules.
function asDeparture(scheduledTime, { expectedTime, note }, { liveUntil, state }) {
  return {
    scheduledTime,
    expectedTime,
    liveUntil,
    isRealtime: Boolean(liveUntil && (expectedTime || note === 'delay_unknown')),
    status: isLate(expectedTime, scheduledTime) ? 'delayed' : 'on_time',
    note: note ?? (state === 'signal_lost' ? 'no_signal' : undefined),
  };
}

function asPlanned(ride) {
  const [leavesAt, arrivesAt] = [ride.startTime, ride.endTime].map(toMs);
  return {
    isLive: false,
    leavesAt,
    stopBeforeAt: toMs(ride.stopBefore.scheduledTime) + arrivesAt - toMs(ride.scheduledEndTime),
    arrivesAt,
    stopsLeft: ride.stopCount,
    stopMetres: [],
    platform: ride.platform,
    departure: asDeparture(
      ride.scheduledStartTime,
      { ...ride, expectedTime: ride.startTime },
      ride,
    ),
    arrival: asDeparture(ride.scheduledEndTime, { expectedTime: ride.endTime }, ride),
  };
}

// What is known of a ride now. Its times are the best guess, even when they no longer count as live.
export function rideStatus(ride, trip, now) {
  const planned = asPlanned(ride);
  if (!trip) return planned;

  const on = findCall(trip, { stopId: ride.fromStopId, seq: ride.liveTripId ? -1 : ride.fromSeq });
  const off = findCall(trip, { stopId: ride.toStopId, seq: ride.liveTripId ? -1 : ride.toSeq });
  const earlier = off ? trip.stopTimes.slice(0, trip.stopTimes.indexOf(off)) : [];
  const before = earlier.findLast((call) => !call.cancelled);
  const timeOf = (call, otherwise) => toMs(call?.actualTime ?? call?.expectedTime ?? otherwise);
  const isLive = timingOf(trip, now) === 'live';
  const isCancelled = trip.state === 'cancelled';

  return {
    isLive,
    isLost: trip.state === 'signal_lost',
    leavesAt: timeOf(on, planned.leavesAt),
    stopBeforeAt: timeOf(before, planned.stopBeforeAt),
    isPredicted: Boolean(before?.expectedTime),
    arrivesAt: timeOf(off, planned.arrivesAt),
    // A trip made from predictions lists only what is ahead.
    hasLeft: on ? Boolean(on.passed) : isLive,
    hasArrived: off ? Boolean(off.passed) : isLive && !on && now > planned.arrivesAt,
    stopsLeft:
      off && !off.cancelled ? Math.min(stopsAway(trip, off), ride.stopCount) : ride.stopCount,
    // How far into the ride each stop on the way lies.
    stopMetres: earlier.map((call) => call.along - on?.along).filter((metres) => metres > 0),
    cannotBoard: isCancelled || Boolean(on?.cancelled),
    cannotAlight: isCancelled || Boolean(off?.cancelled),
    platform: on ? on.platform : ride.platform,
    departure: asDeparture(ride.scheduledStartTime, on ?? {}, trip),
    arrival: asDeparture(ride.scheduledEndTime, off ?? {}, trip),
  };
}
