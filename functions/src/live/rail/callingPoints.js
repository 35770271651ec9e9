const alphabetical = new Intl.Collator('en-GB');

/** Adds the stations that a board's trains go on to, and keeps the rows that reach `callingAt`. */
export function withCallingPoints(board, { callingAt, cachedOnly }) {
  if (cachedOnly) return board;
  const names = new Map();
  for (const { onward } of board.departures) {
    for (const { id, name } of onward) names.set(id, name);
  }
  const goesThere = ({ onward }) => !callingAt || onward.some(({ id }) => id === callingAt);
  return {
    ...board,
    departures: board.departures.filter(goesThere),
    callingPoints: Array.from(names, ([id, name]) => ({ id, name })).sort((a, b) =>
      alphabetical.compare(a.name, b.name),
    ),
  };
}
