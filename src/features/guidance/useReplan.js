import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import { fetchPlan } from '../planner/fetchPlan';
import { currentPlace } from '../planner/planForm';
import { RIDING_STEP } from './guidanceModel';
import { cancelledRide, replanStart } from './replanModel';
import { startGuidance } from './guidanceStore';

// Plans afresh and guides along the best answer: when asked, and by itself when a ride is cancelled.
export function useReplan(situation) {
  const { api, serverClock } = useServices();
  const cancelled = cancelledRide(situation);

  const mutation = useMutation({
    async mutationFn({ start: { position, from, after, keep }, avoid }) {
      const { to, toName, toStopId } = situation.itinerary.legs.at(-1);
      const itineraries = await fetchPlan(api, {
        from: from ?? currentPlace(position),
        to: { ...to, name: toName, stopId: toStopId },
        departAt: after && new Date(Math.max(after, serverClock.now())).toISOString(),
      });
      // The planner may hear of a cancellation a few seconds after the phone does.
      const isAvoided = (leg) =>
        avoid &&
        leg.tripId === avoid.tripId &&
        leg.fromSeq === avoid.fromSeq &&
        leg.toSeq === avoid.toSeq;
      const best = itineraries.find(({ legs }) => !legs.some(isAvoided));
      return best ? { ...best, legs: keep ? [keep, ...best.legs] : best.legs } : null;
    },
  });

  function replan() {
    const start = replanStart(situation);
    // Given here, it is dropped if the rider ends guidance before the answer comes.
    function onSuccess(itinerary) {
      if (itinerary) startGuidance(itinerary, serverClock.now(), start.keep && RIDING_STEP);
    }
    mutation.mutate({ start, avoid: cancelled }, { onSuccess });
  }

  const onCancelled = useEffectEvent(replan);
  const cancelledId = cancelled?.tripId;
  useEffect(() => {
    if (cancelledId) onCancelled();
  }, [cancelledId]);

  return {
    replan,
    dismiss: mutation.reset,
    isPending: mutation.isPending,
    isReplaced: Boolean(mutation.data) && !cancelled,
    isEmpty: mutation.data === null,
    error: mutation.error,
    cancelled: cancelled ?? mutation.variables?.avoid,
  };
}
