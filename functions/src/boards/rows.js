export const leavingTime = (row) => row.expectedTime ?? row.scheduledTime;

export const byLeavingTime = (a, b) => leavingTime(a) - leavingTime(b);

export function nameNextOfLine(cancelled, rows) {
  const next = rows.find(
    (row) =>
      row.status !== 'cancelled' &&
      row.routeId === cancelled.routeId &&
      row.directionId === cancelled.directionId &&
      leavingTime(row) >= leavingTime(cancelled),
  );
  cancelled.nextOfLine = next && leavingTime(next);
}

/** A route's next departure is one that is running; a cancelled one stands in only for want of it. */
export function firstOfEachRoute(rows, count) {
  const byRoute = new Map();
  for (const row of rows) {
    const chosen = byRoute.get(row.routeId);
    if (!chosen || (chosen.status === 'cancelled' && row.status !== 'cancelled')) {
      byRoute.set(row.routeId, row);
    }
  }
  return [...byRoute.values()].sort(byLeavingTime).slice(0, count);
}

/** Puts line 9 before line 10. */
export const compareLineNames = new Intl.Collator('en-GB', { numeric: true }).compare;

export function linesOf(rows) {
  const lines = new Map();
  for (const { routeShortName: name, mode, colour } of rows) {
    if (!lines.has(name)) lines.set(name, { name, mode, colour });
  }
  return [...lines.values()].sort((a, b) => compareLineNames(a.name, b.name));
}
