import { MODES, platformName } from '../../format/modes';
import { MINUTE_MS, toMs } from '../../format/time';

export const isWalk = (leg) => leg.mode === 'walk';
export const isRide = (leg) => !isWalk(leg);

export const serviceName = (ride) => `${ride.routeShortName} ${MODES[ride.mode].vehicle}`.trim();

// A stop's own sign, such as "Bay 3", is better than our word for a platform.
export const boardingPoint = ({ mode, platform, fromIndicator }) =>
  fromIndicator ?? platformName(mode, platform);

// A plan is not refreshed, so a prediction that has lapsed is neither live nor the timetable's.
export function timeSource(ride, now) {
  if (!ride.isRealtime) return 'scheduled';
  return now <= toMs(ride.liveUntil) ? 'live' : null;
}

// The difference between the two clock times that a rider reads.
export const minutesBetween = (start, end) =>
  Math.floor(toMs(end) / MINUTE_MS) - Math.floor(toMs(start) / MINUTE_MS);
