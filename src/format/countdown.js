import { clockTime, MINUTE_MS, toMs } from './time';

export function asClockTime(instant) {
  const text = clockTime(instant);
  return { value: text, text, spoken: `at ${text}` };
}

// "1 min" is never shown: a wait is "Due" at 60 s or less, and at least "2 min" above that.
export function countdown(instant, now) {
  const waitMs = toMs(instant) - now;
  if (waitMs <= MINUTE_MS) return { value: 'Due', text: 'Due', spoken: 'due now' };
  if (waitMs >= 60 * MINUTE_MS) return asClockTime(instant);
  const minutes = Math.max(2, Math.floor(waitMs / MINUTE_MS));
  return {
    value: `${minutes}`,
    unit: 'min',
    text: `${minutes} min`,
    spoken: `in ${minutes} minutes`,
  };
}
