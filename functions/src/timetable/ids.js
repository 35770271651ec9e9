// Feeds renumber their trips and routes nightly, so ours are made of what a rider would recognise:
//   line     FLDS-12                          operator and line
//   route    FLDS-12 or FLDS-12_9c1e          the line, told from a namesake in another town
//   pattern  FLDS-12_3fa91c0e                 the line and a hash of its stops
//   trip     FLDS-12_3fa91c0e_20270115_32400  the pattern, service date and first departure
import { hash } from 'node:crypto';
import { dateToDay, dayToDate } from '../time/london.js';

const MAX_PART_LENGTH = 40;
const TRIP_ID = /^([A-Za-z\d-]+_[\da-f]{8})_(\d{8})_(0|[1-9]\d*)(?:_([1-9]\d*))?$/;

const digest = (text, length) => hash('sha1', text).slice(0, length);

/** 48 bits, so two of a country's trip ids are unlikely ever to share one. */
export const hashToNumber = (text) => parseInt(digest(text, 12), 16);

const slug = (text) =>
  text
    .toUpperCase()
    .replaceAll('+', ' PLUS')
    .replace(/[^A-Z\d]+/g, '-')
    .slice(0, MAX_PART_LENGTH);

export const lineKey = (names, kind) => [...names.map(slug), ...(kind ? [kind] : [])].join('-');

/** Takes a route's, pattern's or trip's id. */
export const lineKeyOf = (id) => id.split('_', 1)[0];

export const namesakeRouteId = (line, stopId) => `${line}_${digest(stopId, 6)}`;

export const patternKey = (line, stopIds) => `${line}_${digest(stopIds.join(' '), 8)}`;

/** The part of a trip id that names its service day. */
export const dayStamp = (day) => `_${dayToDate(day).replaceAll('-', '')}_`;

/** `variant` tells apart trips that differ only in their running times. */
export const formatTripId = (key, stamp, start, variant) =>
  variant === 0 ? key + stamp + start : `${key}${stamp}${start}_${variant}`;

export function parseTripId(id) {
  const [, key, date, start, variant = 0] = TRIP_ID.exec(id) ?? [];
  const day = key && dateToDay(date);
  return day ? { key, day, start: Number(start), variant: Number(variant) } : null;
}
