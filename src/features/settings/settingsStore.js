import { z } from 'zod';
import { createDeviceStore } from '../../services/deviceStore';

export const useSettings = createDeviceStore('settings', {
  adsRemoved: z.boolean().catch(false),
  favouriteAlertsOn: z.boolean().catch(false),
  units: z.enum(['metric', 'imperial']).catch('metric'),
  pushToken: z.string().nullable().catch(null),
  firstLaunchDone: z.boolean().catch(false),
});

export function updateSettings(changes) {
  useSettings.setState(changes);
}
