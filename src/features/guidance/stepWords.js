import { MODES } from '../../format/modes';
import { clockTime } from '../../format/time';
import { dotted, plural } from '../../format/words';
import { boardingPoint, serviceName } from '../planner/legs';

export const GET_OFF_NEXT = 'Get off at the next stop';

export function instructionOf({ kind, leg }, formatDistance, stops = leg.stopCount) {
  if (kind === 'walk') return `Walk ${formatDistance(leg.distance)} to ${leg.toName}`;
  if (kind === 'wait') return `Take the ${serviceName(leg)} towards ${leg.headsign}`;
  return `Ride ${plural(stops, 'stop')}, get off at ${leg.toName}`;
}

export function whereabouts({ kind, leg, ride, status }) {
  if (kind === 'ride' || !ride) return undefined;
  const point = boardingPoint({ ...ride, platform: status.platform });
  return kind === 'wait' ? dotted(`From ${leg.fromName}`, point) : point;
}

export const rideName = (ride) =>
  `The ${clockTime(ride.scheduledStartTime)} ${MODES[ride.mode].vehicle} to ${ride.toName}`;
