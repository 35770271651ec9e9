import { bisectRight } from 'd3-array';

export const clamp = (value, lowest, highest) => Math.min(highest, Math.max(lowest, value));

/** The last index whose value is at most `value`, or else the first index. */
export const indexAtOrBefore = (sorted, value, first = 0, end = sorted.length) =>
  bisectRight(sorted, value, first + 1, end) - 1;
