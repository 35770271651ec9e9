import proj4 from 'proj4';
import { inBritain } from './coverage.js';

// EPSG:27700, with the seven-parameter shift from OSGB36 to WGS84, good to about 2 m.
const fromGrid = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
    '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m',
  'WGS84',
);

/** Takes numbers or their text. Gives nothing unless they are a place in Great Britain. */
export function gridToLatLon(easting, northing) {
  const metres = [Number(easting), Number(northing)];
  if (!metres.every((value) => value > 0 && Number.isFinite(value))) return undefined;
  const [lon, lat] = fromGrid.forward(metres);
  return inBritain({ lat, lon }) ? { lat, lon } : undefined;
}
