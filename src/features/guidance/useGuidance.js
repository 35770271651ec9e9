import { useEffect } from 'react';
import { currentStep, isStepDone } from './guidanceModel';
import { isOffWalk, replanReason } from './replanModel';
import { advanceGuidance } from './guidanceStore';
import { useAlightingReminder } from './useAlightingReminder';
import { useReplan } from './useReplan';
import { useChangedAt, useSituation } from './useSituation';

// Runs the rules of guidance against the clock, the rider's position and the vehicle's progress.
export function useGuidance({ itinerary, session }) {
  const { situation, isCatchingUp, tripQuery, rider } = useSituation({ itinerary, session });

  const isDone = !isCatchingUp && isStepDone(situation);
  useEffect(() => {
    if (isDone) advanceGuidance();
  }, [isDone, session]);

  // A new plan starts the count again.
  const strayedFrom = isOffWalk(situation) && session;
  const strayedAt = useChangedAt(strayedFrom, situation.now);

  return {
    situation,
    step: currentStep(situation),
    rider,
    tripQuery,
    reminder: useAlightingReminder(situation, isCatchingUp || isDone),
    replanning: useReplan(situation),
    replanReason: replanReason(situation, strayedFrom ? strayedAt : null),
  };
}
