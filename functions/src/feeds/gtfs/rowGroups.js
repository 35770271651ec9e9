const BLOCK_BITS = 16;
const BLOCK_ROWS = 2 ** BLOCK_BITS;

/**
 * Gathers rows of integers that arrive in any order into numbered groups, at four bytes a field.
 * Each row is stored after a link to the row of its group that came before it.
 */
export function createRowGroups(groupCount, fieldCount) {
  const width = fieldCount + 1;
  const lastRows = new Int32Array(groupCount).fill(-1);
  const blocks = [];
  let rowCount = 0;

  const cell = (row, place) => blocks[row >> BLOCK_BITS][(row % BLOCK_ROWS) * width + place];
  const byFirstField = (a, b) => cell(a, 1) - cell(b, 1);

  return {
    add(group, fields) {
      if (rowCount % BLOCK_ROWS === 0) blocks.push(new Int32Array(BLOCK_ROWS * width));
      const block = blocks[rowCount >> BLOCK_BITS];
      const start = (rowCount % BLOCK_ROWS) * width;
      block[start] = lastRows[group];
      for (let field = 0; field < fieldCount; field++) block[start + 1 + field] = fields[field];
      lastRows[group] = rowCount++;
    },

    /** A group's rows in order of their first field. `make` reads one with `field(index)`. */
    map(group, make) {
      const rows = [];
      for (let row = lastRows[group]; row >= 0; row = cell(row, 0)) rows.push(row);
      let current;
      const field = (index) => cell(current, index + 1);
      return rows
        .reverse()
        .sort(byFirstField)
        .map((row) => {
          current = row;
          return make(field);
        });
    },
  };
}
