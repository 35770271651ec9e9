import { dateToDay } from '../../time/london.js';
import { daysBetween, everyWeekday } from '../../timetable/daySets.js';
import { parseCount } from './fields.js';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const CALENDARS = {
  name: 'calendar.txt',
  required: ['service_id', 'start_date', 'end_date', ...WEEKDAYS],
};
const EXCEPTIONS = {
  name: 'calendar_dates.txt',
  required: ['service_id', 'date', 'exception_type'],
};
const FEED_INFO = {
  name: 'feed_info.txt',
  required: [],
  optional: ['feed_start_date', 'feed_end_date'],
};
const ADDED = '1';
const REMOVED = '2';

const parseDay = (date) => (/^\d{4}-?\d\d-?\d\d$/.test(date) ? dateToDay(date) : NaN);

/**
 * Gives `services`, a map from id to the set of days (counted from `firstDay`) on which it runs,
 * and `startDay`, the first that the feed speaks for.
 */
export async function readCalendars(archive, firstDay) {
  const services = new Map();
  let startDay = Infinity;
  const weekdays = WEEKDAYS.map((_, weekday) => everyWeekday(firstDay, weekday));

  await archive.read(CALENDARS, ([id, start, end, ...flags]) => {
    const bad = [start, end].find((date) => Number.isNaN(parseDay(date)));
    if (bad !== undefined) return `"${bad}" is not a date in the form YYYYMMDD`;
    if (!flags.every((flag) => parseCount(flag) <= 1)) return 'its weekdays are not all 0 or 1';
    const weekly = weekdays.reduce(
      (days, set, index) => (Number(flags[index]) ? days | set : days),
      0n,
    );
    const days = weekly & daysBetween(firstDay, parseDay(start), parseDay(end));
    services.set(id, (services.get(id) ?? 0n) | days);
    startDay = Math.min(startDay, parseDay(start));
    return undefined;
  });

  await archive.read(EXCEPTIONS, ([id, date, type]) => {
    const day = parseDay(date);
    if (Number.isNaN(day)) return `"${date}" is not a date in the form YYYYMMDD`;
    if (type !== ADDED && type !== REMOVED) return `exception_type "${type}" is not 1 or 2`;
    const days = services.get(id) ?? 0n;
    const exception = daysBetween(firstDay, day, day);
    services.set(id, type === ADDED ? days | exception : days & ~exception);
    startDay = Math.min(startDay, day);
    return undefined;
  });

  // Rail calendars run on for years, but their exceptions are known only for the feed's own dates.
  // The day before those stays, for its trips that run past midnight.
  await archive.read(FEED_INFO, ([start, end]) => {
    startDay = parseDay(start) || startDay;
    const vouched = daysBetween(firstDay, startDay - 1, parseDay(end) || Infinity);
    for (const [id, days] of services) services.set(id, days & vouched);
  });

  return { services, startDay };
}
