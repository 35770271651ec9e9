import { serviceDayStart } from '../time/london.js';
import { dayStamp } from './ids.js';

/** Schedules and plans reach this many days past today. */
export const DAYS_AHEAD = 6;

/** Remembers each service day's `start`, its `stamp` in trip ids and its `index` in calendars. */
export function createServiceDays(firstDay) {
  const known = new Map();
  return {
    firstDay,
    of(day) {
      let facts = known.get(day);
      if (!facts) {
        facts = { day, index: day - firstDay, start: serviceDayStart(day), stamp: dayStamp(day) };
        known.set(day, facts);
      }
      return facts;
    },
  };
}
