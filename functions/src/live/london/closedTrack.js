/**
 * Whether a closure keeps a line's train from running `from` one stop `to` the next at `time`. TfL
 * does not always say which part of a line is shut, but then it `predictsNothing` at those stations.
 */
export function isTrackClosed(closures, { lineId, from, to, time, predictsNothing }) {
  return closures.some(({ isWholeLine, stopIds, ...closure }) => {
    if (closure.lineId !== lineId || time < closure.from || time > closure.to) return false;
    if (isWholeLine) return true;
    if (stopIds.length === 0) return predictsNothing;
    return stopIds.includes(from) && (stopIds.includes(to) || predictsNothing);
  });
}
