import { clockTime, dayName, inLondon, toMs } from '../../format/time';

// Worked out on the device, so that an alert starts and ends on time while offline too.
export function currentPeriod(alert, now) {
  return alert.periods.find(({ to }) => !to || toMs(to) > now);
}

export function isInForce(alert, now) {
  return toMs(currentPeriod(alert, now)?.from) <= now;
}

function dateWords(instant, now) {
  const date = inLondon(instant);
  return date.toFormat(date.hasSame(inLondon(now), 'year') ? 'ccc d LLL' : 'd LLL yyyy');
}

function momentWords(instant, now) {
  if (inLondon(instant) >= inLondon(now).plus({ weeks: 1 })) return dateWords(instant, now);
  const day = dayName(instant, now);
  const time = clockTime(instant);
  return ['today', 'tomorrow'].includes(day) ? `${time} ${day}` : `${day} ${time}`;
}

export function windowWords(alert, now) {
  const period = currentPeriod(alert, now);
  if (!period) return 'Ended';
  if (toMs(period.from) > now) return `From ${momentWords(period.from, now)}`;
  return period.to ? `Until ${momentWords(period.to, now)}` : 'Until further notice';
}

export function dateAndTime(instant, now) {
  return `${dateWords(instant, now)}, ${clockTime(instant)}`;
}

export function periodWords({ from, to }, now) {
  if (!to) return `${dateAndTime(from, now)} until further notice`;
  const isOneDay = inLondon(from).hasSame(inLondon(to), 'day');
  return `${dateAndTime(from, now)} to ${isOneDay ? clockTime(to) : dateAndTime(to, now)}`;
}
