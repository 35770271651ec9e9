import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { ActiveGuidance } from '../features/guidance/ActiveGuidance';
import { Arrived } from '../features/guidance/Arrived';
import { isLongOver } from '../features/guidance/guidanceModel';
import {
  endGuidance,
  selectActiveItinerary,
  useGuidanceStore,
} from '../features/guidance/guidanceStore';
import { useGoBack } from '../hooks/useGoBack';

export function GuidanceScreen() {
  const { serverClock } = useServices();
  const goBack = useGoBack();
  const { itinerary, session } = useGuidanceStore();
  const [openedAt] = useState(serverClock.now);

  const active = selectActiveItinerary({ itinerary, session });
  const hasArrived = Boolean(itinerary) && session?.state === 'completed';
  const isOver = !hasArrived && (!active || isLongOver(active, openedAt));

  const close = useEffectEvent(() => {
    endGuidance();
    goBack();
  });
  useEffect(() => {
    if (isOver) close();
  }, [isOver]);

  if (isOver) return null;
  return hasArrived ? (
    <Arrived itinerary={itinerary} />
  ) : (
    <ActiveGuidance itinerary={active} session={session} />
  );
}
