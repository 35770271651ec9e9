// Reads the packed network. A stop, a pattern and a trip are each an index into its columns.

/** One column of the network's calls, for the calls of one pattern. */
export const columnOf = ({ patterns, calls }, name, pattern) =>
  calls[name].subarray(patterns.firstCall[pattern], patterns.firstCall[pattern + 1]);

export const firstStopOf = ({ patterns, calls }, pattern) =>
  calls.stop[patterns.firstCall[pattern]];

export const lastStopOf = ({ patterns, calls }, pattern) =>
  calls.stop[patterns.firstCall[pattern + 1] - 1];

export const pointOf = ({ stops }, stop) => ({ lat: stops.lat[stop], lon: stops.lon[stop] });

/** A trip's `arrivals` and `departures` at each call, in seconds from its start. */
export function profileOf({ patterns, trips, offsets }, trip) {
  const pattern = trips.pattern[trip];
  const calls = patterns.firstCall[pattern + 1] - patterns.firstCall[pattern];
  const from = (start) => offsets.subarray(start, start + calls);
  return { arrivals: from(trips.arrivals[trip]), departures: from(trips.departures[trip]) };
}
