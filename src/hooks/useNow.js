import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsInView } from './useIsInView';

// The server's time in epoch milliseconds, to the second. It ticks only while the screen is in view.
export function useNow(everyMs = 1000) {
  const { serverClock } = useServices();
  const isInView = useIsInView();

  const subscribe = useCallback(
    (onTick) => {
      if (!isInView) return () => {};
      const timer = setInterval(onTick, everyMs);
      const unsubscribe = serverClock.onCorrection(onTick);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [serverClock, isInView, everyMs],
  );

  return useSyncExternalStore(subscribe, () => Math.floor(serverClock.now() / 1000) * 1000);
}
