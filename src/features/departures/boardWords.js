import { MODES } from '../../format/modes';
import { clockTimeAndDay, MINUTE_MS, toMs } from '../../format/time';
import { dotted } from '../../format/words';

// An empty board speaks for the next 2 hours only while it is fresh.
const FRESH_MS = 2 * MINUTE_MS;

const OUT_OF_DATE = { title: 'Saved times have run out', isOutOfDate: true };

export const FEED_WORDS = { failed: 'Live times are down', none: 'No live times in this area' };

export const STOP_GONE = 'This stop no longer exists';

export function describeStop({ indicator, mode, locality }) {
  return dotted(indicator ? MODES[mode].name : MODES[mode].place, indicator, locality);
}

// What to say of a board that has no row left to show.
export function emptyBoardWords({ departures, next, updatedAt }, now) {
  if (departures.length > 0) return OUT_OF_DATE;
  const isFresh = now - updatedAt <= FRESH_MS;
  const isNextAhead = toMs(next?.scheduledTime) > now;
  const nextText = isNextAhead ? `Next: ${clockTimeAndDay(next.scheduledTime, now)}` : undefined;
  if (isFresh) return { title: 'No departures in the next 2 hours', nextText };
  return nextText ? { title: 'No departures for now', nextText } : OUT_OF_DATE;
}
