// Stops here are indexes into the network's columns.

/** One column of the network's calls, for the calls of one pattern. */
export const columnOf = ({ patterns, calls }, name, pattern) =>
  calls[name].subarray(patterns.firstCall[pattern], patterns.firstCall[pattern + 1]);

export const firstStopOf = ({ patterns, calls }, pattern) =>
  calls.stop[patterns.firstCall[pattern]];

export const lastStopOf = ({ patterns, calls }, pattern) =>
  calls.stop[patterns.firstCall[pattern + 1] - 1];

export const pointOf = ({ stops }, stop) => ({ lat: stops.lat[stop], lon: stops.lon[stop] });
