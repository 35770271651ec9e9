// Where a train is. A point is one of a trip's stops with Darwin's call there: `{ stop, call }`.

export const bookedAt = (stop) => stop.schedDep ?? stop.schedArr;
export const timeOf = (call) => call.departure ?? call.arrival;
export const delayAt = (point) => timeOf(point?.call ?? {}) - point?.call.booked || 0;

const moment = ({ stop }, arrival, departure) => ({ ...stop, arrival, departure });

/** Between the last point that the train has reached and the next, which only a report lets it pass. */
function timelineFrom(reached, next) {
  const leftAt = reached.call.departure ?? bookedAt(reached.stop) + delayAt(next);
  const dueAt = next && (next.call.arrival ?? next.call.departure);
  if (!reached.call.hasLeft || !next) return [moment(reached, 0, Infinity)];
  return [moment(reached, 0, leftAt), moment(next, dueAt ?? Infinity, Infinity)];
}

/** The timeline that places a train among the points that are `running`: empty until it starts. */
export function timelineOf(running, now) {
  const reached = running.findLastIndex(({ call }) => call.hasArrived);
  if (reached >= 0) return timelineFrom(running[reached], running[reached + 1]);

  // A board says nothing of the stops before its own, so they are taken to be as late as it is.
  const first = running.findIndex(({ call }) => call.booked);
  if (first <= 0 || !timeOf(running[first].call)) return [];
  const { call } = running[first];
  const delay = delayAt(running[first]);
  const before = running
    .slice(0, first)
    .map((point) => moment(point, point.stop.schedArr + delay, bookedAt(point.stop) + delay));
  if (now < before[0].departure) return [];
  return [...before, moment(running[first], call.arrival ?? call.departure, Infinity)];
}
