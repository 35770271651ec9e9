import { gunzipSync, gzipSync } from 'node:zlib';
import { Decoder, encode } from 'cbor-x';

// A Firestore document holds 1 MiB, its name and field names included.
export const PART_BYTES = 1_000_000;

// Otherwise a typed array is a view that keeps the whole unzipped pack in memory.
const decoder = new Decoder({ copyBuffers: true, useRecords: false });

export const encodePack = (value, { level } = {}) => gzipSync(encode(value), { level });
export const decodePack = (bytes) => decoder.decode(gunzipSync(bytes));

export const partPaths = (path, count) =>
  Array.from({ length: count }, (_, part) => `${path}-${part}`);

/** Spreads bytes over the documents `path-0`, `path-1`, … and gives their count. */
export async function writeParts(store, path, bytes) {
  const paths = partPaths(path, Math.ceil(bytes.length / PART_BYTES));
  await store.setMany(
    paths.map((partPath, part) => [
      partPath,
      { bytes: bytes.subarray(part * PART_BYTES, (part + 1) * PART_BYTES) },
    ]),
  );
  return paths.length;
}

export async function readParts(store, path, count) {
  const parts = await store.getMany(partPaths(path, count));
  if (parts.includes(null)) throw new Error(`A part of ${path} is missing from the store`);
  return Buffer.concat(parts.map((part) => part.bytes));
}
