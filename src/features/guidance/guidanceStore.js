import { z } from 'zod';
import { createDeviceStore } from '../../services/deviceStore';
import { nextSession, startSession } from './guidanceModel';

const place = z.looseObject({ lat: z.number(), lon: z.number() });
const leg = z.looseObject({
  mode: z.string(),
  from: place,
  to: place,
  startTime: z.string(),
  endTime: z.string(),
  polyline: z.string(),
});
const orNull = (schema) => schema.nullable().catch(null);

export const useGuidanceStore = createDeviceStore('guidance', {
  itinerary: orNull(z.looseObject({ id: z.string(), arriveAt: z.string(), legs: z.array(leg) })),
  session: orNull(
    z.object({
      itineraryId: z.string(),
      currentLegIndex: z.int(),
      currentStep: z.int(),
      state: z.enum(['active', 'completed', 'abandoned']),
      startedAt: z.string(),
    }),
  ),
  // The alighting reminder last sent or scheduled. `at` is by the phone's clock, and `id` the PushService's.
  reminder: orNull(
    z.object({
      ride: z.string(),
      at: z.number(),
      id: z.string().optional(),
      hasShown: z.boolean(),
    }),
  ),
});

export const selectActiveItinerary = ({ itinerary, session }) =>
  session?.state === 'active' && itinerary?.legs[session.currentLegIndex] ? itinerary : null;

export function startGuidance(itinerary, now, step) {
  useGuidanceStore.setState({ itinerary, session: startSession(itinerary, now, step) });
}

export function advanceGuidance() {
  useGuidanceStore.setState((state) => ({ session: nextSession(state) }));
}

// The itinerary goes too, since it says where the rider has been.
export function endGuidance() {
  useGuidanceStore.setState(({ session }) => ({
    itinerary: null,
    session: session?.state === 'active' ? { ...session, state: 'abandoned' } : session,
  }));
}
