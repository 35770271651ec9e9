// A period is `{ from, to }` in epoch seconds. It excludes `to`, and has none until further notice.
import { DAY } from '../time/london.js';

export const LOOK_AHEAD = 7 * DAY;

export const endOf = (period) => period.to ?? Infinity;

/** In time order, with overlapping periods joined and empty ones dropped. */
export function tidyPeriods(periods) {
  const tidy = [];
  const real = periods.filter((period) => period.from < endOf(period));
  for (const { from, to } of real.sort((a, b) => a.from - b.from)) {
    const last = tidy.at(-1);
    if (!last || from >= endOf(last)) tidy.push({ from, to });
    else if (endOf({ to }) > endOf(last)) last.to = to;
  }
  return tidy;
}

/** The period in force, else the next. */
export const periodAt = ({ periods }, now) => periods.find((period) => now < endOf(period));

export const isInForce = (alert, now) => periodAt(alert, now)?.from <= now;

/** Its author may hold back the news of a coming alert, but one in force is always shown. */
export function isListed(alert, now) {
  const start = periodAt(alert, now)?.from;
  return start <= now || (start <= now + LOOK_AHEAD && !(alert.announceFrom > now));
}
