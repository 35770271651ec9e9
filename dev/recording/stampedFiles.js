import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parseInstant } from '../../functions/src/time/london.js';

const STAMPED_NAME = /^(\d{8}T\d{6}Z)\.(\w+)(?:\.gz)?$/i;

export const namesIn = (folder) =>
  existsSync(folder) ? readdirSync(folder).filter((name) => !name.startsWith('.')) : [];

export const readMaybeGzipped = (path) =>
  path.endsWith('.gz') ? gunzipSync(readFileSync(path)) : readFileSync(path);

/** A folder's files as `{ path, at, ending }`, oldest first. */
export const stampedFiles = (folder) =>
  namesIn(folder)
    .map((name) => {
      const path = join(folder, name);
      const [, stamp, ending] = name.match(STAMPED_NAME) ?? [];
      if (!stamp) throw new Error(`${path} is not named like 20221203T161915Z.xml`);
      return { path, at: parseInstant(stamp.toUpperCase()), ending: ending.toLowerCase() };
    })
    .sort((a, b) => a.at - b.at);

/** What a feed served at `now`: bytes, an HTTP status, or nothing before its first file. */
export function servedAt(files, now) {
  const file = files.findLast(({ at }) => at <= now);
  if (!file) return undefined;
  if (/^\d{3}$/.test(file.ending)) return Number(file.ending);
  const bytes = readMaybeGzipped(file.path);
  return file.ending === 'zip' ? (_request, response) => response.send(bytes) : bytes;
}
