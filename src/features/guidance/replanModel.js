import { MINUTE_MS } from '../../format/time';
import { isWalk } from '../planner/legs';
import { cannotLocate, currentStep, RIDING_STEP } from './guidanceModel';
import { isAt, isPrecise, progressOn } from './legGeometry';
import { followedTripId, rideStatus } from './rideStatus';

// When to plan afresh, and from where, on the situations of guidanceModel.js.

const OFF_WALK_MS = 30_000;
const MISSED_AFTER_MS = 90_000;

export function isOffWalk(situation) {
  const { kind, leg } = currentStep(situation);
  return kind === 'walk' && isPrecise(situation.position) && !progressOn(leg, situation.position);
}

function isLeftBehind({ ride, status }, { position }) {
  return status.hasLeft && isAt(position, ride.from) && !cannotLocate(ride, position);
}

// Why a new plan is worth offering: 'strayed', 'missed' or null.
export function replanReason(situation, offWalkSince) {
  const { now } = situation;
  if (offWalkSince !== null && now - offWalkSince >= OFF_WALK_MS) return 'strayed';
  const step = currentStep(situation);
  if (!step.status?.hasLeft) return null;
  const isLongGone = now > step.status.leavesAt + MISSED_AFTER_MS;
  return step.kind === 'walk' || (isLongGone && isLeftBehind(step, situation)) ? 'missed' : null;
}

// The first ride still ahead that will no longer take the rider where the plan says.
export function cancelledRide({ itinerary, session, trips, now }) {
  return itinerary.legs.slice(session.currentLegIndex).find((leg, ahead) => {
    if (isWalk(leg)) return false;
    const status = rideStatus(leg, trips[followedTripId(leg)], now);
    const isBoarded = ahead === 0 && session.currentStep === RIDING_STEP;
    return status.cannotAlight || (status.cannotBoard && !isBoarded);
  });
}

// Where a new plan starts. A rider on a sound vehicle stays on it, as the ride to `keep`.
export function replanStart(situation) {
  const { position } = situation;
  const step = currentStep(situation);
  const { kind, leg, status } = step;
  if (kind === 'ride' && !status.cannotAlight && !isLeftBehind(step, situation)) {
    const from = { ...leg.to, name: leg.toName, stopId: leg.toStopId };
    return { from, after: status.arrivesAt + 2 * MINUTE_MS, keep: leg };
  }
  return position
    ? { position }
    : { from: { ...leg.from, name: leg.fromName, stopId: leg.fromStopId } };
}
