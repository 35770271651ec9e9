import { z } from 'zod';
import { createDeviceStore } from '../../src/services/deviceStore';

export const PURCHASE_OUTCOMES = ['confirmed', 'pending', 'cancelled', 'failed'];

/** What a phone's system and its app store would remember. */
export const useDevSettings = createDeviceStore('dev', {
  usesDeviceLocation: z.boolean().catch(false),
  locationPermission: z.enum(['undetermined', 'granted', 'denied']).catch('undetermined'),
  refusesNotifications: z.boolean().catch(false),
  purchaseOutcome: z.enum(PURCHASE_OUTCOMES).catch('confirmed'),
  ownsProduct: z.boolean().catch(false),
  adsFail: z.boolean().catch(false),
  // Options for createGoogleBaseMap, with which a test points it at a stand-in.
  googleMap: z.looseObject({ key: z.string() }).optional().catch(undefined),
});
