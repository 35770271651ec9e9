import { createHash } from 'node:crypto';

/** A short, stable name for some text or bytes. */
export const digestOf = (content) =>
  createHash('sha256').update(content).digest('hex').slice(0, 20);
