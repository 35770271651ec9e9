import { createGoogleBaseMap } from '../../../src/services/googleBaseMap';
import { mapStyle } from '../../baseMap/mapStyle';
import { DEV_ORIGIN } from '../devServerClient';
import { useDevSettings } from '../devSettings';

let google;

/** Google's tiles when there is a key, or else a map drawn from the scene's own data. */
export const devBaseMap = {
  async getStyle() {
    const access = useDevSettings.getState().googleMap ?? { key: process.env.EXPO_PUBLIC_MAP_KEY };
    if (!access.key) return { style: mapStyle(`${DEV_ORIGIN}/dev/map.geojson`) };
    google ??= createGoogleBaseMap(access);
    return google.getStyle();
  },

  get getCopyright() {
    return google?.getCopyright;
  },
};
