// Each part of the search data (stops, towns, streets) is replaced by itself, so a feed that fails
// leaves its part as it was. `search/PART` points at that part's packs in `searchPacks`.
import { decodePack, encodePack, readParts, writeParts } from '../store/packs.js';

const FORMAT = 1;
const PACKS = 'searchPacks';
const LEAST_SHARE_OF_LAST_SIZE = 0.7;

export const PARTS = ['stops', 'towns', 'streets'];

export const readPointer = (store, part) => store.get(`search/${part}`);

export async function readPack(store, { version, packs }, name) {
  if (!packs[name]) return undefined;
  return decodePack(await readParts(store, `${PACKS}/${version}.${name}`, packs[name]));
}

/** Writes `values` by name, switches the pointer, and keeps only this version and the last. */
export async function replacePart({ store, clock }, part, values) {
  const previous = await readPointer(store, part);
  const size = values.index.prominences.length;
  if (size === 0) throw new Error(`No ${part} came`);
  if (size < (previous?.size ?? 0) * LEAST_SHARE_OF_LAST_SIZE) {
    throw new Error(`Only ${size} ${part} came, after ${previous.size} last time`);
  }
  const serial = (previous?.serial ?? 0) + 1;
  const version = `${part}${serial}`;
  const packs = {};
  for (const [name, value] of Object.entries(values)) {
    packs[name] = await writeParts(store, `${PACKS}/${version}.${name}`, encodePack(value));
  }
  const importedAt = clock.now();
  await store.set(`search/${part}`, { format: FORMAT, serial, version, size, packs, importedAt });

  const isOld = (id) =>
    id.startsWith(part) && ![version, previous?.version].includes(id.split('.')[0]);
  await store.delete((await store.listIds(PACKS)).filter(isOld).map((id) => `${PACKS}/${id}`));
  return size;
}
