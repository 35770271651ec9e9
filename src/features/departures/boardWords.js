import { MODES } from '../../format/modes';
import { clockTimeAndDay, MINUTE_MS, toMs } from '../../format/time';
import { dotted } from '../../format/words';
import { isInForce } from '../alerts/alertPeriods';

// An empty board speaks for the next 2 hours only while it is fresh.
const FRESH_MS = 2 * MINUTE_MS;

const OUT_OF_DATE = { title: 'Saved times have run out', isOutOfDate: true };

export const FEED_WORDS = { failed: 'Live times are down', none: 'No live times in this area' };

export const STOP_GONE = 'This stop no longer exists';

export function describeStop({ name, indicator, mode, locality }) {
  const kind = indicator ? MODES[mode].name : MODES[mode].place;
  return dotted(kind, indicator, !name.startsWith(locality) && locality);
}

// A card carries only the worst severity, and a whole board the alerts themselves.
function isDisrupted({ alertSeverity, alerts = [] }, now) {
  const inForce = alerts.filter((alert) => isInForce(alert, now)).map(({ severity }) => severity);
  return [alertSeverity, ...inForce].includes('severe');
}

// What to say of a board that has no row left to show.
export function emptyBoardWords(board, now) {
  const { stop, departures, feed, next, updatedAt } = board;
  const isNextAhead = toMs(next?.scheduledTime) > now;
  const nextText = isNextAhead ? `Next: ${clockTimeAndDay(next.scheduledTime, now)}` : undefined;
  const isFresh = now - updatedAt <= FRESH_MS;
  if (departures.length > 0 || !(isFresh || nextText)) return OUT_OF_DATE;

  // A station's feed can withdraw timetabled trains, and then the timetable's next one is no promise.
  if (['train', 'tram'].includes(MODES[stop.mode].vehicle)) {
    if (isDisrupted(board, now))
      return { title: 'Severe disruption: no departures listed', isInDoubt: true };
    if (feed === 'failed') return { title: "Can't confirm departures just now", isInDoubt: true };
  }
  return {
    title: isFresh ? 'No departures in the next 2 hours' : 'No departures for now',
    nextText,
  };
}
