import { useLastDefined } from '../../hooks/useLastDefined';
import { useNow } from '../../hooks/useNow';
import { timingOf } from '../trips/tripProgress';
import { useTrip } from '../trips/useTrip';
import { endingOf } from './ending';
import { sightingOf } from './sighting';

const POSITION_REFRESH_MS = 15_000;

export function useTracking(params) {
  const { query, call } = useTrip(params, POSITION_REFRESH_MS);
  const wasListed = Boolean(useLastDefined(call));
  const now = useNow();
  if (!query.data) return { query };

  const { trip, vehicle, feed, alerts } = query.data;
  const isUnknown = query.error?.code === 'not_found';
  const isOver = trip.state === 'cancelled' || trip.state === 'finished';
  return {
    query,
    now,
    trip,
    call,
    feed,
    alerts,
    isOver,
    timing: isUnknown ? 'scheduled' : timingOf(trip, now, query.problem === 'offline'),
    sighting: isOver
      ? undefined
      : sightingOf(vehicle, now, Boolean(query.problem) || feed === 'failed'),
    ending: endingOf({ trip, call, wasListed, isUnknown }),
  };
}
