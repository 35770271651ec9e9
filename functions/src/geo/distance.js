import CheapRuler from 'cheap-ruler';

const BANDS_PER_DEGREE = 20;
const rulers = new Map();

/** A ruler in metres that is good to 0.1% near this latitude. */
export function rulerAt(lat) {
  const band = Math.round(lat * BANDS_PER_DEGREE);
  if (!rulers.has(band)) rulers.set(band, new CheapRuler(band / BANDS_PER_DEGREE, 'meters'));
  return rulers.get(band);
}

export const metresBetween = (a, b) =>
  rulerAt((a.lat + b.lat) / 2).distance([a.lon, a.lat], [b.lon, b.lat]);
