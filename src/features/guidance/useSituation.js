import { useState } from 'react';
import { MINUTE_MS } from '../../format/time';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useRiderLocation } from '../location/LocationProvider';
import { isRide } from '../planner/legs';
import { followedTripId } from './rideStatus';

const NEXT_RIDE_EVERY_MS = 15_000;
const LATER_RIDE_EVERY_MS = MINUTE_MS;

function useRideTrip(ride, everyMs) {
  const id = ride ? followedTripId(ride) : '';
  const path = `/trips/${encodeURIComponent(id)}`;
  const query = useServerQuery({ path, everyMs, enabled: Boolean(ride) });
  return { query, trips: { [id]: query.data?.trip } };
}

// When `value` last changed.
export function useChangedAt(value, now) {
  const [last, setLast] = useState({ value, at: now });
  if (last.value === value) return last.at;
  setLast({ value, at: now });
  return now;
}

// Gathers what the rules of guidance need. Just after the app opens or wakes, `isCatchingUp` says
// that the vehicle or the rider is about to be heard from, so nothing should be concluded yet.
export function useSituation({ itinerary, session }) {
  const now = useNow();
  const rider = useRiderLocation({ precise: true });
  const seenAt = useChangedAt(rider.position, now);
  const rides = itinerary.legs.slice(session.currentLegIndex).filter(isRide);
  const next = useRideTrip(rides[0], NEXT_RIDE_EVERY_MS);
  const later = useRideTrip(rides[1], LATER_RIDE_EVERY_MS);

  const { query } = next;
  const awaitsTrip = query.isFetching && !query.problem && !(now - query.updatedAt < MINUTE_MS);
  const awaitsFix = rider.permission === 'granted' && !rider.position && !rider.failed;
  const position = rider.position && { ...rider.position, seenAt };
  return {
    situation: { itinerary, session, now, position, trips: { ...later.trips, ...next.trips } },
    isCatchingUp: awaitsTrip || awaitsFix,
    tripQuery: query,
    rider,
  };
}
