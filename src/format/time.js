import { DateTime, IANAZone } from 'luxon';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

// Intl is slow to find an offset, above all on a phone, and London's changes only on the hour.
class LondonZone extends IANAZone {
  offsetsByHour = {};

  offset(ms) {
    return (this.offsetsByHour[Math.floor(ms / HOUR_MS)] ??= super.offset(ms));
  }
}

const LONDON = { zone: new LondonZone('Europe/London'), locale: 'en-GB' };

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

// Less than this is within the noise of a prediction, and is not worth a rider's attention.
export const NOTICEABLE_MINUTES = 2;

export function isLate(expected, scheduled) {
  return toMs(expected) - toMs(scheduled) >= NOTICEABLE_MINUTES * MINUTE_MS;
}

export function formatDuration(minutes) {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}
