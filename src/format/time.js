import { DateTime } from 'luxon';

const LONDON = { zone: 'Europe/London', locale: 'en-GB' };

export const MINUTE_MS = 60_000;

// An instant is epoch milliseconds, or ISO 8601 text as the API sends it.
export function toMs(instant) {
  return typeof instant === 'string' ? Date.parse(instant) : instant;
}

export function inLondon(instant) {
  return DateTime.fromMillis(toMs(instant), LONDON);
}

export function clockTime(instant) {
  return inLondon(instant).toFormat('HH:mm');
}

export function dayName(instant, now) {
  const day = inLondon(instant).startOf('day');
  const daysAhead = day.diff(inLondon(now).startOf('day'), 'days').days;
  if (daysAhead === -1) return 'yesterday';
  if (daysAhead === 0) return 'today';
  if (daysAhead === 1) return 'tomorrow';
  return day.toFormat(daysAhead > 0 && daysAhead < 7 ? 'ccc' : 'ccc d LLL');
}

export function clockTimeAndDay(instant, now) {
  const day = dayName(instant, now);
  return day === 'today' ? clockTime(instant) : `${clockTime(instant)} ${day}`;
}

export function formatDuration(minutes) {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}
