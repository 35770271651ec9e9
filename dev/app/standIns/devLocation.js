import { create } from 'zustand';
import { deviceLocation } from '../../../adapters/deviceLocation';
import { refreshScene } from '../devServerClient';
import { useDevSettings } from '../devSettings';

const ACCURACY_METRES = 10;

/** Where the movable rider stands: `{ lat, lon, name? }`, once the scene has said. */
export const useRider = create(() => ({ place: null }));

export const moveRider = (place) => useRider.setState({ place });

const grant = () => useDevSettings.setState({ locationPermission: 'granted' });

async function getPermission() {
  const status = useDevSettings.getState().locationPermission;
  return { status, canAskAgain: status !== 'denied' };
}

const movableRider = {
  getPermission,
  openSettings: grant,

  async requestPermission() {
    if ((await getPermission()).canAskAgain) grant();
    return getPermission();
  },

  watch(_options, onPosition, onError) {
    const report = ({ place: { lat, lon } }) => onPosition({ lat, lon, accuracy: ACCURACY_METRES });
    if (useRider.getState().place) report(useRider.getState());
    else refreshScene().then(({ riderPlaces }) => moveRider(riderPlaces[0]), onError);
    return useRider.subscribe(report);
  },
};

const source = () => (useDevSettings.getState().usesDeviceLocation ? deviceLocation : movableRider);

/** The movable rider, or the device's own location when the dev panel says so. */
export const devLocation = {
  getPermission: () => source().getPermission(),
  requestPermission: () => source().requestPermission(),
  openSettings: () => source().openSettings(),

  watch(...request) {
    let stopWatching = source().watch(...request);
    const unsubscribe = useDevSettings.subscribe((settings, before) => {
      if (settings.usesDeviceLocation === before.usesDeviceLocation) return;
      stopWatching();
      stopWatching = source().watch(...request);
    });
    return () => {
      unsubscribe();
      stopWatching();
    };
  },
};
