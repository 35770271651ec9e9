import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';
import { colours } from '../../config/theme';
import { metresBetween, toLngLat, toPlace } from './geometry';
import { PIN_IMAGES } from './pinImages';
import { decodeLine } from './routePath';

extend([mixPlugin]);

const ALERT_FILLS = { warning: colours.star, severe: colours.severe };
const ROAD_MODES = ['bus', 'coach'];
// In points, close up and from far out.
const PIN_SIZES = {
  small: { radius: 4.5, farRadius: 2 },
  stop: { radius: 6.5, farRadius: 3 },
  large: { radius: 9, farRadius: 6 },
  selected: { radius: 9, farRadius: 8 },
};

const collection = (features) => ({ type: 'FeatureCollection', features });
const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

const faded = (colour) => colord(colour).mix(colours.hairline, 0.68).toHex();
// A yellow or white line would vanish into the pale map.
const isPale = (colour) => colord(colour).brightness() > 0.72;

export function lineFeature(points, { colour = colours.muted, kind = 'solid' }) {
  return feature('LineString', points, {
    kind,
    colour: kind === 'faded' ? faded(colour) : colour,
    casing: isPale(colour) ? colours.outline : colours.surface,
  });
}

export function lineFeatures(lines) {
  const features = lines.map((line) => lineFeature(decodeLine(line.polyline), line));
  return collection(features.filter(({ geometry }) => geometry.coordinates.length > 1));
}

function pinLook({ selected, small, large, passed, mode, colour, alertSeverity }) {
  const white = colours.surface;
  const solid = (fill) => ({ fill, ring: white, centre: white });
  if (selected) return { selected, ...PIN_SIZES.selected, ...solid(colours.selectedStop) };

  const isLarge = large || (Boolean(mode) && !ROAD_MODES.includes(mode));
  const size = PIN_SIZES[small ? 'small' : isLarge ? 'large' : 'stop'];
  const alertFill = ALERT_FILLS[alertSeverity];
  if (alertFill) return { ...size, fill: alertFill, ring: colours[alertSeverity], centre: white };

  const ink = colour && !isPale(colour) ? colour : colours.muted;
  if (small) return { ...size, fill: white, centre: white, ring: passed ? faded(ink) : ink };
  return {
    ...size,
    ...(isLarge ? solid(colour ? ink : colours.ink) : { fill: white, ring: ink, centre: ink }),
  };
}

function pinImage({ selected, small, colour, mode, alertSeverity }) {
  const isPlainStop = mode in PIN_IMAGES && !(selected || small || colour);
  return isPlainStop && { image: alertSeverity in PIN_IMAGES ? alertSeverity : mode };
}

export function pinFeatures(pins) {
  const features = pins.map((pin) =>
    feature('Point', toLngLat(pin), { id: pin.id, ...pinLook(pin), ...pinImage(pin) }),
  );
  return collection(features.sort((a, b) => a.properties.farRadius - b.properties.farRadius));
}

export const riderFeatures = (rider) =>
  collection(rider ? [feature('Point', toLngLat(rider))] : []);

// A thumb often covers both stops of a pair.
export function nearestPinId(features, lngLat) {
  const metresTo = ({ geometry }) => metresBetween(toPlace(geometry.coordinates), toPlace(lngLat));
  return features.reduce((best, next) => (metresTo(next) < metresTo(best) ? next : best)).properties
    .id;
}
