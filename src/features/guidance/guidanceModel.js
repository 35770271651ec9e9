// How guidance moves from step to step. Times are epoch milliseconds on the server's clock.
//
// A situation is { itinerary, session, trips, position, now }: `trips` holds the latest known Trip
// of a ride by its id, and `position` is the rider's last fix, with the time it was `seenAt`.
import { metresBetween } from '../../components/map/geometry';
import { MINUTE_MS, toMs } from '../../format/time';
import { isRide, isWalk } from '../planner/legs';
import { ARRIVAL_METRES, isAt, isPrecise, passesTwice, progressOn } from './legGeometry';
import { followedTripId, rideStatus } from './rideStatus';

// Being this far along the vehicle's line, once it is due away, shows that the rider is on it.
const ABOARD_METRES = 150;
// Before then it takes more: the rider may have caught an earlier one, or may just be strolling.
const EARLY_ABOARD_METRES = 800;
const OVERDUE_MS = MINUTE_MS;
const RESUMABLE_MS = 180 * MINUTE_MS;

// A walk has one step. A ride has two: waiting for it, and being on it.
const FIRST_STEP = 0;
export const RIDING_STEP = 1;

export const startSession = (itinerary, now, step = FIRST_STEP) => ({
  itineraryId: itinerary.id,
  currentLegIndex: 0,
  currentStep: step,
  state: 'active',
  startedAt: new Date(now).toISOString(),
});

export const isLongOver = (itinerary, now) => now > toMs(itinerary.arriveAt) + RESUMABLE_MS;

// What the rider is doing: `kind` is walk, wait or ride, and `ride` is the present or next one.
export function currentStep({ itinerary, session, trips, now }) {
  const legsLeft = itinerary.legs.slice(session.currentLegIndex);
  const [leg] = legsLeft;
  const ride = legsLeft.find(isRide);
  return {
    kind: isWalk(leg) ? 'walk' : session.currentStep === FIRST_STEP ? 'wait' : 'ride',
    leg,
    ride,
    status: ride && rideStatus(ride, trips[followedTripId(ride)], now),
  };
}

// The session after "Next".
export function nextSession({ itinerary, session }) {
  const { currentLegIndex } = session;
  if (isRide(itinerary.legs[currentLegIndex]) && session.currentStep === FIRST_STEP) {
    return { ...session, currentStep: RIDING_STEP };
  }
  if (currentLegIndex === itinerary.legs.length - 1) return { ...session, state: 'completed' };
  return { ...session, currentLegIndex: currentLegIndex + 1, currentStep: FIRST_STEP };
}

export function stepCounts({ itinerary: { legs }, session }) {
  const stepsIn = (some) => some.length + some.filter(isRide).length;
  const done = stepsIn(legs.slice(0, session.currentLegIndex)) + session.currentStep;
  return { number: done + 1, total: stepsIn(legs) };
}

// The planned arrival, moved by what is known of the last ride.
export function expectedArrival({ itinerary, trips, now }) {
  const last = itinerary.legs.findLast(isRide);
  const delay =
    last && rideStatus(last, trips[followedTripId(last)], now).arrivesAt - toMs(last.endTime);
  return Math.max(now, toMs(itinerary.arriveAt) + (delay ?? 0));
}

// Metres to the step's next point, or null if the rider is there or cannot be placed.
export function metresToGo(situation) {
  const { position } = situation;
  const { kind, leg } = currentStep(situation);
  if (!isPrecise(position)) return null;
  if (kind === 'wait') return isAt(position, leg.from) ? null : metresBetween(position, leg.from);
  const direct = metresBetween(position, leg.to);
  if (kind === 'ride') return progressOn(leg, position)?.left ?? direct;
  // With the same allowance for streets as the walk's stated length.
  return direct * (leg.distance / metresBetween(leg.from, leg.to)) || direct;
}

function isAboard({ ride, status }, { position, now }) {
  const isDueAway = status.hasLeft || now >= status.leavesAt;
  return isDueAway && progressOn(ride, position)?.along > ABOARD_METRES;
}

// Underground, the last fix stays at the station's door.
export const cannotLocate = (ride, position) =>
  !isPrecise(position) || ride.mode === 'subway' || ride.mode === 'metro';

// Where a ride comes the same way twice, a position counts only once the vehicle is nearly there.
export function progressAboard({ ride, status }, { position, now }) {
  const progress = progressOn(ride, position);
  const isNearlyThere = status.isLive ? status.stopsLeft <= 2 : now >= status.stopBeforeAt;
  return progress && (isNearlyThere || !passesTwice(ride, position, progress.along))
    ? progress
    : null;
}

// The stops left on board, by the vehicle or the rider. One who is well ahead caught an earlier one.
export function stopsToRide(situation) {
  const step = currentStep(situation);
  const { kind, ride, status } = step;
  if (kind !== 'ride') return {};
  const along = progressAboard(step, situation)?.along;
  const byRider =
    ride.stopCount - status.stopMetres.filter((metres) => metres <= along + ARRIVAL_METRES).length;
  return {
    count: Math.max(1, Math.min(status.stopsLeft, byRider)),
    isOnEarlierVehicle: status.isLive && byRider < status.stopsLeft - 3,
  };
}

// Whether the present step is done, so that guidance moves on by itself.
export function isStepDone(situation) {
  const { position, now } = situation;
  const step = currentStep(situation);
  const { kind, leg, ride, status } = step;
  if (kind === 'walk') {
    // A phone that was locked never saw the stop.
    const hasSkippedAhead = ride && isAboard(step, situation) && !progressOn(leg, position);
    return isAt(position, leg.to) || Boolean(hasSkippedAhead);
  }

  const isPastByTimetable = (time) => !status.isLive && !status.isLost && now > time + OVERDUE_MS;
  if (kind === 'wait') {
    const isPresumedGone = isPastByTimetable(status.leavesAt) && cannotLocate(ride, position);
    const isUnderWay =
      isAboard(step, situation) || progressOn(ride, position)?.along > EARLY_ABOARD_METRES;
    return !status.cannotBoard && (status.hasLeft || isPresumedGone || isUnderWay);
  }
  if (isAt(position, leg.to))
    return Boolean(progressAboard(step, situation)) || !progressOn(ride, position);
  const isOnRoute =
    !cannotLocate(ride, position) && progressOn(ride, position)?.left > ABOARD_METRES;
  return !isOnRoute && (status.hasArrived || isPastByTimetable(status.arrivesAt));
}
