import { clockTime, dayName, isLate } from '../../format/time';
import { plural } from '../../format/words';
import { isRide } from './legs';

export const NO_ROUTE = 'No public transport route found. Try a different time';
export const PLANNING_OFFLINE = "Offline – you can't plan a journey until you're connected";

export function planFailure({ kind, message }) {
  if (kind === 'offline') return PLANNING_OFFLINE;
  return kind === 'refused' ? message : "Couldn't plan your journey";
}

export const timeSpan = ({ departAt, arriveAt }) =>
  `${clockTime(departAt)} – ${clockTime(arriveAt)}`;

// Nothing for a journey that starts and ends today.
export function dayNote({ departAt, arriveAt }, now) {
  const [leaves, arrives] = [departAt, arriveAt].map((time) => dayName(time, now));
  if (leaves === 'today') return arrives === 'today' ? undefined : `Arrives ${arrives}`;
  return leaves === arrives ? `Leaves ${leaves}` : `Leaves ${leaves}, arrives ${arrives}`;
}

export function effort({ legs, walkMin }) {
  const changes = legs.filter(isRide).length - 1;
  if (changes < 0) return ['Walk all the way'];
  return [
    changes === 0 ? 'Direct' : plural(changes, 'change'),
    walkMin > 0 ? `${walkMin} min walk` : 'No walking',
  ];
}

export const journeyFacts = (itinerary, now) => [dayNote(itinerary, now), ...effort(itinerary)];

export function latenessNote({ note, startTime, scheduledStartTime }) {
  if (note === 'delay_unknown') return 'Delayed';
  if (note === 'signal_lost') return 'Running late, signal lost';
  return isLate(startTime, scheduledStartTime) ? `Was ${clockTime(scheduledStartTime)}` : undefined;
}
