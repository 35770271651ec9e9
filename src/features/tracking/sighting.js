import { toMs } from '../../format/time';

// A healthy bus reports every 30 s or so, and its report takes about as long again to reach us.
const QUIET_SECONDS = 75;
const GONE_SECONDS = 5 * 60;

// What may be shown of the vehicle's last position, or undefined once that is too old to show.
// `isCutOff` says that no newer one can arrive: the feed, the server or the connection is down.
export function sightingOf(vehicle, now, isCutOff) {
  if (!vehicle) return undefined;
  const age = Math.max(0, Math.round((now - toMs(vehicle.timestamp)) / 1000));
  if (age > GONE_SECONDS) return undefined;
  if (isCutOff || age >= QUIET_SECONDS)
    return { report: vehicle, isStale: true, tag: `last seen ${age}s ago` };
  return { report: vehicle, isStale: false, tag: vehicle.estimated ? 'Estimated' : undefined };
}
