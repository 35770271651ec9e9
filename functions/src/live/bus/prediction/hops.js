export const SEEN_AT = 0;
const RECENT = 1;
const WEIGHT = 2;
export const HOP_FIELDS = 3;
const weightAt = (hop, at) =>
  (hop[WEIGHT] / 100) * Math.exp(-Math.max(0, at - hop[SEEN_AT]) / 3600);
export function recordHop(hop, seconds, at) {
  const weight = weightAt(hop, at);
  hop[RECENT] = Math.round((hop[RECENT] * weight + seconds * 10) / (weight + 1));
  hop[WEIGHT] = Math.round(100 * (weight + 1));
  hop[SEEN_AT] = Math.max(at, hop[SEEN_AT]);
}
export function hopSeconds(hop, prior, at) {
  const weight = weightAt(hop, at);
  return ((hop[RECENT] / 10) * weight + prior) / (weight + 1);
}
