import { updateSettings, useSettings } from '../settings/settingsStore';

// Resolves to whether it is now on, which it is not if the rider refuses notifications.
export async function switchPushesOn(push) {
  const pushToken = await push.register();
  updateSettings({ favouriteAlertsOn: Boolean(pushToken), pushToken });
  return Boolean(pushToken);
}

export function switchPushesOff() {
  updateSettings({ favouriteAlertsOn: false, pushToken: null });
}

// A token of null means that the permission was withdrawn.
export function adoptToken(pushToken) {
  if (!pushToken) switchPushesOff();
  else if (useSettings.getState().favouriteAlertsOn) updateSettings({ pushToken });
}
