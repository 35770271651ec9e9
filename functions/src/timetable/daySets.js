// A set of days is a BigInt whose bit 0 is `firstDay`. It is stored as the same bits in bytes.
const DAY_COUNT = 384;
const BYTES = DAY_COUNT / 8;
// Day 4, 5 January 1970, was a Monday.
const A_MONDAY = 4;

/** Both ends included. */
export function daysBetween(firstDay, from, to) {
  const low = Math.max(from - firstDay, 0);
  const high = Math.min(to - firstDay + 1, DAY_COUNT);
  return low < high ? (1n << BigInt(high)) - (1n << BigInt(low)) : 0n;
}

/** Monday is weekday 0. */
export function everyWeekday(firstDay, weekday) {
  let days = 0n;
  for (let index = 0; index < DAY_COUNT; index++) {
    if ((firstDay + index - A_MONDAY) % 7 === weekday) days |= 1n << BigInt(index);
  }
  return days;
}

/** The same days, counted from another first day. */
export const recount = (days, fromFirstDay, toFirstDay) =>
  days >> BigInt(toFirstDay - fromFirstDay);

export const countDays = (days) => days.toString(2).replaceAll('0', '').length;

/** Gives the one calendar of a set of days: its `days`, `bytes` and `weekly` count from today. */
export function createCalendars({ firstDay, today }) {
  const week = daysBetween(firstDay, today, today + 6);
  const calendars = new Map();
  return (days) => {
    const hex = days.toString(16).padStart(BYTES * 2, '0');
    if (!calendars.has(hex)) {
      const bytes = Buffer.from(hex, 'hex').reverse();
      calendars.set(hex, { days, bytes, weekly: countDays(days & week) });
    }
    return calendars.get(hex);
  };
}

export const packCalendars = (calendars) => Buffer.concat(calendars.map(({ bytes }) => bytes));

export const countCalendars = (packed) => packed.length / BYTES;

/** `index` counts from `firstDay`. */
export const calendarHas = (packed, calendar, index) =>
  index >= 0 &&
  index < DAY_COUNT &&
  (packed[calendar * BYTES + (index >> 3)] & (1 << (index & 7))) !== 0;
