// Signs in Britain give yards up to about a quarter of a mile.
const SCALES = {
  metric: { short: 'm', shortMetres: 1, shortBelow: 1000, long: 'km', longMetres: 1000 },
  imperial: { short: 'yd', shortMetres: 0.9144, shortBelow: 440, long: 'mi', longMetres: 1609.344 },
};

export function formatDistance(metres, units) {
  const scale = SCALES[units];
  const short = Math.max(10, Math.round(metres / scale.shortMetres / 10) * 10);
  if (short < scale.shortBelow) return `${short} ${scale.short}`;
  const long = metres / scale.longMetres;
  return `${Number(long.toFixed(long < 10 ? 1 : 0))} ${scale.long}`;
}
