import { PICKS_UP, SETS_DOWN } from '../timetable/callFlags.js';

/** The live Trip's call for each position of a run. A Trip may leave calls out, or number its own. */
export function matchCalls(run, trip, stopIds) {
  if (trip.id === run.tripId) {
    const bySeq = new Map(trip.stopTimes.map((call) => [call.seq, call]));
    return Array.from(run.stops, (_, position) => bySeq.get(position));
  }
  let rest = trip.stopTimes;
  return Array.from(run.stops, (stop) => {
    const index = rest.findIndex((call) => call.stopId === stopIds[stop]);
    const call = rest[index];
    rest = rest.slice(index + 1);
    return call;
  });
}

/**
 * A timetabled run, with what is known of it laid over its times and flags. A report has the board
 * `rows` seen for it by position and, once it has been followed, its live `trip` and `calls`.
 */
export function withLiveTimes(run, report, epoch) {
  const { rows, trip, calls = [] } = report;
  const flags = run.flags.slice();
  const arrivals = run.arrivals.slice();
  const departures = run.departures.slice();

  const delays = Array.from(run.departures, (scheduled, position) => {
    const row = rows.get(position);
    const expected = row?.isRealtime ? row.expectedTime : calls[position]?.expectedTime;
    return expected === undefined ? undefined : Math.round(expected) - epoch - scheduled;
  });
  // Until its other calls are known, one cancelled call is taken to mean all of them.
  const isCancelled = trip
    ? trip.state === 'cancelled'
    : [...rows.values()].some((row) => row.status === 'cancelled');

  let delay = delays.find((known) => known !== undefined) ?? 0;
  let leftAt = -Infinity;
  for (let position = 0; position < flags.length; position++) {
    // A long stop can absorb a delay, so a punctual departure does not prove a punctual arrival.
    const arrivalDelay = Math.max(delay, delays[position] ?? delay);
    delay = delays[position] ?? delay;
    departures[position] = Math.max(leftAt, departures[position] + delay);
    arrivals[position] = Math.max(
      leftAt,
      Math.min(arrivals[position] + arrivalDelay, departures[position]),
    );
    leftAt = departures[position];

    if (isCancelled || calls[position]?.cancelled) flags[position] &= ~(PICKS_UP | SETS_DOWN);
    const hasGone = calls[position]?.passed || trip?.state === 'finished';
    if (hasGone || rows.get(position)?.status === 'cancelled') flags[position] &= ~PICKS_UP;
  }
  const liveUntil = trip?.liveUntil ?? [...rows.values()].find((row) => row.isRealtime)?.liveUntil;
  return { ...run, liveUntil, flags, arrivals, departures, report };
}
