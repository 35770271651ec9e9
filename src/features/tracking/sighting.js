import { toMs } from '../../format/time';

// A healthy bus reports every 30 s or so, and its report takes about as long again to reach us.
const QUIET_SECONDS = 75;
const STALE_SECONDS = 120;
const GONE_SECONDS = 5 * 60;

function tagOf({ estimated }, age, isStale) {
  if (estimated) return isStale ? `Estimated ${age}s ago` : 'Estimated';
  return isStale || age > QUIET_SECONDS ? `last seen ${age}s ago` : undefined;
}

// What may be shown of the vehicle's last position, or undefined once that is too old to show.
// `isCutOff` says that no newer one can arrive: the feed, the server or the connection is down.
export function sightingOf(vehicle, now, isCutOff) {
  if (!vehicle) return undefined;
  const age = Math.max(0, Math.round((now - toMs(vehicle.timestamp)) / 1000));
  if (age > GONE_SECONDS) return undefined;
  const isStale = isCutOff || age > STALE_SECONDS;
  return { report: vehicle, isStale, tag: tagOf(vehicle, age, isStale) };
}
