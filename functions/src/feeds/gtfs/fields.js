import { DAY, HOUR, MINUTE } from '../../time/london.js';

/** No trip may run longer than this from the start of its service day. */
export const MAX_TRIP_DAYS = 4;
export const UNTIMED = -1;

const CLOCK = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;
const secondsByClock = new Map([['', UNTIMED]]);

/** Seconds into the service day; UNTIMED for a blank, and undefined for anything else. */
export function parseTime(text) {
  const known = secondsByClock.get(text);
  if (known !== undefined) return known;
  const [, hours, minutes, seconds = 0] = CLOCK.exec(text) ?? [];
  const time = hours * HOUR + minutes * MINUTE + Number(seconds);
  if (!(time < MAX_TRIP_DAYS * DAY)) return undefined;
  secondsByClock.set(text, time);
  return time;
}

/** A whole number from 0 that fits a typed column, or undefined. */
export function parseCount(text) {
  const count = Number(text);
  return text !== '' && count >= 0 && count === (count | 0) ? count : undefined;
}

export const MICRODEGREES = 1e6;

const atGridOrigin = (lat, lon) => Math.abs(lat - 49.766) < 0.01 && Math.abs(lon + 7.557) < 0.01;

/** To the nearest 10 cm. Feeds write an unknown place as blanks, or 0,0 on the globe or grid. */
export function parsePosition(latitude, longitude) {
  const lat = Math.round(latitude * MICRODEGREES) / MICRODEGREES;
  const lon = Math.round(longitude * MICRODEGREES) / MICRODEGREES;
  const known = lat !== 0 && longitude !== '' && Math.abs(lat) < 90 && Math.abs(lon) <= 180;
  return known && !atGridOrigin(lat, lon) ? { lat, lon } : undefined;
}
