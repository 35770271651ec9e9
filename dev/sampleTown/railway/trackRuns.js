// A service that shuttles along one track all day and night, for the railway and the metro.
import { metresBetween } from '../../../functions/src/geo/distance.js';
import { HOUR, londonDay, MINUTE, serviceDayStart } from '../../../functions/src/time/london.js';
import { gtfsTime } from '../formats/gtfs.js';
import { range } from '../layout/lattice.js';

// As on National Rail, a train that starts before 02:00 belongs to the day before.
const FIRST_START = 2 * HOUR;

function callsAlong(stations, metresPerMinute) {
  let minutes = 0;
  return stations.map((station, seq) => {
    if (seq > 0)
      minutes += 1 + Math.round(metresBetween(stations[seq - 1], station) / metresPerMinute);
    return { station, seq, offset: minutes * MINUTE };
  });
}

/** One day's runs, as `{ direction, number, start, calls: [{ station, seq, offset }] }` in seconds. */
export function dailyRuns({ stations, everyMinutes, metresPerMinute }) {
  const starts = range(FIRST_START, FIRST_START + 24 * HOUR - 1, everyMinutes * MINUTE);
  return [stations, stations.toReversed()].flatMap((inOrder, direction) => {
    const calls = callsAlong(inOrder, metresPerMinute);
    return starts.map((start, number) => ({ direction, number, start, calls }));
  });
}

/** The runs that start between two instants, each with the instant that it `startsAt`. */
export const runsBetween = (runs, from, to) =>
  range(londonDay(from) - 1, londonDay(to))
    .flatMap((day) => runs.map((run) => ({ ...run, startsAt: serviceDayStart(day) + run.start })))
    .filter(({ startsAt }) => startsAt >= from && startsAt <= to);

export const stopTimeRows = (tripId, { start, calls }, stopIdOf) =>
  calls.map(({ station, seq, offset }) => ({
    trip_id: tripId,
    arrival_time: gtfsTime(start + offset),
    departure_time: gtfsTime(start + offset),
    stop_id: stopIdOf(station),
    stop_sequence: seq,
    pickup_type: Number(seq === calls.length - 1),
    drop_off_type: Number(seq === 0),
  }));
