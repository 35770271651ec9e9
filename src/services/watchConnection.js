import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

const PROBE_EVERY_MS = 5000;

// NetInfo would otherwise test the connection by calling a third party.
configure({ reachabilityShouldRun: () => false });

// Only a call to our own server decides whether the app is offline. The system's word is a cue to make
// one, since it can report a connection that leads nowhere, or none where the server does answer.
export function watchConnection({ api, connection, onRecovery }) {
  let pendingProbe;
  const isOffline = () => connection.getState().isOffline;

  // The API client records the outcome of every call, so the answer itself is of no interest.
  function probe() {
    pendingProbe ??= Promise.allSettled([api.get('/health')]).then(() => {
      pendingProbe = undefined;
    });
  }

  const stopListening = addEventListener(({ isConnected }) => {
    if (!isConnected || isOffline()) probe();
  });
  const timer = setInterval(() => {
    if (isOffline() && AppState.currentState !== 'background') probe();
  }, PROBE_EVERY_MS);
  const unsubscribe = connection.subscribe((state, before) => {
    if (before.isOffline && !state.isOffline) onRecovery();
  });

  return () => {
    stopListening();
    clearInterval(timer);
    unsubscribe();
  };
}
