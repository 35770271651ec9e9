import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// On iOS an "inactive" app is still on screen, under a system prompt or in the app switcher.
export function useIsForeground() {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}
