import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { pass, settle } from '../support';

const tell = (event, nativeEvent) => fireEvent(screen.getByTestId('map'), event, { nativeEvent });

// Plays the phone's part: MapLibre draws its children once it has been laid out.
export async function showMap() {
  NativeModules.MLRNCameraModule.setStop.mockClear();
  fireEvent(screen.getByTestId('map-view'), 'layout');
  tell('didFinishLoadingStyle');
  await settle();
}

export const shapesOn = (source) => JSON.parse(screen.getByTestId(`map-${source}`).props.data);
export const pinIds = () => shapesOn('pins').features.map(({ properties }) => properties.id);
export const cameraMoves = () =>
  NativeModules.MLRNCameraModule.setStop.mock.calls.map(([, stop]) => stop);

export async function moveMap(bounds, cause = { userInteraction: true, animated: false }) {
  tell('regionWillChange', cause);
  tell('regionDidChange', { ...cause, bounds, zoom: 15 });
  await pass(0.6);
  await settle();
}

export function contains([west, south, east, north], { lat, lon }) {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
