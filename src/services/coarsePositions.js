// Positions leave the phone with 3 decimals (about 100 m), too coarse to pick out a home.
const coarse = (degrees, round = Math.round) => round(degrees * 1000) / 1000;

// The furthest that this moves a point, and so how much wider to ask.
export const ROUNDING_METRES = 70;

const coarsePoint = ({ lat, lon }) => ({ lat: coarse(lat), lon: coarse(lon) });

const WRITERS = {
  lat: coarse,
  lon: coarse,
  near: ({ lat, lon }) => [coarse(lat), coarse(lon)],
  // West, south, east, north: rounded outwards, so that nothing in view is left out.
  bbox: (edges) => edges.map((edge, index) => coarse(edge, index < 2 ? Math.floor : Math.ceil)),
};

export function paramsToSend(params) {
  return Object.fromEntries(
    Object.entries(params ?? {})
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(WRITERS[name]?.(value) ?? value)]),
  );
}

// The ends of a plan. A stop's position is public, so it goes as it is.
export function bodyToSend(body) {
  return Object.fromEntries(
    Object.entries(body).map(([name, value]) => [
      name,
      value?.lat === undefined || value.stopId ? value : { ...value, ...coarsePoint(value) },
    ]),
  );
}
