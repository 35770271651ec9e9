import { rollup } from 'd3-array';

export const unique = (values) => [...new Set(values)];

/** The first item for each key. */
export const uniqueBy = (items, keyOf) => [...rollup(items, ([first]) => first, keyOf).values()];
