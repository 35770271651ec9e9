import { useServerQuery } from '../../hooks/useServerQuery';
import { findCall } from './tripProgress';

// `call` is the rider's own call on the trip, when the screen was opened from a stop.
export function useTrip({ tripId, stopId, seq }, everyMs) {
  const query = useServerQuery({ path: `/trips/${encodeURIComponent(tripId)}`, everyMs });
  return {
    query,
    call: query.data && stopId ? findCall(query.data.trip, { stopId, seq }) : undefined,
  };
}
