import { parseInstant } from '../time/london.js';

// Closed, Suspended, Planned Closure and Not Running. Service Closed is left out: it marks a line's
// usual night, which the timetable knows, and need not end when the first train runs.
const WHOLE_LINE = [1, 2, 4, 16];
// Part Suspended, Part Closure and Part Closed.
const PART_OF_LINE = [3, 5, 11];

function closuresOf(lineId, { statusSeverity, validityPeriods, disruption }) {
  const isWholeLine = WHOLE_LINE.includes(statusSeverity);
  if (!isWholeLine && !PART_OF_LINE.includes(statusSeverity)) return [];
  const stopIds = (disruption?.affectedStops ?? []).map((stop) => stop.naptanId ?? stop.id);
  return (validityPeriods?.length ? validityPeriods : [{}]).map(({ fromDate, toDate }) => ({
    lineId,
    isWholeLine,
    stopIds,
    from: parseInstant(fromDate) || -Infinity,
    to: parseInstant(toDate) || Infinity,
  }));
}

/** Where and when, by TfL's line statuses, no train runs. */
export function parseClosures(lines) {
  if (!Array.isArray(lines)) throw new Error("TfL's answer is not a list of lines");
  return lines.flatMap((line) =>
    (line?.lineStatuses ?? []).flatMap((status) => closuresOf(line.id, status)),
  );
}
