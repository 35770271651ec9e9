import { create } from 'axios';
import { plainStyle } from './plainBaseMap';

const TILES_API = 'https://tile.googleapis.com';
const TIMEOUT_MS = 10_000;
// MapLibre reports no tile errors, so a session has to be replaced well before it runs out.
const RENEWAL_LEAD_MS = 60 * 60 * 1000;

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

// Nearly colourless, and without Google's own stops, so that lines and vehicles stand out.
const SESSION_OPTIONS = {
  mapType: 'roadmap',
  language: 'en-GB',
  region: 'GB',
  scale: 'scaleFactor2x',
  highDpi: true,
  styles: [
    paint('landscape', 'geometry', '#F3F4F2'),
    paint('poi', 'geometry', '#EDEEEC'),
    paint('poi.park', 'geometry', '#E3EDE1'),
    paint('water', 'geometry', '#CFDBE2'),
    paint('road', 'geometry.fill', '#FFFFFF'),
    paint('road', 'geometry.stroke', '#DFE1E6'),
    paint('all', 'labels.text.fill', '#6B778C'),
    hide('poi', 'labels'),
    hide('transit.station', 'labels'),
    hide('road', 'labels.icon'),
  ],
};

// `headers` identify the app to Google, for a key that is restricted to it.
export function createGoogleBaseMap({ key, headers = {}, baseUrl = TILES_API }) {
  const http = create({ baseURL: baseUrl, timeout: TIMEOUT_MS, headers, params: { key } });
  let session;

  return {
    async getStyle() {
      const { data } = await http.post('/v1/createSession', SESSION_OPTIONS);
      session = data.session;
      const tiles = `${baseUrl}/v1/2dtiles/{z}/{x}/{y}?${new URLSearchParams({ session, key })}`;
      return {
        // The plain ground lies under the tiles, and shows wherever they fail to load.
        style: {
          ...plainStyle,
          sources: { google: { type: 'raster', tiles: [tiles], tileSize: 256, maxzoom: 22 } },
          layers: [...plainStyle.layers, { id: 'google', type: 'raster', source: 'google' }],
        },
        renewAt: Number(data.expiry) * 1000 - RENEWAL_LEAD_MS,
        tileRequests: { prefix: `${baseUrl}/`, headers },
        brand: 'Google Maps',
      };
    },

    async getCopyright({ bounds: [west, south, east, north], zoom }) {
      // MapLibre counts zoom in tiles of 512 points, and Google in tiles of 256.
      const params = { session, zoom: Math.round(zoom) + 1, west, south, east, north };
      const { data } = await http.get('/tile/v1/viewport', { params });
      return data.copyright;
    },
  };
}
