import CheapRuler from 'cheap-ruler';

// A place is { lat, lon }. MapLibre takes a point as [lon, lat], and bounds as
// [west, south, east, north].
export const toLngLat = ({ lat, lon }) => [lon, lat];
export const toPlace = ([lon, lat]) => ({ lat, lon });

export const rulerAt = (lat) => new CheapRuler(lat, 'meters');

export function metresBetween(a, b) {
  return rulerAt((a.lat + b.lat) / 2).distance(toLngLat(a), toLngLat(b));
}

export function centreOf([west, south, east, north]) {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function cornersAround(place, metres) {
  const [west, south, east, north] = rulerAt(place.lat).bufferPoint(toLngLat(place), metres);
  return [toPlace([west, south]), toPlace([east, north])];
}

export function boundsOf(places) {
  return places.reduce(
    ([west, south, east, north], { lat, lon }) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}
