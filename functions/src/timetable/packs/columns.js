import { detach } from '../../feeds/csv.js';

/** Numbers distinct values in the order in which they are first seen. */
export function createIndex(initial = [], keep = (value) => value) {
  const values = [...initial];
  const indexes = new Map(values.map((value, index) => [value, index]));
  return {
    values,
    find: (value) => indexes.get(value),
    of(value) {
      let index = indexes.get(value);
      if (index === undefined) {
        index = values.push(keep(value)) - 1;
        indexes.set(values[index], index);
      }
      return index;
    },
  };
}

/** An index of texts, in which 0 is no text. */
export const createLabels = () => createIndex([''], detach);

/** A list of 32-bit integers that grows. */
export class IntegerList {
  items = new Int32Array(256);
  length = 0;

  push(value) {
    if (this.length === this.items.length) {
      const larger = new Int32Array(this.length * 2);
      larger.set(this.items);
      this.items = larger;
    }
    this.items[this.length++] = value;
  }

  values() {
    return this.items.slice(0, this.length);
  }
}

/** Named columns of integers. `add` takes a row's values in the order of the names. */
export function createTable(names) {
  const lists = names.map(() => new IntegerList());
  return {
    count: 0,
    add(...row) {
      for (let column = 0; column < lists.length; column++) lists[column].push(row[column]);
      this.count++;
    },
    columns: () => Object.fromEntries(names.map((name, column) => [name, lists[column].values()])),
  };
}

/** Records as one array a field, which packs far smaller. */
export const toColumns = (records, fields = Object.keys(records[0] ?? {})) =>
  Object.fromEntries(fields.map((field) => [field, records.map((record) => record[field])]));

/** Fields without a value are left out. */
export function fromColumns(columns) {
  const fields = Object.entries(columns);
  return Array.from(fields[0]?.[1] ?? [], (_, row) => {
    const record = {};
    for (const [field, values] of fields)
      if (values[row] !== undefined) record[field] = values[row];
    return record;
  });
}

/** Where each item's run starts when the runs are laid end to end, and where the last one ends. */
export function runStarts(items, lengthOf) {
  const starts = new Int32Array(items.length + 1);
  items.forEach((item, index) => (starts[index + 1] = starts[index] + lengthOf(item)));
  return starts;
}

/** Rewrites a column, in place, as the steps between its values, which compress far better. */
export function toSteps(column) {
  for (let row = column.length - 1; row > 0; row--) column[row] -= column[row - 1];
  return column;
}

export function fromSteps(column) {
  for (let row = 1; row < column.length; row++) column[row] += column[row - 1];
  return column;
}
