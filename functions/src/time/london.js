// An instant is seconds since 1970. A day is a count of London dates since 1970-01-01.
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

export const LONDON = 'Europe/London';
export const MINUTE = 60;
export const HOUR = 3600;
export const DAY = 86400;

// The clocks change on the hour, and asking the time zone database costs microseconds.
const offsetsByHour = new LRUCache({
  max: 1024,
  memoMethod: (hour) => DateTime.fromSeconds(hour * HOUR, { zone: LONDON }).offset * MINUTE,
});
const offsetAt = (instant) => offsetsByHour.memo(Math.floor(instant / HOUR));

export const londonDay = (instant) => Math.floor((instant + offsetAt(instant)) / DAY);

/** GTFS times count from local noon less 12 hours, which is not midnight when the clocks change. */
export const serviceDayStart = (day) => day * DAY - offsetAt(day * DAY + 12 * HOUR);

export const dayToDate = (day) => new Date(day * DAY * 1000).toISOString().slice(0, 10);

const daysByDate = new LRUCache({
  max: 1024,
  memoMethod: (date) => Math.floor(DateTime.fromISO(date, { zone: 'utc' }).toSeconds() / DAY),
});

/** Takes 2027-01-08 or 20270108; NaN for anything that is not a date. */
export const dateToDay = (date) => daysByDate.memo(date);

const isoMinutes = new LRUCache({
  max: 4096,
  memoMethod: (minute) => new Date(minute * MINUTE * 1000).toISOString().slice(0, 17),
});

export function toIso(instant) {
  const second = Math.floor(instant % MINUTE);
  return `${isoMinutes.memo(Math.floor(instant / MINUTE))}${second < 10 ? '0' : ''}${second}Z`;
}

/** A time without an offset is London's. NaN for anything that is not ISO 8601. */
export const parseInstant = (text) =>
  Math.floor(DateTime.fromISO(text, { zone: LONDON, setZone: true }).toSeconds());
