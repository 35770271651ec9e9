const NAMED_ROWS = 20;
const MAX_REASON_LENGTH = 160;

/** Counts the rows that an import left out, and names the first few. */
export function createSkippedRows() {
  const named = [];
  let count = 0;
  return {
    add(place, reason) {
      if (count++ < NAMED_ROWS) named.push(`${place}: ${reason}`.slice(0, MAX_REASON_LENGTH));
    },
    summary: () => ({ count, named }),
  };
}
