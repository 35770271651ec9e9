import { z } from 'zod';

export const FEED_KEY_NAMES = [
  'busCancellations',
  'railBoards',
  'railServices',
  'railReasons',
  'railIncidents',
  'tfl',
];

const key = z.string().trim().min(1);

// Strict, since a misspelt name would otherwise switch a feed off in silence.
const keysSchema = z
  .strictObject({
    ...Object.fromEntries(FEED_KEY_NAMES.map((name) => [name, key])),
    pushGateway: z.strictObject({ url: z.url({ protocol: /^https$/ }), key }),
  })
  .partial();

/** Checks the STOPSIDE_KEYS secret. Every key is optional. */
export function parseKeys(secret) {
  const { success, data, error } = keysSchema.safeParse(secret);
  if (!success) throw new Error(`STOPSIDE_KEYS is not valid:\n${z.prettifyError(error)}`);
  return data;
}
