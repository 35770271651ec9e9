import { decodePack, encodePack, readParts, writeParts } from '../store/packs.js';

export const FORMAT = 1;
export const POINTER = 'timetable/current';
export const PARTS = 'timetableParts';

// A third of the default level's time, for packs a few per cent larger.
const GZIP_LEVEL = 3;

/** The document that names the version in service, or null before the first import. */
export async function readPointer(store) {
  const pointer = await store.get(POINTER);
  if (pointer && pointer.format !== FORMAT) {
    throw new Error(`The stored timetable has format ${pointer.format}, not ${FORMAT}`);
  }
  return pointer;
}

export const packId = (version, name) => `${version}.${name}`;
export const packIdOfPart = (partId) => partId.slice(0, partId.lastIndexOf('-'));

/** Gives the number of documents that the pack took. */
export const writePack = (store, id, value) =>
  writeParts(store, `${PARTS}/${id}`, encodePack(value, { level: GZIP_LEVEL }));

export const readPack = async (store, id, parts = 1) =>
  decodePack(await readParts(store, `${PARTS}/${id}`, parts));
