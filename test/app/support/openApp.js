import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as onNetworkChange } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';
import { App } from '../../../src/App';
import { plainBaseMap } from '../../../src/services/plainBaseMap';
import { NOW, RIDER } from './fixtures';
import { createFixtureServer } from './fixtureServer';
import { standInLocation, standInPush, systemEvents } from './standIns';

const STEP_MS = 5000;
const advance = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

// Lets calls under way be answered, and those that they lead to. It takes 0.2 s of the test's time.
export async function settle() {
  for (let round = 0; round < 5; round++) await advance(40);
}

// Time passes in steps, so that the app renders and polls on the way as it would on a phone.
export async function pass(seconds) {
  for (let left = seconds * 1000; left > 0; left -= STEP_MS) await advance(Math.min(left, STEP_MS));
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function openTab(name) {
  fireEvent.press(screen.getByTestId(`tab-${name}`));
  await settle();
}

export async function stored(name) {
  return JSON.parse(await AsyncStorage.getItem(`stopside.${name}`))?.state;
}

// Starts the whole app at NOW on fake timers, as a fresh install that is past its first launch.
export async function openApp({ link, answers, saved, location, services, fontScale = 1 } = {}) {
  jest.useFakeTimers({ now: NOW });
  const server = createFixtureServer(answers);
  global.XMLHttpRequest = server.Request;
  const network = systemEvents(onNetworkChange, (stop) => stop);
  const appState = systemEvents(AppState.addEventListener, (remove) => ({ remove }));
  AppState.currentState = 'active';
  const phone = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: phone, screen: phone });

  await AsyncStorage.clear();
  const states = { ...saved, settings: { firstLaunchDone: true, ...saved?.settings } };
  for (const [name, state] of Object.entries(states)) {
    await AsyncStorage.setItem(`stopside.${name}`, JSON.stringify({ state, version: 1 }));
  }

  const handedIn = {
    serverUrl: 'http://localhost',
    clock: { now: () => Date.now() },
    location: standInLocation({ permission: 'granted', position: RIDER, ...location }),
    baseMap: plainBaseMap,
    push: standInPush(),
    ...services,
  };

  async function launch(path) {
    Linking.getInitialURL.mockResolvedValue(path ? `stopside:/${path}` : null);
    render(<App services={handedIn} />);
    await settle();
  }
  await launch(link);

  return {
    ...handedIn,
    server,
    async restart(path) {
      screen.unmount();
      await launch(path);
    },
    async setOnline(isConnected) {
      server.isReachable = isConnected;
      await network.tell({ isConnected });
      await settle();
    },
    async setAppState(state) {
      AppState.currentState = state;
      await appState.tell(state);
      await settle();
    },
  };
}
