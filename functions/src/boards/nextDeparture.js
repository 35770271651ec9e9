import { DAY } from '../time/london.js';
import { asScheduled } from './scheduled.js';

const DAYS_AHEAD = 7;

/** The first timetabled departure beyond an empty board that passes the board's filters. */
export async function findNextDeparture({ timetable, stop, after, isWanted, callingAt }) {
  const goesThere = async (call) =>
    !callingAt || (await timetable.onwardStops(call)).some(({ id }) => id === callingAt);

  for (let from = after; from < after + DAYS_AHEAD * DAY; from += DAY) {
    for (const call of await timetable.callsAt(stop.id, from + 1, from + DAY)) {
      if ((isWanted?.(call) ?? true) && (await goesThere(call))) {
        // The live feed may be hiding this platform, and has not been asked.
        if (stop.mode === 'rail') call.platform = undefined;
        return asScheduled(call);
      }
    }
  }
  return undefined;
}
