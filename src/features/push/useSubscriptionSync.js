import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useFavouriteStopIds } from '../favourites/favouritesStore';
import { useSettings } from '../settings/settingsStore';
import { adoptToken } from './alertPushes';
import { syncSubscription } from './syncSubscription';

// Keeps the server's copy of the favourites in step with the switch, the stars and the token.
export function useSubscriptionSync() {
  const { api, push, serverClock } = useServices();
  const token = useSettings((settings) => (settings.favouriteAlertsOn ? settings.pushToken : null));
  const stopIds = useFavouriteStopIds();
  const isOffline = useIsOffline();
  const isForeground = useIsForeground();

  const { mutate: sync } = useMutation({
    // One at a time and in order, so that the last change is the one that stays.
    scope: { id: 'subscription' },
    mutationFn: (subscription) => syncSubscription(api, subscription, serverClock.now()),
    retry: (_count, error) => error.kind === 'failed',
  });

  useEffect(() => {
    if (isForeground && !isOffline) sync({ token, stopIds });
  }, [sync, token, stopIds, isOffline, isForeground]);

  useEffect(() => {
    // The token may have changed while the app was closed. If it cannot be had, the last one stays.
    if (useSettings.getState().favouriteAlertsOn) push.register().then(adoptToken, () => {});
    return push.onTokenChange(adoptToken);
  }, [push]);
}
