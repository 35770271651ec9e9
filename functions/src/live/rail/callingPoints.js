import { sort } from 'd3-array';

/** The stations that a board's trains go on to, by name. */
export function callingPointsOf(rows) {
  const names = new Map();
  for (const { onward } of rows) {
    for (const { id, name } of onward) names.set(id, name);
  }
  const points = Array.from(names, ([id, name]) => ({ id, name }));
  return sort(points, ({ name }) => name.toLowerCase());
}

/** Every row, when no station is asked for. */
export const rowsCallingAt = (rows, stopId) =>
  stopId ? rows.filter(({ onward }) => onward.some(({ id }) => id === stopId)) : rows;
