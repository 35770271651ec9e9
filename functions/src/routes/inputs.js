import { z } from 'zod';
import { inBritain } from '../geo/coverage.js';
import { outsideCoverage } from '../middleware/refusals.js';

const MAX_STOP_IDS = 50;

/** A number in a query string. A blank is a mistake, never zero. */
export function numberParam(least, most) {
  const error = `must be a number from ${least} to ${most}`;
  return z
    .string({ error })
    .trim()
    .min(1, { error })
    .pipe(z.coerce.number({ error }).min(least, { error }).max(most, { error }));
}

export const latParam = numberParam(-90, 90);
export const lonParam = numberParam(-180, 180);

/** Comma-separated values in a query string. */
export const listParam = (schema) =>
  z
    .string({ error: 'must be given once, with commas between its values' })
    .transform((text) => text.split(',').filter((item) => item.trim()))
    .pipe(schema);

export const stopId = z
  .string({ error: 'must be a stop id' })
  .trim()
  .toUpperCase()
  .regex(/^[\w.:-]{1,40}$/, { error: 'must be a stop id' });

export const stopIdList = z
  .array(stopId)
  .max(MAX_STOP_IDS, { error: `may name ${MAX_STOP_IDS} stops at most` })
  .transform((ids) => [...new Set(ids)]);

/** A trip's, route's or alert's id. */
export const recordId = z
  .string({ error: 'must be an id' })
  .trim()
  .regex(/^[\w.~-]{1,200}$/, { error: 'must be an id' });

export function requireBritain(point) {
  if (!inBritain(point)) throw outsideCoverage();
}
