import { range } from 'd3-array';
import { DAY, HOUR } from '../../time/london.js';
import { parseCount, parseTime } from './fields.js';

const MIN_HEADWAY_SECONDS = 30;
const NIGHT_ENDS = 5 * HOUR;

const FREQUENCIES = {
  name: 'frequencies.txt',
  required: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
};

/** A map from a trip's index to its periods of repeating, each `{ from, until, headway }`. */
export async function readFrequencies(archive, trips) {
  const periods = new Map();
  await archive.read(FREQUENCIES, ([tripId, start, end, seconds]) => {
    const trip = trips.indexes.get(tripId);
    const [from, until, headway] = [parseTime(start), parseTime(end), parseCount(seconds || '0')];
    if (trip === undefined) return `trip ${tripId} is not in trips.txt`;
    if (!(from >= 0 && until >= 0)) return `"${start}" to "${end}" is not a period`;
    if (headway !== 0 && !(headway >= MIN_HEADWAY_SECONDS)) {
      return `headway_secs "${seconds}" is neither 0 nor at least ${MIN_HEADWAY_SECONDS}`;
    }
    if (!periods.has(trip)) periods.set(trip, []);
    periods.get(trip).push({ from, until, headway });
    return undefined;
  });
  return periods;
}

/**
 * A period's departures, for a trip whose own calls start at `leaves`. The bus feed writes periods
 * as times of day, so both ends wrap at midnight where the trip's calls go on past 24:00.
 */
export function departuresIn({ from, until, headway }, leaves) {
  const first = leaves === from + DAY ? leaves : from;
  const length = until - from + (until < NIGHT_ENDS && from >= NIGHT_ENDS ? DAY : 0);
  // With no headway, the operator has promised only the first departure.
  return headway > 0 && length > 0 ? range(first, first + length, headway) : [first];
}
